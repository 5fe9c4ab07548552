import { LRUCache } from 'lru-cache';
import { MINUTE } from '@family/common/time';
import { listRiderProgress } from '../../models/marks.js';
import { findMember } from '../../models/members.js';
import { findStop, listStopsOfLeg } from '../../models/stops.js';
import { groupBy } from '../base/groupBy.js';
import { legDestination } from '../carpools/destinations.js';
import { estimateTimes } from '../region/eta.js';
import { shortestOrder } from './shortestOrder.js';

// The driver's list, each ETA and each update all come from `planRest`.

/** What a claimed leg's drive is made of. `home` is the stop of the driver's own family. */
export async function loadDrive(ctx, carpool, leg) {
  const riders = await listRiderProgress(ctx.db, leg.id);
  const ridersByFamily = groupBy(riders, 'familyId');
  const stops = await listStopsOfLeg(ctx.db, leg);
  const driver = await findMember(ctx.db, leg.driverMemberId);
  return {
    leg,
    driver,
    riders,
    stops: stops.map((stop) => ({ ...stop, riders: ridersByFamily.get(stop.familyId) ?? [] })),
    destination: await legDestination(ctx, carpool, leg),
    home: driver && (await findStop(ctx.db, { carpoolId: carpool.id, familyId: driver.familyId })),
  };
}

export const isWaiting = ({ mark }) => mark === 'waiting';
export const isAboard = ({ mark }) => mark === 'aboard';

export const stopOf = (drive, familyId) => drive.stops.find((stop) => stop.familyId === familyId);

/** Where a family's riders get in and where they get out. Either may be unknown. */
export function endsOfRide(drive, familyId) {
  const [stop, { destination }] = [stopOf(drive, familyId), drive];
  return drive.leg.direction === 'to'
    ? { pickup: stop, dropOff: destination }
    : { pickup: destination, dropOff: stop };
}

// A driver who has been to a stop and left a rider unmarked either forgot or was only driving past.
function isAhead(drive, stop, untilMarked) {
  const isRideHome = drive.leg.direction === 'from';
  const isDue = (rider) => isWaiting(rider) || (isRideHome && isAboard(rider));
  const wasReached = (rider) => (isRideHome ? rider.reachedDropOff : rider.reachedPickup);
  return stop.riders.some(
    (rider) => isDue(rider) && (untilMarked.includes(stop) || !wasReached(rider)),
  );
}

function hasYetToCollect({ riders }) {
  const wasThere = (rider) => rider.reachedPickup || ['aboard', 'dropped'].includes(rider.mark);
  return !riders.some(wasThere);
}

/**
 * The rest of a drive from `origin`, or from its first call when that is null. Gives the `stops`
 * that are still ahead in the order of the shortest whole drive, and `secTo(place)`, the seconds to
 * a stop or the destination by way of the calls before it. A stop that the driver has been to is
 * behind, except that those in `untilMarked` wait for their marks. Call it outside a transaction.
 */
export async function planRest(ctx, drive, origin, { untilMarked = [] } = {}) {
  const { leg, destination, home } = drive;
  const places = [...drive.stops, destination, home].filter(Boolean);
  const { secBetween, approximate } = await roadTimes(ctx, origin, places);
  const isRideThere = leg.direction === 'to';
  const first = !isRideThere && hasYetToCollect(drive) ? destination : null;
  const end = isRideThere ? destination : home;

  const ahead = drive.stops.filter((stop) => isAhead(drive, stop, untilMarked));
  const stops = shortestOrder({
    fromStart: ahead.map((stop) => secBetween(first ?? origin, stop)),
    between: ahead.map((from) => ahead.map((to) => secBetween(from, to))),
    toEnd: ahead.map((stop) => secBetween(stop, end)),
  }).map((index) => ahead[index]);

  const arrivals = new Map();
  let [previous, total] = [origin, 0];
  for (const place of [first, ...stops, end].filter(Boolean)) {
    total += secBetween(previous, place);
    arrivals.set(place, total);
    previous = place;
  }
  return { stops, approximate, secTo: (place) => arrivals.get(place) ?? secBetween(origin, place) };
}

// An unknown start or end costs nothing, so the drive begins or ends at whichever stop suits it.
async function roadTimes(ctx, origin, places) {
  const [among, fromOrigin] = await Promise.all([
    rememberedTimes(ctx, places, places),
    rememberedTimes(ctx, origin ? [origin] : [], places),
  ]);
  const rowOf = (from) => (from === origin ? fromOrigin.sec[0] : among.sec[places.indexOf(from)]);
  return {
    approximate: among.approximate || fromOrigin.approximate,
    secBetween: (from, to) => (from && to ? rowOf(from)[places.indexOf(to)] : 0),
  };
}

// Every waiting parent asks after each fix, and the stops stay where they are, so answers are
// shared. They are kept briefly, so that a fallback after a routing failure does not last.
const timesByRegion = new WeakMap();

function rememberedTimes(ctx, sources, targets) {
  if (sources.length === 0 || targets.length === 0) return { sec: [], approximate: false };
  if (!timesByRegion.has(ctx.region))
    timesByRegion.set(ctx.region, new LRUCache({ max: 2000, ttl: 2 * MINUTE }));
  const cache = timesByRegion.get(ctx.region);
  const key = JSON.stringify([sources, targets], ['lat', 'lng']);
  const times = cache.get(key) ?? estimateTimes(ctx, sources, targets);
  cache.set(key, times, { noUpdateTTL: true });
  return times;
}
