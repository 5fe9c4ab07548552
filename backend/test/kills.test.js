import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@family/common/time';
import {
  addLeg,
  addLinkedChild,
  createCarpool,
  createGuardian,
  createStorage,
  eventually,
  spawnServer,
} from './support/index.js';

const KILLS = 20;
const CHILDREN = 6;

test('twenty kill -9s under load lose no acknowledged point or claim, and repeat no alert', async (t) => {
  const storage = await createStorage();
  let server = await spawnServer(storage.env);
  t.after(() => server.stop().then(storage.remove));
  const address = { url: server.url, clock: server.clock };
  const dana = await createGuardian(address);
  await dana.post('/places', { name: 'School', lat: 47, lng: 9 });
  const children = await Promise.all(
    Array.from({ length: CHILDREN }, (_, index) => addLinkedChild(address, dana, `Child ${index}`)),
  );
  const carpool = await createCarpool([dana]);
  const legs = [];
  while (legs.length < KILLS * 5)
    legs.push(await addLeg(dana, carpool, Date.now() + 20 * DAY + legs.length * HOUR));

  // Like a phone, each sender repeats its call until it is acknowledged, and never after.
  const start = Date.now() - 80 * DAY;
  const senders = children.map((child) => ({
    done: 0,
    // In turn, two fixes inside the school and one far from it: each upload raises one event.
    send: (step) =>
      child.checkIn(
        (step % 2 ? [48] : [47, 47]).map((lat, index) => ({
          lat,
          lng: 9,
          recordedAt: start + (step * 10 + index) * MINUTE,
        })),
      ),
  }));
  const claimer = {
    done: 0,
    send: (step) =>
      dana.post(`/legs/${legs[Math.min(step, legs.length - 1)].id}/claim`).then(() => sleep(25)),
  };
  async function keepSending(sender) {
    try {
      for (; ; sender.done++) await sender.send(sender.done);
    } catch (error) {
      if (!(error instanceof TypeError)) throw error;
    }
  }

  for (const delayMs of fc.sample(fc.integer({ min: 60, max: 200 }), { seed: 9, numRuns: KILLS })) {
    const before = senders.map(({ done }) => done);
    const load = Promise.all([...senders, claimer].map(keepSending));
    // The delay starts once the load is flowing, however slowly a busy machine warms up.
    await eventually(() => senders.every(({ done }, index) => done > before[index]));
    await sleep(delayMs);
    await server.stop('SIGKILL');
    await load;
    server = await spawnServer(storage.env);
    address.url = server.url;
  }

  for (const sender of senders) await sender.send(sender.done++);
  const pages = [await dana.get('/alerts')];
  while (pages.at(-1).next) pages.push(await dana.get(`/alerts?before=${pages.at(-1).next}`));
  const alerts = pages.flatMap((page) => page.alerts);
  for (const [index, { done }] of senders.entries()) {
    const { id } = children[index];
    const { points, events } = await dana.get(`/members/${id}/export`);
    const told = alerts.filter(({ data }) => data.memberId === id).map(({ at }) => at);
    assert.ok(done > 2, 'there was load');
    assert.deepEqual([points.length, events.length], [done + Math.ceil(done / 2), done]);
    assert.deepEqual(
      told.reverse(),
      events.map(({ at }) => at),
    );
  }
  const claimed = (await dana.get(`/carpools/${carpool.id}`)).legs.slice(0, claimer.done);
  assert.ok(
    claimed.length > 0 && claimed.every(({ driverMemberId }) => driverMemberId === dana.id),
  );
});
