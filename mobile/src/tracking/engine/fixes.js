import { applyFix, insidePlaceIds, isGoodFix, isUsableFix } from '@family/common/arrivals';
import { distanceM } from '@family/common/geo';
import { HOUR, MINUTE, SECOND } from '@family/common/time';
import { FIX_INTERVAL_MS, isCapturing, isLive } from './plan';

const BURST_MS = MINUTE;
const BURST_GOOD_FIXES = 2;
const SECOND_LOOK_MS = MINUTE;
const SETTLE_MS = 5 * MINUTE;
const STILL_FIX_MS = HOUR;
const JITTER_MS = SECOND / 2;
const FUTURE_SLACK_MS = 2 * SECOND;
const NOISE_MARGIN_M = 40;
const TRAVEL_M = 150;

/**
 * Takes `{ lat, lng, accuracyM, recordedAt }` and returns the fix to upload, or null to drop it.
 * `polled` marks a fix that was read at the right pace already.
 */
export function noteFix(state, reading, now, { polled = false } = {}) {
  if (!isCapturing(state) || reading.accuracyM < 0) return null;
  // A fix dated in the future would hide every later one.
  const fix =
    reading.recordedAt > now + FUTURE_SLACK_MS ? { ...reading, recordedAt: now } : reading;
  if (fix.recordedAt <= (state.lastFix?.recordedAt ?? 0)) return null;
  if (!polled && !isWorthKeeping(state, fix, now)) return null;

  if (state.owesFix) state.news += 1;
  state.owesFix = false;
  state.lastFix = fix;
  noteTravel(state, fix, now);
  noteCrossings(state, fix, now);
  return fix;
}

/** The OS's word is only a wake-up. It also repeats itself at each registration and start. */
export function noteRegion(state, { placeId, inside }, now) {
  const known = state.places.some((place) => place.id === placeId);
  if (!isCapturing(state) || !known || inside === Boolean(state.visits[placeId]?.inside)) return;
  // A phone lying near an edge flaps across it, so after one false alarm a cheap fix goes first.
  if (state.hadFalseAlarm) state.lookAt = now;
  else startBurst(state, now);
}

/** Ends a burst that has run out of time. */
export function expireBurst(state, now) {
  if (state.burst && now >= state.burst.until) endFruitlessBurst(state, now);
}

/** The single fix that was due has been tried for, whether or not it came. */
export function noteLook(state, askedAt) {
  if (state.lookAt <= askedAt) state.lookAt = null;
  if (state.settleAt <= askedAt) state.settleAt = null;
}

function isWorthKeeping(state, fix, now) {
  const { lastFix } = state;
  if (!lastFix || state.owesFix) return true;
  const elapsed = fix.recordedAt - lastFix.recordedAt;
  if (isLive(state, now)) {
    return elapsed >= FIX_INTERVAL_MS.live - JITTER_MS || (isGoodFix(fix) && !isGoodFix(lastFix));
  }
  if (state.burst) return elapsed >= FIX_INTERVAL_MS.burst - JITTER_MS;
  // A still phone's fixes wander. Sending them would cost a radio wake each, and two in a row
  // could fake an arrival.
  if (isBeyondNoise(lastFix, fix)) return true;
  if (isUsableFix(fix) && (!isUsableFix(lastFix) || isUnconfirmed(state.visits))) return true;
  return elapsed >= STILL_FIX_MS && isUsableFix(fix) && !wouldCross(state, fix);
}

function isBeyondNoise(from, to) {
  return distanceM(from, to) > (from.accuracyM ?? 0) + (to.accuracyM ?? 0) + NOISE_MARGIN_M;
}

function isUnconfirmed(visits) {
  return Object.values(visits).some((visit) => visit.firstSeenAt !== undefined);
}

function wouldCross({ visits, places }, fix) {
  const trial = JSON.parse(JSON.stringify(visits));
  applyFix(trial, places, fix);
  return isUnconfirmed(trial) || insideKey(trial) !== insideKey(visits);
}

function insideKey(visits) {
  return insidePlaceIds(visits).sort().join();
}

function noteTravel(state, fix, now) {
  const { anchor } = state;
  if (anchor && distanceM(anchor, fix) > TRAVEL_M && isBeyondNoise(anchor, fix)) {
    state.anchor = fix;
    state.settleAt = now + SETTLE_MS;
    state.hadFalseAlarm = false;
  } else if (!anchor || (isUsableFix(fix) && !isUsableFix(anchor))) {
    state.anchor = fix;
  }
}

function noteCrossings(state, fix, now) {
  const before = insideKey(state.visits);
  applyFix(state.visits, state.places, fix);
  const crossed = insideKey(state.visits) !== before;
  const unconfirmed = isUnconfirmed(state.visits);
  if (crossed) {
    state.news += 1;
    state.hadFalseAlarm = false;
  }
  if (!state.burst) {
    if (unconfirmed && isUsableFix(fix)) startBurst(state, now);
    return;
  }
  if (isGoodFix(fix)) state.burst.goodFixes += 1;
  // Once a crossing is half seen, the burst stays for the fix that settles it.
  if (unconfirmed) return;
  if (crossed) state.burst = null;
  else if (state.burst.goodFixes >= BURST_GOOD_FIXES) endFruitlessBurst(state, now);
}

function startBurst(state, now) {
  if (!isLive(state, now)) state.burst ??= { until: now + BURST_MS, goodFixes: 0 };
}

// The OS may have been early, and it will not report the same crossing again.
function endFruitlessBurst(state, now) {
  state.burst = null;
  state.hadFalseAlarm = true;
  state.lookAt = now + SECOND_LOOK_MS;
  state.settleAt = now + SETTLE_MS;
}
