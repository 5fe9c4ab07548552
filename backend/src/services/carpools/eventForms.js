import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '../../errors.js';
import { findEvent, listEvents } from '../../models/events.js';
import { listLegIds } from '../../models/legs.js';
import { idsOf } from '../base/groupBy.js';
import { digest } from '../schedules/text.js';
import { organizedCarpool, withOrganizedCarpool } from './carpoolAccess.js';
import { legsWithEvents } from './carpoolPages.js';
import { eventView } from './carpoolViews.js';
import {
  isSameLocation,
  isSamePoint,
  lookUpLocations,
  namesAPlace,
  pointColumns,
} from './destinations.js';
import { addEvents, changeEvents } from './events.js';
import { lastImportedVersion, rememberingSource } from './eventVersions.js';
import { assertEndIsToCome } from './legs.js';
import { repeatWeekly } from './repeats.js';

// What an organizer does to events by hand.

/**
 * The first event takes the app's `id`, so a request that is sent twice adds its events once. If the
 * form was corrected in between, its events are corrected too.
 */
export async function createEvents(ctx, caller, carpoolId, form) {
  const { id, repeat, point, ...typed } = form;
  const carpool = await organizedCarpool(ctx, caller, carpoolId);
  const times = repeat ? repeatWeekly(typed, repeat, carpool.timeZone) : [{}];
  const where = await findPoint(ctx, carpool, form);
  const shared = { carpoolId, seriesId: id, sourceKey: digest(form), ...typed, ...where };
  const events = times.map((time, index) => ({
    id: index ? randomUUID() : id,
    ...shared,
    ...time,
  }));
  const legs = await withOrganizedCarpool(ctx, caller, carpoolId, async (ctx) => {
    const series = () => listEvents(ctx.db, { carpoolId, seriesId: id });
    const earlier = await series();
    if (earlier.length === 0 && (await findEvent(ctx.db, id))) throw notFound();
    if (earlier[0]?.sourceKey !== shared.sourceKey) {
      assertEndIsToCome(ctx, 'end', events[0].end);
      await replaceSeries(ctx, caller, carpool, earlier, events);
    }
    return listLegIds(ctx.db, { eventIds: idsOf(await series()) });
  });
  return legsWithEvents(ctx, caller, carpool, legs);
}

/** Turns the `earlier` events into these in order, adds any more, and cancels any left over. */
async function replaceSeries(ctx, caller, carpool, earlier, events) {
  const { sourceKey } = events[0];
  const pairs = earlier.map((before, index) => {
    const cancelledAt = events[index] ? null : ctx.clock.now();
    return {
      before,
      after: { ...before, ...events[index], id: before.id, sourceKey, cancelledAt },
    };
  });
  await changeEvents(ctx, caller, carpool, pairs);
  await addEvents(ctx, carpool, events.slice(earlier.length));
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
      point === undefined ? isSameLocation(typed, event) : isSamePoint(point, event);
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
 * point keeps that one, and one at "TBD" gets none, unless it is the event named by `eventId`.
 */
export function answerLocation(ctx, caller, carpoolId, { location, point, eventId }) {
  const sharesAnswer = (event) => event.pointSource !== 'calendar' && namesAPlace(location);
  return withOrganizedCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    const where = pointColumns(carpool, point, 'organizer');
    const pairs = (await listEvents(ctx.db, { carpoolId }))
      .filter((event) => event.id === eventId || sharesAnswer(event))
      .filter((event) => isSameLocation(event, { location }))
      .map((before) => ({ before, after: { ...before, ...where } }));
    await changeEvents(ctx, caller, carpool, pairs);
  });
}
