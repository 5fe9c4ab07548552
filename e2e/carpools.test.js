import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, toIso } from '@family/common/time';
import { button, POOL, showView, twoFamiliesAndALeg } from './support/carpools.js';
import {
  addEvent,
  addLeg,
  addPendingChild,
  browserForFile,
  createGuardian,
  eventually,
  legSeenBy,
  stage,
} from './support/index.js';

const browser = await browserForFile();
const needsDriver = (page) => page.getByTestId(/^leg-/).getByText('Needs driver');

test('a carpool is created, joined, edited and given a rider through the screens', async (t) => {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend, 'Dana', { familyName: 'Reyes' });
  const omar = await createGuardian(backend, 'Omar', { familyName: 'Haddad' });
  await dana.post('/places', POOL);
  await addPendingChild(dana, 'Mia Reyes');
  const { page } = await phone({ as: dana, path: 'carpools' });
  await page.getByText('Create or join a carpool').waitFor();
  await button(page, 'New carpool').click();
  await page.getByLabel('Name').fill('Otters');
  await page.getByRole('checkbox', { name: 'Pool' }).click();
  await button(page, 'Create carpool').click();

  await page.getByText('No rides coming').waitFor();
  const [carpool] = (await dana.get('/carpools')).carpools;
  await addEvent(dana, carpool, Date.parse('2035-07-02T20:30Z'));
  await button(page, /^Ride there ·/).click();
  await button(page, 'Edit ride').click();
  await page.getByLabel('Ends').fill('14:00');
  await button(page, 'Save').click();
  await page.getByText(/has to end after it starts/).waitFor();
  await page.getByLabel('Ends').fill('15:45');
  await button(page, 'Save').click();
  await page.getByText('Ride there · 3:00 PM – 3:45 PM').waitFor();

  await button(page, 'Manage carpool').click();
  await page.getByRole('switch', { name: 'Mia Reyes rides' }).click();
  await page.getByText(/The other families will see Mia Reyes’s first name/).waitFor();
  await button(page, 'Agree and add').click();
  await page.getByRole('switch', { name: 'Mia Reyes rides', checked: true }).waitFor();
  await button(page, /Invite a family$/).click();
  const link = await page.getByTestId('invite-url').innerText();

  const { page: other } = await phone({ as: omar, path: 'carpools', timezoneId: 'Europe/Paris' });
  await button(other, 'Join with an invite link').click();
  await other.getByLabel('Invite link', { exact: true }).fill(link);
  await button(other, 'Continue').click();
  await button(other, 'Join carpool').click();
  await other.getByText('Riders: Mia', { exact: true }).first().waitFor();
  await other.getByText('Ride there · 3:00 PM – 3:45 PM').waitFor();
  const [{ nextLegAt, destination }] = (await omar.get('/carpools')).carpools;
  assert.deepEqual([nextLegAt, destination], ['2035-07-02T20:00:00.000Z', POOL]);
});

test('acceptance check 8: of two families who claim at once, one wins', async (t) => {
  const { phone, dana, omar, leg, path } = await twoFamiliesAndALeg(t, browser);
  const pages = [(await phone({ as: dana, path })).page, (await phone({ as: omar, path })).page];
  for (const page of pages) {
    await needsDriver(page).waitFor();
    await button(page, /^Claim:/).click();
    await page.getByText(/will see where you are \d+:\d\d .M – \d+:\d\d .M/).waitFor();
  }
  await Promise.all(pages.map((page) => button(page, 'Claim ride').click()));

  await pages[0].getByText(/^(You drive|Omar drives)$/).waitFor();
  const { driverMemberId, driverName } = await legSeenBy(dana, leg);
  const [winner, loser] = driverMemberId === dana.id ? pages : pages.toReversed();
  await winner.getByText('You drive').waitFor();
  await loser.getByText('Someone else took this leg').waitFor();
  await button(loser, 'Close').click();
  await loser.getByText(`${driverName} drives`).waitFor();

  await button(winner, /^Release:/).click();
  await button(winner, 'Release ride').click();
  await needsDriver(loser).waitFor();
});

