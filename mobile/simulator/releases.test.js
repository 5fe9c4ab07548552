import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { DAY, MINUTE } from '@family/common/time';
import { storedPoints } from './family.js';
import { Phone } from './phone.js';
import { Route } from './routes.js';
import { HOME, SCHOOL } from './scene.js';
import { shippedApp } from './shippedApp.js';
import { startWorld } from './world.js';

const FOLDER = join(import.meta.dirname, 'fixtures');
const FORMATS = readdirSync(FOLDER).flatMap((name) => name.match(/^\d+(?=\.json$)/) ?? []);

/** Today's app, opened on a phone that holds what an earlier release saved. */
function openUpgraded(world, { platform, clockOffsetMs, storage, tasks }) {
  const journeys = new Route(SCHOOL);
  const phone = new Phone({
    platform,
    route: journeys.positionAt,
    program: shippedApp(world.wire),
  });
  Object.assign(phone, { journeys, clockOffsetMs, storage: new Map(Object.entries(storage)) });
  for (const [name, options] of Object.entries(tasks)) {
    if (Array.isArray(options)) phone.location.startGeofencing(name, options);
    else phone.location.startUpdates(name, { ...options, foregroundService: undefined });
  }
  phone.open();
  return phone;
}

function queuedIn({ storage }, field) {
  return Object.entries(storage)
    .filter(([key]) => key.startsWith('queue:page:'))
    .flatMap(([, page]) => JSON.parse(page).flatMap((item) => item[field] ?? []));
}

async function assertQueueArrived(world, phone, saved) {
  const { app } = phone.process;
  const { member } = await world.finish(app.api.get('/me'));
  assert.equal(member.id, saved.memberId);
  assert.equal(member.sharingPaused, queuedIn(saved, 'request').length > 0);

  const storedLats = (await storedPoints(world, member)).map(({ lat }) => lat);
  const queuedLats = queuedIn(saved, 'point').map(({ lat }) => lat);
  assert.ok(queuedLats.length > 2);
  assert.deepEqual(
    storedLats.filter((lat) => queuedLats.includes(lat)),
    queuedLats,
  );

  const outcomes = await world.finish(app.listClaimOutcomes());
  assert.deepEqual(
    Array.from(outcomes, ({ claim, error }) => [claim.label, error]),
    queuedIn(saved, 'claim').map(({ label }) => [label, null]),
  );
}

for (const format of FORMATS) {
  test(`phones of format ${format} stay signed in, send their queues and carry on`, async (t) => {
    const { at, phones: saved } = JSON.parse(readFileSync(join(FOLDER, `${format}.json`)));
    const database = gunzipSync(readFileSync(join(FOLDER, `${format}.db.gz`)));
    const world = await startWorld({ startAt: at + DAY, jobsEveryMs: MINUTE, database });
    t.after(world.stop);
    const phones = saved.map((phone) => openUpgraded(world, phone));
    await world.run(MINUTE);
    for (const [index, phone] of phones.entries())
      await assertQueueArrived(world, phone, saved[index]);

    const [parent, child] = phones;
    await world.finish(parent.process.app.setOwnPause(saved[0].memberId, false));
    phones.forEach((phone) => phone.close());
    await world.run(child.journeys.goTo(HOME) + 5 * MINUTE);
    assert.deepEqual(
      parent.notifications.map(({ data }) => data.type),
      ['place:leave', 'place:arrive'],
    );
    assert.deepEqual(
      phones.flatMap(({ faults, logs }) => [...faults, ...logs]),
      [],
    );
  });
}
