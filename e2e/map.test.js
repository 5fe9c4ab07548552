import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { destination } from '@family/common/geo';
import { SECOND } from '@family/common/time';
import {
  browserForFile,
  createGuardian,
  eventually,
  fieldFile,
  invite,
  needsFieldData,
  stage,
} from './support/index.js';
import { fillSignUp, press, shown } from './support/steps.js';

const browser = await browserForFile();
const HOME = { lat: 47.139, lng: 9.521 };
const PARK = destination(HOME, 900, 60);

function pinOf(page, name) {
  return page.getByTestId('map').getByRole('button', { name: new RegExp(`^${name} `) });
}

function pinReaches(pin, { lat, lng }) {
  return eventually(
    async () => {
      const at = await pin.evaluate(({ dataset }) => [Number(dataset.lat), Number(dataset.lng)]);
      assert.deepEqual(at, [lat, lng]);
    },
    { timeoutMs: 60 * SECOND },
  );
}

/** A guardian at the open map, and a teen whose phone the test plays. */
async function watchingMaya(t) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend);
  const maya = await invite(backend, dana, 'teen', 'Maya');
  const { page, context } = await phone({ as: dana });
  return { backend, dana, maya, page, context, pin: pinOf(page, 'Maya') };
}

test('a guardian invites a teen, and each watches the other’s browser move', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await phone({ as: await createGuardian(backend), at: HOME });
  await press(dana.page, 'Add someone');
  await dana.page.getByLabel('Birth year').fill(String(new Date().getUTCFullYear() - 15));
  await press(dana.page, 'Create invite link');
  const link = await dana.page.getByTestId('invite-url').textContent();
  await press(dana.page, 'Close');
  await press(dana.page, 'Back');

  const maya = await phone({ at: HOME, path: link.split('/app/')[1] });
  await press(maya.page, 'Create an account to join');
  await fillSignUp(maya.page, 'Maya');
  await press(maya.page, 'Join family');
  await pinReaches(pinOf(dana.page, 'Maya'), HOME);
  await pinReaches(pinOf(maya.page, 'Dana'), HOME);

  const shop = destination(HOME, 400, 200);
  await maya.moveTo(PARK);
  await dana.moveTo(shop);
  await pinReaches(pinOf(dana.page, 'Maya'), PARK);
  await pinReaches(pinOf(maya.page, 'Dana'), shop);

  // Drawn where it should be, too: the park is north-east of the shop.
  await eventually(async () => {
    const [teen, guardian] = await Promise.all(
      ['Maya', 'Dana'].map((name) => pinOf(dana.page, name).boundingBox()),
    );
    return teen.x > guardian.x && teen.y < guardian.y;
  });
  assert.deepEqual([...dana.foreignRequests, ...maya.foreignRequests], []);
});

test('a pin shows name, age and battery, and opens the member', async (t) => {
  const { maya, page, pin } = await watchingMaya(t);
  await shown(page, 'No position yet');
  await maya.checkIn([{ ...PARK, accuracyM: 35, batteryPct: 64 }]);
  await page.getByRole('button', { name: 'Maya Just now 64% battery Live' }).waitFor();
  await pin.click();
  await shown(page, /within 35 m$/);
  assert.equal(new URL(page.url()).pathname, `/app/members/${maya.id}`);
});

test('the phone is live only while the map is the screen in front', async (t) => {
  const { maya, page } = await watchingMaya(t);
  const modeBecomes = (mode) => eventually(async () => (await maya.checkIn()).mode === mode);
  await modeBecomes('live');
  await press(page, 'Add a member');
  await modeBecomes('rest');
  await press(page, 'Back');
  await modeBecomes('live');
});

test('a teen who turns a guardian off, or pauses, leaves no frozen pin', async (t) => {
  const { dana, maya, page, pin } = await watchingMaya(t);
  await maya.checkIn([PARK]);
  await pin.waitFor();
  await maya.put(`/visibility/${dana.id}`, { live: false, places: false });
  await shown(page, 'Not sharing with you');
  assert.equal(await pin.count(), 0);

  await maya.put(`/visibility/${dana.id}`, { live: true, places: true });
  await pin.waitFor();
  await maya.put(`/members/${maya.id}/pause`, { paused: true });
  await shown(page, 'Sharing paused');
  assert.equal(await pin.count(), 0);
});

test('offline, the last positions are greyed under a banner, and catch up afterwards', async (t) => {
  const { maya, page, context, pin } = await watchingMaya(t);
  await maya.checkIn([HOME]);
  await pinReaches(pin, HOME);

  await context.setOffline(true);
  await shown(page, 'Offline');
  assert.equal(await pin.getAttribute('data-muted'), 'true');
  assert.match(await pin.ariaSnapshot(), /Last known/);

  await maya.checkIn([PARK]);
  await context.setOffline(false);
  await pinReaches(pin, PARK);
  await page.getByText('Offline', { exact: true }).waitFor({ state: 'hidden' });
  await eventually(async () => (await pin.getAttribute('data-muted')) === 'false');
});

