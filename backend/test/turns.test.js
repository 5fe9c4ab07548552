import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client } from 'undici';
import {
  addLeg,
  backendFor,
  createCarpool,
  createGuardian,
  eventually,
  invite,
  SCHOOL,
} from './support/index.js';

test("another family's check-in passes one account's burst of calls", async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const [dana, omar] = [await createGuardian(backend), await createGuardian(backend, 'Omar')];
  await omar.checkIn([SCHOOL]);
  const connection = new Client(backend.url, { pipelining: 100 });
  t.after(() => connection.close());

  const headers = { authorization: `Bearer ${dana.accessToken}` };
  let answered = 0;
  const burst = Array.from({ length: 100 }, async () => {
    const reply = await connection.request({
      method: 'GET',
      path: '/members',
      headers,
      blocking: false,
    });
    assert.equal((await reply.body.json()).members.length, 1);
    answered++;
  });
  await burst[0];
  await omar.checkIn([SCHOOL]);
  assert.ok(answered < burst.length);
  await Promise.all(burst);
});

test("calls that wait for something outside do not hold up the account's others", async (t) => {
  const failures = [];
  const fetch = () => new Promise((_, fail) => failures.push(fail));
  const backend = await backendFor(t, { jobs: false, calendarFetcher: { fetch } });
  const dana = await createGuardian(backend);
  const { id } = await createCarpool([dana]);

  const url = 'https://example.com/team.ics';
  const waiting = Array.from({ length: 5 }, () =>
    dana.request('POST', `/carpools/${id}/imports/preview`, { url }),
  );
  await eventually(() => failures.length === waiting.length);
  assert.equal((await dana.get('/members')).members.length, 1);
  for (const fail of failures) fail(new Error('The calendar is down.'));
  await Promise.all(waiting);
});

test("another family's check-in passes a driver of many legs at once, who misses none", async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const [dana, omar] = [await createGuardian(backend), await createGuardian(backend, 'Omar')];
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const carpool = await createCarpool([dana]);
  await dana.put(`/carpools/${carpool.id}/riders/${sam.id}`, {});
  const legs = await Promise.all(
    Array.from({ length: 60 }, () => addLeg(dana, carpool, backend.clock.now())),
  );
  await dana.post(`/carpools/${carpool.id}/claims`, { legs });
  await backend.settled();
  const { mock } = t.mock.method(backend.ctx.sockets, 'toScreens');
  const followed = () => mock.calls.filter((call) => call.arguments[1] === 'leg:live').length;

  await dana.checkIn([SCHOOL]);
  await omar.checkIn([SCHOOL]);
  assert.ok(followed() < legs.length);
  await backend.settled();
  assert.equal(followed(), legs.length);
});
