import { SECOND } from '@family/common/time';
import { createStripeProcessor } from '../adapters/stripeProcessor.js';
import { checkProcessor } from '../services/consent/processorCheck.js';
import { addressOf } from '../settings.js';
import { runCommand } from './runCommand.js';

function askToPay({ url, cardNumber, note = '' }) {
  const request = `Open this page and submit the test card ${cardNumber}, with any other details.`;
  console.log(`\n${request} ${note}\n${url}\n`);
}

function failWithCause({ isLasting, message, cause }) {
  throw new Error(isLasting ? message : [message, cause?.message].filter(Boolean).join('\n'));
}

// Production's settings refuse a sandbox key, and this command takes no other.
process.env.NODE_ENV = 'development';

await runCommand(async ({ stripe, publicUrl, host, port }) => {
  const processor = stripe.secretKey && createStripeProcessor(stripe);
  if (processor?.mode !== 'sandbox') {
    throw new Error('Set STRIPE_SECRET_KEY to a sandbox key (sk_test_…). Live keys are refused.');
  }
  const broken = await checkProcessor({
    processor,
    returnUrl: publicUrl ?? addressOf(host, port),
    pollMs: 2 * SECOND,
    askToPay,
    report: (assumption, holds) => console.log(`${holds ? 'ok    ' : 'BROKEN'} ${assumption}`),
  }).catch(failWithCause);
  if (broken.length > 0) throw new Error(`Broken assumptions: ${broken.length}. Do not launch.`);
  console.log('\nEvery assumption holds.');
});
