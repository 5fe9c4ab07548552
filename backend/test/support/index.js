export { backendFor, startBackend } from './backend.js';
export { createClient } from './client.js';
export { createClock } from './clock.js';
export { eventually } from './eventually.js';
export { fieldFile, needsFieldData } from './fieldData.js';
export { createGuardian, invite, PASSWORD, signInAgain, signUp } from './people.js';
export { spawnServer } from './serverProcess.js';
export { createStorage, postgresUrl } from './storage.js';
