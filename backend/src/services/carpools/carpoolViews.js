import { legStateAt } from '@family/common/legs';
import { toIso } from '@family/common/time';
import { listJoinedFamilies } from '../../models/carpools.js';
import { listLegs } from '../../models/legs.js';
import { listStandingRiders } from '../../models/riders.js';
import { indexBy } from '../base/groupBy.js';
import { locationView } from '../base/views.js';
import { firstName, loadRiderViews } from '../driving/riderViews.js';
import { legViewers } from '../visibility/visibility.js';
import { carpoolDestination, eventDestination } from './destinations.js';

// Other families read these, so they hold carpool data only: first names, and no Place.

export async function carpoolView(ctx, caller, carpool) {
  const isOrganizer = carpool.organizerFamilyId === caller.familyId;
  const families = await listJoinedFamilies(ctx.db, carpool.id);
  const riders = await listStandingRiders(ctx.db, carpool.id);
  return {
    id: carpool.id,
    name: carpool.name,
    kind: carpool.kind,
    timeZone: carpool.timeZone,
    createdByMemberId: carpool.createdByMemberId,
    organizerFamilyId: carpool.organizerFamilyId,
    destinationPlaceId: isOrganizer ? carpool.destinationPlaceId : null,
    destination: carpoolDestination(carpool),
    families: families.map((family) => ({ id: family.id, name: family.name })),
    standingRiderIds: riders
      .filter(({ familyId }) => familyId === caller.familyId)
      .map((rider) => rider.riderMemberId),
  };
}

export function eventView(carpool, event) {
  return {
    id: event.id,
    carpoolId: event.carpoolId,
    title: event.title,
    location: event.location,
    start: toIso(event.start),
    end: toIso(event.end),
    arriveBy: toIso(event.arriveBy),
    point: event.lat === null ? null : { lat: event.lat, lng: event.lng },
    destination: eventDestination(carpool, event),
    cancelled: event.cancelledAt !== null,
    cancelReason: event.cancelReason,
  };
}

/** The legs that `match`, as this caller may see them now. */
export async function legViews(ctx, caller, match) {
  const now = ctx.clock.now();
  const legs = await listLegs(ctx.db, match);
  const ridersOf = await loadRiderViews(ctx, caller, legs);
  const liveIds = legs.filter((leg) => legStateAt(leg, now) === 'live').map((leg) => leg.id);
  const viewers = liveIds.length > 0 ? await legViewers(ctx, liveIds) : [];
  const seen = indexBy(
    viewers.filter(({ viewerMemberId, fix }) => fix && viewerMemberId === caller.memberId),
    'legId',
  );
  return legs.map((leg) => ({
    id: leg.id,
    carpoolId: leg.carpoolId,
    eventId: leg.eventId,
    title: leg.title,
    location: leg.location,
    eventStart: toIso(leg.eventStart),
    arriveBy: toIso(leg.arriveBy),
    direction: leg.direction,
    windowStart: toIso(leg.windowStart),
    windowEnd: toIso(leg.windowEnd),
    state: legStateAt(leg, now),
    driverMemberId: leg.driverMemberId,
    driverName: firstName(leg.driverName),
    driverFamilyId: leg.driverFamilyId,
    askedToDriveAgain:
      leg.formerDriverMemberId === caller.memberId && legStateAt(leg, now) === 'open',
    riders: ridersOf(leg),
    driverLocation: seen.has(leg.id) ? locationView(seen.get(leg.id).fix) : null,
  }));
}

export async function legView(ctx, caller, legId) {
  return (await legViews(ctx, caller, { 'legs.id': legId }))[0];
}
