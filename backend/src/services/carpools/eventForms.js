import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '../../errors.js';
import { findEvent, listEvents } from '../../models/events.js';
import { listLegIds } from '../../models/legs.js';
import { wordsOf } from '../schedules/text.js';
import { organizedCarpool, withOrganizedCarpool } from './carpoolAccess.js';
import { legsWithEvents } from './carpoolPages.js';
import { eventView } from './carpoolViews.js';
import { lookUpLocations, pointColumns } from './destinations.js';
import { addEvents, changeEvents } from './events.js';
import { lastImportedVersion, rememberingSource } from './eventVersions.js';
import { assertEndIsToCome } from './legs.js';
import { repeatWeekly } from './repeats.js';

// What an organizer does to events by hand.

/** The first event takes the app's `id`, so a request that is sent twice adds its events once. */
export async function createEvents(ctx, caller, carpoolId, { id, repeat, point, ...typed }) {
  const carpool = await organizedCarpool(ctx, caller, carpoolId);
  const times = repeat ? repeatWeekly(typed, repeat, carpool.timeZone) : [{}];
  const where = await findPoint(ctx, carpool, { point, location: typed.location });
  const legs = await withOrganizedCarpool(ctx, caller, carpoolId, async (ctx) => {
    const earlier = await findEvent(ctx.db, id);
    if (earlier) return legsOfSeries(ctx, carpoolId, id);
    assertEndIsToCome(ctx, 'end', times[0].end ?? typed.end);
    const events = times.map((time, index) => ({
      ...typed,
      ...time,
      ...where,
      id: index === 0 ? id : randomUUID(),
      seriesId: id,
    }));
    return addEvents(ctx, carpool, events);
  });
  return legsWithEvents(ctx, caller, carpool, legs);
}

async function legsOfSeries(ctx, carpoolId, seriesId) {
  const events = await listEvents(ctx.db, { carpoolId, seriesId });
  if (events.length === 0) throw notFound();
  return listLegIds(ctx.db, { eventIds: events.map(({ id }) => id) });
}

async function findPoint(ctx, carpool, { point, location }) {
  if (point) return pointColumns(carpool, point, 'organizer');
  return (await lookUpLocations(ctx, carpool, [location]))(location);
}

async function carpoolOfEvent(ctx, caller, eventId) {
  const event = await findEvent(ctx.db, eventId);
  if (!event) throw notFound();
  return organizedCarpool(ctx, caller, event.carpoolId);
}

/** Gives an event the columns that `change(ctx, event)` returns, and gives its view. */
function changeByHand(ctx, caller, { carpoolId, eventId, reason }, change) {
  return withOrganizedCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    const before = await findEvent(ctx.db, eventId);
    const changed = { ...before, ...(await change(ctx, before)) };
    const after = rememberingSource(changed, lastImportedVersion(before));
    await changeEvents(ctx, caller, carpool, [{ before, after }], reason);
    return eventView(carpool, after);
  });
}

/** When `point` is left out, the event keeps its point for as long as it keeps its location. */
export async function editEvent(ctx, caller, eventId, { point, reason, ...typed }) {
  const carpool = await carpoolOfEvent(ctx, caller, eventId);
  const where = await findPoint(ctx, carpool, { point, location: typed.location });
  return changeByHand(ctx, caller, { carpoolId: carpool.id, eventId, reason }, (ctx, event) => {
    if (typed.end !== event.end) assertEndIsToCome(ctx, 'end', typed.end);
    const keepsPoint =
      point === undefined
        ? wordsOf(typed.location) === wordsOf(event.location)
        : point?.lat === event.lat && point.lng === event.lng;
    return keepsPoint ? typed : { ...typed, ...where };
  });
}

export async function setEventCancelled(ctx, caller, eventId, isCancelled, { reason }) {
  const { id: carpoolId } = await carpoolOfEvent(ctx, caller, eventId);
  return changeByHand(ctx, caller, { carpoolId, eventId, reason }, async (ctx, event) => {
    if (isCancelled === (event.cancelledAt !== null)) return {};
    const now = ctx.clock.now();
    if (!isCancelled) return { cancelledAt: null, cancelReason: null };
    if ((await listLegIds(ctx.db, { eventId, endingAfter: now })).length === 0)
      throw conflict('EVENT_OVER', 'This event is over.');
    return { cancelledAt: now, cancelReason: reason || null };
  });
}

/**
 * Gives the organizer's point to every event at this location. An event whose calendar gave it a
 * point keeps that one, unless it is the event named by `eventId`.
 */
export function answerLocation(ctx, caller, carpoolId, { location, point, eventId }) {
  const key = wordsOf(location);
  return withOrganizedCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    const where = pointColumns(carpool, point, 'organizer');
    const pairs = (await listEvents(ctx.db, { carpoolId }))
      .filter((event) => event.pointSource !== 'calendar' || event.id === eventId)
      .filter((event) => wordsOf(event.location) === key)
      .map((before) => ({ before, after: { ...before, ...where } }));
    await changeEvents(ctx, caller, carpool, pairs);
  });
}
