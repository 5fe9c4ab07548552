import { randomUUID } from 'node:crypto';
import { isOver, legStateAt } from '@family/common/legs';
import { MAX_LEGS_PER_CARPOOL } from '@family/common/limits';
import { conflict, forbidden } from '../../errors.js';
import { countLegs, findLeg, insertLegs, takeOpenLeg, updateLegRow } from '../../models/legs.js';
import { insertLegRiders, listRidersGuardianIds, listStandingRiders } from '../../models/riders.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { requestCheckIn } from '../base/announcements.js';
import {
  assertOrganizer,
  changeCarpool,
  joinedLeg,
  tellCarpoolChanged,
  withCarpoolLocked,
} from './carpoolAccess.js';
import { legView } from './carpoolViews.js';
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

/** Adds legs, those to come with the standing riders, and gives their ids. Hold the carpool's lock. */
export async function addLegs(ctx, carpool, windows) {
  if ((await countLegs(ctx.db, carpool.id)) + windows.length > MAX_LEGS_PER_CARPOOL) {
    throw conflict('TOO_MANY_LEGS', `A carpool can have at most ${MAX_LEGS_PER_CARPOOL} legs.`);
  }
  const legs = windows.map((window) => ({
    eventId: null,
    ...window,
    id: randomUUID(),
    carpoolId: carpool.id,
    state: 'open',
  }));
  const riders = await listStandingRiders(ctx.db, carpool.id);
  const coming = legs.filter((leg) => !isOver(leg, ctx.clock.now()));
  await insertLegs(ctx.db, legs);
  await insertLegRiders(
    ctx.db,
    coming.flatMap(({ id }) => riders.map(({ riderMemberId }) => ({ legId: id, riderMemberId }))),
  );
  return legs.map(({ id }) => id);
}

export function createLeg(ctx, caller, carpoolId, window) {
  return changeCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    assertOrganizer(caller, carpool);
    const [id] = await addLegs(ctx, carpool, [window]);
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

/** A new time releases the claim, so nobody can stretch the time during which a driver is seen. */
export function editLeg(ctx, caller, legId, window) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    assertOrganizer(caller, carpool);
    assertNotOver(ctx, leg);
    await updateLegRow(ctx.db, leg.id, window);
    if (window.windowStart !== leg.windowStart || window.windowEnd !== leg.windowEnd) {
      await reopenLeg(ctx, carpool, { ...leg, ...window }, 'moved');
    }
  });
}

export function cancelLeg(ctx, caller, legId) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    assertOrganizer(caller, carpool);
    if (leg.state === 'cancelled') return;
    assertNotOver(ctx, leg);
    await reopenLeg(ctx, carpool, leg, 'cancelled');
  });
}
