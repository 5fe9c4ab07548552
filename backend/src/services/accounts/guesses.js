// Wrong passwords are counted by where they come from, so that a guesser slows only themselves.
// Each `guess…` function runs `isRight()` as one guess and gives its answer, which is false if wrong.

const TRIES_OF_ONE = 20;
const TRIES_OF_A_GROUP = 100;

// Guesses at an old password say nothing about a new one, so a new password starts new counts.
// That holds on every server at once, even when the operator's command set it.
const targetOf = (email, account) => `${email} ${account?.passwordHash.slice(-12)}`;

/** Remembers that an account was rightly used from this address. */
export function noteFamiliarAddress(ctx, accountId, address) {
  ctx.guesses.familiarAddresses.set(`${accountId} ${address}`, true);
}

/** A signed-in device has a count of its own. Only someone who has the password can add devices. */
export async function guessFromDevice(ctx, account, deviceId, isRight) {
  await ctx.limits.spend('passwordUse', deviceId);
  return guessWithProof(ctx, account, deviceId, isRight);
}

/** Whoever has shown `proof`, something that no guesser has, shares a count with nobody. */
export function guessWithProof(ctx, account, proof, isRight) {
  return ctx.guesses.counted(`${targetOf(account.email, account)} ${proof}`, TRIES_OF_ONE, isRight);
}

/** Someone who is signed out is counted by address, and again with all addresses of its group. */
export function guessFromAddress(ctx, guesser, isRight) {
  const { counted, triedAddresses } = ctx.guesses;
  const { email, account, address } = guesser;
  const target = targetOf(email, account);
  return counted(`${target} ${address}`, TRIES_OF_ONE, () =>
    counted(`${target} ${groupOf(ctx, guesser)}`, TRIES_OF_A_GROUP, async () => {
      // The address is marked before the slow check. Otherwise every guess in a burst from it would
      // count as its first.
      triedAddresses.set(`${email} ${address}`, true);
      await ctx.limits.spend('signIn', address);
      return isRight();
    }),
  );
}

// An address gets one try a day among the new ones. So however fast a guesser's addresses
// try, they do not use up the tries that the owner needs at home or somewhere new.
function groupOf({ guesses }, { email, account, address }) {
  if (guesses.familiarAddresses.has(`${account?.id} ${address}`)) return 'familiar';
  return guesses.triedAddresses.has(`${email} ${address}`) ? 'tried before' : 'new';
}
