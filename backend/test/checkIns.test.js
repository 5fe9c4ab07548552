import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@family/common/time';
import { readTrace } from '../../demo/trace.js';
import { STATE_COLUMNS } from '../src/models/trackingStates.js';
import {
  createGuardian,
  fieldFile,
  invite,
  needsFieldData,
  signInAgain,
  startBackend,
} from './support/index.js';

const backend = await startBackend({ jobs: false });
after(() => backend.close());

const ago = (ms) => backend.clock.now() - ms;
const at = (lat, recordedAt) => ({ lat, lng: 9, recordedAt });
const storedLats = async ({ id }) =>
  (
    await backend.db
      .selectFrom('locationPoints')
      .select('lat')
      .where('memberId', '=', id)
      .orderBy('recordedAt')
      .execute()
  ).map(({ lat }) => lat);

async function family(options) {
  const guardian = await createGuardian(backend);
  return { guardian, teen: await invite(backend, guardian, 'teen', 'Sam', options) };
}

test("an upload's newest point reaches permitted viewers, exactly as it was sent", async () => {
  const { guardian, teen } = await family();
  const sibling = await invite(backend, guardian, 'teen', 'Kit');
  const stranger = await createGuardian(backend);
  const [allowed, ...others] = await Promise.all(
    [guardian, sibling, stranger].map((person) => person.connect()),
  );
  const newest = {
    lat: 47.123456789012345,
    lng: -96.98765432109876,
    accuracyM: 7.5,
    batteryPct: 41,
    recordedAt: toIso(ago(0)),
  };
  await teen.checkIn([newest, at(1, ago(MINUTE))]);

  assert.deepEqual(await allowed.next('location:update'), { memberId: teen.id, ...newest });
  assert.deepEqual((await guardian.sees(teen)).location, newest);
  assert.equal((await sibling.sees(teen)).location, null);
  // Each hears of their own point, which shows that nothing came before it.
  for (const [index, person] of [sibling, stranger].entries()) {
    await person.checkIn([at(2)]);
    assert.equal((await others[index].next('location:update')).memberId, person.id);
  }
});

test('a bad point is dropped and the rest are kept', async () => {
  const { guardian, teen } = await family();
  const good = (lat, secondsAgo) => ({ lat, lng: 9, recordedAt: toIso(ago(secondsAgo * SECOND)) });
  const points = [
    good(1, 50),
    null,
    'text',
    { ...good(2, 40), lat: null },
    { ...good(2, 40), lat: '2' },
    { ...good(2, 40), lng: 181 },
    { ...good(2, 40), accuracyM: -1 },
    { ...good(2, 40), recordedAt: 'yesterday' },
    { ...good(0, 40), lng: 0 },
    good(2, -3600),
    good(2, 91 * 86400),
    { ...good(3, 10), batteryPct: -100 },
  ];
  await teen.post('/check-ins', { points });
  assert.deepEqual(await storedLats(teen), [1, 3]);
  const { lat, accuracyM, batteryPct } = (await guardian.sees(teen)).location;
  assert.deepEqual([lat, accuracyM, batteryPct], [3, null, null]);
});

test('an upload holds 500 points at most, and many full ones can arrive at once', async () => {
  const { teen } = await family();
  const start = ago(DAY);
  const upload = (first, length) =>
    Array.from({ length }, (_, index) => at(1, start + (first + index) * SECOND));
  await assert.rejects(teen.checkIn(upload(0, 501)), /400.*at most 500 points/);
  await Promise.all(
    Array.from({ length: 12 }, (_, index) => teen.checkIn(upload(index * 500, 500))),
  );
  assert.equal((await storedLats(teen)).length, 6000);
});

test('a point that its receiver dated 1,024 weeks back moves the pin', async () => {
  const { guardian, teen } = await family();
  const now = ago(0);
  await teen.checkIn([at(1, ago(HOUR)), at(2, now - 1024 * 7 * DAY)]);
  const { lat, recordedAt } = (await guardian.sees(teen)).location;
  assert.deepEqual([lat, recordedAt], [2, toIso(now)]);
});

