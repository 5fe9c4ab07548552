import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE, toIso } from '@family/common/time';
import {
  addLeg,
  addLinkedChild,
  createCarpool,
  createClock,
  createGuardian,
  invite,
  legSeenBy,
  startBackend,
} from './support/index.js';

const clock = createClock({ frozenAt: Date.UTC(2027, 2, 1) });
const backend = await startBackend({ jobs: false, clock });
after(() => backend.close());

/** Omar drives Dana's child tomorrow. `others` are all who must never see him. */
async function claimedLeg() {
  const [dana, omar, riderless, stranger] = await Promise.all(
    ['Dana', 'Omar', 'Lee', 'Max'].map((name) => createGuardian(backend, name)),
  );
  const { place } = await dana.post('/places', { name: 'Pool', lat: 47.1, lng: 9 });
  const carpool = await createCarpool([dana, omar, riderless], { destinationPlaceId: place.id });
  const [child, teen] = [
    await addLinkedChild(backend, dana),
    await invite(backend, dana, 'teen', 'Sam'),
  ];
  await dana.put(`/carpools/${carpool.id}/riders/${child.id}`, { shareName: true });
  const start = clock.now() + DAY;
  const leg = await addLeg(dana, carpool, start);
  await omar.post(`/legs/${leg.id}/claim`);
  const drive = async (offsetMs, lat, recordedAt) => {
    clock.set(start + offsetMs);
    const reply = await omar.checkIn([{ lat, lng: 9, recordedAt }]);
    await backend.settled();
    return reply;
  };
  const seenLat = async () => (await legSeenBy(dana, leg)).driverLocation?.lat ?? null;
  return {
    dana,
    omar,
    carpool,
    leg,
    start,
    drive,
    seenLat,
    others: [child, teen, riderless, stranger],
  };
}

// A socket gets events in order, so once its own point has come back it has had all earlier ones.
async function heardOf(person, socket, driver) {
  clock.advance(1);
  await person.checkIn([{ lat: 1, lng: 1 }]);
  await socket.next('location:update', ({ memberId }) => memberId === person.id);
  return socket.log.filter(
    ({ event, payload }) =>
      payload.memberId === driver.id || (event === 'leg:live' && payload.driverLocation),
  );
}

test('the driver is seen from exactly 15 minutes before until exactly the end', async () => {
  const { dana, omar, leg, start, drive, seenLat, others } = await claimedLeg();
  const sockets = await Promise.all([dana, ...others].map((person) => person.connect()));

  const early = await drive(-15 * MINUTE - 1, 47.01);
  assert.deepEqual(
    [early.mode, early.windows[0].from, await seenLat()],
    ['rest', toIso(start - 15 * MINUTE), null],
  );
  clock.advance(1);
  assert.deepEqual(
    [(await legSeenBy(dana, leg)).state, await seenLat()],
    ['live', null],
    'a fix from before the window stays hidden',
  );
  assert.equal((await drive(-15 * MINUTE, 47.02)).mode, 'live');
  assert.deepEqual((await legSeenBy(dana, leg)).driverLocation, {
    lat: 47.02,
    lng: 9,
    accuracyM: 10,
    batteryPct: null,
    recordedAt: toIso(clock.now()),
  });
  assert.deepEqual((await dana.get(`/legs/${leg.id}/eta`)).eta, {
    etaSec: 801,
    approximate: true,
    target: 'destination',
  });
  for (const person of others) {
    for (const path of [`/carpools/${leg.carpoolId}`, `/legs/${leg.id}/eta`, '/members']) {
      assert.doesNotMatch(
        JSON.stringify((await person.request('GET', path)).body),
        /47\.02|etaSec/,
      );
    }
  }

  await drive(30 * MINUTE - 1, 47.03);
  assert.equal(await seenLat(), 47.03);
  assert.equal((await drive(30 * MINUTE, 47.04)).mode, 'rest');
  assert.deepEqual([await seenLat(), (await dana.get(`/legs/${leg.id}/eta`)).eta], [null, null]);

  const heard = await heardOf(dana, sockets[0], omar);
  assert.deepEqual(
    heard.map(({ payload }) => (payload.driverLocation ?? payload).lat),
    [47.02, 47.02, 47.03, 47.03],
  );
  assert.doesNotMatch(JSON.stringify(heard), /"batteryPct":\d/);
  for (const [index, person] of others.entries())
    assert.deepEqual(await heardOf(person, sockets[index + 1], omar), []);
});

test('the window holds across a restart, and opens by itself', async () => {
  const { dana, omar, start, drive, seenLat } = await claimedLeg();
  await backend.restart();
  clock.set(start - 15 * MINUTE);
  const [phone, viewer] = [await omar.connect(), await dana.connect()];
  await backend.runJob('modes');
  await backend.runJob('legs');
  assert.equal((await phone.next('tracking:mode')).mode, 'live');
  await viewer.next('carpool:changed');
  await drive(0, 47.02);
  await backend.restart();
  assert.equal(await seenLat(), 47.02);
});

test('a pause takes the pin off open screens at once, and Done ends it for good', async () => {
  const { dana, omar, leg, drive, seenLat } = await claimedLeg();
  await drive(0, 47.02);
  const viewer = await dana.connect();
  await omar.put(`/members/${omar.id}/pause`, { paused: true });
  assert.deepEqual([(await viewer.next('leg:live')).driverLocation, await seenLat()], [null, null]);
  await omar.put(`/members/${omar.id}/pause`, { paused: false });
  assert.deepEqual(
    (await omar.get('/visibility')).shares.map(({ kind, name }) => [kind, name]),
    [['leg', 'Otters']],
  );

  await omar.post(`/legs/${leg.id}/done`);
  assert.deepEqual([(await drive(MINUTE, 47.03)).mode, await seenLat()], ['rest', null]);
});

test('the ETA of a ride home is to the viewer', async () => {
  const { dana, omar, carpool, start, drive } = await claimedLeg();
  const home = await addLeg(dana, carpool, start + 60 * MINUTE, 'from');
  await omar.post(`/legs/${home.id}/claim`);
  await drive(60 * MINUTE, 47.02);
  await dana.checkIn([{ lat: 47.03, lng: 9 }]);
  assert.deepEqual((await dana.get(`/legs/${home.id}/eta`)).eta, {
    etaSec: 100,
    approximate: true,
    target: 'viewer',
  });
});

test('whenever fixes are recorded and uploaded, only the newest from inside the window shows', async () => {
  const steps = fc.array(fc.record({ wait: fc.integer({ min: 1, max: 14 }), age: fc.nat(20) }), {
    minLength: 6,
    maxLength: 10,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (uploads) => {
      const { start, drive, seenLat } = await claimedLeg();
      let [minute, newest] = [-30, -Infinity];
      for (const { wait, age } of uploads) {
        minute += wait;
        newest = Math.max(newest, minute - age);
        await drive(minute * MINUTE, (minute - age) / 10, start + (minute - age) * MINUTE);
        assert.equal(await seenLat(), minute < 30 && newest >= -15 ? newest / 10 : null);
      }
    }),
    { seed: 6, numRuns: 12 },
  );
});
