import { overwriteLegs } from '../../models/legs.js';
import { requestCheckIn } from '../base/announcements.js';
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
  await overwriteLegs(
    ctx.db,
    changes.map(({ after }) => after),
  );
  const driverIds = [...new Set(changes.flatMap(({ before }) => before.driverMemberId ?? []))];
  await announceModes(ctx, driverIds);
  await requestCheckIn(ctx, driverIds);
}
