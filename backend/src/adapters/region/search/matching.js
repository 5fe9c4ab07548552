import { KIND } from '../kinds.js';
import { isCommon, isTelling, isVenueWord, numberKey, standardForm, wordsOf } from '../words.js';

// These are the points for each typed word that a match accounts for.
export const WORD_POINTS = 10;
const VENUE_WORD_POINTS = 8.5;
const COMMON_WORD_POINTS = 4;
// A word that is only cut short or plural, such as "Elem" or "Leo's", earns this share of them.
const LOOSE_WORD_SHARE = 0.7;
// "Lincoln Middle School" hardly means any other middle school, which keeps only this share.
const OTHER_VENUE_SHARE = 0.4;
// A number beside a street's name earns the first of these, and a house on the map the second too.
const NUMBERED_STREET_POINTS = 2;
const HOUSE_POINTS = 4;
// Leaving out the "School" of a name costs this much, and leaving out a telling word twice as much.
const UNTYPED_WORD_COST = 0.7;
const LONGEST_NUMBER = 3;
// A small number after one of these words is not a house number.
const NUMBERED_THINGS = ['field', 'pitch', 'diamond', 'rink', 'gym', 'gate', 'door', 'lot'];

/**
 * The ways in which a town, street or spot fits the typed words. Each has the `place` to offer,
 * the `name` as it was matched, all the words `used`, and their `points`.
 */
export function matchesOf(store, row, words) {
  const name = matchName(row.name, words);
  if (!name) return [];
  const match = { place: row, name, used: name.used, points: name.points };
  if (row.kind === KIND.street) return withHouses(store, match, words);
  return [row.street ? withOwnAddress(match, words) : match];
}

/** Finds the run of typed words that best fits a name, or gives null if none says enough. */
function matchName(text, words) {
  const nameWords = wordsOf(text);
  let best = null;
  for (let start = 0; start < words.length; start += 1) {
    const run = matchRun(nameWords, words.slice(start));
    if (namesAnotherVenue(run, words[start - 1])) run.points *= OTHER_VENUE_SHARE;
    // "Fort Ave" has only common words, but is most of "East Fort Avenue".
    const saysEnough =
      run.isUncommon || run.used.length === words.length || isMostOfACommonName(run);
    // In "Oak Park, 200 Oak" the street is the second Oak.
    const beatsBest = !best || run.points + (words[start - 1]?.isNumber ? 0.1 : 0) > best.points;
    if (run.used.length > 0 && saysEnough && beatsBest) best = run;
  }
  return best;
}

function namesAnotherVenue({ used }, wordBefore) {
  const isOnlyItsSort = used.length > 0 && !used.some(({ standard }) => isTelling(standard));
  return isOnlyItsSort && wordBefore?.part === used[0].part && isTelling(wordBefore.standard);
}

function isMostOfACommonName({ used, untyped }) {
  return used.length > untyped.length && untyped.every(isCommon);
}

function matchRun(nameWords, words) {
  const run = { used: [], untyped: [...nameWords], points: 0, isUncommon: false };
  for (const word of words) {
    if (word.isAside || word.part !== words[0].part) break;
    const wholeAt = run.untyped.findIndex((other) => standardForm(other) === word.standard);
    const fitsLoosely = (other) =>
      other === word.singular || (word.mayBeCutShort && other.startsWith(word.text));
    const at = wholeAt < 0 ? run.untyped.findIndex(fitsLoosely) : wholeAt;
    if (at < 0) break;
    const [nameWord] = run.untyped.splice(at, 1);
    run.used.push(word);
    run.points += pointsFor(word) * (wholeAt < 0 ? LOOSE_WORD_SHARE : 1);
    run.isUncommon ||= !isCommon(nameWord);
  }
  const telling = run.untyped.filter(
    (other) => isTelling(other) && !words.some(({ text }) => text === other),
  );
  run.points -= UNTYPED_WORD_COST * Math.min(3, run.untyped.length + telling.length);
  return run;
}

function pointsFor(word) {
  if (word.isCommon) return COMMON_WORD_POINTS;
  return isVenueWord(word.standard) ? VENUE_WORD_POINTS : WORD_POINTS;
}

/** For a house that is not on the map, this offers its street and never another house. */
function withHouses(store, street, words) {
  const numbers = numbersBeside(street.name, words);
  const points = street.points + (numbers.length > 0 ? NUMBERED_STREET_POINTS : 0);
  for (const { key, used } of numbers) {
    const houses = store.houses(street.place.id, key).map((house) => ({
      ...street,
      place: { ...street.place, ...house, kind: KIND.house, name: '', street: street.place.name },
      used: [...street.used, ...used],
      points: points + HOUSE_POINTS,
      isNumberFirst: used[0].at < street.used[0].at,
    }));
    if (houses.length > 0) return houses;
  }
  return [{ ...street, points, isNumbered: numbers.length > 0 }];
}

/** A spot also accounts for its own street and number, when they are typed with its name. */
function withOwnAddress(spot, words) {
  const others = words.filter((word) => !spot.used.includes(word));
  const street = matchName(spot.place.street, others);
  if (!street?.untyped.every(isCommon)) return spot;
  const ownKey = numberKey(wordsOf(spot.place.number));
  const number = numbersBeside(street, words).find(({ key }) => key === ownKey);
  return {
    ...spot,
    used: [...spot.used, ...street.used, ...(number?.used ?? [])],
    points: spot.points + street.points + (number ? HOUSE_POINTS : 0),
  };
}

/** The house numbers that may be typed before or after a street's name, the likeliest first. */
function numbersBeside({ used }, words) {
  let start = used[0].at;
  // The "N" of "123 N Main St" may not be in the map's name for that street.
  if (words[start - 1]?.isCommon && !words[start - 1].isNumber) start -= 1;
  const end = used.at(-1).at + 1;
  const lengths = Array.from({ length: LONGEST_NUMBER }, (_, index) => LONGEST_NUMBER - index);
  const before = lengths.map((length) => words.slice(Math.max(0, start - length), start));
  const after = lengths.map((length) => words.slice(end, end + length));
  const spans = [...before, ...after].filter((span) => isHouseNumber(span, words, used[0].part));
  const numbers = spans.map((span) => ({
    key: numberKey(span.map(({ text }) => text)),
    used: span,
  }));
  // A flat such as 12B is at number 12, unless the map lists it by itself.
  const unlettered = numbers.map((number) => ({
    ...number,
    key: number.key.replace(/\p{L}$/u, ''),
  }));
  return [...numbers, ...unlettered.filter(({ key }, index) => key !== numbers[index].key)];
}

function isHouseNumber(span, words, streetPart) {
  if (!span[0]?.isNumber) return false;
  const { at, part } = span[0];
  const inPart = words.filter((word) => word.part === part);
  if (part !== streetPart && inPart.length > span.length) return false;
  const followsAThing =
    words[at - 1]?.part === part && NUMBERED_THINGS.includes(words[at - 1].standard);
  if (followsAThing && parseInt(span[0].text, 10) < 100) return false;
  return span.every(
    (word) => word.part === part && !word.isAside && (word.isNumber || word.text.length === 1),
  );
}
