import { DAY, HOUR, MINUTE } from '@family/common/time';
import { parseClock, parseLength, splitDateAndTime, splitTimes } from './csv/times.js';
import { toInstant, toWall } from './zones.js';

const EARLIEST_MS = 6 * HOUR;
const EARLY = / ?(?:early|earlier|before|prior|ahead)\b.*$/i;
const HOURS_IN_WORDS = /\b(half (?:an )?|an |one )hour\b/gi;
// These surround the time itself, as in "Arrive by 5:15 sharp".
const WORDS_AROUND = /^(?:(?:please|arrive|be there|by|at|least|no later than) |@ ?)+| sharp$/gi;

const BE_THERE =
  /\b(?:arriv(?:e|al)|be (?:there|at the \w+)|(?:report|call) time|report|warm[ -]?ups?)/;
const LEAD_IN = /(?: time| \(minutes\)| by| at| least| no later than|[ :@–-]|<\/\w+>){1,12}/;
const CLOCK = /\d\d?(?::\d\d)? ?[ap]\.?m\b|\d\d?:\d\d/;
const LENGTH = /(?:\d+(?:\.\d+)? ?(?:min|hour|hr)\w*\.? ?){1,2}/;
// "Warm-up: 10 minutes" says how long that takes, so a length has to say that it comes first.
const ARRIVALS_IN_NOTE = [
  `${BE_THERE.source}${LEAD_IN.source}(${CLOCK.source}|${LENGTH.source}(?:early|before|prior|ahead))`,
  `\\barrival${LEAD_IN.source}(${LENGTH.source}|(?<=\\(minutes\\): ?)\\d+)`,
].map((text) => new RegExp(text, 'i'));

/**
 * The time to be there by, from a time of day ("1:00 PM") or from how long before the start it is
 * ("45", "1 hour early"). It is null if the text is neither, or is not shortly before the start.
 * A bare number is minutes, unless the `heading` of its column says hours.
 */
export function readArrival(text, start, zone, heading = '') {
  const time = inFigures(text).replace(WORDS_AROUND, '').trim();
  const length = lengthBefore(/hours/i.test(heading) ? time.replace(/^[\d.]+$/, '$& h') : time);
  const readings = length === null ? clockReadings(time, start, zone) : [start - length];
  return readings.find((reading) => reading <= start && start - reading <= EARLIEST_MS) ?? null;
}

/** Team apps put "Arrival time: 1:00 PM" or "Arrive 30 minutes early" in a title or its notes. */
export function arrivalInNote(note, start, zone) {
  const found = ARRIVALS_IN_NOTE.map((pattern) => pattern.exec(inFigures(note))).find(Boolean);
  return found ? readArrival(found[1], start, zone) : null;
}

function inFigures(text) {
  return text.replace(HOURS_IN_WORDS, (_, amount) => (/half/i.test(amount) ? '30 min' : '60 min'));
}

function lengthBefore(text) {
  const amount = text.replace(EARLY, '').replace(/^-|[.,]0+$/g, '');
  // A larger number, such as 915, is a time of day.
  if (/^\d+$/.test(amount)) return amount * MINUTE <= EARLIEST_MS ? amount * MINUTE : null;
  const isLength = EARLY.test(text) || /^00?:|\d ?m|^[0-5](?:\.\d+)? ?h/i.test(amount);
  return isLength && amount ? parseLength(amount, '') : null;
}

// The start tells whether "1:00" is morning or afternoon.
function clockReadings(text, start, zone) {
  const clock = parseClock(splitTimes(splitDateAndTime(text, 'time').time).from);
  if (!clock) return [];
  const wall = Math.floor(toWall(start, zone) / DAY) * DAY + clock.ms;
  const shifts = clock.couldBeEither ? [0, DAY / 2, -DAY / 2] : [0, -DAY];
  return shifts.map((shift) => toInstant(wall + shift, zone));
}
