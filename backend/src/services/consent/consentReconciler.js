import { HOUR } from '@family/common/time';
import { ProcessorError } from '../../adapters/stripeProcessor.js';
import { findConsent, moveConsent } from '../../models/consents.js';
import { lockFamily } from '../../models/families.js';
import { findMember, updateMember } from '../../models/members.js';
import { tellFamilyChanged } from '../base/announcements.js';
import {
  CHECKOUT_LIFETIME_MS,
  isExpectedCheck,
  MAX_DECLINES,
  nextStep,
  payerOf,
  reasonForExpiry,
} from './consentRules.js';
import { transact } from '../base/work.js';

// Nothing here holds a lock while the processor is called. Each write is a compare-and-set on the
// row as it was read, and each processor call is safe to repeat, so any number of reconciles may
// race, on any servers, and any of them may die at any point.

const LATE_HOLD_WATCH_MS = 12 * HOUR;
const MAX_PASSES = 10;
/** What a step gives when it called the processor, or lost a compare-and-set. */
const READ_AGAIN = Symbol('read again');
const NO_TROUBLE = { unreachable: 0, refusedAt: null };

/**
 * Reads the processor and moves the consent as far as it can go. Gives the row as it then is, or
 * nothing if it has been erased. Trouble with the processor is noted on the row, not thrown.
 * `returningMemberId` is a guardian who says, for this call only, that they are back in the app.
 */
export async function reconcile(ctx, consentId, { returningMemberId } = {}) {
  const run = { returningMemberId, attempts: new Map() };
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
  const payerIsBack = run.returningMemberId === payerOf(noted);
  return STEPS[nextStep(noted, checkout, payerIsBack)](ctx, noted, checkout, run);
}

const STEPS = {
  async createCheckout(ctx, consent) {
    const { id, url } = await ctx.processor.createCheckout({
      consentId: consent.id,
      returnUrl: `${ctx.settings.publicUrl}/consent-return/${consent.id}`,
      expiresAt: ctx.clock.now() + CHECKOUT_LIFETIME_MS,
    });
    // If another reconcile saved its checkout first, this one's address is never told to anyone.
    return save(ctx, consent, { checkoutId: id, paymentUrl: url, ...NO_TROUBLE });
  },

  async voidHold(ctx, consent, { intent }, run) {
    const isNewHold = consent.state === 'created';
    if (isNewHold && !(await save(ctx, consent, { state: 'authorized' }))) return READ_AGAIN;
    return attempt(run, 'void', () => ctx.processor.voidHold(intent.id));
  },

  async countDeclines(ctx, consent, checkout, run) {
    const { intent } = checkout;
    const declines = await ctx.processor.countDeclines(intent.id);
    const counted = await save(ctx, consent, {
      declines,
      countedChargeId: intent.declinedChargeId,
    });
    if (!counted) return READ_AGAIN;
    if (declines < MAX_DECLINES) return STEPS.wait(ctx, counted);
    const facts = { consentId: consent.id, memberId: payerOf(consent), declines };
    ctx.log.warn(facts, 'A payment page has declined too many cards, and is being closed');
    // The page takes more cards until it is closed, so no further read comes first.
    return STEPS.expireCheckout(ctx, counted, checkout, run);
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
    // A bank's approval can still land on an expired page, and would have to be voided.
    return fail(ctx, consent, reasonForExpiry(consent), { watched: 1 });
  },

  failUnopened: (ctx, consent) => fail(ctx, consent, 'cancelled'),

  wait(ctx, consent) {
    const isOver =
      consent.state === 'failed' && ctx.clock.now() >= consent.completedAt + LATE_HOLD_WATCH_MS;
    return save(ctx, consent, { ...NO_TROUBLE, watched: Number(!isOver) });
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
 * Calls the processor, and then has the caller read it again whatever the answer was. An error may
 * only mean that the action was done already, or that its reply was lost. If the same action is
 * still needed after that read, it really has failed, and this throws.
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
  if (consent.processorMode !== 'live') return fail(ctx, consent, 'testCard');
  throw new ProcessorError('This check needs a live key', { isLasting: true });
}

/** Only the call that marks the row writes to the log, so each spell of trouble is logged once. */
async function noteTrouble(ctx, { id }, error) {
  const facts = { consentId: id, reason: error.message };
  const mark = (unmarked, changes) => moveConsent(ctx.db, id, { watched: 1, ...unmarked }, changes);
  if (error.isLasting) {
    if (await mark({ refusedAt: null }, { refusedAt: ctx.clock.now(), unreachable: 0 })) {
      ctx.log.error(facts, 'The card processor refuses this server. Check its key and account');
    }
  } else if (await mark({ unreachable: 0 }, { unreachable: 1, refusedAt: null })) {
    ctx.log.warn(facts, 'The card processor has trouble');
  }
}

/** Gives the changed row, or nothing when someone else has moved it since it was read. */
function save(ctx, consent, changes) {
  if (Object.entries(changes).every(([column, value]) => consent[column] === value)) return consent;
  const { id, state, watched, checkoutId, childMemberId, declines } = consent;
  return moveConsent(ctx.db, id, { state, watched, checkoutId, childMemberId, declines }, changes);
}

function fail(ctx, consent, failureReason, changes) {
  // The child may have a newer consent by now, so one that has already failed leaves their status
  // alone.
  if (consent.state === 'failed') return save(ctx, consent, { watched: 0 });
  return conclude(ctx, consent, { state: 'failed', failureReason, ...changes });
}

/** Ends a consent, and gives its child the same status in the same transaction. */
function conclude(ctx, consent, changes) {
  return transact(ctx, async (ctx) => {
    const child = consent.childMemberId && (await findMember(ctx.db, consent.childMemberId));
    if (child) await lockFamily(ctx.db, child.familyId);
    const ending = { completedAt: ctx.clock.now(), paymentUrl: null, watched: 0, ...NO_TROUBLE };
    const ended = await save(ctx, consent, { ...ending, ...changes });
    if (ended && child) {
      await updateMember(ctx.db, child.id, { consentStatus: ended.state });
      await tellFamilyChanged(ctx, child.familyId);
    }
    return ended;
  });
}
