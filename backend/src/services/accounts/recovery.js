import { randomInt } from 'node:crypto';
import { Refusal } from '../../errors.js';
import { findAccountByEmail, updateAccount } from '../../models/accounts.js';
import { hashCode } from '../base/codes.js';
import { transact } from '../base/work.js';
import { revokeDevices } from './devices.js';
import { guessFromAddress } from './guesses.js';
import { confirmPassword, isResentChange, lockUnchanged, passwordColumns } from './passwords.js';
import { openSignIn } from './signIns.js';

// A code is 100 random bits in Crockford's alphabet, which has no letters that look like digits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 20;

/** A code as it was made, however it was copied from paper. */
function tidied(typed) {
  return typed
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Gives a new code, which cancels the one before it. Only its hash is stored. */
export async function makeRecoveryCode(ctx, caller, password) {
  const account = await confirmPassword(ctx, caller, password);
  const pick = () => ALPHABET[randomInt(ALPHABET.length)];
  const code = Array.from({ length: CODE_LENGTH }, pick).join('');
  await transact(ctx, async (ctx) => {
    await lockUnchanged(ctx, account);
    await updateAccount(ctx.db, account.id, { recoveryCodeHash: hashCode(code) });
  });
  return code.match(/.{4}/g).join('-');
}

/** Uses up the code to set a new password, signs out every other device, and signs this one in. */
export async function recoverAccount(ctx, { email, recoveryCode, newPassword, ...signIn }) {
  const wrong = new Refusal(
    403,
    'WRONG_RECOVERY_CODE',
    'That email and recovery code do not match. A code works once, and a new code or password cancels it.',
  );
  const code = tidied(recoveryCode);
  const account = await findAccountByEmail(ctx.db, email);
  const isLive = account?.recoveryCodeHash === hashCode(code);
  // A code is too long to guess, so the right one gets in however many wrong tries were counted.
  if (!isLive) {
    const isResent = () => isResentChange(account, code, newPassword);
    const { address } = signIn;
    if (!(await guessFromAddress(ctx, { email, account, address }, isResent))) throw wrong;
  }

  const columns = isLive && (await passwordColumns(newPassword, code));
  return transact(ctx, async (ctx) => {
    const { recoveryCodeHash } = await lockUnchanged(ctx, account, wrong);
    if (isLive) {
      if (recoveryCodeHash !== account.recoveryCodeHash) throw wrong;
      await updateAccount(ctx.db, account.id, columns);
      await revokeDevices(ctx, { accountId: account.id });
    }
    return openSignIn(ctx, account.id, signIn);
  });
}
