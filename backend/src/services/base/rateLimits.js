import { RateLimiterMemory } from 'rate-limiter-flexible';
import { DAY, HOUR, MINUTE, SECOND } from '@family/common/time';
import { Refusal } from '../../errors.js';

// Each limit is [calls, seconds, what is being counted]. Each server counts for itself, by account
// where the caller is signed in and by address where not. Wrong passwords have counts of their own.
const LIMITS = {
  signUp: [100, 600, 'sign-ups'],
  signIn: [200, 600, 'sign-ins'],
  // Checking even the right password is slow. This counts by device, so that a stolen phone cannot
  // stop its owner from changing the password.
  passwordUse: [60, 600, 'requests that need your password'],
  code: [100, 600, 'tries of a code'],
  invite: [60, 600, 'invites'],
  // One card check takes several of these calls, and has a daily limit of its own.
  consentStart: [120, 600, 'requests about card checks'],
  import: [60, 600, 'schedule imports'],
  export: [20, 600, 'exports'],
  // Each of these two adds a row that is kept for 90 days, and that an export reads.
  pickupStart: [300, 86_400, 'pickups'],
  viewerTurnedOn: [300, 86_400, 'viewers turned on again'],
  upload: [2000, 60, 'uploads'],
  socketEvent: [600, 60, 'socket events'],
  general: [2000, 60, 'requests'],
};

/** The refusal for going over `limit`, such as "20 exports", within `periodMs`. */
export function overLimit(limit, periodMs, waitMs) {
  const retryAfterSec = Math.ceil(waitMs / SECOND);
  const period = periodMs === DAY ? 'a day' : `${periodMs / MINUTE} min`;
  const wait = periodMs === DAY ? `${Math.ceil(waitMs / HOUR)} h` : `${retryAfterSec} s`;
  const message = `That is over the limit of ${limit} in ${period}. Try again in ${wait}.`;
  return Object.assign(new Refusal(429, 'RATE_LIMITED', message), { retryAfterSec });
}

export function createRateLimits(scale) {
  const limiters = {};
  for (const [name, [calls, duration]] of Object.entries(LIMITS)) {
    limiters[name] = new RateLimiterMemory({
      points: Math.ceil(calls * scale),
      duration,
      keyPrefix: '',
    });
  }
  return {
    /** Counts one use of the named limit by `key`, and refuses once it is spent. */
    spend(name, key) {
      const limiter = limiters[name];
      return limiter.consume(key).catch(({ msBeforeNext }) => {
        const limit = `${limiter.points} ${LIMITS[name][2]}`;
        throw overLimit(limit, limiter.duration * SECOND, msBeforeNext);
      });
    },
  };
}
