import { prepare } from './install.js';

await prepare();
