import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination } from '@family/common/geo';
import {
  browserForFile,
  createGuardian,
  eventually,
  invite,
  signInAgain,
  stage,
} from './support/index.js';

const browser = await browserForFile();
const HOME = { lat: 47.14, lng: 9.52 };
const MALL = destination(HOME, 3000, 0);
const flip = (page, name) => page.getByRole('switch', { name }).click();

async function teenOnVisibility(t) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  await dana.post('/places', { name: 'Mall', ...MALL });
  const teen = await phone({ as: sam, at: HOME, path: 'visibility' });
  await teen.page.getByRole('switch', { name: 'Dana: Live location' }).waitFor();
  await eventually(async () => (await dana.sees(sam)).location);
  return { dana, sam, ...teen };
}

test('a pause with no signal holds at once, and the family hears nothing of the Mall', async (t) => {
  const { dana, sam, page, context, moveTo } = await teenOnVisibility(t);
  await context.setOffline(true);
  await flip(page, 'Pause sharing');
  await page.getByText('This device has stopped recording').waitFor();
  await moveTo(MALL);
  await context.setOffline(false);
  await page.getByText('No positions are recorded, and nobody sees the pin').waitFor();
  assert.equal((await dana.sees(sam)).sharingPaused, true);

  await flip(page, 'Pause sharing');
  await eventually(async () => (await dana.sees(sam)).currentPlace?.name === 'Mall');
  assert.deepEqual((await dana.get(`/members/${sam.id}/place-events`)).events, []);
});

test('a pause with no signal on a second device says that the first still shares', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  await dana.checkIn([HOME]);
  const { page, context } = await phone({
    as: await signInAgain(backend, dana),
    path: 'visibility',
  });
  await page.getByRole('switch', { name: 'Pause sharing' }).waitFor();
  await context.setOffline(true);
  await flip(page, 'Pause sharing');
  await page.getByText('Your other device goes on sharing').waitFor();
});

test('on a slow network both taps hold, and a tap that cannot be saved is undone', async (t) => {
  const { dana, sam, page, context } = await teenOnVisibility(t);
  let letThrough;
  const network = new Promise((resolve) => (letThrough = resolve));
  await page.route(`**/visibility/${dana.id}`, (route) => network.then(() => route.fallback()));
  await flip(page, 'Dana: Live location');
  await flip(page, 'Dana: Place arrivals');
  letThrough();
  await page.getByText('Sees nothing').waitFor();
  assert.deepEqual((await dana.sees(sam)).canSee, { live: false, places: false });

  await context.setOffline(true);
  await flip(page, 'Dana: Live location');
  await page.getByText('That switch was not changed').waitFor();
  await page.getByRole('switch', { name: 'Dana: Live location', checked: false }).waitFor();
});
