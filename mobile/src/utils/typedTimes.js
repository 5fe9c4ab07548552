import { DAY, toIso } from '@family/common/time';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parse } from 'date-fns/parse';
import { t } from '../i18n';
import { formatInZone } from './carpoolTimes';

// A form holds a span of time as a `date`, a `start` and an `end` on the carpool's clock.

export const typedDate = (time, timeZone) => formatInZone(time, 'yyyy-MM-dd', timeZone);

export function toTyped([start, end], timeZone) {
  const clock = (time) => formatInZone(time, 'HH:mm', timeZone);
  return { date: typedDate(start, timeZone), start: clock(start), end: clock(end) };
}

/** The `[start, end]` that was typed. What is still as `saved` is given back to the millisecond. */
export function fromTyped(typed, timeZone, saved) {
  const inZone = { in: tz(timeZone) };
  const [start, end] = [typed.start, typed.end].map((time) =>
    parse(`${typed.date} ${time}`, 'yyyy-MM-dd HH:mm', 0, inZone),
  );
  if (Number.isNaN(start - end)) throw new Error(t('eventForm.timesNeeded'));
  // A tournament keeps its number of days, and a late event may end after midnight.
  const lastsDays = saved && Date.parse(saved[1]) - Date.parse(saved[0]) >= DAY / 2;
  const days = lastsDays
    ? differenceInCalendarDays(saved[1], saved[0], inZone)
    : Number(start - end > DAY / 2);
  const minuteOf = (time) => formatInZone(time, 'yyyy-MM-dd HH:mm', timeZone);
  return [start, addDays(end, days)].map((time, index) =>
    saved && minuteOf(saved[index]) === minuteOf(time) ? saved[index] : toIso(+time),
  );
}

/** The end that keeps the same length when a start such as 17:00 becomes `newStart`. */
export function endAfterMove({ start, end }, newStart) {
  const ms = (clock) => Date.parse(`2000-01-02T${clock}:00Z`);
  const moved = ms(end) + ms(newStart) - ms(start);
  return Number.isNaN(moved) ? end : toIso(moved).slice(11, 16);
}
