import { LRUCache } from 'lru-cache';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { DAY } from '@family/common/time';
import { Refusal } from '../../errors.js';

// Each limit is [calls, seconds, what is being counted]. Each server counts for itself, by account
// where the caller is signed in and by address where not.
const LIMITS = {
  signUp: [100, 600, 'sign-ups'],
  signIn: [200, 600, 'sign-ins'],
  password: [20, 600, 'wrong passwords'],
  passwordFromAnywhere: [100, 600, 'wrong passwords'],
  // Checking even the right password is slow. This counts by device, so that a stolen phone cannot
  // stop its owner from changing the password.
  passwordUse: [60, 600, 'requests that need your password'],
  code: [100, 600, 'tries of a code'],
  invite: [60, 600, 'invites'],
  consentStart: [60, 600, 'card checks'],
  import: [60, 600, 'schedule imports'],
  export: [20, 600, 'exports'],
  upload: [2000, 60, 'uploads'],
  socketEvent: [600, 60, 'socket events'],
  general: [2000, 60, 'requests'],
};

export function createRateLimits(scale) {
  const limiters = {};
  for (const [name, [calls, duration]] of Object.entries(LIMITS)) {
    limiters[name] = new RateLimiterMemory({
      points: Math.ceil(calls * scale),
      duration,
      keyPrefix: '',
    });
  }
  // Addresses are personal, so they are held in memory only.
  const familiar = new LRUCache({ max: 50_000, ttl: 30 * DAY });
  return {
    /** Counts one use of the named limit by `key`, and refuses once it is spent. */
    spend(name, key) {
      const limiter = limiters[name];
      return limiter.consume(key).catch(({ msBeforeNext }) => {
        const retryAfterSec = Math.ceil(msBeforeNext / 1000);
        const limit = `${limiter.points} ${LIMITS[name][2]} in ${limiter.duration / 60} min`;
        const message = `That is over the limit of ${limit}. Try again in ${retryAfterSec} s.`;
        throw Object.assign(new Refusal(429, 'RATE_LIMITED', message), { retryAfterSec });
      });
    },
    refund: (name, key) => limiters[name].reward(key),
    /** Remembers that an account was rightly used from this address. */
    noteAddress: (accountId, address) => familiar.set(`${accountId} ${address}`, true),
    isFamiliar: (accountId, address) => familiar.has(`${accountId} ${address}`),
  };
}
