import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { MINUTE } from '@family/common/time';
import { io } from 'socket.io-client';
import { createGuardian, invite, startBackend } from './support/index.js';

const backend = await startBackend({ jobs: false });
after(() => backend.close());

async function connect(t, person, query) {
  const auth = { token: person.accessToken };
  const socket = io(backend.url, { transports: ['websocket'], forceNew: true, query, auth });
  t.after(() => socket.close());
  const [[handshake]] = await Promise.all([
    once(socket.io.engine, 'handshake'),
    once(socket, 'connect'),
  ]);
  return { socket, handshake };
}

test('a socket that asks for no pace is pinged every 4 minutes', async (t) => {
  const { handshake } = await connect(t, await createGuardian(backend));
  assert.equal(handshake.pingInterval, 4 * MINUTE);
});

test('asking for a pace brings a beat, and answering it counts as being heard from', async (t) => {
  const guardian = await createGuardian(backend);
  const teen = await invite(backend, guardian, 'teen', 'Sam');
  await teen.checkIn([{ lat: 47.1, lng: -96.8 }]);
  const viewer = await guardian.connect();
  const { socket } = await connect(t, teen, { paced: 1 });

  backend.clock.advance(10 * MINUTE);
  const askedAt = backend.clock.now();
  for (const pace of ['soon', -1, 1e9, null, 600]) socket.emit('beat:pace', pace);
  const [answer] = await once(socket, 'beat');
  answer();
  const status = await viewer.next(
    'member:status',
    ({ tracking }) => Date.parse(tracking.lastHeardAt) >= askedAt,
  );
  assert.equal(status.memberId, teen.id);
});
