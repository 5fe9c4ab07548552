import {
  CANCELLED,
  noteSaysCancelled,
  statusSaysCancelled,
  titleSaysCancelled,
} from '../cancellations.js';
import { ALL_DAY, RowProblem, readEntries } from '../problems.js';
import { quote, toLocation, toTitle } from '../text.js';
import { findZone, ianaZone, toInstant } from '../zones.js';
import { decideDayOrder, readDate } from './dates.js';
import { findRows } from './rows.js';
import {
  assertSameHalfIsMeant,
  readClock,
  readLength,
  splitDateAndTime,
  splitTimes,
} from './times.js';

const YES = /^(?:true|yes|y|1(?:[.,]0+)?|x|✓|✔|cancell?ed)$/i;

/** One entry for each row of a CSV file, and the day order that its dates were read in. */
export function readTable(text, { timeZone, now, dayOrder: chosenOrder }) {
  const rows = findRows(text).map((row) => ({ ...row, when: findWhen(row) }));
  const dayOrder = decideDayOrder(
    rows.flatMap(({ when }) => [when.startDate, when.endDate]),
    chosenOrder ?? orderInHeading(rows[0].columns),
    now,
  );
  const context = { timeZone, toDay: (date) => readDate(date, dayOrder?.order, now) };
  const entries = rows.flatMap((row) => {
    const label = { row: row.row, title: titleOf(row), location: locationOf(row) };
    return readEntries(label, () => [readRow(row, label.title, context)]);
  });
  return { entries, dayOrder };
}

function cell({ cells, columns }, role) {
  return cells[columns[role]?.index] ?? '';
}

/** Some sheets keep AM or PM in the next column. */
function timeCell(row, role) {
  const next = row.cells[row.columns[role]?.index + 1] ?? '';
  return /^[ap]\.?m\.?$/i.test(next) ? `${cell(row, role)} ${next}`.trim() : cell(row, role);
}

function orderInHeading({ date }) {
  return /\bdd?\W?mm?\b/i.test(date?.remark) && !/^y/i.test(date.remark)
    ? 'dayFirst'
    : 'monthFirst';
}

/** Team apps leave a game's name empty and give the two sides in its place. */
function titleOf(row) {
  const [title, home, away, opponent, kind] = ['title', 'home', 'away', 'opponent', 'kind'].map(
    (role) => cell(row, role),
  );
  const sides = home && away ? `${home} vs ${away}` : opponent && `vs ${opponent}`;
  return toTitle(title || sides || kind);
}

function locationOf(row) {
  const role = cell(row, 'location') ? 'location' : 'address';
  return toLocation(row.rawCells[row.columns[role]?.index] ?? '');
}

/** Dates and times come in columns of their own, together in one, or as a range. */
function findWhen(row) {
  const date = splitDateAndTime(cell(row, 'date'), 'date');
  const start = splitDateAndTime(timeCell(row, 'start'), 'time');
  const endDate = splitDateAndTime(cell(row, 'endDate'), 'date');
  const end = splitDateAndTime(timeCell(row, 'end'), 'time');
  const startTimes = splitTimes(row.columns.start ? start.time : date.time);
  const endTimes = splitTimes(row.columns.end ? end.time : endDate.time);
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
  const isWeekday = /^(?:sun|mon|tue|wed|thu|fri|sat)(?:s|r|rs|nes|ur)?(?:day)?\.?$/i;
  return isWeekday.test(cell(row, 'weekday')) && !/^[a-z]/i.test(date) ? cell(row, 'weekday') : '';
}

function isCancelled(row, title) {
  return (
    titleSaysCancelled(title) ||
    statusSaysCancelled(cell(row, 'status')) ||
    YES.test(cell(row, 'cancelled')) ||
    row.cells.some(noteSaysCancelled)
  );
}

function readRow(row, title, { timeZone, toDay }) {
  if (row.fault) throw new RowProblem(row.fault);
  if (isCancelled(row, title)) return CANCELLED;

  const { columns, when } = row;
  if (YES.test(cell(row, 'allDay')) || /^all[ -]?day$/i.test(when.startTime)) {
    throw new RowProblem(ALL_DAY);
  }
  if (!when.startDate) throw missing('date', columns.date);
  const startDay = toDay(when.startDate);
  if (!when.startTime) throw missing('start time', columns.start);

  const zone = zoneOf(row, when.startZone || when.endZone, timeZone);
  const start = toInstant(startDay + readClock(when.startTime), zone);
  if (!when.endTime) {
    const length = cell(row, 'duration');
    return { start, end: length ? start + readLength(length, columns.duration.heading) : null };
  }

  const endWall = (when.endDate ? toDay(when.endDate) : startDay) + readClock(when.endTime);
  assertSameHalfIsMeant(when.startTime, when.endTime);
  const endZone = when.endZone ? zoneOf(row, when.endZone, timeZone) : zone;
  return { start, end: toInstant(endWall, endZone) };
}

function missing(what, column) {
  return new RowProblem(`It has no ${what}${column ? '' : `: no column is headed “${what}”`}.`);
}

/** The zone named beside the time, in a column or in a heading; or else the carpool's. */
function zoneOf(row, nameBesideTime, timeZone) {
  const name = nameBesideTime || cell(row, 'zone');
  if (!name) return findZone(row.columns.start?.remark ?? '', timeZone) ?? ianaZone(timeZone);
  const zone = findZone(name, timeZone);
  if (!zone) {
    throw new RowProblem(`The time zone ${quote(name)} is unknown. Write it like America/Chicago.`);
  }
  return zone;
}
