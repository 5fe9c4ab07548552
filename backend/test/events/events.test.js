import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '@family/common/time';
import { addEvent, addLeg } from '../support/carpools.js';
import { invite } from '../support/index.js';
import { alertsOf, claim, NOW, SATURDAY, seasons } from './season.js';

const season = await seasons();
const minutesFromKickOff = ({ windowStart }) => (Date.parse(windowStart) - SATURDAY) / MINUTE;
const at = (minutes) => toIso(SATURDAY + minutes * MINUTE);

test('a weekly repeat keeps its time when the clocks change, and is safe to resend', async () => {
  const { dana, path } = await season();
  const body = {
    id: randomUUID(),
    title: 'Practice',
    start: '2027-03-08T17:30:00-06:00',
    end: '2027-03-08T19:00:00-06:00',
    arriveBy: '2027-03-08T17:15:00-06:00',
    repeat: { weekdays: [2, 4], until: '2027-03-16' },
  };
  const [{ events, legs }] = await Promise.all(
    [1, 2, 3].map(() => dana.post(`${path}/events`, body)),
  );
  assert.deepEqual(
    events.map(({ start }) => start.slice(0, 16)),
    ['2027-03-09T23:30', '2027-03-11T23:30', '2027-03-16T22:30'],
  );
  assert.deepEqual(
    legs.slice(4).map((leg) => [leg.eventId, leg.windowStart.slice(11, 16), leg.riders.length]),
    [
      [events[2].id, '21:45', 2],
      [events[2].id, '00:00', 2],
    ],
  );
  assert.deepEqual(await dana.post(`${path}/events`, body), { events, legs });
  assert.deepEqual((await dana.get(path)).legs, legs);
});

test('a form that is corrected after a lost reply keeps the correction, and makes no twin', async () => {
  const { dana, carpool, path } = await season();
  const first = { id: randomUUID(), title: 'Practise', start: at(0), end: at(60) };
  const weekly = (until) => ({ ...first, title: 'Practice', repeat: { weekdays: [6], until } });
  const listedAfter = async (form) => {
    await dana.post(`${path}/events`, form);
    return (await dana.get(path)).events.map(({ title, cancelled }) => (cancelled ? 'off' : title));
  };
  assert.deepEqual(await listedAfter(first), ['Practise']);
  assert.deepEqual(await listedAfter(weekly('2027-03-20')), Array(3).fill('Practice'));
  assert.deepEqual(await listedAfter(weekly('2027-03-13')), ['Practice', 'Practice', 'off']);
  await dana.put(`/events/${first.id}`, { ...first, title: 'Trials' });
  assert.deepEqual(await listedAfter(weekly('2027-03-13')), ['Trials', 'Practice', 'off']);

  const leg = await addLeg(dana, carpool, SATURDAY);
  const turned = await dana.post(`${path}/legs`, { ...leg, direction: 'from' });
  assert.deepEqual([turned.leg.id, turned.leg.direction], [leg.id, 'from']);
  await dana.post('/carpools', { ...carpool, name: 'Eels' });
  for (const changes of [{ kind: 'one_off' }, {}]) {
    const { name, kind, destination } = (await dana.put(path, changes)).carpool;
    assert.deepEqual([name, kind, destination], ['Eels', 'one_off', carpool.destination]);
  }
});

test('an event that cannot be meant is refused beside its field, and nothing is stored', async () => {
  const { dana, path } = await season();
  const faults = [
    [{ start: toIso(NOW - HOUR), end: toIso(NOW) }, 'end', /in the past/],
    [{ title: '\u3164\u200b' }, 'title', /can be seen/],
    [{ location: '\u2800' }, 'location', /can be seen/],
    [{ end: at(0) }, 'end', /end after it starts/],
    [{ arriveBy: at(1) }, 'arriveBy', /up to the start/],
    [{ repeat: { weekdays: [1], until: '2027-03-07' } }, 'repeat', /None of those days/],
    [{ repeat: { weekdays: [1, 2], until: '9999-01-01' } }, 'repeat', /2,000 events/],
  ];
  for (const [fault, field, message] of faults) {
    const event = { id: randomUUID(), title: 'Game', start: at(0), end: at(60), ...fault };
    const { status, body } = await dana.request('POST', `${path}/events`, event);
    assert.deepEqual([status, body.field], [400, field]);
    assert.match(body.error, message);
  }
  assert.deepEqual((await dana.get(path)).legs, []);
});