test('a phone can have its connection closed with the reply', async () => {
  const { teen } = await family();
  const connection = async (closeConnection) =>
    (await teen.request('POST', '/check-ins', { points: [], closeConnection })).headers.get(
      'connection',
    );
  assert.deepEqual([await connection(true), await connection()], ['close', 'keep-alive']);
});

test('a check-in writes back every column of a tracking state but the one that a job keeps', async () => {
  await family();
  const row = await backend.db.selectFrom('trackingStates').selectAll().executeTakeFirst();
  assert.deepEqual(
    Object.keys(row).sort(),
    ['memberId', 'judgedSilenceFrom', ...STATE_COLUMNS].sort(),
  );
});

test('a late point is stored once and leaves the pin alone', async () => {
  const { guardian, teen } = await family();
  const late = at(1, ago(HOUR));
  await teen.checkIn([at(2, ago(MINUTE))]);
  await Promise.all([teen.checkIn([late, late]), teen.checkIn([late])]);
  assert.deepEqual(await storedLats(teen), [1, 2]);
  assert.equal((await guardian.sees(teen)).location.lat, 2);
});

test('a point dated in the future, however slightly, never hides a later one', async () => {
  for (const aheadMs of [50 * SECOND, 5 * MINUTE, DAY]) {
    const { guardian, teen } = await family();
    await teen.checkIn([at(1, ago(HOUR)), at(2, ago(-aheadMs))]);
    await teen.checkIn([at(3, ago(MINUTE / 2))]);
    await teen.checkIn([at(4)]);
    await teen.checkIn([at(5, ago(10 * SECOND))]);
    assert.equal((await guardian.sees(teen)).location.lat, 4);
  }
});

for (const [name, skewMs] of [
  ['fast', HOUR],
  ['slow', -HOUR],
]) {
  test(`a phone whose clock is an hour ${name} is corrected, and its resend is stored once`, async () => {
    const { guardian, teen } = await family();
    const now = backend.clock.now();
    const send = () => teen.checkIn([at(1, now + skewMs)], { sentAt: toIso(now + skewMs) });
    await send();
    backend.clock.advance(20 * SECOND);
    await send();
    assert.deepEqual(await storedLats(teen), [1]);
    assert.ok(
      Math.abs(Date.parse((await guardian.sees(teen)).location.recordedAt) - now) < 15 * SECOND,
    );
  });
}

test('points from a phone that misjudges the time are refused until it has asked', async () => {
  const { teen } = await family();
  const now = backend.clock.now();
  await teen.checkIn([at(1, now - SECOND)], { expectedServerTime: toIso(now) });
  const upload = {
    points: [{ lat: 2, lng: 9, recordedAt: toIso(now) }],
    expectedServerTime: toIso(now + HOUR),
  };
  assert.deepEqual(await teen.refusal('POST', '/check-ins', upload), [412, 'CLOCK_CHANGED']);
  assert.deepEqual(await storedLats(teen), [1]);
  assert.equal((await teen.checkIn([])).newestPointAt, toIso(now - SECOND));
});

test("a real vehicle's backward time steps never move the pin back", needsFieldData, async () => {
  const { guardian, teen } = await family();
  const socket = await guardian.connect();
  const start = ago(2 * HOUR);
  const expected = [];
  const trace = readTrace(fieldFile('traces/vehicle.csv'));
  for (const { offsetSec, ...fix } of trace) {
    const recordedAt = start + Math.round(offsetSec * SECOND);
    if (!(recordedAt <= expected.at(-1)?.[0])) expected.push([recordedAt, fix.lat, fix.lng]);
    await teen.checkIn([{ ...fix, recordedAt }]);
  }
  await socket.next(
    'location:update',
    ({ recordedAt }) => Date.parse(recordedAt) === expected.at(-1)[0],
  );
  assert.ok(expected.length < trace.length);
  assert.deepEqual(
    socket
      .received('location:update')
      .map(({ recordedAt, lat, lng }) => [Date.parse(recordedAt), lat, lng]),
    expected,
  );
});

