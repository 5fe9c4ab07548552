import './setup.js';

await import('../backend/src/server.js');
