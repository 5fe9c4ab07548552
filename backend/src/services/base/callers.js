import { forbidden, notFound, Refusal } from '../../errors.js';
import { selectCaller } from '../../models/devices.js';
import { forgetLinkRequest } from '../../models/linkCodes.js';
import { findMember } from '../../models/members.js';

/**
 * Who is using this device: `{ deviceId, platform, accountId, memberId, familyId, role,
 * displayName }`. A child has no account, and the last four are null outside a family.
 */
export async function identify(ctx, deviceId) {
  const [row] = await selectCaller(ctx.db, { deviceId });
  if (!row) throw deviceRemoved();
  const { mayResendLink, ...caller } = row;
  // A call shows that a child's device got its token, so the link may not be asked for again.
  if (mayResendLink) await forgetLinkRequest(ctx.db, caller.memberId, deviceId);
  return caller;
}

export function deviceRemoved() {
  return new Refusal(401, 'DEVICE_REMOVED', 'This device was removed.');
}

export function noFamily() {
  return forbidden('Create or join a family first.', 'NO_FAMILY');
}

export function assertAccount(caller) {
  if (!caller.accountId) throw forbidden('Ask a guardian to do this.');
}

export function assertMember(caller) {
  if (!caller.memberId) throw noFamily();
}

export function assertGuardian(caller) {
  assertMember(caller);
  if (caller.role !== 'guardian') throw forbidden('Only a guardian can do this.');
}

/** A member of the caller's family. Anyone else is not found. */
export async function relative(ctx, caller, memberId) {
  const member = await findMember(ctx.db, memberId);
  if (!member || member.familyId !== caller.familyId) throw notFound();
  return member;
}

/** A child of the caller's family, for a caller who is a guardian. */
export async function ownChild(ctx, caller, memberId) {
  const member = await relative(ctx, caller, memberId);
  assertGuardian(caller);
  if (member.role !== 'child') throw forbidden("This is only for a child's profile.");
  return member;
}

/** The member whose sharing the caller decides: themselves unless a child, or a guardian's child. */
export function selfOrOwnChild(ctx, caller, memberId) {
  if (memberId !== caller.memberId) return ownChild(ctx, caller, memberId);
  assertAccount(caller);
  return relative(ctx, caller, memberId);
}
