import { confirmsName } from '@family/common/childInputs';
import { conflict, forbidden, Refusal } from '../../errors.js';
import { deleteAccountRow, lockAccount } from '../../models/accounts.js';
import { listActiveDevices } from '../../models/devices.js';
import { deleteFamilyRow, lockFamily } from '../../models/families.js';
import { deleteMemberRows, findMemberOfAccount, listMembers } from '../../models/members.js';
import { confirmPassword } from '../accounts/accounts.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { assertAccount, assertGuardian, relative } from '../base/callers.js';
import { withdrawFromCarpools } from '../carpools/carpoolFamilies.js';
import { revokeDevices } from '../accounts/devices.js';
import { finishErasures, noteErasure } from '../upkeep/erasure.js';
import { endPickupsOf } from '../pickups/pickupProgress.js';
import { afterCommit, transact } from '../base/work.js';

// Leaving, being removed and being deleted all erase the Member and everything about them.

export function removeMember(ctx, caller, memberId, { confirmName = '' }) {
  return transact(ctx, async (ctx) => {
    await lockFamily(ctx.db, caller.familyId);
    const member = await relative(ctx, caller, memberId);
    const members = await listMembers(ctx.db, caller.familyId);
    if (member.id === caller.memberId) {
      assertAccount(caller);
      if (isLastGuardian(member, members) && members.length > 1) {
        throw conflict(
          'LAST_GUARDIAN',
          'You are the only guardian. Invite another, or remove the others first.',
        );
      }
    } else {
      assertGuardian(caller);
      const remover = await relative(ctx, caller, caller.memberId);
      if (member.role === 'guardian' && member.createdAt < remover.createdAt) {
        throw forbidden('You can only remove a guardian who joined after you.');
      }
      if (member.role === 'child' && !confirmsName(confirmName, member.displayName)) {
        throw new Refusal(400, 'NAME_MISMATCH', "Type the child's name to confirm.", 'confirmName');
      }
    }
    await eraseMembers(ctx, [member], members.length === 1);
  });
}

export async function deleteAccount(ctx, caller, { password, deleteFamily }) {
  await confirmPassword(ctx, caller, 'password', password);
  await transact(ctx, async (ctx) => {
    await lockAccount(ctx.db, caller.accountId);
    await revokeDevices(ctx, { accountId: caller.accountId });
    const member = await findMemberOfAccount(ctx.db, caller.accountId);
    if (member) {
      await lockFamily(ctx.db, member.familyId);
      const members = await listMembers(ctx.db, member.familyId);
      const familyGoes = isLastGuardian(member, members);
      if (familyGoes && !deleteFamily) {
        throw conflict(
          'FAMILY_GOES_TOO',
          "You are the only guardian, so the family and its children's data will be deleted too.",
        );
      }
      await eraseMembers(ctx, familyGoes ? members : [member], familyGoes);
    }
    await deleteAccountRow(ctx.db, caller.accountId);
    if (!member) await scrub(ctx);
  });
}

function isLastGuardian(member, members) {
  return members.every(({ id, role }) => (role === 'guardian') === (id === member.id));
}

async function eraseMembers(ctx, members, familyGoes) {
  const { familyId } = members[0];
  const ids = members.map(({ id }) => id);
  await endPickupsOf(ctx, members);
  await withdrawFromCarpools(ctx, members, { familyGoes });
  for (const { id, role } of members) {
    if (role === 'child') await revokeDevices(ctx, { memberId: id });
  }
  // Teens and guardians stay signed in, and their phones have to learn that they are out.
  const deviceIds = (await listActiveDevices(ctx.db, ids)).map(({ id }) => id);
  await afterCommit(ctx, ({ sockets }) => {
    sockets.toScreens(deviceIds, 'family:changed', {});
    sockets.toDevices(deviceIds, 'tracking:sync', {});
  });
  await deleteMemberRows(ctx.db, ids);
  if (familyGoes) await deleteFamilyRow(ctx.db, familyId);
  else await tellFamilyChanged(ctx, familyId);
  await scrub(ctx);
}

async function scrub(ctx) {
  await noteErasure(ctx);
  await afterCommit(ctx, finishErasures);
}
