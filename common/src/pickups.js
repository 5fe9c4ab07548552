import { MINUTE } from './time.js';

const RIDER_FIX_LASTS_MS = 30 * MINUTE;

export const ENDED_PICKUP_SHOWN_MS = 10 * MINUTE;

/** Whether a rider's fix is recent enough to be the target of a pickup that starts at this time. */
export function isRecentForPickup(recordedAt, startedAt) {
  return recordedAt > startedAt - RIDER_FIX_LASTS_MS;
}
