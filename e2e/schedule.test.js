import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCalendarFetcher } from '../backend/src/adapters/calendarFetcher.js';
import { startSite } from '../backend/test/schedules/calendarSite.js';
import { calendar, fixture } from '../backend/test/schedules/reading.js';
import { browserForFile, createGuardian, stage } from './support/index.js';
import { chooseSchedule, NEXT_YEAR, tenRowSchedule } from './support/schedules.js';

const browser = await browserForFile();

async function openImport(t, backendOptions) {
  const { backend, phone } = await stage(t, browser, backendOptions);
  const dana = await createGuardian(backend);
  const details = { name: 'Otters', kind: 'season', timeZone: 'America/Chicago' };
  const path = `carpools/${(await dana.post('/carpools', details)).carpool.id}`;
  // Another zone than the carpool's, whose times the preview has to show.
  const { page, context } = await phone({ as: dana, path, timezoneId: 'Europe/Paris' });
  const button = (name) => page.getByRole('button', { name });
  await button(/import/i).click();
  return {
    page,
    context,
    button,
    legs: async () => (await dana.get(`/${path}`)).legs,
    choose: (name, content) => chooseSchedule(page, name, content),
  };
}

test('acceptance check 10: ten rows, one ending before it starts, make 18 legs', async (t) => {
  const { page, button, legs, choose } = await openImport(t);
  await choose('otters.csv', tenRowSchedule());

  await page.getByText('1 row failed').waitFor();
  await page.getByText('Row 7: Its end is not after its start.').waitFor();
  const first = page.getByRole('checkbox', { name: /practice 1\b.*Mar 2.*5:30 PM – 7:00 PM/s });
  await first.click();
  await button('Create 16 legs').waitFor();
  await first.click();
  assert.deepEqual(await legs(), []);

  await button('Create 18 legs').click();
  await page.getByText('18 legs created').waitFor();
  await page.getByText('Needs driver').first().waitFor();
  assert.equal((await legs()).length, 18);
});

test('asks once for a length, and keeps the choices when a save fails', async (t) => {
  const { page, context, button, legs, choose } = await openImport(t);
  await choose('games.xlsx', fixture('exports/workbook.xlsx'));
  await page.getByText(/Save it as CSV/).waitFor();

  const rows = [`03/04/${NEXT_YEAR},10:00,Home game`, `04/05/${NEXT_YEAR},10:00,Away game`];
  await choose('games.csv', ['Date,Time,Event', ...rows].join('\n'));
  await page.getByLabel('Length in minutes').fill('90');
  await button('Continue').click();
  await page.getByText(/read month first/).waitFor();
  await button('Read day first').click();
  await page.getByRole('checkbox', { name: /Away game.*May 4/s }).click();

  await context.setOffline(true);
  await button('Create 2 legs').click();
  await page.getByText(/cannot be reached/).waitFor();
  await context.setOffline(false);
  await button('Create 2 legs').click();
  await page.getByText('2 legs created').waitFor();
  assert.deepEqual(
    (await legs()).map(({ windowStart }) => windowStart),
    [`${NEXT_YEAR}-04-03T14:30:00.000Z`, `${NEXT_YEAR}-04-03T16:30:00.000Z`],
  );
});

test('previews a link with 2,000 rows, drawing only those in view', async (t) => {
  const calendarFetcher = createCalendarFetcher({ allowedAddresses: ['127.0.0.1'] });
  const { page, button } = await openImport(t, { calendarFetcher });
  const event = (year, ...lines) => [`DTSTART:${year}0302T173000`, 'DURATION:PT1H', ...lines];
  const feed = calendar(
    event(2020, 'SUMMARY:Old game'),
    event(NEXT_YEAR, 'SUMMARY:Swim', 'RRULE:FREQ=DAILY;COUNT=1998'),
    event(NEXT_YEAR, 'SUMMARY:Gala', 'STATUS:CANCELLED'),
  );
  const site = await startSite(t, ({ url }, reply) => reply.end(url === '/' ? '<html>' : feed));

  await page.getByLabel('Calendar link').fill(site.url);
  await button('Read the link').click();
  await page.getByText(/not a calendar/).waitFor();
  await page.getByLabel('Calendar link').fill(`${site.url}/team.ics`);
  await button('Read the link').click();

  await button('Create 3996 legs').waitFor();
  await page.getByRole('checkbox', { name: /Old game.*Already over/s, checked: false }).waitFor();
  assert.ok((await page.getByRole('checkbox').count()) < 100);
  await button('Choose all').click();
  await button('Create 3998 legs').waitFor();
  await page.getByRole('radio', { name: 'Skipped (1)' }).click();
  await page.getByText('It is cancelled or postponed.').waitFor();
});
