import { createStripeProcessor } from './adapters/stripeProcessor.js';

/** What production has when no key is set. It can check no card, and believes no webhook. */
const NO_PROCESSOR = { mode: 'none', hasWebhook: false, readWebhook: () => null };

/**
 * Gives `{ processor, close }`. Outside production, with no processor key, it starts the stand-in
 * and gives that too, as `testCards`.
 */
export async function startCardProcessor({ settings, clock, log }) {
  if (settings.stripe.secretKey) {
    return { processor: createStripeProcessor(settings.stripe), close() {} };
  }
  if (settings.production) {
    log.warn('STRIPE_SECRET_KEY is not set, so no guardian can give consent for a child’s device');
    return { processor: NO_PROCESSOR, close() {} };
  }
  const { startTestCards } = await import('../test-cards/index.js');
  const { host, testCardsPort: port, dataDir, publicUrl } = settings;
  const testCards = await startTestCards({ host, port, dataDir, publicUrl, clock, log });
  return {
    processor: createStripeProcessor(testCards.account),
    testCards,
    onListening() {
      testCards.sendWebhooksTo(`${settings.localUrl}/webhooks/stripe`);
      log.info({ port: testCards.account.standIn.port }, 'Card checks use test cards only');
    },
    close: testCards.close,
  };
}
