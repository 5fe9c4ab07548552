import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination, distanceM } from '@family/common/geo';
import { installTown, SPOTS } from '../backend/made-up-town/index.js';
import { browserForFile, createGuardian, eventually, invite, stage } from './support/index.js';
import { shown } from './support/steps.js';

const browser = await browserForFile();
const HERE = { lat: 47.14, lng: 9.52 };
const tap = (page, name) => page.getByRole('button', { name }).last().click();
const savedPlaces = async (guardian) => (await guardian.get('/places')).places;

test("acceptance check 6: one move of a teen's browser into School is one arrival", async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  const teen = await phone({ as: sam, at: destination(HERE, 2000, 0) });
  const { page } = await phone({ as: dana, at: HERE, path: 'places' });
  await tap(page, 'Add a place');
  await page.getByLabel('Name').fill('School');
  await tap(page, 'Use my position');
  await tap(page, 'Save place');
  await page.getByText('150 m radius').waitFor();
  await eventually(async () => (await dana.sees(sam)).location);

  await teen.moveTo(destination(HERE, 40, 0));
  await page.getByTestId('toast').getByText('Sam arrived at School').waitFor();
  await page.getByText(/At School:.*Sam/).waitFor();
  const types = (await dana.get('/alerts')).alerts.map(({ data }) => data.type);
  assert.deepEqual(types, ['place:arrive', 'member:joined']);
});

test('with no region a place is picked on the map, then edited and deleted', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  await dana.checkIn([HERE]);
  const { page } = await phone({ as: dana, path: 'places' });
  await tap(page, 'Add a place');
  await page.getByLabel('Name').fill('<b>Gran’s</b>');
  await page.getByLabel('Search for an address').fill('Elm Street');
  await page.getByText('Address search is unavailable').waitFor();
  await page.getByLabel('Radius in meters').fill('50');
  await tap(page, 'Save place');
  await page.getByText('Use a radius from 100 to 500 m.').waitFor();

  await page.getByLabel('Radius in meters').fill('300');
  await page.getByLabel('Map for choosing the place').last().click();
  await page.getByText('Tap the map to move the place.').waitFor();
  await tap(page, 'Save place');
  await tap(page, /<b>Gran’s<\/b>.*300 m/s);
  assert.ok(distanceM((await savedPlaces(dana))[0], HERE) < 50);
  await page.getByRole('switch', { name: 'Sam leaves' }).click();
  await tap(page, 'Save place');
  await eventually(async () =>
    assert.deepEqual((await savedPlaces(dana))[0].alerts, [
      { subjectMemberId: sam.id, onArrive: true, onLeave: false },
    ]),
  );

  await tap(page, /300 m/);
  await tap(page, 'Delete place');
  assert.equal((await savedPlaces(dana)).length, 1);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('No places yet').waitFor();
});

test('with a region the map opens on it, and an address is found among its streets', async (t) => {
  const { backend, phone } = await stage(t, browser, { prepare: installTown });
  const dana = await createGuardian(backend);
  const { page } = await phone({ as: dana, path: 'place' });
  await page
    .getByTestId('map')
    .last()
    .getByText(/^[125] km$/)
    .waitFor();
  const tile = page.waitForResponse(/\/streets\/14\//);
  await page.getByLabel('Name').fill('Museum');
  await page.getByLabel('Search for an address').fill('1934 EASTERN AVE');
  await page.getByRole('button', { name: SPOTS.home.address }).first().click();
  assert.equal((await tile).status(), 200);
  await page.getByRole('link', { name: '© OpenStreetMap contributors' }).waitFor();
  await tap(page, 'Save place');
  await eventually(async () => distanceM((await savedPlaces(dana))[0], SPOTS.home) < 20);
});

test("with nothing known the form offers the device's position, and not a world map", async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  await dana.put(`/members/${dana.id}/pause`, { paused: true });
  const { page, moveTo } = await phone({
    as: dana,
    at: { ...HERE, accuracyM: 3000 },
    path: 'place',
  });
  await page.getByText('Start from where you are now.').waitFor();
  assert.equal(await page.getByLabel('Map for choosing the place').count(), 0);
  await tap(page, 'Use my position');
  await page.getByText(/tap the map to zoom in/).waitFor();

  await moveTo(HERE);
  await tap(page, 'Use my position');
  await page.getByText('Tap the map to move the place.').waitFor();
  await page.getByLabel('Name').fill('Home');
  await tap(page, 'Save place');
  await eventually(async () => distanceM((await savedPlaces(dana))[0], HERE) < 1);
});

test('with no known position a tap zooms in, and a save whose reply is lost makes one place', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { page } = await phone({ as: dana, path: 'places', reducedMotion: 'reduce' });
  const tapMap = () =>
    page
      .getByLabel('Map for choosing the place')
      .last()
      .click({ position: { x: 200, y: 60 } });
  await tap(page, 'Add a place');
  await page.getByLabel('Name').fill('Cabin');
  await tap(page, 'Find it on a world map');
  await page
    .getByTestId('map')
    .last()
    .getByText(/\d km$/)
    .waitFor();
  await tapMap();
  await tap(page, 'Save place');
  await page.getByText('Choose where it is.').waitFor();

  await eventually(async () => {
    await tapMap();
    return page.getByText('Tap the map to move the place.').isVisible();
  });
  let isLost = false;
  await page.route(`${backend.url}/places`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
    isLost = true;
  });
  await tap(page, 'Save place');
  await eventually(() => isLost);
  await tap(page, 'Save place');
  await page.getByText('Cabin saved').waitFor();
  assert.equal((await savedPlaces(dana)).length, 1);
});

test("flipping a switch keeps another guardian's move, and Places says what is off or old", async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const lee = await invite(backend, dana, 'guardian', 'Lee');
  const { place } = await dana.post('/places', { name: 'School', ...HERE });
  const { page, context } = await phone({ as: dana, path: 'places' });
  await tap(page, /School/);
  await page.getByRole('switch', { name: 'Lee leaves' }).click();
  const moved = destination(HERE, 900, 0);
  await lee.checkIn([moved]);
  await lee.put(`/places/${place.id}`, moved);
  await tap(page, 'Save place');
  await page.getByText(/At School: Lee\s+Your departure alerts are off: Lee/).waitFor();
  assert.equal((await savedPlaces(dana))[0].lat, moved.lat);

  await context.setOffline(true);
  await page.getByText('Last at School: Lee').waitFor();
  await shown(page, 'Offline');
});

test('location is explained before it is asked for, and a refusal stops sharing', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const { page, context, moveTo } = await phone({ as: dana });
  await tap(page, 'Turn on');
  await page.getByText(/Only the people listed under Visibility can see it/).waitFor();
  await tap(page, 'Not now');

  await moveTo(HERE);
  await context.grantPermissions(['geolocation']);
  await page.getByTestId(`pin-${dana.id}`).waitFor();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.getByText('Location access is denied').waitFor();
  await eventually(async () => (await dana.sees(dana)).tracking.permission === 'denied');
});
