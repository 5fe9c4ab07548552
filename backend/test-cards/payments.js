import { randomBytes } from 'node:crypto';
import { DAY, SECOND } from '@family/common/time';
import { PAYMENT_ERRORS } from './cards.js';

const HOLD_LIFETIME_MS = 7 * DAY;

export const newId = (prefix) => `${prefix}_test_${randomBytes(16).toString('hex')}`;

/** A request that the processor would turn down. */
export class Refusal extends Error {
  constructor(message, { status = 400, code } = {}) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/**
 * The processor's rules. One record holds a checkout and, once a card is submitted, its payment
 * intent. `onEvent(type, checkout)` is called after each change is on disk.
 */
export function createPayments({ records, clock, onEvent }) {
  function find(id, prefix) {
    const record = id.startsWith(prefix) && records.get(id);
    if (record) return record;
    throw new Refusal(`No such object: ${id}`, { status: 404, code: 'resource_missing' });
  }

  /** Applies `step` to a checkout, after whatever the passing of time has done to it. */
  function change(checkoutId, step) {
    const events = [];
    const checkout = records.atomically(() => {
      const current = find(checkoutId, 'cs_');
      const before = JSON.stringify(current);
      catchUp(current, events);
      step?.(current, events);
      if (JSON.stringify(current) !== before) records.put(current);
      return current;
    });
    events.forEach((type) => onEvent(type, checkout));
    return checkout;
  }

  function catchUp(checkout, events) {
    const { status, expiresAt, intent } = checkout;
    if (status === 'open' && clock.now() >= expiresAt) close(checkout, events);
    if (intent?.status === 'requires_capture' && clock.now() >= intent.heldAt + HOLD_LIFETIME_MS) {
      cancel(intent, events);
    }
  }

  function close(checkout, events) {
    checkout.status = 'expired';
    events.push('checkout.session.expired');
    if (checkout.intent) cancel(checkout.intent, events);
  }

  function cancel(intent, events) {
    Object.assign(intent, { status: 'canceled', error: null });
    events.push('payment_intent.canceled');
  }

  function intentOf(checkout) {
    if (!checkout.intent) {
      checkout.intent = { id: newId('pi'), heldAt: null, refunded: false, error: null };
      records.put({ id: checkout.intent.id, checkoutId: checkout.id });
    }
    return checkout.intent;
  }

  function hold(checkout, events) {
    const held = { status: 'requires_capture', heldAt: clock.now(), error: null };
    Object.assign(intentOf(checkout), held);
    events.push('payment_intent.amount_capturable_updated');
  }

  function attempt(checkout, outcome, events) {
    if (outcome === 'pass') {
      hold(checkout, events);
      checkout.status = 'complete';
      events.push('checkout.session.completed');
    } else if (outcome === 'challenge') {
      Object.assign(intentOf(checkout), { status: 'requires_action', error: null });
      events.push('payment_intent.requires_action');
    } else {
      const error = PAYMENT_ERRORS[outcome];
      const intent = Object.assign(intentOf(checkout), {
        status: 'requires_payment_method',
        error,
      });
      // A card that fails 3-D Secure is never sent to its bank, and so leaves no charge.
      if (error.code === 'card_declined') intent.declines = (intent.declines ?? 0) + 1;
      events.push('payment_intent.payment_failed');
    }
  }

  function changeIntent(intentId, requiredStatus, step) {
    return change(find(intentId, 'pi_').checkoutId, ({ intent }, events) => {
      if (intent.status !== requiredStatus) {
        throw new Refusal(`This PaymentIntent has a status of ${intent.status}.`, {
          code: 'payment_intent_unexpected_state',
        });
      }
      step(intent, events);
    });
  }

  const read = (checkoutId) => change(checkoutId);

  return {
    read,

    readByIntent: (intentId) => read(find(intentId, 'pi_').checkoutId),

    open({ expiresAtSec, ...details }) {
      const expiresAt = expiresAtSec ? expiresAtSec * SECOND : clock.now() + DAY;
      const minutes = Math.ceil((expiresAt - clock.now()) / SECOND / 60);
      if (minutes < 30 || minutes > 24 * 60) {
        throw new Refusal('expires_at must be from 30 minutes to 24 hours away.');
      }
      const checkout = { id: newId('cs'), status: 'open', intent: null, expiresAt, ...details };
      records.put(checkout);
      return checkout;
    },

    expire: (checkoutId) =>
      change(checkoutId, (checkout, events) => {
        if (checkout.status !== 'open') throw new Refusal('Only an open checkout can be expired.');
        close(checkout, events);
      }),

    /** A page that is no longer open ignores the card. */
    submitCard: (checkoutId, outcome) =>
      change(checkoutId, (checkout, events) => {
        if (checkout.status === 'open') attempt(checkout, outcome, events);
      }),

    answerChallenge: (checkoutId, passed) =>
      change(checkoutId, (checkout, events) => {
        if (checkout.intent?.status !== 'requires_action') return;
        attempt(checkout, passed ? 'pass' : 'failed_challenge', events);
      }),

    /** A bank's approval that lands after the page has expired. No route leads here. */
    holdLate: (checkoutId) => change(checkoutId, hold),

    cancel: (intentId) => changeIntent(intentId, 'requires_capture', cancel),

    capture: (intentId) =>
      changeIntent(intentId, 'requires_capture', (intent, events) => {
        intent.status = 'succeeded';
        events.push('payment_intent.succeeded');
      }),

    refund: (intentId) =>
      changeIntent(intentId, 'succeeded', (intent) => {
        if (intent.refunded) {
          throw new Refusal('This charge is already refunded.', {
            code: 'charge_already_refunded',
          });
        }
        intent.refunded = true;
      }),

    /** One row for each successful hold. */
    ledger: () =>
      records
        .list('cs_')
        .filter(({ intent }) => intent?.heldAt)
        .map(({ id }) => read(id))
        .map(({ intent, reference, amount }) => ({
          paymentIntentId: intent.id,
          consentId: reference,
          amount,
          voided: intent.status === 'canceled',
          captured: intent.status === 'succeeded',
        })),
  };
}