test('a season of 400 legs loads and draws only the rows near the screen, down to the last', async (t) => {
  const { phone, dana, omar, path } = await twoFamiliesAndALeg(t, browser);
  const events = Array.from({ length: 200 }, (_, day) => ({
    title: `Practice ${day + 1}`,
    start: toIso(Date.now() + (day + 2) * DAY),
    end: toIso(Date.now() + (day + 2) * DAY + 90 * MINUTE),
  }));
  const { legs } = await dana.post(`/${path}/imports`, { source: 'csv', events });
  const { page } = await phone({ as: dana, path });
  const queries = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === `/${path}`) queries.push(Object.fromEntries(searchParams));
  });
  await page
    .getByText(/^Practice 1\b/)
    .first()
    .hover();
  await eventually(
    async () => {
      await page.mouse.wheel(0, 20000);
      return (await page.getByText(/^Practice 200/).count()) === 1;
    },
    { timeoutMs: 120_000 },
  );
  assert.ok((await page.getByTestId(/^leg-/).count()) < 100);
  assert.ok(queries.length > 4 && queries.splice(0).every(({ limit }) => limit <= 50));

  const last = legs.findLast(({ title }) => title === 'Practice 200');
  await omar.post(`/legs/${last.id}/claim`);
  await page.getByText('Omar drives').waitFor();
  assert.deepEqual(
    queries.map(({ ids }) => ids),
    [last.eventId],
  );
});

test('an offline claim shows as pending, and says so when it loses', async (t) => {
  const { phone, dana, omar, leg, path } = await twoFamiliesAndALeg(t, browser);
  const { page, context } = await phone({ as: omar, path });
  await needsDriver(page).waitFor();
  await context.setOffline(true);
  await button(page, /^Claim:/).click();
  await button(page, 'Claim ride').click();
  await page.getByText('Pending').waitFor();
  assert.equal(await page.getByText('You drive').count(), 0);

  await dana.post(`/legs/${leg.id}/claim`);
  await context.setOffline(false);
  await page.getByText('Someone else took this leg').waitFor();
  await page.getByText('Dana drives').waitFor();
});

test('legs from earlier days are loaded only when asked for', async (t) => {
  const { backend, phone, dana, leg, path } = await twoFamiliesAndALeg(t, browser);
  backend.clock.set(Date.now() - 3 * DAY);
  const past = await addLeg(dana, { id: leg.carpoolId }, Date.now() - 2 * DAY);
  backend.clock.set(Date.now());
  const { page } = await phone({ as: dana, path });
  await page.getByTestId(`leg-${leg.id}`).waitFor();
  assert.equal(await page.getByTestId(`leg-${past.id}`).count(), 0);

  await showView(page, 'Past');
  await page.getByTestId(`leg-${past.id}`).waitFor();
  assert.equal(await page.getByTestId(`leg-${leg.id}`).count(), 0);
});

test("acceptance check 9: the driver's pin shows from 14:45 until 15:30 only", async (t) => {
  const threePm = Math.ceil(Date.now() / DAY) * DAY + 15 * 60 * MINUTE;
  const { backend, phone, dana, omar, leg, path } = await twoFamiliesAndALeg(t, browser, threePm);
  await dana.put(`/legs/${leg.id}/riders/${(await addPendingChild(dana)).id}`, { shareName: true });
  await omar.post(`/legs/${leg.id}/claim`);
  const { page, context } = await phone({ as: dana, path });
  const pin = page.getByTestId(`pin-${omar.id}`);
  async function driveAt(minutes, lat) {
    backend.clock.set(threePm + minutes * MINUTE);
    await context.clock.setSystemTime(backend.clock.now());
    await omar.checkIn([{ lat, lng: 9.5 }]);
  }

  await driveAt(-20, 47.1);
  await page.reload();
  await page.getByText('Omar drives').waitFor();
  assert.equal(await pin.count(), 0);

  await driveAt(-10, 47.12);
  await pin.and(page.locator('[data-lat="47.12"]')).waitFor();
  await page.getByText('To Pool: 7 min away (approximate)').waitFor();

  // With no connection, the phone's own clock has to take the pin away.
  await context.setOffline(true);
  await driveAt(30, 47.14);
  await page.getByText('Omar drove').waitFor();
  assert.equal(await pin.count(), 0);
  assert.equal((await legSeenBy(dana, leg)).driverLocation, null);
});
