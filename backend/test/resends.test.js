import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createFullFamily, signUp, startBackend } from './support/index.js';
import { CALLERS, callFor, ROUTES } from './support/routeTable.js';

// A phone cannot tell a lost reply from a lost request, so it sends the same call again.

const backend = await startBackend({ jobs: false });
after(() => backend.close());
const tables = (await backend.db.introspection.getTables()).filter(({ isView }) => !isView);

async function countRows() {
  await backend.settled();
  const countOf = (eb, name) =>
    eb
      .selectFrom(name)
      .select(eb.fn.countAll().as('rows'))
      // A new setup code revokes the one before it, whose row stays only to say so.
      .$if(name === 'deviceLinkCodes', (query) => query.where('revoked', '=', 0))
      .as(name);
  return backend.db
    .selectNoFrom((eb) => tables.map(({ name }) => countOf(eb, name)))
    .executeTakeFirst();
}

/** The ids that the app would make for this call. */
function idsFor(route) {
  const { body } = backend.server.routes.find(({ method, url }) => `${method} ${url}` === route);
  const fields = JSON.stringify(body?.toJSONSchema({ io: 'input', unrepresentable: 'any' }) ?? {});
  const names = ['id', 'requestId'].filter((name) => fields.includes(`"${name}":`));
  return Object.fromEntries(names.map((name) => [name, randomUUID()]));
}

for (const [route, [expected, describe]] of Object.entries(ROUTES)) {
  const caller = CALLERS[expected.split(' ').lastIndexOf('200')];
  if (!route.startsWith('POST') || !caller) continue;

  test(`${route}, sent twice, makes nothing twice`, async () => {
    const people = await createFullFamily(backend);
    const sender = people[caller] ?? (await signUp(backend));
    const [method, path, given] = callFor(route, describe?.(people));
    const ids = idsFor(route);
    const createsById = Object.keys(ids).length > 0;
    const body = createsById ? { ...ids, ...given } : given;

    assert.equal((await sender.request(method, path, body)).status, 200);
    const once = await countRows();
    const again = await sender.request(method, path, body);
    assert.deepEqual(await countRows(), once);
    if (createsById) assert.equal(again.status, 200);
  });
}
