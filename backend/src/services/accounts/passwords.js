import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '../../errors.js';
import { findAccount, lockAccount, updateAccount } from '../../models/accounts.js';
import { deviceRemoved } from '../base/callers.js';
import { transact } from '../base/work.js';
import { revokeDevices } from './devices.js';
import { guessFromDevice } from './guesses.js';

// Hashes take turns, so that a burst of sign-ins leaves the other cores to check-ins.
const inTurn = pLimit(2);

// Keyboards encode an accented letter in more than one way.
export const hashPassword = (password) => inTurn(() => hash(password.normalize('NFKC')));

let decoyHash;

/** With no hash to compare, as for an unknown email, it takes just as long to say no. */
export async function matchesHash(passwordHash, password) {
  const against = passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  return inTurn(() => verify(against, password.normalize('NFKC')));
}

function wrongPassword(field) {
  return new Refusal(403, 'WRONG_PASSWORD', 'That is not your current password.', field);
}

async function accountOf(ctx, caller) {
  const account = await findAccount(ctx.db, caller.accountId);
  if (!account) throw deviceRemoved();
  return account;
}

/** Gives the caller's account, or refuses unless this is its password. */
export async function confirmPassword(ctx, caller, password) {
  const account = await accountOf(ctx, caller);
  const isRight = () => matchesHash(account.passwordHash, password);
  if (!(await guessFromDevice(ctx, account, caller.deviceId, isRight))) {
    throw wrongPassword('password');
  }
  return account;
}

/** Locks the account, and refuses if its password was changed while the old one was being checked. */
export async function lockUnchanged(ctx, account, refusal = wrongPassword('password')) {
  const locked = await lockAccount(ctx.db, account.id);
  if (locked?.passwordHash !== account.passwordHash) throw refusal;
  return locked;
}

const changeText = (proof, newPassword) => JSON.stringify([proof, newPassword]);

/** Whether this very `proof`, an old password or a recovery code, has just set this password. */
export function isResentChange(account, proof, newPassword) {
  return matchesHash(account?.passwordChangeHash, changeText(proof, newPassword));
}

/** The columns that a new password sets. It cancels the recovery code. */
export async function passwordColumns(newPassword, proof) {
  return {
    passwordHash: await hashPassword(newPassword),
    passwordChangeHash: proof ? await hashPassword(changeText(proof, newPassword)) : null,
    recoveryCodeHash: null,
  };
}

/** Sets a new password, and revokes the account's other devices. A resend changes nothing more. */
export async function changePassword(ctx, caller, { currentPassword, newPassword }) {
  const account = await accountOf(ctx, caller);
  const finding = await guessFromDevice(ctx, account, caller.deviceId, async () => {
    if (await matchesHash(account.passwordHash, currentPassword)) return 'right';
    return (await isResentChange(account, currentPassword, newPassword)) && 'resent';
  });
  if (!finding) throw wrongPassword('currentPassword');
  if (finding === 'resent') return;

  const columns = await passwordColumns(newPassword, currentPassword);
  await transact(ctx, async (ctx) => {
    await lockUnchanged(ctx, account, wrongPassword('currentPassword'));
    await updateAccount(ctx.db, account.id, columns);
    await revokeDevices(ctx, { accountId: account.id }, caller.deviceId);
  });
}
