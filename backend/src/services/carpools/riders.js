import { MAX_RIDERS_PER_LEG } from '@family/common/limits';
import { conflict, invalid, notFound } from '../../errors.js';
import { findFamily } from '../../models/families.js';
import { listLegRows } from '../../models/legs.js';
import {
  deleteStandingRiders,
  insertStandingRiders,
  listStandingRiders,
} from '../../models/riders.js';
import {
  hasFullLeg,
  isAboardAny,
  seatRider,
  SEATS_AT_ONCE,
  unseatRiders,
} from '../../models/seats.js';
import { relative } from '../base/callers.js';
import { UNFINISHED } from '../base/work.js';
import { alertDrivers } from '../driving/driverAlerts.js';
import { firstName } from '../driving/riderViews.js';
import { changeCarpool, changeCarpoolInSteps } from './carpoolAccess.js';
import { assertNotOver, changeLeg } from './legs.js';

// Each family picks its own riders: for one leg, for both rides of an event, or for all coming
// legs. A `scope` says which, as models/seats.js describes.

const tooManyRiders = () =>
  conflict('TOO_MANY_RIDERS', `A ride can have at most ${MAX_RIDERS_PER_LEG} riders.`);

/**
 * Gives the `step(ctx, carpool, scope)` that adds a rider. It is `UNFINISHED` until it has reached
 * every leg of a long season, and then tells each driver once.
 */
function adding(caller, memberId, { shareName }) {
  return riderChange(caller, memberId, 'added to', async (ctx, scope, rider) => {
    if (rider.role === 'child' && !shareName) {
      throw invalid(
        'shareName',
        "Agree that the other families will see this child's first name.",
        'NAME_AGREEMENT_NEEDED',
      );
    }
    if (await hasFullLeg(ctx.db, scope, memberId)) throw tooManyRiders();
    return seatRider(ctx.db, scope, memberId);
  });
}

/** Gives the same step for taking a rider off. */
function removing(caller, memberId) {
  return riderChange(caller, memberId, 'taken off', async (ctx, scope, rider) => {
    // Their driver would lose their stop, and their guardians the driver, while they are in the car.
    if (await isAboardAny(ctx.db, scope, memberId, ctx.clock.now())) {
      const name = firstName(rider.displayName);
      throw conflict('RIDER_ABOARD', `${name} is in the car. Try again after the drop-off.`);
    }
    return unseatRiders(ctx.db, scope, [memberId]);
  });
}

function riderChange(caller, memberId, verb, changeSomeSeats) {
  const changed = [];
  return async function step(ctx, carpool, scope) {
    const rider = await relative(ctx, caller, memberId);
    const seats = await changeSomeSeats(ctx, { ...scope, carpoolId: carpool.id }, rider);
    changed.push(...seats);
    if (seats.length === SEATS_AT_ONCE) return UNFINISHED;
    // The alert gives the family too, since the driver may have two riders with that first name.
    const family = await findFamily(ctx.db, rider.familyId);
    const name = `${firstName(rider.displayName)} (${family.name})`;
    await alertDrivers(ctx, carpool, changed, {
      type: 'leg:riders',
      except: caller.memberId,
      aboutMemberId: memberId,
      title: (rides) => `${name} was ${verb} ${rides} that you drive`,
    });
  };
}

export function addLegRider(ctx, caller, legId, memberId, agreement) {
  return changeLeg(ctx, caller, legId, (ctx, leg, carpool) => {
    assertNotOver(ctx, leg);
    return adding(caller, memberId, agreement)(ctx, carpool, { id: legId });
  });
}

export function removeLegRider(ctx, caller, legId, memberId) {
  const remove = removing(caller, memberId);
  return changeLeg(ctx, caller, legId, (ctx, leg, carpool) => remove(ctx, carpool, { id: legId }));
}

async function changeEventRiders(ctx, caller, eventId, step) {
  const legs = await listLegRows(ctx.db, { eventId });
  if (legs.length === 0) throw notFound();
  const change = (ctx, carpool) => step(ctx, carpool, { eventId, now: ctx.clock.now() });
  return changeCarpool(ctx, caller, legs[0].carpoolId, change, legs);
}

export function addEventRider(ctx, caller, eventId, memberId, agreement) {
  return changeEventRiders(ctx, caller, eventId, adding(caller, memberId, agreement));
}

export function removeEventRider(ctx, caller, eventId, memberId) {
  return changeEventRiders(ctx, caller, eventId, removing(caller, memberId));
}

export function addStandingRider(ctx, caller, carpoolId, memberId, agreement) {
  const add = adding(caller, memberId, agreement);
  return changeCarpoolInSteps(ctx, caller, carpoolId, async (ctx, carpool) => {
    const unfinished = await add(ctx, carpool, { now: ctx.clock.now() });
    const standing = await listStandingRiders(ctx.db, carpoolId);
    const others = standing.filter(({ riderMemberId }) => riderMemberId !== memberId);
    if (others.length >= MAX_RIDERS_PER_LEG) throw tooManyRiders();
    return unfinished ?? insertStandingRiders(ctx.db, [{ carpoolId, riderMemberId: memberId }]);
  });
}

export function removeStandingRider(ctx, caller, carpoolId, memberId) {
  const remove = removing(caller, memberId);
  return changeCarpoolInSteps(ctx, caller, carpoolId, async (ctx, carpool) => {
    const unfinished = await remove(ctx, carpool, { now: ctx.clock.now() });
    return unfinished ?? deleteStandingRiders(ctx.db, carpoolId, [memberId]);
  });
}
