export { estimateEta } from '../region/eta.js';
