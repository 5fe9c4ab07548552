import { DAY } from '@family/common/time';
import { fits, hasNoYear, nearbyYears, toDay, toParts } from './dates.js';

const LEAP_YEAR = 2028;
const HALF_A_YEAR = 183 * DAY;

/**
 * Settles the dates that have no year. `yearOf(parts)` gives such a date's year, or null. In a file
 * with no years at all, `year` is the one in which its season starts: the only one within a year of
 * today that its weekdays fit, or else `chosenYear`. With neither, it `needsYear`.
 */
export function decideYears(texts, order, now, chosenYear) {
  const dates = [...new Set(texts)].map(toParts);
  const dayIn = (year, { words }) => toDay(`${words} ${year}`, order, now);
  const fitsIn = (year, date) => fits(dayIn(year, date), date.weekday);
  const bare = dates.filter((date) => hasNoYear(date) && !Number.isNaN(dayIn(LEAP_YEAR, date)));
  if (bare.length === 0) return { year: null, needsYear: false, yearOf: () => null };

  const written = dates.map(({ words }) => new Date(toDay(words, order, now)).getUTCFullYear());
  const years = [...new Set(written.filter(Boolean))];
  if (years.length > 0) {
    // Among dates that have years, one without needs a weekday that fits one of those years.
    const yearOf = (date) =>
      date.weekday < 0 ? null : theOnly(years.filter((year) => fitsIn(year, date)));
    return { year: null, needsYear: false, yearOf };
  }

  const opening = firstDayOfSeason(bare.map((date) => dayIn(LEAP_YEAR, date)));
  const inSeason = (year, date) => year + Number(dayIn(LEAP_YEAR, date) < opening);
  const named = bare.filter(({ weekday }) => weekday >= 0);
  // A mistyped weekday fails its own row, and does not stop the others from telling the year.
  const fitsMost = (year) =>
    named.filter((date) => fitsIn(inSeason(year, date), date)).length > named.length / 2;
  const year = theOnly(nearbyYears(now).filter(fitsMost)) ?? chosenYear ?? null;
  return { year, needsYear: !year, yearOf: (date) => year && inSeason(year, date) };
}

const theOnly = (items) => (items.length === 1 ? items[0] : null);

/** A season may run over New Year. Rows out of order start after their longest break. */
function firstDayOfSeason(days) {
  const stepsBack = days
    .slice(1)
    .map((day, index) => days[index] - day)
    .filter((step) => step > 0);
  const crossesNewYear = stepsBack.length === 1 && stepsBack[0] > HALF_A_YEAR;
  if (stepsBack.length === 0 || (crossesNewYear && days.at(-1) < days[0])) return days[0];

  const sorted = days.toSorted((a, b) => a - b);
  const breaks = sorted.map((day, index) => day - (sorted[index - 1] ?? sorted.at(-1) - 366 * DAY));
  return sorted[breaks.indexOf(Math.max(...breaks))];
}
