import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@family/common/time';
import { pay, startCheck } from './support/cards.js';
import {
  addLeg,
  addPendingChild,
  backendFor,
  createCarpool,
  createClient,
  createGuardian,
  createStorage,
  eventually,
  invite,
  linkDevice,
  postgresUrl,
  readLedger,
  spawnServer,
} from './support/index.js';

const onPostgres = { skip: !postgresUrl && 'several servers need PostgreSQL' };
const HOME = { lat: 47, lng: 9 };

test('two server processes behave as one', onPostgres, async (t) => {
  const storage = await createStorage();
  const [one, two] = await Promise.all([spawnServer(storage.env), spawnServer(storage.env)]);
  t.after(() => Promise.all([one.stop(), two.stop()]).then(storage.remove));
  const dana = await createGuardian(one);
  const sam = await invite(two, dana, 'teen', 'Sam');
  const danaOnTwo = createClient(two, { accessToken: dana.accessToken });
  const [viewer, phone] = [await dana.connect(), await sam.connect()];

  await t.test('updates and presence', async () => {
    await sam.checkIn([HOME]);
    assert.equal((await viewer.next('location:update')).memberId, sam.id);
    viewer.emit('presence:watching', sam.id);
    assert.equal((await phone.next('tracking:mode')).mode, 'live');
  });

  await t.test('a changed grant', async () => {
    await sam.put(`/visibility/${dana.id}`, { live: false, places: false });
    assert.equal((await phone.next('tracking:mode')).mode, 'rest');
    await sam.checkIn([{ lat: 48, lng: 9 }]);
    await danaOnTwo.checkIn([HOME]);
    assert.equal((await viewer.next('location:update')).memberId, dana.id);
  });

  await t.test('claims', async () => {
    const omar = await createGuardian(two, 'Omar');
    const carpool = await createCarpool([dana, omar]);
    for (let round = 0; round < 10; round++) {
      const leg = await addLeg(dana, carpool, Date.now() + DAY);
      const replies = await Promise.all(
        [dana, omar].map((driver) => driver.refusal('POST', `/legs/${leg.id}/claim`)),
      );
      assert.deepEqual(replies.sort(), [
        [200, undefined],
        [409, 'LEG_TAKEN'],
      ]);
    }
  });

  await t.test('consent, and a revoked device', async () => {
    const mia = await addPendingChild(dana);
    const starts = await Promise.all(
      [dana, danaOnTwo, dana, danaOnTwo].map((guardian) => startCheck(guardian, mia)),
    );
    // Each server's stand-in shows the one checkout on its own port.
    assert.equal(new Set(starts.map(({ paymentUrl }) => new URL(paymentUrl).pathname)).size, 1);
    await pay(starts[0].paymentUrl);
    await eventually(
      async () => (await danaOnTwo.get(`/consents/${starts[0].id}`)).consent.state === 'verified',
    );
    const ledger = await readLedger({ url: new URL(starts[0].paymentUrl).origin });
    assert.deepEqual(
      ledger.map(({ voided, captured }) => [voided, captured]),
      [[true, false]],
    );

    const device = await linkDevice(two, dana, mia);
    const socket = await device.connect();
    await dana.post(`/members/${mia.id}/link-codes`);
    await socket.next('device:removed');
    await eventually(() => socket.disconnected);
    assert.deepEqual(await device.refusal('GET', '/members'), [401, 'DEVICE_REMOVED']);
  });
});

test('scheduled jobs that run on two servers do their work once', onPostgres, async (t) => {
  const storage = await createStorage();
  const one = await backendFor(t, { storage, jobs: false });
  const two = await backendFor(t, { storage, jobs: false, clock: one.clock });
  t.after(storage.remove);
  const dana = await createGuardian(one);
  const sam = await invite(two, dana, 'teen', 'Sam');
  await dana.post('/places', { name: 'School', ...HOME });
  const now = one.clock.now();
  await sam.checkIn(
    [47, 47, 48, 47, 47].map((lat, index) => ({
      lat,
      lng: 9,
      recordedAt: now - 5000 + index * 1000,
    })),
  );
  await dana.post('/pickups', { riderMemberId: sam.id });

  one.clock.advance(90 * MINUTE);
  for (const job of ['heldEvents', 'pickups', 'nightly'])
    await Promise.all([one.runJob(job), two.runJob(job)]);
  const types = async (person) =>
    (await person.get('/alerts')).alerts.map(({ data }) => data.type).sort();
  assert.deepEqual(await types(dana), [
    'member:joined',
    'place:arrive',
    'place:arrive',
    'place:leave',
  ]);
  assert.deepEqual(await types(sam), ['pickup:expired']);
  assert.equal(
    [...one.logs, ...two.logs].filter((line) => line.includes('Nightly job done')).length,
    1,
  );
});
