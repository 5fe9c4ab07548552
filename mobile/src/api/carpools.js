import { HOUR, toIso } from '@family/common/time';
import { api } from './client';
import { readStored, writeStored } from './storage';

const SAVED_LEGS = 400;
const PAST_LEGS_STAY_MS = 12 * HOUR;

/**
 * Loads from the server and saves what `keep` makes of it. With no connection it gives that saved
 * copy, marked `offline`, so that a leg can still be claimed.
 */
async function fetchOrSaved(url, keep, params) {
  const key = `saved:${url}`;
  try {
    const fresh = await api.get(url, { params });
    await writeStored(key, keep(fresh));
    return fresh;
  } catch (error) {
    if (error.status === 404) await writeStored(key, null);
    const saved = error.offline && (await readStored(key));
    if (!saved) throw error;
    return { ...saved, offline: true };
  }
}

export function fetchCarpools() {
  return fetchOrSaved('/carpools', (list) => list);
}

/** A driver's position is never saved. */
export function fetchCarpool(id, { withPast }) {
  const params = withPast ? {} : { endingAfter: toIso(Date.now() - PAST_LEGS_STAY_MS) };
  const keep = ({ carpool, legs }) => ({
    carpool,
    legs: legs
      .filter((leg) => Date.parse(leg.windowEnd) > Date.now())
      .slice(0, SAVED_LEGS)
      .map((leg) => ({ ...leg, driverLocation: null })),
  });
  return fetchOrSaved(`/carpools/${id}`, keep, params);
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
