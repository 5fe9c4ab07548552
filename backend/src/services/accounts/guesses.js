// Wrong passwords are counted by where they come from, so that a guesser slows only themselves.
// Each function runs `isRight()` as one guess and gives its answer. A right guess is not counted.

// Guesses at an old password say nothing about a new one, so a new password starts new counts.
// That holds on every server at once, even when the operator's command set it.
const targetOf = (email, account) => `${email} ${account?.passwordHash.slice(-12)}`;

async function counted(ctx, limit, key, isRight) {
  // Counting first stops many guesses at once from all passing under the limit.
  await ctx.limits.spend(limit, key);
  const answer = await isRight();
  if (answer) await ctx.limits.refund(limit, key);
  return answer;
}

/** A signed-in device has a count of its own. Only someone who has the password can add devices. */
export async function guessFromDevice(ctx, account, deviceId, isRight) {
  await ctx.limits.spend('passwordUse', deviceId);
  return counted(ctx, 'password', `${targetOf(account.email, account)} ${deviceId}`, isRight);
}

/**
 * Someone who is signed out is counted by address, and again with all other addresses. Those that
 * the account was lately used from are added up apart, so strangers cannot use up their tries.
 */
export function guessFromAddress(ctx, { email, account, address }, isRight) {
  const target = targetOf(email, account);
  const group = ctx.limits.isFamiliar(account?.id, address) ? 'familiar' : 'strange';
  return counted(ctx, 'password', `${target} ${address}`, () =>
    counted(ctx, 'passwordFromAnywhere', `${target} ${group}`, isRight),
  );
}
