// Unicode does not split these into a plain letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

// The spellings joined by a slash mean the same, and the first one stands for them all.
const DIRECTIONS =
  'n/no/north s/so/south e/east w/west ne/northeast nw/northwest se/southeast sw/southwest';
const STREET_TYPES = `st/street/saint ave/av/avenue rd/road dr/drive/doctor ln/lane ct/court
  blvd/boulevard hwy/highway pkwy/pky/parkway pl/place cir/circle ter/terr/terrace trl/trail
  sq/square way/wy aly/alley rte/rt/route expy/expressway tpke/turnpike`;
const SMALL_WORDS = 'mt/mount ft/fort st/sankt strasse/str jr/junior the of and at in';
const OTHER_SPELLINGS = `1st/first 2nd/second 3rd/third 4th/fourth 5th/fifth 6th/sixth 7th/seventh
  8th/eighth 9th/ninth 10th/tenth center/centre/ctr heights/hts field/fld park/pk school/sch
  recreation/rec`;

// These say what sort of place it is, and not which one.
const INSTITUTIONS = 'school elementary middle high academy church library'.split(' ');
const VENUE_WORDS = new Set([
  ...INSTITUTIONS,
  ...`home away field fields pitch diamond rink gym pool stadium arena park center complex main lot
  parking gate door upper lower recreation community sports soccer athletic`.split(/\s+/),
]);

const groupsIn = (...lists) =>
  lists
    .join(' ')
    .split(/\s+/)
    .map((group) => group.split('/'));
const STANDARD_FORMS = new Map(
  groupsIn(DIRECTIONS, STREET_TYPES, SMALL_WORDS, OTHER_SPELLINGS).flatMap((spellings) =>
    spellings.map((spelling) => [spelling, spellings[0]]),
  ),
);
const STREET_TYPE_WORDS = new Set(groupsIn(STREET_TYPES).flat());
const COMMON_WORDS = new Set(groupsIn(DIRECTIONS, STREET_TYPES, SMALL_WORDS).flat());

/** The words and numbers of a text, in lower case and without accents: "Städtle 5a" → stadtle 5a. */
export function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/\p{L}+|\p{N}+(?:(?:st|nd|rd|th|\p{L})(?!\p{L}))?/gu) ?? [];
}

/** One spelling for a word and its abbreviations. "Staedtle" is "Städtle" on a plain keyboard. */
export function standardForm(word) {
  return STANDARD_FORMS.get(word) ?? word.replace(/(?<=[aou])e(?=..)/g, '');
}

/** The same text for every way of writing a name, such as "N. Main St" and "North Main Street". */
export function nameKey(words) {
  return words.map(standardForm).join(' ');
}

/** The same text for every way of writing a house number, such as "5a" and "5 A". */
export function numberKey(words) {
  return words.join(' ').replace(/ (?=\p{L}$)/u, '');
}

export function isNumber(word) {
  return /^\d+\p{L}?$/u.test(word);
}

export function isStreetType(word) {
  return STREET_TYPE_WORDS.has(word);
}

export function isInstitution(word) {
  return INSTITUTIONS.includes(word);
}

export function isVenueWord(word) {
  return VENUE_WORDS.has(word);
}

/** Whether a word says which place is meant, as "Lincoln" does and "School" or "Street" do not. */
export function isTelling(word) {
  return !isCommon(word) && !isVenueWord(word);
}

/** Whether a word is in so many names, as "Street" is, that it cannot pick one out alone. */
export function isCommon(word) {
  return COMMON_WORDS.has(word) || isNumber(word);
}
