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
import { revokeCarpoolInvites } from '../../models/invites.js';
import { listComingLegs } from '../../models/legs.js';
import { listMembers } from '../../models/members.js';
import { deleteCarpoolRiders } from '../../models/riders.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { tellMembers } from '../base/announcements.js';
import { assertGuardian } from '../base/callers.js';
import { assertOrganizer, changeCarpool, tellCarpoolChanged } from './carpoolAccess.js';
import { carpoolView } from './carpoolViews.js';
import { reopenLeg } from './legs.js';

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
  if (families.length > 0)
    await alertOrganizers(
      ctx,
      view,
      view.families.find(({ id }) => id === familyId),
    );
  return view;
}

async function alertOrganizers(ctx, carpool, newcomer) {
  const members = await listMembers(ctx.db, carpool.organizerFamilyId);
  await raiseAlerts(
    ctx,
    members
      .filter(({ role }) => role === 'guardian')
      .map(({ id }) => ({
        memberId: id,
        title: `A family joined ${carpool.name}`,
        body: `${newcomer.name} joined with an invite link.`,
        data: { type: 'carpool:joined', carpoolId: carpool.id },
      })),
  );
}

/** A family leaves by its own choice, or is removed by the organizer. */
export function removeFamily(ctx, caller, carpoolId, familyId) {
  return changeCarpool(ctx, caller, carpoolId, async (ctx, carpool) => {
    if (!idsOf(await listJoinedFamilies(ctx.db, carpoolId)).includes(familyId)) throw notFound();
    if (familyId !== caller.familyId) assertOrganizer(caller, carpool);
    await withdraw(ctx, carpool, await listMembers(ctx.db, familyId), true);
  });
}

/** Call it inside the transaction that erases these members of one family. */
export async function withdrawFromCarpools(ctx, members, { familyGoes }) {
  for (const { id } of await listJoinedCarpools(ctx.db, members[0].familyId)) {
    await withdraw(ctx, await lockCarpool(ctx.db, id), members, familyGoes);
    await tellCarpoolChanged(ctx, id);
  }
}

async function withdraw(ctx, carpool, members, wholeFamily) {
  const memberIds = idsOf(members);
  await deleteCarpoolRiders(ctx.db, carpool.id, memberIds);
  for (const leg of await listComingLegs(ctx.db, carpool.id, ctx.clock.now())) {
    if (memberIds.includes(leg.driverMemberId)) await reopenLeg(ctx, carpool, leg, 'released');
  }
  if (!wholeFamily) return;

  const { familyId } = members[0];
  await saveCarpoolFamilies(ctx.db, [
    { carpoolId: carpool.id, familyId, status: 'left', joinedAt: 0 },
  ]);
  await revokeCarpoolInvites(ctx.db, carpool.id, familyId);
  await tellMembers(ctx, memberIds, 'carpool:changed', { carpoolId: carpool.id });
  if (carpool.organizerFamilyId !== familyId) return;
  // The others still count on their rides, so the family that joined first takes over.
  const [heir] = await listJoinedFamilies(ctx.db, carpool.id);
  if (heir)
    await updateCarpoolRow(ctx.db, carpool.id, {
      organizerFamilyId: heir.id,
      destinationPlaceId: null,
    });
  else await deleteCarpoolRow(ctx.db, carpool.id);
}
