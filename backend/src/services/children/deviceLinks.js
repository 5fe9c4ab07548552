import { randomUUID } from 'node:crypto';
import { LINK_CODE_LIFETIME_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { conflict } from '../../errors.js';
import { lockFamily } from '../../models/families.js';
import {
  findLinkCode,
  insertLinkCode,
  markLinkCodeUsed,
  revokeLinkCodes,
} from '../../models/linkCodes.js';
import { findMember, updateMember } from '../../models/members.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { ownChild } from '../base/callers.js';
import { assertCodeUsable, hashCode, newCode } from '../base/codes.js';
import { addDevice, revokeDevices } from '../accounts/devices.js';
import { memberView } from '../base/views.js';
import { transact } from '../base/work.js';

// Both take the family's lock, as withdrawing consent does, so none of the three can overlap.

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
    assertConsent(child);
    await revokeLinkCodes(ctx.db, child.id);
    await revokeDevices(ctx, { memberId: child.id });
    const { code, codeHash } = newCode();
    const expiresAt = ctx.clock.now() + LINK_CODE_LIFETIME_MS;
    await insertLinkCode(ctx.db, { id: randomUUID(), memberId: child.id, codeHash, expiresAt });
    await tellFamilyChanged(ctx, child.familyId);
    return { code, url: `${ctx.settings.publicUrl}/app/link/${code}`, expiresAt: toIso(expiresAt) };
  });
}

export function linkDevice(ctx, { code, platform }) {
  return transact(ctx, async (ctx) => {
    const find = () => findLinkCode(ctx.db, hashCode(code));
    const unlocked = await find();
    if (unlocked) await lockFamily(ctx.db, unlocked.familyId);
    const linkCode = await find();
    assertCodeUsable(linkCode, ctx.clock.now(), 'code');
    const child = await findMember(ctx.db, linkCode.memberId);
    assertConsent(child);

    await markLinkCodeUsed(ctx.db, linkCode.id, ctx.clock.now());
    await revokeDevices(ctx, { memberId: child.id });
    const { id: deviceId } = await addDevice(ctx, { memberId: child.id, platform });
    await updateMember(ctx.db, child.id, { deviceId });
    await tellFamilyChanged(ctx, child.familyId);
    return {
      deviceToken: ctx.tokens.forChildDevice(deviceId),
      member: memberView({ ...child, deviceId }),
    };
  });
}
