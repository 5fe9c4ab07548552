import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  browserForFile,
  createGuardian,
  eventually,
  invite,
  PASSWORD,
  signInAgain,
  signUp,
  stage,
} from './support/index.js';
import { fillSignUp, loseNextReply, press, shown } from './support/steps.js';

const browser = await browserForFile();

test('acceptance check 1: a new adult signs up, creates “Home” and sees the empty map', async (t) => {
  const { phone } = await stage(t, browser);
  const { page } = await phone();
  await shown(page, /not an emergency service/);
  await press(page, 'Get started');
  await fillSignUp(page, 'Dana');

  await page.getByLabel('Family name').fill('Home');
  await press(page, 'Create family');
  await shown(page, 'A guardian has to be 18 or older.');
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await press(page, 'Create family');

  await page.getByRole('heading', { name: 'Home' }).waitFor();
  await shown(page, 'Add someone to your family');
  assert.equal(new URL(page.url()).pathname, '/app/map');

  await page.reload();
  await shown(page, 'Add someone to your family');
});

test('sign-up names each problem beside its field, and asks before losing what was typed', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const { email } = await signUp(backend);
  const { page } = await phone({ path: 'sign-in?mode=signUp' });
  await page.getByLabel('Password').fill('short');
  await press(page, 'Create account');
  await shown(page, 'Only people who are 13 or older can have an account.');
  assert.deepEqual((await page.getByRole('alert').allTextContents()).slice(0, 3), [
    'Use 1 to 40 characters.',
    'Enter an email address, such as name@example.com.',
    'Use at least 8 characters.',
  ]);

  await fillSignUp(page, 'Dana', email);
  await page
    .getByRole('alert')
    .filter({ hasText: /already/ })
    .waitFor();
  assert.equal(await page.getByLabel('Email').getAttribute('aria-invalid'), 'true');

  await press(page, 'Back');
  await press(page, 'Keep editing');
  assert.equal(await page.getByLabel('Email').inputValue(), email);
  await press(page, 'Back');
  await press(page, 'Discard');
  await shown(page, 'Get started');
});

test('a second wrong password is answered like the first, and the right one then works', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const { email } = await createGuardian(backend);
  const { page } = await phone({ path: 'sign-in' });
  await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
  for (const password of ['wrong once', 'wrong twice']) {
    await page.getByLabel('Password').fill(password);
    const [reply] = await Promise.all([
      page.waitForResponse('**/auth/login'),
      press(page, 'Sign in'),
    ]);
    assert.equal(reply.status(), 401);
    await page
      .getByRole('alert')
      .filter({ hasText: /password/i })
      .waitFor();
  }
  await page.getByLabel('Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await shown(page, 'Add someone to your family');
});

test('a revoked sign-in ends at once, and leaves nothing of the family behind', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { page } = await phone({ as: await signInAgain(backend, dana) });
  await shown(page, 'Add someone to your family');

  await dana.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another horse' });
  await shown(page, /This device was signed out/);
  await eventually(async () => {
    const stored = await page.evaluate(() => JSON.stringify({ ...localStorage }));
    assert.doesNotMatch(stored, /Token|Dana|Home/);
  });
});

test('a first start with no server offers a retry, and signs nobody out', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const { context, page } = await phone({ as: await createGuardian(backend), path: 'favicon.svg' });
  await context.route('**/me', (route) => route.abort());
  await page.goto(`${backend.url}/app/`);
  await shown(page, 'No connection');
  await context.unrouteAll();
  await press(page, 'Try again');
  await shown(page, 'Add someone to your family');
});

test('a code that was offered after sign-up resets a forgotten password', async (t) => {
  const env = { OPERATOR_NAME: 'Example Operator', OPERATOR_EMAIL: 'operator@example.com' };
  const { backend, phone } = await stage(t, browser, { env });
  const dana = await signUp(backend);
  const { page: old } = await phone({ as: dana });
  await press(old, 'Get a recovery code');
  await old.getByLabel('Your password').fill(PASSWORD);
  await press(old, 'Make a code');
  const code = await old.getByTestId('recovery-code').textContent();
  await press(old, 'I have saved it');
  await old.getByText('Get a recovery code').waitFor({ state: 'detached' });

  const { page } = await phone({ path: 'sign-in' });
  await press(page, 'Recover your account');
  await shown(page, /Example Operator, operator@example\.com/);
  await page.getByRole('textbox', { name: 'Email' }).fill(dana.email);
  await page.getByLabel('Recovery code').fill(code);
  await page.getByLabel('New password').fill('another one');
  await press(page, 'Reset and sign in');
  await shown(page, 'Welcome, Dana');
  await shown(old, /This device was signed out/);
});

test('a password change whose reply was lost succeeds when it is saved again', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const { page } = await phone({ as: await createGuardian(backend), path: 'password' });
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('another one');
  await loseNextReply(page, '/auth/password');
  await press(page, 'Save');
  await shown(page, /cannot be reached/);
  await press(page, 'Save');
  await shown(page, 'Password changed');
});

test('after signing out offline, the server is told later and the next sign-in shares', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const { page, context } = await phone({ as: sam, at: { lat: 47, lng: 9 }, path: 'settings' });
  const first = await eventually(async () => (await dana.sees(sam)).deviceId);
  await shown(page, 'Sign out');
  await context.setOffline(true);
  await page.getByRole('button', { name: /Sign out/ }).click();
  await press(page, 'Sign out anyway');
  await shown(page, 'Get started');
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify({ ...localStorage })), /Token|Sam/);

  await context.setOffline(false);
  await eventually(async () => (await dana.sees(sam)).missingDevice === 'signedOut');
  await press(page, 'Sign in');
  await page.getByLabel('Email').fill(sam.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await eventually(async () => ![null, first].includes((await dana.sees(sam)).deviceId));
});
