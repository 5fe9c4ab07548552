import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { HOUR, MINUTE, toIso } from '@family/common/time';
import Database from 'better-sqlite3';
import { sqliteFile } from '../../src/models/sqlite.js';
import { backendFor, createClient, createClock } from '../support/index.js';

const release = (name) => readFileSync(new URL(`../fixtures/releases/${name}`, import.meta.url));

test('an event stored in format 1 keeps its claim, and is found by its title when imported again', async (t) => {
  const { now, accessToken } = JSON.parse(release('1.json'));
  const [eventId, start] = [randomUUID(), Math.ceil(now / MINUTE) * MINUTE + 40 * MINUTE];

  // The recorded database has two legs and no event, so they get one as format 1 stored it.
  function prepare(dataDir) {
    writeFileSync(sqliteFile(dataDir), gunzipSync(release('1.db.gz')));
    const db = new Database(sqliteFile(dataDir));
    db.prepare(`insert into events select ?, id, 'vs Owls', 'Sedge Turf', ?, ? from carpools`).run(
      eventId,
      start,
      start + HOUR,
    );
    db.prepare('update legs set "eventId" = ?').run(eventId);
    db.close();
  }
  const backend = await backendFor(t, {
    sqlite: true,
    jobs: false,
    clock: createClock({ frozenAt: now }),
    prepare,
  });
  const dana = createClient(backend, { accessToken });
  const path = `/carpools/${(await dana.get('/carpools')).carpools[0].id}`;

  const { carpool, legs } = await dana.get(`${path}?limit=6`);
  assert.deepEqual(
    legs.map((leg) => [leg.title, Boolean(leg.driverMemberId), leg.riders.length]),
    [
      ['vs Owls', true, 1],
      ['vs Owls', false, 1],
    ],
  );
  assert.equal(carpool.unknownLocation, 'Sedge Turf');
  const row = await backend.db.selectFrom('carpools').selectAll().executeTakeFirst();
  assert.equal(row.destinationFamilyId, carpool.organizerFamilyId);

  const preview = (at) =>
    dana.post(
      `${path}/imports/preview`,
      Buffer.from(`id,start,duration,title,location\n7,${toIso(at)},60,vs Owls,Sedge Turf`),
    );
  const same = await preview(start);
  assert.deepEqual([same.events, same.changes], [[], []]);
  await dana.post(`${path}/imports`, await preview(start + HOUR));
  assert.deepEqual(
    (await dana.get(path)).events.map((event) => [event.id, event.start]),
    [[eventId, toIso(start + HOUR)]],
  );
});
