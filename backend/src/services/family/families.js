import { randomUUID } from 'node:crypto';
import { conflict } from '../../errors.js';
import { findAccount, lockAccount } from '../../models/accounts.js';
import { attachDevicesToMember } from '../../models/devices.js';
import { findFamily, insertFamily } from '../../models/families.js';
import { findMember, findMemberOfAccount } from '../../models/members.js';
import { deviceRemoved } from '../base/callers.js';
import { familyView, memberView } from '../base/views.js';
import { transact } from '../base/work.js';
import { addMember } from './members.js';

export function createFamily(ctx, caller, { name }) {
  return transact(ctx, async (ctx) => {
    const family = { id: randomUUID(), name, createdAt: ctx.clock.now() };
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
  return member;
}

export async function describeCaller(ctx, caller) {
  const account = caller.accountId && (await findAccount(ctx.db, caller.accountId));
  const member = caller.memberId && (await findMember(ctx.db, caller.memberId));
  const family = member && (await findFamily(ctx.db, member.familyId));
  return {
    account: account
      ? { id: account.id, email: account.email, displayName: account.displayName }
      : null,
    device: { id: caller.deviceId, platform: caller.platform },
    member: family ? memberView(member) : null,
    family: family ? familyView(family) : null,
  };
}
