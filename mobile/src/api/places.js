import { api } from './client';

export function createPlace(place) {
  return api.post('/places', place);
}

export function updatePlace(placeId, place) {
  return api.put(`/places/${placeId}`, place);
}

export function deletePlace(placeId) {
  return api.delete(`/places/${placeId}`);
}

/** The member's arrivals and departures of the last 7 days, oldest first. */
export async function fetchPlaceEvents(memberId) {
  return (await api.get(`/members/${memberId}/place-events`)).events;
}