test('a new start moves the ride there by as much, and only that ride loses its driver', async () => {
  const { dana, omar, carpool, path } = await season();
  const { event, there, home } = await addEvent(dana, carpool, SATURDAY);
  await dana.put(`/legs/${there.id}`, { ...there, windowStart: at(-50) });
  await claim(omar, [there, home]);
  await dana.put(`/events/${event.id}`, { ...event, start: at(20) });

  const { legs } = await omar.get(path);
  assert.deepEqual(
    legs.map((leg) => [minutesFromKickOff(leg), leg.driverMemberId, leg.askedToDriveAgain]),
    [
      [-30, null, true],
      [60, omar.id, false],
    ],
  );
  assert.deepEqual((await alertsOf(omar))[0].data.legIds, [there.id]);
  assert.equal((await dana.get(path)).legs[0].askedToDriveAgain, false);
});

test('one change is one alert for each person affected, and none for whoever made it', async () => {
  const { backend, dana, omar, lee, teen, carpool } = await season();
  const [coOrganizer, bystander] = await Promise.all(
    [dana, omar].map((guardian) => invite(backend, guardian, 'guardian', 'Kim')),
  );
  const { event, there, home } = await addEvent(dana, carpool, SATURDAY);
  await claim(omar, [there, home]);
  const moved = { ...event, start: at(120), end: at(180), reason: 'Wet pitch' };
  await dana.put(`/events/${event.id}`, moved);
  await dana.put(`/events/${event.id}`, moved);

  const words =
    'Otters: Game on Sat, Mar 6, 10:00 AM has moved to Sat, Mar 6, 12:00 PM and now ends at 1:00 PM. Reason: Wet pitch.';
  const bodies = async (person) => (await alertsOf(person)).map(({ body }) => body);
  assert.deepEqual(await bodies(omar), [`${words} Can you still drive?`]);
  for (const person of [lee, teen, coOrganizer])
    assert.deepEqual(await bodies(person), [`${words} The rides need a driver again.`]);
  for (const person of [dana, bystander]) assert.deepEqual(await bodies(person), []);
});

test('an alert says what has changed, with the old time and the new', async () => {
  const { dana, lee, carpool } = await season();
  for (const [changes, words] of [
    [{ arriveBy: at(-45) }, 'now needs its riders there by 9:15 AM, not 10:00 AM'],
    [{ end: at(90) }, 'now ends at 11:30 AM, not 11:00 AM'],
    [{ end: at(25 * 60) }, 'now ends at Sun, Mar 7, 11:00 AM, not Sat, Mar 6, 11:00 AM'],
    [{ point: { lat: 48, lng: 9 } }, 'has moved on the map'],
  ]) {
    const { event } = await addEvent(dana, carpool, SATURDAY);
    await dana.put(`/events/${event.id}`, { ...event, ...changes });
    assert.equal((await alertsOf(lee))[0].body, `Otters: Game on Sat, Mar 6, 10:00 AM ${words}.`);
  }
});

