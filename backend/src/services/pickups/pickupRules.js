import { PICKUP_LIFETIME_MS } from '@family/common/limits';

export const expiresAt = (pickup) => pickup.startedAt + PICKUP_LIFETIME_MS;

/** A pickup expires by the clock, whether or not the job has stored that yet. */
export function pickupStateAt(pickup, now) {
  return pickup.state === 'active' && now >= expiresAt(pickup) ? 'expired' : pickup.state;
}
