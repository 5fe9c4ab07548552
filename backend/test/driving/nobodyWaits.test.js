import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_LEGS_PER_CARPOOL, MAX_RIDERS_PER_LEG } from '@family/common/limits';
import { DAY, toIso } from '@family/common/time';
import { insertAll } from '../../src/models/inserts.js';
import { addLeg, addPendingChild, createCarpool, invite, PASSWORD } from '../support/index.js';
import { addRider, alertsOf, practiceDay, stillBackend, titlesOf } from './scene.js';

const backend = await stillBackend();
const DEPARTURES = /^carpool:(left|removed)$/;
// It runs twice at once, as on two servers.
const warn = () => Promise.all([backend.runJob('uncoveredLegs'), backend.runJob('uncoveredLegs')]);

test('every guardian is warned of a leg with no driver 24 hours before, and again 2 hours before', async () => {
  const { dana, priya, omar, home, goTo } = await practiceDay(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  await omar.post(`${home}/claim`);
  const counts = [];
  for (const minutesBefore of [1441, 1440, 121, 120, 1]) {
    goTo(-30 - minutesBefore);
    await warn();
    counts.push((await alertsOf(omar, /uncovered/)).length);
  }
  assert.deepEqual(counts, [0, 1, 1, 2, 2]);
  assert.equal((await alertsOf(priya, /uncovered/)).length, 2);
  assert.deepEqual(await alertsOf(sam, /uncovered/), []);
});

test('near legs are one warning at once, again after a release or a move, and none without riders', async () => {
  const { dana, priya, omar, mia, noah, practice, event, there, timeAt, goTo } =
    await practiceDay(backend);
  await dana.delete(`${event}/riders/${mia.id}`);
  await priya.delete(`${event}/riders/${noah.id}`);
  const changes = [
    () => {},
    () => addRider(dana, event, mia),
    () => omar.post(`${there}/claim`),
    () => omar.post(`${there}/release`),
    () => dana.put(event, { ...practice, end: toIso(timeAt(90)) }),
  ];
  for (const [step, change] of changes.entries()) {
    goTo(step - 100);
    await change();
    await warn();
  }
  assert.deepEqual(await titlesOf(omar, /uncovered/), [
    '2 rides need a driver',
    'A ride needs a driver',
    'A ride needs a driver',
  ]);
});

test('a near leg that loses its driver is one alert for each guardian, at once', async () => {
  const { dana, priya, omar, path, there, home, goTo } = await practiceDay(backend);
  await priya.post(`${home}/claim`);
  goTo(-180);
  const counts = () =>
    Promise.all(
      [dana, priya, omar].map(async (one) => (await alertsOf(one, /released|uncovered/)).length),
    );
  await omar.post(`${there}/claim`);
  await omar.post(`${there}/release`);
  assert.deepEqual(await counts(), [1, 1, 1]);
  await warn();
  assert.deepEqual(await counts(), [1, 1, 1]);

  await omar.post(`${there}/claim`);
  await omar.delete(`${path}/families/${omar.familyId}`);
  await warn();
  assert.deepEqual(await counts(), [2, 2, 1]);
});

test('claims made together are one alert, and each leg is first come, first served', async () => {
  const { dana, priya, omar, carpool, path, legs, timeAt } = await practiceDay(backend);
  const later = [];
  for (let day = 1; day <= 14; day++)
    later.push(await addLeg(dana, carpool, timeAt(0) + day * DAY));
  const [taken, turned, ...free] = later;
  await dana.post(`/legs/${taken.id}/claim`);
  const wanted = [...free, taken, { ...turned, direction: 'from' }, { id: randomUUID() }, ...legs];
  for (let times = 0; times < 2; times++) {
    backend.clock.advance(1);
    const { claimed, refused } = await omar.post(`${path}/claims`, { legs: wanted });
    assert.deepEqual(
      claimed,
      [...legs, ...free].map(({ id }) => id),
    );
    assert.deepEqual(
      refused.map(({ code }) => code),
      ['LEG_TAKEN', 'LEG_MOVED', 'NOT_FOUND'],
    );
  }
  assert.deepEqual(await titlesOf(priya, /leg:covered/), [
    'Dana will drive a ride',
    'Omar will drive 14 rides',
  ]);
  assert.deepEqual(await titlesOf(dana, /leg:covered/), ['Omar will drive 14 rides']);
  assert.equal((await omar.get('/drives')).drives.length, 14);
});

test('a driver cannot have more coming drives than one carpool has legs', async () => {
  const { omar, there, timeAt } = await practiceDay(backend);
  const { id: carpoolId } = await createCarpool([omar]);
  const drive = { carpoolId, direction: 'to', state: 'claimed', driverMemberId: omar.id };
  const window = { windowStart: timeAt(0), windowEnd: timeAt(30) };
  const drives = Array.from({ length: MAX_LEGS_PER_CARPOOL }, () => ({
    id: randomUUID(),
    ...drive,
    ...window,
  }));
  await insertAll(backend.db, 'legs', drives);
  assert.deepEqual(await omar.refusal('POST', `${there}/claim`), [409, 'TOO_MANY_DRIVES']);
  await omar.post(`/legs/${drives[0].id}/release`);
  await omar.post(`${there}/claim`);
});

test('a driver is told once of each change of riders', async () => {
  const { dana, omar, mia, path, event, there, legs } = await practiceDay(backend);
  await omar.post(`${path}/claims`, { legs });
  for (const [method, scope] of [
    ['DELETE', event],
    ['PUT', there],
    ['PUT', path],
    ['DELETE', path],
  ]) {
    backend.clock.advance(1);
    for (let times = 0; times < 2; times++)
      await dana.request(method, `${scope}/riders/${mia.id}`, { shareName: true });
  }
  assert.deepEqual(await titlesOf(omar, /leg:riders/), [
    'Mia (Danas) was taken off 2 rides that you drive',
    'Mia (Danas) was added to a ride that you drive',
    'Mia (Danas) was added to a ride that you drive',
    'Mia (Danas) was taken off 2 rides that you drive',
  ]);
});

test('a change of standing riders reaches an event that is rained out and played later', async () => {
  const { dana, mia, path, practice, event, there, timeAt, goTo } = await practiceDay(backend);
  await dana.post(`${event}/cancel`);
  goTo(600);
  await dana.delete(`${path}/riders/${mia.id}`);
  await addRider(dana, path, await addPendingChild(dana, 'Leo'));
  await dana.put(event, { ...practice, start: toIso(timeAt(1440)), end: toIso(timeAt(1500)) });
  await dana.post(`${event}/restore`);
  assert.deepEqual((await dana.get(there)).leg.riders.map(({ name }) => name).sort(), [
    'Leo',
    'Noah',
  ]);
});

test('a season with more seats than one transaction takes still changes whole, with one alert', async () => {
  const { dana, priya, omar, mia, path, practice, timeAt } = await practiceDay(backend);
  const repeat = {
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    until: toIso(timeAt(0) + 299 * DAY).slice(0, 10),
  };
  const { legs } = await dana.post(`${path}/events`, { ...practice, id: randomUUID(), repeat });
  while (legs.length > 0) await omar.post(`${path}/claims`, { legs: legs.splice(-200) });
  const riderCounts = async () => (await omar.get(path)).legs.map(({ riders }) => riders.length);
  await addRider(priya, path, await addPendingChild(priya, 'Leo'));
  assert.deepEqual(await riderCounts(), Array(602).fill(3));
  await dana.delete(`/members/${mia.id}`, { confirmName: 'Mia' });
  assert.deepEqual(await riderCounts(), Array(602).fill(2));
  await priya.delete(`${path}/families/${priya.familyId}`);
  assert.deepEqual(await riderCounts(), Array(602).fill(0));
  assert.deepEqual(await titlesOf(omar, /leg:riders/), [
    'Leo (Priyas) was added to 600 rides that you drive',
    'A rider was taken off 600 rides that you drive',
  ]);
  assert.deepEqual(
    (await alertsOf(omar, DEPARTURES)).map(({ body }) => body),
    ['Their riders are off 600 rides that you drive.'],
  );
  await omar.delete(`${path}/families/${omar.familyId}`);
  assert.ok((await dana.get(path)).legs.every(({ state }) => state === 'open'));
});

test('a full leg refuses one more rider, who is then on no leg', async () => {
  const { dana, priya, omar, path, there } = await practiceDay(backend);
  for (let seat = 2; seat < MAX_RIDERS_PER_LEG; seat++) {
    const guardian = [dana, priya, omar][seat % 3];
    await addRider(guardian, there, await addPendingChild(guardian, `Rider${seat}`));
  }
  assert.deepEqual(await omar.refusal('PUT', `${path}/riders/${omar.id}`), [
    409,
    'TOO_MANY_RIDERS',
  ]);
  assert.deepEqual(
    (await omar.get(path)).legs.map(({ riders }) => riders.length),
    [MAX_RIDERS_PER_LEG, 2],
  );
});

for (const [type, words, actor] of [
  ['carpool:left', 'left', 'priya'],
  ['carpool:removed', 'was removed from', 'dana'],
]) {
  test(`the organizer, the driver and the family itself hear that it ${words} the carpool`, async () => {
    const day = await practiceDay(backend);
    const { dana, priya, omar, path, legs } = day;
    await omar.post(`${path}/claims`, { legs });
    const sam = await invite(backend, priya, 'teen', 'Sam');
    await day[actor].delete(`${path}/families/${priya.familyId}`);
    for (const [person, who] of [
      [dana, 'Priyas'],
      [omar, 'Priyas'],
      [priya, 'Your family'],
      [sam, 'Your family'],
    ]) {
      assert.deepEqual(
        (await alertsOf(person, DEPARTURES)).map(({ title, data, quiet }) => [
          title,
          data.type,
          quiet,
        ]),
        [[`${who} ${words} Otters`, type, person === day[actor]]],
      );
    }
  });
}

test('when the organizer deletes itself, its heir is told, and its name and place are erased', async () => {
  const { dana, priya, omar, path, legs } = await practiceDay(backend);
  await dana.post(`${path}/claims`, { legs });
  await dana.delete('/account', { password: PASSWORD, deleteFamily: true });
  const [alert] = await alertsOf(priya, DEPARTURES);
  assert.match(
    `${alert.title}. ${alert.body}`,
    /^A family left Otters. Your family now organizes it/,
  );
  assert.deepEqual(await titlesOf(priya, /leg:released/), ['2 rides need a driver']);
  assert.equal((await alertsOf(priya, /carpool:destination/)).length, 1);
  assert.doesNotMatch(
    JSON.stringify([await priya.get(path), await priya.get('/alerts')]),
    /Dana|Pool/,
  );
  assert.deepEqual(await alertsOf(omar, DEPARTURES), []);
});

test("the agenda has the week's legs that the family drives or rides, across carpools", async () => {
  const { dana, omar, carpool, legs, there, home, timeAt } = await practiceDay(backend);
  const lee = await invite(backend, dana, 'guardian', 'Lee');
  const chess = await createCarpool([dana], { name: 'Chess' });
  const driven = await addLeg(dana, chess, timeAt(15));
  await lee.post(`/legs/${driven.id}/claim`);
  await addLeg(dana, chess, timeAt(20));
  const nextWeek = await addLeg(dana, carpool, backend.clock.now() + 7 * DAY + 1);
  const agendaOf = async (person) =>
    (await person.get('/agenda')).legs.map(({ id, carpoolName }) => [id, carpoolName]);
  assert.deepEqual(await agendaOf(dana), [
    [legs[0].id, 'Otters'],
    [driven.id, 'Chess'],
    [legs[1].id, 'Otters'],
  ]);
  assert.deepEqual(await agendaOf(omar), []);
  await omar.post(`${there}/claim`);
  assert.deepEqual(await agendaOf(omar), [[legs[0].id, 'Otters']]);
  await dana.post(`${home}/cancel`);
  backend.clock.set(timeAt(10));
  assert.deepEqual(await agendaOf(dana), [
    [driven.id, 'Chess'],
    [nextWeek.id, 'Otters'],
  ]);
});
