import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { SECOND } from '@family/common/time';
import {
  backendFor,
  createClient,
  createClock,
  createFullFamily,
  createGuardian,
  createStorage,
  postgresUrl,
  SCHOOL,
  startBackend,
} from './support/index.js';

const onPostgres = { skip: !postgresUrl && 'the move needs PostgreSQL' };
const COMMANDS = join(import.meta.dirname, '../src/commands');

/** A running server on SQLite, and `storage`: its data folder with an empty PostgreSQL. */
async function outgrown(t) {
  const clock = createClock({ frozenAt: Date.now() });
  const old = await backendFor(t, { sqlite: true, jobs: false, clock });
  const postgres = await createStorage();
  t.after(postgres.remove);
  const env = { ...postgres.env, DATA_DIR: old.dataDir };
  const run = (command) =>
    promisify(execFile)(process.execPath, [join(COMMANDS, `${command}.js`)], {
      cwd: old.dataDir,
      env,
    });
  return {
    run,
    old,
    postgres,
    startOnPostgres: () => startBackend({ storage: { env }, jobs: false, clock }),
    sqliteFiles: () => readdirSync(old.dataDir).filter((name) => /^(family|backup)\b/.test(name)),
    move(answer = '') {
      const running = run('move-to-postgres');
      running.child.stdin.end(answer);
      return running;
    },
  };
}

test('a move to PostgreSQL keeps every family, sign-in and device', onPostgres, async (t) => {
  const { old, run, move, startOnPostgres, sqliteFiles } = await outgrown(t);
  const { guardian, child, carpool } = await createFullFamily(old);
  for (let upload = 1; upload <= 5; upload++) {
    const recordedAt = (index) => old.clock.now() - (upload * 500 + index) * SECOND;
    await child.checkIn(
      Array.from({ length: 500 }, (_, index) => ({
        lat: 47 + 1 / (index + 3),
        lng: 9,
        recordedAt: recordedAt(index),
      })),
    );
  }
  await old.runJob('nightly');
  await old.settled();
  const paths = [
    '/me',
    '/members',
    '/alerts',
    `/carpools/${carpool.id}`,
    `/members/${child.id}/export`,
  ];
  const before = await Promise.all(paths.map((path) => guardian.get(path)));

  await assert.rejects(move('yes\n'), { code: 1, stderr: /still running/ });
  await old.stop();
  await assert.rejects(startOnPostgres(), /PostgreSQL is empty.*npm run move-to-postgres/);
  await assert.rejects(run('invite'), { code: 1, stderr: /PostgreSQL is empty/ });

  assert.match((await move()).stdout, /copied to PostgreSQL and checked[^]*They are kept/);
  const moved = await startOnPostgres();
  try {
    assert.match(moved.logs.join(''), /family\.db.*backup\.db.*no erasure reaches them/);
    const returning = createClient(moved, { accessToken: guardian.accessToken });
    assert.deepEqual(await Promise.all(paths.map((path) => returning.get(path))), before);
    await returning.post('/auth/refresh', { refreshToken: guardian.refreshToken });
    const phone = createClient(moved, { deviceToken: child.deviceToken });
    assert.equal((await phone.checkIn([SCHOOL])).sharing, 'on');

    // The second time, it must not bring back someone who has since been erased.
    await returning.delete(`/members/${child.id}`, { confirmName: 'Mia' });
    assert.match((await move('yes\n')).stdout, /They are deleted/);
    assert.deepEqual(sqliteFiles(), []);
    moved.logs.length = 0;
    await moved.restart();
    assert.doesNotMatch(moved.logs.join(''), /SQLite/);
    assert.equal(await returning.sees(child), undefined);
  } finally {
    await moved.close();
  }
});

test('a move never overwrites families, or keeps a copy that differs', onPostgres, async (t) => {
  const { old, postgres, move, sqliteFiles } = await outgrown(t);
  await (await createGuardian(old)).checkIn([SCHOOL]);
  await old.stop();
  const other = await startBackend({ storage: postgres, jobs: false });
  try {
    await sql`alter table "locationPoints" alter column lat type real`.execute(other.db);
    await assert.rejects(move('yes\n'), { code: 1, stderr: /locationPoints differs/ });
    assert.deepEqual(await other.db.selectFrom('accounts').select('id').execute(), []);

    const resident = await createGuardian(other);
    await assert.rejects(move('yes\n'), { code: 1, stderr: /already holds other data/ });
    assert.equal((await resident.get('/members')).members.length, 1);
    assert.ok(sqliteFiles().includes('family.db'));
  } finally {
    await other.close();
  }
});
