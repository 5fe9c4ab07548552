import { randomBytes } from 'node:crypto';
import { updateAccount } from '../../models/accounts.js';
import { hashCode } from '../base/codes.js';
import { transact } from '../base/work.js';
import { revokeDevices } from './devices.js';
import { passwordColumns } from './passwords.js';

// A reset's password ends in a seal that only this server can compute. That tells it from a guess
// before any count is asked, so it gets its owner in while guesses are being refused.

const SEAL_LENGTH = 8;

function sealed(ctx, accountId, secret) {
  return secret + ctx.tokens.derive('reset', accountId, secret).slice(0, SEAL_LENGTH);
}

/** The operator's reset. It makes the password itself, so that none ends up in a shell's history. */
export async function resetPassword(ctx, accountId) {
  const password = sealed(ctx, accountId, randomBytes(9).toString('base64url'));
  const columns = await passwordColumns(password);
  await transact(ctx, async (ctx) => {
    await updateAccount(ctx.db, accountId, columns);
    await revokeDevices(ctx, { accountId });
  });
  return password;
}

/** Whether a reset of this account made the password. It may have been changed since. */
export function isFromReset(ctx, accountId, password) {
  return hashCode(password) === hashCode(sealed(ctx, accountId, password.slice(0, -SEAL_LENGTH)));
}
