import { randomUUID } from 'node:crypto';
import { legsOfEvent } from '@family/common/legs';
import { toIso } from '@family/common/time';
import {
  insertEvents,
  insertScheduleImport,
  listEventStarts,
} from '../../models/scheduleImports.js';
import { assertOrganizer, changeCarpool, joinedCarpool } from '../carpools/carpoolAccess.js';
import { legViews } from '../carpools/carpoolViews.js';
import { addLegs } from '../carpools/legs.js';
import { FileProblem } from './problems.js';
import { duplicateKey } from './text.js';

async function knownEvents(ctx, carpoolId) {
  return new Set((await listEventStarts(ctx.db, carpoolId)).map(duplicateKey));
}

async function read(ctx, { bytes, url }, options) {
  if (bytes) return ctx.scheduleReader.read(bytes, options);
  return ctx.scheduleReader.read(await ctx.calendarFetcher.fetch(url), options).catch((error) => {
    if (error.code !== 'SCHEDULE_UNREADABLE') throw error;
    throw new FileProblem(
      `That link is not a calendar that can be read. ${error.message}`,
      'URL_NOT_CALENDAR',
    );
  });
}

export async function preparePreview(ctx, caller, carpoolId) {
  assertOrganizer(caller, await joinedCarpool(ctx, caller, carpoolId));
  await ctx.scheduleReader.warmUp();
}

/** Reads a file's `bytes` or a `url`, and writes nothing. */
export async function previewSchedule(ctx, caller, carpoolId, origin, answers) {
  const carpool = await joinedCarpool(ctx, caller, carpoolId);
  assertOrganizer(caller, carpool);
  const { timeZone } = carpool;
  const schedule = await read(ctx, origin, { ...answers, timeZone, now: ctx.clock.now() });

  const known = await knownEvents(ctx, carpoolId);
  const events = [];
  for (const { row, ...event } of schedule.events) {
    if (known.has(duplicateKey(event)))
      schedule.skipped.push({ row, title: event.title, reason: 'It is already in this carpool.' });
    else events.push({ ...event, start: toIso(event.start), end: toIso(event.end) });
  }
  return { ...schedule, events, timeZone };
}

/** Makes an Event and two Legs for each event that the carpool does not have, and gives the legs. */
export function importSchedule(ctx, caller, carpoolId, { source, events, rowsFailed }) {
  return changeCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    assertOrganizer(caller, carpool);
    const known = await knownEvents(ctx, carpoolId);
    const added = [];
    for (const event of events) {
      const key = duplicateKey(event);
      if (!known.has(key)) added.push({ ...event, id: randomUUID(), carpoolId });
      known.add(key);
    }
    if (added.length === 0) return [];

    await insertEvents(ctx.db, added);
    const windows = added.flatMap((event) =>
      legsOfEvent(event).map((leg) => ({ ...leg, eventId: event.id })),
    );
    const legIds = new Set(await addLegs(ctx, carpool, windows));
    await insertScheduleImport(ctx.db, {
      id: randomUUID(),
      carpoolId,
      source,
      rowsOk: added.length,
      rowsFailed,
      at: ctx.clock.now(),
    });
    return (await legViews(ctx, caller, { 'legs.carpoolId': carpoolId })).filter(({ id }) =>
      legIds.has(id),
    );
  });
}
