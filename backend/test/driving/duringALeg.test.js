import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '@family/common/time';
import { addPendingChild, invite } from '../support/index.js';
import { addRider, alertsOf, km, practiceDay, stillBackend, titlesOf } from './scene.js';

const backend = await stillBackend();
const UPDATES = /^leg:(10|2)$/;
const MARKS = /^leg:(aboard|dropped|absent|waiting)$/;

async function drivenDay() {
  const day = await practiceDay(backend);
  await day.omar.post(`${day.path}/claims`, { legs: day.legs });
  return day;
}

async function etaOf(viewer, leg) {
  const { eta, reason } = await viewer.get(`${leg}/eta`);
  return eta ? [eta.target, eta.etaSec] : reason;
}

test('on the way there, the ETA is to the stop and then to the event, through earlier stops', async () => {
  const { dana, priya, mia, noah, there, drive, mark } = await drivenDay();
  await drive(-30, 4);
  assert.deepEqual(await etaOf(priya, there), ['stop', 2 * 90]);
  assert.deepEqual(await etaOf(dana, there), ['stop', 6 * 90]);
  await mark(there, noah, 'aboard');
  assert.deepEqual(await etaOf(priya, there), ['destination', 4 * 90]);
  assert.deepEqual(await etaOf(dana, there), ['stop', 2 * 90]);
  await mark(there, mia, 'absent');
  assert.equal(await etaOf(dana, there), 'noRiderLeft');
});

test('on the way home, the updates and the ETA are to the event, and then the ETA to the stop', async () => {
  const { priya, mia, noah, home, drive, mark } = await drivenDay();
  // He passes Noah's stop on the way out, which is not a drop-off.
  await drive(50, 6);
  assert.deepEqual(await etaOf(priya, home), ['destination', 6 * 90]);
  await drive(59, 0);
  for (const rider of [mia, noah]) await mark(home, rider, 'aboard');
  await drive(65, 3);
  assert.deepEqual(await etaOf(priya, home), ['stop', 5 * 90]);
  assert.deepEqual(await titlesOf(priya, UPDATES), [
    'Omar is roughly 9 min away',
    'Omar is roughly 1 min away',
  ]);
});

test('a stop that is driven past on the way out keeps its turn, and an undo brings one back', async () => {
  const { dana, omar, noah, there, drive, mark } = await drivenDay();
  for (const distance of [0, 2, 4]) await drive(distance - 40, distance);
  assert.deepEqual(
    (await omar.get(`${there}/stops`)).stops.map(({ label }) => label),
    ['Elm Street', 'Oak Avenue'],
  );
  assert.deepEqual(await etaOf(dana, there), ['stop', 6 * 90]);
  await drive(-33, 6);
  await mark(there, noah, 'absent');
  await drive(-31, 5);
  assert.deepEqual(await etaOf(dana, there), ['stop', 3 * 90]);
  await mark(there, noah, 'waiting');
  assert.deepEqual(await etaOf(dana, there), ['stop', 5 * 90]);
});

test('each guardian and rider gets each update once, however many riders the family has', async () => {
  const { dana, omar, path, drive } = await drivenDay();
  const [lee, sam, kim] = [
    await invite(backend, dana, 'guardian', 'Lee'),
    await invite(backend, dana, 'teen', 'Sam'),
    await invite(backend, dana, 'teen', 'Kim'),
  ];
  await addRider(dana, path, sam);
  for (const [step, distance] of [12, 8, 12, 8, 6, 3, 4, 3].entries())
    await drive(step - 30, distance);
  for (const person of [dana, lee, sam]) {
    const updates = (await alertsOf(person, UPDATES)).map(({ data }) => [data.type, data.etaSec]);
    // Noah was never marked, and the ETA does not send Omar back for him.
    assert.deepEqual(updates, [
      ['leg:10', 6 * 90],
      ['leg:2', 90],
    ]);
  }
  for (const person of [kim, omar]) assert.deepEqual(await alertsOf(person, UPDATES), []);
});

test('no ETA or update comes before the window, from a poor or old fix, or during a pause', async () => {
  const { priya, omar, there, timeAt, drive, goTo } = await drivenDay();
  await drive(-46, 7);
  assert.equal(await etaOf(priya, there), 'notLive');
  goTo(-45);
  assert.equal(await etaOf(priya, there), 'noPosition');
  await drive(-40, 7, { accuracyM: 151 });
  assert.equal(await etaOf(priya, there), 'poorPosition');
  await drive(-30, 7, { recordedAt: timeAt(-32) });
  assert.equal(await etaOf(priya, there), 'poorPosition');
  await omar.put(`/members/${omar.id}/pause`, { paused: true });
  await drive(-29, 7);
  assert.equal(await etaOf(priya, there), 'noPosition');
  assert.deepEqual(await alertsOf(priya, UPDATES), []);
});

test('an away game that is not on the map has an ETA to the stop, and none to the game', async () => {
  const { dana, priya, omar, noah, practice, event, there, drive, mark } = await drivenDay();
  await dana.put(event, { ...practice, location: 'Elkmoor' });
  await drive(-30, 8);
  assert.deepEqual(await etaOf(priya, there), ['stop', 2 * 90]);
  await mark(there, noah, 'aboard');
  assert.equal(await etaOf(priya, there), 'noDestination');
  assert.equal((await omar.get(`${there}/stops`)).leaveBy, null);
});

