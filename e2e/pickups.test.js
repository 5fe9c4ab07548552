import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '@family/common/geo';
import { HOUR } from '@family/common/time';
import { browserForFile, createGuardian, eventually, invite, stage } from './support/index.js';

const browser = await browserForFile();
const SCHOOL = { lat: 47.14, lng: 9.52 };

test('acceptance check 7: a pickup sends two updates, and ends as arrived', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend, 'Dana', { platform: 'ios' });
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const drive = (metres) => dana.checkIn([destination(SCHOOL, metres, 90)]);
  await sam.checkIn([SCHOOL]);
  await drive(10000);
  const { page: rider } = await phone({ as: sam });
  const { page: driver } = await phone({ as: dana, path: `members/${sam.id}` });

  await driver.getByRole('button', { name: 'On my way' }).first().click();
  await driver.getByTestId('pickup-card').getByText('15 min away (approximate)').waitFor();
  await rider.getByText('Dana is on the way').waitFor();
  for (const [metres, minutes] of [
    [8000, 12],
    [6600, 10],
    [4000, 6],
    [1300, 2],
    [600, 1],
  ]) {
    await drive(metres);
    await rider.getByText(`${minutes} min away (approximate)`, { exact: true }).waitFor();
    if (minutes === 10)
      await rider.getByTestId('toast').getByText('Dana is roughly 10 min away').waitFor();
  }
  for (const minutes of [10, 2])
    await driver.getByText(`Sam’s phone got the ${minutes}-minute update.`).waitFor();
  await drive(60);
  await driver.getByTestId('pickup-card').getByText('Arrived').waitFor();
  await rider.getByText('Arrived', { exact: true }).waitFor();
  await rider.getByRole('button', { name: 'Dismiss' }).click();
  await rider.getByText('Pickup by Dana').waitFor({ state: 'detached' });
  const titles = (await sam.get('/alerts')).alerts.map(({ title }) => title);
  assert.deepEqual(titles, ['Dana is roughly 2 min away', 'Dana is roughly 10 min away']);
});

test('a driver who cannot see the rider picks a place, and can cancel', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const [sam, kit] = [
    await invite(backend, dana, 'teen', 'Sam'),
    await invite(backend, dana, 'teen', 'Kit'),
  ];
  await dana.post('/places', { name: 'School', ...SCHOOL });
  const { page } = await phone({ as: sam, path: 'settings' });
  await page.getByText('On my way').click();
  await page.getByRole('button', { name: /Kit.*Choose a place/s }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /School/ })
    .click();
  await page.getByText('Meeting at School').waitFor();
  await page.getByRole('button', { name: 'Cancel pickup' }).click();
  await eventually(async () => (await kit.get('/pickups')).pickups[0].state === 'cancelled');
  assert.equal((await kit.get('/alerts')).alerts[0].title, 'Sam cancelled the pickup');
});

test('nobody can be tapped until the pickups that would move the list have loaded', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const { page, context } = await phone({ as: dana });
  await page.getByTestId(`member-${sam.id}`).waitFor();

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await context.route('**/pickups', (route) => released.then(() => route.continue()));
  await page.getByRole('tab', { name: 'On my way' }).click();
  await page.getByRole('progressbar').waitFor();
  assert.equal(await page.getByText('Who are you picking up?').count(), 0);
  release();
  await page.getByText('Who are you picking up?').waitFor();
});

test('a driver is offered an old position with its age, and a place when the rider pauses', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend, 'Dana', { platform: 'ios' });
  backend.clock.set(Date.now() - 8.5 * HOUR);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  await sam.checkIn([SCHOOL]);
  backend.clock.set(Date.now());
  await dana.post('/places', { name: 'Library', ...destination(SCHOOL, 2000, 90) });
  await dana.checkIn([destination(SCHOOL, 10000, 90)]);
  for (let ended = 0; ended < 5; ended++) {
    const { pickup } = await dana.post('/pickups', { riderMemberId: sam.id });
    await dana.post(`/pickups/${pickup.id}/cancel`);
  }
  const { page } = await phone({ as: dana, path: 'on-my-way' });
  const tap = (name) => page.getByRole('button', { name }).click();
  await page.getByText(/^Ended at \d/).waitFor();

  await tap(/Sam.*Last seen 8 h ago/s);
  await tap('Use the position from 8 h ago');
  await page.getByText('15 min away (approximate)').waitFor();
  await page.getByTestId(`pin-${sam.id}`).filter({ visible: true }).waitFor({ state: 'attached' });
  await page.getByText('Directions').waitFor();
  assert.equal(await page.getByTestId('pickup-card').count(), 1);

  await sam.put(`/members/${sam.id}/pause`, { paused: true });
  await page.getByText('You cannot see where Sam is now.').waitFor();
  await tap('Choose a place to meet');
  await tap(/Library/);
  await page.getByText('12 min away (approximate)').waitFor();
});
