import { setTimeout as sleep } from 'node:timers/promises';
import { idField } from '@family/common/inputs';
import { Refusal } from '../../errors.js';
import {
  deleteOrphanedConsents,
  findConsent,
  listWatchedConsents,
  markWatchedConsentsUnread,
  moveConsent,
} from '../../models/consents.js';
import { reconcile } from './consentReconciler.js';
import { chooseForSweep, isDueForPoll, isDueForReturnPage, SWEEP } from './readSchedule.js';
import { noteErasure } from '../upkeep/erasure.js';
import { transact } from '../base/work.js';

// This file handles the webhook, the return page and the timer. What they report is never trusted:
// each only makes the server read the processor and reconcile the consent.

/** Reconciles, unless some server has taken a turn at this consent since its row was read. */
async function takeTurn(ctx, consent) {
  const { id, watched, readAt } = consent;
  const isMyTurn =
    watched && (await moveConsent(ctx.db, id, { readAt }, { readAt: ctx.clock.now() }));
  return isMyTurn ? reconcile(ctx, id) : consent;
}

export async function followPoll(ctx, consent) {
  const isDue = isDueForPoll(consent, ctx.clock.now(), ctx.processor.hasWebhook);
  return isDue ? takeTurn(ctx, consent) : consent;
}

/**
 * The timer's work, which voids a hold with no app and no webhook. Every server goes through the
 * same order at the same pace, so several together read no faster than one.
 */
export async function sweepConsents(ctx) {
  const watched = await listWatchedConsents(ctx.db);
  const checks = [];
  for (const consent of chooseForSweep(watched, ctx.clock.now(), ctx.processor.hasWebhook)) {
    if (checks.length > 0 && checks.length % SWEEP.batchSize === 0) await sleep(SWEEP.batchGapMs);
    checks.push(ctx.background.run('Checking a consent', () => takeTurn(ctx, consent)));
  }
  await Promise.all(checks);
}

/** A stopped server misses webhooks, and may start with a mended key, so every check is due. */
export function followServerStart(ctx) {
  return markWatchedConsentsUnread(ctx.db);
}

export function eraseOrphanedConsents(ctx) {
  return transact(ctx, async (ctx) => {
    if ((await deleteOrphanedConsents(ctx.db)) > 0) await noteErasure(ctx);
  });
}

/** Anyone can open the return page, so it is throttled and never closes a page. */
export async function followReturnPage(ctx, consentId) {
  const consent = await findConsent(ctx.db, consentId);
  if (consent && isDueForReturnPage(consent, ctx.clock.now())) await takeTurn(ctx, consent);
}

export async function followWebhook(ctx, rawBody, signature) {
  const event = ctx.processor.readWebhook(rawBody, signature, ctx.clock.now());
  if (!event) throw new Refusal(400, 'BAD_SIGNATURE', 'The signature does not match.');
  // The operator's account may also take payments that have nothing to do with this app.
  const consentId = idField.safeParse(event.consentId);
  if (consentId.success) await reconcile(ctx, consentId.data);
}
