import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { DAY, SECOND } from '@family/common/time';
import Fastify from 'fastify';
import { createDownloads } from '../../src/http/downloads.js';
import { insertAll } from '../../src/models/inserts.js';
import {
  addPendingChild,
  backendFor,
  createFullFamily,
  createGuardian,
  eventually,
  invite,
  SCHOOL,
  signInAgain,
} from '../support/index.js';

/** At about 180 bytes each, this is more than the sockets between the two ends can hold. */
const POINTS = 100_000;

/** Starts a download, and reads none of its body. */
async function stall(url, headers) {
  const [response] = await once(get(url, { headers, agent: false }), 'response');
  return response.on('error', () => {});
}

test('an export that cannot finish is a failed download, and never delays a shutdown', async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const guardian = await createGuardian(backend);
  const child = await addPendingChild(guardian);
  const start = backend.clock.now() - 30 * DAY;
  const point = (_, index) => ({
    ...SCHOOL,
    id: randomUUID(),
    memberId: child.id,
    recordedAt: start + index * 15 * SECOND,
  });
  await insertAll(backend.db, 'locationPoints', Array.from({ length: POINTS }, point));
  const begin = ({ accessToken }) =>
    stall(`${backend.url}/members/${child.id}/export`, { authorization: `Bearer ${accessToken}` });

  await t.test('when the guardian is removed', async () => {
    const second = await invite(backend, guardian, 'guardian', 'Sam');
    const download = await begin(second);
    await guardian.delete(`/members/${second.id}`);
    await assert.rejects(text(download));
  });

  await t.test('when the server stops under a stalled reader', async () => {
    const download = await begin(guardian);
    backend.server.http.server.on('timeout', () =>
      assert.fail('The shutdown waited for the stall'),
    );
    await backend.restart();
    await assert.rejects(text(download));
    await eventually(() => fetch(`${backend.url}/health`));
  });

  await t.test('when the child is deleted', async () => {
    const download = await begin(guardian);
    await guardian.delete(`/members/${child.id}`, { confirmName: 'Mia' });
    await assert.rejects(text(download));
  });
});

test('a download whose reader stalls is cut, and its source is closed', async (t) => {
  const server = Fastify();
  t.after(() => server.close());
  const sendJson = createDownloads(server, { stallMs: 50 });
  let isClosed = false;
  function* endless() {
    try {
      for (;;) yield ' '.repeat(2 ** 16);
    } finally {
      isClosed = true;
    }
  }
  server.get('/', (request, reply) => sendJson(reply, { pieces: endless() }));
  const download = await stall(await server.listen({ host: '127.0.0.1', port: 0 }));
  await eventually(() => isClosed);
  await assert.rejects(text(download));
});

test('the file is named after the child, whatever the name holds', async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const guardian = await createGuardian(backend);
  for (const [name, ascii, full] of [
    ['Mia Rose', 'Mia-Rose', 'Mia-Rose'],
    ['../Zoë"; a=\\b', 'Zo_-a-b', 'Zo%C3%AB-a-b'],
    ['美', '_', '%E7%BE%8E'],
  ]) {
    const { id } = await addPendingChild(guardian, name);
    const { headers, body } = await guardian.request('GET', `/members/${id}/export`);
    const ending = `-data-${body.exportedAt.slice(0, 10)}.json`;
    assert.equal(
      headers.get('content-disposition'),
      `attachment; filename="${ascii}${ending}"; filename*=UTF-8''${full}${ending}`,
    );
    assert.equal(body.profile.displayName, name);
  }
});

async function withMarkedRide(t, name) {
  const backend = await backendFor(t, { jobs: false });
  const family = await createFullFamily(backend, name);
  const { guardian, partner, child, carpool, leg } = family;
  await invite(backend, guardian, 'guardian', 'Lee');
  const stop = { label: '12 Oak Avenue', lat: 47.1, lng: 9.6, note: `${name} waits by the gate` };
  await guardian.put(`/carpools/${carpool.id}/stop`, stop);
  await guardian.post(`/legs/${leg.id}/release`);
  await partner.post(`/legs/${leg.id}/claim`);
  await partner.put(`/legs/${leg.id}/riders/${child.id}/state`, { state: 'aboard' });
  await backend.settled();
  return { ...family, backend, stop };
}

test('stops, marks and the alerts that name a rider are exported, for 90 days', async (t) => {
  const { backend, guardian, child, stop } = await withMarkedRide(t, 'Mia');
  const file = await guardian.get(`/members/${child.id}/export`);
  assert.deepEqual(
    file.stops.map(({ note }) => note),
    [stop.note],
  );
  assert.deepEqual(file.rides.map(({ mark }) => mark).filter(Boolean), ['aboard']);
  const aboard = file.alerts.filter(({ data }) => data.type === 'leg:aboard');
  assert.deepEqual(
    aboard.map(({ sentTo }) => sentTo),
    ['others'],
  );

  backend.clock.advance(91 * DAY);
  const later = await (await signInAgain(backend, guardian)).get(`/members/${child.id}/export`);
  assert.deepEqual(
    [later.alerts, later.rides.filter(({ mark }) => mark), later.tracking.location],
    [[], [], null],
  );
});

test('stops, marks and the alerts that name a rider go with that child', async (t) => {
  const name = 'Quillamina';
  const { backend, guardian, child } = await withMarkedRide(t, name);
  await guardian.delete(`/members/${child.id}`, { confirmName: name });
  await backend.settled();
  for (const table of await backend.db.introspection.getTables()) {
    const rows = JSON.stringify(await backend.db.selectFrom(table.name).selectAll().execute());
    assert.ok(!rows.includes(name) && !rows.includes(child.id), table.name);
  }
});
