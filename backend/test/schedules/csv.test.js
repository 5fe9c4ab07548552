import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HEADINGS, read, reasons, span } from './reading.js';

const table = (...rows) => [HEADINGS, ...rows].join('\n');
const onDates = (...dates) => table(...dates.map((date) => `"${date}",10:00,11:00,Park,Game`));

async function assertSpans(file, expected, options) {
  const { events, failed } = await read(file, options);
  assert.deepEqual([...events.map(span), ...reasons(failed)], expected, file);
}

async function assertFails(file, reason) {
  const { events, failed } = await read(file);
  assert.deepEqual(events, [], file);
  assert.match(failed[0].reason, reason);
}

test('reads a date however it is written', async () => {
  const dates = `2027-09-14|2027/9/14|20270914|9/14/27|14.09.2027|14-Sep-27|14SEP2027|2027-Sep-14
    |Tues., Sept. 14th, 2027|Tuesday the 14th of September 2027|9/14/2027 (Tue)|46644
    |9/14/2027 12:00:00 AM|2027-09-14T00:00:00|９/１４/２０２７|'9/14/2027`;
  for (const date of dates.split('|')) await assertSpans(onDates(date), ['2027-09-14T15:00 +60']);
});

test('reads a time however it is written', async () => {
  const times = `17:30|1730|17.30|17h30|5:30p|5.30 P.M.|530pm|05:30 PM|17:30:00.000|17:30 PM
    |0.729166667|1899-12-30 17:30:00|6:30 PM ET|5:30 PM (CST)|22:30Z|17:30:00-05:00|=""17:30""`;
  for (const time of times.split('|')) {
    const file = table(`2027-09-14,"${time}",7 PM CT,Park,Game`);
    await assertSpans(file, ['2027-09-14T22:30 +90']);
  }
});

test('reads a length however it is written', async () => {
  for (const length of '1:30|01:30:00|90|90 min|1.5|1,5 h|1h30|1 hr 30 mins|PT90M'.split('|')) {
    const file = `date,start,duration\n2027-09-14,17:30,"${length}"`;
    await assertSpans(file, ['2027-09-14T22:30 +90']);
  }
});

test('finds the date, times and zone wherever the columns put them', async () => {
  const files = [
    'Start,End,Title\n2027-09-14 17:30,2027-09-14 19:00,Game',
    'Start,End,Title\n2027-09-14T18:30-04:00,2027-09-15T00:00:00.000Z,Game',
    'Start,End,Title\n46644.7291667,46644.7916667,Game',
    'When,Event\n"Tue, Sep 14, 2027 at 5:30 to 7pm",Game',
    'Start,Start Time,End,End Time\n9/14/2027,5:30 PM,9/14/2027,7:00 PM',
    'Date,Time (arrival),Time (start),Time (end)\n9/14/2027,5:00 PM,5:30 PM,7:00 PM',
    'Date,Start,AM/PM,End,AM/PM\n9/14/2027,5:30,PM,7:00,PM',
    'Date,From,To\n9/14/2027,5:30 PM,7:00 PM',
    'Date From,Time From,Date To,Time To\n9/14/2027,5:30 PM,9/14/2027,7:00 PM',
    'From,From Time,To,To Time\n9/14/2027 0:00,1/1/1900 17:30,9/14/2027 0:00,1/1/1900 19:00',
    'Date,Start (ET),End (ET)\n9/14/2027,6:30 PM,8:00 PM',
    'Date|Start|End|Time Zone\n9/14/2027|3:30 PM|5:00 PM|America/Los_Angeles',
    'Date,Time,Duration（hours）\n9/14/2027,5:30 PM,1.5\nTotal,,1.5',
    'Exported,1/5/2027,Date,Time\nDate,Start,End\n9/14/2027,17:30,19:00,\n',
  ];
  for (const file of files) await assertSpans(file, ['2027-09-14T22:30 +90']);
});

test('follows new headings partway down', async () => {
  const file = 'date,start,end\n2027-09-14,17:30,19:00\n\nend,start,date\n11:00,10:00,2027-09-18';
  await assertSpans(file, ['2027-09-14T22:30 +90', '2027-09-18T15:00 +60']);
});

