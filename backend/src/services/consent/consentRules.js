import { DAY, MINUTE, SECOND } from '@family/common/time';
import { HOLD } from '../../adapters/stripeProcessor.js';

/** Just over the processor's minimum of 30 minutes, since an open page is read every few seconds. */
export const CHECKOUT_LIFETIME_MS = 35 * MINUTE;

const OPEN_READ_GAP_MS = 3 * SECOND;
const LONGEST_READ_GAP_MS = 5 * MINUTE;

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
export function nextStep(consent, checkout, guardianIsBack) {
  if (!checkout) return isBeingDeleted(consent) ? 'failUnopened' : 'createCheckout';

  const { status, intent } = checkout;
  if (intent?.captured) return intent.refunded ? 'failCaptured' : 'refund';
  if (intent?.status === 'requires_capture') return 'voidHold';
  if (consent.state === 'failed') return 'wait';

  // Expiring a checkout cancels its unpaid intent too, so "canceled" alone proves no hold.
  const wasHeld = consent.state !== 'created' || status === 'complete';
  if (wasHeld) return intent?.status === 'canceled' ? 'finish' : 'wait';
  if (status === 'expired') return 'failExpired';
  if (isBeingDeleted(consent)) return 'expireCheckout';

  // A declined page can still be paid. It has to be closed before a retry may open another.
  const isDeclined = intent?.status === 'requires_payment_method' && intent.decline;
  return isDeclined && guardianIsBack ? 'expireCheckout' : 'wait';
}

/** How long the timer leaves between reads. A closed page is read less often as it ages. */
export function readGapMs(consent, now) {
  if (now - consent.createdAt > DAY) return LONGEST_READ_GAP_MS;
  if (consent.state !== 'failed') return OPEN_READ_GAP_MS;
  const gap = (now - consent.completedAt) / 4;
  return Math.min(Math.max(gap, OPEN_READ_GAP_MS), LONGEST_READ_GAP_MS);
}
