import assert from 'node:assert/strict';
import { io } from 'socket.io-client';
import { eventually } from './eventually.js';

/**
 * One device's view of a backend, `{ url, clock, sockets }`. `get`, `post`, `put` and `delete` give
 * the body of a reply that must be a success; `request` gives `{ status, body }` for any reply.
 */
export function createClient(backend, credentials = {}) {
  async function send(method, path, body, headers) {
    const token = client.accessToken ?? client.deviceToken;
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(backend.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
      body: isBytes ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  const succeeding = (method) => async (path, body) => {
    const reply = await client.request(method, path, body);
    assert.ok(
      reply.status < 300,
      `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
    );
    return reply.body;
  };

  const client = {
    ...credentials,
    send,
    async request(...call) {
      const reply = await send(...call);
      if (reply.body.code !== 'TOKEN_EXPIRED') return reply;
      Object.assign(
        client,
        (await send('POST', '/auth/refresh', { refreshToken: client.refreshToken })).body,
      );
      return send(...call);
    },
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),

    /** `[status, code]` of a reply, to compare a refusal in one line. */
    async refusal(...call) {
      const { status, body } = await client.request(...call);
      return [status, body.code];
    },

    /** Uploads points. Each is accurate to 10 m and recorded now unless it says otherwise. */
    checkIn(points = [], extras = {}) {
      const filled = points.map(({ recordedAt = backend.clock.now(), ...point }) => ({
        accuracyM: 10,
        batteryPct: 80,
        ...point,
        recordedAt: new Date(recordedAt).toISOString(),
      }));
      return client.post('/check-ins', { points: filled, ...extras });
    },

    /** What this client sees of another in `GET /members`. */
    sees: async ({ id }) =>
      (await client.get('/members')).members.find((member) => member.id === id),

    /** A connected socket, with `received(event)`, the payloads so far, and `next(event, match?)`. */
    async connect(auth = {}) {
      await client.request('GET', '/me');
      const token = client.accessToken ?? client.deviceToken;
      const socket = io(backend.url, {
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
        auth: { token, ...auth },
      });
      backend.sockets?.push(socket);
      socket.log = [];
      socket.onAny((event, payload) => socket.log.push({ event, payload }));
      socket.received = (name) =>
        socket.log.filter(({ event }) => event === name).map(({ payload }) => payload);
      socket.next = (name, match = () => true) =>
        eventually(() => {
          const entry = socket.log.find(
            ({ event, payload, taken }) => !taken && event === name && match(payload),
          );
          assert.ok(entry, `No ${name} came; received ${JSON.stringify(socket.log)}`);
          entry.taken = true;
          return entry.payload;
        });
      await new Promise((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      return socket;
    },
  };
  return client;
}
