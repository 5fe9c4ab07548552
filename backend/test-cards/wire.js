import { SECOND } from '@family/common/time';

// A stored checkout, in the shapes that the SDK's types describe.

export function toIntent({ intent, amount, currency, intentReference }, expand = []) {
  const chargeId = intent.id.replace('pi_', 'ch_');
  const charge = expand.includes('payment_intent.latest_charge')
    ? { id: chargeId, object: 'charge', refunded: intent.refunded }
    : chargeId;
  return {
    id: intent.id,
    object: 'payment_intent',
    livemode: false,
    status: intent.status,
    capture_method: 'manual',
    amount,
    currency,
    amount_capturable: intent.status === 'requires_capture' ? amount : 0,
    amount_received: intent.status === 'succeeded' ? amount : 0,
    last_payment_error: intent.error && { type: 'card_error', ...intent.error },
    latest_charge: intent.heldAt ? charge : null,
    metadata: { consentId: intentReference },
  };
}

export function toSession(checkout, publicUrl, expand = []) {
  const { id, status, intent } = checkout;
  const expanded = expand.some((path) => path.startsWith('payment_intent'));
  return {
    id,
    object: 'checkout.session',
    livemode: false,
    mode: 'payment',
    status,
    url: status === 'open' ? `${publicUrl}/pay/${id}` : null,
    amount_total: checkout.amount,
    currency: checkout.currency,
    client_reference_id: checkout.reference,
    expires_at: Math.floor(checkout.expiresAt / SECOND),
    payment_status: intent?.status === 'succeeded' ? 'paid' : 'unpaid',
    payment_intent: intent && (expanded ? toIntent(checkout, expand) : intent.id),
  };
}
