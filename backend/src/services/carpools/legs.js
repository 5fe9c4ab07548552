import { randomUUID } from 'node:crypto';
import { isOver, legStateAt } from '@family/common/legs';
import { MAX_LEGS_PER_CARPOOL } from '@family/common/limits';
import { conflict, forbidden, invalid, notFound } from '../../errors.js';
import { findEvent } from '../../models/events.js';
import { countLegs, findLeg, insertLegs, takeOpenLeg, updateLegRow } from '../../models/legs.js';
import { listRidersGuardianIds } from '../../models/riders.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { requestCheckIn } from '../base/announcements.js';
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
import { lostLegsOf, rewriteLegs, withoutDriver } from './legChanges.js';
import { seatStandingRiders } from './standingSeats.js';
import { announceModes } from '../location/trackingModes.js';

const CHANGE_TITLES = {
  released: 'A ride needs a driver',
  moved: 'A ride has a new time, and needs a driver',
  cancelled: 'A ride was cancelled',
};
const LEG_TIME = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

export async function assertRoomForLegs(ctx, carpool, count) {
  if ((await countLegs(ctx.db, carpool.id)) + count > MAX_LEGS_PER_CARPOOL)
    throw conflict('TOO_MANY_LEGS', `A carpool can have at most ${MAX_LEGS_PER_CARPOOL} legs.`);
}

/** A time that is typed in the past is a slip, and would vanish from the list once saved. */
export function assertEndIsToCome(ctx, field, end) {
  if (end <= ctx.clock.now())
    throw invalid(field, 'That ends in the past. Check the date and the time.', 'ENDS_IN_PAST');
}

/** Adds legs and gives them. Those to come get the standing riders. Hold the carpool's lock. */
export async function addLegs(ctx, carpool, windows) {
  const now = ctx.clock.now();
  const legs = windows.map(({ id = randomUUID(), eventId = null, ...window }) => ({
    ...window,
    id,
    eventId,
    carpoolId: carpool.id,
    state: 'open',
    awaitsStandingRiders: Number(window.windowEnd > now),
  }));
  await insertLegs(ctx.db, legs);
  await seatStandingRiders(ctx, carpool.id);
  await tellCarpoolChanged(ctx, carpool.id, legs);
  return legs;
}

/** With an `id` from the app, a request that is sent twice adds one leg. */
export function createLeg(ctx, caller, carpoolId, { id = randomUUID(), ...window }) {
  return withOrganizedCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    const earlier = await findLeg(ctx.db, id);
    if (earlier && earlier.carpoolId !== carpoolId) throw notFound();
    if (!earlier) {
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
  if (leg.state === 'cancelled') throw conflict('LEG_CANCELLED', 'This leg was cancelled.');
  if (isOver(leg, ctx.clock.now())) throw conflict('LEG_OVER', 'This leg is over.');
}

function assertDriver(caller, leg) {
  if (leg.driverMemberId !== caller.memberId)
    throw forbidden("Only this leg's driver can do this.");
}

async function wakeDriver(ctx, memberId) {
  await announceModes(ctx, [memberId]);
  await requestCheckIn(ctx, [memberId]);
}

// It names nobody, so it outlives a driver who is being erased.
async function alertAbout(ctx, carpool, leg, change) {
  const readers = new Set([leg.driverMemberId, ...(await listRidersGuardianIds(ctx.db, leg.id))]);
  const time = new Date(leg.windowStart).toLocaleString('en-US', {
    ...LEG_TIME,
    timeZone: carpool.timeZone,
  });
  await raiseAlerts(
    ctx,
    [...readers].filter(Boolean).map((memberId) => ({
      memberId,
      title: CHANGE_TITLES[change],
      body: `${carpool.name}: ${leg.direction === 'to' ? 'the ride there' : 'the ride home'}, ${time}.`,
      data: { type: `leg:${change}`, carpoolId: carpool.id, legId: leg.id },
    })),
  );
}

/** Takes a leg from its driver, if it has one, and alerts those who were counting on it. */
export async function reopenLeg(ctx, carpool, leg, change) {
  await updateLegRow(ctx.db, leg.id, {
    driverMemberId: null,
    state: change === 'cancelled' ? 'cancelled' : 'open',
  });
  await alertAbout(ctx, carpool, leg, change);
  if (leg.driverMemberId) await wakeDriver(ctx, leg.driverMemberId);
}

export function claimLeg(ctx, caller, legId, shown) {
  return changeLeg(ctx, caller, legId, async (ctx, leg) => {
    assertNotOver(ctx, leg);
    if (leg.driverMemberId === caller.memberId) return;
    const hasMoved = Object.entries(shown).some(([column, time]) => leg[column] !== time);
    if (hasMoved && !leg.driverMemberId)
      throw conflict('LEG_MOVED', "This leg's time has changed. Look at it again.");
    if (!(await takeOpenLeg(ctx.db, leg.id, caller.memberId)))
      throw conflict('LEG_TAKEN', 'Someone else took this leg');
    await wakeDriver(ctx, caller.memberId);
  });
}

export function releaseLeg(ctx, caller, legId) {
  return changeLeg(ctx, caller, legId, (ctx, leg, carpool) => {
    assertDriver(caller, leg);
    assertNotOver(ctx, leg);
    if (ctx.clock.now() >= leg.windowStart)
      throw conflict('LEG_STARTED', 'This leg has started, so it cannot be released.');
    return reopenLeg(ctx, carpool, leg, 'released');
  });
}

export function finishLeg(ctx, caller, legId) {
  return changeLeg(ctx, caller, legId, async (ctx, leg) => {
    assertDriver(caller, leg);
    if (legStateAt(leg, ctx.clock.now()) === 'claimed')
      throw conflict('LEG_NOT_STARTED', 'This leg has not started. Release it instead.');
    await updateLegRow(ctx.db, leg.id, { state: 'done' });
    await wakeDriver(ctx, caller.memberId);
  });
}

export function editLeg(ctx, caller, legId, window) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    assertOrganizer(caller, carpool);
    assertNotOver(ctx, leg);
    assertEndIsToCome(ctx, 'windowEnd', window.windowEnd);
    if (Object.entries(window).every(([column, value]) => leg[column] === value)) return;
    const after = withoutDriver({ ...leg, ...window }, 'open');
    await rewriteLeg(ctx, caller, carpool, { before: leg, after }, 'leg:moved');
  });
}

export function cancelLeg(ctx, caller, legId) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    assertOrganizer(caller, carpool);
    if (leg.state === 'cancelled') return;
    assertNotOver(ctx, leg);
    const after = withoutDriver(leg, 'cancelled');
    await rewriteLeg(ctx, caller, carpool, { before: leg, after }, 'leg:cancelled');
  });
}

async function rewriteLeg(ctx, caller, carpool, change, type) {
  const { before, after } = change;
  const event = before.eventId && (await findEvent(ctx.db, before.eventId));
  await rewriteLegs(ctx, [change]);
  const told = {
    ...legChangeWords(carpool, before, after, event?.title),
    legs: [before],
    lostLegs: lostLegsOf([change]),
    data: { legId: before.id },
  };
  await alertAffected(ctx, caller, carpool, [told], { type });
}
