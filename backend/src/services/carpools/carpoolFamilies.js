import { MAX_CARPOOLS_PER_FAMILY, MAX_FAMILIES_PER_CARPOOL } from '@family/common/limits';
import { conflict, notFound } from '../../errors.js';
import {
  deleteCarpoolRow,
  listJoinedCarpools,
  listJoinedFamilies,
  lockCarpool,
  saveCarpoolFamilies,
  updateCarpoolRow,
} from '../../models/carpools.js';
import { listCarpoolGuardians, listClaimedLegs } from '../../models/drives.js';
import { findFamily } from '../../models/families.js';
import { revokeCarpoolInvites } from '../../models/invites.js';
import { listMembers } from '../../models/members.js';
import { deleteStandingRiders } from '../../models/riders.js';
import { deleteScheduleLink } from '../../models/scheduleLinks.js';
import { unseatRiders, unseatRidersQuietly } from '../../models/seats.js';
import { deleteStopRow } from '../../models/stops.js';
import { tellMembers } from '../base/announcements.js';
import { assertGuardian } from '../base/callers.js';
import { releaseLegs } from '../driving/claims.js';
import { alertOfDeparture } from '../driving/departureAlerts.js';
import { alertDrivers } from '../driving/driverAlerts.js';
import { changeSeatsInChunks } from '../driving/seatChunks.js';
import { forgetRiderAtStop } from '../driving/stops.js';
import { assertOrganizer, tellCarpoolChanged } from './carpoolAccess.js';
import { carpoolView } from './carpoolViews.js';
import { eraseFamilyDestinations } from './destinations.js';
import { alertOrganizers } from './organizerAlerts.js';

const idsOf = (rows) => rows.map(({ id }) => id);

/** Admits the caller's family and returns the carpool. Call it inside a transaction. */
export async function joinCarpool(ctx, caller, carpoolId) {
  assertGuardian(caller);
  const { familyId } = caller;
  const carpool = await lockCarpool(ctx.db, carpoolId);
  const families = await listJoinedFamilies(ctx.db, carpoolId);
  if (idsOf(families).includes(familyId))
    throw conflict('ALREADY_IN_CARPOOL', 'Your family is already in this carpool.');
  if (families.length >= MAX_FAMILIES_PER_CARPOOL) {
    throw conflict(
      'CARPOOL_FULL',
      `A carpool can have at most ${MAX_FAMILIES_PER_CARPOOL} families.`,
    );
  }
  if ((await listJoinedCarpools(ctx.db, familyId)).length >= MAX_CARPOOLS_PER_FAMILY) {
    throw conflict(
      'TOO_MANY_CARPOOLS',
      `A family can be in at most ${MAX_CARPOOLS_PER_FAMILY} carpools.`,
    );
  }
  await saveCarpoolFamilies(ctx.db, [
    { carpoolId, familyId, status: 'joined', joinedAt: ctx.clock.now() },
  ]);
  await tellCarpoolChanged(ctx, carpoolId);
  const view = await carpoolView(ctx, caller, carpool);
  if (families.length > 0) {
    await alertOrganizers(ctx, carpool, {
      title: `A family joined ${carpool.name}`,
      body: `${view.families.find(({ id }) => id === familyId).name} joined with an invite link.`,
      data: { type: 'carpool:joined' },
    });
  }
  return view;
}

/** A family leaves by its own choice, or is removed by the organizer. */
export function removeFamily(ctx, caller, carpoolId, familyId) {
  const wasRemoved = familyId !== caller.familyId;
  return changeSeatsInChunks(ctx, caller, carpoolId, {
    async changeSome(ctx, carpool, limit) {
      if (!idsOf(await listJoinedFamilies(ctx.db, carpoolId)).includes(familyId)) throw notFound();
      if (wasRemoved) assertOrganizer(caller, carpool);
      const memberIds = idsOf(await listMembers(ctx.db, familyId));
      return unseatRidersQuietly(ctx.db, { carpoolId }, memberIds, limit);
    },
    async finish(ctx, carpool) {
      await withdrawFamily(ctx, carpool, await listMembers(ctx.db, familyId), {
        familyName: (await findFamily(ctx.db, familyId)).name,
        wasRemoved,
        byMemberId: caller.memberId,
      });
    },
  });
}

