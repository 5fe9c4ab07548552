import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { destination } from '@family/common/geo';
import {
  addLinkedChild,
  backendFor,
  createClient,
  createClock,
  createGuardian,
  invite,
} from '../support/index.js';
import { ELSEWHERE, eventsOf, MALL, SCHOOL, startScene, titlesOf } from './scene.js';

const { backend, family, goTo } = await startScene();

test('a place that is sent twice is one place, and a correction in between holds', async () => {
  const dana = await createGuardian(backend);
  const place = { ...SCHOOL, id: randomUUID(), name: 'Shcool' };
  await Promise.all([dana.post('/places', place), dana.post('/places', place)]);
  await dana.post('/places', { ...place, name: 'School' });
  const stranger = await createGuardian(backend);
  assert.deepEqual(await stranger.refusal('POST', '/places', place), [404, 'NOT_FOUND']);
  assert.deepEqual(
    (await dana.get('/places')).places.map(({ name }) => name),
    ['School'],
  );
});

test('an edit changes only what it names', async () => {
  const { dana, sam, school } = await family();
  const path = `/places/${school.id}`;
  await dana.put(path, { ...ELSEWHERE, radiusM: 300 });
  await dana.put(path, { alerts: [{ subjectMemberId: sam.id, onLeave: false }] });
  assert.deepEqual((await dana.put(path, { name: 'College' })).place, {
    ...school,
    ...ELSEWHERE,
    name: 'College',
    radiusM: 300,
    alerts: [{ subjectMemberId: sam.id, onArrive: true, onLeave: false }],
  });
  assert.deepEqual(await dana.refusal('PUT', path, { lat: 1 }), [400, 'INVALID_INPUT']);
});

test('a changed radius keeps the time since when someone has been there', async () => {
  const { dana, sam, school } = await family();
  await goTo(sam, SCHOOL);
  const { currentPlace } = await dana.sees(sam);
  await goTo(sam, SCHOOL);
  await dana.put(`/places/${school.id}`, { radiusM: 300 });
  assert.deepEqual((await dana.sees(sam)).currentPlace, currentPlace);
});

test('inside several places, a member is at the smallest', async () => {
  const { dana, sam } = await family();
  await dana.post('/places', { ...ELSEWHERE, name: 'Campus', radiusM: 500 });
  await dana.post('/places', { ...destination(ELSEWHERE, 60, 0), name: 'Gym', radiusM: 100 });
  await goTo(sam, ELSEWHERE);
  assert.equal((await dana.sees(sam)).currentPlace.name, 'Gym');
});

test('every guardian hears of every child, unless they have chosen not to', async () => {
  const { dana, school } = await family();
  const mia = await addLinkedChild(backend, dana);
  const lee = await invite(backend, dana, 'guardian', 'Lee');
  await lee.put(`/places/${school.id}`, { alerts: [{ subjectMemberId: mia.id, onLeave: false }] });
  await goTo(mia, SCHOOL);
  await goTo(mia, ELSEWHERE);
  assert.deepEqual(await titlesOf(dana), ['Mia arrived at School', 'Mia left School']);
  assert.deepEqual(await titlesOf(lee), ['Mia arrived at School']);
});

test("a deleted place's events and alerts go with it", async () => {
  const { dana, sam, school } = await family();
  await goTo(sam, SCHOOL);
  await goTo(sam, MALL);
  await dana.delete(`/places/${school.id}`);
  assert.deepEqual(await eventsOf(dana, sam), ['arrive Mall']);
  assert.deepEqual(await titlesOf(dana), ['Sam arrived at Mall']);
});

test("a format 1 database's alerts are still delivered, and go with their place", async (t) => {
  const fixture = (name) => readFileSync(new URL(`../fixtures/releases/${name}`, import.meta.url));
  const { now, accessToken } = JSON.parse(fixture('1.json'));
  const upgraded = await backendFor(t, {
    sqlite: true,
    jobs: false,
    clock: createClock({ frozenAt: now }),
    prepare: (dataDir) => writeFileSync(join(dataDir, 'family.db'), gunzipSync(fixture('1.db.gz'))),
  });
  const dana = createClient(upgraded, { accessToken });
  assert.equal((await dana.checkIn()).alerts[0].title, 'Mia arrived at School');
  await dana.delete(`/places/${(await dana.get('/places')).places[0].id}`);
  assert.deepEqual(await titlesOf(dana), []);
});
