import { LEG_LEAD_MS } from './limits.js';
import { HOUR, MINUTE } from './time.js';

// A leg's times are in milliseconds here.

export const MAX_WINDOW_MS = 3 * HOUR;

/** When the riders have to be at an event. */
export function dueAt({ arriveBy, start }) {
  return arriveBy ?? start;
}

/** The ride to an event and the ride home from it. */
export function legsOfEvent(event) {
  const [due, end] = [dueAt(event), event.end];
  return [
    { direction: 'to', windowStart: due - 30 * MINUTE, windowEnd: due + 10 * MINUTE },
    { direction: 'from', windowStart: end, windowEnd: end + 45 * MINUTE },
  ];
}

/** A claimed leg's driver is seen from this time until the window ends. */
export function seenFrom({ windowStart }) {
  return windowStart - LEG_LEAD_MS;
}

/** The state that the clock gives a leg, whatever was last stored or sent. */
export function legStateAt({ state, windowStart, windowEnd }, now) {
  if (state === 'cancelled' || state === 'done') return state;
  if (now >= windowEnd) return 'done';
  if (state === 'open') return state;
  return now >= seenFrom({ windowStart }) ? 'live' : 'claimed';
}

export function isOver(leg, now) {
  return ['done', 'cancelled'].includes(legStateAt(leg, now));
}
