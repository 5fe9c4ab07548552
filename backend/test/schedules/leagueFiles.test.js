import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, toIso } from '@family/common/time';
import { calendar, HEADINGS, read, reasons, span } from './reading.js';

const list = (text) => text.split(/\s*\|\s*/);
/** Reads one row at 1:30 PM that has these other columns. */
const readRow = (headings, cells) =>
  read(`date,start,end,${headings}\n2027-09-14,13:30,15:00,${cells}`);
const eventWith = async (...columns) => (await readRow(...columns)).events[0];

test('skips what is plainly off, and offers a doubtful row with the doubt', async () => {
  const verdicts = {
    off: `[CANCELED] Game|Game - cancelled|Game (Postponed)|Practice for U10 CANCELLED|No practice
      |Cancelled: make-up for rained out game|Game,Game cancelled due to rain|Game,,Cancel|Game,,,TRUE
      |Make-up game (cancelled)|Game vs Owls postponed due to rain|Cancelled practice|RAINOUT vs Owls
      |Postponed - make-up TBD|Make-up for rained out game - CANCELLED|Owls vs Pikes PPD|Rainout
      |Game,Cancelled. See you next week|U10: Practice cancelled|Extra practice cancelled
      |U12 Soccer - Practice Cancelled|No soccer practice|Cancelled Owls @ Pikes|After school practice cancelled`,
    doubt: `Extra practice since the game is cancelled|Practice (game cancelled)|No game - practice instead
      |Make-up vs Owls (rained out)|Postponed final vs Owls|Debate on cancelled culture|Rainout: make-up vs Owls
      |Game vs Owls (bus cancelled)|Indoor practice - outdoor cancelled|No game - practice at 5|vs BYE
      |Practice (possibly cancelled)|School cancelled - practice still on|Practice because game CANCELLED
      |Spring break - no practice|Game,Field closed - cancelled|Game,,Forfeit`,
    on: `Make-up for cancelled game|Cancellation policy talk|Game (unless cancelled)|Game (rainout makeup)
      |Game (postponed from 9/7)|Game,Last week was cancelled|Game,,Scheduled,No|Game,Rainout date is 9/21
      |Rained-out game replay vs Owls|Game,,Not cancelled|Practice isn't cancelled|Game,Cancelled: No
      |Game,Rainout: call 555-0100|Practice (no longer cancelled)`,
  };
  for (const [verdict, rows] of Object.entries(verdicts)) {
    for (const cells of list(rows)) {
      const { events, skipped } = await readRow('title,notes,status,cancelled', cells);
      assert.equal(skipped.length > 0 ? 'off' : events[0].doubt ? 'doubt' : 'on', verdict, cells);
    }
  }
  assert.equal((await read(`${HEADINGS}\n2027-09-14,Cancelled,,Park,Game`)).skipped.length, 1);
});

test('joins the ground, the pitch and the address, without saying anything twice', async () => {
  const cases = [
    [
      'Venue,Field #,Street,City,State,Zip',
      'Oak Park,7,7 Elm St,Elkmoor,IL,60000',
      'Oak Park, Field 7, 7 Elm St, Elkmoor, IL, 60000',
    ],
    ['Address,Pitch,Ground', '1 Elm St,North pitch,Oak Park', 'Oak Park, North pitch, 1 Elm St'],
    ['Location,Field,State', 'Oak Park Field 2,Field 2,Scheduled', 'Oak Park Field 2'],
    ['Venue,Address,Town', 'Elkmoor High,1 Elm St,Elkmoor', 'Elkmoor High, 1 Elm St, Elkmoor'],
    ['Rink Street,Rink City,ST', '1 Elkmoor Ct,Elkmoor,CT', '1 Elkmoor Ct, Elkmoor, CT'],
    [
      'Site,Addr.,City/Town',
      'Oak Park,"Oak Park, 1 Elm St, Elk IL",Elk',
      'Oak Park, 1 Elm St, Elk IL',
    ],
    ['Field Name,Field Number,Field City', 'Elk Park,4,Elk', 'Elk Park, Field 4, Elk'],
    ['Game Site,Playing Field', 'Oak Park,TBD', 'Oak Park'],
    ['From,To', 'School,Oak Park', 'Oak Park'],
  ];
  for (const [headings, cells, location] of cases)
    assert.equal((await eventWith(headings, cells)).location, location);
});

test('makes a title of the two sides under any ordinary headings', async () => {
  for (const headings of list(
    'Host,Guest|Home Team Name,Visitor Team|Team 1,Team 2|Home side,Visitors|Team (Home),Team (Away)',
  ))
    assert.equal((await eventWith(headings, 'Owls,Pikes')).title, 'Owls vs Pikes', headings);
});

test('a word such as "Game" or "Approx." before a heading changes nothing', async () => {
  for (const headings of [
    'eventDate,eventStart,eventEnd,Game / Event',
    'Event Start Date,Game Start Time,Approx. End Time,Matchup',
  ]) {
    const { events } = await read(`${headings}\n2027-09-14,13:30,15:00,Final`);
    assert.deepEqual([span(events[0]), events[0].title], ['2027-09-14T18:30 +90', 'Final']);
  }
});

