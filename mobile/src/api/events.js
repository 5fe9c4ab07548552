import { api } from './client';

// What an organizer's forms read and save. A new thing's `id` is made by the app, so a resend is safe.

/** The carpool, with the one event or leg that `entryId` names, if any. */
export function fetchCarpoolEntry(carpoolId, entryId = '') {
  return api.get(`/carpools/${carpoolId}`, { params: { ids: entryId } });
}

export async function saveCarpool(id, input) {
  return (await (id ? api.put(`/carpools/${id}`, input) : api.post('/carpools', input))).carpool;
}

export function saveEvent(carpoolId, eventId, input) {
  return eventId
    ? api.put(`/events/${eventId}`, input)
    : api.post(`/carpools/${carpoolId}/events`, input);
}

export function saveLeg(carpoolId, legId, input) {
  return legId ? api.put(`/legs/${legId}`, input) : api.post(`/carpools/${carpoolId}/legs`, input);
}

export function fetchUnknownLocations(carpoolId) {
  return api.get(`/carpools/${carpoolId}/locations`);
}

export function answerLocation(carpoolId, answer) {
  return api.put(`/carpools/${carpoolId}/locations`, answer);
}
