import { PICKUP_LIFETIME_MS } from '@family/common/limits';
import { MINUTE } from '@family/common/time';

const FIRST_UPDATE_SEC = 600;
const SECOND_UPDATE_SEC = 120;
const FRESH_FIX_MS = 2 * MINUTE;

export const ARRIVAL_RADIUS_M = 100;

export const expiresAt = (pickup) => pickup.startedAt + PICKUP_LIFETIME_MS;

/** A pickup expires by the clock, whether or not the job has stored that yet. */
export function pickupStateAt(pickup, now) {
  return pickup.state === 'active' && now >= expiresAt(pickup) ? 'expired' : pickup.state;
}

export const isFresh = (recordedAt, now) => now - recordedAt < FRESH_FIX_MS;

/** The update that this ETA calls for, 10 or 2, or null. The first never follows the second. */
export function dueUpdate({ sent10, sent2 }, etaSec) {
  if (sent2) return null;
  if (etaSec <= SECOND_UPDATE_SEC) return 2;
  return etaSec <= FIRST_UPDATE_SEC && !sent10 ? 10 : null;
}
