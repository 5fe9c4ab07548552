import { randomUUID } from 'node:crypto';
import { Refusal } from '../../errors.js';
import { findAccountByEmail, insertAccount, updateAccount } from '../../models/accounts.js';
import { hashCode } from '../base/codes.js';
import { transact } from '../base/work.js';
import { inviteForSignUp, reserveInvite } from '../family/joining.js';
import { guessFromAddress, guessWithProof } from './guesses.js';
import { hashPassword, lockUnchanged, matchesHash } from './passwords.js';
import { isFromReset } from './resetPasswords.js';
import { findRequestedSignIn, openSignIn } from './signIns.js';

function emailTaken() {
  const message = 'That email already has an account. Sign in instead.';
  return new Refusal(409, 'EMAIL_TAKEN', message, 'email');
}

export async function signUp(ctx, request) {
  const { email, password, displayName, inviteCode } = request;
  const existing = await findAccountByEmail(ctx.db, email);
  if (existing && (await findRequestedSignIn(ctx, existing.id, request.id))) {
    // The first reply was lost, and the name may have been corrected since.
    const tokens = await signInWithPassword(ctx, existing, request, emailTaken());
    await updateAccount(ctx.db, existing.id, { displayName });
    return tokens;
  }

  const passwordHash = await hashPassword(password);
  const account = { id: randomUUID(), email, passwordHash, displayName };
  return transact(ctx, async (ctx) => {
    // The invite is checked first, so that nobody without one learns which emails have accounts.
    const invite = await inviteForSignUp(ctx, inviteCode);
    if (!(await insertAccount(ctx.db, { ...account, createdAt: ctx.clock.now() }))) {
      throw emailTaken();
    }
    if (invite) await reserveInvite(ctx, invite, account.id);
    return openSignIn(ctx, account.id, request);
  });
}

export async function signIn(ctx, request) {
  const wrong = new Refusal(401, 'WRONG_CREDENTIALS', 'That email and password do not match.');
  return signInWithPassword(ctx, await findAccountByEmail(ctx.db, request.email), request, wrong);
}

async function signInWithPassword(ctx, account, request, refusal) {
  const { email, password, address } = request;
  const isRight = () => matchesHash(account?.passwordHash, password);
  const guessing =
    account && isFromReset(ctx, account.id, password)
      ? guessWithProof(ctx, account, hashCode(password), isRight)
      : guessFromAddress(ctx, { email, account, address }, isRight);
  if (!(await guessing)) throw refusal;
  await ctx.limits.spend('signIn', account.id);
  return transact(ctx, async (ctx) => {
    await lockUnchanged(ctx, account, refusal);
    return openSignIn(ctx, account.id, request);
  });
}

/** The account that an operator's command names. */
export async function accountWithEmail(ctx, email) {
  const account = await findAccountByEmail(ctx.db, email);
  if (!account) throw new Refusal(404, 'NOT_FOUND', 'No account has that email.');
  return account;
}