test('a row whose cells look like headings does not replace the real ones', async () => {
  const file = 'Date,Time,Event,Where\nSat Apr 10,TBD,Game Day,Home\nSat Apr 17,9-10am,Final,Away';
  const { events, failed } = await read(file);
  assert.deepEqual([events[0].title, failed[0].row], ['Final', 2]);
});

test('calendar entries with no title repeat each other only at the same ground', async () => {
  const at = (ground) => ['DTSTART:20270914T173000', 'DURATION:PT1H', `LOCATION:${ground}`];
  const { events, skipped } = await read(calendar(at('Oak Park'), at('Elm Park'), at('Elm Park')));
  assert.deepEqual([events.length, skipped.length], [2, 1]);
});

test('reads a time to be there by, as a time of day or as minutes before the start', async () => {
  const minutesEarly = ({ start, arriveBy }) => (start - arriveBy) / MINUTE;
  for (const heading of list(
    'Arrival Time (Minutes)|ArrivalTime|Arrive by|Time (arrival)|Warm-up|Report Time|Players Arrive',
  )) {
    for (const value of list('45|45.0|0:45|45 min early|12:45 PM|12:45|1245|1/1/1900 12:45:00 PM'))
      assert.equal(minutesEarly(await eventWith(heading, value)), 45, `${heading} ${value}`);
  }
  assert.equal(minutesEarly(await eventWith('Arrival', '1:00')), 30);
  assert.equal(minutesEarly(await eventWith('Arrival', 'by 1pm sharp')), 30);
  assert.equal(minutesEarly(await eventWith('Arrival', 'Arrive half an hour early')), 30);
  assert.equal(minutesEarly(await eventWith('Arrival (hours before)', '1')), 60);
  assert.equal((await eventWith('Notes', 'Warm-up: 10 minutes')).arriveBy, undefined);
  assert.match((await eventWith('Arrival', '2:00 PM')).doubt, /“2:00 PM” does not fit/);
  for (const note of list(`Blue kit (Arrival Time:  12:45 PM)|Please arrive at least 45 min. early
    |Arrival time: 45 minutes|Be at the field by 12:45|<b>Report time:</b> 12:45pm`)) {
    const entry = (name) => ['DTSTART:20270914T183000Z', 'DURATION:PT1H', `${name}:${note}`];
    const { events } = await read(calendar(entry('DESCRIPTION'), entry('SUMMARY')));
    const row = await eventWith('Notes', note);
    assert.deepEqual([...events, row].map(minutesEarly), [45, 45, 45], note);
  }
});

test('takes the year from the weekdays or asks once, and carries a season over New Year', async () => {
  async function datesOf(dates, options) {
    const rows = list(dates).map((date) => `${date},10:00,11:00`);
    const { events, needsYear } = await read(['date,start,end', ...rows].join('\n'), options);
    return needsYear ? 'asks' : events.map(({ start }) => toIso(start).slice(0, 10)).join(' ');
  }
  assert.equal(await datesOf('Sat Dec 12|Sat Jan 9'), '2026-12-12 2027-01-09');
  assert.equal(await datesOf('Sat 15/5|Sat 5/6'), '2027-05-15 2027-06-05');
  assert.equal(await datesOf('12/12|1/9'), 'asks');
  assert.equal(await datesOf('Wed 5/15'), 'asks');
  assert.equal(await datesOf('12/12|1/9', { year: 2027 }), '2027-12-12 2028-01-09');
  assert.equal(await datesOf('1/9|9/12', { year: 2027 }), '2027-01-09 2027-09-12');
  assert.equal(await datesOf('5/18|5/15', { year: 2027 }), '2027-05-15 2027-05-18');
  assert.equal((await read('Day,Date,Start,End\nSat,May 15,10:00,11:00')).year, 2027);
  assert.equal((await read('DOW,Month,Day,Start,End\nSa,May,15,10:00,11:00')).year, 2027);
});

test('asks for the length of a calendar entry that ends at its own start', async () => {
  const file = calendar(['DTSTART:20270914T173000', 'DTEND:20270914T173000']);
  const [before, after] = [await read(file), await read(file, { lengthMin: 60 })];
  assert.deepEqual([before.needsLength, before.failed.length, after.events.length], [true, 1, 1]);
});

test('past repeats do not count toward the limit', async () => {
  const rules = {
    DAILY: 365,
    'DAILY;COUNT=2201': 10,
    'DAILY;UNTIL=20270115': 10,
    'HOURLY;INTERVAL=12;UNTIL=20270106': 2,
  };
  for (const [rule, count] of Object.entries(rules)) {
    const { events, skipped } = await read(
      calendar(['DTSTART:20210106T090000', 'DURATION:PT1H', `RRULE:FREQ=${rule}`]),
    );
    assert.deepEqual(
      [events.length, toIso(events[0].start)],
      [count, '2027-01-06T15:00:00.000Z'],
      rule,
    );
    assert.match(reasons(skipped).join(), /past dates are left out/);
  }
});
