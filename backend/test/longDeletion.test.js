import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertPlaceEvents } from '../src/models/placeEvents.js';
import { backendFor, createFullFamily } from './support/index.js';

test('a child whose history takes several steps to delete is hidden by the first', async (t) => {
  const backend = await backendFor(t, { jobs: false });
  const { db } = backend;
  const { guardian, child, place } = await createFullFamily(backend);
  const arrival = {
    memberId: child.id,
    placeId: place.id,
    type: 'arrive',
    at: backend.clock.now(),
  };
  await insertPlaceEvents(
    db,
    Array.from({ length: 1500 }, () => ({ ...arrival, id: randomUUID() })),
  );
  await backend.settled();
  assert.ok((await guardian.sees(child)).location);

  const seen = [];
  const begin = db.transaction.bind(db);
  t.mock.method(db, 'transaction', () => ({
    async execute(work) {
      const result = await begin().execute(work);
      seen.push([(await guardian.sees(child))?.location, await child.refusal('GET', '/me')]);
      return result;
    },
  }));
  await guardian.delete(`/members/${child.id}`, { confirmName: 'Mia' });

  assert.deepEqual(seen[0], [null, [401, 'DEVICE_REMOVED']]);
  assert.equal(await guardian.sees(child), undefined);
  assert.deepEqual(await db.selectFrom('placeEvents').select('id').execute(), []);
});
