import { randomUUID } from 'node:crypto';
import { isChild, needsBirthdayAnswer } from '@family/common/age';
import { INVITE_LIFETIME_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { notFound, Refusal } from '../../errors.js';
import {
  findFamilyInvite,
  findInviteByCode,
  insertInvite,
  listOpenInviteRows,
  updateInvite,
} from '../../models/invites.js';
import { listMembers } from '../../models/members.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { assertGuardian } from '../base/callers.js';
import { joinCarpool } from '../carpools/carpoolFamilies.js';
import { assertCodeUsable, hashCode, newCode } from '../base/codes.js';
import { admitAccount } from './families.js';
import { memberView } from '../base/views.js';
import { transact } from '../base/work.js';

export function inviteToFamily(ctx, caller, { role, birthYear, hasTurned13 }) {
  const now = ctx.clock.now();
  if (role === 'teen' && isChild({ birthYear, hasTurned13 }, now)) {
    const message = needsBirthdayAnswer(birthYear, now)
      ? 'Confirm that their 13th birthday has passed, or add them as a child.'
      : 'Someone born in that year is under 13. Add them as a child.';
    throw new Refusal(400, 'TOO_YOUNG', message, 'birthYear');
  }
  return issueInvite(ctx, caller, { role, birthYear });
}

/** Makes an invite that is bound to a `role` (with a teen's `birthYear`) or to a `carpoolId`. */
export async function issueInvite(
  ctx,
  caller,
  { role = null, birthYear = null, carpoolId = null },
) {
  const { code, codeHash } = newCode();
  const invite = {
    id: randomUUID(),
    role,
    carpoolId,
    expiresAt: ctx.clock.now() + INVITE_LIFETIME_MS,
  };
  await insertInvite(ctx.db, {
    ...invite,
    birthYear,
    codeHash,
    familyId: caller.familyId,
    createdByMemberId: caller.memberId,
  });
  return { ...inviteView(invite), code, url: `${ctx.settings.publicUrl}/app/join/${code}` };
}

function inviteView({ id, role, carpoolId, expiresAt }) {
  return { id, role, carpoolId, expiresAt: toIso(expiresAt) };
}

export async function listOpenInvites(ctx, caller) {
  return (await listOpenInviteRows(ctx.db, caller.familyId, ctx.clock.now())).map(inviteView);
}

export async function revokeInvite(ctx, caller, id) {
  if (!(await findFamilyInvite(ctx.db, caller.familyId, id))) throw notFound();
  assertGuardian(caller);
  await updateInvite(ctx.db, id, { revoked: 1 });
}

async function usableInvite(ctx, code) {
  const invite = await findInviteByCode(ctx.db, hashCode(code));
  assertCodeUsable(invite, ctx.clock.now(), 'invite');
  return invite;
}

export async function previewInvite(ctx, code) {
  const { role, familyName, carpoolName, expiresAt } = await usableInvite(ctx, code);
  return { role, familyName, carpoolName, expiresAt: toIso(expiresAt) };
}

export function acceptInvite(ctx, caller, code) {
  return transact(ctx, async (ctx) => {
    const invite = await usableInvite(ctx, code);
    await updateInvite(ctx.db, invite.id, { usedAt: ctx.clock.now(), birthYear: null });
    if (invite.carpoolId) return { carpool: await joinCarpool(ctx, caller, invite.carpoolId) };
    const member = await admitAccount(ctx, caller.accountId, invite);
    await alertGuardians(ctx, member);
    return { member: memberView(member) };
  });
}

async function alertGuardians(ctx, newcomer) {
  const members = await listMembers(ctx.db, newcomer.familyId);
  const guardians = members.filter(({ id, role }) => role === 'guardian' && id !== newcomer.id);
  await raiseAlerts(
    ctx,
    guardians.map((guardian) => ({
      memberId: guardian.id,
      aboutMemberId: newcomer.id,
      title: `${newcomer.displayName} joined your family`,
      body: `They joined as a ${newcomer.role}, with an invite link.`,
      data: { type: 'member:joined', memberId: newcomer.id },
    })),
  );
}
