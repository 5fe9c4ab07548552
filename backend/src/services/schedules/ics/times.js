import { RowProblem } from '../problems.js';
import { quote } from '../text.js';
import { UTC, toInstant } from '../zones.js';

const TIME =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?|Z)?$/i;

/** 20270302T173000Z as a wall time and what follows it. `isDate` means that it has no time. */
export function readWallTime(text) {
  const [, year, month, day, hour, minute = '00', second = '00', suffix] = TIME.exec(text) ?? [];
  const wall = Date.parse(`${year}-${month}-${day}T${hour ?? '00'}:${minute}:${second}Z`);
  // Date rolls 30 February over into March.
  const dayOfMonth = new Date(`${year}-${month}-${day}`).getUTCDate();
  if (Number.isNaN(wall) || dayOfMonth !== Number(day)) {
    throw new RowProblem(`${quote(text)} is not a date and time.`);
  }
  return { wall, suffix, isDate: hour === undefined };
}

/**
 * A date or time property. `zoneNamed` looks up its TZID, and `floatingZone` gives the zone
 * of a time that names none.
 */
export function readTime({ value, params }, zoneNamed, floatingZone) {
  // The parser cuts an unquoted TZID=(UTC-05:00) Eastern Time at its first colon.
  const cut = params.TZID && !TIME.test(value) ? value.lastIndexOf(':') : -1;
  const tzid = cut < 0 ? params.TZID : `${params.TZID}:${value.slice(0, cut)}`;
  const { wall, suffix, isDate } = readWallTime(value.slice(cut + 1));
  const zoneName = suffix ?? tzid;
  const zone = isDate ? UTC : zoneName ? zoneNamed(zoneName) : floatingZone();
  return { wall, zone, isDate, instant: toInstant(wall, zone) };
}
