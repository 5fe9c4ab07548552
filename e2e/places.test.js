import assert from 'node:assert/strict';
import { test } from 'node:test';
import { destination, distanceM } from '@family/common/geo';
import { installSampleRegion } from '../backend/test/support/region.js';
import {
  browserForFile,
  createGuardian,
  eventually,
  invite,
  needsFieldData,
  stage,
} from './support/index.js';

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
  await page.getByText(/Here now:.*Sam/).waitFor();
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

test(
  'with a region an address is found, on a map with streets and their credit',
  needsFieldData,
  async (t) => {
    const { backend, phone } = await stage(t, browser, { prepare: installSampleRegion });
    const dana = await createGuardian(backend);
    const { page } = await phone({ as: dana, path: 'place' });
    const tile = page.waitForResponse(/\/streets\/14\//);
    await page.getByLabel('Name').fill('Museum');
    await page.getByLabel('Search for an address').fill('STADTLE 32');
    await page
      .getByRole('button', { name: /Städtle 32/ })
      .first()
      .click();
    assert.equal((await tile).status(), 200);
    await page.getByRole('link', { name: '© OpenStreetMap contributors' }).waitFor();
    await tap(page, 'Save place');
    await eventually(
      async () => distanceM((await savedPlaces(dana))[0], { lat: 47.1395, lng: 9.5221 }) < 20,
    );
  },
);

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
