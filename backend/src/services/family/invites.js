import { randomUUID } from 'node:crypto';
import { isChild, needsBirthdayAnswer, yearsSince } from '@family/common/age';
import { INVITE_LIFETIME_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { invalid, notFound } from '../../errors.js';
import {
  findFamilyInvite,
  findInviteByCode,
  insertFirstFamilyInvite,
  insertInvite,
  listOpenInviteRows,
  updateInvite,
} from '../../models/invites.js';
import { assertGuardian } from '../base/callers.js';
import { codeRefusal, hashCode, newCode } from '../base/codes.js';
import { transact } from '../base/work.js';

// Someone who turns 18 this year may still be 17.
const OLDEST_TEEN_YEARS = 18;

export function inviteToFamily(ctx, caller, { id, role, birthYear, hasTurned13 }) {
  if (role === 'teen') assertTeen({ birthYear, hasTurned13 }, ctx.clock.now());
  return issueInvite(ctx, caller, { id, role, birthYear });
}

function assertTeen({ birthYear, hasTurned13 }, now) {
  const years = yearsSince(birthYear, now);
  if (years < 0) throw invalid('birthYear', 'That year is still to come.');
  if (years > OLDEST_TEEN_YEARS) {
    const message = 'Someone born in that year is an adult. A teen is 13 to 17.';
    throw invalid('birthYear', message, 'TOO_OLD');
  }
  if (isChild({ birthYear, hasTurned13 }, now)) {
    const message = needsBirthdayAnswer(birthYear, now)
      ? 'Confirm that their 13th birthday has passed, or add them as a child.'
      : 'Someone born in that year is under 13. Add them as a child.';
    throw invalid('birthYear', message, 'TOO_YOUNG');
  }
}

/**
 * Makes an invite that is bound to a `role` (with a teen's `birthYear`) or to a `carpoolId`. The
 * code is computed from the request's `id`, which is never stored, so that a resend can be given
 * the same link although only the code's hash is kept.
 */
export function issueInvite(
  ctx,
  caller,
  { id: requestId = randomUUID(), role = null, birthYear = null, carpoolId = null },
) {
  const code = ctx.tokens.derive('invite', caller.memberId, requestId, role, carpoolId);
  const codeHash = hashCode(code);
  return transact(ctx, async (ctx) => {
    let invite = await findInviteByCode(ctx.db, codeHash);
    if (invite) {
      // A guardian who never saw the link may have revoked it before trying again.
      const isDead = codeRefusal(invite, ctx.clock.now(), 'invite');
      if (isDead) return issueInvite(ctx, caller, { role, birthYear, carpoolId });
      await updateInvite(ctx.db, invite.id, { birthYear });
    } else {
      const maker = { familyId: caller.familyId, createdByMemberId: caller.memberId };
      invite = { ...newInvite(ctx, codeHash), ...maker, role, birthYear, carpoolId };
      await insertInvite(ctx.db, invite);
    }
    return { ...inviteView(invite), code, url: linkTo(ctx, code) };
  });
}

/** The operator's invite admits one sign-up, which then creates a family of its own. */
export async function inviteFirstFamily(ctx) {
  const { code, codeHash } = newCode();
  await insertFirstFamilyInvite(ctx.db, newInvite(ctx, codeHash));
  return { url: linkTo(ctx, code) };
}

function newInvite(ctx, codeHash) {
  return { id: randomUUID(), codeHash, expiresAt: ctx.clock.now() + INVITE_LIFETIME_MS };
}

function linkTo(ctx, code) {
  return `${ctx.settings.publicUrl}/app/join/${code}`;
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
