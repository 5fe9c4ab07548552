import { DAY } from '@family/common/time';
import { arrivalInNote, readArrival } from '../arrivals.js';
import { CANCELLED, judgeNote, judgeStatus, judgeTitle, strongest } from '../cancellations.js';
import { ALL_DAY, RowProblem, ifReadable, readEntries } from '../problems.js';
import { quote } from '../text.js';
import { findZone, ianaZone, toInstant } from '../zones.js';
import { cell } from './columns.js';
import { decideDayOrder, readDate, toParts } from './dates.js';
import { locationOf, titleOf } from './labels.js';
import { findRows } from './rows.js';
import {
  assertSameHalfIsMeant,
  readClock,
  readLength,
  splitDateAndTime,
  splitTimes,
} from './times.js';
import { decideYears } from './years.js';

const YES = /^(?:true|yes|y|1(?:[.,]0+)?|x|✓|✔|cancell?ed)$/i;
const NOT_GIVEN = /^(?:tb[acd]|n\/a|none|null|\?+|-+|0+(?::00)*)$/i;
const MIDNIGHT = /^(?:12:00(?::00)? ?am|0?0:00(?::00)?)$/i;

/** One entry for each row of a CSV file, and the day order and year that its dates were read in. */
export function readTable(text, { timeZone, now, dayOrder: chosenOrder, year: chosenYear }) {
  const rows = findRows(text).map((row) => ({ ...row, when: findWhen(row) }));
  const dayOrder = decideDayOrder(
    rows.flatMap(({ when }) => [when.startDate, when.endDate]),
    chosenOrder ?? orderInHeading(rows[0].columns),
    now,
  );
  const order = dayOrder?.order;
  const startDates = rows.map(({ when }) => when.startDate);
  const { yearOf, ...years } = decideYears(startDates, order, now, chosenYear);
  const toDay = (date) => readDate(date, { order, now, yearOf });
  const context = { timeZone, homeZone: ianaZone(timeZone), toDay };
  return { entries: rows.map((row) => toEntry(row, context)), dayOrder, ...years };
}

function toEntry(row, context) {
  const label = { row: row.row, ...titleOf(row), location: locationOf(row), key: cell(row, 'id') };
  const [entry] = readEntries(label, () => [readRow(row, context)]);
  // A row whose time cannot be read is still known to be on its day.
  entry.start ??= ifReadable(() =>
    toInstant(context.toDay(row.when.startDate) + DAY / 2, context.homeZone),
  );
  return row.fault ? entry : { ...entry, ...judge(row, label.title) };
}

/** Some sheets keep AM or PM in the next column. */
function timeCell(row, role) {
  const next = row.cells[row.columns[role]?.index + 1] ?? '';
  return /^[ap]\.?m\.?$/i.test(next) ? `${cell(row, role)} ${next}`.trim() : cell(row, role);
}

/** Some sheets keep the month, and perhaps the year, in columns of their own. */
function dateCell(row) {
  const [day, month, year] = ['date', 'month', 'year'].map((role) => cell(row, role));
  if (!month || !/^\d\d?$/.test(toParts(day).words)) return day;
  return year.length === 4 ? `${year} ${month} ${day}` : `${month} ${day} ${year}`.trim();
}

function orderInHeading({ date }) {
  return /\bdd?\W?mm?\b/i.test(date?.remark) && !/^y/i.test(date.remark)
    ? 'dayFirst'
    : 'monthFirst';
}

/** Dates and times come in columns of their own, together in one, or as a range. */
function findWhen(row) {
  const date = splitDateAndTime(dateCell(row), 'date');
  const start = splitDateAndTime(timeCell(row, 'start'), 'time');
  const endDate = splitDateAndTime(cell(row, 'endDate'), 'date');
  const end = splitDateAndTime(timeCell(row, 'end'), 'time');
  const startTimes = splitTimes(row.columns.start ? start.time : date.time);
  const datesCarryMidnight =
    row.columns.start && [date, endDate].every(({ time }) => MIDNIGHT.test(time));
  const endTimes = splitTimes(row.columns.end || datesCarryMidnight ? end.time : endDate.time);
  const startDate = start.date || date.date;
  return {
    startDate: startDate && `${weekdayOf(row, startDate)} ${startDate}`.trim(),
    startTime: startTimes.from,
    startZone: startTimes.zoneName,
    endDate: end.date || endDate.date,
    endTime: endTimes.to ? end.time : endTimes.from || startTimes.to,
    endZone: endTimes.zoneName,
  };
}

/** A column of weekdays helps to settle the day order, and catches a mistyped date. */
function weekdayOf(row, date) {
  const { words, weekday } = toParts(cell(row, 'weekday'));
  return weekday >= 0 && !words && toParts(date).weekday < 0 ? cell(row, 'weekday') : '';
}

function judge(row, title) {
  return strongest([
    judgeTitle(title),
    judgeStatus(cell(row, 'status')),
    YES.test(cell(row, 'cancelled')) && CANCELLED,
    ...row.cells.map(judgeNote),
  ]);
}

function readRow(row, context) {
  if (row.fault) throw new RowProblem(row.fault);
  const { columns, when } = row;
  if (YES.test(cell(row, 'allDay')) || /^all[ -]?day$/i.test(when.startTime)) {
    throw new RowProblem(ALL_DAY);
  }
  if (!when.startDate) throw missing('date', columns.date);
  const startDay = context.toDay(when.startDate);
  if (!when.startTime) throw missing('start time', columns.start);

  const zone = zoneOf(row, when.startZone || when.endZone, context);
  const start = toInstant(startDay + readClock(when.startTime), zone);
  return {
    start,
    end: endOf(row, { start, startDay, zone }, context),
    ...arrivalOf(row, start, zone),
  };
}

function endOf(row, { start, startDay, zone }, context) {
  const { columns, when } = row;
  if (!when.endTime || (NOT_GIVEN.test(when.endTime) && !MIDNIGHT.test(when.endTime))) {
    const length = cell(row, 'duration').replace(NOT_GIVEN, '');
    return length ? start + readLength(length, columns.duration.heading) : null;
  }
  const endWall = (when.endDate ? context.toDay(when.endDate) : startDay) + readClock(when.endTime);
  assertSameHalfIsMeant(when.startTime, when.endTime);
  return toInstant(endWall, when.endZone ? zoneOf(row, when.endZone, context) : zone);
}

function arrivalOf(row, start, zone) {
  const text = timeCell(row, 'arrival').normalize('NFKC');
  const isGiven = /\d|noon|hour/i.test(text);
  const arriveBy = isGiven
    ? readArrival(text, start, zone, row.columns.arrival.heading)
    : arrivalInNote(row.cells.join('\n'), start, zone);
  if (arriveBy) return { arriveBy };
  if (!isGiven) return {};
  return { doubt: `The arrival time ${quote(text)} does not fit its start, and is left out.` };
}

function missing(what, column) {
  return new RowProblem(`It has no ${what}${column ? '' : `: no column is headed “${what}”`}.`);
}

/** The zone named beside the time, in a column or in a heading; or else the carpool's. */
function zoneOf(row, nameBesideTime, { timeZone, homeZone }) {
  const name = nameBesideTime || cell(row, 'zone');
  if (!name) return findZone(row.columns.start?.remark ?? '', timeZone) ?? homeZone;
  const zone = findZone(name, timeZone);
  if (!zone) {
    throw new RowProblem(`The time zone ${quote(name)} is unknown. Write it like America/Chicago.`);
  }
  return zone;
}
