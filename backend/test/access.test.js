import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SOCKET_EVENTS } from '../src/realtime/connections.js';
import {
  createClient,
  createFullFamily,
  createGuardian,
  signUp,
  startBackend,
} from './support/index.js';
import { CALLERS, callFor, ROUTES } from './support/routeTable.js';

const backend = await startBackend({ jobs: false });
after(() => backend.close());
const secrets = [];

async function cast() {
  const [family, noFamily, stranger] = await Promise.all([
    createFullFamily(backend),
    signUp(backend),
    createGuardian(backend),
  ]);
  secrets.push(
    family.guardian.accessToken,
    family.teen.refreshToken,
    family.child.deviceToken,
    family.openInvite.code,
    family.teen.email,
  );
  return { ...family, noFamily, stranger, signedOut: createClient(backend) };
}

const readers = await cast();

test('every route has a row', () => {
  assert.deepEqual(
    backend.server.routes.map(({ method, url }) => `${method} ${url}`).sort(),
    Object.keys(ROUTES).sort(),
  );
});

for (const [route, [expected, describe]] of Object.entries(ROUTES)) {
  test(route, async () => {
    const people = route.startsWith('GET') ? readers : await cast();
    const statuses = [];
    for (const caller of CALLERS)
      statuses.push((await people[caller].request(...callFor(route, describe?.(people)))).status);
    assert.equal(statuses.join(' '), expected, CALLERS.join(' '));
  });
}

// Each event is sent about the teen, whom only the guardian may see. The row gives the teen's
// mode afterwards; for the two that end a lease, the guardian was watching first.
const EVENTS = {
  'presence:watching': ['refused rest rest rest rest rest live', ({ teen }) => teen.id],
  'presence:idle': ['refused live live live live live rest', ({ teen }) => teen.id],
  'app:background': ['refused live live live live live rest', () => true],
};

test('every socket event has a row', () => {
  assert.deepEqual(Object.keys(SOCKET_EVENTS).sort(), Object.keys(EVENTS).sort());
});

for (const [event, [expected, payloadFor]] of Object.entries(EVENTS)) {
  test(`socket ${event}`, async () => {
    const people = await cast();
    async function send(socket, ...message) {
      const received = new Promise((resolve) =>
        backend.server.io.sockets.sockets.get(socket.id).once(message[0], resolve),
      );
      socket.emit(...message);
      await received;
      await backend.settled();
    }
    const guardianSocket = await people.guardian.connect();
    if (event !== 'presence:watching')
      await send(guardianSocket, 'presence:watching', people.teen.id);

    const outcomes = [];
    for (const caller of CALLERS) {
      const socket =
        caller === 'guardian' ? guardianSocket : await people[caller].connect().catch(() => null);
      if (socket) await send(socket, event, payloadFor(people));
      outcomes.push(socket ? (await people.teen.checkIn()).mode : 'refused');
    }
    assert.equal(outcomes.join(' '), expected, CALLERS.join(' '));
  });
}

test('after all of that, and a failure too, the logs hold no coordinate, token or code', async () => {
  const { guardian } = readers;
  await backend.db.schema.alterTable('locationPoints').renameTo('gone').execute();
  const failed = await guardian.request('POST', '/check-ins?at=47.123456', {
    points: [{ lat: 47.123456, lng: 9.654321, recordedAt: new Date() }],
  });
  assert.deepEqual([failed.status, Object.keys(failed.body)], [500, ['error', 'code']]);
  assert.doesNotMatch(failed.body.error, /locationPoints|\.js/);

  const logs = backend.logs.join('');
  assert.match(logs, /locationPoints/);
  assert.doesNotMatch(logs, /47\.1\d{3}|9\.654|Elm Street|Mia|correct horse/);
  assert.deepEqual(
    secrets.filter((secret) => logs.includes(secret)),
    [],
  );
});
