import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { SOCKET_EVENTS } from '../src/realtime/connections.js';
import { createFullFamily, startBackend } from './support/index.js';
import { callFor, ROUTES } from './support/routeTable.js';

const backend = await startBackend({ jobs: false });
after(() => backend.close());

const SEEDED = { seed: 7, numRuns: 40, endOnFailure: true };
const AWKWARD = [
  null,
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '__proto__',
  'x'.repeat(5000),
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  [],
  [[]],
  [null],
  {},
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '2027-02-30T00:00:00Z',
  '00000000-0000-0000-0000-000000000000',
];
const junk = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 4 },
  fc.jsonValue({ maxDepth: 2 }),
);

/** A good value with one part of it, at any depth, replaced by junk. */
function spoiled(value) {
  if (value instanceof Uint8Array)
    return fc.oneof(
      fc.uint8Array({ size: 'large' }),
      junk.map((url) => ({ url: [url] })),
    );
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  const deeper = keys.map((key) =>
    spoiled(value[key]).map((part) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
    ),
  );
  return fc.oneof(junk, ...deeper, ...deeper);
}

// A name in camelCase or snake_case, a message that opens with "field: ", or zod's own wording.
const CODE_WORDS = /\b[a-z]{2,}[A-Z]|[a-z]_[a-z]|^[a-z][\w.]*: |Invalid \w+:|: expected /;

function assertRefusedWell({ status, body }, call) {
  assert.ok(status < 500, `${status} for ${JSON.stringify(call).slice(0, 400)}`);
  if (status >= 400 && status !== 431)
    assert.deepEqual([typeof body.error, typeof body.code], ['string', 'string']);
  if (body.code === 'INVALID_INPUT') assert.equal(typeof body.field, 'string');
  if (status >= 400 && status !== 431) assert.doesNotMatch(body.error, CODE_WORDS);
}

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

for (const [route, [, describe]] of Object.entries(ROUTES)) {
  test(route, async () => {
    const family = await createFullFamily(backend);
    const good = describe?.(family) ?? {};
    const parts = [
      !route.startsWith('GET') && spoiled(good.body).map((body) => ({ body })),
      good.ids && junk.map((id) => ({ ids: [...good.ids.slice(0, -1), asText(id)] })),
      fc
        .tuple(fc.constantFrom('extra', ...Object.keys(good.query ?? {})), junk)
        .map(([key, value]) => ({ query: { ...good.query, [key]: asText(value) } })),
    ].filter(Boolean);
    // Bodies go first: a spare query parameter is harmless, so the call may well use up its id.
    for (const part of parts) {
      await fc.assert(
        fc.asyncProperty(part, async (change) => {
          const call = callFor(route, { ...good, ...change });
          assertRefusedWell(await family.guardian.request(...call), call);
        }),
        { ...SEEDED, numRuns: part === parts[0] ? SEEDED.numRuns : 8 },
      );
    }
  });
}

test('a body that is not JSON, or too large, is refused in the same form', async () => {
  const { guardian } = await createFullFamily(backend);
  const post = async (text, type = 'application/json') => {
    const reply = await guardian.request('POST', '/places', Buffer.from(text), {
      'content-type': type,
    });
    return [reply.status, reply.body.code];
  };
  assert.deepEqual(await post('{"name":'), [400, 'BAD_REQUEST']);
  assert.deepEqual(await post('{"__proto__":{"a":1}}'), [400, 'BAD_REQUEST']);
  assert.deepEqual(await post('name=Park', 'application/x-www-form-urlencoded'), [
    415,
    'UNSUPPORTED_TYPE',
  ]);
  assert.deepEqual(await post(`"${'x'.repeat(300000)}"`), [413, 'TOO_LARGE']);
  assert.deepEqual(await guardian.refusal('GET', '/members/%E0%A4%A/export'), [400, 'BAD_REQUEST']);
});

test('malformed socket events and handshakes do no harm', async () => {
  const { guardian, teen } = await createFullFamily(backend);
  const [socket, phone] = [await guardian.connect(), await teen.connect()];
  const names = fc.constantFrom(
    ...Object.keys(SOCKET_EVENTS),
    'constructor',
    'location:update',
    'error',
    7,
  );
  for (const [name, ...payload] of fc.sample(fc.tuple(names, junk, junk), {
    ...SEEDED,
    numRuns: 300,
  })) {
    if (JSON.stringify(payload).length < 8000) socket.emit(name, ...payload);
  }
  socket.emit('app:background', false).emit('presence:watching', teen.id);
  assert.equal((await phone.next('tracking:mode')).mode, 'live');

  for (const token of AWKWARD)
    await assert.rejects(
      guardian.connect({ token }),
      ({ data }) => data.code === 'UNAUTHENTICATED',
    );
  await backend.settled();
  assert.deepEqual(
    backend.logs.filter((line) => JSON.parse(line).level >= 50),
    [],
  );
});
