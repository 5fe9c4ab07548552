import { createStripeProcessor } from './adapters/stripeProcessor.js';

/**
 * Gives `{ processor, close }`. With no processor key, which production's settings do not allow, it
 * starts the stand-in and gives that too, as `testCards`.
 */
export async function startCardProcessor({ settings, clock, log }) {
  if (settings.stripe.secretKey) {
    return { processor: createStripeProcessor(settings.stripe), close() {} };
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
