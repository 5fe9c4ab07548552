import { isDeepStrictEqual } from 'node:util';
import { toIso } from '@family/common/time';
import {
  currentVersion,
  isImported,
  lastImportedVersion,
  versionOf,
} from '../carpools/eventVersions.js';
import { matchEvents } from './matchEvents.js';
import { digest } from './text.js';

const DOUBTS = {
  missing: 'It is not in this schedule. It may have come from another one.',
  unlike: 'Its title and its day are both different, so it may be another event.',
  addedByHand: 'It was added by hand in this carpool, and this would change it.',
  byHand: 'It was set by hand in this carpool, and this would undo that.',
};

/**
 * The preview of a schedule that has been read: what is new to the carpool, and what would change.
 * `differences` has a digest of each thing in it that a followed link should tell the organizer of.
 */
export function compareSchedule(schedule, storedEvents, { timeZone, now }) {
  const { events: rows, traces, ...read } = schedule;
  const { matches, missing } = matchEvents(schedule, storedEvents, { timeZone, now });
  const skipped = [...read.skipped];
  const changes = missing
    .filter((event) => event.cancelledAt === null)
    .map((event) => changeTo(event, 'missing', { doubt: DOUBTS.missing }));
  for (const [row, match] of matches) {
    const change = row.cancelled ? cancellationOf(match) : row.end && editOf(row, match);
    if (change) changes.push(change);
    else if (row.end) skipped.push({ row: row.row, title: row.title, reason: whyUnchanged(match) });
  }
  changes.sort((a, b) => Date.parse(a.before.start) - Date.parse(b.before.start));

  const newRows = rows.filter((row) => !matches.has(row));
  const isToCome = (version) => Date.parse(version?.end) > now;
  const differences = [
    // An endless rule gains a date at its far end every week, which is no change by anyone.
    ...newRows.filter((row) => row.end > now && !row.isFarRepeat).map(versionView),
    ...changes
      .filter(
        ({ doubt, before, after }) => doubt !== DOUBTS.byHand && [before, after].some(isToCome),
      )
      .map(({ eventId, kind, inFile, after }) => [eventId, inFile ?? after ?? kind]),
    ...traces
      .filter((trace) => !trace.cancelled && (matches.get(trace)?.event.start ?? trace.start) > now)
      .map(({ title, start }) => [title, start]),
  ];
  return {
    preview: { ...read, events: newRows.map(rowView), skipped, changes, timeZone },
    differences: differences.map(digest),
    version: digest([rows, traces]),
  };
}

function whyUnchanged({ event }) {
  return event.cancelledAt === null
    ? 'It is already in this carpool.'
    : 'It was cancelled in this carpool.';
}

function versionView({ title, location, start, end, arriveBy }) {
  return {
    title,
    location,
    start: toIso(start),
    end: toIso(end),
    arriveBy: arriveBy ? toIso(arriveBy) : undefined,
  };
}

function rowView(row) {
  const { key, point, madeUpTitle, doubt } = row;
  return { ...versionView(row), key, point, madeUpTitle, doubt };
}

function changeTo(event, kind, details) {
  return { eventId: event.id, kind, before: versionView(event), ...details };
}

function cancellationOf({ event, isUnlike }) {
  if (event.cancelledAt !== null) return null;
  const wasRestoredByHand = lastImportedVersion(event).cancelled;
  const doubt = isUnlike ? DOUBTS.unlike : wasRestoredByHand ? DOUBTS.byHand : undefined;
  return changeTo(event, 'cancelled', { doubt });
}

function editOf(row, { event, isUnlike }) {
  const [current, last, inFile] = [
    currentVersion(event),
    lastImportedVersion(event),
    versionOf(row, false),
  ];
  const hasNewPoint =
    row.point &&
    event.pointSource !== 'organizer' &&
    (row.point.lat !== event.lat || row.point.lng !== event.lng);
  const merged = merge(current, last, inFile);
  const isFromSource = isImported(event) && (hasNewPoint || !isDeepStrictEqual(merged, current));
  const after = isFromSource ? merged : inFile;
  if (!isFromSource && (current.cancelled || isDeepStrictEqual(after, current))) return null;

  const hasMoved = ['start', 'end', 'arriveBy'].some((time) => after[time] !== current[time]);
  const ownDoubt = isImported(event) ? DOUBTS.byHand : DOUBTS.addedByHand;
  return changeTo(event, hasMoved ? 'moved' : 'edited', {
    after: {
      ...versionView(after),
      key: row.key,
      point: after.location === row.location ? row.point : undefined,
    },
    inFile: isDeepStrictEqual(after, inFile) ? undefined : versionView(inFile),
    restores: (current.cancelled && !after.cancelled) || undefined,
    doubt: isUnlike ? DOUBTS.unlike : isFromSource ? row.doubt : ownDoubt,
  });
}

/** Takes what the source has changed since `last`, and keeps what was changed by hand. */
function merge(current, last, inFile) {
  const newest = (field) => (inFile[field] === last[field] ? current : inFile)[field];
  const { start, end } = inFile.start !== last.start || inFile.end !== last.end ? inFile : current;
  const earlyBy = (version) => version.arriveBy && version.start - version.arriveBy;
  const early = earlyBy(earlyBy(inFile) === earlyBy(last) ? current : inFile);
  const arriveBy = early === null ? null : start - early;
  return versionOf(
    { title: newest('title'), location: newest('location'), start, end, arriveBy },
    // An event that was called off by hand is back on when its source gives it a new start.
    newest('cancelled') && start === current.start,
  );
}
