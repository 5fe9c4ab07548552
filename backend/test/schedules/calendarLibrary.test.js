import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import ical from 'node-ical';
import {
  childrenOf,
  parseCalendars,
  propertiesOf,
} from '../../src/services/schedules/ics/components.js';
import { calendar } from './reading.js';

const FILE = calendar(
  ['UID:1', 'DTSTART;TZID="Club, Time":20270302T173000', 'SUMMARY:Owls\\, aw', ' ay'],
  ['UID:1', 'DTSTART:20270303T173000'],
);

test('node-ical is the version whose undocumented line parser components.js was checked against', () => {
  const { version } = createRequire(import.meta.url)('node-ical/package.json');
  assert.equal(version, '0.26.1', 'Read its parseLines and handleObject again, then change this.');
});

test('that parser unfolds and unescapes lines, and keeps the events that the public one merges', () => {
  const events = childrenOf(parseCalendars(FILE.replaceAll('\r', ''))[1], 'VEVENT');
  assert.deepEqual(
    ['dtstart', 'summary'].flatMap((name) => propertiesOf(events[0], name)),
    [
      { value: '20270302T173000', params: { TZID: 'Club, Time' } },
      { value: 'Owls, away', params: {} },
    ],
  );
  const merged = Object.values(ical.sync.parseICS(FILE)).filter(({ type }) => type === 'VEVENT');
  assert.deepEqual([events.length, merged.length], [2, 1]);
});
