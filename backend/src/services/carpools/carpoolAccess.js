import { forbidden, notFound } from '../../errors.js';
import { findJoinedCarpool, listParticipantIds, lockCarpool } from '../../models/carpools.js';
import { findLeg } from '../../models/legs.js';
import { tellMembers } from '../base/announcements.js';
import { assertGuardian } from '../base/callers.js';
import { afterCommit, transact } from '../base/work.js';

/** A carpool that the caller's family takes part in. Any other is not found. */
export async function joinedCarpool(ctx, caller, carpoolId) {
  const carpool = await findJoinedCarpool(ctx.db, caller.familyId, carpoolId);
  if (!carpool) throw notFound();
  return carpool;
}

export async function joinedLeg(ctx, caller, legId) {
  const leg = await findLeg(ctx.db, legId);
  if (!leg) throw notFound();
  return { leg, carpool: await joinedCarpool(ctx, caller, leg.carpoolId) };
}

export function assertOrganizer(caller, carpool) {
  assertGuardian(caller);
  if (carpool.organizerFamilyId !== caller.familyId)
    throw forbidden('Only the family that organizes this carpool can do this.');
}

export function tellCarpoolChanged(ctx, carpoolId) {
  return afterCommit(ctx, async (ctx) => {
    await tellMembers(ctx, await listParticipantIds(ctx.db, carpoolId), 'carpool:changed', {
      carpoolId,
    });
  });
}

/** Runs a guardian's `change(ctx, carpool)` under the carpool's lock, and then tells everyone in it. */
export function changeCarpool(ctx, caller, carpoolId, change) {
  return transact(ctx, async (ctx) => {
    await lockCarpool(ctx.db, carpoolId);
    const carpool = await joinedCarpool(ctx, caller, carpoolId);
    assertGuardian(caller);
    const result = await change(ctx, carpool);
    await tellCarpoolChanged(ctx, carpoolId);
    return result;
  });
}
