import { MAX_RIDERS_PER_LEG } from '@family/common/limits';
import { conflict, invalid, notFound } from '../../errors.js';
import { findFamily } from '../../models/families.js';
import { listLegs } from '../../models/legs.js';
import { findMember } from '../../models/members.js';
import {
  deleteStandingRiders,
  insertStandingRiders,
  listStandingRiders,
} from '../../models/riders.js';
import {
  hasFullLeg,
  isAboardAny,
  seatRider,
  seatRiderQuietly,
  unseatRiders,
  unseatRidersQuietly,
} from '../../models/seats.js';
import { relative } from '../base/callers.js';
import { alertDrivers } from '../driving/driverAlerts.js';
import { firstName } from '../driving/riderViews.js';
import { changeSeatsInChunks } from '../driving/seatChunks.js';
import { changeCarpool } from './carpoolAccess.js';
import { assertNotOver, changeLeg } from './legs.js';

// Each family picks its own riders: for one leg, for both rides of an event, or for all coming
// legs. A `scope` says which, as models/seats.js describes.

const tooManyRiders = () =>
  conflict('TOO_MANY_RIDERS', `A leg can have at most ${MAX_RIDERS_PER_LEG} riders.`);

async function assertMayAdd(ctx, caller, scope, memberId, { shareName }) {
  const { role } = await relative(ctx, caller, memberId);
  if (role === 'child' && !shareName) {
    throw invalid(
      'shareName',
      "Agree that the other families will see this child's first name.",
      'NAME_AGREEMENT_NEEDED',
    );
  }
  if (await hasFullLeg(ctx.db, scope, memberId)) throw tooManyRiders();
}

async function assertMayRemove(ctx, caller, scope, memberId) {
  const name = firstName((await relative(ctx, caller, memberId)).displayName);
  // Their driver would lose their stop, and their guardians the driver, while they are in the car.
  if (await isAboardAny(ctx.db, { ...scope, now: ctx.clock.now() }, memberId))
    throw conflict('RIDER_ABOARD', `${name} is in the car. Try again after the drop-off.`);
}

async function addRider(ctx, caller, carpool, scope, memberId) {
  const seats = await seatRider(ctx.db, scope, memberId);
  await alertDrivers(ctx, carpool, seats, await riderChange(ctx, caller, memberId, 'added to'));
}

async function removeRider(ctx, caller, carpool, scope, memberId) {
  const seats = await unseatRiders(ctx.db, scope, [memberId]);
  await alertDrivers(ctx, carpool, seats, await riderChange(ctx, caller, memberId, 'taken off'));
}

// The alert gives the family too, since the driver may have two riders with that first name.
async function riderChange(ctx, caller, memberId, verb) {
  const { displayName, familyId } = await findMember(ctx.db, memberId);
  const name = `${firstName(displayName)} (${(await findFamily(ctx.db, familyId)).name})`;
  return {
    type: 'leg:riders',
    except: caller.memberId,
    aboutMemberId: memberId,
    title: (rides) => `${name} was ${verb} ${rides} that you drive`,
  };
}

export function addLegRider(ctx, caller, legId, memberId, agreement) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    const scope = { carpoolId: carpool.id, id: legId };
    await assertMayAdd(ctx, caller, scope, memberId, agreement);
    assertNotOver(ctx, leg);
    await addRider(ctx, caller, carpool, scope, memberId);
  });
}

export function removeLegRider(ctx, caller, legId, memberId) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    const scope = { carpoolId: carpool.id, id: legId };
    await assertMayRemove(ctx, caller, scope, memberId);
    await removeRider(ctx, caller, carpool, scope, memberId);
  });
}

async function changeEventLegs(ctx, caller, eventId, change) {
  const legs = await listLegs(ctx.db, { 'legs.eventId': eventId });
  if (legs.length === 0) throw notFound();
  const scope = { carpoolId: legs[0].carpoolId, eventId, now: ctx.clock.now() };
  return changeCarpool(
    ctx,
    caller,
    scope.carpoolId,
    (ctx, carpool) => change(ctx, carpool, scope),
    legs,
  );
}

export function addEventRider(ctx, caller, eventId, memberId, agreement) {
  return changeEventLegs(ctx, caller, eventId, async (ctx, carpool, scope) => {
    await assertMayAdd(ctx, caller, scope, memberId, agreement);
    await addRider(ctx, caller, carpool, scope, memberId);
  });
}

export function removeEventRider(ctx, caller, eventId, memberId) {
  return changeEventLegs(ctx, caller, eventId, async (ctx, carpool, scope) => {
    await assertMayRemove(ctx, caller, scope, memberId);
    await removeRider(ctx, caller, carpool, scope, memberId);
  });
}

export function addStandingRider(ctx, caller, carpoolId, memberId, agreement) {
  const scope = { carpoolId, now: ctx.clock.now() };
  return changeSeatsInChunks(ctx, caller, carpoolId, {
    async changeSome(ctx, carpool, limit) {
      await assertMayAdd(ctx, caller, scope, memberId, agreement);
      const standing = await listStandingRiders(ctx.db, carpoolId);
      const others = standing.filter(({ riderMemberId }) => riderMemberId !== memberId);
      if (others.length >= MAX_RIDERS_PER_LEG) throw tooManyRiders();
      return seatRiderQuietly(ctx.db, scope, memberId, limit);
    },
    async finish(ctx, carpool) {
      await addRider(ctx, caller, carpool, scope, memberId);
      await insertStandingRiders(ctx.db, [{ carpoolId, riderMemberId: memberId }]);
    },
  });
}

export function removeStandingRider(ctx, caller, carpoolId, memberId) {
  const scope = { carpoolId, now: ctx.clock.now() };
  return changeSeatsInChunks(ctx, caller, carpoolId, {
    async changeSome(ctx, carpool, limit) {
      await assertMayRemove(ctx, caller, scope, memberId);
      return unseatRidersQuietly(ctx.db, scope, [memberId], limit);
    },
    async finish(ctx, carpool) {
      await removeRider(ctx, caller, carpool, scope, memberId);
      await deleteStandingRiders(ctx.db, carpoolId, [memberId]);
    },
  });
}
