import { invalid } from '../../errors.js';
import { listComingLegs } from '../../models/legs.js';
import {
  deleteCarpoolRiders,
  deleteLegRider,
  insertLegRiders,
  insertStandingRiders,
} from '../../models/riders.js';
import { relative } from '../base/callers.js';
import { changeCarpool } from './carpoolAccess.js';
import { assertNotOver, changeLeg } from './legs.js';

// Each family picks its own riders.

async function assertMayRide(ctx, caller, memberId, shareName) {
  const { role } = await relative(ctx, caller, memberId);
  if (role === 'child' && !shareName) {
    throw invalid(
      'shareName',
      "Agree that the other families will see this child's first name.",
      'NAME_AGREEMENT_NEEDED',
    );
  }
}

export function addLegRider(ctx, caller, legId, riderMemberId, { shareName }) {
  return changeLeg(ctx, caller, legId, async (ctx, leg) => {
    await assertMayRide(ctx, caller, riderMemberId, shareName);
    assertNotOver(ctx, leg);
    await insertLegRiders(ctx.db, [{ legId, riderMemberId }]);
  });
}

export function removeLegRider(ctx, caller, legId, memberId) {
  return changeLeg(ctx, caller, legId, async (ctx) => {
    await relative(ctx, caller, memberId);
    await deleteLegRider(ctx.db, legId, memberId);
  });
}

export function addStandingRider(ctx, caller, carpoolId, riderMemberId, { shareName }) {
  return changeCarpool(ctx, caller, carpoolId, async (ctx) => {
    await assertMayRide(ctx, caller, riderMemberId, shareName);
    const legs = await listComingLegs(ctx.db, carpoolId, ctx.clock.now());
    await insertStandingRiders(ctx.db, [{ carpoolId, riderMemberId }]);
    await insertLegRiders(
      ctx.db,
      legs.map(({ id }) => ({ legId: id, riderMemberId })),
    );
  });
}

export function removeStandingRider(ctx, caller, carpoolId, memberId) {
  return changeCarpool(ctx, caller, carpoolId, async (ctx) => {
    await relative(ctx, caller, memberId);
    await deleteCarpoolRiders(ctx.db, carpoolId, [memberId], ctx.clock.now());
  });
}
