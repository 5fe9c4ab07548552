import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, toIso } from '@family/common/time';
import { CARDS } from '../backend/test/support/cards.js';
import { acceptNotice, button, openPaymentPage, qrCode, submitCard } from './support/children.js';
import {
  addEvent,
  addPendingChild,
  browserForFile,
  cardsOf,
  createCarpool,
  createGuardian,
  giveConsent,
  invite,
  readLedger,
  stage,
} from './support/index.js';
import { loseNextReply, press, shown } from './support/steps.js';

const browser = await browserForFile();

async function withTwoGuardians(t) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'guardian', 'Sam');
  const open = async (as, path) => (await phone({ as, path })).page;
  // With its socket left unanswered, a screen does not hear of anyone else's changes.
  async function openUninformed(as, path) {
    const device = await phone({ as, path: '../privacy' });
    await device.context.routeWebSocket(/socket\.io/, () => {});
    return device.open(path);
  }
  return { backend, dana, sam, open, openUninformed, child: await addPendingChild(dana) };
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

test('the child’s and the carpool’s forms save only what was edited', async (t) => {
  const { backend, dana, sam, child, openUninformed } = await withTwoGuardians(t);
  const page = await openUninformed(dana, `members/${child.id}/edit`);
  const birthYear = child.birthYear + 1;
  await page.getByLabel('Birth year').fill(String(birthYear));
  await sam.put(`/members/${child.id}`, { displayName: 'Mila' });
  await press(page, 'Save');
  await shown(page, 'Mila');
  assert.equal((await sam.sees(child)).birthYear, birthYear);

  const { id } = await createCarpool([dana]);
  await page.goto(`${backend.url}/app/carpool/${id}`);
  const save = () => Promise.all([page.waitForResponse(`**/carpools/${id}`), press(page, 'Save')]);
  await page.getByLabel('Name').fill('Seals');
  await save();
  await sam.put(`/carpools/${id}`, { name: 'Dolphins' });
  await shown(page, 'Carpool saved');
  await page.getByRole('radio', { name: 'One-off' }).click();
  await save();
  const { name, kind } = (await sam.get(`/carpools/${id}`)).carpool;
  assert.deepEqual([name, kind], ['Dolphins', 'one_off']);
});

test('an open event or stop form takes up the other guardian’s edit, and does not undo it', async (t) => {
  const { backend, dana, sam, open } = await withTwoGuardians(t);
  const carpool = await createCarpool([dana]);
  const path = `carpools/${carpool.id}`;
  const start = Date.now() + DAY;
  const { event } = await addEvent(dana, carpool, start);
  const page = await open(dana, `${path}/event/${event.id}`);
  const holds = (value) => page.locator(`input[value="${value}"]`).waitFor();
  await page.getByLabel('Location (optional)').fill('Field 3');
  const moved = { title: 'Final', start: toIso(start + DAY), end: toIso(start + DAY + HOUR) };
  await sam.put(`/events/${event.id}`, moved);
  await holds('Final');
  await press(page, 'Save');
  await shown(page, 'Add event');
  const [saved] = (await sam.get(`/${path}`)).events;
  assert.deepEqual(saved, { ...saved, ...moved, location: 'Field 3' });

  await page.goto(`${backend.url}/app/${path}/stop`);
  await page.getByLabel('Phone number (optional)').fill('555-0199');
  await sam.put(`/${path}/stop`, { label: 'Our corner', lat: 47, lng: 9 });
  await holds('Our corner');
  await press(page, 'Save stop');
  await shown(page, 'Add event');
  const { label, phone } = (await sam.get(`/${path}/stop`)).stop;
  assert.deepEqual([label, phone], ['Our corner', '555-0199']);
});

test('deleting works when the other guardian was quicker, or the first reply was lost', async (t) => {
  const { backend, dana, sam, child, openUninformed } = await withTwoGuardians(t);
  const page = await openUninformed(dana, `members/${child.id}/data`);
  await button(page, /Delete Mia’s data/).click();
  await page.getByLabel('Type Mia to confirm').fill('Mia');
  await sam.delete(`/members/${child.id}`, { confirmName: 'Mia' });
  await press(page, 'Delete for good');
  await shown(page, '2 in your family');

  const { id } = await createCarpool([dana]);
  await page.goto(`${backend.url}/app/carpool/${id}`);
  await loseNextReply(page, `/families/${dana.familyId}`);
  for (const outcome of [/cannot be reached/, 'Create or join a carpool']) {
    await button(page, /Leave this carpool/).click();
    await press(page, 'Leave');
    await shown(page, outcome);
  }
});
