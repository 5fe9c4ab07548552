import { randomUUID } from 'node:crypto';
import { LINK_CODE_LIFETIME_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { conflict } from '../../errors.js';
import { lockFamily } from '../../models/families.js';
import {
  findCurrentLinkCode,
  findLinkCode,
  insertLinkCode,
  markLinkCodeUsed,
  revokeLinkCodes,
} from '../../models/linkCodes.js';
import { findMember, updateMember } from '../../models/members.js';
import { listStates } from '../../models/trackingStates.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { ownChild, relative } from '../base/callers.js';
import { assertCodeUsable, hashCode, newCode } from '../base/codes.js';
import { addDevice, revokeDevices } from '../accounts/devices.js';
import { memberView } from '../base/views.js';
import { transact } from '../base/work.js';

// Making a code, using one and withdrawing consent each take the family's lock, so none overlap.

function assertConsent(child) {
  if (child.consentStatus !== 'verified') {
    throw conflict(
      'CONSENT_REQUIRED',
      `A guardian has to give consent for ${child.displayName} first.`,
    );
  }
}

/** A new code revokes the earlier codes and the earlier device. */
export function createLinkCode(ctx, caller, memberId) {
  return transact(ctx, async (ctx) => {
    await lockFamily(ctx.db, caller.familyId);
    const child = await ownChild(ctx, caller, memberId);
    const guardian = await relative(ctx, caller, caller.memberId);
    assertConsent(child);
    await revokeLinkCodes(ctx.db, child.id);
    await revokeDevices(ctx, { memberId: child.id });
    const { code, codeHash } = newCode();
    const expiresAt = ctx.clock.now() + LINK_CODE_LIFETIME_MS;
    const id = randomUUID();
    await insertLinkCode(ctx.db, {
      id,
      memberId: child.id,
      createdByMemberId: guardian.id,
      codeHash,
      expiresAt,
    });
    await tellFamilyChanged(ctx, child.familyId);
    return {
      id,
      code,
      url: `${ctx.settings.publicUrl}/app/link/${code}`,
      expiresAt: toIso(expiresAt),
    };
  });
}

/** What a guardian needs to know before making a code, and while showing one. */
export async function describeLink(ctx, caller, memberId) {
  // The code is read first, so that a code that has just been used is never seen without its device.
  const current = await findCurrentLinkCode(ctx.db, memberId);
  const { consentStatus, deviceId } = await ownChild(ctx, caller, memberId);
  const code = current && {
    id: current.id,
    createdByMemberId: current.createdByMemberId,
    usable: current.usedAt === null && current.expiresAt > ctx.clock.now(),
  };
  return { consentStatus, deviceId, code: code ?? null };
}

/** Whether this is the request that used the code, sent again because its reply was lost. */
async function isResend(ctx, linkCode, child, requestHash) {
  if (!requestHash || requestHash !== linkCode.requestHash) return false;
  if (linkCode.expiresAt <= ctx.clock.now() || child.deviceId !== linkCode.deviceId) return false;
  // A device that has made a call already has its token. Most calls clear the request's hash, but a
  // check-in only records its time, so that is looked at too.
  const [{ lastHeardAt }] = await listStates(ctx.db, [child.id]);
  return lastHeardAt === null || lastHeardAt < linkCode.usedAt;
}

function linkView(ctx, child) {
  return {
    deviceToken: ctx.tokens.forChildDevice(child.deviceId, child.id),
    member: memberView(child),
  };
}

export function linkDevice(ctx, { code, platform, requestId }) {
  const requestHash = requestId ? hashCode(requestId) : null;
  return transact(ctx, async (ctx) => {
    const find = () => findLinkCode(ctx.db, hashCode(code));
    const unlocked = await find();
    if (unlocked) await lockFamily(ctx.db, unlocked.familyId);
    const linkCode = await find();
    const child = linkCode && (await findMember(ctx.db, linkCode.memberId));
    if (child && (await isResend(ctx, linkCode, child, requestHash))) return linkView(ctx, child);
    assertCodeUsable(linkCode, ctx.clock.now(), 'code');
    assertConsent(child);

    await revokeDevices(ctx, { memberId: child.id });
    const { id: deviceId } = await addDevice(ctx, { memberId: child.id, platform });
    await markLinkCodeUsed(ctx.db, linkCode.id, { usedAt: ctx.clock.now(), deviceId, requestHash });
    await updateMember(ctx.db, child.id, { deviceId });
    await tellFamilyChanged(ctx, child.familyId);
    return linkView(ctx, { ...child, deviceId });
  });
}
