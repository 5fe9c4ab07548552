import { randomUUID } from 'node:crypto';
import { MAX_CARD_CHECKS_PER_DAY } from '@family/common/limits';
import { DAY, HOUR, SECOND } from '@family/common/time';
import { Refusal } from '../../errors.js';
import { countCardChecks, insertCardCheck } from '../../models/cardChecks.js';

/**
 * Counts one new card check, or refuses it, so that nobody can try stolen cards on the operator's
 * account. The count is in the database, where it outlives a restart and every server shares it.
 */
export async function spendCardCheck(ctx, accountId) {
  const now = ctx.clock.now();
  const limit = Math.ceil(MAX_CARD_CHECKS_PER_DAY * ctx.settings.rateLimitScale);
  const { count, earliest } = await countCardChecks(ctx.db, accountId, now - DAY);
  if (count >= limit) {
    ctx.log.warn({ accountId, limit }, 'An account is over the daily limit of card checks');
    const waitMs = earliest + DAY - now;
    const message = `That is over the limit of ${limit} card checks in a day. Try again in ${Math.ceil(waitMs / HOUR)} h.`;
    const retryAfterSec = Math.ceil(waitMs / SECOND);
    throw Object.assign(new Refusal(429, 'RATE_LIMITED', message), { retryAfterSec });
  }
  await insertCardCheck(ctx.db, { id: randomUUID(), accountId, startedAt: now });
}
