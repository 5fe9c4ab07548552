import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '../../errors.js';
import { listEvents } from '../../models/events.js';
import { insertScheduleImport } from '../../models/scheduleImports.js';
import { groupBy, indexBy } from '../base/groupBy.js';
import { letCheckInsThrough } from '../base/work.js';
import { organizedCarpool, withOrganizedCarpool } from '../carpools/carpoolAccess.js';
import { legsWithEvents } from '../carpools/carpoolPages.js';
import { isSameLocation, lookUpLocations, pointColumns } from '../carpools/destinations.js';
import { addEvents, changeEvents } from '../carpools/events.js';
import { lastImportedVersion, rememberingSource, versionOf } from '../carpools/eventVersions.js';
import { duplicateKey } from './text.js';

const STALE = 'The carpool has changed since this preview. Read the schedule again.';

/** Applies the ticked part of a preview, all or nothing, and gives the new legs in parts. */
export async function importSchedule(ctx, caller, carpoolId, ticked) {
  const { source, events, changes, rowsFailed } = ticked;
  const carpool = await organizedCarpool(ctx, caller, carpoolId);
  const rows = [...events, ...changes.flatMap(({ after }) => after ?? [])];
  const locations = rows.filter(({ point }) => !point).map(({ location }) => location);
  const lookUp = await lookUpLocations(ctx, carpool, locations);
  const pointOf = ({ point, location }) =>
    point ? pointColumns(carpool, point, 'calendar') : lookUp(location);

  // Reading a large request and storing it are each slow, so no check-in waits for both.
  await letCheckInsThrough();
  const legs = await withOrganizedCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    const stored = indexBy(await listEvents(ctx.db, { carpoolId }), 'id');
    const pairs = [...indexBy(changes, 'eventId').values()].flatMap((change) => {
      const before = stored.get(change.eventId);
      if (!before) throw notFound();
      const after = applyChange(ctx, before, change, pointOf);
      stored.set(before.id, after);
      return Object.keys(after).some((name) => after[name] !== before[name])
        ? { before, after }
        : [];
    });
    const added = withoutDuplicates(events, [...stored.values()]).map((row) => ({
      id: randomUUID(),
      carpoolId,
      seriesId: null,
      sourceKey: row.key ?? null,
      ...eventColumns(row),
      ...pointOf(row),
    }));
    if (pairs.length + added.length === 0) return [];

    await changeEvents(ctx, caller, carpool, pairs);
    await insertScheduleImport(ctx.db, {
      id: randomUUID(),
      carpoolId,
      source,
      rowsOk: pairs.length + added.length,
      rowsFailed,
      at: ctx.clock.now(),
    });
    return addEvents(ctx, carpool, added);
  });
  legs.sort((a, b) => a.windowStart - b.windowStart);
  return (await legsWithEvents(ctx, caller, carpool, legs)).legs;
}

function eventColumns({ title, location, start, end, arriveBy }) {
  return { title, location, start, end, arriveBy };
}

function applyChange(ctx, event, { kind, before, after, inFile, restores }, pointOf) {
  const isAs = (version) =>
    Object.entries(eventColumns(version)).every(([column, value]) => event[column] === value);
  const isCancelling = kind === 'cancelled' || kind === 'missing';
  const isDone = isCancelling ? event.cancelledAt !== null : isAs(after);
  if (before && !isAs(before) && !isDone) throw conflict('PREVIEW_STALE', STALE);

  if (isCancelling) {
    const cancelled = { ...event, cancelledAt: event.cancelledAt ?? ctx.clock.now() };
    return rememberingSource(cancelled, { ...lastImportedVersion(event), cancelled: true });
  }
  const keepsPoint =
    isSameLocation(after, event) && (!after.point || event.pointSource === 'organizer');
  const changed = {
    ...event,
    ...eventColumns(after),
    ...(!keepsPoint && pointOf(after)),
    ...(restores && { cancelledAt: null, cancelReason: null }),
    sourceKey: after.key ?? event.sourceKey,
  };
  return rememberingSource(changed, versionOf(inFile ?? after, false));
}

/** Leaves out the rows that the carpool has, even if their events have been moved since. */
function withoutDuplicates(rows, storedEvents) {
  const known = new Set();
  const remember = (event) =>
    [false, true].forEach((madeUpTitle) =>
      known.add(duplicateKey({ ...eventColumns(event), madeUpTitle })),
    );
  const starts = new Set(rows.map(({ start }) => start));
  storedEvents
    .flatMap((event) => (event.sourceVersion ? [event, lastImportedVersion(event)] : event))
    .filter(({ start }) => starts.has(start))
    .forEach(remember);
  const byKey = groupBy(storedEvents, 'sourceKey');
  return withMadeUpTitlesMarked(rows).filter((row) => {
    const hasMoved = !row.isAnother && byKey.get(row.key)?.some(({ title }) => title === row.title);
    const isKnown = hasMoved || known.has(duplicateKey(row));
    known.add(duplicateKey(row));
    return !isKnown;
  });
}

// A caller may leave `madeUpTitle` out. A preview repeats a start and title only if it made that up.
function withMadeUpTitlesMarked(rows) {
  const labelled = rows.map((row) => ({
    row,
    label: duplicateKey({ start: row.start, title: row.title }),
  }));
  const byLabel = groupBy(labelled, 'label');
  return labelled.map(({ row, label }) =>
    byLabel.get(label).length > 1 ? { ...row, madeUpTitle: true } : row,
  );
}
