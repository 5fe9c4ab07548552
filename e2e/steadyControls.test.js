import assert from 'node:assert/strict';
import { test } from 'node:test';
import { browserForFile, PHONE, stage, ZOOMED_PHONE } from './support/index.js';
import { createTour } from './support/tour.js';
import { forgetSavedData, isDataCall } from './support/troubleTour.js';

const browser = await browserForFile();

/** Once the page has drawn, names the controls that are not where they were first seen. */
async function movedControls() {
  await document.fonts.ready;
  for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  window.firstSeenAt ??= new Map();
  // Pins follow the map, and the handle of the map's panel rises with what the panel holds.
  const free = '.maplibregl-map, [aria-expanded], [aria-hidden=true]';
  return [...document.querySelectorAll('button, input, [role=switch], [role=radio], [role=link]')]
    .filter((control) => control.checkVisibility() && !control.closest(free))
    .filter((control) => {
      const now = control.getBoundingClientRect();
      if (!window.firstSeenAt.has(control)) window.firstSeenAt.set(control, now);
      const { x, y } = window.firstSeenAt.get(control);
      return Math.hypot(now.x - x, now.y - y) > 2;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Opens `url`, and lets its replies in one at a time, noting where the controls are after each. */
async function loadReplyByReply(page, url) {
  // The last screen's calls must not be taken for this one's.
  await page.goto(new URL('/privacy', url).href);
  const held = [];
  let isHolding = true;
  await page.route(isDataCall, (route) => (isHolding ? held.push(route) : route.continue()));
  // By its first check-in, the app has read all that it keeps on the device.
  await Promise.all([page.waitForRequest('**/check-ins'), page.goto(url)]);
  await page.evaluate(movedControls);
  while (held.length > 0) {
    const route = held.shift();
    await route.fulfill({ response: await route.fetch() });
    await page.evaluate(movedControls);
  }
  isHolding = false;
}

for (const viewport of [PHONE, ZOOMED_PHONE]) {
  test(`no control moves from under a finger while its screen loads: ${viewport.width} wide`, async (t) => {
    const { backend, phone } = await stage(t, browser);
    const pages = new Map();
    const moved = [];
    for (const [name, { as, path, shows, open }] of Object.entries(await createTour(backend))) {
      if (open || !as?.at) continue;
      if (!pages.has(as)) {
        const { page, context } = await phone({ as, at: as.at, viewport, reducedMotion: 'reduce' });
        await context.addInitScript(forgetSavedData);
        // A live update is allowed to move things, so the socket is left unanswered.
        await context.routeWebSocket(/socket\.io/, () => {});
        pages.set(as, page);
      }
      const page = pages.get(as);
      await loadReplyByReply(page, `${backend.url}/app/${path}`);
      await page.getByText(shows).filter({ visible: true }).first().waitFor();
      moved.push(...(await page.evaluate(movedControls)).map((control) => `${name}: ${control}`));
    }
    assert.deepEqual(moved, []);
  });
}
