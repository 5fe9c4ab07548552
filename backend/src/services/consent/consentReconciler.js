import { HOUR } from '@family/common/time';
import { ProcessorError } from '../../adapters/stripeProcessor.js';
import { findConsent, moveConsent } from '../../models/consents.js';
import { lockFamily } from '../../models/families.js';
import { findMember, updateMember } from '../../models/members.js';
import { tellFamilyChanged } from '../base/announcements.js';
import { CHECKOUT_LIFETIME_MS, isBeingDeleted, isExpectedCheck, nextStep } from './consentRules.js';
import { transact } from '../base/work.js';

// Nothing here holds a lock while the processor is called. Each write is a compare-and-set on the
// row as it was read, and each processor call is safe to repeat, so any number of reconciles may
// race, on any servers, and any of them may die at any point.

const LATE_HOLD_WATCH_MS = 12 * HOUR;
const MAX_PASSES = 10;
/** What a step gives when it called the processor, or lost a compare-and-set. */
const READ_AGAIN = Symbol('read again');

/**
 * Reads the processor and moves the consent as far as it can go. Gives the row as it then is, or
 * nothing if it has been erased. Trouble with the processor is noted on the row, not thrown.
 */
export async function reconcile(ctx, consentId, { guardianIsBack = false } = {}) {
  const run = { guardianIsBack, attempts: new Map() };
  for (let passes = 0; passes < MAX_PASSES; passes++) {
    // The row is read first, so that what the processor says is never older than the row.
    const consent = await findConsent(ctx.db, consentId);
    if (!consent?.watched) return consent;
    try {
      const outcome = await takeStep(ctx, consent, run);
      if (outcome && outcome !== READ_AGAIN) return outcome;
    } catch (error) {
      if (!(error instanceof ProcessorError)) throw error;
      await noteTrouble(ctx, consent, error);
      break;
    }
  }
  return findConsent(ctx.db, consentId);
}

async function takeStep(ctx, consent, run) {
  if (consent.processorMode !== ctx.processor.mode) return leaveOtherProcessor(ctx, consent);
  const checkout = consent.checkoutId && (await ctx.processor.readCheckout(consent.checkoutId));
  const noted = checkout ? await save(ctx, consent, factsOf(consent, checkout)) : consent;
  if (!noted) return READ_AGAIN;
  return STEPS[nextStep(noted, checkout, run.guardianIsBack)](ctx, noted, checkout, run);
}

const STEPS = {
  async createCheckout(ctx, consent) {
    const { id, url } = await ctx.processor.createCheckout({
      consentId: consent.id,
      returnUrl: `${ctx.settings.publicUrl}/consent-return/${consent.id}`,
      expiresAt: ctx.clock.now() + CHECKOUT_LIFETIME_MS,
    });
    // If another reconcile saved its checkout first, this one's address is never told to anyone.
    return save(ctx, consent, { checkoutId: id, paymentUrl: url, unreachable: 0 });
  },

  async voidHold(ctx, consent, { intent }, run) {
    const isNews = consent.state === 'created';
    if (isNews && !(await save(ctx, consent, { state: 'authorized' }))) return READ_AGAIN;
    return attempt(run, 'void', () => ctx.processor.voidHold(intent.id));
  },

  expireCheckout: (ctx, consent, { id }, run) =>
    attempt(run, 'expire', () => ctx.processor.expireCheckout(id)),

  refund: (ctx, consent, { intent }, run) =>
    attempt(run, 'refund', () => ctx.processor.refund(intent.id)),

  async finish(ctx, consent, checkout) {
    const voided = await save(ctx, consent, { state: 'voided' });
    if (!voided) return READ_AGAIN;
    if (voided.childMemberId === null) return fail(ctx, voided, 'cancelled');
    if (!isExpectedCheck(voided, checkout)) {
      ctx.log.error({ consentId: consent.id }, 'A voided hold was not the one that was asked for');
      return fail(ctx, voided, 'mismatch');
    }
    return conclude(ctx, voided, { state: 'verified', failureReason: null });
  },

  failCaptured(ctx, consent) {
    ctx.log.error({ consentId: consent.id }, 'A hold was captured by hand, and has been refunded');
    return fail(ctx, consent, 'captured');
  },

  failExpired(ctx, consent) {
    const reason = isBeingDeleted(consent) ? 'cancelled' : (consent.failureReason ?? 'expired');
    // A bank's approval can still land on an expired page, and would have to be voided.
    return fail(ctx, consent, reason, { watched: 1 });
  },

  failUnopened: (ctx, consent) => fail(ctx, consent, 'cancelled'),

  wait(ctx, consent) {
    const isOver =
      consent.state === 'failed' && ctx.clock.now() >= consent.completedAt + LATE_HOLD_WATCH_MS;
    return save(ctx, consent, { unreachable: 0, watched: Number(!isOver) });
  },
};

/** The processor forgets a decline when the page expires, so it is kept as the likely reason. */
function factsOf(consent, { url, intent }) {
  return {
    paymentUrl: url,
    ...(intent && { paymentIntentId: intent.id }),
    ...(intent?.decline && consent.state === 'created' && { failureReason: intent.decline }),
  };
}

/**
 * Calls the processor and has the caller read again whatever the answer: an error may mean that it
 * was done already, or that only the reply was lost. Being needed twice shows that it failed.
 */
async function attempt({ attempts }, name, call) {
  if (attempts.has(name)) throw attempts.get(name);
  try {
    await call();
    attempts.set(name, new ProcessorError(`The ${name} has not taken effect`));
  } catch (error) {
    if (!(error instanceof ProcessorError)) throw error;
    attempts.set(name, error);
  }
  return READ_AGAIN;
}

/** The operator has changed keys. A test check is dropped; a real one waits for its key. */
function leaveOtherProcessor(ctx, consent) {
  if (consent.processorMode === 'live') throw new ProcessorError('This check needs a live key');
  return fail(ctx, consent, 'testCard');
}

async function noteTrouble(ctx, consent, error) {
  if (consent.unreachable) return;
  ctx.log.warn({ consentId: consent.id, reason: error.message }, 'The card processor has trouble');
  await moveConsent(ctx.db, consent.id, { watched: 1 }, { unreachable: 1 });
}

/** Gives the changed row, or nothing when someone else has moved it since it was read. */
function save(ctx, consent, changes) {
  if (Object.entries(changes).every(([column, value]) => consent[column] === value)) return consent;
  const { id, state, watched, checkoutId, childMemberId } = consent;
  return moveConsent(ctx.db, id, { state, watched, checkoutId, childMemberId }, changes);
}

function fail(ctx, consent, failureReason, changes) {
  // A retry may own the child's status by now.
  if (consent.state === 'failed') return save(ctx, consent, { watched: 0 });
  return conclude(ctx, consent, { state: 'failed', failureReason, ...changes });
}

/** Ends a consent, and gives its child the same status in the same transaction. */
function conclude(ctx, consent, changes) {
  return transact(ctx, async (ctx) => {
    const child = consent.childMemberId && (await findMember(ctx.db, consent.childMemberId));
    if (child) await lockFamily(ctx.db, child.familyId);
    const ending = { completedAt: ctx.clock.now(), paymentUrl: null, unreachable: 0, watched: 0 };
    const ended = await save(ctx, consent, { ...ending, ...changes });
    if (ended && child) {
      await updateMember(ctx.db, child.id, { consentStatus: ended.state });
      await tellFamilyChanged(ctx, child.familyId);
    }
    return ended;
  });
}
