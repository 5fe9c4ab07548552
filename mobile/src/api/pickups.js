import { api } from './client';

export async function listPickups() {
  return (await api.get('/pickups')).pickups;
}

export function startPickup(riderMemberId, placeId) {
  return api.post('/pickups', { riderMemberId, placeId });
}

export function cancelPickup(id) {
  return api.post(`/pickups/${id}/cancel`, {});
}
