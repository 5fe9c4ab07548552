import { DAY, HOUR, MINUTE } from '@family/common/time';
import { parseClock, parseLength, splitDateAndTime, splitTimes } from './csv/times.js';
import { toInstant, toWall } from './zones.js';

const EARLIEST_MS = 6 * HOUR;
const EARLY = / ?(?:early|earlier|before|prior|ahead)\b.*$/i;
const CLOCK_IN_NOTE =
  /\b(?:arriv(?:e|al)|be there)(?: time| by| at)?:? +(\d\d?(?::\d\d)? ?[ap]\.?m\b|\d\d?:\d\d)/i;
const LENGTH_IN_NOTE =
  /\b(?:arriv(?:e|al)|be there)(?: time)?:? +(\d+ ?(?:min|hour|hr)\w* (?:early|before|prior))/i;

/**
 * The time to be there by, from a time of day ("1:00 PM") or from how long before the start it is
 * ("45", "1 hour early"). It is null if the text is neither, or is not shortly before the start.
 */
export function readArrival(text, start, zone) {
  const length = lengthBefore(text);
  const readings = length === null ? clockReadings(text, start, zone) : [start - length];
  return readings.find((time) => time <= start && start - time <= EARLIEST_MS) ?? null;
}

/** Team apps put "Arrival time: 1:00 PM" or "Arrive 30 minutes early" in a calendar entry's notes. */
export function arrivalInNote(note, start, zone) {
  const [, text] = CLOCK_IN_NOTE.exec(note) ?? LENGTH_IN_NOTE.exec(note) ?? [];
  return text ? readArrival(text, start, zone) : null;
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
