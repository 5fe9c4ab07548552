import { api } from './client';
import { readStored, writeStored } from './storage';

const DISMISSED_KEY = 'pickups:dismissed';
const REMEMBERED_DISMISSALS = 60;

/** Each pickup gains `isDismissed`, and `clockLagMs`: how far this phone's clock is behind. */
export async function listPickups() {
  const { pickups, serverTime } = await api.get('/pickups');
  const clockLagMs = Date.parse(serverTime) - Date.now();
  const dismissed = await readStored(DISMISSED_KEY, []);
  return pickups.map((pickup) => ({
    ...pickup,
    clockLagMs,
    isDismissed: dismissed.includes(pickup.id),
  }));
}

export async function dismissPickup(id) {
  const dismissed = await readStored(DISMISSED_KEY, []);
  await writeStored(DISMISSED_KEY, [...dismissed, id].slice(-REMEMBERED_DISMISSALS));
}

export function startPickup({ id, riderMemberId, placeId }) {
  return api.post('/pickups', { id, riderMemberId, placeId });
}

/** A null `placeId` chooses the rider's last position, however old it is. */
export function changePickupTarget(id, placeId) {
  return api.put(`/pickups/${id}/target`, { placeId });
}

export function cancelPickup(id) {
  return api.post(`/pickups/${id}/cancel`, {});
}
