import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { Server } from 'socket.io';
import { DAY, MINUTE } from '@family/common/time';
import { createLog } from '../src/log.js';
import { lockStatesOfDevices } from '../src/models/trackingStates.js';
import { joinCluster } from '../src/joinCluster.js';
import { pay, startCheck } from './support/cards.js';
import {
  addLeg,
  addPendingChild,
  backendFor,
  createCarpool,
  createClient,
  createFullFamily,
  createGuardian,
  createStorage,
  eventually,
  invite,
  linkDevice,
  postgresUrl,
  readLedger,
  spawnServer,
} from './support/index.js';
import { callFor, ROUTES } from './support/routeTable.js';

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

// joinCluster.js batches this adapter's notifications and manages its listening connection, and both
// depend on how the adapter uses its pool. Read its util.js again before changing this version.
test('the PostgreSQL adapter is the release that joinCluster.js was written against', () => {
  const manifest = new URL('../package.json', import.meta.resolve('@socket.io/postgres-adapter'));
  assert.equal(JSON.parse(readFileSync(manifest)).version, '0.5.0');
});

test('a check-in uses statements that PostgreSQL plans once', onPostgres, async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const dana = await createGuardian(backend);
  const { rows } = await backend.db.connection().execute(async (db) => {
    await lockStatesOfDevices(db, { deviceIds: [(await dana.get('/me')).device.id] });
    return sql`select statement from pg_prepared_statements`.execute(db);
  });
  assert.ok(rows.some(({ statement }) => statement.includes('trackingStates')));
});

test('a burst of events reaches the other server whole and in order', onPostgres, async (t) => {
  const storage = await createStorage();
  const one = await backendFor(t, { storage, jobs: false });
  const two = await backendFor(t, { storage, jobs: false });
  t.after(storage.remove);
  const socket = await (await createGuardian(two)).connect();
  const send = (payload) =>
    one.ctx.sockets.toScreens(two.ctx.sockets.connectedDeviceIds(), 'probe', payload);

  const repeats = Array.from({ length: 2500 }, (_, index) => ['live', `re"st\\ é`][index % 2]);
  repeats.forEach(send);
  await eventually(() => socket.received('probe').length === repeats.length);
  assert.deepEqual(socket.received('probe'), repeats);

  // Around the size at which an event no longer fits in a notification.
  const large = Array.from({ length: 400 }, (_, index) => 'x'.repeat(7600 + index));
  large.forEach(send);
  await eventually(() => socket.received('probe').length === repeats.length + large.length);
  assert.deepEqual(socket.received('probe').slice(repeats.length).sort(), large);
});

test(
  'a server that stops while it joins leaves no connection',
  { ...onPostgres, timeout: MINUTE },
  async (t) => {
    const { storage, db } = await backendFor(t, { jobs: false });
    const named = Object.assign(new URL(storage.env.DATABASE_URL), {
      search: 'application_name=brief',
    });
    for (let afterMs = 0; afterMs < 20; afterMs++) {
      const io = new Server(createServer());
      const leave = joinCluster(io, named.href, createLog('error'));
      if (afterMs > 0) await sleep(afterMs);
      await io.close();
      await leave();
    }
    const open = sql`select pid from pg_stat_activity where application_name = 'brief'`;
    await eventually(async () => (await open.execute(db)).rows.length === 0);
  },
);

test('a server keeps answering after a newer one adds columns', async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const family = await createFullFamily(backend);
  await backend.settled();
  // One call at a time, so that both rounds use the same connection and its kept statements.
  async function useTheApp() {
    await family.teen.checkIn();
    await backend.settled();
    for (const [route, [expected, describe]] of Object.entries(ROUTES)) {
      if (!route.startsWith('GET')) continue;
      const { status } = await family.guardian.request(...callFor(route, describe?.(family)));
      assert.equal(String(status), expected.slice(-3), route);
    }
    return family.guardian.get(`/carpools/${family.carpool.id}`);
  }
  const before = await useTheApp();
  for (const { name } of await backend.db.introspection.getTables())
    await sql`alter table ${sql.id(name)} add column "fromLater" text`.execute(backend.db);
  assert.deepEqual(await useTheApp(), before);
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
    'pickup:expired',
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
