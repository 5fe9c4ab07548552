import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SCHEDULE_BYTES } from '@family/common/limits';
import { HOUR, toIso } from '@family/common/time';
import { createCalendarFetcher } from '../../src/adapters/calendarFetcher.js';
import { backendFor, createClock, createGuardian, invite } from '../support/index.js';
import { startSite } from './calendarSite.js';
import { calendar, fixture } from './reading.js';

const EXPECTED = JSON.parse(fixture('expected.json'));
const SEASON = fixture('acceptance-10.csv');

async function organize(t, options) {
  const clock = createClock({ frozenAt: Date.UTC(2027, 0, 6, 12) });
  const backend = await backendFor(t, { clock, ...options });
  const dana = await createGuardian(backend);
  const details = { name: 'Otters', kind: 'season', timeZone: 'America/Chicago' };
  const path = `/carpools/${(await dana.post('/carpools', details)).carpool.id}`;
  const rowsOf = (table) => backend.db.selectFrom(table).selectAll().execute();
  return {
    backend,
    dana,
    path,
    rowsOf,
    preview: (body, query = '') => dana.post(`${path}/imports/preview${query}`, body),
    tryPreview: (body, query = '') => dana.request('POST', `${path}/imports/preview${query}`, body),
    confirm: async (body) => (await dana.post(`${path}/imports`, body)).legs,
    counts: () =>
      Promise.all(
        ['events', 'legs', 'scheduleImports'].map(async (table) => (await rowsOf(table)).length),
      ),
  };
}

test('a preview reports the rows, and writes nothing', async (t) => {
  const { preview, counts } = await organize(t);
  assert.deepEqual(await preview(SEASON), {
    source: 'csv',
    events: EXPECTED['acceptance-10.csv'].events,
    failed: [{ row: 7, title: 'Otters practice 6', reason: 'Its end is not after its start.' }],
    skipped: [],
    timeZone: 'America/Chicago',
    dayOrder: null,
    needsLength: false,
    year: null,
    needsYear: false,
    changes: [],
  });
  assert.deepEqual(await counts(), [0, 0, 0]);
});

test('confirming makes an event and two legs for each row, with the standing riders', async (t) => {
  const { dana, path, preview, confirm, counts, rowsOf } = await organize(t);
  await dana.put(`${path}/riders/${dana.id}`, {});
  const { source, events } = await preview(SEASON);
  const legs = await confirm({ source, events, rowsFailed: 1 });

  assert.deepEqual(
    legs.slice(0, 2).map((leg) => [leg.direction, leg.windowStart, leg.windowEnd, leg.state]),
    [
      ['to', '2027-03-02T23:00:00.000Z', '2027-03-02T23:40:00.000Z', 'open'],
      ['from', '2027-03-03T01:00:00.000Z', '2027-03-03T01:45:00.000Z', 'open'],
    ],
  );
  assert.deepEqual((await dana.get(path)).legs, legs);
  assert.deepEqual(await counts(), [9, 18, 1]);
  assert.equal((await rowsOf('legRiders')).length, 18);
  const [record] = await rowsOf('scheduleImports');
  assert.deepEqual([record.source, record.rowsOk, record.rowsFailed], ['csv', 9, 1]);
});

test('confirming again, or many times at once, creates nothing twice', async (t) => {
  const { preview, confirm, counts } = await organize(t);
  const { source, events } = await preview(SEASON);
  const body = { source, events: [...events, { ...events[0], title: 'OTTERS  practice 1' }] };
  const replies = await Promise.all(Array.from({ length: 10 }, () => confirm(body)));
  assert.equal(replies.flat().length, 18);
  assert.deepEqual(await confirm(body), []);
  assert.deepEqual(await counts(), [9, 18, 1]);
});

test('untitled games at two grounds are both kept when only their plain fields come back', async (t) => {
  const { preview, confirm } = await organize(t);
  const rows = ['2027-04-03,10:00,11:00,North Park,', '2027-04-03,10:00,11:00,South Park,\u3164'];
  const read = await preview(Buffer.from(['date,start,end,location,title', ...rows].join('\n')));
  const events = read.events.map(({ title, location, start, end }) => ({
    title,
    location,
    start,
    end,
  }));
  const legs = await confirm({ source: 'csv', events });
  assert.deepEqual(
    legs.map(({ title }) => title),
    Array(4).fill('Untitled event'),
  );
  assert.deepEqual(await confirm({ source: 'csv', events }), []);
});

test('a later preview skips what the carpool already has', async (t) => {
  const { preview, confirm } = await organize(t);
  const { source, events } = await preview(SEASON);
  await confirm({ source, events: events.slice(0, 2) });
  const later = await preview(SEASON);
  assert.deepEqual(later.events, events.slice(2));
  assert.deepEqual(
    later.skipped.map(({ row, reason }) => `${row}: ${reason}`),
    [2, 3].map((row) => `${row}: It is already in this carpool.`),
  );
});

