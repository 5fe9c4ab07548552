import { api } from './client';

const MOST_EVENTS_SHOWN = 500;

export function createPlace(place) {
  return api.post('/places', place);
}

export function updatePlace(placeId, changes) {
  return api.put(`/places/${placeId}`, changes);
}

/** A place that is already gone, as it is after a lost reply, counts as deleted. */
export function deletePlace(placeId) {
  return api.delete(`/places/${placeId}`).catch((error) => {
    if (error.code !== 'NOT_FOUND') throw error;
  });
}

/** The member's newest arrivals and departures of the last 7 days, oldest first. */
export async function fetchPlaceEvents(memberId) {
  const params = { limit: MOST_EVENTS_SHOWN };
  return (await api.get(`/members/${memberId}/place-events`, { params })).events;
}
