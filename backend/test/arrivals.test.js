import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { destination } from '@family/common/geo';
import { HOUR, SECOND } from '@family/common/time';
import { createGuardian, invite, startBackend } from './support/index.js';

const { cases } = JSON.parse(readFileSync(new URL('fixtures/arrivals.json', import.meta.url)));
const SCHOOL = { name: 'School', lat: 47.1, lng: -96.8 };

const backend = await startBackend({ jobs: false });
after(() => backend.close());

async function familyWith(place) {
  const guardian = await createGuardian(backend);
  const teen = await invite(backend, guardian, 'teen', 'Sam');
  return { guardian, teen, place: place && (await guardian.post('/places', place)).place };
}

const fixAt = (start, [seconds, metres, accuracyM]) => ({
  ...destination(SCHOOL, metres, 90),
  accuracyM,
  recordedAt: start + seconds * SECOND,
});
const eventsOf = async (viewer, { id }) => (await viewer.get(`/members/${id}/place-events`)).events;
const placeAlertsOf = async (viewer) =>
  (await viewer.get('/alerts')).alerts.filter(({ data }) => data.type.startsWith('place:'));

for (const { name, radiusM, uploads, events } of cases) {
  test(name, async () => {
    const { guardian, teen } = await familyWith({ ...SCHOOL, radiusM });
    const start = backend.clock.now() - HOUR;
    for (const upload of uploads) await teen.checkIn(upload.map((fix) => fixAt(start, fix)));
    await backend.runJob('heldEvents');

    assert.deepEqual(
      (await eventsOf(guardian, teen)).map(({ type }) => type),
      events,
    );
    assert.deepEqual(
      (await placeAlertsOf(guardian)).map(({ data }) => data.type).reverse(),
      events.map((type) => `place:${type}`),
    );
  });
}