test('a member shares from one device, until another takes the role or it signs out', async () => {
  const { teen: phone } = await family({ platform: 'ios' });
  const laptop = await signInAgain(backend, phone, { platform: 'web' });
  const send = async (device, lat) =>
    (await device.checkIn([at(lat, ago((100 - lat) * SECOND))])).sharing;

  assert.deepEqual([await send(phone, 1), await send(laptop, 2)], ['on', 'otherDevice']);
  const tablet = await signInAgain(backend, phone, { platform: 'android' });
  assert.equal(await send(tablet, 3), 'otherDevice');
  await tablet.post('/devices/current/share');
  assert.deepEqual([await send(tablet, 4), await send(phone, 5)], ['on', 'otherDevice']);
  await tablet.post('/auth/logout');
  assert.deepEqual(
    [await send(laptop, 6), await send(phone, 7), await send(laptop, 8)],
    ['on', 'on', 'otherDevice'],
  );
  assert.deepEqual(await storedLats(phone), [1, 4, 6, 7]);
});

test('a pause hides the pin, and drops its points even when they are uploaded later', async () => {
  const { guardian, teen } = await family();
  const pause = (paused) => teen.put(`/members/${teen.id}/pause`, { paused });
  const before = at(1, ago(MINUTE));
  await pause(true);
  const socket = await guardian.connect();
  backend.clock.advance(MINUTE);
  const during = at(2, ago(0));
  assert.equal((await teen.checkIn([before, during])).sharing, 'paused');
  const { location, tracking, sharingPaused } = await guardian.sees(teen);
  assert.deepEqual([location, tracking, sharingPaused], [null, null, true]);

  backend.clock.advance(MINUTE);
  await pause(false);
  backend.clock.advance(MINUTE);
  await teen.checkIn([during, at(3)]);
  assert.deepEqual(await storedLats(teen), [1, 3]);
  assert.equal((await socket.next('location:update')).lat, 3);
});

test('a viewer learns when a phone was last heard from, apart from its last fix', async () => {
  const { guardian, teen } = await family();
  await teen.checkIn([at(1, ago(HOUR))]);
  const socket = await guardian.connect();
  await teen.checkIn([], { permission: 'denied' });
  const { tracking } = await socket.next('member:status');
  assert.equal(tracking.permission, 'denied');
  assert.ok(Date.parse(tracking.lastHeardAt) > ago(MINUTE));
  assert.deepEqual((await guardian.sees(teen)).tracking, tracking);
});

test('nothing over 90 days old is read, and the nightly job deletes it', async () => {
  const { guardian, teen } = await family();
  await guardian.post('/places', { name: 'School', lat: 1, lng: 9 });
  await teen.checkIn(Array.from({ length: 500 }, (_, index) => at(1, ago(HOUR + index * SECOND))));
  backend.clock.advance(2 * DAY);
  await guardian.checkIn([at(5)]);
  backend.clock.advance(89 * DAY);

  const { location, currentPlace } = await guardian.sees(teen);
  assert.deepEqual(
    [location, currentPlace, (await guardian.get('/alerts')).alerts],
    [null, null, []],
  );
  assert.equal((await storedLats(teen)).length, 500);

  await backend.runJob('nightly');
  const all = (table) => backend.db.selectFrom(table).selectAll().execute();
  assert.deepEqual([await all('placeEvents'), await all('alerts')], [[], []]);
  assert.deepEqual(
    (await all('locationPoints')).map(({ lat }) => lat),
    [5],
  );
  assert.deepEqual((await all('trackingStates')).map(({ lat }) => lat).filter(Boolean), [5]);

  // An invite's 90 days start when it expires.
  backend.clock.advance(3 * DAY);
  await backend.runJob('nightly');
  assert.deepEqual(await all('invites'), []);
});
