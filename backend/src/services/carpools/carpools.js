import { randomUUID } from 'node:crypto';
import { toIso } from '@family/common/time';
import { notFound } from '../../errors.js';
import {
  insertCarpool,
  listJoinedCarpools,
  lockCarpool,
  NO_DESTINATION,
  updateCarpoolRow,
} from '../../models/carpools.js';
import { listEvents } from '../../models/events.js';
import { listComingLegs, summarizeComingLegs } from '../../models/legs.js';
import { findFamilyPlace } from '../../models/places.js';
import { assertOrganizer, changeCarpool, organizedCarpool } from './carpoolAccess.js';
import { joinCarpool } from './carpoolFamilies.js';
import { carpoolView } from './carpoolViews.js';
import { alertAllOnLegs } from './changeAlerts.js';
import {
  carpoolDestination,
  eventDestination,
  isSamePoint,
  keepNamedDestination,
} from './destinations.js';
import { wakeDrivers } from './legChanges.js';
import { indexBy } from '../base/groupBy.js';
import { issueInvite } from '../family/invites.js';
import { transact } from '../base/work.js';

// The carpool keeps a copy of the place. The copy stays when no place is given, and null clears it.
async function destinationColumns(ctx, caller, destinationPlaceId) {
  if (destinationPlaceId === undefined) return {};
  if (destinationPlaceId === null) return NO_DESTINATION;
  const place = await findFamilyPlace(ctx.db, caller.familyId, destinationPlaceId);
  if (!place) throw notFound();
  return {
    destinationPlaceId,
    destinationFamilyId: caller.familyId,
    destinationName: place.name,
    destinationLat: place.lat,
    destinationLng: place.lng,
  };
}

/** With an `id` from the app, a request that is sent twice makes one carpool, as the later says. */
export function createCarpool(ctx, caller, { id = randomUUID(), ...details }) {
  const { destinationPlaceId, ...fields } = details;
  return transact(ctx, async (ctx) => {
    if (await lockCarpool(ctx.db, id)) return updateCarpool(ctx, caller, id, details);
    await insertCarpool(ctx.db, {
      ...fields,
      ...(await destinationColumns(ctx, caller, destinationPlaceId)),
      id,
      organizerFamilyId: caller.familyId,
      createdByMemberId: caller.memberId,
    });
    return joinCarpool(ctx, caller, id);
  });
}

/** A field that is left out stays as it is. */
export function updateCarpool(ctx, caller, id, { destinationPlaceId, ...fields }) {
  return changeCarpool(ctx, caller, id, async (ctx, before) => {
    assertOrganizer(caller, before);
    const changes = { ...fields, ...(await destinationColumns(ctx, caller, destinationPlaceId)) };
    const after = { ...before, ...changes };
    if (Object.keys(changes).length > 0) await updateCarpoolRow(ctx.db, id, changes);
    if (before.destinationName !== after.destinationName)
      await keepNamedDestination(ctx, before, after);
    await tellOfNewDestination(ctx, caller, before, after);
    return carpoolView(ctx, caller, after);
  });
}

// The alert does not name the place, since it could outlive the family whose place that is.
async function tellOfNewDestination(ctx, caller, before, after) {
  const [from, to] = [before, after].map(carpoolDestination);
  if (isSamePoint(from, to)) return;
  const unmoved = (await listEvents(ctx.db, { carpoolId: after.id })).filter((event) =>
    isSamePoint(eventDestination(before, event), eventDestination(after, event)),
  );
  const unmovedById = indexBy(unmoved, 'id');
  const legs = (await listComingLegs(ctx.db, after.id, ctx.clock.now())).filter(
    (leg) => !unmovedById.has(leg.eventId),
  );
  await wakeDrivers(ctx, legs);
  if (!from || !to) return;
  await alertAllOnLegs(ctx, caller, after, legs, {
    title: `${after.name} has a new destination`,
    body: 'Open the carpool to see where its rides now go.',
    data: { type: 'schedule:changed', carpoolId: after.id },
  });
}

export async function inviteToCarpool(ctx, caller, carpoolId, { id }) {
  await organizedCarpool(ctx, caller, carpoolId);
  return issueInvite(ctx, caller, { id, carpoolId });
}

/** The family's carpools, the one with the soonest leg first. */
export async function listCarpools(ctx, caller) {
  const summaries = [];
  for (const carpool of await listJoinedCarpools(ctx.db, caller.familyId)) {
    summaries.push({
      carpool,
      ...(await summarizeComingLegs(ctx.db, carpool.id, ctx.clock.now())),
    });
  }
  const order = ({ nextAt }) => nextAt ?? Number.MAX_SAFE_INTEGER;
  summaries.sort((a, b) => order(a) - order(b) || a.carpool.name.localeCompare(b.carpool.name));
  return Promise.all(
    summaries.map(async ({ carpool, legs, claimed, nextAt }) => ({
      ...(await carpoolView(ctx, caller, carpool)),
      comingLegs: legs,
      openLegs: legs - claimed,
      nextLegAt: toIso(nextAt),
    })),
  );
}
