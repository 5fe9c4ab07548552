import { distanceM } from '@family/common/geo';
import { KIND } from '../kinds.js';
import { isCommon, nameKey, wordsOf } from '../words.js';
import { candidateNames, metresToClosest, typedAreas } from './candidates.js';
import { matchesOf, WORD_POINTS } from './matching.js';

// A town that stands alone outweighs any name found outside it. One that may be part of a name
// counts for less than the same word would in that name.
const LONE_AREA_POINTS = 30;
const LOOSE_AREA_SHARE = 0.5;
// An address that states the typed town is in it up to this distance. Many state none, so any
// other is probably in it within the town's radius, and possibly within twice that.
const STATED_AREA_M = 60_000;
const UNSTATED_AREA_COST = 0.5;
const OTHER_AREA_COST = 4.5;
const SAME_VENUE_M = 15_000;

/** Grows from about 1 at 2 km to 6 at 100 km, so distance never outweighs a telling word. */
function costOfDistance(metres) {
  return 1.2 * Math.log2(1 + metres / 3000);
}

/** Everything that the typed `words` may mean, best first. `near` lists the caller's own points. */
export function rankMatches(store, { words, near, checkDeadline }) {
  const areas = typedAreas(store, words, near);
  const named = candidateNames(store, { words, areas, near, checkDeadline })
    .flatMap((row) => matchesOf(store, row, words))
    .map((match) => located(match, areas, near));
  const ranked = [...areas.map(areaMatch), ...named];
  ranked.sort((a, b) => b.points - b.cost - (a.points - a.cost) || a.place.kind - b.place.kind);
  return withMostExactFirst(ranked);
}

/** The town or postcode itself, for when nothing in it fits the other words. */
function areaMatch({ name, lat, lng, words, standsAlone, isPostcode, awayM }) {
  const share = isPostcode && !standsAlone ? LOOSE_AREA_SHARE : 1;
  return {
    place: { kind: KIND.town, name, lat, lng },
    name: { used: words, untyped: [] },
    used: words,
    areas: [],
    points: WORD_POINTS * words.length * share + (standsAlone ? LONE_AREA_POINTS : 0),
    cost: costOfDistance(awayM),
  };
}

/** Adds the typed `areas` that a match lies in, and the `cost` of how far away it is. */
function located(match, areas, near) {
  const fits = areas.map((area) => fitOf(match.place, area)).filter(Boolean);
  const used = [...match.used];
  const within = [];
  for (const fit of fits.sort((a, b) => b.points - b.cost - (a.points - a.cost))) {
    if (fit.words.some((word) => used.includes(word)) || isItsHouseNumber(fit, match)) continue;
    used.push(...fit.words);
    within.push(fit);
  }
  const bonus = within.some(({ standsAlone }) => standsAlone) ? LONE_AREA_POINTS : 0;
  return {
    ...match,
    used,
    areas: within,
    points: within.reduce((sum, fit) => sum + fit.points, match.points + bonus),
    cost: within[0]?.cost ?? costOfDistance(metresToClosest(near, match.place)),
  };
}

/** In "21224 Main St" the number is a house's, even where it is also a postcode. */
function isItsHouseNumber({ isPostcode, words }, { place, name }) {
  return isPostcode && place.kind === KIND.street && words.at(-1).at + 1 === name.used[0].at;
}

function fitOf(place, area) {
  const fromCentreM = distanceM(place, area);
  if (fromCentreM > STATED_AREA_M) return null;
  const stated = area.isPostcode ? place.postcode : place.city;
  const isOwn = nameKey(wordsOf(stated || place.town)) === area.key;
  if (!isOwn && fromCentreM > 2 * area.radiusM) return null;
  // Where the map marks no town, another stated name is as likely one of the typed town's quarters.
  const isElsewhere = (area.isPostcode || place.town) && (stated || fromCentreM > area.radiusM);
  const doubt = isElsewhere ? OTHER_AREA_COST : UNSTATED_AREA_COST;
  const wordPoints = WORD_POINTS * area.words.length * (area.standsAlone ? 1 : LOOSE_AREA_SHARE);
  return {
    ...area,
    isOwn,
    fromCentreM,
    points: wordPoints - (isOwn ? 0 : doubt),
    // Between two towns of one name, the one nearer to the caller wins.
    cost: costOfDistance(fromCentreM) * (isOwn ? 0.1 : 1) + costOfDistance(area.awayM) * 0.3,
  };
}

/**
 * "Riverside Park, 200 Oak Ave" names one venue twice. The house says most exactly where to go.
 * If the map lacks that house, the park still says more than the whole street does.
 */
function withMostExactFirst(ranked) {
  const [best] = ranked;
  const isMoreExact = ({ place, name }) =>
    place.kind === KIND.house
      ? name.untyped.length === 0 || (name.used.length > 1 && name.untyped.every(isCommon))
      : place.kind === KIND.spot && best.place.kind === KIND.street && name.used.length > 1;
  const exact = ranked.find(
    (match) =>
      isMoreExact(match) &&
      best.place.kind !== KIND.town &&
      match.areas.length >= best.areas.length &&
      match.cost - best.cost < costOfDistance(SAME_VENUE_M) &&
      best.name.used.every((word) => !match.used.includes(word)) &&
      match.used.some((word) => !best.used.includes(word)),
  );
  return exact ? [exact, ...ranked.filter((match) => match !== exact)] : ranked;
}
