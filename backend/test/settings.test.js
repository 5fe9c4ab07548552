import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../src/settings.js';
import { createStorage, spawnServer } from './support/index.js';

const PRODUCTION = {
  NODE_ENV: 'production',
  PUBLIC_URL: 'https://family.example.com/',
  TRUST_PROXY: '127.0.0.1, 10.0.0.0/8',
  STRIPE_SECRET_KEY: 'sk_live_example',
  STRIPE_WEBHOOK_SECRET: 'whsec_example',
  OPERATOR_NAME: 'Example Operator',
  OPERATOR_EMAIL: 'privacy@example.com',
  OPERATOR_PHONE: '555-0100',
  OPERATOR_ADDRESS: '1 Example Street',
};

test('the defaults listen on this machine only', () => {
  const { host, port, testCardsPort, databaseUrl, trustProxy } = readSettings({ PORT: '' });
  assert.deepEqual(
    [host, port, testCardsPort, databaseUrl, trustProxy],
    ['127.0.0.1', 4000, 4001, undefined, false],
  );
  assert.equal(readSettings({ PORT: '0' }).testCardsPort, 0);
});

test('production takes a full set of settings, and names each one that is wrong', () => {
  assert.equal(readSettings(PRODUCTION).publicUrl, 'https://family.example.com');
  const faults = [
    { PUBLIC_URL: 'http://family.example.com' },
    { PUBLIC_URL: 'https://example.com/family' },
    { PUBLIC_URL: 'family.example.com' },
    { TRUST_PROXY: '' },
    { TRUST_PROXY: 'true' },
    { SIGN_UPS: 'closed' },
    { STRIPE_SECRET_KEY: 'sk_test_example' },
    { STRIPE_WEBHOOK_SECRET: '' },
    { OPERATOR_EMAIL: '' },
    { PORT: '80a' },
    { DATABASE_URL: 'mysql://localhost/family' },
    { SIGNING_KEY: 'short' },
  ];
  for (const fault of faults) {
    assert.throws(
      () => readSettings({ ...PRODUCTION, ...fault }),
      new RegExp(`\n  ${Object.keys(fault)[0]}: `),
    );
  }
});

test('a server that cannot start says why, with no stack trace', async (t) => {
  const storage = await createStorage({ sqlite: true });
  const first = await spawnServer(storage.env);
  t.after(() => first.stop().then(storage.remove));
  const { port } = new URL(first.url);
  await assert.rejects(spawnServer({ ...storage.env, PORT: port }), {
    message: `Port ${port} is in use. Set PORT to another.\n`,
  });
  await assert.rejects(
    spawnServer({ ...storage.env, NODE_ENV: 'production' }),
    /These settings need fixing:\n {2}PUBLIC_URL: [^]*OPERATOR_ADDRESS: [^\n]*\n$/,
  );
});

test('production needs no card processor, and sign-ups there need an invite', () => {
  const settings = readSettings({
    ...PRODUCTION,
    STRIPE_SECRET_KEY: '',
    STRIPE_WEBHOOK_SECRET: '',
  });
  assert.deepEqual([settings.stripe.secretKey, settings.signUps], [undefined, 'invite']);
  assert.equal(readSettings({ ...PRODUCTION, SIGN_UPS: 'open' }).signUps, 'open');
  assert.equal(readSettings({}).signUps, 'open');
});
