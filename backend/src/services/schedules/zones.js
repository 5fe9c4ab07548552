import { DAY, MINUTE } from '@family/common/time';
import { zoneOffset } from '../base/timeZones.js';

// A wall time is what a clock on the wall shows, kept as the milliseconds of that reading in UTC.
// A zone is a function from an instant to its offset in minutes. Neither uses the server's zone.

export const UTC = () => 0;

// People write "EST" in July too, so these mean the region's clock and not a fixed offset.
const NORTH_AMERICAN = [
  [/^(?:e[sd]?t|eastern)$/i, 'America/New_York'],
  [/^(?:c[sd]?t|central)$/i, 'America/Chicago'],
  [/^(?:m[sd]?t|mountain)$/i, 'America/Denver'],
  [/^(?:p[sd]?t|pacific)$/i, 'America/Los_Angeles'],
];

/** Asking the system for an offset is slow, so it is asked once a day except where the clocks change. */
export function ianaZone(name) {
  const atMidnight = new Map();
  function offsetOn(day) {
    if (!atMidnight.has(day)) atMidnight.set(day, zoneOffset(name, day * DAY));
    return atMidnight.get(day);
  }
  return (instant) => {
    const day = Math.floor(instant / DAY);
    return offsetOn(day) === offsetOn(day + 1) ? offsetOn(day) : zoneOffset(name, instant);
  };
}

/** The zone that a name such as America/Chicago, UTC-05:00 or CST stands for, or null. */
export function findZone(name, homeZoneName) {
  const offset = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i.exec(name);
  if (offset) {
    const [, sign, hours, minutes = 0] = offset;
    return () => Number(`${sign}1`) * (hours * 60 + Number(minutes));
  }
  if (/^(?:z|utc|gmt)$/i.test(name)) return UTC;
  // Arizona says MST and means it all year.
  if (homeZoneName === 'America/Phoenix' && /^mst$/i.test(name)) return ianaZone(homeZoneName);

  const region = name.replace(/(?: standard| daylight)? time(?: \(US & Canada\))?$/i, '');
  const ianaName = NORTH_AMERICAN.find(([pattern]) => pattern.test(region))?.[1] ?? name;
  const zone = /^[a-z_]+(?:\/[a-z_-]+)+$|^Etc\/GMT[+-]\d\d?$/i.test(ianaName)
    ? ianaZone(ianaName)
    : null;
  return zone && !Number.isNaN(zone(0)) ? zone : null;
}

export function toWall(instant, zone) {
  return instant + zone(instant) * MINUTE;
}

/** The number of the day that a zone's calendar shows at this instant. */
export function dayNumber(instant, zone) {
  return Math.floor(toWall(instant, zone) / DAY);
}

/** As RFC 5545 has it: a repeated time is the first, and a skipped one moves forward. */
export function toInstant(wall, zone) {
  const asBefore = wall - zone(wall - DAY) * MINUTE;
  if (toWall(asBefore, zone) === wall) return asBefore;
  const asAfter = wall - zone(wall + DAY) * MINUTE;
  return toWall(asAfter, zone) === wall ? asAfter : asBefore;
}
