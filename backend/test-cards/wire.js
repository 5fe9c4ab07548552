import { SECOND } from '@family/common/time';

// These give a stored checkout in the shapes that the SDK's types describe.

/** An intent's charges, newest first: one for its hold, if any, and one for each declined card. */
export function toCharges({ id, declines = 0, heldAt, refunded }) {
  const statuses = [...Array(declines).fill('failed'), ...(heldAt ? ['succeeded'] : [])];
  return statuses
    .map((status, index) => ({
      id: `${id.replace('pi_', 'ch_')}${index}`,
      object: 'charge',
      status,
      refunded: refunded && status === 'succeeded',
    }))
    .reverse();
}

export function toIntent({ intent, amount, currency, intentReference }, expand = []) {
  const [charge = null] = toCharges(intent);
  const isExpanded = expand.includes('payment_intent.latest_charge');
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
    latest_charge: charge && (isExpanded ? charge : charge.id),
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
