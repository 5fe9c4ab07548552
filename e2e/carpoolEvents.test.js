import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '@family/common/time';
import { acknowledgeAlerts } from './support/alerts.js';
import { button, showView, twoFamilies } from './support/carpools.js';
import {
  addEvent,
  addLeg,
  addPendingChild,
  browserForFile,
  createCarpool,
  eventually,
  legSeenBy,
  ZOOMED_PHONE,
} from './support/index.js';
import { doubleTap } from './support/steps.js';

const browser = await browserForFile();
// This is 10 in the morning in Chicago, where the carpool is.
const TEN = Date.parse('2035-07-02T15:00Z');

const alertsOf = async (person, type) =>
  (await person.get('/alerts')).alerts.filter(({ data }) => data.type === type);

/** Each family has a Noah who rides to a game. */
async function gameDay(t) {
  const scene = await twoFamilies(t, browser);
  for (const guardian of [scene.dana, scene.omar]) {
    const noah = await addPendingChild(guardian, 'Noah');
    await guardian.put(`/${scene.path}/riders/${noah.id}`, { shareName: true });
  }
  return { ...scene, ...(await addEvent(scene.dana, scene.carpool, TEN, { location: 'Field 3' })) };
}

test('a rain-out takes three taps with its reason, and can be restored', async (t) => {
  const { phone, dana, omar, path } = await gameDay(t);
  const { page } = await phone({ as: dana, path });
  await button(page, /Game.*10:00 AM – 11:00 AM.*Field 3/s).click();
  await button(page, 'Cancel event').click();
  await page.getByLabel('Reason').and(page.locator(':focus')).fill('Rain');
  await button(page, 'Cancel event and rides').click();
  await page.getByText('Game, 10:00 AM, is cancelled: Rain').waitFor();
  assert.equal(await page.getByTestId(/^leg-/).count(), 0);
  assert.match(JSON.stringify(await alertsOf(omar, 'schedule:changed')), /Rain/);

  await button(page, /^Restore:/).click();
  await button(page, 'Restore event').click();
  await page.getByText('Ride home · 11:00 AM – 11:45 AM').waitFor();
});

test('a sick child comes off both rides at once, and the driver hears once', async (t) => {
  const { phone, dana, omar, path, there, home } = await gameDay(t);
  for (const { id } of [there, home]) await dana.post(`/legs/${id}/claim`);
  const { page } = await phone({ as: omar, path });
  await page
    .getByTestId(`leg-${there.id}`)
    .getByText(/Noah \(Haddad\)/)
    .waitFor();
  await button(page, /Game.*10:00/s).click();
  await page.getByRole('switch', { name: 'Noah rides' }).click();
  await page.getByText('Not riding').waitFor();
  assert.equal(await page.getByText('Riders: Noah', { exact: true }).count(), 2);
  assert.equal((await alertsOf(dana, 'leg:riders')).length, 1);
});

test('several legs take a tick each and one confirmation, which warns of a clash', async (t) => {
  const { phone, dana, omar, carpool, path, there, home } = await gameDay(t);
  const next = await addEvent(dana, carpool, TEN + DAY);
  const chess = await addLeg(
    omar,
    await createCarpool([omar], { name: 'Chess' }),
    TEN - 10 * MINUTE,
  );
  await omar.post(`/legs/${chess.id}/claim`);
  const { page } = await phone({ as: omar, path });
  await showView(page, 'Needs driver');
  for (const { id } of [there, home, next.there])
    await page.getByTestId(`leg-${id}`).getByRole('checkbox').click();
  await button(page, 'Claim 3 selected rides').click();
  await page.getByText('This clashes with your drive for Chess, 9:50 AM – 10:20 AM.').waitFor();
  assert.equal(await page.getByText(/will see where you are \d/).count(), 3);
  await page.setViewportSize(ZOOMED_PHONE);
  const confirm = button(page, 'Claim 3 rides');
  await eventually(async () => (await confirm.boundingBox()).y < ZOOMED_PHONE.height - 100);
  await confirm.click();

  await page.getByTestId(`leg-${there.id}`).waitFor({ state: 'detached' });
  await page.getByTestId(`leg-${next.there.id}`).getByText('You drive').waitFor();
  assert.equal((await alertsOf(dana, 'leg:covered')).length, 1);
  await button(page, 'Manage carpool').click();
  await page.getByText('3 drives').waitFor();
});

test('the alert about a moved game opens it, and one tap claims the ride again', async (t) => {
  const { phone, dana, omar, carpool, event, there } = await gameDay(t);
  await addEvent(dana, carpool, TEN - DAY, { title: 'Practice' });
  await omar.post(`/legs/${there.id}/claim`);
  await dana.put(`/events/${event.id}`, {
    title: 'Game',
    start: toIso(TEN + HOUR),
    end: toIso(TEN + 2 * HOUR),
  });
  const [{ title }] = await alertsOf(omar, 'schedule:changed');
  await acknowledgeAlerts(omar);
  const { page } = await phone({ as: omar, path: 'alerts' });
  await button(page, title).first().click();
  await page.getByText(/will see where you are 10:15 AM – 11:10 AM/).waitFor();
  assert.equal(await page.getByTestId(/^entry-/).count(), 1);
  await doubleTap(page, /^Claim again:/, 'Withdraw');
  await page.getByText('You drive', { exact: true }).waitFor();
  await showView(page, 'All');
  await page.getByText('Practice', { exact: true }).waitFor();
});

test('offline, the filters work and a pending claim can be withdrawn', async (t) => {
  const { phone, dana, omar, carpool, path } = await twoFamilies(t, browser);
  const [taken, open] = [await addLeg(dana, carpool, TEN), await addLeg(dana, carpool, TEN + DAY)];
  await omar.post(`/legs/${taken.id}/claim`);
  const { page, context } = await phone({ as: omar, path });
  await page.getByText('You drive').waitFor();
  await context.setOffline(true);
  await showView(page, 'Mine');
  await page.getByTestId(`leg-${open.id}`).waitFor({ state: 'detached' });
  await showView(page, 'Needs driver');
  await page.getByTestId(`leg-${taken.id}`).waitFor({ state: 'detached' });
  await button(page, /^Claim:/).click();
  await button(page, 'Claim ride').click();
  await button(page, /^Withdraw:/).click();
  await button(page, /^Claim:/).waitFor();

  await context.setOffline(false);
  await eventually(() =>
    page.evaluate(() => !Object.keys(localStorage).join().includes('queue:page')),
  );
  assert.equal((await legSeenBy(dana, open)).state, 'open');
});

test('a family with no child is led to add one', async (t) => {
  const { phone, dana, omar, carpool, path } = await twoFamilies(t, browser);
  await addEvent(dana, carpool, TEN);
  const { page } = await phone({ as: omar, path });
  await button(page, 'Pick riders').click();
  await button(page, 'Add a child').click();
  await page.getByLabel('Birth year').waitFor();
});
