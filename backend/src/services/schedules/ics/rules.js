import ical from 'node-ical';
import { MAX_SCHEDULE_EVENTS } from '@family/common/limits';
import { TOO_MANY_EVENTS } from '@family/common/schedules';
import { DAY, SECOND } from '@family/common/time';
import { RowProblem, assertWithinLimit, tooManyEvents } from '../problems.js';
import { quote } from '../text.js';
import { toWall } from '../zones.js';
import { readWallTime } from './times.js';

// How many periods to search. Left alone, the library spends seconds on a 30 February.
const MAX_PERIODS = { HOURLY: 4000, DAILY: 4000, WEEKLY: 2100, MONTHLY: 600, YEARLY: 100 };
const MAX_TIMES_A_DAY = 24;

/**
 * The wall times at which an RRULE repeats `start`, the first included. A rule with no end
 * of its own stops at the wall time `horizon`.
 */
export function expandRule(rule, start, horizon) {
  const parts = toParts(rule);
  if (repeatsWithinTheHour(parts)) {
    throw tooManyEvents(`An event here repeats every second or minute. ${TOO_MANY_EVENTS}`);
  }
  const { UNTIL, COUNT, ...pattern } = parts;
  if (!MAX_PERIODS[pattern.FREQ] || !/^(?:[1-9]\d*)?$/.test(COUNT ?? '')) throw unreadable(rule);
  // The library would move the 31st to the end of a shorter month, and keep it there.
  if (pattern.FREQ === 'MONTHLY' && !pattern.BYDAY) {
    pattern.BYMONTHDAY ??= new Date(start.wall).getUTCDate();
  }

  const last = UNTIL ? lastWallTime(UNTIL, start.zone) : COUNT ? Infinity : horizon;
  const wanted = Math.min(COUNT || Infinity, MAX_SCHEDULE_EVENTS + 1);
  const walls = search(rule, pattern, start.wall, (wall, found) => wall <= last && found < wanted);
  assertWithinLimit(walls.length);
  if (walls.length === 0) throw neverMatches();
  // The start counts as the first time even when the rule does not describe it (RFC 5545).
  return walls[0] === start.wall ? walls : [start.wall, ...walls].slice(0, wanted);
}

function toParts(rule) {
  const parts = rule.toUpperCase().replace(/\s/g, '').split(';');
  return Object.fromEntries(parts.map((part) => part.split('=')).filter(([, value]) => value));
}

function repeatsWithinTheHour({ FREQ, BYHOUR = '', BYMINUTE = '', BYSECOND = '' }) {
  const timesADay = [BYHOUR, BYMINUTE, BYSECOND].reduce((n, list) => n * list.split(',').length, 1);
  return FREQ === 'SECONDLY' || FREQ === 'MINUTELY' || timesADay > MAX_TIMES_A_DAY;
}

function lastWallTime(until, zone) {
  const { wall, suffix, isDate } = readWallTime(until);
  if (isDate) return wall + DAY - SECOND;
  return suffix ? toWall(wall, zone) : wall;
}

/** Wall times go in as UTC, so 5:30 PM stays 5:30 PM when the clocks change. */
function search(rule, pattern, startWall, isWanted) {
  const stamp = new Date(startWall).toISOString().replace(/[-:]|\.\d+/g, '');
  const text = Object.entries({ FREQ: pattern.FREQ, ...pattern, UNTIL: '29991231T000000Z' })
    .map((part) => part.join('='))
    .join(';');
  const walls = [];
  try {
    const { rrule } = ical.sync.parseICS(
      ['BEGIN:VEVENT', 'UID:rule', `DTSTART:${stamp}`, `RRULE:${text}`, 'END:VEVENT'].join('\n'),
    ).rule;
    // node-ical does not pass this option on to its rule library.
    rrule._rrule.maxIterations = MAX_PERIODS[pattern.FREQ];
    rrule.all((date) => isWanted(date.getTime(), walls.length) && walls.push(date.getTime()) > 0);
  } catch (error) {
    throw /^Maximum iterations/.test(error.message) && walls.length === 0
      ? neverMatches()
      : unreadable(rule);
  }
  return walls;
}

function neverMatches() {
  return new RowProblem('Its repeat rule never falls on any date.');
}

function unreadable(rule) {
  return new RowProblem(`Its repeat rule ${quote(rule)} cannot be followed.`);
}