test('fails a row that could be read two ways, and names the cause', async () => {
  await assertFails(table('2027-09-14,2:30,4:00 PM,Park,Game'), /“2:30” could be morning or/);
  await assertFails(table('2027-09-14,11:00,1:00,Park,Game'), /“1:00” could be morning or/);
  await assertFails(table('2027-09-14,8:00,9:30 PM,Park,Game'), /“8:00” could be morning or/);
  await assertFails(table('2027-09-14,17:30 AM,19:00,Park,Game'), /is not a time/);
  await assertFails(table('2027-09-14,17:30,19:00,Park, Field 2,Game'), /more cells than/);
  await assertFails(`${HEADINGS},notes\n2027-09-14,17:30,19:00,Park, Field 2,Game,`, /more cells/);
  await assertFails(table('2027-09-14,00:00,23:59,Park,Cup'), /lasts all day/);
  await assertFails('date,start,duration\n2027-09-14,17:30,1.30', /“1.30” is not a length/);
  await assertFails('date,start,end,tz\n2027-09-14,17:30,19:00,IST', /“IST” is unknown/);
  await assertFails('datum,start,end\n2027-09-14,17:30,19:00', /no column is headed “date”/);
  for (const date of ['9/14', 'Sep 14', '14-Sep']) await assertFails(onDates(date), /has no year/);
  await assertFails(onDates('27-09-14'), /year in “27-09-14” is unclear/);
  await assertFails(onDates('9/14/2207'), /year is not between/);
  await assertFails(onDates('9/14/2027 - 9/15/2027'), /is not a date/);
});

test('takes a leading zero, an hour from 8 and 24:00 as written', async () => {
  await assertSpans(table('2027-09-14,06:30,8:00,Rink,Ice'), ['2027-09-14T11:30 +90']);
  await assertSpans(table('2027-09-14,23:00,24:00,Rink,Ice'), ['2027-09-15T04:00 +60']);
});

test('an unclosed quotation mark loses no later row', async () => {
  const file = table('2027-09-14,17:30,19:00,Park,"Cup', '2027-09-18,10:00,11:00,"Gym",Game');
  await assertSpans(file, ['2027-09-14T22:30 +90', '2027-09-18T15:00 +60']);
});

test('decides the day order once, and says whether a row told it', async () => {
  const orderOf = async (file, options) => (await read(file, options)).dayOrder;
  const open = onDates('03/04/2027');
  assert.deepEqual(await orderOf(open), { order: 'monthFirst', assumed: true });
  assert.deepEqual(await orderOf(onDates('Sat 03/04/2027')), { order: 'dayFirst', assumed: false });
  assert.equal(await orderOf(onDates('2027-04-03')), null);
  await assertSpans(open, ['2027-04-03T15:00 +60'], { dayOrder: 'dayFirst' });
  await assertSpans(open.replace('date', 'Date (DD/MM/YYYY)'), ['2027-04-03T15:00 +60']);
  await assertSpans(onDates('04/13/2027'), ['2027-04-13T15:00 +60'], { dayOrder: 'dayFirst' });
  await assertSpans(onDates('13/04/2027', '04/15/2027', '14/04/2027'), [
    '2027-04-13T15:00 +60',
    '2027-04-14T15:00 +60',
    '3: “04/15/2027” is not a date when read day first, as this file is.',
  ]);
});

test('asks for a length when any row has no end, and offers the others meanwhile', async () => {
  const file = table(
    ...['14,17:30,19:00', '15,17:30,', '16,17:30,TBD', '17,17:30,17:00'].map(
      (when) => `2027-09-${when},Park,Game`,
    ),
  );
  const backwards = '5: Its end is not after its start.';
  assert.equal((await read(file)).needsLength, true);
  await assertSpans(file, [
    '2027-09-14T22:30 +90',
    '3: It has no end time.',
    '4: It has no end time.',
    backwards,
  ]);
  assert.equal((await read(file, { lengthMin: 45 })).needsLength, false);
  await assertSpans(
    file,
    ['2027-09-14T22:30 +90', '2027-09-15T22:30 +45', '2027-09-16T22:30 +45', backwards],
    { lengthMin: 45 },
  );
});

test('reads 2,000 rows, and refuses one more', async () => {
  const rows = Array.from({ length: 2001 }, (_, n) => `2027-09-14,17:30,19:00,Park,Heat ${n}`);
  assert.equal((await read(table(...rows.slice(1), 'Subject to change'))).events.length, 2000);
  await assert.rejects(read(table(...rows)), { code: 'SCHEDULE_TOO_LARGE', message: /2,000/ });
});
