import { readFileSync } from 'node:fs';
import { toIso } from '@family/common/time';
import { readSchedule } from '../../src/services/schedules/readSchedule.js';

export const HEADINGS = 'date,start,end,location,title';

export function fixture(name) {
  return readFileSync(new URL(`../fixtures/schedules/${name}`, import.meta.url));
}

/** Reads text or bytes for a carpool in Chicago, on 6 January 2027. */
export function read(file, options) {
  const usual = { timeZone: 'America/Chicago', now: Date.UTC(2027, 0, 6, 12) };
  return readSchedule(Buffer.from(file), { ...usual, ...options });
}

export function calendar(...events) {
  const lines = events.flatMap((event) => ['BEGIN:VEVENT', ...event, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

/** An event's times in UTC, as "2027-03-02T23:30 +90". */
export function span({ start, end }) {
  return `${toIso(start).slice(0, 16)} +${(end - start) / 60_000}`;
}

export function reasons(rows) {
  return rows.map(({ row, reason }) => `${row}: ${reason}`);
}

/** A calendar entry of one hour in March 2027. `when` is its day and hour, such as "06T10". */
export function game(uid, title, when, ...lines) {
  return [`UID:${uid}`, `SUMMARY:${title}`, `DTSTART:202703${when}0000`, 'DURATION:PT1H', ...lines];
}
