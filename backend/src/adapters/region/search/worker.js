import Database from 'better-sqlite3';
import { Piscina } from 'piscina';
import { wordsOf } from '../words.js';

const MAX_RESULTS = 6;
const MAX_WORDS = 12;
// Only those that are not simply the start of the full word, as "Ave" and "Str" are.
const ABBREVIATIONS = new Map(
  Object.entries({
    blvd: 'boulevard',
    ct: 'court',
    hwy: 'highway',
    ln: 'lane',
    mt: 'mount',
    pkwy: 'parkway',
    rd: 'road',
    st: 'saint',
  }),
);

const db = new Database(Piscina.workerData.file, { readonly: true });
const bestMatches = db.prepare(`
  select name, street, number, town, lat, lng
  from entryWords join entries on entries.id = entryWords.rowid
  where entryWords match @match and (number = '' or not @lostNumber)
  order by
    (instr(@typed, ' ' || numberWords || ' ') > 0) * length(numberWords) desc,
    (instr(@typed, ' ' || titleWords || ' ') > 0) * length(titleWords) desc,
    name <> '' and @hasNumber,
    instr(@typed, ' ' || townWords || ' ') > 0 desc,
    kind,
    bm25(entryWords, 4, 1)
  limit ${MAX_RESULTS}`);

/** Runs on the address search's own thread. */
export default function searchAddresses(text) {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const isNumberLast = words.findIndex(isNumber) > 0;
  for (const attempt of attemptsFor(words)) {
    const hasNumber = attempt.some(isNumber);
    const rows = bestMatches.all({
      match: matchExpression(attempt),
      typed: ` ${attempt.join(' ')} `,
      hasNumber: Number(hasNumber),
      // For a house that is not on the map, offer its street and never another house.
      lostNumber: Number(!hasNumber && words.some(isNumber)),
    });
    if (rows.length > 0) {
      return rows.map((row) => ({ label: labelOf(row, isNumberLast), lat: row.lat, lng: row.lng }));
    }
  }
  return [];
}

function isNumber(word) {
  return /^\d/.test(word);
}

/**
 * People type more than the map knows: a postcode, a state, a house that nobody has mapped.
 * So try all the words, then without later numbers, then without any, then the same with fewer words.
 */
function* attemptsFor(words) {
  const houseNumberAt = words.findIndex(isNumber);
  for (let count = words.length; count > 0; count -= 1) {
    const kept = words.slice(0, count);
    const names = kept.filter((word) => !isNumber(word));
    if (names.length === 0) return;
    yield kept;
    if (kept.length - names.length > 1) {
      yield kept.filter((word, at) => !isNumber(word) || at === houseNumberAt);
    }
    if (kept.length > names.length) yield names;
  }
}

/** Words hold only letters or digits and are quoted, so nothing typed is read as FTS5 syntax. */
function matchExpression(words) {
  const terms = words.map((word) => {
    if (isNumber(word)) return `"${word}"`;
    return ABBREVIATIONS.has(word) ? `("${word}"* OR "${ABBREVIATIONS.get(word)}")` : `"${word}"*`;
  });
  return terms.join(' AND ');
}

/** The house number goes on the side where it was typed, since countries differ. */
function labelOf({ name, street, number, town }, isNumberLast) {
  const address = isNumberLast ? `${street} ${number}` : `${number} ${street}`;
  return [name, address.trim(), town].filter(Boolean).join(', ');
}
