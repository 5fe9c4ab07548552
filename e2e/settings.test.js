import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addLinkedChild,
  browserForFile,
  createClient,
  createGuardian,
  eventually,
  invite,
  PASSWORD,
  signUp,
  stage,
} from './support/index.js';

const browser = await browserForFile();
const tap = (page, name) => page.getByRole('button', { name }).last().click();
const welcome = (page) => page.getByRole('button', { name: 'Get started' }).waitFor();

async function family(t) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  return { backend, phone, dana, kit: await invite(backend, dana, 'teen', 'Kit') };
}

test('acceptance check 11: a teen who joins by invite is seen live by guardians only', async (t) => {
  const { backend, phone, dana } = await family(t);
  await invite(backend, dana, 'guardian', 'Lee');
  await addLinkedChild(backend, dana, 'Mia');
  const { code } = (
    await dana.post('/invites', { role: 'teen', birthYear: new Date().getFullYear() - 15 })
  ).invite;
  const sam = await signUp(backend, 'Sam');
  const { page } = await phone({ as: sam, path: `join/${code}` });
  await tap(page, /^Join/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, /Visibility/);

  const namesUnder = async (heading) =>
    (
      await page
        .getByTestId(heading)
        .getByText(/^(Dana|Lee|Kit|Mia)$/)
        .allInnerTexts()
    ).sort();
  await eventually(async () => assert.deepEqual(await namesUnder('canSee'), ['Dana', 'Lee']));
  assert.deepEqual(await namesUnder('cannotSee'), ['Kit', 'Mia']);
  assert.equal(await page.getByRole('switch', { name: /Live location/, checked: true }).count(), 2);

  const { member } = await sam.get('/me');
  await page.getByRole('switch', { name: 'Dana: Live location' }).click();
  await page.getByText('Guardian · Place arrivals only').waitFor();
  assert.deepEqual((await dana.sees(member)).canSee, { live: false, places: true });
  await page.getByRole('switch', { name: /Pause sharing/ }).click();
  await eventually(async () => (await sam.get('/me')).member.sharingPaused);
});

test("a child's device reads who can see it, and a guardian changes that", async (t) => {
  const { backend, phone, dana } = await family(t);
  const mia = await addLinkedChild(backend, dana);
  const { page } = await phone({ as: mia, path: 'settings' });
  await page.getByText('Appearance').waitFor();
  assert.equal(
    await page.getByText(/Sign out|Delete account|Leave the family|Share from|paus/).count(),
    0,
  );
  await tap(page, /Visibility/);
  await page.getByTestId('canSee').getByText('Kit').waitFor();
  assert.equal(await page.getByRole('switch').count(), 0);

  const { page: guardian } = await phone({ as: dana, path: `visibility/${mia.id}` });
  await guardian.getByRole('switch', { name: 'Kit: Live location' }).click();
  await page.getByText('Teen · Place arrivals only').waitFor();
});

test('changing the password, then signing out, leaves nothing on the device', async (t) => {
  const { backend, phone, dana } = await family(t);
  const { page } = await phone({ as: dana, path: 'settings' });
  await page.getByRole('radio', { name: 'Light' }).click();
  await tap(page, /Change password/);
  await page.getByLabel('Current password').fill('a guess');
  await page.getByLabel('New password').fill('another one');
  await tap(page, 'Save');
  await page.getByText('That is not your current password.').waitFor();
  await page.getByLabel('Current password').fill(PASSWORD);
  await tap(page, 'Save');
  await page.getByText('Password changed').waitFor();
  await createClient(backend).post('/auth/login', { email: dana.email, password: 'another one' });

  await tap(page, /Sign out/);
  await welcome(page);
  assert.deepEqual(await dana.refusal('GET', '/me'), [401, 'DEVICE_REMOVED']);
  await eventually(async () =>
    assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), ['pref:appearance']),
  );
});

test('a teen leaves, another is removed, and the last guardian deletes everything', async (t) => {
  const { backend, phone, dana, kit } = await family(t);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const { page: teen } = await phone({ as: kit, path: 'settings' });
  await tap(teen, /Leave the family/);
  await tap(teen, 'Leave');
  await teen.getByLabel('Family name').waitFor();

  const { page } = await phone({ as: dana, path: 'settings' });
  await tap(page, /Sam.*Teen/s);
  await tap(page, /Remove from the family/);
  await tap(page, 'Remove');
  await eventually(async () => (await sam.get('/me')).member === null);

  await tap(page, /Delete account/);
  await page.getByLabel('Your password').fill(PASSWORD);
  await tap(page, 'Delete my account');
  await page.getByText(/The family and its places will be deleted too/).waitFor();
  await tap(page, 'Delete everything');
  await welcome(page);
  assert.deepEqual(await backend.db.selectFrom('families').selectAll().execute(), []);
});
