import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from './client';
import { fetchAgenda, SAVED_AGENDA, withoutPosition } from './driving';
import { createLoader, isWithdrawn } from './loader';
import { listPendingRequests, queueRequest } from './queue';
import { fetchIdentity } from './session';
import { readStored, writeStored } from './storage';

// A ride is `{ leg, plan }`. The plan holds the stops, so only the leg's driver has one. Their phone
// saves the ride, to work with no signal, until the leg ends or is released.

const SAVED_PREFIX = 'saved:/drives/';
const DRIVES_SAVED_AHEAD = 3;
const CHANGES_A_DRIVE = /^(leg:(riders|stop|released)|schedule:changed|carpool:(left|removed))$/;
const TAP = 'driverTap';

export const isDriving = (leg, memberId) =>
  leg.driverMemberId === memberId && ['claimed', 'live'].includes(leg.state);

export const isTap = (request) => request.kind === TAP;

/** A leg after its driver's `taps`, each of which is a mark or Done. */
export function withTaps(leg, taps) {
  const own = taps.filter((tap) => isTap(tap) && tap.legId === leg.id);
  if (own.length === 0 || !leg.driverMemberId) return leg;
  const riders = leg.riders.map((rider) => {
    const mark = own.findLast(({ memberId }) => memberId === rider.memberId);
    return mark ? { ...rider, state: mark.body.state, stateAt: mark.queuedAt } : rider;
  });
  return { ...leg, riders, state: own.some(({ isDone }) => isDone) ? 'done' : leg.state };
}

/** The ride as this member may see it, with the taps that the server has not had yet. */
export async function fetchRide(legId, memberId) {
  // The queue is read before the request, since a tap may leave it while the reply is on its way.
  const earlierTaps = await listPendingRequests();
  const { leg } = await api.get(`/legs/${legId}`);
  const plan = isDriving(leg, memberId) ? await fetchPlan(legId) : null;
  return { leg: withTaps(leg, [...earlierTaps, ...(await listPendingRequests())]), plan };
}

async function fetchPlan(legId) {
  try {
    return await api.get(`/legs/${legId}/stops`);
  } catch (error) {
    // The leg has ended, or was released, since it was read a moment ago.
    if (error.status === 403) return null;
    throw error;
  }
}

export function savedDrive(legId) {
  const keep = ({ leg, plan }) =>
    plan && { leg: withoutPosition(leg), plan: leg.state === 'done' ? null : plan };
  return { key: SAVED_PREFIX + legId, keep };
}

/** Queues a mark, and gives the tap. `state` is waiting, aboard, dropped or absent. */
export function queueMark({ id: legId }, { memberId, name }, state) {
  const url = `/legs/${legId}/riders/${memberId}/state`;
  return queueTap({ method: 'put', url, body: { state }, legId, memberId, name });
}

export function queueDone({ id: legId }) {
  return queueTap({ method: 'post', url: `/legs/${legId}/done`, legId, isDone: true });
}

async function queueTap(request) {
  const tap = { ...request, kind: TAP, dated: true, queuedAt: Date.now() };
  const { key, keep } = savedDrive(tap.legId);
  await queueRequest(tap);
  const saved = await readStored(key);
  if (saved) await writeStored(key, keep({ ...saved, leg: withTaps(saved.leg, [tap]) }));
  return tap;
}

/** Removes the saved drives that have ended, and gives the legs of the rest. It needs no signal. */
export async function forgetEndedDrives() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(SAVED_PREFIX));
  const legs = [];
  for (const key of keys) {
    const saved = await readStored(key);
    if (saved && Date.parse(saved.leg.windowEnd) > Date.now()) legs.push(saved.leg);
    else await AsyncStorage.removeItem(key);
  }
  return legs;
}

/** Saves a member's next drives in an agenda, since they may first be opened with no signal. */
export function saveNextDrives({ legs }, memberId) {
  const drives = legs.filter((leg) => isDriving(leg, memberId));
  return renewSavedDrives(drives.slice(0, DRIVES_SAVED_AHEAD));
}

/** Does the same with no screen open, and saves the agenda that leads to them too. */
export async function saveWeek() {
  const { member } = await fetchIdentity();
  if (!member) return;
  const onLoaded = (agenda) => saveNextDrives(agenda, member.id);
  await createLoader({ fetch: fetchAgenda, onLoaded, savedCopy: SAVED_AGENDA }).load();
}

/** Saves the drives of `ownLegs`, and renews those already saved, so that a released one goes. */
async function renewSavedDrives(ownLegs) {
  const legs = new Map([...(await forgetEndedDrives()), ...ownLegs].map((leg) => [leg.id, leg]));
  for (const { id, driverMemberId } of legs.values()) {
    const fetch = () => fetchRide(id, driverMemberId);
    await createLoader({ fetch, onLoaded() {}, savedCopy: savedDrive(id) })
      .load()
      .catch((error) => {
        if (!isWithdrawn(error)) throw error;
      });
  }
}

/** A socket event is lost on a phone that is out of reach, but the alert of the same change is not. */
export async function renewDrivesAfter(alerts) {
  if (alerts.some(({ data }) => CHANGES_A_DRIVE.test(data.type))) await renewSavedDrives([]);
}
