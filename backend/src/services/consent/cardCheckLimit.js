import { randomUUID } from 'node:crypto';
import { MAX_CARD_CHECKS_PER_DAY } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { countCardChecks, insertCardCheck } from '../../models/cardChecks.js';
import { overLimit } from '../base/rateLimits.js';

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
    throw overLimit(`${limit} card checks`, DAY, earliest + DAY - now);
  }
  await insertCardCheck(ctx.db, { id: randomUUID(), accountId, startedAt: now });
}
