import { createHmac } from 'node:crypto';
import { SECOND } from '@family/common/time';
import { newId } from './payments.js';
import { toIntent, toSession } from './wire.js';

const DELIVERY_TIMEOUT_MS = 10 * SECOND;

/** Sends signed events to one endpoint: each once, and in no promised order. */
export function createWebhooks({ secret, clock, faults, publicUrl, log }) {
  let endpoint = null;
  const nowSec = () => Math.floor(clock.now() / SECOND);

  async function deliver(body) {
    if ((await faults.take('webhook')) === 'error' || !endpoint) return;
    const time = nowSec();
    const signature = createHmac('sha256', secret).update(`${time}.${body}`).digest('hex');
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: {
        'content-type': 'application/json; charset=utf-8',
        'stripe-signature': `t=${time},v1=${signature}`,
      },
      body,
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The endpoint answered ${response.status}.`);
  }

  return {
    sendTo(url) {
      endpoint = url;
    },

    send(type, checkout) {
      const object = type.startsWith('checkout.')
        ? toSession(checkout, publicUrl())
        : toIntent(checkout);
      const event = { id: newId('evt'), object: 'event', type, livemode: false, created: nowSec() };
      // Indented as the processor's are, so that a receiver has to check the raw body.
      deliver(JSON.stringify({ ...event, data: { object } }, null, 2)).catch((error) =>
        log.warn({ type, reason: error.message }, 'A test card webhook was not delivered'),
      );
    },
  };
}
