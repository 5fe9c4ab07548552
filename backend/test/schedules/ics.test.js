import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendar, read, reasons, span } from './reading.js';

const PRACTICE = ['DTSTART:20270302T173000', 'DURATION:PT90M', 'SUMMARY:Practice'];

async function outcome(file) {
  const { events, failed, skipped } = await read(file);
  return [...events.map(span), ...reasons(failed), ...reasons(skipped)];
}

async function datesOf(...lines) {
  const { events } = await read(calendar([...lines, 'DURATION:PT1H']));
  return events.map((event) => span(event).slice(0, 10));
}

test('knows a zone by its other names, and fails one that it does not know', async () => {
  const inZone = (name) => calendar([`DTSTART;TZID=${name}:20270710T100000`, 'DURATION:PT1H']);
  const names = ['EST', 'US/Eastern', '/mozilla.org/20070129_1/America/New_York', 'UTC-04'];
  for (const name of [...names, 'Eastern Standard Time', '"Eastern Time (US & Canada)"']) {
    assert.deepEqual(await outcome(inZone(name)), ['2027-07-10T14:00 +60'], name);
  }
  assert.deepEqual(await outcome(inZone('Club/Time')), [
    '1: Its time zone “Club/Time” is unknown.',
  ]);
});

test('takes the first of a repeated hour, and moves a skipped one forward', async () => {
  const at = (time) => [`DTSTART:${time}`, 'DURATION:PT1H'];
  assert.deepEqual(await outcome(calendar(at('20270314T023000'), at('20271107T013000'))), [
    '2027-03-14T08:30 +60',
    '2027-11-07T06:30 +60',
  ]);
});

test('stops an endless rule a year after the later of today and its start', async () => {
  const past = await datesOf('DTSTART:20261201T100000', 'RRULE:FREQ=DAILY');
  assert.deepEqual([past[0], past.at(-1)], ['2026-12-01', '2028-01-05']);
  const coming = await datesOf('DTSTART:20270901T100000', 'RRULE:FREQ=MONTHLY');
  assert.deepEqual([coming.length, coming.at(-1)], [13, '2028-09-01']);
});

test('follows rules as calendar apps show them', async () => {
  assert.deepEqual(await datesOf('DTSTART:20270131T100000', 'RRULE:FREQ=MONTHLY;COUNT=3'), [
    '2027-01-31',
    '2027-03-31',
    '2027-05-31',
  ]);
  assert.deepEqual(
    await datesOf('DTSTART:20270301T100000', 'rrule:byday=tu, th;freq=weekly;count=3;'),
    ['2027-03-01', '2027-03-02', '2027-03-04'],
  );
  assert.deepEqual(await datesOf('DTSTART:20270302T100000', 'RRULE:FREQ=WEEKLY;UNTIL=20270309'), [
    '2027-03-02',
    '2027-03-09',
  ]);
});

test('adds extra dates given as a day or as a period', async () => {
  const extras = ['RDATE;VALUE=DATE:20270320', 'RDATE;VALUE=PERIOD:20270327T150000Z/PT2H'];
  assert.deepEqual(await outcome(calendar([...PRACTICE, ...extras])), [
    '2027-03-02T23:30 +90',
    '2027-03-20T22:30 +90',
    '2027-03-27T15:00 +120',
  ]);
});

test('fails an event that it cannot follow, and keeps the rest', async () => {
  const faults = [
    ['RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', /never falls on any date/],
    ['RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30;COUNT=5', /never falls on any date/],
    ['RRULE:FREQ=WEEKLY;UNTIL=20260101', /never falls on any date/],
    ['RRULE:FREQ=WEEKLY;INTERVAL=0', /rule “FREQ=WEEKLY;INTERVAL=0” cannot be followed/],
    ['RRULE:FREQ=FORTNIGHTLY', /cannot be followed/],
    ['EXRULE:FREQ=WEEKLY', /kind of exception/],
    ['EXDATE:next week', /“next week” is not a date and time/],
    ['DTEND:20270230T190000', /“20270230T190000” is not a date and time/],
    ['DTSTART:20270303T173000', /more than one start/],
  ];
  for (const [line, reason] of faults) {
    const { events, failed } = await read(calendar([...PRACTICE, line], PRACTICE));
    assert.deepEqual(events.map(span), ['2027-03-02T23:30 +90'], line);
    assert.match(failed[0].reason, reason);
  }
});

test('refuses a file that repeats past the limit', async () => {
  const sixty = Array.from({ length: 60 }, (_, n) => n).join();
  const rules = ['SECONDLY', 'MINUTELY', 'HOURLY', 'DAILY;COUNT=2001', `YEARLY;BYSECOND=${sixty}`];
  const refusal = { code: 'SCHEDULE_TOO_LARGE', message: /2,000 events/ };
  for (const rule of rules) {
    await assert.rejects(read(calendar([...PRACTICE, `RRULE:FREQ=${rule}`])), refusal);
  }
  const half = [...PRACTICE, 'RRULE:FREQ=DAILY;COUNT=1001'];
  await assert.rejects(read(calendar(half, half)), refusal);
  assert.equal((await datesOf(PRACTICE[0], 'RRULE:FREQ=WEEKLY;COUNT=2000')).length, 2000);
});

test('reads feeds that bend the format', async () => {
  const clean = calendar(PRACTICE);
  const feeds = [
    clean.toLowerCase(),
    clean.replaceAll('\r\n', '\r\r\n'),
    clean.replaceAll('\r\n', '  \n    '),
    clean.replace('20270302T173000', '2027-03-02T17:30:00-06:00'),
    clean.replace('END:VEVENT\r\n', ''),
    clean.replace(/.*VCALENDAR\r\n/g, ''),
    `Warning: headers already sent\n${clean}`,
  ];
  for (const feed of feeds) assert.deepEqual(await outcome(feed), ['2027-03-02T23:30 +90'], feed);
});

test('rejoins a character that a fold has split', async () => {
  const bytes = Buffer.from(calendar([...PRACTICE, 'LOCATION:Café Meadow']));
  const middle = bytes.indexOf('é') + 1;
  const folded = [bytes.subarray(0, middle), Buffer.from('\r\n '), bytes.subarray(middle)];
  assert.equal((await read(Buffer.concat(folded))).events[0].location, 'Café Meadow');
});

test('says so when a download was cut off', async () => {
  const whole = calendar(PRACTICE, ['DTSTART:20270304T173000', 'DURATION:PT1H30M']);
  assert.deepEqual(await outcome(whole.slice(0, whole.indexOf('30M'))), [
    '2027-03-02T23:30 +90',
    '2: The file is cut off here. Download it again.',
  ]);
});

test('skips a cancelled series with its moved dates, and a cancellation notice', async () => {
  const series = [...PRACTICE, 'UID:a', 'RRULE:FREQ=WEEKLY;COUNT=3', 'STATUS:CANCELLED'];
  const moved = ['UID:a', 'RECURRENCE-ID:20270309T173000', 'DTSTART:20270310T173000'];
  const notice = calendar(PRACTICE).replace('BEGIN:VEVENT', 'METHOD:CANCEL\r\n$&');
  assert.deepEqual(
    await outcome(calendar(series, moved) + notice),
    [1, 2, 3].map((row) => `${row}: It is cancelled or postponed.`),
  );
});
