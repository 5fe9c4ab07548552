import { idField } from '@family/common/inputs';
import { SECOND } from '@family/common/time';
import pLimit from 'p-limit';
import { Refusal } from '../../errors.js';
import {
  deleteOrphanedConsents,
  findConsent,
  listWatchedConsents,
  moveConsent,
} from '../../models/consents.js';
import { reconcile } from './consentReconciler.js';
import { readGapMs } from './consentRules.js';
import { noteErasure } from '../upkeep/erasure.js';
import { transact } from '../base/work.js';

// The prompts to look at the processor. None of them is believed: each only leads to a reconcile.

const POLL_GAP_MS = SECOND;
const READS_AT_ONCE = 8;

/** Reconciles, unless some server has taken its turn at this consent in the last `gapMs`. */
export async function reconcileIfDue(ctx, consent, gapMs = POLL_GAP_MS) {
  const { id, watched, readAt } = consent;
  const now = ctx.clock.now();
  // A clock that was set back must not hold up a void.
  const isDue = watched && Math.abs(now - readAt) >= gapMs;
  const isMyTurn = isDue && (await moveConsent(ctx.db, id, { readAt }, { readAt: now }));
  return isMyTurn ? reconcile(ctx, id) : consent;
}

/** The timer's work, which voids a hold with no app and no webhook. */
export async function sweepConsents(ctx) {
  const inTurn = pLimit(READS_AT_ONCE);
  const check = (consent) =>
    ctx.background.run('Checking a consent', () =>
      reconcileIfDue(ctx, consent, readGapMs(consent, ctx.clock.now())),
    );
  await Promise.all((await listWatchedConsents(ctx.db)).map((consent) => inTurn(check, consent)));
}

export function eraseOrphanedConsents(ctx) {
  return transact(ctx, async (ctx) => {
    if ((await deleteOrphanedConsents(ctx.db)) > 0) await noteErasure(ctx);
  });
}

/** Anyone can open the return page, so it is throttled like a poll and never closes a page. */
export async function followReturnPage(ctx, consentId) {
  const consent = await findConsent(ctx.db, consentId);
  if (consent) await reconcileIfDue(ctx, consent);
}

export async function followWebhook(ctx, rawBody, signature) {
  const event = ctx.processor.readWebhook(rawBody, signature, ctx.clock.now());
  if (!event) throw new Refusal(400, 'BAD_SIGNATURE', 'The signature does not match.');
  // The operator's account may also take payments that have nothing to do with this app.
  const consentId = idField.safeParse(event.consentId);
  if (consentId.success) await reconcile(ctx, consentId.data);
}
