import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installTown, SPOTS } from '../backend/made-up-town/index.js';
import { browserForFile, createGuardian, eventually, invite, stage } from './support/index.js';
import { press, shown } from './support/steps.js';

const browser = await browserForFile();
const HOME = { lat: SPOTS.home.lat, lng: SPOTS.home.lng };

async function atHome(t, backendOptions) {
  const { backend, phone } = await stage(t, browser, backendOptions);
  const dana = await createGuardian(backend);
  await dana.post('/places', { name: 'Home', ...HOME });
  const maya = await invite(backend, dana, 'teen', 'Maya');
  await maya.checkIn([HOME]);
  return { backend, dana, maya, open: (path) => phone({ as: dana, path }) };
}

test('a tile that is cancelled or fails raises no error in the page', async (t) => {
  const { maya, open } = await atHome(t, { prepare: installTown });
  const { page, context, pageErrors } = await open('settings');
  const TILES = /\/streets\/\d/;
  const held = [];
  await context.route(TILES, (route) => held.push(route));
  await page.getByRole('tab', { name: 'Map' }).click();
  await eventually(() => assert.ok(held.length > 0));

  // The map follows Maya, and so gives up on the tiles that it was waiting for.
  await context.route(TILES, (route) => route.fulfill({ status: 500 }));
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => TILES.test(request.url())),
    page.waitForEvent('console', (message) => message.text().includes('draw part of the map')),
    maya.checkIn([{ lat: SPOTS.work.lat, lng: SPOTS.work.lng }]),
  ]);
  assert.deepEqual(pageErrors, []);
});

test('a profile says where someone is, and stops when they stop sharing', async (t) => {
  const { dana, maya, open } = await atHome(t, { prepare: installTown });
  const { page } = await open(`members/${maya.id}`);
  await shown(page, 'Last position: near 1934 Eastern Avenue');
  await page.getByRole('link', { name: '© OpenStreetMap contributors' }).waitFor();

  await maya.checkIn([{ ...HOME, accuracyM: 120 }]);
  await shown(page, 'Last position: near Eastern Avenue');

  await maya.put(`/visibility/${dana.id}`, { live: false, places: true });
  await page.getByText('Eastern Avenue').waitFor({ state: 'hidden' });
});

test('a search works again after a failure, and shows the words it ignored', async (t) => {
  const { open } = await atHome(t, { prepare: installTown });
  const { page, context } = await open('place');
  await context.route(/\/geocode/, (route) => route.abort(), { times: 1 });
  await page.getByLabel('Search for an address').fill('123 N Main St Apt 4, Springfield, IL');
  await press(page, 'Search again');
  await shown(page, '123 North Main Street, Springfield');
  await shown(page, 'Ignored: Apt 4, IL');
});

test('a new family’s map opens on the streets of the region', async (t) => {
  const { backend, phone } = await stage(t, browser, { prepare: installTown });
  const { page } = await phone({ as: await createGuardian(backend) });
  await page
    .getByTestId('map-scale')
    .getByText(/^(\d+ m|\d km)$/)
    .waitFor();
});

test('with no region the home map says so, and other maps do not repeat it', async (t) => {
  const { maya, open } = await atHome(t);
  const { page } = await open();
  await shown(page, /no streets yet.*npm run region/);
  await page.getByTestId(`pin-${maya.id}`).click();
  await shown(page, 'Last position');
  await page.getByText(/no streets yet/).waitFor({ state: 'hidden' });
});

test('four people at one place have four colours, and leave its name clear', async (t) => {
  const { backend, dana, maya, open } = await atHome(t, { prepare: installTown });
  const people = [maya];
  for (const name of ['Ben', 'Cleo', 'Eli']) {
    people.push(await invite(backend, dana, 'teen', name));
    await people.at(-1).checkIn([HOME]);
  }
  const { page } = await open();
  const pins = people.map(({ id }) => page.getByTestId(`pin-${id}`));
  const colorOf = (pin) =>
    pin
      .getByText(/^[A-Z]$/)
      .evaluate((initial) => getComputedStyle(initial.parentElement).backgroundColor);
  assert.equal(new Set(await Promise.all(pins.map(colorOf))).size, 4);

  const apart = (a, b) => a.x + a.width <= b.x + 1 || a.y + a.height <= b.y + 1;
  await eventually(async () => {
    const boxes = await Promise.all(
      [...pins, page.getByTestId('place-name')].map((part) => part.boundingBox()),
    );
    return boxes.every((a, at) => boxes.slice(0, at).every((b) => apart(a, b) || apart(b, a)));
  });
  await page
    .getByTestId('map')
    .getByRole('button', { name: /^Eli .*80% battery/ })
    .click();
  await page.waitForURL(`**/members/${people[3].id}`);
});

test('the panel follows a drag, and a tap opens it again', async (t) => {
  const { open } = await atHome(t);
  const { page } = await open();
  const handle = page.getByRole('button', { name: '2 in your family' });
  const topOfHandle = async () => (await handle.boundingBox()).y;
  await handle.hover();
  const start = await topOfHandle();

  await page.mouse.move(195, start + 20);
  await page.mouse.down();
  await page.mouse.move(195, start + 100, { steps: 8 });
  await eventually(async () => Math.abs((await topOfHandle()) - start - 80) < 25);
  await page.mouse.move(195, start + 300, { steps: 8 });
  await page.mouse.up();
  await page.getByTestId('map-panel').getByText('Maya').waitFor({ state: 'hidden' });
  assert.equal(await handle.getAttribute('aria-expanded'), 'false');

  await handle.click();
  await eventually(async () => Math.abs((await topOfHandle()) - start) < 2);
});
