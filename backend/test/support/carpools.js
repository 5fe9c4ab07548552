import { MINUTE, toIso } from '@family/common/time';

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

export async function legSeenBy(viewer, leg) {
  return (await viewer.get(`/carpools/${leg.carpoolId}`)).legs.find(({ id }) => id === leg.id);
}
