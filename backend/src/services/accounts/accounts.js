import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { MINUTE } from '@family/common/time';
import { Refusal } from '../../errors.js';
import {
  findAccount,
  findAccountByEmail,
  insertAccount,
  lockAccount,
  setPasswordHash,
} from '../../models/accounts.js';
import { lockDevice, updateDevice } from '../../models/devices.js';
import { findMemberOfAccount } from '../../models/members.js';
import { addDevice, revokeDevices } from './devices.js';
import { transact } from '../base/work.js';

const REUSE_GRACE_MS = 2 * MINUTE;

// Keyboards encode an accented letter in more than one way.
const hashPassword = (password) => hash(password.normalize('NFKC'));

let decoyHash;

/** An unknown email takes as long to refuse as a wrong password. */
async function passwordMatches(ctx, email, account, password) {
  await ctx.limits.spend('password', email);
  const against = account?.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  const matches = await verify(against, password.normalize('NFKC'));
  if (matches) await ctx.limits.refund('password', email);
  return matches;
}

export async function signUp(ctx, { email, password, displayName, platform }) {
  const passwordHash = await hashPassword(password);
  const account = {
    id: randomUUID(),
    email,
    passwordHash,
    displayName,
    createdAt: ctx.clock.now(),
  };
  return transact(ctx, async (ctx) => {
    if (!(await insertAccount(ctx.db, account))) {
      throw new Refusal(
        409,
        'EMAIL_TAKEN',
        'That email already has an account. Sign in instead.',
        'email',
      );
    }
    return ctx.tokens.forAccount(await addDevice(ctx, { accountId: account.id, platform }));
  });
}

export async function signIn(ctx, { email, password, platform }) {
  const wrong = new Refusal(401, 'WRONG_CREDENTIALS', 'That email and password do not match.');
  const account = await findAccountByEmail(ctx.db, email);
  if (!(await passwordMatches(ctx, email, account, password))) throw wrong;
  return transact(ctx, async (ctx) => {
    // The password may have been changed while it was being checked.
    if ((await lockAccount(ctx.db, account.id))?.passwordHash !== account.passwordHash) throw wrong;
    const member = await findMemberOfAccount(ctx.db, account.id);
    const device = await addDevice(ctx, { accountId: account.id, memberId: member?.id, platform });
    return ctx.tokens.forAccount(device);
  });
}

/**
 * Rotates a refresh token. The one before it stays good until its successor is used, so a lost
 * reply signs nobody out. An older one, long after, can only be a copy, and revokes the device.
 */
export async function refresh(ctx, refreshToken) {
  const claim = ctx.tokens.readRefreshToken(refreshToken);
  const tokens = claim && (await transact(ctx, (ctx) => rotate(ctx, claim)));
  if (!tokens) throw new Refusal(401, 'REFRESH_REFUSED', 'Sign in again to go on.');
  return tokens;
}

async function rotate(ctx, { deviceId, count }) {
  const device = await lockDevice(ctx.db, deviceId);
  if (device?.status !== 'active') return null;
  const now = ctx.clock.now();
  // A count from the future means that the database was restored from a backup.
  if (count >= device.refreshCount) {
    const changes = { refreshCount: count + 1, refreshedAt: now };
    await updateDevice(ctx.db, deviceId, changes);
    return ctx.tokens.forAccount({ ...device, ...changes });
  }
  if (count === device.refreshCount - 1) return ctx.tokens.forAccount(device);
  if (now - device.refreshedAt > REUSE_GRACE_MS) await revokeDevices(ctx, { id: deviceId });
  return null;
}

export async function confirmPassword(ctx, caller, field, password) {
  const account = await findAccount(ctx.db, caller.accountId);
  if (!account || !(await passwordMatches(ctx, account.email, account, password))) {
    throw new Refusal(403, 'WRONG_PASSWORD', 'That is not your current password.', field);
  }
}

/** Sets a new password, and revokes every device of the account but `keptDeviceId`. */
export async function setPassword(ctx, accountId, password, keptDeviceId) {
  const passwordHash = await hashPassword(password);
  await transact(ctx, async (ctx) => {
    await setPasswordHash(ctx.db, accountId, passwordHash);
    await revokeDevices(ctx, { accountId }, keptDeviceId);
  });
}
