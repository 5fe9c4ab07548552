import { SECOND } from '@family/common/time';
import Stripe from 'stripe';

/** The hold that a card check places. */
export const HOLD = { amount: 100, currency: 'usd' };

const TIMEOUT_MS = 5 * SECOND;
const CHECKOUT_STATUSES = ['open', 'complete', 'expired'];
const INTENT_STATUSES = [
  'requires_payment_method',
  'requires_confirmation',
  'requires_action',
  'processing',
  'requires_capture',
  'canceled',
  'succeeded',
];

const { StripeError, StripeAuthenticationError, StripePermissionError, StripeInvalidRequestError } =
  Stripe.errors;
const KEY_REFUSALS = [StripeAuthenticationError, StripePermissionError];
const LASTING_REFUSALS = [...KEY_REFUSALS, StripeInvalidRequestError];
/** The processor's messages can quote part of a key, or a checkout's id, which opens its page. */
const SECRETS = /\b[a-z]+_(live|test)_[\w*]+/g;

/**
 * The processor refused, failed or said something unknown. The message is safe to log. `isLasting`
 * says that trying again will not help until the operator has mended something.
 */
export class ProcessorError extends Error {
  constructor(message, { cause, isLasting = false } = {}) {
    super(message, { cause });
    this.isLasting = isLasting;
  }
}

async function call(request, lastingRefusals = LASTING_REFUSALS) {
  try {
    return await request();
  } catch (cause) {
    if (!(cause instanceof StripeError)) throw cause;
    const isLasting = lastingRefusals.some((kind) => cause instanceof kind);
    const facts = [cause.type, cause.statusCode, cause.code, cause.param, cause.requestId];
    if (isLasting) facts.push(cause.message.replace(SECRETS, '…'));
    throw new ProcessorError(facts.filter(Boolean).join(' '), { cause, isLasting });
  }
}

function known(status, statuses) {
  if (!statuses.includes(status)) throw new ProcessorError(`Unknown status ${status}`);
  return status;
}

function declineOf(error) {
  if (!error) return null;
  return error.decline_code === 'insufficient_funds' ? 'insufficientFunds' : 'declined';
}

function toCheckout({ payment_intent: intent, ...session }) {
  return {
    id: session.id,
    status: known(session.status, CHECKOUT_STATUSES),
    url: session.status === 'open' ? session.url : null,
    consentId: session.client_reference_id,
    live: session.livemode,
    intent: intent && {
      id: intent.id,
      status: known(intent.status, INTENT_STATUSES),
      amount: intent.amount,
      currency: intent.currency,
      consentId: intent.metadata.consentId,
      captured: intent.status === 'succeeded' || intent.amount_received > 0,
      refunded: intent.latest_charge?.refunded === true,
      decline: declineOf(intent.last_payment_error),
      declinedChargeId: intent.latest_charge?.status === 'failed' ? intent.latest_charge.id : null,
    },
  };
}

function checkoutRequest({ consentId, returnUrl, expiresAt }) {
  return {
    mode: 'payment',
    client_reference_id: consentId,
    success_url: returnUrl,
    cancel_url: returnUrl,
    expires_at: Math.floor(expiresAt / SECOND),
    payment_intent_data: { capture_method: 'manual', metadata: { consentId } },
    allowed_payment_method_types: ['card'],
    wallet_options: { link: { display: 'never' } },
    // Left to the dashboard, this could offer the hold in another currency.
    adaptive_pricing: { enabled: false },
    // Some accounts have this on by default, and it refuses a checkout such as this one.
    managed_payments: { enabled: false },
    custom_text: {
      submit: { message: 'A $1 hold is placed and released at once. You are never charged.' },
    },
    line_items: [
      {
        quantity: 1,
        price_data: {
          currency: HOLD.currency,
          unit_amount: HOLD.amount,
          product_data: { name: 'Parental consent card check' },
        },
      },
    ],
  };
}

function modeOf({ secretKey, standIn }) {
  if (standIn) return 'standIn';
  return /^[rs]k_test_/.test(secretKey) ? 'sandbox' : 'live';
}

/**
 * The card processor, through its own SDK. It has no way to capture. `standIn` is the host, port
 * and protocol of the test card server; without it the SDK speaks to the real service.
 */
export function createStripeProcessor({ secretKey, webhookSecret, standIn }) {
  const stripe = new Stripe(secretKey, {
    ...standIn,
    timeout: TIMEOUT_MS,
    telemetry: false,
    // The next reconcile is the retry, and it reads what happened before it acts.
    maxNetworkRetries: 0,
  });
  const { sessions } = stripe.checkout;

  return {
    mode: modeOf({ secretKey, standIn }),
    hasWebhook: Boolean(webhookSecret),

    createCheckout: async (details) =>
      toCheckout(await call(() => sessions.create(checkoutRequest(details)))),

    readCheckout: async (id) =>
      toCheckout(
        await call(() => sessions.retrieve(id, { expand: ['payment_intent.latest_charge'] })),
      ),

    /** An intent shows only its last decline, but each one leaves a failed charge behind. */
    async countDeclines(intentId) {
      const { data } = await call(() =>
        stripe.charges.list({ payment_intent: intentId, limit: 100 }),
      );
      return data.filter(({ status }) => status === 'failed').length;
    },

    // A page that is being paid at that moment may refuse to expire, which soon mends itself.
    expireCheckout: (id) => call(() => sessions.expire(id), KEY_REFUSALS),

    voidHold: (intentId) => call(() => stripe.paymentIntents.cancel(intentId)),

    refund: (intentId) => call(() => stripe.refunds.create({ payment_intent: intentId })),

    /** Null for a bad signature; otherwise the consent that the event is about, if any. */
    readWebhook(rawBody, signature, now) {
      if (!webhookSecret) return null;
      let event;
      try {
        const { webhooks } = stripe;
        event = webhooks.constructEvent(rawBody, signature, webhookSecret, null, null, now);
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) return null;
        throw error;
      }
      const object = event.data?.object;
      return { consentId: object?.client_reference_id ?? object?.metadata?.consentId };
    },
  };
}
