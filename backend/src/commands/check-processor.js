import { SECOND } from '@family/common/time';
import { createStripeProcessor } from '../adapters/stripeProcessor.js';
import { checkProcessor } from '../services/consent/processorCheck.js';
import { loadSettings } from '../settings.js';

function askToPay({ url, cardNumber, note = '' }) {
  const request = `Open this page and submit the test card ${cardNumber}, with any other details.`;
  console.log(`\n${request} ${note}\n${url}\n`);
}

try {
  const { stripe, publicUrl, port } = loadSettings();
  const processor = stripe.secretKey && createStripeProcessor(stripe);
  if (processor?.mode !== 'sandbox') {
    throw new Error('Set STRIPE_SECRET_KEY to a sandbox key (sk_test_…). Live keys are refused.');
  }
  const broken = await checkProcessor({
    processor,
    returnUrl: publicUrl ?? `http://127.0.0.1:${port}`,
    pollMs: 2 * SECOND,
    askToPay,
    report: (assumption, holds) => console.log(`${holds ? 'ok    ' : 'BROKEN'} ${assumption}`),
  });
  if (broken.length > 0) throw new Error(`Broken assumptions: ${broken.length}. Do not launch.`);
  console.log('\nEvery assumption holds.');
} catch (error) {
  console.error(
    error.isLasting
      ? error.message
      : [error.message, error.cause?.message].filter(Boolean).join('\n'),
  );
  process.exitCode = 1;
}