test('takes a length and a day order for a file that leaves them open', async (t) => {
  const { preview, tryPreview } = await organize(t);
  const file = Buffer.from('Date,Time,Event\n03/04/2027,10:00,Game');
  assert.equal((await preview(file)).needsLength, true);
  const { events } = await preview(file, '?lengthMin=90&dayOrder=dayFirst');
  assert.deepEqual(events, [
    {
      title: 'Game',
      location: '',
      start: '2027-04-03T15:00:00.000Z',
      end: '2027-04-03T16:30:00.000Z',
    },
  ]);
  assert.equal((await tryPreview(file, '?lengthMin=0')).body.field, 'lengthMin');
});

test('only a guardian of the organizing family previews or imports', async (t) => {
  const { backend, dana, path, counts } = await organize(t);
  const teen = await invite(backend, dana, 'teen', 'Kit');
  const joined = await createGuardian(backend, 'Sam');
  const stranger = await createGuardian(backend, 'Lee');
  const { code } = (await dana.post(`${path}/invites`, {})).invite;
  await joined.post('/invites/accept', { code });

  const body = { source: 'csv', events: EXPECTED['acceptance-10.csv'].events };
  const statuses = [];
  for (const person of [teen, joined, stranger]) {
    statuses.push((await person.request('POST', `${path}/imports/preview`, SEASON)).status);
    statuses.push((await person.request('POST', `${path}/imports`, body)).status);
  }
  assert.deepEqual(statuses, [403, 403, 403, 403, 404, 404]);
  assert.deepEqual(await counts(), [0, 0, 0]);
});

test('one bad event refuses the whole confirmation', async (t) => {
  const { dana, path, counts } = await organize(t);
  const [good, other] = EXPECTED['acceptance-10.csv'].events;
  const faults = [{ end: other.start }, { title: ' ' }, { location: 'a\0b' }, { start: 'soon' }];
  for (const fault of faults) {
    const body = { source: 'csv', events: [good, { ...other, ...fault }] };
    const reply = await dana.request('POST', `${path}/imports`, body);
    assert.deepEqual([reply.status, reply.body.field], [400, `events.1.${Object.keys(fault)}`]);
  }
  assert.deepEqual(await counts(), [0, 0, 0]);
});

test('imports 2,000 events, and names the limit past that', async (t) => {
  const { dana, path, confirm, tryPreview } = await organize(t);
  const events = Array.from({ length: 2001 }, (_, n) => {
    const start = Date.UTC(2027, 2, 1) + n * 3 * HOUR;
    return {
      title: `Heat ${n}`,
      location: 'é'.repeat(300),
      start: toIso(start),
      end: toIso(start + HOUR),
    };
  });
  const tooMany = await dana.request('POST', `${path}/imports`, { source: 'ics', events });
  assert.match(tooMany.body.error, /2,000 events/);
  assert.equal((await confirm({ source: 'ics', events: events.slice(1) })).length, 4000);

  const everySecond = calendar(['DTSTART:20270302T173000', 'RRULE:FREQ=SECONDLY']);
  const repeating = await tryPreview(Buffer.from(everySecond));
  assert.deepEqual([repeating.status, repeating.body.code], [413, 'SCHEDULE_TOO_LARGE']);
  const large = await tryPreview(Buffer.alloc(MAX_SCHEDULE_BYTES + 1, 'a'));
  assert.equal(large.status, 413);
  assert.match(large.body.error, /2 MB/);
  assert.match((await tryPreview(Buffer.alloc(0))).body.error, /is empty/);
});

test('reads a link, says when it is not a calendar, and logs neither', async (t) => {
  const calendarFetcher = createCalendarFetcher({ allowedAddresses: ['127.0.0.1'] });
  const { backend, preview, tryPreview } = await organize(t, { calendarFetcher });
  const site = await startSite(t, ({ url }, reply) => {
    reply.end(url.endsWith('.ics') ? fixture('floating.ics') : '<!doctype html><p>Sign in');
  });

  const { source, events } = await preview({ url: ` ${site.url}/secret.ics ` });
  assert.deepEqual(
    [source, events.map(({ key, ...event }) => event)],
    ['ics', EXPECTED['floating.ics'].events],
  );
  const page = await tryPreview({ url: `${site.url}/secret` });
  assert.deepEqual([page.status, page.body.code], [422, 'URL_NOT_CALENDAR']);
  assert.match(page.body.error, /not a calendar/);
  assert.doesNotMatch(backend.logs.join(), /secret/);
});

test('refuses a link to a private address, or one that is not for the web', async (t) => {
  const { tryPreview } = await organize(t);
  const site = await startSite(t, (_, reply) => reply.end(fixture('floating.ics')));
  assert.equal((await tryPreview({ url: site.url })).body.code, 'URL_PRIVATE');
  for (const url of [site.url.replace('http', 'ftp'), 'data:text/calendar,BEGIN:VCALENDAR', '']) {
    assert.equal((await tryPreview({ url })).body.field, 'url');
  }
  assert.equal(site.connections, 0);
});
