import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startCardProcessor } from '../backend/src/startCardProcessor.js';
import { acceptNotice, button } from './support/children.js';
import {
  addLinkedChild,
  addPendingChild,
  browserForFile,
  cardsOf,
  createGuardian,
  giveConsent,
  SCHOOL,
  stage,
} from './support/index.js';
import { loseNextReply } from './support/steps.js';

const browser = await browserForFile();

test('a link whose reply is lost is finished by trying again, also after a restart', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const child = await addPendingChild(guardian);
  await giveConsent(guardian, child);
  const { url } = await guardian.post(`/members/${child.id}/link-codes`);
  const { page } = await phone({ path: 'link' });
  for (const restarts of [true, false]) {
    await loseNextReply(page, '/devices/link');
    await page.getByLabel('Or paste the link').fill(`Open ${url}.`);
    await button(page, 'Link this device').click();
    await page.getByText('The link is not finished').waitFor();
    if (restarts) await page.reload();
  }
  await button(page, 'Try again').click();
  await page.getByText('Mia (you)').waitFor();
  assert.equal((await guardian.get(`/members/${child.id}/data`)).counts.devices, 1);
});

test('a name that is corrected after a lost reply holds, and a bad year is said plainly', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const { page } = await phone({ as: guardian, path: 'add-child' });
  const thisYear = new Date().getUTCFullYear();
  async function submit(name, year) {
    await page.getByLabel('First name').fill(name);
    await page.getByLabel('Birth year').fill(String(year));
    await button(page, /^Continue$/).click();
  }
  await submit('Smaa', thisYear + 3);
  await page.getByText('That year is still to come.', { exact: true }).waitFor();
  await loseNextReply(page, '/members');
  await submit('Smaa', thisYear - 8);
  await page.getByText('The server cannot be reached').waitFor();
  await submit('Sam', thisYear - 8);
  await page.getByText('For Sam', { exact: true }).waitFor();
  assert.equal((await guardian.get('/members')).members.length, 2);
});

test('a child whose device was removed is not shown as live, or as still at a place', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const child = await addLinkedChild(backend, guardian);
  await guardian.post('/places', { name: 'School', ...SCHOOL });
  await child.checkIn([2000, 1000].map((ago) => ({ ...SCHOOL, recordedAt: Date.now() - ago })));
  await guardian.post(`/members/${child.id}/link-codes`);
  const { page } = await phone({ as: guardian, path: `members/${child.id}` });
  await page.getByTestId('member-status').getByText('No device linked').waitFor();
  await page.getByText('Last at School').filter({ visible: true }).first().waitFor();
});

test('an export that fails says so, and saves no file', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const child = await addLinkedChild(backend, guardian);
  const { page } = await phone({ as: guardian, path: `members/${child.id}/data` });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.route('**/export', (route) => route.abort());
  await button(page, /Export/).click();
  await page.getByText('The export did not finish').waitFor();
  assert.deepEqual(downloads, []);
});

test('the Consent screen says when the server is set up wrongly, or has no processor', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const guardian = await createGuardian(backend);
  const child = await addPendingChild(guardian);
  cardsOf(backend).faults.set('create', 'wrongKey');
  const { page } = await phone({ as: guardian, path: `consent/${child.id}` });
  await acceptNotice(page);
  await page.getByText('This server is not set up right').waitFor();
  assert.equal(await page.getByText('not answering').count(), 0);

  const settings = { ...backend.ctx.settings, production: true };
  backend.ctx.processor = (await startCardProcessor({ ...backend.ctx, settings })).processor;
  await page.reload();
  await page.getByText('Mia can still ride in carpools.').waitFor();
  assert.equal(
    await page
      .getByText('Test mode.', { exact: false })
      .or(button(page, /Retry|Agree/))
      .count(),
    0,
  );
});
