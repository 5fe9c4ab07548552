import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@family/common/time';
import { ProcessorError } from '../../adapters/stripeProcessor.js';
import { CHECKOUT_LIFETIME_MS, isExpectedCheck, nextStep } from './consentRules.js';

const PATIENCE_MS = 10 * MINUTE;

/** Only the processor's own "no" counts: an outage proves nothing, and stops the check. */
async function isRefused(request) {
  try {
    await request;
    return false;
  } catch (error) {
    if (error instanceof ProcessorError && error.cause?.statusCode === 400) return true;
    throw error;
  }
}

async function checkUnusedPage({ processor, openPage, expect }) {
  const { checkout, read } = await openPage();
  expect('A new checkout is open and has a page', checkout.status === 'open' && checkout.url);
  expect('It has no payment intent until a card is submitted', !checkout.intent);
  await processor.expireCheckout(checkout.id);
  expect('An open checkout can be expired', (await read()).status === 'expired');
  expect('Expiring it twice is refused', await isRefused(processor.expireCheckout(checkout.id)));
}

async function checkDecline({ processor, openPage, expect }) {
  const { submit, read, stepFor } = await openPage();
  const declined = await submit('4000000000000002', (intent) => intent.decline);
  expect('A decline leaves the page payable', stepFor(declined) === 'expireCheckout');
  const declines = await processor.countDeclines(declined.intent.id);
  expect('A decline can be counted', declined.intent.declinedChargeId && declines === 1);
  const refused = await isRefused(processor.voidHold(declined.intent.id));
  expect('An unpaid intent cannot be voided', refused);
  await processor.expireCheckout(declined.id);
  const expired = await read();
  expect('Expiring cancels the unpaid intent', expired.intent.status === 'canceled');
  expect('That is not taken for a voided hold', stepFor(expired) === 'failExpired');
}

async function checkChallenge({ processor, openPage, expect }) {
  const { submit, read, stepFor } = await openPage();
  const waiting = await submit(
    '4000000000003220',
    (intent) => intent.status === 'requires_action',
    'Leave the 3-D Secure prompt unanswered.',
  );
  expect('An open 3-D Secure prompt is waited for', stepFor(waiting) === 'wait');
  await processor.expireCheckout(waiting.id);
  expect('Expiring ends that prompt', (await read()).intent.status === 'canceled');
}

async function checkHold({ processor, openPage, expect }) {
  const { consent, submit, read, stepFor } = await openPage();
  const held = await submit('4242424242424242', (intent, { status }) => status === 'complete');
  expect('A good card is held and not captured', stepFor(held) === 'voidHold');
  expect('Its amount, currency, ids and mode match', isExpectedCheck(consent, held));
  expect('A paid page cannot be expired', await isRefused(processor.expireCheckout(held.id)));
  await processor.voidHold(held.intent.id);
  expect('A voided hold can be told from an unpaid page', stepFor(await read()) === 'finish');
  expect('Voiding twice is refused', await isRefused(processor.voidHold(held.intent.id)));
}

/**
 * Tries what the consent rules assume about the processor. Only a person can fill in its hosted
 * page, so `askToPay({ url, cardNumber, note })` has to get that done. Gives the broken assumptions.
 */
export async function checkProcessor({ processor, returnUrl, askToPay, report, pollMs }) {
  const broken = [];
  function expect(assumption, holds) {
    if (!holds) broken.push(assumption);
    report(assumption, Boolean(holds));
  }

  async function openPage() {
    const id = randomUUID();
    const expiresAt = Date.now() + CHECKOUT_LIFETIME_MS;
    const checkout = await processor.createCheckout({ consentId: id, returnUrl, expiresAt });
    const consent = {
      id,
      state: 'created',
      checkoutId: checkout.id,
      processorMode: processor.mode,
    };
    const read = () => processor.readCheckout(checkout.id);

    async function submit(cardNumber, isDone, note) {
      await askToPay({ url: checkout.url, cardNumber, note });
      for (let waited = 0; waited < PATIENCE_MS; waited += pollMs) {
        const current = await read();
        if (current.intent && isDone(current.intent, current)) return current;
        if (current.status === 'expired') break;
        await sleep(pollMs);
      }
      throw new ProcessorError(`The card ${cardNumber} did not have its expected effect.`);
    }
    return { consent, checkout, read, submit, stepFor: (seen) => nextStep(consent, seen, true) };
  }

  for (const check of [checkUnusedPage, checkDecline, checkChallenge, checkHold]) {
    await check({ processor, openPage, expect });
  }
  return broken;
}
