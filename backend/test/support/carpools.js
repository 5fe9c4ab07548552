import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '@family/common/time';

/** A carpool that the first guardian organizes and the others' families have joined. */
export async function createCarpool([organizer, ...others], details) {
  const usual = { name: 'Otters', kind: 'season', timeZone: 'America/Chicago' };
  const { carpool } = await organizer.post('/carpools', { ...usual, ...details });
  for (const guardian of others) {
    await guardian.post(
      '/invites/accept',
      (await organizer.post(`/carpools/${carpool.id}/invites`)).invite,
    );
  }
  return carpool;
}

/** A 30-minute leg that starts at `start`, in milliseconds. */
export async function addLeg(organizer, carpool, start, direction = 'to') {
  const window = { direction, windowStart: toIso(start), windowEnd: toIso(start + 30 * MINUTE) };
  return (await organizer.post(`/carpools/${carpool.id}/legs`, window)).leg;
}

/** A game of one hour that starts at `start`, in milliseconds, with its two legs. */
export async function addEvent(organizer, carpool, start, details) {
  const usual = { id: randomUUID(), title: 'Game', start: toIso(start), end: toIso(start + HOUR) };
  const { events, legs } = await organizer.post(`/carpools/${carpool.id}/events`, {
    ...usual,
    ...details,
  });
  return { event: events[0], there: legs[0], home: legs[1] };
}

export async function legSeenBy(viewer, leg) {
  return (await viewer.get(`/carpools/${leg.carpoolId}`)).legs.find(({ id }) => id === leg.id);
}
