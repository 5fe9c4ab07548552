import { MAX_ENTRIES_PER_PAGE } from '@family/common/carpoolInputs';
import { forbidden, notFound } from '../../errors.js';
import { findJoinedCarpool, listParticipantIds, lockCarpool } from '../../models/carpools.js';
import { findLeg } from '../../models/legs.js';
import { tellMembers } from '../base/announcements.js';
import { assertGuardian } from '../base/callers.js';
import { afterCommit, transact, transactInSteps } from '../base/work.js';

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

/** A carpool that the caller may organize. */
export async function organizedCarpool(ctx, caller, carpoolId) {
  const carpool = await joinedCarpool(ctx, caller, carpoolId);
  assertOrganizer(caller, carpool);
  return carpool;
}

/** Tells the open apps. With the few `legs` that changed, they need to fetch only those. */
export function tellCarpoolChanged(ctx, carpoolId, legs) {
  const entryIds = legs && [...new Set(legs.map((leg) => leg.eventId ?? leg.id))];
  const change = entryIds?.length <= MAX_ENTRIES_PER_PAGE ? { carpoolId, entryIds } : { carpoolId };
  return afterCommit(ctx, async (ctx) => {
    await tellMembers(ctx, await listParticipantIds(ctx.db, carpoolId), 'carpool:changed', change);
  });
}

/** Runs a guardian's `work(ctx, carpool)` in a transaction, under the carpool's lock. */
export function withCarpoolLocked(ctx, caller, carpoolId, work) {
  return transact(ctx, async (ctx) => {
    await lockCarpool(ctx.db, carpoolId);
    const carpool = await joinedCarpool(ctx, caller, carpoolId);
    assertGuardian(caller);
    return work(ctx, carpool);
  });
}

/** Runs `work` under the carpool's lock, for a guardian of the organizing family only. */
export function withOrganizedCarpool(ctx, caller, carpoolId, work) {
  return withCarpoolLocked(ctx, caller, carpoolId, (ctx, carpool) => {
    assertOrganizer(caller, carpool);
    return work(ctx, carpool);
  });
}

/**
 * Runs any guardian's `change` under the carpool's lock, and then tells the carpool's open apps.
 * Pass the `legs` that it changes, and they fetch only those.
 */
export function changeCarpool(ctx, caller, carpoolId, change, legs) {
  return withCarpoolLocked(ctx, caller, carpoolId, async (ctx, carpool) => {
    const result = await change(ctx, carpool);
    await tellCarpoolChanged(ctx, carpoolId, legs);
    return result;
  });
}

/** Does the same for a change that takes one `step` after another, as in `transactInSteps`. */
export function changeCarpoolInSteps(ctx, caller, carpoolId, step) {
  const stepOrTell = async (ctx, carpool) =>
    (await step(ctx, carpool)) ?? tellCarpoolChanged(ctx, carpoolId);
  return transactInSteps(ctx, (ctx) => withCarpoolLocked(ctx, caller, carpoolId, stepOrTell));
}
