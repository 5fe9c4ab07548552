import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { createStripeProcessor, ProcessorError } from '../../src/adapters/stripeProcessor.js';
import { checkProcessor } from '../../src/services/consent/processorCheck.js';
import { pay, readLedger, startStandIn } from '../support/cards.js';

const COMMAND = resolve(import.meta.dirname, '../../src/commands/check-processor.js');

function runCheck(cards, report = () => {}) {
  return checkProcessor({
    processor: createStripeProcessor(cards.account),
    returnUrl: cards.url,
    pollMs: 10,
    askToPay: ({ url, cardNumber }) => pay(url, cardNumber),
    report,
  });
}

test('the stand-in meets every assumption, and the check leaves no hold behind', async (t) => {
  const { cards } = await startStandIn(t);
  const report = t.mock.fn();
  assert.deepEqual(await runCheck(cards, report), []);
  assert.equal(report.mock.callCount(), 16);
  const ledger = (await readLedger(cards)).map(({ voided, captured }) => ({ voided, captured }));
  assert.deepEqual(ledger, [{ voided: true, captured: false }]);
});

test('the check names the assumption that a processor breaks', async (t) => {
  const { cards } = await startStandIn(t);
  const { open } = cards.payments;
  t.mock.method(cards.payments, 'open', (details) => open({ ...details, currency: 'eur' }));
  assert.deepEqual(await runCheck(cards), ['Its amount, currency, ids and mode match']);
});

test('an outage stops the check, and is not taken for a refusal', async (t) => {
  const { cards } = await startStandIn(t);
  const report = t.mock.fn();
  cards.faults.set('cancel', 'error');
  await assert.rejects(runCheck(cards, report), ProcessorError);
  assert.equal(report.mock.calls.at(-1).arguments[0], 'A decline can be counted');
});

test('the command asks for a sandbox key, on a production server too', async (t) => {
  const { dataDir } = await startStandIn(t);
  const { status, stderr } = spawnSync(process.execPath, [COMMAND], {
    cwd: dataDir,
    env: { NODE_ENV: 'production' },
  });
  assert.equal(status, 1);
  assert.match(stderr.toString(), /Set STRIPE_SECRET_KEY to a sandbox key/);
});

test('a key counts as a sandbox key only when it says so', () => {
  const modeOf = (secretKey) => createStripeProcessor({ secretKey }).mode;
  const modes = ['sk_test_a', 'rk_test_a', 'sk_live_a', 'other'].map(modeOf);
  assert.deepEqual(modes, ['sandbox', 'sandbox', 'live', 'live']);
});
