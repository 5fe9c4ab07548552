import { api } from './client';
import { deleteIfThere } from './deleting';

// With the most riders on each, this many legs stay under Android's 2 MB for one stored value.
const SAVED_LEGS = 150;

export function fetchCarpools() {
  return api.get('/carpools');
}

export const SAVED_CARPOOLS = { key: 'saved:/carpools' };

/** With this copy a leg can be claimed offline. A driver's position is never saved. */
export function savedCarpool(id) {
  const keep = ({ carpool, events, legs, next }) => ({
    carpool,
    next,
    events: events.slice(0, SAVED_LEGS),
    legs: legs.slice(0, SAVED_LEGS).map((leg) => ({ ...leg, driverLocation: null })),
  });
  return { key: `saved:/carpools/${id}`, keep };
}

export async function createCarpoolInvite(carpoolId, id) {
  return (await api.post(`/carpools/${carpoolId}/invites`, { id })).invite;
}

export function removeCarpoolFamily(id, familyId) {
  return deleteIfThere(`/carpools/${id}/families/${familyId}`);
}

/** `action` is release or cancel. A claim goes through the queue. */
export function actOnLeg(legId, action) {
  return api.post(`/legs/${legId}/${action}`, {});
}

/** `action` is cancel or restore. */
export function actOnEvent(eventId, action, body = {}) {
  return api.post(`/events/${eventId}/${action}`, body);
}

export async function fetchOwnDrives() {
  return (await api.get('/drives')).drives;
}

export const SAVED_DRIVES = { key: 'saved:/drives', keep: (drives) => drives.slice(0, SAVED_LEGS) };

/** `scope` is `carpools/<id>` for all coming legs, `events/<id>` for both rides, or `legs/<id>` for one. */
export function setRider(scope, memberId, rides) {
  const url = `/${scope}/riders/${memberId}`;
  return rides ? api.put(url, { shareName: true }) : api.delete(url);
}
