import Papa from 'papaparse';
import { FileProblem, assertWithinLimit } from '../problems.js';
import { tidy } from '../text.js';
import { findColumns } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADINGS = 100;
const MAX_COLUMNS = 500;
const MAX_CELL_LENGTH = 1000;
const LOOKS_TIMED = /\d:\d\d|\d ?[ap]m\b|^\W*(?:\w+\W+)?\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}\W*$/i;

const HAS_DATE = /\d[-/.]\d\d?[-/.]\d|\b20\d\d\b/;

const NO_HEADINGS =
  'This is neither a calendar nor a table with headings. ' +
  'A CSV file needs a row that names its columns: date, start, end, location and title.';
const TOO_WIDE = 'It has more cells than there are headings. Put text with a comma in quotes.';

/** The rows under the headings, numbered as a spreadsheet shows them, each with its columns. */
export function findRows(text) {
  const delimiter = findDelimiter(text);
  const rows = [];
  let headings = null;
  eachRow(text, delimiter, 0, ({ row, rawCells, cells }) => {
    // Files joined end to end bring their headings along, perhaps in another order.
    const columns = headings && isDated(cells, headings.columns) ? null : findColumns(cells);
    if (columns) headings = { columns, width: cells.length };
    if (columns || !headings || isBlankOrCaption(cells, headings.columns)) return;

    const fault = spillsOver(rawCells, headings) ? TOO_WIDE : null;
    rows.push({ row, rawCells, cells, columns: headings.columns, fault });
    assertWithinLimit(rows.length);
  });
  if (!headings) throw new FileProblem(NO_HEADINGS);
  if (rows.length === 0) throw new FileProblem('This file has headings, but no rows under them.');
  return rows;
}

/** "Game Day" and "Home" could both be headings, but not in a row that has a date. */
function isDated(cells, { date, start }) {
  return /\b\d/.test(cells[(date ?? start).index]);
}

/** Picks the delimiter that finds the most headings, since commas in addresses mislead a count. */
function findDelimiter(text) {
  let best = { delimiter: null, count: 0 };
  for (const delimiter of DELIMITERS) {
    eachRow(text, delimiter, ROWS_ABOVE_HEADINGS, ({ cells }) => {
      const count = Object.keys(findColumns(cells) ?? {}).length;
      if (count > best.count) best = { delimiter, count };
    });
  }
  if (!best.delimiter) throw new FileProblem(NO_HEADINGS);
  return best.delimiter;
}

function eachRow(text, delimiter, maxRows, visit) {
  let row = 0;
  Papa.parse(mendQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRows,
    step({ data: rawCells }) {
      row += 1;
      if (rawCells.every((cell) => cell === '')) return;
      visit({ row, rawCells, cells: rawCells.slice(0, MAX_COLUMNS).map(toValue) });
    },
  });
}

/**
 * Typed files have spaces around quoted cells, and cells that only begin with a quotation mark.
 * The parser would split the first kind, and let the second swallow the rows after it.
 */
function mendQuotes(text, delimiter) {
  const quoted = `("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`;
  const cell = new RegExp(`(^|[${delimiter}]) *(?:${quoted}|("[^${delimiter}\\n]*))`, 'gm');
  return text.replace(cell, (_, before, whole, stray) => {
    return before + (whole ?? `"${stray.replaceAll('"', '""')}"`);
  });
}

/** Spreadsheets keep a value as text by writing ="09:00" or '09:00. */
function toValue(cell) {
  return tidy(cell.slice(0, MAX_CELL_LENGTH).toWellFormed()).replace(/^="(.*)"$|^'(\d.*)$/, '$1$2');
}

/** A caption is a row of totals, or a lone cell such as "April" with no date or time in it. */
function isBlankOrCaption(cells, columns) {
  const filled = cells.filter((cell) => /[^-=_*\s]/.test(cell));
  if (/^(?:grand |sub)?totals?\b/i.test(filled[0]) && !cells.some((cell) => HAS_DATE.test(cell))) {
    return true;
  }
  if (filled.length !== 1) return filled.length === 0;
  const isTitle = cells.length > 1 && cells[columns.title?.index] === filled[0];
  return !isTitle && !LOOKS_TIMED.test(filled[0]);
}

/** An unquoted ", " pushes every later cell into the wrong column. */
function spillsOver(rawCells, { width }) {
  if (rawCells.length <= width) return false;
  const padded = rawCells.slice(1, width).filter((cell) => /^ +\S/.test(cell));
  const unpadded = rawCells.slice(1, width).filter((cell) => /^\S/.test(cell));
  const spilled = rawCells.slice(width).some((cell) => cell.trim() !== '');
  return spilled || (padded.length > 0 && unpadded.length > padded.length);
}
