import { LEG_LEAD_MS } from './limits.js';
import { HOUR, MINUTE } from './time.js';

// A leg's times are in milliseconds here.

export const MAX_WINDOW_MS = 3 * HOUR;

/** The ride to an event and the ride home from it. */
export function legsOfEvent({ start, end }) {
  return [
    { direction: 'to', windowStart: start - 30 * MINUTE, windowEnd: start + 10 * MINUTE },
    { direction: 'from', windowStart: end, windowEnd: end + 45 * MINUTE },
  ];
}

/** The state that the clock gives a leg, whatever was last stored or sent. */
export function legStateAt({ state, windowStart, windowEnd }, now) {
  if (state === 'cancelled' || state === 'done') return state;
  if (now >= windowEnd) return 'done';
  if (state === 'open') return state;
  return now >= windowStart - LEG_LEAD_MS ? 'live' : 'claimed';
}

export function isOver(leg, now) {
  return ['done', 'cancelled'].includes(legStateAt(leg, now));
}
