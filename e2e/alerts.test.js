import assert from 'node:assert/strict';
import { test } from 'node:test';
import { raiseAlerts } from '../backend/src/services/alerts/alerts.js';
import { acknowledgeAlerts } from './support/alerts.js';
import { browserForFile, createGuardian, eventually, invite, stage } from './support/index.js';

const browser = await browserForFile();

async function familyWithAlerts(t) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const alert = (number, extra) => ({
    memberId: dana.id,
    title: `Alert ${number}`,
    body: 'It is about Sam.',
    data: { type: 'member:joined', memberId: sam.id },
    at: backend.clock.now() + number,
    ...extra,
  });
  const raise = (count, extra) =>
    raiseAlerts(
      backend.ctx,
      Array.from({ length: count }, (_, index) => alert(index + 1, extra)),
    );
  await acknowledgeAlerts(dana);
  return { phone, dana, sam, raise };
}

test('a run of alerts is one toast that opens the inbox, and a lone one opens its subject', async (t) => {
  const { phone, dana, sam, raise } = await familyWithAlerts(t);
  const { page } = await phone({ as: dana, path: 'settings' });
  await page.getByText('Appearance').first().waitFor();
  // A real click waits for the toast to stand still, by when a busy machine has hidden it.
  const tapToast = (text) => page.getByTestId('toast').getByText(text).dispatchEvent('click');

  await raise(16);
  await tapToast('And 15 more alerts');
  await page.waitForURL('**/alerts');
  await raise(1);
  await tapToast(/^It is about Sam.$/);
  await page.waitForURL(`**/members/${sam.id}`);
});

test('the inbox loads older pages as it is scrolled, and a row opens its subject', async (t) => {
  const { phone, dana, sam, raise } = await familyWithAlerts(t);
  await raise(120, { quiet: true });
  const { page } = await phone({ as: dana, path: 'alerts' });
  const oldest = page.getByText('Alert 1', { exact: true });
  await page.getByText('Alert 120').hover();
  assert.equal(await oldest.count(), 0);
  await eventually(async () => {
    await page.mouse.wheel(0, 20000);
    return (await oldest.count()) === 1;
  });
  await oldest.click();
  await page.waitForURL(`**/members/${sam.id}`);
});

test('a screen that cannot be drawn says so, and the rest of the app goes on', async (t) => {
  const { phone, dana } = await familyWithAlerts(t);
  const { page, context } = await phone({ as: dana });
  const isInbox = ({ pathname }) => pathname === '/alerts';
  await context.route(isInbox, (route) => route.fulfill({ json: { alerts: [{ at: 'never' }] } }));
  const tap = (name) => page.getByRole('button', { name, exact: true }).click();
  await tap('Alerts');
  await page.getByText('This screen could not be shown').waitFor();
  await tap('Back');
  await tap('Alerts');
  await page.getByText('This screen could not be shown').waitFor();
  await context.unroute(isInbox);
  await tap('Try again');
  await page.getByText(/Sam joined/).waitFor();
});
