import { confirmsName } from '@family/common/childInputs';
import { conflict, forbidden, Refusal } from '../../errors.js';
import { deleteAccountRow, lockAccount, updateAccount } from '../../models/accounts.js';
import { deleteSomeDeliveries, deviceIdsOf, listActiveDevices } from '../../models/devices.js';
import { deleteFamilyRow, lockFamily } from '../../models/families.js';
import { passOnUsedInvites } from '../../models/invites.js';
import { revokeUnusedCodesBy } from '../../models/linkCodes.js';
import { deleteMemberRows, findMemberOfAccount, listMembers } from '../../models/members.js';
import { lockFamilyStates } from '../../models/trackingStates.js';
import { confirmPassword } from '../accounts/passwords.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { assertAccount, assertGuardian, relative } from '../base/callers.js';
import { idsOf } from '../base/groupBy.js';
import { eraseSomeSeats, withdrawFromCarpools } from '../carpools/carpoolFamilies.js';
import { revokeDevices } from '../accounts/devices.js';
import { deleteChunk, deleteHistory, finishErasures, noteErasure } from '../upkeep/erasure.js';
import { endPickupsOf } from '../pickups/pickupProgress.js';
import { afterCommit, transactInSteps } from '../base/work.js';
import { applyPause } from '../visibility/sharingControls.js';
import { alertAccountDeleted, alertRemoved } from './memberAlerts.js';

// Leaving, being removed and being deleted all erase the Member and everything about them.

const HISTORY = [
  ['placeEvents', 'memberId'],
  ['alerts', 'memberId'],
  ['alerts', 'aboutMemberId'],
  ['pickups', 'driverMemberId'],
  ['pickups', 'riderMemberId'],
  ['hiddenSpans', 'subjectMemberId'],
  ['deviceLinkCodes', 'memberId'],
  ['invites', 'createdByMemberId'],
];
const NAMES = new Intl.ListFormat('en-GB');

export function removeMember(ctx, caller, memberId, { confirmName = '' }) {
  const lostSeats = [];
  return transactInSteps(ctx, async (ctx) => {
    await lockEveryone(ctx, caller.familyId);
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
    const unfinished = await eraseHistory(ctx, [member], lostSeats);
    if (unfinished) return unfinished;
    await eraseMembers(ctx, [member], { familyGoes: members.length === 1, lostSeats });
    if (member.id !== caller.memberId) await explainRemoval(ctx, [member], 'removed');
    await alertRemoved(ctx, member, caller);
    await scrub(ctx);
  });
}

export async function deleteAccount(ctx, caller, { password, deleteFamily }) {
  await confirmPassword(ctx, caller, password);
  await eraseAccount(ctx, caller.accountId, (effects) => {
    if (!deleteFamily) throw conflict('FAMILY_GOES_TOO', `You are the only guardian. ${effects}`);
  });
}

/** Before the last guardian takes the family along, `checkFamilyMayGo(effects)` can throw. */
export function eraseAccount(ctx, accountId, checkFamilyMayGo) {
  const lostSeats = [];
  return transactInSteps(ctx, async (ctx) => {
    await lockAccount(ctx.db, accountId);
    const member = await findMemberOfAccount(ctx.db, accountId);
    if (member) {
      await lockEveryone(ctx, member.familyId);
      const members = await listMembers(ctx.db, member.familyId);
      const others = members.filter(({ id }) => id !== member.id);
      const familyGoes = isLastGuardian(member, members);
      if (familyGoes) checkFamilyMayGo(effectsOn(others));
      const going = familyGoes ? members : [member];
      const unfinished = await eraseHistory(ctx, going, lostSeats);
      if (unfinished) return unfinished;
      await eraseMembers(ctx, going, { familyGoes, lostSeats });
      if (familyGoes) await explainRemoval(ctx, others, 'familyDeleted');
      else await alertAccountDeleted(ctx, member);
    }
    // These are the alerts that named them when they left a family.
    const unfinished = await deleteHistory(ctx, [['alerts', 'topicId']], [accountId]);
    if (unfinished) return unfinished;
    await revokeDevices(ctx, { accountId });
    await deleteAccountRow(ctx.db, accountId);
    await scrub(ctx);
  });
}

