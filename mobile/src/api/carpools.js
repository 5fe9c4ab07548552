import { HOUR, toIso } from '@family/common/time';
import { api } from './client';

const SAVED_LEGS = 400;
const PAST_LEGS_STAY_MS = 12 * HOUR;

export function fetchCarpools() {
  return api.get('/carpools');
}

export const SAVED_CARPOOLS = { key: 'saved:/carpools' };

export function fetchCarpool(id, { withPast }) {
  const params = withPast ? {} : { endingAfter: toIso(Date.now() - PAST_LEGS_STAY_MS) };
  return api.get(`/carpools/${id}`, { params });
}

/** With this copy a leg can be claimed offline. A driver's position is never saved. */
export function savedCarpool(id) {
  const keep = ({ carpool, legs }) => ({
    carpool,
    legs: legs
      .filter((leg) => Date.parse(leg.windowEnd) > Date.now())
      .slice(0, SAVED_LEGS)
      .map((leg) => ({ ...leg, driverLocation: null })),
  });
  return { key: `saved:/carpools/${id}`, keep };
}

export async function saveCarpool(id, input) {
  return (await (id ? api.put(`/carpools/${id}`, input) : api.post('/carpools', input))).carpool;
}

export async function createCarpoolInvite(id) {
  return (await api.post(`/carpools/${id}/invites`, {})).invite;
}

export function removeCarpoolFamily(id, familyId) {
  return api.delete(`/carpools/${id}/families/${familyId}`);
}

export function saveLeg(carpoolId, legId, input) {
  return legId ? api.put(`/legs/${legId}`, input) : api.post(`/carpools/${carpoolId}/legs`, input);
}

/** `action` is release, done or cancel. A claim goes through the queue. */
export function actOnLeg(legId, action) {
  return api.post(`/legs/${legId}/${action}`, {});
}

export async function fetchLegEta(legId) {
  return (await api.get(`/legs/${legId}/eta`)).eta;
}

/** `scope` is `carpools/<id>` for all coming legs, or `legs/<id>` for one. */
export function setRider(scope, memberId, rides) {
  const url = `/${scope}/riders/${memberId}`;
  return rides ? api.put(url, { shareName: true }) : api.delete(url);
}
