import { MAX_SCHEDULE_EVENTS } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { invalid } from '../../errors.js';
import { ianaZone, toInstant, toWall } from '../schedules/zones.js';

const TOO_MANY = `A repeat can make up to ${MAX_SCHEDULE_EVENTS.toLocaleString('en-US')} events. Choose an earlier last date.`;

/**
 * The times of an event on each of `weekdays`, from its own date to `until`. They keep to the
 * clock on the wall, so 5:30 PM is still 5:30 PM after the clocks change.
 */
export function repeatWeekly({ start, end, arriveBy }, { weekdays, until }, timeZone) {
  const zone = ianaZone(timeZone);
  const firstWall = toWall(start, zone);
  const times = [];
  for (let wall = firstWall; wall < Date.parse(until) + DAY; wall += DAY) {
    if (!weekdays.includes(new Date(wall).getUTCDay() || 7)) continue;
    if (times.length === MAX_SCHEDULE_EVENTS) throw invalid('repeat', TOO_MANY);
    const shift = wall === firstWall ? 0 : toInstant(wall, zone) - start;
    times.push({ start: start + shift, end: end + shift, arriveBy: arriveBy && arriveBy + shift });
  }
  if (times.length === 0)
    throw invalid('repeat', 'None of those days falls between the first date and the last.');
  return times;
}
