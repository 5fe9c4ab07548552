import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, toIso } from '@family/common/time';
import { createCalendarFetcher } from '../backend/src/adapters/calendarFetcher.js';
import { startSite } from '../backend/test/schedules/calendarSite.js';
import { calendar, game } from '../backend/test/schedules/reading.js';
import { addEvent, createCarpool } from '../backend/test/support/carpools.js';
import { browserForFile, createGuardian, stage } from './support/index.js';
import { chooseSchedule, NEXT_YEAR } from './support/schedules.js';
import { loseNextReply, press, shown } from './support/steps.js';

const browser = await browserForFile();
const POOL = { name: 'Pool', lat: 47, lng: 9 };

async function organize(t, backendOptions) {
  const { backend, phone } = await stage(t, browser, backendOptions);
  const dana = await createGuardian(backend);
  const { place } = await dana.post('/places', POOL);
  const carpool = await createCarpool([dana], { destinationPlaceId: place.id, timeZone: 'UTC' });
  const path = `carpools/${carpool.id}`;
  const open = async (to = path) =>
    (await phone({ as: dana, path: to, timezoneId: 'Europe/Paris' })).page;
  return { backend, dana, place, carpool, path, open, stored: () => dana.get(`/${path}`) };
}

const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('Tuesdays and Thursdays, 5:30 to 7, take four taps and two pickers, and are added once', async (t) => {
  const { open, stored } = await organize(t);
  const page = await open();
  await loseNextReply(page, '/events');
  await press(page, 'Add event');
  await page.getByLabel('Starts').click();
  await page.keyboard.type('0630');
  await page.locator('input[type=time]:focus').fill('17:30');
  await tick(page, 'Tuesday');
  await tick(page, 'Thursday');
  const firstDate = Date.parse(await page.getByLabel('First date').inputValue());
  await page.getByLabel('Until').fill(toIso(firstDate + 69 * DAY).slice(0, 10));
  await press(page, 'Save');
  await page.getByText(/cannot be reached/).waitFor();
  await press(page, 'Save');
  await shown(page, '20 events added');

  const { events } = await stored();
  const slots = events.map(
    ({ start, end }) =>
      `${new Date(start).getUTCDay()} ${start.slice(11, 16)} ${end.slice(11, 16)}`,
  );
  assert.deepEqual(
    [slots.length, [...new Set(slots)].sort()],
    [20, ['2 17:30 19:00', '4 17:30 19:00']],
  );
});

test('an event is moved to another ground, which the organizer is asked about once', async (t) => {
  const { dana, carpool, path, open, stored } = await organize(t);
  const start = Date.UTC(NEXT_YEAR, 2, 6, 10, 0, 30);
  const { event } = await addEvent(dana, carpool, start, { end: toIso(start + 30 * HOUR) });
  const page = await open(`${path}/event/${event.id}`);
  await page.getByLabel('Location (optional)').fill('Outdoor pool');
  await page.getByLabel('Date', { exact: true }).fill('2020-03-06');
  await press(page, 'Save');
  await page.getByText(/ends in the past/).waitFor();
  await page.getByLabel('Date', { exact: true }).fill(`${NEXT_YEAR}-03-06`);
  await press(page, 'Save');

  await page.getByText(/“Outdoor pool” is not on the map/).waitFor();
  await press(page, 'Say where it is');
  await page.getByRole('button', { name: /^At Pool/ }).click();
  await shown(page, 'Add event');
  await page.getByText(/is not on the map/).waitFor({ state: 'detached' });
  const [after] = (await stored()).events;
  assert.deepEqual(
    [after.start, after.end, after.destination],
    [event.start, event.end, { ...POOL, name: 'Outdoor pool' }],
  );
});

test('the carpool’s form shows and keeps its own copy of a place that has changed', async (t) => {
  const { dana, place, carpool, open, stored } = await organize(t);
  await dana.put(`/places/${place.id}`, { name: 'Lido', lat: 48, lng: 9 });
  const page = await open(`carpool/${carpool.id}`);
  await page.getByRole('checkbox', { name: /^Pool/, checked: true }).waitFor();
  await page.getByRole('checkbox', { name: /^Lido/, checked: false }).waitFor();
  await press(page, 'Save');
  await shown(page, 'Carpool saved');
  assert.deepEqual((await stored()).carpool.destination, POOL);
});

test('a followed link’s alert opens its changes as before and after, and the link can be dropped', async (t) => {
  const calendarFetcher = createCalendarFetcher({ allowedAddresses: ['127.0.0.1'] });
  const { backend, path, open, stored } = await organize(t, { calendarFetcher });
  let games = [game(1, 'Owls', '06T10'), game(2, 'Pikes', '13T10'), game(3, 'Hares', '20T10')];
  const site = await startSite(t, (_, reply) =>
    reply.end(calendar(...games).replaceAll('2027', NEXT_YEAR)),
  );
  const page = await open(`${path}/import`);
  await page.getByLabel('Calendar link').fill(`${site.url}/team.ics`);
  await press(page, 'Read the link');
  await tick(page, /Tell me when/);
  await press(page, 'Create 6 legs');
  await shown(page, '6 legs created');

  games = [game(1, 'Owls', '06T12'), games[2]];
  await backend.db.updateTable('scheduleLinks').set({ nextReadAt: 0 }).execute();
  await backend.runJob('followedLinks');
  await page.getByText('The calendar for Otters has changed').click();
  await page
    .getByRole('checkbox', {
      name: /Moved: Owls.*Before: .*10:00 AM.*After: .*12:00 PM/s,
      checked: true,
    })
    .waitFor();
  await page.getByRole('checkbox', { name: /Missing: Pikes/, checked: false }).waitFor();
  await press(page, 'Apply 1 change');
  await shown(page, '1 change applied');
  assert.deepEqual(
    (await stored()).events.map(({ start, cancelled }) => cancelled || start.slice(8, 13)),
    ['06T12', '13T10', '20T10'],
  );

  await press(page, 'Import schedule');
  await page.getByText(/^Last read/).waitFor();
  await press(page, 'Stop following');
  await press(page, 'Erase the link');
  await page.getByText(/^Last read/).waitFor({ state: 'detached' });
  assert.deepEqual(await backend.db.selectFrom('scheduleLinks').selectAll().execute(), []);
});

test('a file with no years and a missing end asks once for each', async (t) => {
  const { path, open } = await organize(t);
  const page = await open(`${path}/import`);
  const rows = [
    '5/15,10:00,11:00,Owls',
    '5/16,10:00,,Pikes',
    '5/17,10:00,11:00,Drills as the game is cancelled',
  ];
  await chooseSchedule(page, 'games.csv', ['date,start,end,title', ...rows].join('\n'));
  await press(page, `${NEXT_YEAR}`);
  await shown(page, 'Create 2 legs');
  await press(page, 'Give a length');
  await page.getByLabel('Length in minutes').fill('45');
  await press(page, 'Continue');
  await shown(page, 'Create 4 legs');
  assert.equal(
    await page.getByRole('checkbox', { name: /may mean that it is off/ }).isChecked(),
    false,
  );
});
