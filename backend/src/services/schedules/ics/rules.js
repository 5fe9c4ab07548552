import { RRuleTemporal } from 'rrule-temporal';
import { MAX_SCHEDULE_EVENTS } from '@family/common/limits';
import { TOO_MANY_EVENTS } from '@family/common/schedules';
import { DAY, HOUR, SECOND } from '@family/common/time';
import { RowProblem, assertWithinLimit, tooManyEvents } from '../problems.js';
import { quote } from '../text.js';
import { toWall } from '../zones.js';
import { readWallTime } from './times.js';

// How many periods to search. Left alone, the library spends seconds on a 30 February.
const MAX_PERIODS = { HOURLY: 4000, DAILY: 4000, WEEKLY: 2100, MONTHLY: 600, YEARLY: 100 };
const PERIOD_MS = { HOURLY: HOUR, DAILY: DAY, WEEKLY: 7 * DAY };
const MAX_TIMES_A_DAY = 24;

/**
 * The wall times at which an RRULE repeats `start`, the first included. A rule with no end
 * of its own stops at the wall time `horizon`. Times before `since` are left out.
 */
export function expandRule(rule, start, horizon, since = -Infinity) {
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
  // A rule that is counted has to be followed from its start. Any other can skip whole intervals.
  const interval = PERIOD_MS[pattern.FREQ] * (pattern.INTERVAL ?? 1);
  const skipped = Math.max(0, Math.floor((since - start.wall) / interval) - 1) * interval || 0;
  const from = start.wall + (COUNT ? 0 : skipped);
  if (last < since) return [];

  // The start counts as the first time even when the rule does not describe it (RFC 5545).
  const walls = start.wall >= since ? [start.wall] : [];
  let [count, hasMatched] = [1, false];
  const periods = MAX_PERIODS[pattern.FREQ] + (COUNT && skipped ? skipped / interval : 0);
  const ranOut = search(rule, { pattern, from, periods }, (wall) => {
    if (wall > last) return false;
    hasMatched = true;
    if (wall === start.wall) return true;
    if (++count > (COUNT ?? Infinity)) return false;
    if (wall >= since) walls.push(wall);
    return walls.length <= MAX_SCHEDULE_EVENTS;
  });
  assertWithinLimit(walls.length);
  if (!hasMatched) throw neverMatches();
  if (ranOut) throw unreadable(rule);
  return walls;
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

/**
 * Calls `visit` with each wall time until it returns false, and says whether the periods ran out
 * first. Wall times go in as UTC, so 5:30 PM stays 5:30 PM when the clocks change.
 */
function search(rule, { pattern, from, periods }, visit) {
  const stamp = new Date(from).toISOString().replace(/[-:]|\.\d+/g, '');
  const text = Object.entries({ FREQ: pattern.FREQ, ...pattern, UNTIL: '29991231T000000Z' })
    .map((part) => part.join('='))
    .join(';');
  try {
    const options = { rruleString: `DTSTART:${stamp}\nRRULE:${text}`, maxIterations: periods };
    new RRuleTemporal(options).all((time) => visit(time.epochMilliseconds));
    return false;
  } catch (error) {
    if (/^Maximum iterations/.test(error.message)) return true;
    throw unreadable(rule);
  }
}

function neverMatches() {
  return new RowProblem('Its repeat rule never falls on any date.');
}

function unreadable(rule) {
  return new RowProblem(`Its repeat rule ${quote(rule)} cannot be followed.`);
}
