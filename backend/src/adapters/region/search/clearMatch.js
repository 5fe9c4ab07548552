import { distanceM } from '@family/common/geo';
import { KIND } from '../kinds.js';
import { isCommon, isInstitution, isTelling } from '../words.js';
import { metresToClosest } from './candidates.js';

// A team travels about this far, so two matches within it leave room for doubt.
const TRAVEL_M = 80_000;
const SAME_BUILDING_M = 20;
const SAME_HOUSE_M = 100;
const SAME_SPOT_M = 400;
const SURELY_IN_AREA_M = 5000;
const CLEAR_LEAD_POINTS = 3;

/** The best of the `ranked` matches if nothing casts doubt on it, and otherwise null. */
export function clearMatchAmong(ranked, words, near) {
  const isPlausible = (match) =>
    isExact(withItsStreet(match, ranked), words) && isInReach(match, near);
  // The best match may be a shop or a school at the very address that was typed.
  const best = ranked.find(
    (match) => distanceM(ranked[0].place, match.place) <= SAME_BUILDING_M && isPlausible(match),
  );
  if (!best) return null;
  const sameWithinM = best.place.kind === KIND.house ? SAME_HOUSE_M : SAME_SPOT_M;
  const isRival = (other) =>
    best.points - other.points < CLEAR_LEAD_POINTS &&
    other.name.used.some((word) => best.name.used.includes(word)) &&
    distanceM(best.place, other.place) > sameWithinM &&
    isPlausible(other);
  return ranked.some(isRival) ? null : best;
}

/** Schedules give a venue with its address, which the map often lacks. A street nearby will do. */
function withItsStreet(match, ranked) {
  if (match.place.kind !== KIND.spot) return match;
  const street = ranked.find(
    ({ place, name, isNumbered }) =>
      isNumbered &&
      name.used.every((word) => !match.name.used.includes(word)) &&
      distanceM(place, match.place) <= SURELY_IN_AREA_M,
  );
  return street ? { ...match, used: [...match.used, ...street.name.used] } : match;
}

function isInReach({ place, areas }, near) {
  if (areas.length === 0) return metresToClosest(near, place) <= TRAVEL_M;
  return areas.every(({ isOwn, fromCentreM }) => isOwn || fromCentreM <= SURELY_IN_AREA_M);
}

function isExact({ place, name, used, areas }, words) {
  const ignored = words.filter((word) => !used.includes(word) && !word.isAside);
  const [first, last] = [name.used[0], name.used.at(-1)];
  // An ignored word that touches the name changes it, as the "S" of "123 S Main St" does, or the
  // "School" of "Oak Park School".
  const changesName = ({ at, part, isNumber, standard }) =>
    part === first.part &&
    (at === first.at - 1 ||
      (at === last.at + 1 && !isNumber && (isCommon(standard) || isInstitution(standard))));
  if (ignored.some(changesName)) return false;

  // Any other telling word may name a town or a street that the region lacks. The exceptions are
  // the venue before a full address, and the state after a town.
  const telling = ignored.filter(
    ({ at, standard }) =>
      standard.length > 1 && isTelling(standard) && !areas.some((area) => area.words[0].at < at),
  );
  if (place.kind === KIND.house) {
    return name.untyped.every(isCommon) && telling.every(({ at }) => at < first.at);
  }
  return (
    place.kind === KIND.spot &&
    telling.length === 0 &&
    name.used.length > 1 &&
    !name.untyped.some(isTelling) &&
    name.used.some(({ standard }) => isTelling(standard))
  );
}
