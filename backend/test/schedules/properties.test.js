import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TZDate } from '@date-fns/tz';
import { importInput } from '@family/common/scheduleInputs';
import { MINUTE, toIso } from '@family/common/time';
import { format } from 'date-fns';
import fc from 'fast-check';
import Papa from 'papaparse';
import { FileProblem } from '../../src/services/schedules/problems.js';
import { calendar, fixture, read } from './reading.js';

const RUNS = { seed: 2027, numRuns: 300 };

const oneOf = (...values) => fc.constantFrom(...values);
const between = (min, max) => fc.integer({ min, max });
const words = fc
  .array(oneOf('Zoë’s', 'U11', '"Cup"', 'A,B', 'x;y', 'a|b', '🏒', '@', '<b>', '5:30', 'Date'), {
    minLength: 1,
    maxLength: 3,
  })
  .map((list) => `Meet ${list.join(' ')}`);

const seasons = fc
  .record({
    timeZone: oneOf('America/Chicago', 'Europe/London', 'Australia/Sydney', 'Asia/Kolkata'),
    plans: fc.uniqueArray(
      fc.record({
        day: between(1, 365),
        minute: between(4 * 60, 20 * 60),
        length: between(5, 200),
        title: words,
        location: words,
      }),
      { selector: ({ day }) => day, minLength: 1, maxLength: 8 },
    ),
  })
  .map(({ timeZone, plans }) => {
    const events = plans.map(({ day, minute, length, title, location }) => {
      const start = new TZDate(2027, 0, day, 0, minute, timeZone).getTime();
      return { title, location, start, end: start + length * MINUTE };
    });
    const write = (ms, pattern) => format(new TZDate(ms, timeZone), pattern);
    return { timeZone, events, write };
  });

const savings = fc.record({
  newline: oneOf('\n', '\r\n', '\r'),
  encode: oneOf(
    (text) => Buffer.from(text),
    (text) => Buffer.from(`\ufeff${text}`),
    (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  ),
});

async function assertReadsBack(bytes, { timeZone, events }, dayOrder) {
  const result = await read(bytes, { timeZone, dayOrder });
  assert.deepEqual([...result.failed, ...result.skipped], []);
  assert.deepEqual(
    result.events.map(({ title, location, start, end }) => ({ title, location, start, end })),
    events.toSorted((a, b) => a.start - b.start),
  );
}

test('a season reads back from any CSV that it is saved as', () => {
  const styles = fc.record({
    delimiter: oneOf(',', ';', '\t', '|'),
    quotes: fc.boolean(),
    date: oneOf('yyyy-MM-dd', 'M/d/yy', 'dd.MM.yyyy', 'd/M/yyyy', 'EEE, MMMM do, yyyy', 'd-MMM-yy'),
    time: oneOf('HH:mm', 'h:mm a', 'h:mm:ss aaaa', 'h:mmaaaaa', 'HHmm', "HH'h'mm"),
    headings: oneOf(
      ['date', 'start', 'end', 'location', 'title'],
      ['Start Date', 'Start Time', 'End Time', 'Venue', 'Subject'],
      [' DATE ', 'Time', 'End_Time', 'Location Name', 'Event Name'],
    ),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
    above: oneOf([], [['Otters, spring; 2027'], ['']]),
  });
  const property = fc.asyncProperty(seasons, styles, savings, (season, style, saving) => {
    const rows = season.events.map(({ start, end, location, title }) => [
      season.write(start, style.date),
      season.write(start, style.time),
      season.write(end, style.time),
      location,
      title,
    ]);
    const ordered = [style.headings, ...rows].map((row) => style.order.map((index) => row[index]));
    const { delimiter, quotes } = style;
    const text = Papa.unparse([...style.above, ...ordered], { delimiter, quotes, ...saving });
    const dayOrder = style.date.startsWith('d') ? 'dayFirst' : undefined;
    return assertReadsBack(saving.encode(text), season, dayOrder);
  });
  return fc.assert(property, RUNS);
});

test('a season reads back from any calendar that it is saved as', () => {
  const styles = fc.record({
    zone: oneOf('named', 'floating', 'utc'),
    hasDuration: fc.boolean(),
    uid: oneOf([], ['UID:same']),
    foldAt: between(20, 75),
  });
  const property = fc.asyncProperty(seasons, styles, savings, (season, style, saving) => {
    const escape = (text) => text.replace(/[,;]/g, '\\$&');
    const stamp = (ms) => {
      if (style.zone === 'utc') return `:${toIso(ms).replace(/[-:]|\.000/g, '')}`;
      const zone = style.zone === 'named' ? `;TZID=${season.timeZone}` : '';
      return `${zone}:${season.write(ms, "yyyyMMdd'T'HHmmss")}`;
    };
    const events = season.events.map(({ start, end, location, title }) => [
      ...style.uid,
      style.hasDuration ? `DURATION:PT${(end - start) / MINUTE}M` : `DTEND${stamp(end)}`,
      `DTSTART${stamp(start)}`,
      `SUMMARY:${escape(title)}`,
      `LOCATION:${escape(location)}`,
    ]);
    const text = calendar(...events)
      .replace(new RegExp(`.{${style.foldAt}}(?=.)`, 'gu'), '$&\r\n ')
      .replaceAll('\r\n', saving.newline);
    return assertReadsBack(saving.encode(text), season);
  });
  return fc.assert(property, RUNS);
});

test('a damaged file gives events that can be imported, or a reason', () => {
  const files = oneOf(...Object.keys(JSON.parse(fixture('expected.json')))).map(fixture);
  const damage = fc.array(fc.tuple(fc.nat(), oneOf(...Buffer.from('\0\n",;:=/ 09TZé'))), {
    minLength: 1,
  });
  const property = fc.asyncProperty(files, damage, async (original, changes) => {
    const bytes = Buffer.from(original);
    for (const [position, byte] of changes) bytes[position % bytes.length] = byte;
    const result = await read(bytes).catch((error) => error);
    if (result instanceof Error) return assert.ok(result instanceof FileProblem, result);

    const { source, events, failed, skipped } = result;
    assert.ok(events.length + failed.length + skipped.length > 0);
    const sent = events.map((event) => ({
      ...event,
      start: toIso(event.start),
      end: toIso(event.end),
      arriveBy: toIso(event.arriveBy ?? null),
    }));
    assert.equal(importInput.safeParse({ source, events: sent }).error, undefined);
  });
  return fc.assert(property, { ...RUNS, numRuns: 1000 });
});
