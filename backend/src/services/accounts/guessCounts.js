import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from '@family/common/time';
import { overLimit } from '../base/rateLimits.js';

const REFILL_MS = 10 * MINUTE;
const MAX_KEYS = 50_000;

/** What this server remembers of guesses. Addresses are personal, so it is held in memory only. */
export function createGuessCounts(scale, clock) {
  // For each key, this holds the time at which all of its tries will have come back.
  const refilledAt = new LRUCache({ max: MAX_KEYS });
  const shift = (key, ms) =>
    refilledAt.set(key, Math.max(refilledAt.get(key) ?? 0, clock.now()) + ms);

  return {
    familiarAddresses: new LRUCache({ max: MAX_KEYS, ttl: 30 * DAY }),
    triedAddresses: new LRUCache({ max: MAX_KEYS, ttl: DAY }),

    /**
     * Runs `isRight()` as one of `key`'s tries, and gives its answer. Only a wrong answer uses the
     * try up. Used tries come back one by one, so that nobody waits the whole 10 minutes for one.
     */
    async counted(key, usualTries, isRight) {
      const tries = Math.ceil(usualTries * scale);
      const tryMs = Math.floor(REFILL_MS / tries);
      const waitMs = (refilledAt.get(key) ?? 0) + tryMs - REFILL_MS - clock.now();
      if (waitMs > 0) throw overLimit(`${tries} wrong passwords`, REFILL_MS, waitMs);
      // Counting first stops many guesses at once from all passing under the limit.
      shift(key, tryMs);
      let answer;
      try {
        answer = await isRight();
        return answer;
      } finally {
        if (answer !== false) shift(key, -tryMs);
        if (refilledAt.get(key) <= clock.now()) refilledAt.delete(key);
      }
    },
  };
}
