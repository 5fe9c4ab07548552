import { dueAt, isOver, legsOfEvent } from '@family/common/legs';
import { insertEvents, saveEventChanges } from '../../models/events.js';
import { listLegRows } from '../../models/legs.js';
import { groupBy } from '../base/groupBy.js';
import { tellCarpoolChanged } from './carpoolAccess.js';
import { alertAffected } from './changeAlerts.js';
import { eventChangeWords } from './changeWords.js';
import { lostLegsOf, rewriteLegs, withoutDriver } from './legChanges.js';
import { addLegs, assertRoomForLegs } from './legs.js';
import { seatStandingRiders } from './standingSeats.js';

// An event owns its two legs. This module creates, moves, cancels and restores it, whether the
// change comes from a form, a file or a link. Its callers hold the carpool's lock.

/** Stores these rows of `events` with their legs, and gives the legs. */
export async function addEvents(ctx, carpool, events) {
  const windows = events.flatMap((event) =>
    legsOfEvent(event).map((leg) => ({ ...leg, eventId: event.id })),
  );
  await assertRoomForLegs(ctx, carpool, windows.length);
  await insertEvents(
    ctx.db,
    events.map((event) => ({ ...event, carpoolId: carpool.id })),
  );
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
  const changes = pairs.map((pair) => {
    const outcomes = legsByEvent
      .get(pair.before.id)
      .map((leg) => ({ before: leg, after: followEvent(leg, pair, now) }));
    return {
      ...pair,
      legChanges: outcomes.filter(({ before, after }) => before !== after),
      legs: outcomes
        .filter(({ before, after }) => !isOver(before, now) || !isOver(after, now))
        .map(({ before }) => before),
    };
  });

  await saveEventChanges(ctx.db, pairs);
  await rewriteLegs(
    ctx,
    changes.flatMap(({ legChanges }) => legChanges),
  );
  await seatStandingRiders(ctx, carpool.id);
  await alertAffected(ctx, caller, carpool, worthTelling(carpool, changes), {
    type: 'schedule:changed',
    reason,
  });
  await tellCarpoolChanged(ctx, carpool.id, legs);
}

function worthTelling(carpool, changes) {
  const soonest = ({ before, after }) => Math.min(before.start, after.start);
  return changes
    .toSorted((a, b) => soonest(a) - soonest(b))
    .flatMap(({ before, after, legs, legChanges }) => {
      const words = legs.length > 0 && eventChangeWords(carpool, before, after);
      if (!words) return [];
      return { ...words, legs, lostLegs: lostLegsOf(legChanges), data: { eventId: before.id } };
    });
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
