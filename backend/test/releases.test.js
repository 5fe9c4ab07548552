import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { backendFor, createClient, createClock, PASSWORD, SCHOOL } from './support/index.js';

const FOLDER = join(import.meta.dirname, 'fixtures/releases');

/** `now` without the fields that have been added since `then`. */
function withoutAdditions(now, then) {
  if (Array.isArray(now)) return now.map((item, index) => withoutAdditions(item, then?.[index]));
  if (!now || !then || typeof then !== 'object') return now;
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, withoutAdditions(now[key], then[key])]),
  );
}

for (const file of readdirSync(FOLDER).filter((name) => name.endsWith('.db.gz'))) {
  test(`the database in ${file} opens whole, and its people carry on`, async (t) => {
    const { now, email, accessToken, deviceToken, answers } = JSON.parse(
      readFileSync(join(FOLDER, file.replace('.db.gz', '.json'))),
    );
    const backend = await backendFor(t, {
      sqlite: true,
      jobs: false,
      clock: createClock({ frozenAt: now }),
      prepare: (dataDir) =>
        writeFileSync(join(dataDir, 'family.db'), gunzipSync(readFileSync(join(FOLDER, file)))),
    });
    const guardian = createClient(backend, { accessToken });
    for (const [path, answer] of Object.entries(answers)) {
      assert.deepEqual(withoutAdditions(await guardian.get(path), answer), answer, path);
    }
    await guardian.post('/auth/login', { email, password: PASSWORD });
    assert.equal(
      (await createClient(backend, { deviceToken }).checkIn([SCHOOL])).insidePlaceIds.length,
      1,
    );
  });
}
