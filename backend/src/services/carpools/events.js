import { dueAt, isOver, legsOfEvent } from '@family/common/legs';
import { insertEvents, saveEventChanges } from '../../models/events.js';
import { listLegRows } from '../../models/legs.js';
import { groupBy } from '../base/groupBy.js';
import { tellCarpoolChanged } from './carpoolAccess.js';
import { alertAffected } from './changeAlerts.js';
import { eventChangeWords } from './changeWords.js';
import { lostLegsOf, rewriteLegs, wakeDrivers, withoutDriver } from './legChanges.js';
import { addLegs, assertRoomForLegs } from './legs.js';
import { seatStandingRiders } from './standingSeats.js';

// An event owns its two legs. This module creates, moves, cancels and restores it, whether the
// change comes from a form, a file or a link. Its callers hold the carpool's lock.

/** Stores these rows of `events` with their legs, and gives the legs. */
export async function addEvents(ctx, carpool, events) {
  if (events.length === 0) return [];
  const windows = events.flatMap((event) =>
    legsOfEvent(event).map((leg) => ({ eventId: event.id, ...leg })),
  );
  await assertRoomForLegs(ctx, carpool, windows.length);
  await insertEvents(ctx.db, events);
  return addLegs(ctx, carpool, windows);
}

/**
 * Stores each `{ before, after }` pair of an event's rows, brings its legs into line, and gives
 * each person affected one alert for the lot.
 */
export async function changeEvents(ctx, caller, carpool, pairs, reason) {
  if (pairs.length === 0) return;
  const now = ctx.clock.now();
  const legs = await listLegRows(ctx.db, { eventIds: pairs.map(({ before }) => before.id) });
  const legsByEvent = groupBy(legs, 'eventId');
  const [legChanges, news] = [[], []];
  const soonest = ({ before, after }) => Math.min(before.start, after.start);
  for (const pair of pairs.toSorted((a, b) => soonest(a) - soonest(b))) {
    const { id: eventId } = pair.before;
    const [changes, comingLegs] = [[], []];
    for (const before of legsByEvent.get(eventId)) {
      const after = followEvent(before, pair, now);
      if (after !== before) changes.push({ before, after });
      if (!isOver(before, now) || !isOver(after, now)) comingLegs.push(before);
    }
    legChanges.push(...changes);
    const words = comingLegs.length > 0 && eventChangeWords(carpool, pair.before, pair.after);
    if (words)
      news.push({ words, legs: comingLegs, lostLegs: lostLegsOf(changes), data: { eventId } });
  }

  await saveEventChanges(ctx.db, pairs);
  await rewriteLegs(ctx, legChanges);
  await seatStandingRiders(ctx, carpool.id);
  await alertAffected(ctx, caller, carpool, news, reason);
  // A driver who keeps a leg has saved its destination, which may have changed.
  await wakeDrivers(ctx, legs);
  await tellCarpoolChanged(ctx, carpool.id, legs);
}

/** What becomes of a leg when its event changes. It is the same object if nothing does. */
function followEvent(leg, { before, after }, now) {
  const moved = moveWithEvent(leg, before, after, now);
  if (after.cancelledAt !== null) {
    if (isOver(moved, now)) return moved;
    return { ...withoutDriver(moved, 'cancelled'), cancelledWithEvent: 1 };
  }
  return moved.cancelledWithEvent ? { ...moved, state: 'open', cancelledWithEvent: 0 } : moved;
}

function moveWithEvent(leg, before, after, now) {
  const shift = leg.direction === 'to' ? dueAt(after) - dueAt(before) : after.end - before.end;
  if (shift === 0) return leg;
  const moved = { ...leg, windowStart: leg.windowStart + shift, windowEnd: leg.windowEnd + shift };
  const isToCome = moved.windowEnd > now;
  // Riders who joined the carpool after this leg had ended were never put on it.
  const awaitsStandingRiders = leg.awaitsStandingRiders || Number(isToCome && leg.windowEnd <= now);
  if (leg.state === 'cancelled') return { ...moved, awaitsStandingRiders };

  // A delay does not call for another ride when the riders have already been driven there.
  const areThere = leg.driverMemberId && moved.windowStart < before.end;
  if (isOver(leg, now) && (!isToCome || areThere)) return { ...moved, state: 'done' };
  return { ...withoutDriver(moved, 'open'), awaitsStandingRiders };
}
