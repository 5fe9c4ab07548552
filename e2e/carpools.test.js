import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, toIso } from '@family/common/time';
import {
  addLeg,
  addPendingChild,
  browserForFile,
  createCarpool,
  createGuardian,
  eventually,
  legSeenBy,
  stage,
} from './support/index.js';

const browser = await browserForFile();
const POOL = { name: 'Pool', lat: 47.16, lng: 9.51 };
const button = (page, name) => page.getByRole('button', { name });

async function twoFamilies(t, start = Date.now() + DAY) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend, 'Dana Reyes', { familyName: 'Reyes' });
  const omar = await createGuardian(backend, 'Omar Haddad', { familyName: 'Haddad' });
  const { place } = await dana.post('/places', POOL);
  const carpool = await createCarpool([dana, omar], { destinationPlaceId: place.id });
  const leg = await addLeg(dana, carpool, start);
  return { backend, phone, dana, omar, leg, path: `carpools/${carpool.id}` };
}

test('a carpool is created, joined and given a leg and a rider through the screens', async (t) => {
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

  await button(page, 'Add a leg').click();
  await page.getByLabel('Date').fill('2035-07-02');
  await page.getByLabel('Ends').fill('14:00');
  await button(page, 'Save').click();
  await page.getByText('A leg has to end after it starts.').waitFor();
  await page.getByLabel('Ends').fill('15:45');
  await button(page, 'Save').click();
  await page.getByText('There · 3:00 PM – 3:45 PM').waitFor();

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
  await other.getByText('Riders: Mia', { exact: true }).waitFor();
  await other.getByText('There · 3:00 PM – 3:45 PM').waitFor();
  const [{ nextLegAt, destination }] = (await omar.get('/carpools')).carpools;
  assert.deepEqual([nextLegAt, destination], ['2035-07-02T20:00:00.000Z', POOL]);
});

test('acceptance check 8: of two families who claim at once, one wins', async (t) => {
  const { phone, dana, omar, leg, path } = await twoFamilies(t);
  const pages = [(await phone({ as: dana, path })).page, (await phone({ as: omar, path })).page];
  for (const page of pages) {
    await page.getByText('Needs driver').waitFor();
    await button(page, /^Claim:/).click();
    await page.getByText(/will see where you are \d+:\d\d .M – \d+:\d\d .M/).waitFor();
  }
  await Promise.all(pages.map((page) => button(page, 'Claim leg').click()));

  await pages[0].getByText(/^(You drive|Omar drives)$/).waitFor();
  const { driverMemberId, driverName } = await legSeenBy(dana, leg);
  const [winner, loser] = driverMemberId === dana.id ? pages : pages.toReversed();
  await winner.getByText('You drive').waitFor();
  await loser.getByText('Someone else took this leg').waitFor();
  await button(loser, 'Close').click();
  await loser.getByText(`${driverName} drives`).waitFor();

  await button(winner, /^Release:/).click();
  await button(winner, 'Release leg').click();
  await loser.getByText('Needs driver').waitFor();
});

test('a season of 400 legs draws only the rows near the screen, down to the last', async (t) => {
  const { phone, dana, path } = await twoFamilies(t);
  const events = Array.from({ length: 200 }, (_, day) => ({
    title: `Practice ${day + 1}`,
    start: toIso(Date.now() + (day + 2) * DAY),
    end: toIso(Date.now() + (day + 2) * DAY + 90 * MINUTE),
  }));
  await dana.post(`/${path}/imports`, { source: 'csv', events });
  const { page } = await phone({ as: dana, path });
  await page
    .getByText(/^Practice 1\b/)
    .first()
    .hover();
  await eventually(
    async () => {
      await page.mouse.wheel(0, 20000);
      return (await page.getByText(/^Practice 200/).count()) === 2;
    },
    { timeoutMs: 120_000 },
  );
  assert.ok((await page.getByTestId(/^leg-/).count()) < 100);
});

test('an offline claim shows as pending, and says so when it loses', async (t) => {
  const { phone, dana, omar, leg, path } = await twoFamilies(t);
  const { page, context } = await phone({ as: omar, path });
  await page.getByText('Needs driver').waitFor();
  await context.setOffline(true);
  await button(page, /^Claim:/).click();
  await button(page, 'Claim leg').click();
  await page.getByText('Pending').waitFor();
  assert.equal(await page.getByText('You drive').count(), 0);

  await dana.post(`/legs/${leg.id}/claim`);
  await context.setOffline(false);
  await page.getByText('Someone else took this leg').waitFor();
  await page.getByText('Dana drives').waitFor();
});

test('legs from earlier days are loaded only when asked for', async (t) => {
  const { phone, dana, leg, path } = await twoFamilies(t);
  const past = await addLeg(dana, { id: leg.carpoolId }, Date.now() - 2 * DAY);
  const { page } = await phone({ as: dana, path });
  await page.getByTestId(`leg-${leg.id}`).waitFor();
  assert.equal(await page.getByTestId(`leg-${past.id}`).count(), 0);

  await button(page, 'Show past legs').click();
  await page.getByTestId(`leg-${past.id}`).waitFor();
  assert.equal(await button(page, 'Show past legs').count(), 0);
});

test("acceptance check 9: the driver's pin shows from 14:45 until 15:30 only", async (t) => {
  const threePm = Math.ceil(Date.now() / DAY) * DAY + 15 * 60 * MINUTE;
  const { backend, phone, dana, omar, leg, path } = await twoFamilies(t, threePm);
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