test('pins stay grey while the socket that would move them is not up', async (t) => {
  const { maya, page, context, pin } = await watchingMaya(t);
  await context.routeWebSocket(/socket\.io/, () => {});
  await maya.checkIn([PARK]);
  await page.reload();
  await pinReaches(pin, PARK);
  assert.equal(await pin.getAttribute('data-muted'), 'true');
});

test('a cold start with no server shows the saved positions, greyed, and stays signed in', async (t) => {
  const { backend, maya, page, context, pin } = await watchingMaya(t);
  await maya.checkIn([PARK]);
  await eventually(() =>
    page.evaluate((lat) => localStorage.family?.includes(lat) ?? false, PARK.lat),
  );

  // The app's own files still load, as they would on a phone.
  let reachable = false;
  await context.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => (reachable ? route.continue() : route.abort()),
  );
  await context.routeWebSocket(/socket\.io/, (socket) =>
    reachable ? socket.connectToServer() : socket.close(),
  );
  await page.goto(`${backend.url}/app/`);
  await shown(page, 'Offline');
  await pinReaches(pin, PARK);
  assert.equal(await pin.getAttribute('data-muted'), 'true');

  reachable = true;
  await eventually(async () => (await pin.getAttribute('data-muted')) === 'false');
});

test('with no street data the map still pans, zooms and shows a scale', async (t) => {
  const { maya, page, pin } = await watchingMaya(t);
  await maya.checkIn([HOME]);
  const scale = page.getByTestId('map-scale');
  await eventually(async () => /^\d+ m$/.test(await scale.textContent()));
  const before = { scale: await scale.textContent(), box: await pin.boundingBox() };

  const y = before.box.y + before.box.height;
  await page.mouse.move(20, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 8 });
  await page.mouse.up();
  await eventually(async () => (await pin.boundingBox()).x > before.box.x + 40);

  await page.mouse.dblclick(20, y);
  await eventually(async () => parseInt(await scale.textContent()) < parseInt(before.scale));
  await press(page, 'Show everyone');
  await eventually(async () => Math.abs((await pin.boundingBox()).x - before.box.x) < 2);
});

test('a real vehicle trace moves the pin along it, and never back', needsFieldData, async (t) => {
  const { backend, maya, page, pin } = await watchingMaya(t);
  const lines = (await readFile(fieldFile('traces/vehicle.csv'), 'utf8')).trim().split('\n');
  const rows = lines.slice(1).map((line) => line.split(',').map(Number));
  const startedAt = backend.clock.now() - (rows.at(-1)[0] + 60) * SECOND;
  const fixes = rows.map(([offsetSec, lat, lng, accuracyM]) => ({
    lat,
    lng,
    accuracyM,
    recordedAt: startedAt + Math.round(offsetSec * SECOND),
  }));

  await maya.checkIn([fixes[0]]);
  await pinReaches(pin, fixes[0]);
  await pin.evaluate((element) => {
    window.pinPath = [];
    const note = () => window.pinPath.push(`${element.dataset.lat},${element.dataset.lng}`);
    new MutationObserver(note).observe(element, { attributeFilter: ['data-lat', 'data-lng'] });
  });

  // A fix that steps back in time is sent alone, so that nothing newer in its upload covers for it.
  const forward = [fixes[0]];
  let batch = [];
  let stepsBack = 0;
  for (const fix of fixes.slice(1)) {
    const stepsForward = fix.recordedAt > forward.at(-1).recordedAt;
    if (stepsForward) batch.push(fix);
    if (stepsForward) forward.push(fix);
    if (stepsForward && batch.length < 25 && fix !== fixes.at(-1)) continue;
    await maya.checkIn(batch);
    await pinReaches(pin, forward.at(-1));
    batch = [];
    if (stepsForward) continue;
    stepsBack += 1;
    await maya.checkIn([fix]);
  }

  const expected = forward.map(({ lat, lng }) => `${lat},${lng}`);
  const path = await page.evaluate(() => window.pinPath);
  let reached = 0;
  for (const position of path) {
    reached = expected.indexOf(position, reached);
    assert.notEqual(reached, -1, 'The pin went back, or left the trace');
  }
  assert.ok(stepsBack > 0 && path.length > 40, `${stepsBack} steps back, ${path.length} moves`);
  assert.equal(path.at(-1), expected.at(-1));
});
