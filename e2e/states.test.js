import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browserForFile, stage } from './support/index.js';
import { createTour } from './support/tour.js';
import { forgetSavedData, OUTAGE, walkTroubleTour } from './support/troubleTour.js';

const browser = await browserForFile();
const EMPTY_STATES =
  /Add someone to your family|Create or join|Nobody to pick up|No rides coming|last known/;

test('every screen says that it is loading, has failed or is offline, and then recovers', async (t) => {
  const { backend, phone } = await stage(t, browser);
  await walkTroubleTour(await createTour(backend), phone, async (page, name) => {
    const untrue = page.getByText(EMPTY_STATES).filter({ visible: true });
    assert.deepEqual(await untrue.allTextContents(), [], name);
  });
});

test('a screen whose own data loads says nothing untrue about a family that has not', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const tour = await createTour(backend);
  const { page, context } = await phone({ as: tour.carpool.as });
  await context.addInitScript(forgetSavedData);
  await context.route('**/members', (route) => route.fulfill({ status: 503, json: OUTAGE }));

  for (const name of ['visibility', 'carpool-form', 'leg-sheet', 'settings']) {
    await page.goto(`${backend.url}/app/${tour[name].path}`);
    await tour[name].open?.(page);
    await page.getByText(OUTAGE.error).filter({ visible: true }).waitFor();
    const untrue = page.getByText(/Nobody\.|Add a place in Places|Add a child or a teen/);
    assert.deepEqual(await untrue.allTextContents(), [], name);
  }
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
  // Its warning depends on who else is in the family.
  assert.equal(await page.getByRole('button', { name: 'Leave the family' }).count(), 0);
});
