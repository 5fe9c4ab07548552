import { toIso } from '@family/common/time';
import { conflict, forbidden } from '../../errors.js';
import { listJoinedFamilies, lockCarpool } from '../../models/carpools.js';
import {
  findFirstFamilyInvite,
  findInviteByCode,
  updateFirstFamilyInvite,
  updateInvite,
} from '../../models/invites.js';
import { findMember } from '../../models/members.js';
import { identify } from '../base/callers.js';
import { assertCodeUsable, codeRefusal, hashCode } from '../base/codes.js';
import { memberView } from '../base/views.js';
import { transact } from '../base/work.js';
import { joinCarpool } from '../carpools/carpoolFamilies.js';
import { carpoolView } from '../carpools/carpoolViews.js';
import { admitAccount } from './families.js';
import { alertJoined } from './memberAlerts.js';

// This file covers what the person who is sent an invite does: sign up, look at it and accept it.

/** The invite with this code, if any. Its `kind` is teen, guardian, carpool or firstFamily. */
async function findInvite(ctx, code) {
  const invite = await findInviteByCode(ctx.db, hashCode(code));
  if (invite) return { ...invite, kind: invite.role ?? 'carpool' };
  const operators = await findFirstFamilyInvite(ctx.db, hashCode(code));
  return operators && { ...operators, kind: 'firstFamily' };
}

/** An invite that one account has signed up with counts as used for every other. */
function asSeenBy(ctx, accountId, invite) {
  const isAnothers = invite?.accountId && invite.accountId !== accountId;
  return isAnothers ? { ...invite, usedAt: ctx.clock.now() } : invite;
}

/** The live invite that a sign-up names, or null. Where one is needed, it refuses instead. */
export async function inviteForSignUp(ctx, code) {
  const invite = code && asSeenBy(ctx, null, await findInvite(ctx, code));
  const refusal = codeRefusal(invite, ctx.clock.now(), 'invite');
  if (!refusal) return invite;
  if (ctx.settings.signUps === 'open') return null;
  const message = code
    ? refusal.message
    : 'You need an invite to create an account here. Ask your family or carpool for a link.';
  throw Object.assign(forbidden(message, 'INVITE_REQUIRED'), { field: 'inviteCode' });
}

/** Keeps the invite for the account that signed up with it. The operator's has then done its job. */
export function reserveInvite(ctx, { id, kind }, accountId) {
  if (kind !== 'firstFamily') return updateInvite(ctx.db, id, { accountId });
  return updateFirstFamilyInvite(ctx.db, id, { accountId, usedAt: ctx.clock.now() });
}

/** Whether the caller is already where this invite leads. */
async function hasJoined(ctx, caller, invite) {
  if (!invite || !caller?.accountId) return false;
  if (invite.kind === 'firstFamily') return true;
  if (invite.kind !== 'carpool') return caller.familyId === invite.familyId;
  const families = await listJoinedFamilies(ctx.db, invite.carpoolId);
  return families.some(({ id }) => id === caller.familyId);
}

/** Someone who has already joined is told so, whatever has become of the link. */
export async function previewInvite(ctx, caller, code) {
  const invite = await findInvite(ctx, code);
  const joined = await hasJoined(ctx, caller, invite);
  if (!joined) {
    // Whoever signed up with it may be opening it on another device, and still has to sign in.
    const seen = caller ? asSeenBy(ctx, caller.accountId, invite) : invite;
    assertCodeUsable(seen, ctx.clock.now(), 'invite');
  }
  const { kind, role = null, familyName = null, carpoolName = null, carpoolId = null } = invite;
  return {
    kind,
    role,
    familyName,
    carpoolName,
    expiresAt: toIso(invite.expiresAt),
    admitsSignUp: invite.accountId === null,
    joined,
    carpoolId: joined ? carpoolId : null,
  };
}

export function acceptInvite(ctx, { deviceId }, code) {
  return transact(ctx, async (ctx) => {
    const invite = await findInvite(ctx, code);
    // An earlier send of this same request may have admitted the caller a moment ago.
    const caller = await identify(ctx, deviceId);
    const { accountId } = caller;
    if (invite?.kind === 'firstFamily') {
      throw conflict('NOTHING_TO_JOIN', 'This invite is for a new account and a new family.');
    }
    const wasAccepted = invite?.usedAt && invite.accountId === accountId;
    if (wasAccepted && (await hasJoined(ctx, caller, invite)))
      return sameReply(ctx, caller, invite);

    assertCodeUsable(asSeenBy(ctx, accountId, invite), ctx.clock.now(), 'invite');
    await updateInvite(ctx.db, invite.id, { usedAt: ctx.clock.now(), accountId, birthYear: null });
    if (invite.carpoolId) return { carpool: await joinCarpool(ctx, caller, invite.carpoolId) };
    const member = await admitAccount(ctx, accountId, invite);
    await alertJoined(ctx, member);
    return { member: memberView(member) };
  });
}

async function sameReply(ctx, caller, { carpoolId }) {
  if (!carpoolId) return { member: memberView(await findMember(ctx.db, caller.memberId)) };
  return { carpool: await carpoolView(ctx, caller, await lockCarpool(ctx.db, carpoolId)) };
}
