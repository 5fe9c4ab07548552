import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  chownSync,
  copyFileSync,
  readdirSync,
  readFileSync,
  statSync,
  watch,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { DAY } from '@family/common/time';
import {
  backendFor,
  createClient,
  createGuardian,
  createStorage,
  eventually,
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

const asRoot = { skip: process.getuid?.() !== 0 && 'only root can give a file away' };

test("a backup that root makes belongs to the server's user", asRoot, async (t) => {
  const { dataDir } = await backendFor(t, { sqlite: true, jobs: false });
  chownSync(join(dataDir, 'family.db'), 4321, 4321);
  await backUp(dataDir);
  assert.equal(statSync(join(dataDir, 'backup.db')).uid, 4321);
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
  const newcomer = await createGuardian(empty);
  await newcomer.delete(`/members/${newcomer.id}`);
  await assert.rejects(backUp(empty.dataDir), { code: 1, stderr: /copy of another database/ });
  assert.match(empty.logs.join(''), /copy of another database/);
  assert.deepEqual(readFileSync(join(empty.dataDir, 'backup.db')), readFileSync(copy));
});

test('the nightly job makes the backup unasked, and replaces a damaged one', async (t) => {
  const { backend, teen, copy } = await runningFamily(t);
  await backend.runJob('nightly');
  assert.ok(readFileSync(copy).includes(teen.id));

  writeFileSync(copy, 'Not a database any more. '.repeat(100));
  backend.clock.advance(DAY);
  await backend.runJob('nightly');
  assert.ok(readFileSync(copy).includes(teen.id));
});

test('erasures that wait together share one rewrite of the backup', async (t) => {
  const { backend, teen, copy } = await runningFamily(t);
  const leavers = await Promise.all(Array.from({ length: 12 }, () => createGuardian(backend)));
  await backUp(backend.dataDir);
  const drafts = new Set();
  const watcher = watch(
    backend.dataDir,
    (_, name) => /draft-[\w-]{36}$/.test(name) && drafts.add(name),
  );
  t.after(() => watcher.close());

  // Each clean-up is held until all have been asked for, however slow the machine is.
  const { cleanUp } = backend.ctx;
  const waiting = [];
  backend.ctx.cleanUp = (request) =>
    new Promise((resolve) => waiting.push(resolve)).then(() => cleanUp(request));
  const leaving = leavers.map((leaver) => leaver.delete(`/members/${leaver.id}`));
  await eventually(() => waiting.length === leavers.length);
  for (const proceed of waiting) proceed();
  await Promise.all(leaving);

  const backup = readFileSync(copy);
  assert.deepEqual(
    [teen, ...leavers].filter(({ id }) => backup.includes(id)),
    [teen],
  );
  assert.equal(drafts.size, 1);
  assert.doesNotMatch(backend.logs.join(''), /"err"/);
});

test('a backup of nothing says so', async (t) => {
  const storage = await createStorage({ sqlite: true });
  t.after(storage.remove);
  await assert.rejects(backUp(storage.env.DATA_DIR), {
    code: 1,
    stderr: /There is no database in/,
  });
});
