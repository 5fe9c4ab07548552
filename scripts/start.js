import { prepare } from './install.js';

await prepare();
await import('../backend/src/server.js');
