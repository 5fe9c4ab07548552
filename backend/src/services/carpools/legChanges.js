import { DAY, HOUR } from '@family/common/time';
import { saveLegChanges } from '../../models/legs.js';
import { requestCheckIn, tellDrivesChanged } from '../base/announcements.js';
import { resetLegProgress } from '../driving/legProgress.js';
import { announceModes } from '../location/trackingModes.js';

// Every move, cancellation and restoring of a leg is a `{ before, after }` that ends up here.

const SAME_TRIP_WITHIN_MS = HOUR;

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

/** Stores these changes. The caller holds the carpool's lock. */
export async function rewriteLegs(ctx, changes) {
  await saveLegChanges(ctx.db, changes);
  // Only a leg of the coming day has any marks or warnings. One that was driven keeps them.
  const soon = ctx.clock.now() + DAY;
  const startingAfresh = changes.filter(
    ({ before, after }) => after.state !== 'done' && before.windowStart <= soon,
  );
  await resetLegProgress(
    ctx,
    startingAfresh.map((change) => ({ id: change.after.id, keepsMarks: isSameTrip(change) })),
  );
}

/** A leg that slips a little while it is being driven still has the same children in the car. */
function isSameTrip({ before, after }) {
  return (
    after.state === 'open' &&
    after.direction === before.direction &&
    Math.abs(after.windowStart - before.windowStart) <= SAME_TRIP_WITHIN_MS
  );
}

/** Has these legs' drivers' phones learn at once when they are to be seen, and where they drive. */
export async function wakeDrivers(ctx, legs) {
  const memberIds = [...new Set(legs.map((leg) => leg.driverMemberId))].filter(Boolean);
  if (memberIds.length === 0) return;
  await announceModes(ctx, memberIds);
  await requestCheckIn(ctx, memberIds);
  await tellDrivesChanged(ctx, memberIds);
}
