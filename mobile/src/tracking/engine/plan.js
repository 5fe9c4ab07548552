import { distanceM } from '@family/common/geo';
import { SECOND } from '@family/common/time';
import { liveUntil, sharingOf } from './state';

/** The levels that use high accuracy, and how often each takes a fix. */
export const FIX_INTERVAL_MS = { live: 15 * SECOND, burst: 5 * SECOND };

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
 *   rest     significant changes and geofences
 *   travel   the same, but stay reachable, because the phone has just moved
 *   burst    high accuracy, to confirm an arrival or a departure
 *   live     high accuracy, for a viewer, a pickup or a leg
 * `lookAt` is when one cheap fix is due, and `changesAt` when time alone changes the plan.
 */
export function planFor(state, now) {
  const capturing = isCapturing(state);
  const deadlines = [
    liveUntil(state, now),
    state.burst?.until,
    ...state.windows.map((window) => window.from),
  ];
  return {
    level: levelFor(state, now),
    regions: capturing && state.permission === 'always' ? regionsFor(state) : [],
    lookAt: capturing ? Math.min(state.lookAt ?? Infinity, state.settleAt ?? Infinity) : Infinity,
    changesAt: Math.min(...deadlines.filter((time) => time > now)),
  };
}

function isBlocked(state) {
  return BLOCKING_PERMISSIONS.includes(state.permission);
}

function levelFor(state, now) {
  // Only a guardian can resume a paused child, and their phone has to wake to hear of it.
  const listening = state.pendingPause || (state.sharing === 'paused' && state.isChildDevice);
  if (!state.enabled || (sharingOf(state) !== 'on' && !listening)) return 'off';
  if (isBlocked(state)) return 'blocked';
  if (listening) return 'rest';
  if (state.permission !== 'approximate') {
    if (isLive(state, now)) return 'live';
    if (state.burst) return 'burst';
  }
  return state.settleAt === null ? 'rest' : 'travel';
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
