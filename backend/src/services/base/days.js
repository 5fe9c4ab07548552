import { DAY } from '@family/common/time';
import { dayNumber, ianaZone, toInstant } from '../schedules/zones.js';

/** The days of a time zone from today back to the one that holds `since`. */
export function* daysBack(now, since, timeZone) {
  const zone = ianaZone(timeZone);
  const midnight = (day) => toInstant(day * DAY, zone);
  for (let day = dayNumber(now, zone); midnight(day + 1) > since; day--) {
    yield { start: midnight(day), end: midnight(day + 1) };
  }
}
