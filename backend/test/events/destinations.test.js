import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@family/common/geo';
import { DAY, MINUTE } from '@family/common/time';
import { installTown, SPOTS } from '../../made-up-town/index.js';
import { addEvent, createCarpool } from '../support/carpools.js';
import { backendFor, createClock, createGuardian, PASSWORD } from '../support/index.js';
import { alertsOf, claim, HOME_GROUND, NOW, SATURDAY, seasons } from './season.js';

const season = await seasons();
const AWAY = { lat: 47.3, lng: 9.4 };
const destinations = async (person, path) =>
  (await person.get(path)).events.map(({ destination }) => destination?.lat ?? null);

test('an event goes to the carpool’s destination only when its location names no other', async () => {
  const { dana, carpool } = await season();
  const destinationOf = async (location) =>
    (await addEvent(dana, carpool, SATURDAY, { location })).event.destination;
  for (const location of ['', 'HOME GROUND', 'Home ground, Field #7'])
    assert.deepEqual(await destinationOf(location), HOME_GROUND, location);
  for (const location of ['Home ground, Elkmoor', 'Owls home ground', 'TBD'])
    assert.equal(await destinationOf(location), null, location);
});

test('an away game has no ETA until its ground is known, and then one to that ground', async () => {
  const { backend, dana, omar, lee, carpool, path } = await season();
  const { there } = await addEvent(dana, carpool, SATURDAY, { location: 'Sedge Turf' });
  await claim(omar, [there]);
  backend.clock.set(SATURDAY - 20 * MINUTE);
  await omar.checkIn([HOME_GROUND]);
  const eta = async () => (await lee.get(`/legs/${there.id}/eta`)).eta;
  assert.equal(await eta(), null);
  await dana.put(`${path}/locations`, { location: 'Sedge Turf', point: AWAY });
  assert.ok((await eta()).etaSec > 3600);
});

test('an address with one clear match gives an event its point', async (t) => {
  const backend = await backendFor(t, {
    prepare: installTown,
    jobs: false,
    clock: createClock({ frozenAt: NOW }),
  });
  const dana = await createGuardian(backend);
  const carpool = await createCarpool([dana]);
  const pointOf = async (location) =>
    (await addEvent(dana, carpool, SATURDAY, { location })).event.point;
  // The first search starts its thread, which a busy machine may not do within a lookup's deadline.
  await backend.ctx.region.clearMatch(SPOTS.library.address, []);
  assert.ok(distanceM(await pointOf(SPOTS.library.address), SPOTS.library) < 50);
  assert.equal(await pointOf('Sedge Turf, Elkmoor'), null);
});

test('the organizer is asked once for each location, and later events take the answer', async () => {
  const { dana, lee, carpool, path } = await season();
  for (const [day, location] of ['Sedge Turf', 'sedge turf.', 'Mossgate', 'TBA'].entries())
    await addEvent(dana, carpool, SATURDAY + day * DAY, { location });
  assert.deepEqual(await dana.get(`${path}/locations`), {
    count: 2,
    locations: [
      { location: 'Sedge Turf', events: 2 },
      { location: 'Mossgate', events: 1 },
    ],
  });

  await dana.put(`${path}/locations`, { location: 'Sedge Turf', point: AWAY });
  await addEvent(dana, carpool, SATURDAY + 9 * DAY, { location: 'Sedge Turf' });
  assert.deepEqual(await destinations(lee, path), [47.3, 47.3, null, null, 47.3]);
  assert.equal((await dana.get(`${path}/locations`)).count, 1);
  assert.deepEqual(await alertsOf(lee), []);
});

test('a point for one event at "TBD" is not given to the others', async () => {
  const { dana, carpool, path } = await season();
  const { event } = await addEvent(dana, carpool, SATURDAY, { location: 'TBD' });
  await addEvent(dana, carpool, SATURDAY + DAY, { location: 'TBD' });
  await dana.put(`${path}/locations`, { location: 'TBD', point: AWAY, eventId: event.id });
  assert.deepEqual(await destinations(dana, path), [47.3, null]);
});

test('an event that gets a new location does not keep the old point', async () => {
  const { dana, lee, carpool } = await season();
  const { event } = await addEvent(dana, carpool, SATURDAY, {
    location: 'Sedge Turf',
    point: AWAY,
  });
  const edit = async (changes) =>
    (await dana.put(`/events/${event.id}`, { ...event, point: undefined, ...changes })).event;
  assert.deepEqual((await edit({})).point, AWAY);
  assert.equal((await edit({ location: 'Mossgate' })).destination, null);
  assert.deepEqual(
    (await alertsOf(lee)).map(({ title }) => title),
    ['Game has a new place'],
  );
});

test('the carpool’s copy holds when its place moves, until the organizer chooses again', async () => {
  const { dana, lee, place, carpool, path } = await season();
  await addEvent(dana, carpool, SATURDAY);
  await addEvent(dana, carpool, SATURDAY + DAY, { location: 'Home ground' });
  await dana.put(`/places/${place.id}`, { name: 'New ground', ...AWAY });
  const renamed = await dana.put(path, { ...carpool, name: 'Eels', destinationPlaceId: undefined });
  assert.deepEqual(renamed.carpool.destination, HOME_GROUND);

  await dana.put(path, { ...carpool, destinationPlaceId: place.id });
  assert.deepEqual(await destinations(lee, path), [47.3, 47]);
  assert.deepEqual(
    (await alertsOf(lee)).map(({ title }) => title),
    ['Otters has a new destination'],
  );
});

for (const leavesFirst of [false, true]) {
  test(`a deleted family’s place is erased${leavesFirst ? ', though it left earlier' : ''}`, async () => {
    const { dana, omar, lee, carpool, path } = await season();
    await addEvent(dana, carpool, SATURDAY, { location: 'North field' });
    await addEvent(dana, carpool, SATURDAY + DAY, { location: 'Mossgate', point: AWAY });
    await dana.put(`${path}/locations`, { location: 'North field', point: HOME_GROUND });
    await lee.delete(`${path}/families/${lee.familyId}`);
    if (leavesFirst) await dana.delete(`${path}/families/${dana.familyId}`);
    await dana.delete('/account', { password: PASSWORD, deleteFamily: true });

    assert.equal((await omar.get(path)).carpool.destination, null);
    assert.deepEqual(await destinations(omar, path), [null, 47.3]);
    assert.equal((await alertsOf(omar, 'carpool:destination')).length, 1);
  });
}
