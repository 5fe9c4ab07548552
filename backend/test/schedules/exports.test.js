import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fixture, read, reasons, span } from './reading.js';

const ALL_DAY = 'It lasts all day, so there is no time to drive to.';
const CANCELLED = 'It is cancelled or postponed.';

const EXPORTS = {
  'teamsnap.csv': {
    events: [
      '2027-03-06T15:00 +90 | vs Herons | Bramblewick Field, Field 2, 4 Bramble Way, Larkmoor',
      '2027-03-09T23:30 +75 | Practice | 9 Tansy Way, Larkmoor',
    ],
    failed: ['4: “TBD” is not a time. Write it like 5:30 PM or 17:30.'],
    skipped: [`5: ${CANCELLED}`],
  },
  'sportsengine.csv': {
    events: [
      '2027-11-07T03:30 +105 | Lynx vs Voles | Patinoire Bélanger',
      '2027-11-20T14:00 +60 | Practice | Patinoire Bélanger',
    ],
    failed: [`6: ${ALL_DAY}`],
    skipped: [],
  },
  'gamechanger.csv': {
    events: [
      '2027-04-10T15:00 +120 | Newts vs Moles | Diamond 3',
      '2027-04-17T18:30 +90 | Badgers vs Newts | Diamond 1',
    ],
    failed: [],
    skipped: ['4: It repeats an earlier date, start and title.'],
  },
  'coach-typed.csv': {
    events: [
      '2027-03-02T23:30 +90 | Practice | Quillfeather Park, north gate',
      '2027-03-06T17:00 +120 | "Mud Cup" final | Bramblewick Field',
      '2027-04-06T22:30 +90 | Practice | Quillfeather Park',
    ],
    failed: [
      '8: In “Sat 3/14/2027”, the day of the week does not match the date.',
      '11: “5:30” could be morning or afternoon. Add AM or PM.',
    ],
    skipped: [`12: ${CANCELLED}`],
  },
  'google.ics': {
    events: [
      '2027-03-02T22:30 +90 | Practice | Quillfeather Park, 12 Quill Road, Larkmoor',
      '2027-03-16T21:30 +90 | Practice | Quillfeather Park, 12 Quill Road, Larkmoor',
      '2027-03-24T20:00 +60 | Practice | Tansy Hollow Gym',
      '2027-03-30T21:30 +90 | Practice | Quillfeather Park, 12 Quill Road, Larkmoor',
    ],
    failed: [`3: ${ALL_DAY}`],
    skipped: [],
  },
  'outlook.ics': {
    events: [
      '2027-03-21T08:00 +90 | Orchestra | Odeon Hall',
      '2027-03-28T07:00 +90 | Orchestra | Odeon Hall',
      '2027-07-10T17:00 +120 | Tour concert | ',
    ],
    failed: [`3: ${ALL_DAY}`, '4: Its time zone “Customized Time Zone 1” is unknown.'],
    skipped: [],
  },
  'apple-two-calendars.ics': {
    events: [
      '2027-06-06T14:00 +60 | Swim meet | ',
      '2027-06-12T16:00 +60 | Relay | Wick Lane Pool, 3 Wick Lane, Larkmoor',
    ],
    failed: [],
    skipped: ['1: A newer version of it is in the file.'],
  },
};

for (const [name, expected] of Object.entries(EXPORTS)) {
  test(`reads ${name}`, async () => {
    const { events, failed, skipped } = await read(fixture(`exports/${name}`));
    const found = {
      events: events.map((event) => `${span(event)} | ${event.title} | ${event.location}`),
      failed: reasons(failed),
      skipped: reasons(skipped),
    };
    assert.deepEqual(found, expected);
  });
}

const MISTAKES = [
  ['a workbook', fixture('exports/workbook.xlsx'), /Excel or Numbers workbook.*Save it as CSV/],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae100', 'hex'), /Excel workbook/],
  ['a screenshot', Buffer.from('89504e470d0a1a0a', 'hex'), /is a picture/],
  ['a PDF', '%PDF-1.7\n', /is a PDF/],
  ['a web page', '\n<!DOCTYPE html><pre>\nBEGIN:VCALENDAR\n</pre>', /is a web page/],
  ['an empty file', '\ufeff\r\n', /is empty/],
  ['a roster', 'Name,Number\nRobin,7\n', /needs a row that names its columns/],
  ['rows with no headings', '2027-03-02,17:30,19:00,Park,Practice\n', /names its columns/],
  ['headings alone', 'date,start,end\n,,\n', /no rows under them/],
  ['a list of tasks', 'BEGIN:VCALENDAR\nBEGIN:VTODO\nEND:VTODO\nEND:VCALENDAR', /has no events/],
];

for (const [name, file, message] of MISTAKES) {
  test(`says what is wrong with ${name}`, () => {
    return assert.rejects(read(file), { code: 'SCHEDULE_UNREADABLE', message });
  });
}
