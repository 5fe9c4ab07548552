import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARDS, pay, startCheck } from '../backend/test/support/cards.js';
import { acceptNotice, button, openPaymentPage, qrCode, submitCard } from './support/children.js';
import {
  addLinkedChild,
  addPendingChild,
  browserForFile,
  cardsOf,
  createGuardian,
  eventually,
  invite,
  readLedger,
  signInAgain,
  stage,
} from './support/index.js';

const browser = await browserForFile();

async function atTheNotice(t) {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const child = await addPendingChild(guardian);
  const app = await phone({ as: guardian, path: `consent/${child.id}` });
  const latest = async () => (await guardian.get(`/members/${child.id}/consent`)).consent;
  return { backend, phone, guardian, child, app, latest, cards: cardsOf(backend) };
}

async function assertOneVoidedHold(cards, consent) {
  const { id: consentId, paymentIntentId } = consent;
  const hold = { paymentIntentId, consentId, amount: 100, voided: true, captured: false };
  assert.deepEqual(await readLedger(cards), [hold]);
}

test('acceptance check 2: a child is added, the card check passes, and a QR code appears', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const { page } = await phone({ as: guardian });
  await button(page, /^Add someone$/).click();
  await page.getByRole('radio', { name: 'Child' }).click();
  await button(page, 'Add a child').click();
  await page.getByLabel('First name').fill('Mia');
  // Born in 2017, for as long as that makes a child.
  await page.getByLabel('Birth year').fill(String(Math.max(2017, new Date().getFullYear() - 12)));
  await button(page, /^Continue$/).click();

  await page.getByText('Test mode.').waitFor();
  await button(page, 'Agree and continue').click();
  await page.getByText('Tick the box').waitFor();
  assert.deepEqual(await guardian.get('/consents'), { consents: [] });
  await acceptNotice(page);
  const popup = await openPaymentPage(page);
  await submitCard(popup, CARDS.good);

  await qrCode(page).waitFor();
  await page.getByText('Consent verified. The $1 hold is released.').waitFor();
  await page.getByText(/Expires in 1[45]:\d\d/).waitFor();
  await eventually(() => popup.isClosed());
  const child = (await guardian.get('/members')).members.find(({ role }) => role === 'child');
  const { consent } = await guardian.get(`/members/${child.id}/consent`);
  assert.equal(consent.state, 'verified');
  await assertOneVoidedHold(cardsOf(backend), consent);
});

/** Closes the app once the hold is placed. The void is made to fail until the test allows it. */
async function killAfterHold({ app, cards, latest }) {
  cards.faults.set('cancel', 'error');
  await acceptNotice(app.page);
  await submitCard(await openPaymentPage(app.page), CARDS.good);
  await eventually(async () => (await readLedger(cards)).length === 1);
  await Promise.all(app.context.pages().map((page) => page.close()));
  return latest();
}

test('acceptance check 3: reopened before the server has finished, the same consent resumes', async (t) => {
  const scene = await atTheNotice(t);
  const { id } = await killAfterHold(scene);
  const page = await scene.app.open();
  await page.getByTestId('consent-authorized').waitFor();
  await page.getByText('Do not pay again').waitFor();
  assert.equal(await button(page, /payment page|Retry/).count(), 0);

  scene.cards.faults.clear('cancel');
  await qrCode(page).waitFor();
  assert.equal((await scene.latest()).id, id);
  await assertOneVoidedHold(scene.cards, await scene.latest());
});

test('acceptance check 3: reopened after the server has finished, it goes on to the code', async (t) => {
  const scene = await atTheNotice(t);
  const { id } = await killAfterHold(scene);
  scene.cards.faults.clear('cancel');
  await eventually(async () => (await scene.latest()).state === 'verified');

  const page = await scene.app.open();
  await qrCode(page).waitFor();
  await page.getByText('Consent verified. The $1 hold is released.').waitFor();
  assert.equal((await scene.latest()).id, id);
  await assertOneVoidedHold(scene.cards, await scene.latest());
});

test('a page closed unpaid shows Continue, and another phone opens that same page', async (t) => {
  const { backend, phone, guardian, app } = await atTheNotice(t);
  await acceptNotice(app.page);
  const first = await openPaymentPage(app.page);
  await first.getByLabel('Card number').waitFor();
  const address = first.url();
  await first.close();
  await button(app.page, 'Continue to the payment page').waitFor();

  const other = await phone({ as: await signInAgain(backend, guardian) });
  const second = await openPaymentPage(other.page);
  await second.getByLabel('Card number').waitFor();
  assert.equal(second.url(), address);
});

test('a decline gives its reason, and Retry passes with one hold', async (t) => {
  const { app, cards, latest } = await atTheNotice(t);
  const { page } = app;
  await acceptNotice(page);
  const popup = await openPaymentPage(page);
  await submitCard(popup, CARDS.noFunds);
  await popup.getByText('insufficient funds').waitFor();
  const oldPage = popup.url();
  await popup.getByRole('link', { name: 'Back to the app' }).click({ noWaitAfter: true });

  await page.getByText('too little money').waitFor();
  assert.equal((await pay(oldPage)).status, 410);
  await button(page, 'Retry').click();
  await submitCard(await openPaymentPage(page), CARDS.good);
  await qrCode(page).waitFor();
  await assertOneVoidedHold(cards, await latest());
});

test('going offline mid-check is shown, and the check finishes once back online', async (t) => {
  const { app, latest } = await atTheNotice(t);
  await acceptNotice(app.page);
  await app.page.getByTestId('consent-created').waitFor();
  await app.context.setOffline(true);
  await app.page.getByText('The server cannot be reached').waitFor();
  await pay((await latest()).paymentUrl);
  await app.context.setOffline(false);
  await qrCode(app.page).waitFor();
});

test("a second guardian reads the notice before reaching the first one's page", async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const child = await addPendingChild(guardian);
  const { paymentUrl } = await startCheck(guardian, child);
  const other = await invite(backend, guardian, 'guardian', 'Sam');
  const { page } = await phone({ as: other, path: `consent/${child.id}` });

  const policy = page.waitForEvent('popup');
  await button(page, 'Read the privacy policy').click();
  await (await policy).getByRole('heading', { name: 'Privacy policy' }).waitFor();
  await acceptNotice(page);
  const popup = await openPaymentPage(page);
  await popup.waitForURL(paymentUrl);
});

test('a guardian sees the record, and withdrawing removes the device', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const child = await addLinkedChild(backend, guardian);
  const childPhone = await phone({ as: child });
  const { page } = await phone({ as: guardian, path: `members/${child.id}` });

  await button(page, /Consent status/).click();
  await page.getByText(/Given by Dana on/).waitFor();
  await button(page, /^Back$/).click();
  await button(page, /Withdraw consent/).click();
  await button(page.getByRole('dialog'), 'Withdraw consent').click();
  await childPhone.page.getByText('This device was removed').waitFor();

  await button(page, /Consent status.*Needed/).click();
  await page.getByText('Consent was withdrawn.').waitFor();
  await page.getByRole('checkbox', { name: /I consent/ }).waitFor();
});
