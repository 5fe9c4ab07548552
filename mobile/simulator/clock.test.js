import assert from 'node:assert/strict';
import { distanceM } from '@family/common/geo';
import { HOUR, MINUTE, SECOND } from '@family/common/time';
import { storedPoints } from './family.js';
import { FAR_AWAY, phoneTest, recordQueuedPoints } from './scene.js';

// A point that is further than this from where the phone was at its time has the wrong time.
const toleranceM = ({ accuracyM }) => 200 + 3 * accuracyM;

async function assertEachStoredOnceOnTime({ world, teen, phone }, captured) {
  assert.equal(await world.finish(phone.process.app.flushQueue()), 0);
  const latitudes = [...captured.values()].map(({ lat }) => lat);
  const stored = (await storedPoints(world, teen)).filter(({ lat }) => latitudes.includes(lat));
  assert.ok(latitudes.length > 5);
  assert.deepEqual(
    stored.map(({ lat }) => lat),
    latitudes,
  );
  const misdated = stored.filter(
    (point) => distanceM(point, phone.route(point.recordedAt)) > toleranceM(point),
  );
  assert.deepEqual(misdated, []);
}

const CHANGES = [
  ['set forward', 0, HOUR],
  ['set back', 0, -HOUR],
  ['put right after running fast', HOUR, 0],
  ['put right after running slow', -HOUR, 0],
];

for (const [change, before, after] of CHANGES) {
  phoneTest(`a clock ${change} while offline`, { clockOffsetMs: before }, async (scene) => {
    const { world, phone, map } = scene;
    const captured = recordQueuedPoints(phone);
    phone.journeys.goTo(FAR_AWAY);
    map.watch();
    await world.run(2 * MINUTE);
    phone.setNetwork('offline');
    await world.run(15 * MINUTE);
    phone.clockOffsetMs = after;
    await world.run(15 * MINUTE);
    phone.repliesToLose = 2;
    phone.setNetwork('up');
    await world.run(5 * MINUTE);
    await assertEachStoredOnceOnTime(scene, captured);
  });

  phoneTest(`a clock ${change} after a lost reply`, { clockOffsetMs: before }, async (scene) => {
    const { world, phone, map } = scene;
    const captured = recordQueuedPoints(phone);
    phone.journeys.goTo(FAR_AWAY);
    map.watch();
    await world.run(2 * MINUTE);
    phone.repliesToLose = 1;
    assert.ok(await world.runUntil(() => phone.repliesToLose === 0, 20 * SECOND));
    phone.clockOffsetMs = after;
    await world.run(5 * MINUTE);
    await assertEachStoredOnceOnTime(scene, captured);
  });
}
