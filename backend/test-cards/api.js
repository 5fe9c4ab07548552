import { DAY } from '@family/common/time';
import { z } from 'zod';
import { newId, Refusal } from './payments.js';
import { toCharges, toIntent, toSession } from './wire.js';

const ITEM = 'line_items[0]';
const count = z.coerce.number().int().positive();

// Like the processor, this refuses a parameter that it does not know.
const sessionInput = z.strictObject({
  mode: z.literal('payment'),
  client_reference_id: z.string(),
  success_url: z.url(),
  cancel_url: z.url(),
  expires_at: count.optional(),
  'payment_intent_data[capture_method]': z.literal('manual'),
  'payment_intent_data[metadata][consentId]': z.string().optional(),
  'allowed_payment_method_types[0]': z.literal('card').optional(),
  'wallet_options[link][display]': z.enum(['auto', 'never']).optional(),
  'adaptive_pricing[enabled]': z.stringbool().optional(),
  'managed_payments[enabled]': z.stringbool().default(true),
  'custom_text[submit][message]': z.string().optional(),
  [`${ITEM}[quantity]`]: count,
  [`${ITEM}[price_data][currency]`]: z.string().length(3),
  [`${ITEM}[price_data][unit_amount]`]: count,
  [`${ITEM}[price_data][product_data][name]`]: z.string(),
});

function readSession(body) {
  const { data, error } = sessionInput.safeParse(body);
  if (error) throw new Refusal(z.prettifyError(error));
  // The stand-in is the stricter kind of account, on which Managed Payments is on by default.
  if (data['managed_payments[enabled]'] && data['custom_text[submit][message]']) {
    throw new Refusal(
      'custom_text cannot be used with Managed Payments, which is on by default for this account.',
    );
  }
  return {
    reference: data.client_reference_id,
    intentReference: data['payment_intent_data[metadata][consentId]'],
    amount: data[`${ITEM}[quantity]`] * data[`${ITEM}[price_data][unit_amount]`],
    currency: data[`${ITEM}[price_data][currency]`],
    title: data[`${ITEM}[price_data][product_data][name]`],
    note: data['custom_text[submit][message]'],
    successUrl: data.success_url,
    cancelUrl: data.cancel_url,
    expiresAtSec: data.expires_at,
  };
}

const failure = (status, error) => ({ status, body: { error } });
const refusal = (status, message, code) =>
  failure(status, { type: 'invalid_request_error', code, message });
const FAILURES = {
  error: failure(500, { type: 'api_error', message: 'The processor had a problem.' }),
  wrongKey: refusal(401, 'Invalid API Key provided: sk_test_****0000'),
  badRequest: refusal(400, 'This account cannot take payments yet.'),
  rateLimit: refusal(429, 'Too many requests.', 'rate_limit'),
};

function answer(operation, request) {
  try {
    return { status: 200, body: operation(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return refusal(error.status, error.message, error.code);
  }
}

/** The part of the processor's API that a card check can meet. */
export function addApi(app, { payments, records, faults, clock, secretKey, publicUrl }) {
  /** An idempotency key replays its first answer for a day, even when that was a 500. */
  function once(key, work) {
    if (!key) return work();
    const id = `key_${key}`;
    const earlier = records.get(id);
    if (earlier && clock.now() - earlier.at < DAY) return earlier.result;
    const result = work();
    records.put({ id, at: clock.now(), result });
    return result;
  }

  function route(name, method, url, operation) {
    async function handler(request, reply) {
      const send = ({ status, body }) => reply.code(status).send(body);
      if (request.headers.authorization !== `Bearer ${secretKey}`) return send(FAILURES.wrongKey);
      const fault = await faults.take(name);
      const result = once(
        request.headers['idempotency-key'],
        () => FAILURES[fault] ?? answer(operation, request),
      );
      if (fault !== 'lostReply') return send(result);
      reply.hijack();
      request.socket.destroy();
    }
    app.route({ method, url: `/v1${url}`, handler });
  }

  route('create', 'POST', '/checkout/sessions', ({ body }) =>
    toSession(payments.open(readSession(body)), publicUrl()),
  );
  route('read', 'GET', '/checkout/sessions/:id', ({ params, query }) =>
    toSession(payments.read(params.id), publicUrl(), Object.values(query).flat()),
  );
  route('listCharges', 'GET', '/charges', ({ query: { payment_intent: intentId, limit = 10 } }) => {
    const charges = toCharges(payments.readByIntent(String(intentId)).intent);
    return { object: 'list', data: charges.slice(0, limit), has_more: charges.length > limit };
  });
  route('expire', 'POST', '/checkout/sessions/:id/expire', ({ params }) =>
    toSession(payments.expire(params.id), publicUrl()),
  );
  route('cancel', 'POST', '/payment_intents/:id/cancel', ({ params }) =>
    toIntent(payments.cancel(params.id)),
  );
  route('capture', 'POST', '/payment_intents/:id/capture', ({ params }) =>
    toIntent(payments.capture(params.id)),
  );
  route('refund', 'POST', '/refunds', ({ body }) => {
    const { intent, amount } = payments.refund(String(body?.payment_intent));
    return { id: newId('re'), object: 'refund', payment_intent: intent.id, amount };
  });
}
