import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '@family/common/geo';
import { createDemoFamily } from '../demo/family.js';
import { browserForFile, eventually, stage } from './support/index.js';
import { doubleTap, press, shown } from './support/steps.js';
import { acknowledgeAlerts } from './support/alerts.js';

const browser = await browserForFile();
const seen = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const hasSaved = (page, text) =>
  page.evaluate((wanted) => JSON.stringify({ ...localStorage }).includes(wanted), text);

async function drivingDay(t) {
  const { backend, phone } = await stage(t, browser);
  const demo = await createDemoFamily(backend);
  const beyondHome = destination(demo.places.home, 9000, 80);
  await demo.omar.checkIn([beyondHome]);
  async function open(as, options) {
    await acknowledgeAlerts(as);
    return phone({ as, timezoneId: demo.carpool.timeZone, ...options });
  }
  return { ...demo, beyondHome, open };
}

test('a driver works through the stops with no signal, and the waiting parent then hears of it all', async (t) => {
  const { dana, omar, mia, beyondHome, open } = await drivingDay(t);
  const parent = (await open(dana)).page;
  await parent.getByRole('button', { name: /^Omar is driving/ }).click();
  await seen(parent, /^To your stop: /);
  await shown(parent, 'Waiting');
  await shown((await open(mia)).page, 'Omar is collecting you');

  const { page, context } = await open(omar, { at: beyondHome });
  await eventually(() => hasSaved(page, 'Ring the top bell'));
  await context.setOffline(true);
  await page.getByRole('button', { name: /^You are driving/ }).click();
  await shown(page, 'Side gate, by the blue door');
  await page.getByRole('button', { name: 'Call 555-0142' }).waitFor();
  await doubleTap(page, 'Absent: Mia', 'Undo: Mia');
  await doubleTap(page, 'Undo: Mia', 'Absent: Mia');
  await press(page, 'Aboard: Mia');
  const noahs = ['Noah (Demo neighbours)', 'Noah (Demo friends)'];
  for (const name of noahs) await press(page, `Aboard: ${name}`);
  for (const name of ['Mia', ...noahs]) await press(page, `Dropped off: ${name}`);
  await press(page, 'Done');
  await seen(page, /9 taps are saved on this phone/);
  assert.equal(await hasSaved(page, 'Ring the top bell'), false);
  await shown(parent, 'Waiting');

  await context.setOffline(false);
  await seen(parent, /^Dropped off at \d+:\d\d/);
  await shown(parent, 'Omar drove');
  await page.getByText(/saved on this phone/).waitFor({ state: 'hidden' });
});

test('the Carpools tab leads to a drive, whose saved stops go when it is released', async (t) => {
  const { dana, open } = await drivingDay(t);
  const { page } = await open(dana, { path: 'carpools' });
  await page.getByRole('button', { name: /^Ride home.*You drive/s }).click();
  await seen(page, /^Leave by \d+:\d\d/);
  await eventually(() => hasSaved(page, 'Ring the top bell'));
  await doubleTap(page, 'Release', 'Release ride');
  await press(page, 'Release ride');
  await shown(page, 'Needs driver');
  await eventually(async () => !(await hasSaved(page, 'Ring the top bell')));
  await press(page, 'Open the carpool');
  await seen(page, /Choose All to see the rest/);
  await page.getByRole('button', { name: /^Claim: Ride home/ }).waitFor();
});

test('a paused driver is told that nobody can see them, and the parent why there is no ETA', async (t) => {
  const { dana, omar, legs, beyondHome, open } = await drivingDay(t);
  await omar.put(`/members/${omar.id}/pause`, { paused: true });
  const path = `rides/${legs[0].id}`;
  await shown((await open(omar, { path, at: beyondHome })).page, 'Nobody can see you');
  await seen((await open(dana, { path })).page, /sharing may be paused/);
});

test('a guardian gives a stop, sees it under Visibility, and removes it', async (t) => {
  const { dana, carpool, places, open } = await drivingDay(t);
  const path = `carpools/${carpool.id}`;
  await dana.delete(`/${path}/stop`);
  await dana.checkIn([{ lat: places.home.lat, lng: places.home.lng }]);
  const phone = await open(dana, { path, at: places.home });
  const { page } = phone;
  await page.getByRole('button', { name: /^Add your stop/ }).click();
  await seen(page, /see the driver stop there/);
  await page.getByRole('button', { name: /my position/i }).click();
  await page.getByLabel('Address or name').fill('Our corner');
  await page.getByLabel('Phone number (optional)').fill('ask me');
  await press(page, 'Save stop');
  await seen(page, /^Enter one phone number/);
  await page.getByLabel('Phone number (optional)').fill('555-0199');
  await press(page, 'Save stop');
  await page.getByRole('button', { name: /^Your stop.*Our corner/s }).click();

  await shown(await phone.open('visibility'), 'Our corner');
  await phone.page.close();
  await press(page, 'Remove stop');
  await press(page, 'Remove');
  await shown(page, 'Add your stop');
  assert.deepEqual(await dana.get(`/${path}/stop`), { stop: null });
});
