import assert from 'node:assert/strict';
import { distanceM } from '@family/common/geo';
import { pinState } from '@family/common/pinState';
import { MINUTE, SECOND } from '@family/common/time';
import { listStates } from '../../backend/src/models/trackingStates.js';
import { addChild, givePhone, storedPoints } from './family.js';
import { FAR_AWAY, HOME, isGpsOn, phoneTest, recordQueuedPoints, SCHOOL } from './scene.js';

async function seenBy(viewer, member) {
  const { members } = await viewer.call('GET', '/members');
  return members.find(({ id }) => id === member.id);
}

const statusOf = (phone) => phone.process.app.getTrackingStatus();

phoneTest(
  'nothing is captured before permission, and a fix is sent as soon as it is given',
  { permission: 'undetermined' },
  async ({ world, guardian, teen, phone }) => {
    assert.equal(statusOf(phone).permission, 'undetermined');
    assert.deepEqual(phone.location.taskNames, []);
    assert.deepEqual(await storedPoints(world, teen), []);

    await world.finish(phone.process.app.askForLocation('location'));
    await world.run(5 * SECOND);
    assert.equal(statusOf(phone).permission, 'whileUsing');
    assert.ok((await seenBy(guardian, teen)).location);

    await world.finish(phone.process.app.askForLocation('always'));
    await world.run(5 * SECOND);
    assert.equal((await seenBy(guardian, teen)).tracking.permission, 'always');
    assert.equal(phone.location.optionsOf('places').length, 2);
  },
);

for (const permission of ['denied', 'approximate']) {
  phoneTest(`${permission} location is reported, and uses no GPS`, {}, async (scene) => {
    const { world, guardian, teen, phone, map } = scene;
    phone.close();
    phone.setPermission(permission);
    phone.open();
    map.watch();
    await world.run(MINUTE);
    assert.equal(statusOf(phone).permission, permission);
    assert.equal((await seenBy(guardian, teen)).tracking.permission, permission);
    assert.equal(isGpsOn(phone), false);
  });
}

phoneTest(
  'sharing resumes by itself when location services come back on',
  { jobsEveryMs: 30 * SECOND },
  async ({ world, guardian, teen, phone, map }) => {
    phone.setServices(false);
    phone.close();
    await world.run(10 * MINUTE);
    assert.equal(pinState(await seenBy(guardian, teen), Date.now()), 'locationOff');

    phone.setServices(true);
    await world.run(10 * MINUTE);
    await world.run(phone.journeys.goTo(SCHOOL) + 3 * MINUTE);
    assert.equal(map.alerts.at(-1).data.type, 'place:arrive');
    assert.equal(pinState(await seenBy(guardian, teen), Date.now()), 'resting');
  },
);

phoneTest(
  'pausing stops all capture until it is resumed',
  {},
  async ({ world, teen, phone, map }) => {
    const pause = (paused) => teen.call('PUT', `/members/${teen.id}/pause`, { paused });
    map.watch();
    await world.run(MINUTE);
    await pause(true);
    await world.run(2 * SECOND);
    assert.equal(statusOf(phone).sharing, 'paused');
    assert.deepEqual(phone.location.taskNames, []);

    const captured = recordQueuedPoints(phone);
    await world.run(phone.journeys.goTo(SCHOOL));
    assert.equal(captured.size, 0);

    await pause(false);
    await world.run(30 * SECOND);
    assert.ok(distanceM(map.positions.at(-1), SCHOOL) < 50);
  },
);

phoneTest(
  'a pause with no signal stops capture at once, and reaches the server from a closed phone',
  { jobsEveryMs: MINUTE },
  async ({ world, guardian, teen, phone, map }) => {
    await world.run(MINUTE);
    map.alerts.length = 0;
    phone.setNetwork('offline');
    const pausedAt = Date.now();
    await world.finish(phone.process.app.setOwnPause(teen.id, true));
    assert.deepEqual([statusOf(phone).sharing, statusOf(phone).pendingPause], ['paused', true]);

    const captured = recordQueuedPoints(phone);
    phone.close();
    await world.run(phone.journeys.goTo(SCHOOL) + 20 * MINUTE);
    phone.setNetwork('up');
    await world.run(phone.journeys.goTo(HOME) + 10 * MINUTE);

    assert.equal(captured.size, 0);
    assert.deepEqual(map.alerts, []);
    assert.equal((await seenBy(guardian, teen)).sharingPaused, true);
    assert.deepEqual(phone.location.taskNames, []);
    const [{ pauses }] = await listStates(world.db, [teen.id]);
    assert.deepEqual(JSON.parse(pauses), [[pausedAt, null]]);
  },
);

