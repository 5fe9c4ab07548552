import { MAX_SCHEDULE_BYTES, MAX_SCHEDULE_EVENTS } from './limits.js';
import { HOUR } from './time.js';

export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_EVENT_LOCATION_LENGTH = 300;

/** An event has a ride there and a ride home. */
export const LEGS_PER_EVENT = 2;

const TRIM_IT = 'Export one team or one season, and try again.';
export const TOO_MANY_BYTES = `A schedule can be up to ${MAX_SCHEDULE_BYTES / 2 ** 20} MB. ${TRIM_IT}`;
export const TOO_MANY_EVENTS = `A schedule can hold up to ${MAX_SCHEDULE_EVENTS / 1000},000 events. ${TRIM_IT}`;

/** Anything outside this century is a slip of the keyboard. */
export function isPlausibleTime(ms) {
  return ms >= Date.UTC(2000, 0) && ms < Date.UTC(2100, 0);
}

/** A time to be there by is not after the start, nor so early that it belongs to another day. */
export function isFairTimeToArrive({ arriveBy, start }) {
  const early = start - (arriveBy ?? start);
  return early >= 0 && early < 12 * HOUR;
}
