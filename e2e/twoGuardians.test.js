import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARDS } from '../backend/test/support/cards.js';
import { acceptNotice, button, openPaymentPage, qrCode, submitCard } from './support/children.js';
import {
  addPendingChild,
  browserForFile,
  cardsOf,
  createGuardian,
  giveConsent,
  invite,
  readLedger,
  stage,
} from './support/index.js';

const browser = await browserForFile();

async function withTwoGuardians(t) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'guardian', 'Sam');
  const open = async (as, path) => (await phone({ as, path })).page;
  return { backend, dana, sam, open, child: await addPendingChild(dana) };
}

test('a guardian who looks in does not close the page, and only the payer gets a code', async (t) => {
  const { backend, dana, sam, child, open } = await withTwoGuardians(t);
  const danas = await open(dana, `consent/${child.id}`);
  await acceptNotice(danas);
  const popup = await openPaymentPage(danas);
  await submitCard(popup, CARDS.declined);
  await popup.getByText('Your card was declined.').waitFor();

  const sams = await open(sam, `consent/${child.id}`);
  await acceptNotice(sams);
  await sams.getByText('Only one of you needs to give a card.').waitFor();
  await sams.waitForResponse(/\/consents\/[\w-]+$/);
  await submitCard(popup, CARDS.good);

  await qrCode(danas).waitFor();
  await sams.getByText(/Given by Dana on/).waitFor();
  await button(sams, 'Set up a new device').waitFor();
  assert.equal((await backend.db.selectFrom('deviceLinkCodes').select('id').execute()).length, 1);
  assert.equal((await readLedger(cardsOf(backend))).length, 1);
});

test('a second guardian who pays is the one who moves on', async (t) => {
  const { dana, sam, child, open } = await withTwoGuardians(t);
  const danas = await open(dana, `consent/${child.id}`);
  await acceptNotice(danas);
  await button(danas, 'Continue to the payment page').waitFor();
  const sams = await open(sam, `consent/${child.id}`);
  await acceptNotice(sams);
  const popup = await openPaymentPage(sams);
  await danas.getByText('Only one of you needs to give a card.').waitFor();
  await submitCard(popup, CARDS.good);
  await qrCode(sams).waitFor();
  await danas.getByText(/Given by Dana and Sam on/).waitFor();
  await button(danas, 'Set up a new device').waitFor();
});

test('a code on show is replaced only after a question, and its screen follows', async (t) => {
  const { dana, sam, child, open } = await withTwoGuardians(t);
  const consent = await giveConsent(dana, child);
  const danas = await open(dana, `members/${child.id}/device?after=consent`);
  await qrCode(danas).waitFor();

  const sams = await open(sam, `members/${child.id}`);
  await button(sams, /Set up a new device/).click();
  await sams.getByText('Dana has just made a code').waitFor();
  await button(sams.getByRole('dialog'), 'Cancel').click();
  assert.equal((await dana.get(`/members/${child.id}/link`)).code.createdByMemberId, dana.id);
  await button(sams, /Set up a new device/).click();
  await button(sams, 'Replace it').click();
  await qrCode(sams).waitFor();
  await danas.getByText('Sam made a newer one').waitFor();
  assert.equal(await qrCode(danas).count(), 0);

  await button(danas, 'Regenerate').click();
  await button(danas, 'Replace it').click();
  await qrCode(danas).waitFor();
  await sam.post(`/consents/${consent.id}/withdraw`);
  await danas.getByText('Consent is needed').waitFor();
  assert.equal(await qrCode(danas).or(danas.getByText('Consent verified')).count(), 0);
});
