import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY, MINUTE } from '@family/common/time';
import { Refusal } from '../../errors.js';
import {
  deleteSomeDeliveries,
  endedSignInIds,
  findDevice,
  listIdleSignIns,
  listSignIns,
  lockDevice,
  updateDevice,
} from '../../models/devices.js';
import { findMemberOfAccount } from '../../models/members.js';
import { deleteRowsOf } from '../../models/upkeep.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { hashCode, idForRequest } from '../base/codes.js';
import { transact } from '../base/work.js';
import { inChunks } from '../upkeep/erasure.js';
import { addDevice, revokeDevices } from './devices.js';
import { noteFamiliarAddress } from './guesses.js';

// A sign-in is a Device row that belongs to an account. A child's device is never one.

export const MAX_SIGN_INS = 30;
const SIGN_IN_IDLE_MS = 90 * DAY;
const REUSE_GRACE_MS = 2 * MINUTE;

/** The sign-in that an earlier request with this id made, in whatever state it is now. */
export function findRequestedSignIn(ctx, accountId, requestId) {
  return requestId && findDevice(ctx.db, idForRequest(ctx, accountId, requestId));
}

/** Gives the tokens of a new sign-in, or of the same one for a resend. Lock the account first. */
export async function openSignIn(ctx, accountId, { id: requestId, platform, address }) {
  noteFamiliarAddress(ctx, accountId, address);
  const earlier = await findRequestedSignIn(ctx, accountId, requestId);
  if (earlier?.status === 'active') return ctx.tokens.forAccount(earlier);

  const member = await findMemberOfAccount(ctx.db, accountId);
  const others = await listSignIns(ctx.db, accountId);
  // Each sign-in gets its own copy of every alert, so those unused for longest make room.
  const spare = others.filter(({ id }) => id !== member?.deviceId);
  const excess = Math.max(0, others.length + 1 - MAX_SIGN_INS);
  for (const { id } of spare.slice(0, excess)) await revokeDevices(ctx, { id });
  // With no other sign-in, the family's apps were showing this member as "Signed out".
  if (member && others.length === 0) await tellFamilyChanged(ctx, member.familyId);

  const id = idForRequest(ctx, accountId, earlier ? undefined : requestId);
  const device = await addDevice(ctx, { id, accountId, memberId: member?.id, platform });
  return ctx.tokens.forAccount(device);
}

/**
 * Rotates a refresh token. The one before it stays good until its successor is used, so a lost
 * reply signs nobody out. An older one, long after, can only be a copy, and revokes the device.
 */
export async function refresh(ctx, { refreshToken, address }) {
  const claim = ctx.tokens.readRefreshToken(refreshToken);
  const device = claim && (await transact(ctx, (ctx) => rotate(ctx, claim)));
  if (!device) throw new Refusal(401, 'REFRESH_REFUSED', 'Sign in again to go on.');
  noteFamiliarAddress(ctx, device.accountId, address);
  return ctx.tokens.forAccount(device);
}

async function rotate(ctx, { deviceId, count }) {
  const device = await lockDevice(ctx.db, deviceId);
  if (device?.status !== 'active') return null;
  const now = ctx.clock.now();
  // A count from the future means that the database was restored from a backup.
  if (count >= device.refreshCount) {
    const changes = { refreshCount: count + 1, refreshedAt: now };
    await updateDevice(ctx.db, deviceId, changes);
    return { ...device, ...changes };
  }
  if (count === device.refreshCount - 1) return device;
  if (now - device.refreshedAt > REUSE_GRACE_MS) await revokeDevices(ctx, { id: deviceId });
  return null;
}

/** A phone that signs out offline keeps only this key, which can do nothing but end the sign-in. */
export function signOutKeyOf(ctx, deviceId) {
  return `${deviceId}.${ctx.tokens.derive('sign out', deviceId)}`;
}

export async function signOutByKey(ctx, signOutKey) {
  const [id] = signOutKey.split('.');
  // Comparing hashes keeps the time taken from showing how much of a key was right.
  if (hashCode(signOutKey) === hashCode(signOutKeyOf(ctx, id))) await revokeDevices(ctx, { id });
}

/** Ends the sign-ins that nobody has used for 90 days, and forgets those that have ended. */
export async function retireSignIns(ctx) {
  const now = ctx.clock.now();
  for (const { id } of await listIdleSignIns(ctx.db, now - SIGN_IN_IDLE_MS)) {
    await revokeDevices(ctx, { id });
    await letOthersRun();
  }
  const ids = endedSignInIds(ctx.db, now - DAY);
  await inChunks((limit) => deleteSomeDeliveries(ctx.db, ids, limit));
  await inChunks((limit) => deleteRowsOf(ctx.db, 'devices', 'id', { ids, limit }));
}
