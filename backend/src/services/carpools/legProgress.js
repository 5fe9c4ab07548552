export { followLeg } from '../driving/legProgress.js';
