import { seenFrom } from '@family/common/legs';
import { saveLegChanges } from '../../models/legs.js';
import { requestCheckIn } from '../base/announcements.js';
import { resetLegProgress } from '../driving/legProgress.js';
import { announceModes } from '../location/trackingModes.js';

// Every move, cancellation and restoring of a leg is a `{ before, after }` that ends up here.

/** A leg that has changed loses its driver, so nobody can stretch the time that a driver is seen. */
export function withoutDriver(leg, state) {
  const formerDriverMemberId = leg.driverMemberId ?? leg.formerDriverMemberId;
  return { ...leg, state, driverMemberId: null, formerDriverMemberId };
}

/** The changed legs whose former drivers are asked whether they can still drive. */
export function lostLegsOf(changes) {
  return changes
    .map(({ after }) => after)
    .filter((leg) => leg.state === 'open' && leg.formerDriverMemberId);
}

/** Stores these changes. Hold the carpool's lock. */
export async function rewriteLegs(ctx, changes) {
  await saveLegChanges(ctx.db, changes);
  // Only a leg that has opened or been warned about has any progress. One that was driven keeps it.
  const now = ctx.clock.now();
  const startingAfresh = changes.filter(
    ({ before, after }) =>
      after.state !== 'done' && (seenFrom(before) <= now || before.warnedHours),
  );
  await resetLegProgress(
    ctx,
    startingAfresh.map(({ after }) => after.id),
  );
  await wakeDrivers(ctx, [
    ...new Set(changes.flatMap(({ before }) => before.driverMemberId ?? [])),
  ]);
}

/** Has these drivers' phones learn at once when they are, or are no longer, to be seen. */
export async function wakeDrivers(ctx, memberIds) {
  if (memberIds.length === 0) return;
  await announceModes(ctx, memberIds);
  await requestCheckIn(ctx, memberIds);
}
