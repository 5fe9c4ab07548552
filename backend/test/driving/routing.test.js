import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM } from '@family/common/geo';
import { eventually } from '../support/index.js';
import { alertsOf, km, practiceDay, stillBackend } from './scene.js';

const region = { hasRoads: true, hasAddresses: false, close() {} };
const backend = await stillBackend({ region });
const byMotorway = (sources, targets) =>
  sources.map((from) => targets.map((to) => Math.round(distanceM(from, to) / 25)));

test('the ETA comes from the roads, and falls back to 40 km/h when routing fails', async () => {
  const { priya, omar, there, drive } = await practiceDay(backend);
  await omar.post(`${there}/claim`);
  const etaNow = async () => (await priya.get(`${there}/eta`)).eta;
  region.routeTable = async (...points) => byMotorway(...points);
  await drive(-30, 16);
  assert.deepEqual(await etaNow(), { etaSec: 400, approximate: false, target: 'stop' });
  region.routeTable = () => Promise.reject(new Error('The engine is down.'));
  await drive(-29, 15);
  assert.deepEqual(await etaNow(), { etaSec: 810, approximate: true, target: 'stop' });
});

test('slow routing holds up no check-in or pin, and its answer is dropped after Done', async () => {
  const { priya, omar, there, goTo } = await practiceDay(backend);
  await omar.post(`${there}/claim`);
  const held = [];
  region.routeTable = (...points) =>
    new Promise((resolve) => held.push(() => resolve(byMotorway(...points))));
  goTo(-30);
  const screen = await priya.connect();
  await omar.checkIn([km(7)]);
  assert.equal((await screen.next('leg:live')).driverLocation.lat, km(7).lat);
  await eventually(() => held.length > 0);
  const asking = priya.get(`${there}/eta`);
  await omar.post(`${there}/done`);
  for (const answer of held) answer();
  assert.equal((await asking).eta, null);
  await backend.settled();
  assert.deepEqual(await alertsOf(priya, /^leg:(10|2)$/), []);
});
