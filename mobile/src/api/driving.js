import { api } from './client';

export function fetchAgenda() {
  return api.get('/agenda');
}

/** A driver's position is never saved. */
export const withoutPosition = (leg) => ({ ...leg, driverLocation: null });

export const SAVED_AGENDA = {
  key: 'saved:/agenda',
  keep: ({ legs }) => ({ legs: legs.map(withoutPosition) }),
};

/** `{ eta }`, or `{ eta: null, reason }`. */
export function fetchLegEta(legId) {
  return api.get(`/legs/${legId}/eta`);
}

/** `{ stop }`, which is null when the family has not given this carpool one. */
export function fetchOwnStop(carpoolId) {
  return api.get(`/carpools/${carpoolId}/stop`);
}

export function fetchOwnStops() {
  return api.get('/stops');
}

export function saveOwnStop(carpoolId, stop) {
  return api.put(`/carpools/${carpoolId}/stop`, stop);
}

export function removeOwnStop(carpoolId) {
  return api.delete(`/carpools/${carpoolId}/stop`);
}
