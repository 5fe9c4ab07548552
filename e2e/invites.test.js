import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inviteFirstFamily } from '../backend/src/services/family/invites.js';
import {
  addLinkedChild,
  browserForFile,
  createGuardian,
  invite,
  signUp,
  stage,
} from './support/index.js';
import { doubleTap, fillSignUp, loseNextReply, press, shown } from './support/steps.js';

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
  await shown(stranger.page, 'This invite was cancelled. Ask for a new one.');
});

test('a pasted guardian invite needs “18 or older” before joining', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { url } = (await dana.post('/invites', { role: 'guardian' })).invite;
  const { page } = await phone({ as: await signUp(backend, 'Sam') });
  await page.getByRole('radio', { name: 'Join by invite' }).click();
  await page.getByLabel('Invite link').fill(`Join Home on Family Carpool: ${url}.`);
  await press(page, 'Continue');

  await press(page, 'Join family');
  await shown(page, 'A guardian has to be 18 or older.');
  assert.equal((await dana.get('/members')).members.length, 1);
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await press(page, 'Join family');
  await shown(page, '2 in your family');

  await page.goto(url);
  await shown(page, 'You are already in Home');
  await press(page, 'Continue');
  await shown(page, '2 in your family');
});

test('a carpool invite outlives a reload, signing up and creating a family', async (t) => {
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
  await page.waitForURL('**/sign-in?*');
  await page.reload();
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
  await shown(page, /A guardian removed you from your family/);
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify({ ...localStorage })), /Dana|Home/);
});

test('a lost reply and a double tap make one link, which stays up and can be shown again', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { page } = await phone({ as: dana, path: 'add-member' });
  await page.getByRole('radio', { name: 'Guardian' }).click();
  await loseNextReply(page, '/invites');
  await press(page, 'Create invite link');
  await shown(page, /cannot be reached/);

  await doubleTap(page, 'Create invite link', 'Dismiss');
  const url = await page.getByTestId('invite-url').textContent();
  assert.equal((await dana.get('/invites')).invites.length, 1);

  await page.reload();
  await press(page, 'Show link: Guardian invite');
  await shown(page, url);
});

test('a link is still followed when the app finds at launch that it is out', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const [dana, omar] = [await createGuardian(backend), await createGuardian(backend)];
  const { code } = (await omar.post('/invites', { role: 'guardian' })).invite;
  async function launchAfter(person, change, button) {
    const device = await phone({ as: person, path: 'settings' });
    await shown(device.page, 'Appearance');
    await device.page.close();
    await shown(await device.open((await change()).path ?? `join/${code}.`), button);
  }

  const lee = await invite(backend, dana, 'guardian', 'Lee');
  await launchAfter(lee, () => lee.post('/auth/logout'), 'I already have an account');
  const sam = await invite(backend, dana, 'guardian', 'Sam');
  await launchAfter(sam, () => dana.delete(`/members/${sam.id}`), 'Join family');
  const mia = await addLinkedChild(backend, dana);
  const replaceDevice = async () => ({
    path: `link/${(await dana.post(`/members/${mia.id}/link-codes`)).code}`,
  });
  await launchAfter(mia, replaceDevice, 'Link this device');
});

test('where an invite is needed, sign-up asks for the link and then follows it', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { url } = (await dana.post('/invites', { role: 'guardian' })).invite;
  backend.ctx.settings.signUps = 'invite';
  const { page } = await phone({ path: 'sign-in?mode=signUp' });
  await page.getByLabel('Invite link').waitFor();
  await fillSignUp(page, 'Lee');
  await shown(page, /You need an invite to create an account here/);
  await page.getByLabel('Invite link').fill(url);
  await loseNextReply(page, '/auth/signup');
  await press(page, 'Create account');
  await shown(page, /cannot be reached/);
  await press(page, 'Create account');
  await shown(page, 'Join family');
});

test("the operator's invite leads through sign-up to Create Family", async (t) => {
  const { backend, phone } = await stage(t, browser, { env: { SIGN_UPS: 'invite' } });
  const { url } = await inviteFirstFamily(backend.ctx);
  const { page } = await phone({ path: url.split('/app/')[1] });
  await shown(page, 'Open in the app');
  await press(page, 'Create an account to join');
  await fillSignUp(page, 'Dana');
  await shown(page, 'Welcome, Dana');
});
