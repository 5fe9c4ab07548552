import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '@family/common/time';
import { createStripeProcessor, ProcessorError } from '../../src/adapters/stripeProcessor.js';
import { CARDS, pay, readLedger, sdkFor, startStandIn, submit } from '../support/cards.js';

async function setUp(t, options) {
  const standIn = await startStandIn(t, options);
  const processor = createStripeProcessor(standIn.cards.account);
  const open = (lifetime = HOUR) =>
    processor.createCheckout({
      consentId: randomUUID(),
      returnUrl: `${standIn.cards.url}/ledger`,
      expiresAt: standIn.clock.now() + lifetime,
    });
  return { ...standIn, processor, open };
}

test('the ledger has one row for each hold, and outlives a restart', async (t) => {
  const { cards, dataDir, processor, open } = await setUp(t);
  const { id, url, consentId } = await open();
  await pay(url, CARDS.declined);
  assert.deepEqual(await readLedger(cards), []);

  await Promise.all([pay(url), pay(url), pay(url)]);
  const { intent } = await processor.readCheckout(id);
  const row = { paymentIntentId: intent.id, consentId, amount: 100, captured: false };
  assert.deepEqual(await readLedger(cards), [{ ...row, voided: false }]);

  await processor.voidHold(intent.id);
  await cards.close();
  const restarted = await startStandIn(t, { dataDir });
  assert.deepEqual(await readLedger(restarted.cards), [{ ...row, voided: true }]);
});

test('the page says test mode, takes only test cards, and stores no number', async (t) => {
  const { cards, dataDir, processor, open } = await setUp(t);
  const { id, url } = await open();
  assert.match(await (await fetch(url)).text(), /Test mode/);

  const otherCard = '5555555555554444';
  const refusal = await pay(url, otherCard);
  assert.equal(refusal.status, 400);
  assert.doesNotMatch(await refusal.text(), new RegExp(otherCard));
  assert.equal((await submit(url, {})).status, 400);
  assert.equal((await processor.readCheckout(id)).intent, null);

  await pay(url, CARDS.noFunds);
  assert.match(await (await fetch(url)).text(), /insufficient funds/);
  await pay(url, '4242 4242 4242 4242');
  assert.equal((await readLedger(cards)).length, 1);

  const stored = readdirSync(dataDir).map((file) => readFileSync(join(dataDir, file), 'latin1'));
  assert.ok(stored.join().includes(id));
  for (const number of [otherCard, ...Object.values(CARDS)]) {
    assert.ok(!stored.join().includes(number));
  }
  assert.equal((await fetch(`${cards.url}/pay/cs_test_unknown`)).status, 404);
});

test('a checkout lasts 30 minutes to 24 hours, and a hold lapses after 7 days', async (t) => {
  const { cards, clock, processor, open } = await setUp(t);
  await assert.rejects(open(28 * MINUTE), ProcessorError);
  await assert.rejects(open(25 * HOUR), ProcessorError);

  const [unpaid, paid] = [await open(), await open()];
  await pay(paid.url);
  clock.advance(HOUR);
  assert.equal((await pay(unpaid.url)).status, 410);
  assert.equal((await processor.readCheckout(paid.id)).intent.status, 'requires_capture');
  clock.advance(7 * DAY);
  assert.equal((await readLedger(cards))[0].voided, true);
});

test('the API needs its key, and refuses anything but a manual capture', async (t) => {
  const { cards } = await setUp(t);
  const request = {
    mode: 'payment',
    client_reference_id: 'a',
    success_url: cards.url,
    cancel_url: cards.url,
    payment_intent_data: { capture_method: 'manual' },
    line_items: [
      {
        quantity: 1,
        price_data: { currency: 'usd', unit_amount: 100, product_data: { name: 'Check' } },
      },
    ],
  };
  const create = (changes, options) =>
    sdkFor(cards).checkout.sessions.create({ ...request, ...changes }, options);

  assert.equal((await create()).status, 'open');
  await assert.rejects(create({}, { apiKey: 'sk_test_wrong' }), { statusCode: 401 });
  await assert.rejects(create({ payment_intent_data: undefined }), /capture_method/);
  await assert.rejects(create({ payment_method_types: ['card'] }), /payment_method_types/);
  const custom_text = { submit: { message: 'A note' } };
  await assert.rejects(create({ custom_text }), { statusCode: 400, message: /Managed Payments/ });
  assert.equal(
    (await create({ custom_text, managed_payments: { enabled: false } })).status,
    'open',
  );

  const once = { idempotencyKey: 'once' };
  assert.equal((await create({}, once)).id, (await create({}, once)).id);
  cards.faults.set('create', 'error', { times: 1 });
  await assert.rejects(create({}, { idempotencyKey: 'failed' }), { statusCode: 500 });
  await assert.rejects(create({}, { idempotencyKey: 'failed' }), { statusCode: 500 });
  assert.equal((await create()).status, 'open');
});

test('the adapter has no way to capture', () => {
  const source = readFileSync(new URL('../../src/adapters/stripeProcessor.js', import.meta.url));
  assert.doesNotMatch(source.toString(), /\.capture\b/);
});