/** Says what deleting the family does to each of its other members. */
function effectsOn(others) {
  const named = (wanted) =>
    NAMES.format(others.filter(({ role }) => role === wanted).map((one) => one.displayName));
  const [children, teens] = [named('child'), named('teen')];
  return [
    'The family and its places will be deleted too.',
    children && `All data about ${children} will be erased.`,
    teens && `${teens} will be put out of the family, and their history erased.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Keeps the reason that their app gives when it next shows Create Family. */
async function explainRemoval(ctx, members, removalReason) {
  for (const { accountId } of members) {
    if (accountId) await updateAccount(ctx.db, accountId, { removalReason });
  }
}

// An upload locks its tracking state and then writes alerts for the others. Waiting for the uploads
// here, before any row is deleted, keeps the two from deadlocking.
async function lockEveryone(ctx, familyId) {
  await lockFamily(ctx.db, familyId);
  await lockFamilyStates(ctx.db, familyId);
}

function isLastGuardian(member, members) {
  return members.every(({ id, role }) => (role === 'guardian') === (id === member.id));
}

/** Stops what the members have under way at once, and deletes one chunk of what they leave behind. */
async function eraseHistory(ctx, members, lostSeats) {
  for (const { id, role } of members) {
    if (role === 'child') await revokeDevices(ctx, { memberId: id });
  }
  // With a child's setup code, a guardian who is out could go on seeing the family.
  await revokeUnusedCodesBy(ctx.db, idsOf(members));
  await endPickupsOf(ctx, members);
  await keepUsedInvites(ctx, members);
  const unfinished =
    (await deleteSomeHistory(ctx, members)) ?? (await eraseSomeSeats(ctx, members, lostSeats));
  // A deletion that needs more steps hides the pins now, and lets no new point in.
  if (unfinished) for (const member of members) await applyPause(ctx, member, { paused: true });
  return unfinished;
}

// An invite is erased with its maker, but whoever joined with one may still open that link again.
async function keepUsedInvites(ctx, members) {
  const ids = idsOf(members);
  const family = await listMembers(ctx.db, members[0].familyId);
  const heir = family.find(({ id, role }) => role === 'guardian' && !ids.includes(id));
  if (heir) await passOnUsedInvites(ctx.db, ids, heir.id);
}

async function deleteSomeHistory(ctx, members) {
  const ids = idsOf(members);
  const devices = (...statuses) => deviceIdsOf(ctx.db, ids, statuses);
  // Deliveries go first, or each alert in a chunk would take one for every device along.
  return (
    (await deleteChunk((limit) =>
      deleteSomeDeliveries(ctx.db, devices('active', 'revoked'), limit),
    )) ??
    (await deleteHistory(ctx, [['devices', 'id']], devices('revoked'))) ??
    deleteHistory(ctx, HISTORY, ids)
  );
}

async function eraseMembers(ctx, members, { familyGoes, lostSeats }) {
  const { familyId } = members[0];
  const ids = idsOf(members);
  await withdrawFromCarpools(ctx, members, { familyGoes, lostSeats });
  // Teens and guardians stay signed in, and their phones have to learn that they are out.
  const deviceIds = idsOf(await listActiveDevices(ctx.db, ids));
  await afterCommit(ctx, ({ sockets }) => {
    sockets.toScreens(deviceIds, 'family:changed', {});
    sockets.toDevices(deviceIds, 'tracking:sync', {});
  });
  await deleteMemberRows(ctx.db, ids);
  if (familyGoes) await deleteFamilyRow(ctx.db, familyId);
  else await tellFamilyChanged(ctx, familyId);
}

async function scrub(ctx) {
  await noteErasure(ctx);
  await afterCommit(ctx, finishErasures);
}