phoneTest(
  'of a pause and a resume made offline, only what came after the resume is told',
  { jobsEveryMs: MINUTE },
  async ({ world, guardian, teen, phone }) => {
    const setPaused = (paused) => world.finish(phone.process.app.setOwnPause(teen.id, paused));
    await world.run(MINUTE);
    const startedAt = Date.now();
    phone.setNetwork('offline');
    await setPaused(true);
    await world.run(phone.journeys.goTo(SCHOOL) + 10 * MINUTE);
    await setPaused(false);
    await world.run(10 * MINUTE);
    const leftAt = Date.now();
    await world.run(phone.journeys.goTo(HOME) + 5 * MINUTE);
    phone.setNetwork('up');
    await world.run(MINUTE);

    const { events } = await guardian.call('GET', `/members/${teen.id}/place-events`);
    const told = events.filter(({ at }) => Date.parse(at) >= startedAt);
    assert.deepEqual(
      told.map(({ type }) => type),
      ['leave', 'arrive'],
    );
    assert.ok(told.every(({ at }) => Date.parse(at) > leftAt));
    assert.equal(statusOf(phone).pendingPause, null);
  },
);

phoneTest('a second phone shares only once it is told to', {}, async (scene) => {
  const { world, guardian, teen, phone, platform } = scene;
  const spare = await givePhone(world, teen, { platform, start: FAR_AWAY });
  assert.equal(statusOf(spare).sharing, 'otherDevice');
  assert.deepEqual(spare.location.taskNames, []);
  assert.ok(distanceM((await seenBy(guardian, teen)).location, HOME) < 3000);

  await world.finish(spare.process.app.shareFromThisDevice());
  await world.run(10 * SECOND);
  assert.ok(distanceM((await seenBy(guardian, teen)).location, FAR_AWAY) < 3000);
  assert.deepEqual(phone.location.taskNames, []);
});

function assertWiped(phone, keptKeys) {
  assert.deepEqual(phone.location.taskNames, []);
  const holdsData = ([key, text]) => !key.startsWith('pref:') && !['[]', 'null'].includes(text);
  assert.deepEqual(
    [...phone.storage].filter(holdsData).map(([key]) => key),
    keptKeys,
  );
}

phoneTest('a closed phone stops and wipes itself once its member is removed', {}, async (scene) => {
  const { world, guardian, teen, phone } = scene;
  phone.close();
  await world.run(MINUTE);
  await guardian.call('DELETE', `/members/${teen.id}`, {});
  await world.run(phone.journeys.goTo(SCHOOL) + 15 * MINUTE);
  assertWiped(phone, ['credentials']);
});

phoneTest('a closed phone stops and wipes itself once it is revoked', {}, async (scene) => {
  const { world, teen, phone } = scene;
  phone.close();
  await world.run(MINUTE);
  const change = { currentPassword: teen.account.password, newPassword: 'another password' };
  await teen.call('POST', '/auth/password', change);
  await world.run(phone.journeys.goTo(SCHOOL) + MINUTE);
  assertWiped(phone, []);
});

phoneTest(
  "a paused child's closed phone sends no position, and shares again once a guardian resumes it",
  { jobsEveryMs: 30 * SECOND },
  async ({ world, guardian, platform }) => {
    const child = await addChild(world, guardian);
    const phone = await givePhone(world, child, { platform, start: HOME });
    const pause = (paused) => guardian.call('PUT', `/members/${child.id}/pause`, { paused });
    phone.close();
    await world.run(10 * MINUTE);
    await pause(true);
    const before = await storedPoints(world, child);
    await world.run(phone.journeys.goTo(SCHOOL) + 20 * MINUTE);
    assert.deepEqual(await storedPoints(world, child), before);
    assert.equal(statusOf(phone).sharing, 'paused');

    await pause(false);
    await world.run(phone.journeys.goTo(HOME) + 20 * MINUTE);
    const { location, currentPlace } = await seenBy(guardian, child);
    assert.ok(Date.parse(location.recordedAt) > Date.now() - 20 * MINUTE);
    assert.equal(currentPlace.name, 'Home');
    assert.deepEqual(phone.faults, []);
  },
);
