import { MAX_SCHEDULE_EVENTS } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { groupBy } from '../../base/groupBy.js';
import { arrivalInNote } from '../arrivals.js';
import { CANCELLED, judgeNote, judgeStatus, judgeTitle, strongest } from '../cancellations.js';
import {
  FileProblem,
  RowProblem,
  assertWithinLimit,
  ifReadable,
  readEntries,
} from '../problems.js';
import { toLocation, toTitle } from '../text.js';
import { UTC, dayNumber, ianaZone } from '../zones.js';
import { childrenOf, parseCalendars, propertiesOf, textOf } from './components.js';
import { findTimes, readLength, readStart } from './occurrences.js';
import { readTime } from './times.js';
import { zoneFinder } from './zones.js';

const REPLACED = { skip: 'A newer version of it is in the file.' };
const PAST_DATES = { skip: 'Its past dates are left out, as the file has too many.' };
const FAR_MS = 60 * DAY;
const POINT = /^(?:geo:)?([-+]?\d+(?:\.\d+)?) ?[;,] ?([-+]?\d+(?:\.\d+)?)$/i;

/** One entry for each time that an event happens. `row` counts the file's events from 1. */
export function readCalendar(text, { timeZone, now }) {
  const events = parseCalendars(text).flatMap((calendar) => eventsOf(calendar, timeZone));
  if (events.length === 0) throw new FileProblem('This calendar has no events in it.');
  assertWithinLimit(events.length);

  // Past repeats do not count toward the limit: they are offered only when there is room.
  const read = (withPast) => entriesOf(events, { now, withPast, homeZone: ianaZone(timeZone) });
  return { entries: ifReadable(() => read(true)) ?? read(false) };
}

function entriesOf(events, context) {
  const entries = [];
  const byUid = groupBy(events, 'uid');
  let roomForTraces = MAX_SCHEDULE_EVENTS;
  for (const [index, event] of events.entries()) {
    const relatives = event.uid ? byUid.get(event.uid) : [];
    const label = { row: index + 1, ...labelOf(event, relatives) };
    const found = readEntries(label, () => readEvent(event, relatives, context));
    if ((found[0]?.cancelled || found[0]?.failure) && roomForTraces > 0) {
      found[0].traces = tracesOf(event, relatives, context);
      roomForTraces -= found[0].traces.length;
    }
    entries.push(...found);
    assertWithinLimit(entries.length);
  }
  return entries;
}

/** A changed date may give only what differs from its series. */
function labelOf(event, relatives) {
  const series = (event.changes && relatives.find((other) => !other.changes)) || event;
  const { title, madeUpTitle } = event.madeUpTitle ? series : event;
  const isSamePlace = !event.component.properties.location || event.location === series.location;
  return {
    title,
    madeUpTitle,
    location: isSamePlace ? series.location : event.location,
    point: event.point ?? (isSamePlace ? series.point : undefined),
  };
}

function eventsOf(calendar, timeZone) {
  const zoneNamed = zoneFinder(calendar, timeZone);
  const [calendarZone, homeZone] = [textOf(calendar, 'WR-TIMEZONE'), ianaZone(timeZone)];
  const floatingZone = () => (calendarZone ? zoneNamed(calendarZone) : homeZone);
  const isCancellation = /^cancel$/i.test(textOf(calendar, 'method'));
  return childrenOf(calendar, 'VEVENT').map((component) => {
    const title = toTitle(textOf(component, 'summary'));
    return {
      component,
      title,
      madeUpTitle: textOf(component, 'summary') ? undefined : true,
      location: toLocation(textOf(component, 'location')),
      point: pointOf(component),
      uid: textOf(component, 'uid'),
      version: Number(textOf(component, 'sequence')) || 0,
      changes: propertiesOf(component, 'recurrence-id')[0],
      repeats: ['rrule', 'rdate'].some((name) => textOf(component, name)),
      judgement: strongest([
        isCancellation && CANCELLED,
        judgeStatus(textOf(component, 'status').slice(0, 200)),
        judgeTitle(title),
        ...['description', 'location'].map((name) => judgeNote(textOf(component, name))),
      ]),
      floatingZone,
      // A time with no zone follows its event's start, when that is known.
      timeOf: (property, start) =>
        readTime(property, zoneNamed, start ? () => start.zone : floatingZone),
    };
  });
}

/** Some feeds write 0;0 for a place that they do not know. */
function pointOf(component) {
  const text = textOf(component, 'geo') || textOf(component, 'APPLE-STRUCTURED-LOCATION');
  const [lat, lng] = POINT.exec(text)?.slice(1).map(Number) ?? [];
  return (lat || lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

function readEvent(event, relatives, context) {
  const { component, judgement } = event;
  if (component.isCutOff) throw new RowProblem('The file is cut off here. Download it again.');
  // Home-made feeds give different events one UID; only a higher SEQUENCE marks a new version.
  const isSameEvent = (other) => other.changes?.value === event.changes?.value;
  if (relatives.some((other) => other.version > event.version && isSameEvent(other))) {
    return [REPLACED];
  }
  const series = event.changes && relatives.findLast((other) => !other.changes);
  if (judgement === CANCELLED || series?.judgement === CANCELLED) return [CANCELLED];

  const start = readStart(event);
  if (series && !context.withPast && start.instant < context.now - DAY) return [];
  const length = readLength(event, start);
  const note = `${event.title}\n${textOf(component, 'description').slice(0, 2000)}`;
  const noteZone =
    start.zone === UTC ? (ifReadable(event.floatingZone) ?? context.homeZone) : start.zone;
  const isEndless = /^(?!.*(?:UNTIL|COUNT)=)./i.test(textOf(component, 'rrule'));
  const entries = timesOf(event, start, relatives, context).map(({ at, lasts = length }) => ({
    key: keyOf(event, at, context),
    start: at,
    // Calendar apps end an entry at its own start when nobody gave it a length.
    end: lasts ? at + lasts : null,
    arriveBy: arrivalInNote(note, at, noteZone) ?? undefined,
    isFarRepeat: isEndless && at > Math.max(context.now, start.instant) + FAR_MS,
    ...judgement,
  }));
  if (!context.withPast && event.repeats && start.instant < context.now) entries.push(PAST_DATES);
  if (entries.length === 0 && !relatives.some((other) => other.changes)) {
    return [{ skip: 'Every date of it is excluded.' }];
  }
  return entries;
}

function timesOf(event, start, relatives, context) {
  return event.changes ? [{ at: start.instant }] : findTimes(event, start, relatives, context);
}

/** The keys and starts of an event that is cancelled or failed, as far as they can be read. */
function tracesOf(event, relatives, context) {
  const coming = { ...context, withPast: false };
  const times = ifReadable(() => timesOf(event, readStart(event), relatives, coming)) ?? [{}];
  return times.map(({ at }) => ({ key: ifReadable(() => keyOf(event, at, context)), start: at }));
}

/** A repeat is known by the day it was first due on, which holds when its series gets a new time. */
function keyOf({ uid, changes, repeats, timeOf }, at, { homeZone }) {
  if (!uid || !(changes || (repeats && at))) return uid;
  const { instant, isDate } = changes ? timeOf(changes) : { instant: at };
  return `${uid} ${dayNumber(instant, isDate ? UTC : homeZone)}`;
}
