import { distanceM } from '@family/common/geo';
import { DAY, MINUTE, SECOND } from '@family/common/time';

// A reading is what the OS hands over. These rules decide how far to believe it.

const FUTURE_SLACK_MS = 2 * SECOND;
const GPS_ROLLOVER_MS = 1024 * 7 * DAY;
const BELIEVABLE_JUMP_M = 500;
const TOP_SPEED_MPS = 300;
const SPEED_HOLDS_MS = 5 * MINUTE;

/**
 * Mends a reading's date. GPS counts weeks in ten bits, so an old receiver can be 1,024 weeks
 * behind. A date in the future would hide every later fix.
 */
export function withTrueDate(reading, now) {
  const rollovers = Math.round((now - reading.recordedAt) / GPS_ROLLOVER_MS);
  const recordedAt = reading.recordedAt + rollovers * GPS_ROLLOVER_MS;
  return { ...reading, recordedAt: recordedAt > now + FUTURE_SLACK_MS ? now : recordedAt };
}

/** Whether a fix is further from the last than the phone's recent speed can explain. */
export function isJump({ lastFix, speedMps }, fix) {
  return Boolean(lastFix) && !couldReach(lastFix, fix, 2 * speedMps);
}

/** Whether a second fix bears out the one that was held back, rather than the one before that. */
export function confirmsJump({ lastFix, heldFix }, fix) {
  const nearerByM = distanceM(lastFix, fix) - distanceM(heldFix, fix);
  return nearerByM > (fix.accuracyM ?? 0) && couldReach(heldFix, fix, TOP_SPEED_MPS);
}

/** How far apart two fixes are, beyond what their accuracies allow for. */
export function sureDistanceM(from, to) {
  return distanceM(from, to) - (from.accuracyM ?? 0) - (to.accuracyM ?? 0);
}

/** A fix's own speed, or else the least speed that gets there from the fix before. */
export function speedAt(fix, before) {
  if (fix.speedMps !== undefined || !before) return fix.speedMps ?? 0;
  const speedMps = (sureDistanceM(before, fix) * SECOND) / (fix.recordedAt - before.recordedAt);
  return Math.min(Math.max(speedMps, 0), TOP_SPEED_MPS);
}

function couldReach(from, to, speedMps) {
  const elapsedMs = Math.min(to.recordedAt - from.recordedAt, SPEED_HOLDS_MS);
  return sureDistanceM(from, to) <= BELIEVABLE_JUMP_M + (speedMps * elapsedMs) / SECOND;
}
