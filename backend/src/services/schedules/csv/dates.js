import { parse } from 'date-fns/parse';
import { DAY } from '@family/common/time';
import { RowProblem } from '../problems.js';
import { quote } from '../text.js';

const WEEKDAYS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const WEEKDAY =
  /\b(?:(?:sun|mon|tue|wed|thu|fri|sat)(?:s|r|rs|nes|ur)?(?:day)?|su|mo|tu|we|th|fr|sa)\b/i;
const ALL_NUMBERS = /^\d\d? \d\d?(?: \d\d| \d{4})?$/;
const NO_YEAR = /^(?:\d\d? \d\d?|[a-z]{3,9} \d\d?|\d\d? [a-z]{3,9})$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

// A date's shape picks its format, since date-fns would take "3" as a four-digit year.
const FORMATS = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^20\d{6}$/, 'yyyyMMdd'],
  [/^\d{4} [a-z]{3,} \d\d?$/, 'yyyy MMMM d'],
  [/^[a-z]{3,} \d\d? \d{4}$/, 'MMMM d yyyy'],
  [/^[a-z]{3,} \d\d? \d\d$/, 'MMMM d yy'],
  [/^\d\d? [a-z]{3,} \d{4}$/, 'd MMMM yyyy'],
  [/^\d\d? [a-z]{3,} \d\d$/, 'd MMMM yy'],
  [/^\d\d? \d\d? \d{4}$/, { monthFirst: 'M d yyyy', dayFirst: 'd M yyyy' }],
  [/^\d\d? \d\d? \d\d$/, { monthFirst: 'M d yy', dayFirst: 'd M yy' }],
];

/** "Tues., Sept. 7th, 2027" becomes the words "sep 7 2027" and weekday 2. */
export function toParts(text) {
  const words = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|\b(?:of|the)\b/g, '')
    .match(/\p{L}+|\d+/gu);
  return {
    words: (words ?? []).join(' ').replace(/\bsept\b/, 'sep'),
    weekday: WEEKDAYS.indexOf(WEEKDAY.exec(text)?.[0].slice(0, 2).toLowerCase()),
  };
}

export const hasNoYear = ({ words }) => NO_YEAR.test(words);

export const nearbyYears = (now) => [-1, 0, 1].map((step) => new Date(now).getUTCFullYear() + step);

/** Midnight as a wall time, or NaN. */
export function toDay(words, order, now) {
  // A spreadsheet writes its own day count when a cell has lost its date format.
  if (/^[4-6]\d{4}$/.test(words)) return SPREADSHEET_EPOCH + words * DAY;
  const format = FORMATS.find(([shape]) => shape.test(words))?.[1];
  if (!format) return NaN;
  const date = parse(words, format[order] ?? format, now);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

export function fits(day, weekday) {
  return !Number.isNaN(day) && (weekday < 0 || new Date(day).getUTCDay() === weekday);
}

/**
 * Decides once for a file what 03/04/2027 means: by most of the dates that can be read only one
 * way, or else by `fallback`. It gives null if no date is written like that.
 */
export function decideDayOrder(texts, fallback, now) {
  const dates = [...new Set(texts)].map(toParts).filter(({ words }) => ALL_NUMBERS.test(words));
  if (dates.length === 0) return null;
  const years = dates.some(hasNoYear) ? nearbyYears(now) : [null];
  const countFits = (order, year) =>
    dates.filter((date) => {
      const words = hasNoYear(date) ? `${date.words} ${year}` : date.words;
      return fits(toDay(words, order, now), date.weekday);
    }).length;
  const [monthFirst, dayFirst] = ['monthFirst', 'dayFirst'].map((order) =>
    Math.max(...years.map((year) => countFits(order, year))),
  );
  if (monthFirst === dayFirst) return { order: fallback, assumed: true };
  return { order: monthFirst > dayFirst ? 'monthFirst' : 'dayFirst', assumed: false };
}

/** The wall time of that date's midnight. */
export function readDate(text, { order, now, yearOf }) {
  const parts = toParts(text);
  const year = hasNoYear(parts) ? yearOf(parts) : '';
  if (year === null) throw new RowProblem(`The date ${quote(text)} has no year.`);

  const [words, weekday] = [`${parts.words} ${year}`.trim(), parts.weekday];
  const day = toDay(words, order, now);
  if (Number.isNaN(day)) {
    const reading = order === 'dayFirst' ? 'day first' : 'month first';
    throw new RowProblem(
      ALL_NUMBERS.test(words)
        ? `${quote(text)} is not a date when read ${reading}, as this file is.`
        : `${quote(text)} is not a date. Write it like 2027-03-14.`,
    );
  }
  if (!fits(day, weekday)) {
    throw new RowProblem(`In ${quote(text)}, the day of the week does not match the date.`);
  }
  // 27-03-02 may be year first, and would otherwise land quietly in 2002.
  if (!/\d{4}/.test(words) && Math.abs(day - now) > 3 * 365 * DAY) {
    throw new RowProblem(`The year in ${quote(text)} is unclear. Write all four digits.`);
  }
  return day;
}