test("a mark tells that rider's guardians once, with its real time, and an undo corrects it", async () => {
  const { dana, priya, mia, there, timeAt, goTo, mark } = await drivenDay();
  assert.deepEqual(await mark(there, mia, 'aboard'), [409, 'LEG_NOT_STARTED']);
  goTo(0);
  const taps = [
    ['absent', -21],
    ['waiting', -20],
    ['aboard', -19],
    ['aboard', -19],
    ['dropped', -6],
    ['aboard', -19],
  ];
  for (const tap of taps) await mark(there, mia, ...tap);
  assert.deepEqual(
    (await alertsOf(dana, MARKS)).map(({ title, at }) => [title.replace(/\s/g, ' '), at]),
    [
      ['Mia was not there at 4:39 PM', toIso(timeAt(-21))],
      ['Correction: Mia is still to be collected', toIso(timeAt(-20))],
      ['Mia got in at 4:41 PM', toIso(timeAt(-19))],
      ['Mia was dropped off at 4:54 PM', toIso(timeAt(-6))],
    ],
  );
  const stateSeenBy = async (person) =>
    (await person.get(there)).leg.riders.find(({ name }) => name === 'Mia').state;
  assert.deepEqual([await stateSeenBy(dana), await stateSeenBy(priya)], ['dropped', undefined]);
  assert.deepEqual(await alertsOf(priya, MARKS), []);
  backend.clock.advance(90 * DAY);
  await backend.runJob('nightly');
  assert.deepEqual(
    await backend.db
      .selectFrom('legRiders')
      .selectAll()
      .where('markedAt', 'is not', null)
      .execute(),
    [],
  );
});

test('a mark made inside the window counts when it arrives after it, and a later one does not', async () => {
  const { dana, omar, mia, there, home, timeAt, goTo, mark } = await drivenDay();
  goTo(30);
  assert.equal((await mark(there, mia, 'aboard', -10))[0], 200);
  assert.deepEqual(await mark(there, mia, 'dropped', 10), [409, 'LEG_OVER']);
  assert.deepEqual(await mark(there, mia, 'dropped'), [409, 'LEG_OVER']);
  goTo(70);
  await mark(home, mia, 'aboard', 500);
  assert.equal((await alertsOf(dana, MARKS)).at(-1).at, toIso(timeAt(70)), 'never in the future');
  for (let times = 0; times < 2; times++) await omar.post(`${home}/done`);
  assert.deepEqual(await mark(home, mia, 'dropped'), [409, 'LEG_OVER']);
});

test('an update goes quiet once its rider is aboard, who then cannot be taken off', async () => {
  const { priya, noah, path, event, there, drive, mark } = await drivenDay();
  const quietness = async () => (await alertsOf(priya, UPDATES)).map(({ quiet }) => quiet);
  await drive(-30, 7);
  assert.deepEqual(await quietness(), [false]);
  await mark(there, noah, 'aboard');
  assert.deepEqual(await quietness(), [true]);
  for (const scope of [there, event, path])
    assert.deepEqual(await priya.refusal('DELETE', `${scope}/riders/${noah.id}`), [
      409,
      'RIDER_ABOARD',
    ]);
});

test('a new driver starts afresh, and a family is not told that its own car is at its door', async () => {
  const { dana, priya, omar, noah, there, drive, goTo, mark } = await drivenDay();
  const lee = await invite(backend, dana, 'guardian', 'Lee');
  await drive(-40, 9);
  await mark(there, noah, 'absent');
  await omar.post(`${there}/release`);
  await dana.post(`${there}/claim`);
  goTo(-35);
  await dana.checkIn([km(2)]);
  await backend.settled();
  assert.deepEqual(await titlesOf(priya, UPDATES), [
    'Omar is roughly 5 min away',
    'Dana is roughly 6 min away',
  ]);
  assert.deepEqual(await titlesOf(lee, UPDATES), []);
});

test('a child stays aboard through a delay if the same driver goes on, but not to another day', async () => {
  const { dana, priya, omar, noah, practice, event, there, timeAt, goTo, mark } = await drivenDay();
  goTo(-20);
  await mark(there, noah, 'aboard');
  async function stateAfterDelay(minutes) {
    const [start, end] = [minutes, minutes + 60].map((time) => toIso(timeAt(time)));
    await dana.put(event, { ...practice, start, end });
    await omar.post(`${there}/claim`);
    return (await priya.get(there)).leg.riders.find(({ name }) => name === 'Noah').state;
  }
  assert.equal(await stateAfterDelay(15), 'aboard');
  assert.equal(await stateAfterDelay(60), 'aboard');
  assert.equal(await stateAfterDelay(20 * 60), 'waiting');
});

test('only a rider of the leg can be marked', async () => {
  const { dana, there, goTo, mark } = await drivenDay();
  const atHome = await addPendingChild(dana, 'Leo');
  goTo(-20);
  assert.deepEqual(await mark(there, atHome, 'aboard'), [404, 'NOT_FOUND']);
});
