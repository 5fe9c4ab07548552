import { randomUUID } from 'node:crypto';
import { toIso } from '@family/common/time';
import { notFound } from '../../errors.js';
import { insertCarpool, listJoinedCarpools, updateCarpoolRow } from '../../models/carpools.js';
import { hasLegsEndedBy, summarizeComingLegs } from '../../models/legs.js';
import { findFamilyPlace } from '../../models/places.js';
import { assertOrganizer, changeCarpool, joinedCarpool } from './carpoolAccess.js';
import { joinCarpool } from './carpoolFamilies.js';
import { carpoolView, legViews } from './carpoolViews.js';
import { issueInvite } from '../family/invites.js';
import { transact } from '../base/work.js';

// The carpool keeps a copy of the place. Left out, the destination stays; null clears it.
async function destinationColumns(ctx, caller, destinationPlaceId) {
  if (destinationPlaceId === undefined) return {};
  const place =
    destinationPlaceId && (await findFamilyPlace(ctx.db, caller.familyId, destinationPlaceId));
  if (destinationPlaceId && !place) throw notFound();
  const { name = null, lat = null, lng = null } = place ?? {};
  return { destinationPlaceId, destinationName: name, destinationLat: lat, destinationLng: lng };
}

export function createCarpool(ctx, caller, { destinationPlaceId, ...fields }) {
  return transact(ctx, async (ctx) => {
    const id = randomUUID();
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

export function updateCarpool(ctx, caller, id, { destinationPlaceId, ...fields }) {
  return changeCarpool(ctx, caller, id, async (ctx, carpool) => {
    assertOrganizer(caller, carpool);
    const changes = { ...fields, ...(await destinationColumns(ctx, caller, destinationPlaceId)) };
    await updateCarpoolRow(ctx.db, id, changes);
    return carpoolView(ctx, caller, { ...carpool, ...changes });
  });
}

export async function inviteToCarpool(ctx, caller, carpoolId) {
  assertOrganizer(caller, await joinedCarpool(ctx, caller, carpoolId));
  return issueInvite(ctx, caller, { carpoolId });
}

export async function describeCarpool(ctx, caller, carpoolId, endingAfter) {
  const carpool = await joinedCarpool(ctx, caller, carpoolId);
  return {
    carpool: await carpoolView(ctx, caller, carpool),
    legs: await legViews(ctx, caller, { 'legs.carpoolId': carpoolId, endingAfter }),
    hasEarlierLegs:
      endingAfter !== undefined && (await hasLegsEndedBy(ctx.db, carpoolId, endingAfter)),
  };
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
