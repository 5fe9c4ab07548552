import {
  applyFix,
  insidePlaceIds,
  isFastFix,
  isGoodFix,
  isUsableFix,
} from '@family/common/arrivals';
import { distanceM, isRealPosition } from '@family/common/geo';
import { HOUR, MINUTE, SECOND } from '@family/common/time';
import { FIX_INTERVAL_MS, isCapturing, isLive, RESTING_SPOT_ID } from './plan';
import { confirmsJump, isJump, speedAt, sureDistanceM, withTrueDate } from './readings';

const BURST_MS = MINUTE;
const BURST_GOOD_FIXES = 2;
const SECOND_LOOK_MS = MINUTE;
const SETTLE_MS = 5 * MINUTE;
const STILL_FIX_MS = HOUR;
const JITTER_MS = SECOND / 2;
const BRAKING_MS = 20 * SECOND;
const NOISE_MARGIN_M = 40;
const TRAVEL_M = 150;
const SLOW_WALK_MPS = 0.75;

/**
 * Takes `{ lat, lng, accuracyM, speedMps?, recordedAt }` and returns the fixes to upload. `polled`
 * marks a reading that was taken at the right pace already, and `trusted` one that is never doubted.
 */
export function noteFix(state, reading, now, { polled = false, trusted = false } = {}) {
  if (!isCapturing(state) || reading.accuracyM < 0 || !isRealPosition(reading)) return [];
  const fix = withTrueDate(reading, now);
  if (fix.recordedAt <= ((state.heldFix ?? state.lastFix)?.recordedAt ?? 0)) return [];

  if (isUsableFix(fix) && isLastLookDue(state, now)) state.doubtedCrossing = null;
  const isSecondReading = Boolean(state.heldFix);
  const fixes = releaseHeldFix(state, fix, now);
  if (!polled && !isWorthKeeping(state, fix, now)) return fixes;
  if (!trusted && isJump(state, fix)) holdBack(state, fix, now, isSecondReading);
  else if (!trusted && isDoubtfulCrossing(state, fix)) startBurst(state, now);
  else fixes.push(keep(state, fix, now));
  return fixes;
}

/** A geofence event is only a wake-up. The OS also repeats it at each registration and start. */
export function noteRegion(state, { placeId, inside }, now) {
  if (placeId === RESTING_SPOT_ID && !inside) state.settleAt ??= now + SETTLE_MS;
  if (placeId === state.doubtedCrossing?.placeId) state.doubtedCrossing = null;
  const known = state.places.some((place) => place.id === placeId);
  if (!isCapturing(state) || !known || agreesWithFixes(state, { placeId, inside })) return;
  state.doubtedCrossing = { placeId, inside };
  if (!state.hadFalseAlarm) return startBurst(state, now);
  // A phone lying near an edge flaps across it, so after one false alarm a cheap fix goes first.
  // That fix may be too poor to show the crossing, so another follows.
  state.lookAt = now;
  state.settleAt = now + SECOND_LOOK_MS;
}

/** Ends a burst that has run out of time. */
export function expireBurst(state, now) {
  if (state.burst && now >= state.burst.until) endFruitlessBurst(state, now);
}

/** Records that the phone has asked for the single fix that was due, whether or not one came. */
export function noteLook(state, askedAt) {
  if (state.lookAt <= askedAt) state.lookAt = null;
  if (!isLastLookDue(state, askedAt)) return;
  const { doubtedCrossing } = state;
  Object.assign(state, { settleAt: null, speedMps: 0, doubtedCrossing: null });
  // The OS will not report a crossing again, so GPS settles one that is still in doubt.
  if (doubtedCrossing && !agreesWithFixes(state, doubtedCrossing)) startBurst(state, askedAt);
}

// A phone takes one more look before it rests.
function isLastLookDue({ settleAt }, time) {
  return settleAt !== null && settleAt <= time;
}

function agreesWithFixes({ visits }, { placeId, inside }) {
  return inside === Boolean(visits[placeId]?.inside);
}

