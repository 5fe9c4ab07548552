import { insidePlaceIds, isUsableFix } from '@family/common/arrivals';
import { distanceM } from '@family/common/geo';
import { MINUTE, SECOND } from '@family/common/time';
import { liveUntil, openWindows, sharingOf } from './state';

/** The levels that use high accuracy, and how often each takes a fix. */
export const FIX_INTERVAL_MS = { live: 15 * SECOND, burst: 5 * SECOND };

export const RESTING_SPOT_ID = 'resting-spot';

const RESTING_SPOT_RADIUS_M = 300;
const TRAVEL_WAKES_MS = [4 * MINUTE, 90 * SECOND, 30 * SECOND];
const RETRY_WAKE_MS = MINUTE;
const PROMPT_RETRIES = 4;
const CUT_OFF_MS = MINUTE;
const JUST_LEFT_MS = 5 * MINUTE;
const WALKING_MPS = 1.5;
const MAX_REGIONS = 20;
// A departure counts from 50 m outside a place, so a wake-up any sooner would be wasted.
const EXIT_MARGIN_M = 75;
const BLOCKING_PERMISSIONS = [null, 'undetermined', 'denied', 'servicesOff'];

export function isCapturing(state) {
  return state.enabled && sharingOf(state) === 'on' && !isBlocked(state);
}

/** Whether all that is missing is the server's first answer. */
export function isStarting(state) {
  return state.enabled && sharingOf(state) === null && !isBlocked(state);
}

export function isLive(state, now) {
  return isCapturing(state) && now < liveUntil(state, now);
}

/**
 * What the OS should be doing now. `level` is one of:
 *   off      nothing
 *   blocked  no access to location: start nothing, and leave the OS a way to wake the app
 *   listen   paused: record nothing, but wake now and then to talk to the server
 *   rest     significant changes and geofences
 *   travel   the same, but stay reachable, because the phone has just moved
 *   burst    high accuracy, to confirm an arrival or a departure
 *   live     high accuracy, for a viewer, a pickup or a leg
 * `lookAt` is when one cheap fix is due, and `changesAt` when time alone changes the plan.
 * `wakeEveryMs` is how often a phone whose timers do not run should be woken by a cheap fix.
 */
export function planFor(state, now, { isReconnecting = false } = {}) {
  const capturing = isCapturing(state);
  const monitoring = capturing && state.permission === 'always';
  const deadlines = [
    liveUntil(state, now),
    state.burst?.until,
    ...state.windows.map((window) => window.from),
  ];
  return {
    level: levelFor(state, now),
    regions: monitoring ? regionsFor(state) : [],
    restingSpot: monitoring ? restingSpotOf(state) : null,
    wakeEveryMs: capturing ? wakeIntervalFor(state, now, isReconnecting) : null,
    lookAt: capturing ? Math.min(state.lookAt ?? Infinity, state.settleAt ?? Infinity) : Infinity,
    changesAt: Math.min(...deadlines.filter((time) => time > now)),
  };
}

function isBlocked(state) {
  return BLOCKING_PERMISSIONS.includes(state.permission);
}

// A pickup or a leg stays live offline, but with no signal either GPS would search for hours. The
// phone then waits for a cheap fix or an answer from the server, and either makes it live again.
function isCutOff(state, now) {
  if (state.failures === 0 || !isLive(state, now)) return false;
  const openings = openWindows(state, now).map(({ from }) => from);
  return now - Math.max(state.heardAt, state.lastFix?.recordedAt ?? 0, ...openings) > CUT_OFF_MS;
}

function levelFor(state, now) {
  // A queued pause has yet to be sent, and a paused child has to hear when a guardian resumes them.
  const listening = state.pendingPause || (state.sharing === 'paused' && state.isChildDevice);
  if (!state.enabled || (sharingOf(state) !== 'on' && !listening)) return 'off';
  if (isBlocked(state)) return 'blocked';
  if (listening) return 'listen';
  if (state.permission !== 'approximate') {
    if (isCutOff(state, now)) return 'travel';
    if (isLive(state, now)) return 'live';
    if (state.burst) return 'burst';
  }
  return state.settleAt === null ? 'rest' : 'travel';
}

function wakeIntervalFor(state, now, isReconnecting) {
  const isRetrying = isReconnecting || (state.failures > 0 && state.failures <= PROMPT_RETRIES);
  const intervalMs = Math.min(
    isRetrying || isCutOff(state, now) || state.lookAt > now ? RETRY_WAKE_MS : Infinity,
    state.settleAt !== null && state.lastFix ? travelIntervalFor(state, now) : Infinity,
  );
  return intervalMs === Infinity ? null : intervalMs;
}

// A geofence can be minutes late, so a travelling phone looks more often as it nears a place.
function travelIntervalFor({ places, visits, lastFix, speedMps }, now) {
  const wasJustLeft = (id) => now - visits[id]?.leave < JUST_LEFT_MS;
  const edgesM = places
    .filter(({ id }) => !visits[id]?.inside && !wasJustLeft(id))
    .map((place) => distanceM(lastFix, place) - place.radiusM);
  const soonestMs = (Math.min(...edgesM) / Math.max(speedMps, WALKING_MPS)) * SECOND;
  return TRAVEL_WAKES_MS.find((ms) => ms <= soonestMs) ?? TRAVEL_WAKES_MS.at(-1);
}

function restingSpotOf({ anchor, settleAt, visits }) {
  const isResting = anchor && isUsableFix(anchor) && settleAt === null;
  if (!isResting || insidePlaceIds(visits).length > 0) return null;
  return { id: RESTING_SPOT_ID, lat: anchor.lat, lng: anchor.lng, radiusM: RESTING_SPOT_RADIUS_M };
}

function regionsFor({ places, lastFix, visits }) {
  const edgeM = (place) => (lastFix ? distanceM(lastFix, place) - place.radiusM : 0);
  return [...places]
    .sort((first, second) => edgeM(first) - edgeM(second))
    .slice(0, MAX_REGIONS)
    .map((place) => ({
      ...place,
      radiusM: place.radiusM + (visits[place.id]?.inside ? EXIT_MARGIN_M : 0),
    }))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}
