import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browserForFile, createGuardian, invite, signUp, stage } from './support/index.js';
import { fillSignUp, press, shown } from './support/steps.js';

const browser = await browserForFile();
const THIS_YEAR = new Date().getUTCFullYear();

test('a teen invite is not offered for a child, and in the 13th year it asks', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const { page } = await phone({ as: await createGuardian(backend), path: 'add-member' });
  const createLink = page.getByRole('button', { name: 'Create invite link' });

  await press(page, 'Create invite link');
  await shown(page, 'Enter a four-digit year.');
  for (const age of [9, 13]) {
    await page.getByLabel('Birth year').fill(String(THIS_YEAR - age));
    await shown(page, /Someone under 13 cannot have an account/);
    assert.equal(await createLink.count(), 0);
  }
  await page.getByRole('checkbox', { name: /13th birthday/ }).click();
  await createLink.click();
  assert.match(await page.getByTestId('invite-url').textContent(), /\/app\/join\/\S+$/);
});

test('a revoked invite leaves the list, and its link says why it does not work', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { code } = (await dana.post('/invites', { role: 'guardian' })).invite;
  const { page } = await phone({ as: dana, path: 'add-member' });
  await press(page, 'Revoke: Guardian invite');
  await press(page, 'Revoke');
  await page.getByText('Open invites').waitFor({ state: 'hidden' });

  const stranger = await phone({ path: `join/${code}` });
  await shown(stranger.page, 'This invite does not work');
  await shown(stranger.page, (await dana.request('POST', '/invites/preview', { code })).body.error);
});

test('a pasted guardian invite needs “18 or older” before joining', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { url } = (await dana.post('/invites', { role: 'guardian' })).invite;
  const { page } = await phone({ as: await signUp(backend, 'Sam') });
  await page.getByRole('radio', { name: 'Join by invite' }).click();
  await page.getByLabel('Invite link').fill(`Join Home on Family Carpool: ${url}`);
  await press(page, 'Continue');

  await press(page, 'Join family');
  await shown(page, 'A guardian has to be 18 or older.');
  assert.equal((await dana.get('/members')).members.length, 1);
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await press(page, 'Join family');
  await shown(page, '2 in your family');
});

test('a carpool invite outlives signing up and creating a family', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { carpool } = await dana.post('/carpools', {
    name: 'Soccer',
    kind: 'season',
    timeZone: 'UTC',
  });
  const { code } = (await dana.post(`/carpools/${carpool.id}/invites`, {})).invite;

  const { page } = await phone({ path: `join/${code}`, userAgent: 'Mozilla/5.0 (iPhone)' });
  await shown(page, 'Open in the app');
  await press(page, 'Create an account to join');
  await fillSignUp(page, 'Priya');
  await press(page, 'Create my family');
  await page.getByLabel('Family name').fill('The Raos');
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await press(page, 'Create family');
  await press(page, 'Join carpool');

  await page.waitForURL(`**/carpools/${carpool.id}`);
  await page.getByRole('heading', { name: 'Soccer', exact: true }).waitFor();
});

test('a teen who is removed goes back to Create Family, with the family wiped', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const maya = await invite(backend, dana, 'teen', 'Maya');
  const { page } = await phone({ as: maya });
  await shown(page, '2 in your family');

  await dana.delete(`/members/${maya.id}`);
  await shown(page, 'Welcome, Maya');
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify({ ...localStorage })), /Dana|Home/);
});
