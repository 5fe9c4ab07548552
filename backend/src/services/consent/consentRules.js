import { MINUTE } from '@family/common/time';
import { HOLD } from '../../adapters/stripeProcessor.js';

/** This is just over the processor's minimum of 30 minutes, since an open page costs reads. */
export const CHECKOUT_LIFETIME_MS = 35 * MINUTE;

/** A page is closed once it has declined this many cards. */
export const MAX_DECLINES = 5;

/** The guardian who last opened the payment page, and so is taken to be the one who pays. */
export function payerOf(consent) {
  return consent.payerMemberId ?? consent.guardianMemberId;
}

/** Deleting a member empties the consent's reference to them and leaves the processor's ids. */
export function isBeingDeleted(consent) {
  return consent.childMemberId === null || consent.guardianMemberId === null;
}

/** Whether a checkout is the very check that this consent asked for. */
export function isExpectedCheck(consent, { id, consentId, live, intent }) {
  return (
    id === consent.checkoutId &&
    consentId === consent.id &&
    intent.consentId === consent.id &&
    intent.amount === HOLD.amount &&
    intent.currency === HOLD.currency &&
    live === (consent.processorMode === 'live')
  );
}

/**
 * What to do about a consent, given its checkout as the processor has just described it (null when
 * none is saved). The first match wins, so the order is the rule: money comes before all else.
 */
export function nextStep(consent, checkout, payerIsBack) {
  if (!checkout) return isBeingDeleted(consent) ? 'failUnopened' : 'createCheckout';

  const { status, intent } = checkout;
  if (intent?.captured) return intent.refunded ? 'failCaptured' : 'refund';
  if (intent?.status === 'requires_capture') return 'voidHold';
  if (consent.state === 'failed') return 'wait';

  // Expiring a checkout cancels its unpaid intent too, so "canceled" alone proves no hold.
  const wasHeld = consent.state !== 'created' || status === 'complete';
  if (wasHeld) return intent?.status === 'canceled' ? 'finish' : 'wait';
  if (status === 'expired') return 'failExpired';
  if (isBeingDeleted(consent) || consent.declines >= MAX_DECLINES) return 'expireCheckout';

  // A declined page can still be paid. It has to be closed before a retry may open another.
  const isDeclined = intent?.status === 'requires_payment_method' && intent.decline;
  if (isDeclined && payerIsBack) return 'expireCheckout';
  const chargeId = intent?.declinedChargeId;
  return chargeId && chargeId !== consent.countedChargeId ? 'countDeclines' : 'wait';
}

/** Why a consent fails when its page has expired with no hold. */
export function reasonForExpiry(consent) {
  if (isBeingDeleted(consent)) return 'cancelled';
  if (consent.declines >= MAX_DECLINES) return 'tooManyDeclines';
  return consent.failureReason ?? 'expired';
}
