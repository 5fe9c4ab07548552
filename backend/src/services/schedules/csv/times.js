import { DAY, HOUR, MINUTE } from '@family/common/time';
import { readIsoDuration } from '../durations.js';
import { RowProblem } from '../problems.js';
import { quote } from '../text.js';

const CLOCK =
  /^(\d\d?)(?:[:.h]?([0-5]\d)(?:[:.][0-5]\d(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?|h|hrs)?$/i;
const NAMED_TIMES = { noon: '12pm', midday: '12pm', midnight: '12am' };
const DAY_FRACTION = /^0[.,](?:\d|[6-9]\d|\d{3,})$/;
const TIME_AFTER_DATE =
  /(?:(?<=\d)T| at | ?@ ?| [-–] |,? )(?=\d\d?(?::\d\d|h\d\d|(?:\.\d\d)? ?[ap]\.?m?\b)|noon|midnight)/i;
const ZONE_AFTER_TIME =
  /(?:(?<=\d)Z|(?<=:\d\d:\d\d(?:\.\d+)? ?)-\d\d(?::?\d\d)?|(?:UTC|GMT)[+-][\d:]+|\+\d\d(?::?\d\d)?|\(?\b(?:[ECMP][SD]?T|UTC|GMT|Eastern|Central|Mountain|Pacific)\b\)?)$/i;
const RANGE_MARK = / ?(?:[-–—]|\bto\b|\buntil\b) ?/i;
const HOLDS_DATE =
  /\d{4}\b.*\d|\d[-/.]\d\d?[-/.]\d\d|\d\/\d|\b(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)/i;

/** Splits a cell that may hold a date, a time or both. `expected` says what a lone value is. */
export function splitDateAndTime(cell, expected) {
  const text = cell.normalize('NFKC');
  const serial = /^([4-6]\d{4})([.,]\d+)$/.exec(text);
  if (serial) return { date: serial[1], time: `0${serial[2].padEnd(4, '0')}` };

  const gap = TIME_AFTER_DATE.exec(text);
  const date = gap ? text.slice(0, gap.index) : '';
  if (!HOLDS_DATE.test(date)) return { date: '', time: '', [expected]: text };

  const time = text.slice(gap.index + gap[0].length);
  return {
    // Spreadsheets put their day zero in front of a bare time.
    date: /\b(?:1899|190[04]|1970)\b/.test(date) ? '' : date,
    // With seconds, the "-06:00" of an ISO time cannot be taken for the end of a range.
    time: /^t$/i.test(gap[0]) ? time.replace(/^\d\d:\d\d(?=-)/, '$&:00') : time,
  };
}

/** "5:30-7 PM CT" has a start, an end and the name of a zone; most cells have only the first. */
export function splitTimes(text) {
  const zone = ZONE_AFTER_TIME.exec(text);
  const times = (zone ? text.slice(0, zone.index) : text).trim().split(RANGE_MARK);
  const zoneName = zone?.[0].replace(/[()]/g, '') ?? '';
  if (times.length !== 2 || times.includes('')) return { from: times.join('-'), to: '', zoneName };
  return { from: shareHalfOfDay(...times), to: times[1], zoneName };
}

/** In "5:30-7 PM" the PM covers both; in "11-1 PM" it cannot. */
function shareHalfOfDay(from, to) {
  const [start, end] = [parseClock(from), parseClock(to)];
  if (!start?.couldBeEither || !end?.half) return from;
  const sameHalf = parseClock(`${from}${end.half}`);
  return `${from} ${end.half === 'p' && sameHalf.ms < end.ms ? 'PM' : 'AM'}`;
}

export function parseClock(text) {
  if (DAY_FRACTION.test(text)) {
    return { ms: Math.round((text.replace(',', '.') * DAY) / MINUTE) * MINUTE };
  }
  const named = text.replace(/^(?:12(?::00)? ?)?(noon|midday|midnight)$/i, (_, name) => {
    return NAMED_TIMES[name.toLowerCase()];
  });
  const match = CLOCK.exec(named);
  if (!match) return null;

  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]?.toLowerCase()];
  // "17:30 PM" says the same thing twice; "17:30 AM" and "0:30 PM" contradict themselves.
  if ((half === 'a' && hour > 12) || (half === 'p' && hour === 0) || (half && hour > 23))
    return null;
  const ms = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * HOUR + minute * MINUTE;
  const couldBeEither = !half && hour >= 1 && hour <= 12 && !match[1].startsWith('0');
  return ms <= DAY ? { ms, half, couldBeEither } : null;
}

function unclearHalf(text) {
  return new RowProblem(`${quote(text)} could be morning or afternoon. Add AM or PM.`);
}

/** Milliseconds since midnight. */
export function readClock(text) {
  const clock = parseClock(text);
  if (!clock) throw new RowProblem(`${quote(text)} is not a time. Write it like 5:30 PM or 17:30.`);
  if (clock.couldBeEither && clock.ms < 8 * HOUR) throw unclearHalf(text);
  return clock.ms;
}

/** "8:00" to "9:30 PM" is more likely an evening than thirteen hours. */
export function assertSameHalfIsMeant(startText, endText) {
  const [start, end] = [parseClock(startText), parseClock(endText)];
  if (start.couldBeEither && end.half && end.ms - start.ms > 12 * HOUR)
    throw unclearHalf(startText);
}

/** A length such as 1:15, 90, 1.5 h or 1 hr 30 min. The heading may give a bare number's unit. */
export function readLength(text, heading) {
  const ms = readIsoDuration(text) ?? parseLength(text.replace(',', '.'), heading);
  if (ms === null || ms > DAY) {
    throw new RowProblem(`${quote(text)} is not a length of up to a day. Write it like 1:30.`);
  }
  return Math.round(ms / MINUTE) * MINUTE;
}

export function parseLength(text, heading) {
  if (/^\d*\.?\d+$/.test(text)) {
    if (/\bmin/i.test(heading.replaceAll('_', ' ')) || /minutes/i.test(heading))
      return text * MINUTE;
    // 1.30 could be an hour and a half, or 1.3 hours; 0.0625 is a spreadsheet's part of a day.
    if (/\.(?:15|30|45)$/.test(text)) return null;
    if (/^0\.(?:0\d\d|[0-2]\d{3,}|125)/.test(text)) return text * DAY;
    return text * (/hour|hrs/i.test(heading) || text < 10 ? HOUR : MINUTE);
  }
  const match =
    /^(\d+):([0-5]\d)(?::00)?$/.exec(text) ??
    /^(?:(\d*\.?\d+) ?h(?:ou)?r?s?\.?)? ?(?:(\d+) ?(?:m|mins?|minutes?)?\.?)?$/i.exec(text);
  return match && (match[1] ?? 0) * HOUR + (match[2] ?? 0) * MINUTE;
}
