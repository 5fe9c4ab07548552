import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createClock, createFullFamily, startBackend } from './index.js';

// Saves a made-up family's database, with what the API says about it, as a format's fixture.

const name = join(import.meta.dirname, '../fixtures/releases', process.argv[2]);
const clock = createClock({ frozenAt: Date.now() });
const backend = await startBackend({ sqlite: true, jobs: false, clock });
const { guardian, child, carpool } = await createFullFamily(backend);
await backend.settled();

const answers = {};
const paths = ['/me', '/members', '/places', '/alerts', '/visibility', '/invites', '/pickups'];
for (const path of [...paths, `/carpools/${carpool.id}`, `/members/${child.id}/export`])
  answers[path] = await guardian.get(path);
await backend.stop();

const record = {
  now: clock.now(),
  email: guardian.email,
  accessToken: guardian.accessToken,
  deviceToken: child.deviceToken,
  answers,
};
writeFileSync(`${name}.json`, `${JSON.stringify(record, null, 2)}\n`, { flag: 'wx' });
writeFileSync(`${name}.db.gz`, gzipSync(readFileSync(join(backend.dataDir, 'family.db'))));
await backend.storage.remove();
