import { randomUUID } from 'node:crypto';
import { isOver } from '@family/common/legs';
import { MAX_LEGS_PER_CARPOOL } from '@family/common/limits';
import { conflict, invalid, notFound } from '../../errors.js';
import { findEvent } from '../../models/events.js';
import { countLegs, findLeg, insertLegs } from '../../models/legs.js';
import {
  assertOrganizer,
  joinedLeg,
  tellCarpoolChanged,
  withCarpoolLocked,
  withOrganizedCarpool,
} from './carpoolAccess.js';
import { legView } from './carpoolViews.js';
import { alertAffected } from './changeAlerts.js';
import { legChangeWords } from './changeWords.js';
import { lostLegsOf, rewriteLegs, wakeDrivers, withoutDriver } from './legChanges.js';
import { seatStandingRiders } from './standingSeats.js';

export async function assertRoomForLegs(ctx, carpool, count) {
  if ((await countLegs(ctx.db, carpool.id)) + count > MAX_LEGS_PER_CARPOOL)
    throw conflict('TOO_MANY_LEGS', `A carpool can have at most ${MAX_LEGS_PER_CARPOOL} rides.`);
}

/** A time that is typed in the past is a slip, and would vanish from the list once saved. */
export function assertEndIsToCome(ctx, field, end) {
  if (end <= ctx.clock.now())
    throw invalid(field, 'That ends in the past. Check the date and the time.', 'ENDS_IN_PAST');
}

/** Adds legs and gives them. Those to come get the standing riders. Hold the carpool's lock. */
export async function addLegs(ctx, carpool, windows) {
  const now = ctx.clock.now();
  const legs = windows.map((window) => ({
    id: window.id ?? randomUUID(),
    eventId: window.eventId ?? null,
    direction: window.direction,
    windowStart: window.windowStart,
    windowEnd: window.windowEnd,
    carpoolId: carpool.id,
    state: 'open',
    awaitsStandingRiders: Number(window.windowEnd > now),
  }));
  await insertLegs(ctx.db, legs);
  await seatStandingRiders(ctx, carpool.id);
  await tellCarpoolChanged(ctx, carpool.id, legs);
  return legs;
}

/** With an `id` from the app, a request that is sent twice adds one leg, with the later times. */
export function createLeg(ctx, caller, carpoolId, { id = randomUUID(), ...window }) {
  return withOrganizedCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    const earlier = await findLeg(ctx.db, id);
    if (earlier) {
      if (earlier.carpoolId !== carpoolId) throw notFound();
      if (!isOver(earlier, ctx.clock.now())) await moveLeg(ctx, caller, carpool, earlier, window);
    } else {
      assertEndIsToCome(ctx, 'windowEnd', window.windowEnd);
      await assertRoomForLegs(ctx, carpool, 1);
      await addLegs(ctx, carpool, [{ id, ...window }]);
    }
    return legView(ctx, caller, id);
  });
}

/** Runs a guardian's `change(ctx, leg, carpool)` under the carpool's lock, and gives the leg. */
export async function changeLeg(ctx, caller, legId, change) {
  const { leg } = await joinedLeg(ctx, caller, legId);
  return withCarpoolLocked(ctx, caller, leg.carpoolId, async (ctx, carpool) => {
    await change(ctx, await findLeg(ctx.db, legId), carpool);
    await tellCarpoolChanged(ctx, carpool.id, [leg]);
    return legView(ctx, caller, legId);
  });
}

export function assertNotOver(ctx, leg) {
  if (leg.state === 'cancelled') throw conflict('LEG_CANCELLED', 'This ride was cancelled.');
  if (isOver(leg, ctx.clock.now())) throw conflict('LEG_OVER', 'This ride is over.');
}

export function editLeg(ctx, caller, legId, window) {
  return changeLeg(ctx, caller, legId, (ctx, leg, carpool) => {
    assertOrganizer(caller, carpool);
    assertNotOver(ctx, leg);
    return moveLeg(ctx, caller, carpool, leg, window);
  });
}

async function moveLeg(ctx, caller, carpool, leg, window) {
  if (Object.entries(window).every(([column, value]) => leg[column] === value)) return;
  assertEndIsToCome(ctx, 'windowEnd', window.windowEnd);
  const after = withoutDriver({ ...leg, ...window }, 'open');
  await rewriteLeg(ctx, caller, carpool, { before: leg, after });
}

export function cancelLeg(ctx, caller, legId) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    assertOrganizer(caller, carpool);
    if (leg.state === 'cancelled') return;
    assertNotOver(ctx, leg);
    const after = withoutDriver(leg, 'cancelled');
    await rewriteLeg(ctx, caller, carpool, { before: leg, after });
  });
}

async function rewriteLeg(ctx, caller, carpool, change) {
  const { before, after } = change;
  const event = before.eventId && (await findEvent(ctx.db, before.eventId));
  await rewriteLegs(ctx, [change]);
  await wakeDrivers(ctx, [before]);
  const told = {
    words: legChangeWords(carpool, before, after, event?.title),
    legs: [before],
    lostLegs: lostLegsOf([change]),
    data: { legId: before.id },
  };
  await alertAffected(ctx, caller, carpool, [told]);
}
