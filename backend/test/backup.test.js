import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { DAY } from '@family/common/time';
import {
  backendFor,
  createClient,
  createGuardian,
  createStorage,
  invite,
} from './support/index.js';

const COMMAND = join(import.meta.dirname, '../src/commands/backup.js');
const backUp = (DATA_DIR) =>
  promisify(execFile)(process.execPath, [COMMAND], { cwd: DATA_DIR, env: { DATA_DIR } });

async function runningFamily(t) {
  const backend = await backendFor(t, { sqlite: true, jobs: false });
  const guardian = await createGuardian(backend);
  const teen = await invite(backend, guardian, 'teen', 'Sam');
  await teen.checkIn([{ lat: 47, lng: 9 }]);
  return { backend, guardian, teen, copy: join(backend.dataDir, 'backup.db') };
}

test('a backup of a running server restores it, sign-ins included', async (t) => {
  const { backend, guardian, teen, copy } = await runningFamily(t);
  await backUp(backend.dataDir);
  await guardian.post('/places', { name: 'School', lat: 47, lng: 9 });
  await backUp(backend.dataDir);
  assert.deepEqual(
    readdirSync(backend.dataDir).filter((name) => name.startsWith('backup')),
    ['backup.db'],
  );
  assert.equal(statSync(copy).mode & 0o077, 0);

  const restored = await backendFor(t, {
    sqlite: true,
    prepare: (dataDir) => copyFileSync(copy, join(dataDir, 'family.db')),
  });
  const returning = createClient(restored, { accessToken: guardian.accessToken });
  assert.deepEqual((await returning.sees(teen)).location, (await guardian.sees(teen)).location);
  assert.deepEqual(await returning.get('/places'), await guardian.get('/places'));
});

test('an erasure replaces the backup, so nobody lives on in it', async (t) => {
  const { backend, guardian, teen, copy } = await runningFamily(t);
  await backUp(backend.dataDir);
  assert.ok(readFileSync(copy).includes(teen.id));

  await guardian.delete(`/members/${teen.id}`);
  assert.deepEqual(
    [teen, guardian].map(({ id }) => readFileSync(copy).includes(id)),
    [false, true],
  );
});

test('points past their 90 days leave the backup too', async (t) => {
  const { backend, copy } = await runningFamily(t);
  const point = await backend.db.selectFrom('locationPoints').select('id').executeTakeFirst();
  await backUp(backend.dataDir);
  assert.ok(readFileSync(copy).includes(point.id));

  backend.clock.advance(91 * DAY);
  await backend.runJob('nightly');
  assert.ok(!readFileSync(copy).includes(point.id));
});

test('a server that starts without its database leaves the backup alone', async (t) => {
  const { backend, copy } = await runningFamily(t);
  await backUp(backend.dataDir);
  const empty = await backendFor(t, {
    sqlite: true,
    jobs: false,
    prepare: (dataDir) => copyFileSync(copy, join(dataDir, 'backup.db')),
  });
  empty.clock.advance(91 * DAY);
  await empty.runJob('nightly');
  assert.deepEqual(readFileSync(join(empty.dataDir, 'backup.db')), readFileSync(copy));
});

test('a backup of nothing says so', async (t) => {
  const storage = await createStorage({ sqlite: true });
  t.after(storage.remove);
  await assert.rejects(backUp(storage.env.DATA_DIR), {
    code: 1,
    stderr: /There is no database in/,
  });
});
