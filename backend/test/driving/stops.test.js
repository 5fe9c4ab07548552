import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dialableNumber } from '@family/common/drivingInputs';
import { toIso } from '@family/common/time';
import { addPendingChild } from '../support/index.js';
import { addRider, km, practiceDay, stillBackend, titlesOf } from './scene.js';

const backend = await stillBackend();
const labelsOf = async (driver, leg) =>
  (await driver.get(`${leg}/stops`)).stops.map(({ label }) => label);

test('only the driver gets the stops, from the claim until the end or a release', async () => {
  const { dana, omar, there, home, goTo } = await practiceDay(backend);
  const statusOf = async (person, leg) => (await person.request('GET', `${leg}/stops`)).status;
  assert.equal(await statusOf(omar, there), 403);
  for (const leg of [there, home]) await omar.post(`${leg}/claim`);
  assert.deepEqual(await labelsOf(omar, there), ['Elm Street', 'Oak Avenue']);
  assert.deepEqual(await labelsOf(omar, home), ['Oak Avenue', 'Elm Street']);
  const { riders, ...stop } = (await omar.get(`${home}/stops`)).stops[0];
  assert.deepEqual(stop, { label: 'Oak Avenue', ...km(2), note: 'Side gate', phone: '555-0142' });
  assert.deepEqual(
    riders.map(({ name, state }) => [name, state]),
    [['Mia', 'waiting']],
  );
  assert.equal(await statusOf(dana, there), 403);

  await omar.post(`${home}/release`);
  assert.equal(await statusOf(omar, home), 403);
  goTo(10);
  backend.clock.advance(-1);
  assert.equal(await statusOf(omar, there), 200);
  backend.clock.advance(1);
  assert.equal(await statusOf(omar, there), 403);
});

test('a family with no rider on the leg gives no stop, and a rider with no stop is listed', async () => {
  const { dana, priya, omar, mia, path, there } = await practiceDay(backend);
  await omar.post(`${there}/claim`);
  await dana.delete(`${there}/riders/${mia.id}`);
  await priya.delete(`${path}/stop`);
  const { stops, ridersWithoutStop } = await omar.get(`${there}/stops`);
  assert.deepEqual([stops, ridersWithoutStop.map(({ name }) => name)], [[], ['Noah']]);
});

test('the time to leave by is counted from the best known start', async () => {
  const { omar, path, there, home, timeAt, drive } = await practiceDay(backend);
  const expectLeaving = async (leg, from, minutes) => {
    const { leaveFrom, leaveBy } = await omar.get(`${leg}/stops`);
    assert.deepEqual([leaveFrom, leaveBy], [from, toIso(timeAt(minutes))]);
  };
  for (const leg of [there, home]) await omar.post(`${leg}/claim`);
  // Each of the two stops adds 2 minutes to the drive.
  await expectLeaving(there, 'firstCall', -9 - 4);
  await omar.put(`${path}/stop`, { label: 'Home', ...km(10) });
  await drive(-300, 20);
  await expectLeaving(there, 'ownStop', -15 - 4);
  await expectLeaving(home, 'ownStop', 60 - 15);
  await drive(-90, 20);
  await expectLeaving(there, 'position', -30 - 4);
});

test('riders who share a first name show their family', async () => {
  const { dana, omar, there } = await practiceDay(backend);
  await addRider(dana, there, await addPendingChild(dana, 'noah'));
  const { riders } = (await omar.get(there)).leg;
  assert.deepEqual(riders.map(({ name, familyName }) => [name, familyName]).sort(), [
    ['Mia', undefined],
    ['Noah', 'Priyas'],
    ['noah', 'Danas'],
  ]);
});