test('a rain-out can be undone, but not a ride that was cancelled by itself', async () => {
  const { dana, omar, lee, carpool, path } = await season();
  const { event, there, home } = await addEvent(dana, carpool, SATURDAY);
  await claim(omar, [there]);
  await dana.post(`/legs/${home.id}/cancel`);
  const states = async () =>
    (await omar.get(path)).legs.map((leg) => [leg.state, leg.riders.length, leg.askedToDriveAgain]);

  await dana.post(`/events/${event.id}/cancel`, { reason: 'Rain' });
  const again = await dana.post(`/events/${event.id}/cancel`);
  assert.deepEqual([again.event.cancelled, again.event.cancelReason], [true, 'Rain']);
  assert.deepEqual(await states(), Array(2).fill(['cancelled', 2, false]));
  assert.deepEqual(
    (await alertsOf(omar)).map(({ body }) => body),
    ['Otters: Game on Sat, Mar 6, 10:00 AM is cancelled. Reason: Rain.'],
  );

  await dana.post(`/events/${event.id}/restore`);
  await dana.post(`/events/${event.id}/restore`);
  assert.deepEqual(await states(), [
    ['open', 2, true],
    ['cancelled', 2, false],
  ]);
  assert.deepEqual(
    (await alertsOf(lee)).map(({ title }) => title),
    ['Game is back on', 'Game is cancelled', 'A ride was cancelled'],
  );
  assert.ok(
    (await alertsOf(omar)).some(({ body }) => body.endsWith('back on. Can you still drive?')),
  );
});

test('a delay leaves a ride that was driven alone, and a new day needs both rides again', async () => {
  const { backend, dana, omar, carpool, path } = await season();
  const { event, there } = await addEvent(dana, carpool, SATURDAY);
  await claim(omar, [there]);
  async function moveBy(minutes) {
    await dana.put(`/events/${event.id}`, { ...event, start: at(minutes), end: at(minutes + 60) });
    return (await dana.get(path)).legs.map((leg) => [leg.state, leg.driverMemberId]);
  }
  backend.clock.set(SATURDAY + 15 * MINUTE);
  assert.deepEqual(await moveBy(45), [
    ['done', omar.id],
    ['open', null],
  ]);
  backend.clock.set(SATURDAY + DAY);
  assert.deepEqual(await dana.refusal('POST', `/events/${event.id}/cancel`), [409, 'EVENT_OVER']);
  assert.deepEqual(await moveBy(7 * 24 * 60), Array(2).fill(['open', null]));
});

test('a leg cannot be moved into the past, though its window may have begun', async () => {
  const { dana, carpool } = await season();
  const leg = await addLeg(dana, carpool, SATURDAY);
  const endingAt = (end) => ({ ...leg, windowStart: toIso(end - HOUR), windowEnd: toIso(end) });
  assert.deepEqual(await dana.refusal('PUT', `/legs/${leg.id}`, endingAt(NOW)), [
    400,
    'ENDS_IN_PAST',
  ]);
  assert.equal((await dana.put(`/legs/${leg.id}`, endingAt(NOW + MINUTE))).leg.state, 'open');
});

test('a leg that changes direction loses its driver, who is asked again', async () => {
  const { dana, omar, carpool } = await season();
  const leg = await addLeg(dana, carpool, SATURDAY);
  await claim(omar, [leg]);
  assert.equal((await dana.put(`/legs/${leg.id}`, leg)).leg.driverMemberId, omar.id);
  assert.equal(
    (await dana.put(`/legs/${leg.id}`, { ...leg, direction: 'from' })).leg.driverMemberId,
    null,
  );
  const [{ body }] = await alertsOf(omar);
  assert.match(
    body,
    /the ride there on Sat, Mar 6.* is now the ride home .* Can you still drive\?$/,
  );
});

test('a long season gets all its standing riders, even after a stop halfway', async () => {
  const { backend, dana, carpool, path } = await season();
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2028-03-04' };
  await addEvent(dana, carpool, SATURDAY, { repeat });
  const seats = async () => (await dana.get(path)).legs.map(({ riders }) => riders.length);
  assert.deepEqual(await seats(), Array(730).fill(2));

  const { id } = (await dana.get(path)).legs.at(-1);
  await backend.db.deleteFrom('legRiders').where('legId', '=', id).execute();
  await backend.db
    .updateTable('legs')
    .set({ awaitsStandingRiders: 1 })
    .where('id', '=', id)
    .execute();
  await backend.runJob('standingRiders');
  assert.deepEqual(await seats(), Array(730).fill(2));
});
