import { isOver } from '@family/common/legs';
import { MAX_RIDERS_PER_LEG } from '@family/common/limits';
import { conflict, invalid, notFound } from '../../errors.js';
import { findFamily } from '../../models/families.js';
import { listLegs } from '../../models/legs.js';
import {
  deleteStandingRiders,
  hasLegWithMoreRiders,
  insertStandingRiders,
  listStandingRiders,
  seatRider,
  unseatRiders,
} from '../../models/riders.js';
import { relative } from '../base/callers.js';
import { alertDrivers } from '../driving/driverAlerts.js';
import { firstName } from '../driving/riderViews.js';
import { changeCarpool } from './carpoolAccess.js';
import { assertNotOver, changeLeg } from './legs.js';

// Each family picks its own riders: for one leg, for both rides of an event, or for all coming legs.

const tooManyRiders = () =>
  conflict('TOO_MANY_RIDERS', `A leg can have at most ${MAX_RIDERS_PER_LEG} riders.`);

/** Puts a member on the carpool's coming legs whose columns equal `only`, and tells their drivers. */
async function addRider(ctx, caller, carpool, { memberId, shareName, only }) {
  const rider = await relative(ctx, caller, memberId);
  if (rider.role === 'child' && !shareName) {
    throw invalid(
      'shareName',
      "Agree that the other families will see this child's first name.",
      'NAME_AGREEMENT_NEEDED',
    );
  }
  const scope = { carpoolId: carpool.id, now: ctx.clock.now(), only };
  const seats = await seatRider(ctx.db, scope, memberId);
  if (seats.length > 0 && (await hasLegWithMoreRiders(ctx.db, scope, MAX_RIDERS_PER_LEG)))
    throw tooManyRiders();
  await alertDrivers(ctx, carpool, seats, await riderChange(ctx, caller, rider, 'added to'));
}

async function removeRider(ctx, caller, carpool, { memberId, ...scope }) {
  const rider = await relative(ctx, caller, memberId);
  const seats = await unseatRiders(ctx.db, { carpoolId: carpool.id, ...scope }, [memberId]);
  // Their driver would lose their stop, and their guardians the driver, while they are in the car.
  if (scope.now !== undefined && seats.some(({ mark }) => mark === 'aboard')) {
    const name = firstName(rider.displayName);
    throw conflict('RIDER_ABOARD', `${name} is in the car. Try again after the drop-off.`);
  }
  await alertDrivers(ctx, carpool, seats, await riderChange(ctx, caller, rider, 'taken off'));
}

// The alert gives the family too, since the driver may have two riders with that first name.
async function riderChange(ctx, caller, rider, verb) {
  const family = await findFamily(ctx.db, rider.familyId);
  const name = `${firstName(rider.displayName)} (${family.name})`;
  return {
    type: 'leg:riders',
    except: caller.memberId,
    aboutMemberId: rider.id,
    title: (rides) => `${name} was ${verb} ${rides} that you drive`,
  };
}

export function addLegRider(ctx, caller, legId, memberId, { shareName }) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    await addRider(ctx, caller, carpool, { memberId, shareName, only: { id: legId } });
    assertNotOver(ctx, leg);
  });
}

export function removeLegRider(ctx, caller, legId, memberId) {
  return changeLeg(ctx, caller, legId, (ctx, leg, carpool) => {
    // A family may also take its rider's name off a leg that is over.
    const now = isOver(leg, ctx.clock.now()) ? undefined : ctx.clock.now();
    return removeRider(ctx, caller, carpool, { memberId, now, only: { id: legId } });
  });
}

async function changeEventLegs(ctx, caller, eventId, change) {
  const legs = await listLegs(ctx.db, { 'legs.eventId': eventId });
  if (legs.length === 0) throw notFound();
  return changeCarpool(ctx, caller, legs[0].carpoolId, change, legs);
}

export function addEventRider(ctx, caller, eventId, memberId, { shareName }) {
  return changeEventLegs(ctx, caller, eventId, (ctx, carpool) =>
    addRider(ctx, caller, carpool, { memberId, shareName, only: { eventId } }),
  );
}

export function removeEventRider(ctx, caller, eventId, memberId) {
  return changeEventLegs(ctx, caller, eventId, (ctx, carpool) =>
    removeRider(ctx, caller, carpool, { memberId, now: ctx.clock.now(), only: { eventId } }),
  );
}

export function addStandingRider(ctx, caller, carpoolId, memberId, { shareName }) {
  return changeCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    await addRider(ctx, caller, carpool, { memberId, shareName });
    await insertStandingRiders(ctx.db, [{ carpoolId, riderMemberId: memberId }]);
    if ((await listStandingRiders(ctx.db, carpoolId)).length > MAX_RIDERS_PER_LEG)
      throw tooManyRiders();
  });
}

export function removeStandingRider(ctx, caller, carpoolId, memberId) {
  return changeCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    await removeRider(ctx, caller, carpool, { memberId, now: ctx.clock.now() });
    await deleteStandingRiders(ctx.db, carpoolId, [memberId]);
  });
}
