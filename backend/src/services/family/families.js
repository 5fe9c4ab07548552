import { conflict, notFound } from '../../errors.js';
import { findAccount, lockAccount, updateAccount } from '../../models/accounts.js';
import { attachDevicesToMember } from '../../models/devices.js';
import { findFamily, insertFamily, renameFamily } from '../../models/families.js';
import { findMember, findMemberOfAccount } from '../../models/members.js';
import { signOutKeyOf } from '../accounts/signIns.js';
import { deviceRemoved } from '../base/callers.js';
import { idForRequest } from '../base/codes.js';
import { accountView, familyView, memberView } from '../base/views.js';
import { transact } from '../base/work.js';
import { addMember } from './members.js';

/** A resend gives the same family, under the name that was sent last. */
export function createFamily(ctx, caller, { id: requestId, name }) {
  const id = idForRequest(ctx, caller.accountId, requestId);
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx.db, caller.accountId);
    const earlier = await findFamily(ctx.db, id);
    if (earlier) {
      const founder = await findMemberOfAccount(ctx.db, caller.accountId);
      if (founder?.familyId !== id || founder.role !== 'guardian') throw notFound();
      await renameFamily(ctx.db, id, name);
      return { family: familyView({ ...earlier, name }), member: memberView(founder) };
    }
    const family = { id, name, createdAt: ctx.clock.now() };
    await insertFamily(ctx.db, family);
    const member = await admitAccount(ctx, caller.accountId, {
      familyId: family.id,
      role: 'guardian',
    });
    return { family: familyView(family), member: memberView(member) };
  });
}

/** Makes an account a member of a family. Call it inside a transaction. */
export async function admitAccount(ctx, accountId, { familyId, role, birthYear }) {
  const account = await lockAccount(ctx.db, accountId);
  if (!account) throw deviceRemoved();
  if (await findMemberOfAccount(ctx.db, accountId)) {
    throw conflict(
      'ALREADY_IN_FAMILY',
      'You are already in a family. Leave it first, in Settings.',
    );
  }
  const { displayName } = account;
  const member = await addMember(ctx, { familyId, role, birthYear, displayName, accountId });
  await attachDevicesToMember(ctx.db, accountId, member.id);
  await updateAccount(ctx.db, accountId, { removalReason: null });
  return member;
}

export async function describeCaller(ctx, caller) {
  const account = caller.accountId && (await findAccount(ctx.db, caller.accountId));
  const member = caller.memberId && (await findMember(ctx.db, caller.memberId));
  const family = member && (await findFamily(ctx.db, member.familyId));
  return {
    account: account ? accountView(account) : null,
    device: {
      id: caller.deviceId,
      platform: caller.platform,
      signOutKey: account ? signOutKeyOf(ctx, caller.deviceId) : null,
    },
    member: family ? memberView(member) : null,
    family: family ? familyView(family) : null,
  };
}