test('a phone number is taken as people type or paste it', async () => {
  const { dana, path } = await practiceDay(backend);
  const save = (phone) => dana.request('PUT', `${path}/stop`, { label: 'Oak', ...km(2), phone });
  for (const [typed, dialled] of [
    [' (555) 010-0142 ', '5550100142'],
    ['\u202a+1 555\u2011010\u20110142\u202c', '+15550100142'],
    ['+44 (0)20 7946 0000', '+442079460000'],
  ])
    assert.equal(dialableNumber((await save(typed)).body.stop.phone), dialled);
  assert.equal((await save('')).body.stop.phone, null);
  assert.equal((await save('ask Dana')).status, 400);
});

test('a stop needs a label that can be seen', async () => {
  const { priya, path } = await practiceDay(backend);
  const { status, body } = await priya.request('PUT', `${path}/stop`, {
    label: '\u200b',
    ...km(7),
  });
  assert.deepEqual([status, body.field], [400, 'label']);
});

test("the next day's driver is told of each change to a stop, and not when it is saved again", async () => {
  const { priya, omar, path, there, goTo } = await practiceDay(backend);
  await omar.post(`${there}/claim`);
  goTo(-180);
  const library = { label: 'Library', ...km(7) };
  for (const stop of [library, library, { ...library, note: 'Back door' }, null, null, library])
    await (stop ? priya.put(`${path}/stop`, stop) : priya.delete(`${path}/stop`));
  assert.deepEqual(
    await titlesOf(omar, /leg:stop/),
    Array(4).fill('A stop on your drive has changed'),
  );
});

test("a later driver's phone is asked to renew its copy when a stop or the destination changes", async () => {
  const { dana, priya, omar, path, practice, event, there } = await practiceDay(backend);
  await omar.post(`${there}/claim`);
  const phone = await omar.connect();
  for (const change of [
    () => priya.put(`${path}/stop`, { label: 'Library', ...km(7) }),
    () => dana.put(path, { destinationPlaceId: null }),
    () => dana.put(event, { ...practice, location: 'Elkmoor' }),
    () => dana.put(`${path}/locations`, { location: 'Elkmoor', point: km(30) }),
  ]) {
    await change();
    await phone.next('drives:changed');
  }
  assert.equal(phone.received('drives:changed').length, 4);
});

test('a stop goes when its family leaves', async () => {
  const { dana, priya, path } = await practiceDay(backend);
  await priya.delete(`${path}/families/${priya.familyId}`);
  await priya.post('/invites/accept', (await dana.post(`${path}/invites`)).invite);
  assert.deepEqual(await priya.get(`${path}/stop`), { stop: null });
});

test("a child's stop, marks and alerts are in their export, and go when they are deleted", async () => {
  const { dana, omar, mia, path, there, home, goTo, mark } = await practiceDay(backend);
  for (const leg of [there, home]) await omar.post(`${leg}/claim`);
  await dana.put(`${path}/stop`, { label: 'Miami Road', ...km(2), note: "MIA's gate" });
  const brother = await addPendingChild(dana, 'Leo');
  await addRider(dana, path, brother);
  await dana.delete(`${home}/riders/${mia.id}`);
  goTo(-10);
  await mark(there, mia, 'aboard');
  const exported = JSON.stringify(await dana.get(`/members/${mia.id}/export`));
  for (const text of ["MIA's gate", '"aboard"', 'Mia got in at', 'was taken off'])
    assert.ok(exported.includes(text), text);

  await dana.delete(`/members/${mia.id}`, { confirmName: 'Mia' });
  const left = [
    await omar.get(`${there}/stops`),
    await omar.get('/alerts'),
    await dana.get('/alerts'),
  ];
  assert.doesNotMatch(JSON.stringify(left), /\bmia\b/i);
  assert.ok((await labelsOf(omar, there)).includes('Miami Road'), 'her brother still needs it');
  assert.ok(
    (await titlesOf(omar, /leg:riders/)).includes('A rider was taken off a ride that you drive'),
  );
  await dana.delete(`/members/${brother.id}`, { confirmName: 'Leo' });
  assert.deepEqual(await dana.get('/stops'), { stops: [] });
});
