import { writeFileSync } from 'node:fs';
import { startBackend } from '../backend/test/support/index.js';
import { routeManual } from './route-manual.js';

const backend = await startBackend({ jobs: false });
writeFileSync(new URL('../docs/routes.md', import.meta.url), routeManual(backend.server.routes));
await backend.close();
