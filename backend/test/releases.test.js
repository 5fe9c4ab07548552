import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { Kysely } from 'kysely';
import { createLog } from '../src/log.js';
import { migratorOf } from '../src/models/migrate.js';
import { postgresDialect } from '../src/models/postgres.js';
import { sqliteDialect, sqliteFile } from '../src/models/sqlite.js';
import { copyTable, listTablesParentsFirst } from '../src/models/wholeTables.js';
import {
  backendFor,
  createClient,
  createClock,
  createStorage,
  PASSWORD,
  SCHOOL,
} from './support/index.js';

const FOLDER = join(import.meta.dirname, 'fixtures/releases');

/** `now` without the fields that have been added since `then`. */
function withoutAdditions(now, then) {
  if (Array.isArray(now)) return now.map((item, index) => withoutAdditions(item, then?.[index]));
  if (!now || !then || typeof then !== 'object') return now;
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, withoutAdditions(now[key], then[key])]),
  );
}

/** Stores a fixture as its release would have. PostgreSQL gets that release's tables, and the rows. */
async function storeAsReleased(fixture, { DATA_DIR, DATABASE_URL }) {
  const file = sqliteFile(DATA_DIR);
  writeFileSync(file, gunzipSync(readFileSync(join(FOLDER, fixture))));
  if (!DATABASE_URL) return;
  const sqlite = new Kysely({ dialect: sqliteDialect(file) });
  const postgres = new Kysely({ dialect: postgresDialect(DATABASE_URL, createLog('error')) });
  const last = (await migratorOf(sqlite).getMigrations()).findLast(({ executedAt }) => executedAt);
  assert.ifError((await migratorOf(postgres).migrateTo(last.name)).error);
  for (const table of await listTablesParentsFirst(sqlite))
    await copyTable(sqlite, postgres, table);
  await Promise.all([sqlite.destroy(), postgres.destroy()]);
  rmSync(file);
}

for (const file of readdirSync(FOLDER).filter((name) => name.endsWith('.db.gz'))) {
  test(`the database in ${file} opens whole, and its people carry on`, async (t) => {
    const { now, email, accessToken, deviceToken, answers } = JSON.parse(
      readFileSync(join(FOLDER, file.replace('.db.gz', '.json'))),
    );
    const storage = await createStorage();
    await storeAsReleased(file, storage.env);
    const clock = createClock({ frozenAt: now });
    const backend = await backendFor(t, { storage, jobs: false, clock });
    t.after(storage.remove);
    const guardian = createClient(backend, { accessToken });
    for (const [path, answer] of Object.entries(answers)) {
      assert.deepEqual(withoutAdditions(await guardian.get(path), answer), answer, path);
    }
    await guardian.post('/auth/login', { email, password: PASSWORD });
    assert.equal(
      (await createClient(backend, { deviceToken }).checkIn([SCHOOL])).insidePlaceIds.length,
      1,
    );

    const arrivalsIn = ({ alerts }) => alerts.filter(({ data }) => data.type === 'place:arrive');
    assert.equal(arrivalsIn(await guardian.checkIn()).length, 1);
    await guardian.delete(`/places/${answers['/places'].places[0].id}`);
    assert.deepEqual(arrivalsIn(await guardian.get('/alerts')), []);
  });
}
