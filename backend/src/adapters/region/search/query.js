import { isCommon, isNumber, standardForm, wordsOf } from '../words.js';

const MAX_WORDS = 24;
const SHORTEST_ABBREVIATION = 4;
const UNIT =
  /^(?:(?:apt|apartment|unit|suite|ste|room|rm|floor|bldg|building) (?:\d+.?|.)|\d+\p{L}\p{L} fl(?:oor)?)$/u;
const COUNTRIES = ['usa', 'united states', 'united states of america'];
const SCHOOL_INITIALS = new Map([
  ['hs', ['high', 'school']],
  ['ms', ['middle', 'school']],
  ['es', ['elementary', 'school']],
]);

/**
 * Splits what was typed into words. Each has its place `at` in the list, the number of its `part`
 * between commas, and the `chunk` between spaces that it came from. A word that `isAside`, such as
 * those of "Apt 4", is never looked up.
 */
export function readQuery(text) {
  const words = text
    .split(/[,;()\n@|]| [-–—/] /)
    .map(wordsOfPart)
    .filter((part) => part.length > 0)
    .flatMap((partWords, part) => partWords.map((word) => ({ ...word, part })))
    .slice(0, MAX_WORDS)
    .map((word, at) => ({ ...word, at }));
  return words.map((word) => ({
    ...word,
    standard: standardForm(word.text),
    isNumber: isNumber(word.text),
    isCommon: isCommon(word.text),
    isAside: isUnit(word, words) || isStateOrCountry(word, words),
    singular: word.text.replace(/(?<=\p{L}{3})s$/u, ''),
    mayBeCutShort: mayBeCutShort(word, words),
  }));
}

function wordsOfPart(part, partIndex) {
  return part
    .trim()
    .split(/\s+/)
    .flatMap((typed, index) => {
      const chunk = { typed };
      const initials = wordsOf(typed).join('');
      // After a comma or a house number, "MS" is a state.
      const isState = initials === 'ms' && (partIndex > 0 || /^\d/.test(part));
      const school = index > 0 && !isState && SCHOOL_INITIALS.get(initials);
      return (school || wordsOf(typed)).map((text) => ({ text, chunk }));
    });
}

/** The last word may be half typed, and an earlier one may be an abbreviation such as "Elem". */
function mayBeCutShort({ text, at }, words) {
  if (isNumber(text)) return false;
  return at === words.length - 1 || (text.length >= SHORTEST_ABBREVIATION && !isCommon(text));
}

function isUnit({ at, chunk }, words) {
  const startsUnit = (index) => UNIT.test(`${words[index]?.text} ${words[index + 1]?.text}`);
  return (at > 0 && chunk.typed.startsWith('#')) || startsUnit(at) || startsUnit(at - 1);
}

function isStateOrCountry({ text, at, part, chunk }, words) {
  const named = words.filter((word) => word.part === part && !isNumber(word.text));
  if (at === 0 || isNumber(text)) return false;
  if (COUNTRIES.includes(named.map((word) => word.text).join(' '))) return true;
  if (text.length !== 2 || named.at(-1).at !== at) return false;
  return (part > 0 && named.length === 1) || (/^[A-Z]{2}$/.test(chunk.typed) && !isCommon(text));
}

/** Some of the query's words as they were typed, with neighbours joined: ["Apt 4", "IL"]. */
export function phrasesOf(words) {
  const phrases = [];
  words.forEach((word, index) => {
    const last = words[index - 1];
    if (last?.at !== word.at - 1 || last.part !== word.part) phrases.push(new Set());
    phrases.at(-1).add(word.chunk);
  });
  return phrases.map((chunks) => [...chunks].map(({ typed }) => typed).join(' '));
}
