import { DAY } from '@family/common/time';
import { groupBy } from '../../base/groupBy.js';
import {
  CANCELLED,
  noteSaysCancelled,
  statusSaysCancelled,
  titleSaysCancelled,
} from '../cancellations.js';
import { readIsoDuration } from '../durations.js';
import { ALL_DAY, FileProblem, RowProblem, assertWithinLimit, readEntries } from '../problems.js';
import { quote, toLocation, toTitle } from '../text.js';
import { ianaZone, toInstant, toWall } from '../zones.js';
import { childrenOf, parseCalendars, propertiesOf, textOf } from './components.js';
import { expandRule } from './rules.js';
import { readTime } from './times.js';
import { zoneFinder } from './zones.js';

const REPLACED = { skip: 'A newer version of it is in the file.' };

/** One entry for each time that an event happens. `row` counts the file's events from 1. */
export function readCalendar(text, { timeZone, now }) {
  const events = parseCalendars(text).flatMap((calendar) => eventsOf(calendar, timeZone));
  if (events.length === 0) throw new FileProblem('This calendar has no events in it.');
  assertWithinLimit(events.length);

  const entries = [];
  const byUid = groupBy(events, 'uid');
  for (const [index, event] of events.entries()) {
    const label = { row: index + 1, title: event.title, location: event.location };
    const relatives = event.uid ? byUid.get(event.uid) : [];
    const series = event.changes ? relatives.find((other) => !other.changes) : null;
    // A changed date may give only what differs from its series.
    if (series && !textOf(event.component, 'summary')) label.title = series.title;
    if (series && !event.component.properties.location) label.location = series.location;
    entries.push(...readEntries(label, () => readEvent(event, relatives, now)));
    assertWithinLimit(entries.length);
  }
  return { entries };
}

function eventsOf(calendar, timeZone) {
  const zoneNamed = zoneFinder(calendar, timeZone);
  const calendarZone = textOf(calendar, 'WR-TIMEZONE');
  const floatingZone = () => (calendarZone ? zoneNamed(calendarZone) : ianaZone(timeZone));
  const isCancellation = /^cancel$/i.test(textOf(calendar, 'method'));
  return childrenOf(calendar, 'VEVENT').map((component) => {
    const title = toTitle(textOf(component, 'summary'));
    return {
      component,
      title,
      location: toLocation(textOf(component, 'location')),
      uid: textOf(component, 'uid'),
      version: Number(textOf(component, 'sequence')) || 0,
      changes: propertiesOf(component, 'recurrence-id')[0],
      isCancelled:
        isCancellation ||
        statusSaysCancelled(textOf(component, 'status')) ||
        titleSaysCancelled(title) ||
        ['description', 'location'].some((name) => noteSaysCancelled(textOf(component, name))),
      // A time with no zone follows its event's start, when that is known.
      timeOf: (property, start) =>
        readTime(property, zoneNamed, start ? () => start.zone : floatingZone),
    };
  });
}

function readEvent(event, relatives, now) {
  const { component } = event;
  if (component.isCutOff) throw new RowProblem('The file is cut off here. Download it again.');
  // Home-made feeds give different events one UID; only a higher SEQUENCE marks a new version.
  const isSameEvent = (other) => other.changes?.value === event.changes?.value;
  if (relatives.some((other) => other.version > event.version && isSameEvent(other))) {
    return [REPLACED];
  }
  const seriesIsOff = () => relatives.findLast((other) => !other.changes)?.isCancelled;
  if (event.isCancelled || (event.changes && seriesIsOff())) return [CANCELLED];

  const start = readStart(event);
  const length = readLength(event, start);
  const times = event.changes ? [{ at: start.instant }] : findTimes(event, start, relatives, now);
  if (times.length === 0 && !relatives.some((other) => other.changes)) {
    return [{ skip: 'Every date of it is excluded.' }];
  }
  return times.map(({ at, lasts = length }) => ({
    start: at,
    end: lasts === null ? null : at + lasts,
  }));
}

function readStart({ component, timeOf }) {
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

function readLength({ component, timeOf }, start) {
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
function findTimes(event, start, relatives, now) {
  const changes = relatives.flatMap((other) => other.changes ?? []);
  if (event.component.properties.exrule || changes.some(({ params }) => params.RANGE)) {
    throw new RowProblem('It repeats with a kind of exception that cannot be followed.');
  }

  const horizon = new Date(Math.max(toWall(now, start.zone), start.wall));
  horizon.setUTCFullYear(horizon.getUTCFullYear() + 1);
  const rules = propertiesOf(event.component, 'rrule').filter(({ value }) => value);
  const walls = rules.flatMap(({ value }) => expandRule(value, start, horizon.getTime()));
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
    ({ at }) => !goneInstants.has(at) && !goneDays.has(Math.floor(toWall(at, start.zone) / DAY)),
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
