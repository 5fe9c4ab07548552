import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY } from '@family/common/time';

/** The days of a time zone from today back to the one that holds `since`. */
export function* daysBack(now, since, timeZone) {
  const today = new TZDate(now, timeZone);
  const midnight = (daysAgo) =>
    +new TZDate(today.getFullYear(), today.getMonth(), today.getDate() - daysAgo, timeZone);
  const offsetAt = (time) => tzOffset(timeZone, new Date(time));
  let end = midnight(-1);
  let offset = offsetAt(end);
  for (let daysAgo = 0; end > since; daysAgo++) {
    // A zoned date is slow to make, and needed only where the clocks changed.
    const isUsual = offsetAt(end - 2 * DAY) === offset;
    const start = isUsual ? end - DAY : midnight(daysAgo);
    if (!isUsual) offset = offsetAt(start);
    yield { start, end };
    end = start;
  }
}
