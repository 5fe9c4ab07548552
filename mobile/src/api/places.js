import { api } from './client';
import { deleteIfThere } from './deleting';

const MOST_EVENTS_SHOWN = 500;

export function createPlace(place) {
  return api.post('/places', place);
}

export function updatePlace(placeId, changes) {
  return api.put(`/places/${placeId}`, changes);
}

export function deletePlace(placeId) {
  return deleteIfThere(`/places/${placeId}`);
}

/** The member's newest arrivals and departures of the last 7 days, oldest first. */
export async function fetchPlaceEvents(memberId) {
  const params = { limit: MOST_EVENTS_SHOWN };
  return (await api.get(`/members/${memberId}/place-events`, { params })).events;
}
