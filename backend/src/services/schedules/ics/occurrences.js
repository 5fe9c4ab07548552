import { DAY } from '@family/common/time';
import { readIsoDuration } from '../durations.js';
import { ALL_DAY, RowProblem } from '../problems.js';
import { quote } from '../text.js';
import { dayNumber, toInstant, toWall } from '../zones.js';
import { propertiesOf, textOf } from './components.js';
import { expandRule } from './rules.js';

export function readStart({ component, timeOf }) {
  const starts = propertiesOf(component, 'dtstart').filter(({ value }) => value);
  if (starts.length === 0) throw new RowProblem('It has no start time.');
  if (starts.some(({ value }) => value !== starts[0].value)) {
    throw new RowProblem('It has more than one start time.');
  }
  const start = timeOf(starts[0]);
  if (start.isDate || /^true$/i.test(textOf(component, 'MICROSOFT-CDO-ALLDAYEVENT'))) {
    throw new RowProblem(ALL_DAY);
  }
  return start;
}

export function readLength({ component, timeOf }, start) {
  const [endProperty] = propertiesOf(component, 'dtend');
  if (endProperty?.value) {
    const end = timeOf(endProperty, start);
    return end.isDate ? null : end.instant - start.instant;
  }
  const duration = textOf(component, 'duration');
  return duration ? readDuration(duration) : null;
}

function readDuration(text) {
  const length = readIsoDuration(text);
  if (length === null) throw new RowProblem(`${quote(text)} is not a length of time.`);
  return length;
}

/** The start, its repeats and its extra dates, less those excluded or changed by another event. */
export function findTimes(event, start, relatives, { now, withPast }) {
  const changes = relatives.flatMap((other) => other.changes ?? []);
  if (event.component.properties.exrule || changes.some(({ params }) => params.RANGE)) {
    throw new RowProblem('It repeats with a kind of exception that cannot be followed.');
  }

  const horizon = new Date(Math.max(toWall(now, start.zone), start.wall));
  horizon.setUTCFullYear(horizon.getUTCFullYear() + 1);
  const rules = propertiesOf(event.component, 'rrule').filter(({ value }) => value);
  const since = withPast ? -Infinity : dayNumber(now, start.zone) * DAY;
  const walls = rules.flatMap(({ value }) => expandRule(value, start, horizon.getTime(), since));
  const times = [
    ...(rules.length > 0 ? walls : [start.wall]).map((wall) => ({
      at: toInstant(wall, start.zone),
    })),
    ...listed(event, 'rdate').map((property) => readExtraDate(property, event, start)),
  ];

  const gone = [...listed(event, 'exdate'), ...changes].map((time) => event.timeOf(time, start));
  const goneInstants = new Set(gone.filter(({ isDate }) => !isDate).map(({ instant }) => instant));
  const goneDays = new Set(gone.filter(({ isDate }) => isDate).map(({ wall }) => wall / DAY));
  return [...new Map(times.map((time) => [time.at, time])).values()].filter(
    ({ at }) => !goneInstants.has(at) && !goneDays.has(dayNumber(at, start.zone)),
  );
}

function listed({ component }, name) {
  return propertiesOf(component, name).flatMap(({ value, params }) =>
    (value.match(/[^,]+/g) ?? []).map((item) => ({ value: item.trim(), params })),
  );
}

/** An RDATE is a time, a date that takes the event's own time, or a period with its own end. */
function readExtraDate({ value, params }, { timeOf }, start) {
  const [from, to] = value.split(/\/(?=P|\d{8})/i);
  const time = timeOf({ value: from, params }, start);
  const at = time.isDate ? toInstant(time.wall + (start.wall % DAY), start.zone) : time.instant;
  if (!to) return { at };
  const lasts = /^P/i.test(to)
    ? readDuration(to)
    : timeOf({ value: to, params }, start).instant - at;
  return { at, lasts };
}