/**
 * Erases up to `limit` seats of these members of one family, and says how many. An erasure repeats
 * it until that is fewer, so that `withdrawFromCarpools` has little left to do.
 */
export async function eraseSomeSeats(ctx, members, limit) {
  let count = 0;
  for (const { id: carpoolId } of await listJoinedCarpools(ctx.db, members[0].familyId)) {
    await lockCarpool(ctx.db, carpoolId);
    // This reads their seats, so it comes before any has gone. A whole family's stop goes anyway.
    if (members.length === 1) await forgetRiderAtStop(ctx, carpoolId, members[0]);
    count += await unseatRidersQuietly(ctx.db, { carpoolId }, idsOf(members), limit - count);
    if (count === limit) break;
  }
  return count;
}

/** Call it inside the transaction that erases these members of one family. No alert names them. */
export async function withdrawFromCarpools(ctx, members, { familyGoes }) {
  const [{ familyId }] = members;
  for (const { id } of await listJoinedCarpools(ctx.db, familyId)) {
    const carpool = await lockCarpool(ctx.db, id);
    if (familyGoes) await withdrawFamily(ctx, carpool, members, {});
    else await withdrawMembers(ctx, carpool, members);
    await tellCarpoolChanged(ctx, id);
  }
  if (familyGoes) await eraseFamilyDestinations(ctx, familyId);
}

/** Takes members off a carpool as riders and as drivers, and gives the seats that they had. */
async function takeOffLegs(ctx, carpool, members) {
  const memberIds = idsOf(members);
  const seats = await unseatRiders(ctx.db, { carpoolId: carpool.id }, memberIds);
  await deleteStandingRiders(ctx.db, carpool.id, memberIds);
  const claimed = await listClaimedLegs(ctx.db, carpool.id, ctx.clock.now());
  const theirDrives = claimed.filter((leg) => memberIds.includes(leg.driverMemberId));
  await releaseLegs(ctx, carpool, theirDrives);
  return seats;
}

async function withdrawMembers(ctx, carpool, members) {
  for (const member of members) await forgetRiderAtStop(ctx, carpool.id, member);
  await alertDrivers(ctx, carpool, await takeOffLegs(ctx, carpool, members), {
    type: 'leg:riders',
    title: (rides) => `A rider was taken off ${rides} that you drive`,
  });
}

async function withdrawFamily(ctx, carpool, members, departure) {
  const key = { carpoolId: carpool.id, familyId: members[0].familyId };
  const guardians = await listCarpoolGuardians(ctx.db, carpool.id);
  const seats = await takeOffLegs(ctx, carpool, members);
  await deleteStopRow(ctx.db, key);
  await deleteScheduleLink(ctx.db, carpool.id, key.familyId);
  await saveCarpoolFamilies(ctx.db, [{ ...key, status: 'left', joinedAt: 0 }]);
  await revokeCarpoolInvites(ctx.db, carpool.id, key.familyId);
  await tellMembers(ctx, idsOf(members), 'carpool:changed', { carpoolId: carpool.id });
  const heirId = carpool.organizerFamilyId === key.familyId ? await handOver(ctx, carpool) : null;
  await alertOfDeparture(ctx, carpool, { ...departure, ...key, guardians, seats, heirId });
}

/** The others still count on their rides, so the family that joined first takes over. */
async function handOver(ctx, carpool) {
  const [heir] = await listJoinedFamilies(ctx.db, carpool.id);
  if (heir)
    await updateCarpoolRow(ctx.db, carpool.id, {
      organizerFamilyId: heir.id,
      destinationPlaceId: null,
    });
  else await deleteCarpoolRow(ctx.db, carpool.id);
  return heir?.id;
}
