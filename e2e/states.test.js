import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browserForFile, stage } from './support/index.js';
import { createTour } from './support/tour.js';
import { walkTroubleTour } from './support/troubleTour.js';

const browser = await browserForFile();
const EMPTY_STATES =
  /Add someone to your family|Create or join|Nobody to pick up|No legs coming|last known/;

test('every screen says that it is loading, has failed or is offline, and then recovers', async (t) => {
  const { backend, phone } = await stage(t, browser);
  await walkTroubleTour(await createTour(backend), phone, async (page, name) => {
    const untrue = page.getByText(EMPTY_STATES).filter({ visible: true });
    assert.deepEqual(await untrue.allTextContents(), [], name);
  });
});
