import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { FileProblem } from './problems.js';
import { sortEntries } from './sortEntries.js';

const SAVE_AS_CSV = 'Save it as CSV, and import that file.';
const EXPORT_IT = 'Export the schedule from the team’s app as an ICS or CSV file.';
const OTHER_KINDS = [
  [/^PK\x03\x04/, `This is an Excel or Numbers workbook, or a zip file. ${SAVE_AS_CSV}`],
  [/^ÐÏ\x11à/, `This is an Excel workbook or another Office file. ${SAVE_AS_CSV}`],
  [/^%PDF/, `This is a PDF. ${EXPORT_IT}`],
  [/^(?:‰PNG|ÿØÿ|GIF8|.{4}ftyp)/s, `This is a picture. ${EXPORT_IT}`],
  [/^\s*<(?:!|\?xml|html|head|body|meta|table|div)/i, `This is a web page. ${EXPORT_IT}`],
  [/^\{\\rtf/, 'This is a rich text document. Save it as plain text, and import that file.'],
  [/^\s*$/, `This file is empty. ${EXPORT_IT}`],
];

/**
 * Reads an ICS or CSV file. `options` has the carpool's `timeZone`, `now`, and optionally
 * `lengthMin`, `dayOrder` and `year`, for a file that leaves those open.
 * Rejects with a FileProblem when nothing can be read.
 */
export async function readSchedule(bytes, options) {
  const text = decode(rejoinFoldedCharacters(bytes)).replace(/\r\n?/g, '\n');
  const otherKind = OTHER_KINDS.find(([signature]) => signature.test(text));
  if (otherKind) throw new FileProblem(otherKind[1]);

  // Loading a format's libraries takes longer than reading a season, so only one set is loaded.
  const source = /^[ \t\ufeff]*BEGIN:V(?:CALENDAR|EVENT)[ \t]*$/im.test(text) ? 'ics' : 'csv';
  const {
    entries,
    dayOrder = null,
    year = null,
    needsYear = false,
  } = source === 'ics'
    ? (await import('./ics/readCalendar.js')).readCalendar(text, options)
    : (await import('./csv/readTable.js')).readTable(text, options);
  return { source, dayOrder, year, needsYear, ...sortEntries(entries, options) };
}

function decode(bytes) {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** Calendar feeds fold lines at 75 bytes, and some do it inside a character (RFC 5545, 3.1). */
function rejoinFoldedCharacters(bytes) {
  const folded = Buffer.from(bytes).toString('latin1');
  return Buffer.from(folded.replace(/(?<=[\x80-\xff])\r?\n[ \t](?=[\x80-\xbf])/g, ''), 'latin1');
}
