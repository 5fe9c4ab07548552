import { listClaimedLegs } from '../../models/drives.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { tellDrivesChanged } from '../base/announcements.js';
import { groupBy, indexBy } from '../base/groupBy.js';
import { aboutRides, countRides } from './rideWords.js';

/** A Map from each driver to their coming legs among those of `seats`, which each have a `legId`. */
export async function legsByDriver(ctx, carpool, seats) {
  if (seats.length === 0) return new Map();
  const touched = indexBy(seats, 'legId');
  const claimed = await listClaimedLegs(ctx.db, carpool.id, ctx.clock.now());
  return groupBy(
    claimed.filter(({ id }) => touched.has(id)),
    'driverMemberId',
  );
}

/**
 * Raises one alert for each driver of these seats, `except` the member who made the change.
 * `title` is given words such as "a ride" or "3 rides".
 */
export async function alertDrivers(ctx, carpool, seats, change) {
  const { type, title, except, aboutMemberId = null } = change;
  const drivers = await legsByDriver(ctx, carpool, seats);
  await tellDrivesChanged(ctx, [...drivers.keys()]);
  drivers.delete(except);
  await raiseAlerts(
    ctx,
    [...drivers].map(([memberId, legs]) => ({
      memberId,
      aboutMemberId,
      title: title(countRides(legs)),
      ...aboutRides(type, carpool, legs),
    })),
  );
}