function keep(state, fix, now) {
  if (state.owesFix) state.news += 1;
  state.owesFix = false;
  state.speedMps = speedAt(fix, state.lastFix);
  state.lastFix = fix;
  noteTravel(state, fix, now);
  noteCrossings(state, fix, now);
  return fix;
}

// One wild reading would raise a departure and then an arrival, so a second is taken to settle it.
// If that is wild too, the phone waits for the next, so that a faulty receiver is not read for ever.
function holdBack(state, fix, now, isSecondReading) {
  Object.assign(state, { heldFix: fix, settleAt: now + SETTLE_MS });
  if (!isSecondReading) state.lookAt = now;
}

function releaseHeldFix(state, fix, now) {
  const { heldFix } = state;
  const isConfirmed = heldFix && confirmsJump(state, fix);
  state.heldFix = null;
  return isConfirmed ? [keep(state, heldFix, now)] : [];
}

function isDoubtfulCrossing(state, fix) {
  return wouldLeaveFromRest(state, fix) || wouldArriveInPassing(state, fix);
}

// The server takes one good fix as a departure, but the phone has had no other sign of moving.
function wouldLeaveFromRest(state, fix) {
  if (state.burst || state.settleAt !== null || fix.speedMps >= SLOW_WALK_MPS) return false;
  const after = visitsAfter(state, fix);
  return insidePlaceIds(state.visits).some((id) => !after[id]?.inside);
}

// The server takes a fix with no speed as slow, but the phone knows that it was just moving fast.
function wouldArriveInPassing(state, fix) {
  if (fix.speedMps !== undefined || !state.lastFix) return false;
  const isBraking = fix.recordedAt - state.lastFix.recordedAt < BRAKING_MS;
  const speedMps = Math.max(speedAt(fix, state.lastFix), isBraking ? state.speedMps : 0);
  if (!isFastFix({ speedMps })) return false;
  return insidePlaceIds(visitsAfter(state, fix)).some((id) => !state.visits[id]?.inside);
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
  if (isUsableFix(fix) && liesInNewPlace(state, fix)) return true;
  return elapsed >= STILL_FIX_MS && isUsableFix(fix) && !wouldCross(state, fix);
}

// A third of fixes are further off than their accuracy says, and for a poor fix that is a long way.
function isBeyondNoise(from, to) {
  return sureDistanceM(from, to) > (isUsableFix(to) ? NOISE_MARGIN_M : to.accuracyM);
}

function liesInNewPlace({ places, visits }, fix) {
  return places.some(
    (place) => !visits[place.id]?.inside && distanceM(fix, place) <= place.radiusM,
  );
}

function isUnconfirmed(visits) {
  return Object.values(visits).some((visit) => visit.firstSeenAt !== undefined);
}

function visitsAfter({ visits, places }, fix) {
  const trial = JSON.parse(JSON.stringify(visits));
  applyFix(trial, places, fix);
  return trial;
}

function wouldCross(state, fix) {
  const trial = visitsAfter(state, fix);
  return isUnconfirmed(trial) || insideKey(trial) !== insideKey(state.visits);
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
    // After a burst that ended on fast fixes, the phone waits for its second look.
    if (unconfirmed && isUsableFix(fix) && !(isFastFix(fix) && state.lookAt > now))
      startBurst(state, now);
    return;
  }
  if (isGoodFix(fix)) state.burst.goodFixes += 1;
  // Once a crossing is half seen, the burst stays for the fix that settles it.
  if (unconfirmed) return;
  if (crossed) state.burst = null;
  else if (state.burst.goodFixes >= BURST_GOOD_FIXES) endFruitlessBurst(state, now);
}

// A burst starts in live mode too, because that mode may end before the crossing is settled.
function startBurst(state, now) {
  state.burst ??= { until: now + BURST_MS, goodFixes: 0 };
}

// The OS may have been early, and it will not report the same crossing again.
function endFruitlessBurst(state, now) {
  state.burst = null;
  state.hadFalseAlarm = true;
  state.lookAt = now + SECOND_LOOK_MS;
  state.settleAt = now + SETTLE_MS;
}
