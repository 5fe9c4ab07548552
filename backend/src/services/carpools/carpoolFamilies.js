import {
  MAX_CARPOOLS_PER_FAMILY,
  MAX_CLAIMS_AT_ONCE,
  MAX_FAMILIES_PER_CARPOOL,
} from '@family/common/limits';
import { conflict, notFound } from '../../errors.js';
import {
  deleteCarpoolRow,
  listJoinedCarpools,
  listJoinedFamilies,
  listParticipants,
  lockCarpool,
  saveCarpoolFamilies,
  updateCarpoolRow,
} from '../../models/carpools.js';
import { listLegsClaimedBy } from '../../models/drives.js';
import { revokeCarpoolInvites } from '../../models/invites.js';
import { listMembers } from '../../models/members.js';
import { deleteStandingRiders } from '../../models/riders.js';
import { deleteScheduleLink } from '../../models/scheduleLinks.js';
import { SEATS_AT_ONCE, unseatRiders } from '../../models/seats.js';
import { deleteStopRow } from '../../models/stops.js';
import { tellMembers } from '../base/announcements.js';
import { assertGuardian } from '../base/callers.js';
import { idsOf } from '../base/groupBy.js';
import { UNFINISHED } from '../base/work.js';
import { releaseLegs } from '../driving/claims.js';
import { alertOfDeparture } from '../driving/departureAlerts.js';
import { alertDrivers } from '../driving/driverAlerts.js';
import { forgetRiderAtStop } from '../driving/stops.js';
import { assertOrganizer, changeCarpoolInSteps, tellCarpoolChanged } from './carpoolAccess.js';
import { carpoolView } from './carpoolViews.js';
import { eraseFamilyDestinations } from './destinations.js';
import { alertOrganizers } from './organizerAlerts.js';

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
  const lostSeats = [];
  return changeCarpoolInSteps(ctx, caller, carpoolId, async (ctx, carpool) => {
    const family = (await listJoinedFamilies(ctx.db, carpoolId)).find(({ id }) => id === familyId);
    if (!family) throw notFound();
    if (wasRemoved) assertOrganizer(caller, carpool);
    const members = await listMembers(ctx.db, familyId);
    if (await takeOffSomeLegs(ctx, carpool, members, lostSeats)) return UNFINISHED;
    await withdrawFamily(ctx, carpool, members, {
      familyName: family.name,
      wasRemoved,
      byMemberId: caller.memberId,
      lostSeats,
    });
  });
}

/**
 * One step of taking these members of one family off every carpool's legs, before they are erased.
 * It adds to `lostSeats`, which `withdrawFromCarpools` needs once this is no longer `UNFINISHED`.
 */
export async function eraseSomeSeats(ctx, members, lostSeats) {
  const enough = lostSeats.length + SEATS_AT_ONCE;
  for (const { id } of await listJoinedCarpools(ctx.db, members[0].familyId)) {
    const carpool = await lockCarpool(ctx.db, id);
    // This reads their seats, so it comes before any has gone. A whole family's stop goes anyway.
    if (members.length === 1) await forgetRiderAtStop(ctx, id, members[0]);
    const hasMore = await takeOffSomeLegs(ctx, carpool, members, lostSeats);
    if (hasMore || lostSeats.length >= enough) return UNFINISHED;
  }
}

/** Call it inside the transaction that erases these members of one family. No alert names them. */
export async function withdrawFromCarpools(ctx, members, { familyGoes, lostSeats }) {
  const [{ familyId }] = members;
  for (const carpool of await listJoinedCarpools(ctx.db, familyId)) {
    if (familyGoes) {
      await withdrawFamily(ctx, carpool, members, { lostSeats });
    } else {
      await alertDrivers(ctx, carpool, lostSeats, {
        type: 'leg:riders',
        title: (rides) => `A rider was taken off ${rides} that you drive`,
      });
    }
    await tellCarpoolChanged(ctx, carpool.id);
  }
  if (familyGoes) await eraseFamilyDestinations(ctx, familyId);
}

/** Takes members off legs as riders and then as drivers, and says whether more may be left. */
async function takeOffSomeLegs(ctx, carpool, members, lostSeats) {
  const seats = await unseatRiders(ctx.db, { carpoolId: carpool.id }, idsOf(members));
  lostSeats.push(...seats);
  if (seats.length === SEATS_AT_ONCE) return true;
  const some = { now: ctx.clock.now(), limit: MAX_CLAIMS_AT_ONCE };
  const drives = await listLegsClaimedBy(ctx.db, carpool.id, idsOf(members), some);
  await releaseLegs(ctx, carpool, drives);
  return drives.length === some.limit;
}

async function withdrawFamily(ctx, carpool, members, departure) {
  const key = { carpoolId: carpool.id, familyId: members[0].familyId };
  const people = await listParticipants(ctx.db, carpool.id);
  await deleteStandingRiders(ctx.db, carpool.id, idsOf(members));
  await deleteStopRow(ctx.db, key);
  await deleteScheduleLink(ctx.db, carpool.id, key.familyId);
  await saveCarpoolFamilies(ctx.db, [{ ...key, status: 'left', joinedAt: 0 }]);
  await revokeCarpoolInvites(ctx.db, carpool.id, key.familyId);
  await tellMembers(ctx, idsOf(members), 'carpool:changed', { carpoolId: carpool.id });
  const heirId = carpool.organizerFamilyId === key.familyId ? await handOver(ctx, carpool) : null;
  await alertOfDeparture(ctx, carpool, { ...departure, ...key, people, heirId });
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
