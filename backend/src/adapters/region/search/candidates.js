import { distanceM } from '@family/common/geo';
import { nameKey } from '../words.js';

const LONGEST_RUN = 5;
const MAX_AREAS = 5;
const NEAREST_KEPT = 20;
// A search stops looking once it has weighed this many matches, which no real address needs.
const MAX_WEIGHED = 400_000;

/** Metres to the closest of `points`, or 0 if there are none. */
export function metresToClosest(points, target) {
  return points.length === 0 ? 0 : Math.min(...points.map((point) => distanceM(point, target)));
}

/**
 * The towns and postcodes that the query may name, the likeliest first. One that `standsAlone`
 * after a comma is surely meant as such, while the "Lincoln" of "Lincoln Elementary" may not be.
 */
export function typedAreas(store, words, near) {
  const areas = runsOf(words).flatMap((run) => {
    const others = words.filter((word) => !run.includes(word) && !word.isAside && !word.isNumber);
    const { part } = run[0];
    const standsAlone =
      others.length === 0 || (part > 0 && others.every((word) => word.part !== part));
    return store
      .areas(nameKey(run.map(({ text }) => text)))
      .map((area) => ({ ...area, words: run, standsAlone, awayM: metresToClosest(near, area) }));
  });
  return areas
    .sort((a, b) => b.standsAlone - a.standsAlone || a.awayM - b.awayM)
    .slice(0, MAX_AREAS);
}

/** For each run of typed words, finds the names that hold it nearest the caller and each area. */
export function candidateNames(store, { words, areas, near, checkDeadline }) {
  const centres = [near, ...areas.map((area) => [area])];
  const ids = new Set();
  let weighed = 0;
  for (const run of runsToLookUp(words)) {
    if (weighed > MAX_WEIGHED) break;
    checkDeadline();
    const matches = store.idsOfNamesWith(run);
    weighed += matches.length * centres.length;
    for (const points of centres) {
      for (const id of nearestIds(matches, store.positions, points)) ids.add(id);
    }
  }
  return [...ids].map(store.name);
}

/** Lists each different run once. Runs such as "N St" match the most and say the least, so come last. */
function runsToLookUp(words) {
  const runs = runsOf(words).filter(
    (run) => run.length > 1 || !run[0].isCommon || words.length === 1,
  );
  const termsOf = (run) =>
    new Set(run.map(({ text, mayBeCutShort }) => `${text} ${mayBeCutShort}`));
  const different = new Map(runs.map((run) => [[...termsOf(run)].sort().join(), run]));
  const isVague = (run) => run.every(({ isCommon }) => isCommon);
  return [...different.values()].sort((a, b) => isVague(a) - isVague(b));
}

/** Every short run of neighbouring words that crosses no comma and holds no aside. */
function runsOf(words) {
  return words
    .flatMap(({ at }) =>
      words.slice(at, at + LONGEST_RUN).map((last) => words.slice(at, last.at + 1)),
    )
    .filter((run) => run.every(({ part, isAside }) => part === run[0].part && !isAside));
}

function nearestIds(ids, positions, points) {
  if (points.length === 0 || ids.length <= NEAREST_KEPT) return ids.slice(0, NEAREST_KEPT);
  const squared = new Float64Array(ids.length).fill(Infinity);
  for (const { lat, lng } of points) {
    const narrowing = Math.cos((lat * Math.PI) / 180);
    ids.forEach((id, index) => {
      const north = positions[2 * id] - lat;
      const east = (positions[2 * id + 1] - lng) * narrowing;
      squared[index] = Math.min(squared[index], north * north + east * east);
    });
  }
  const farthestKept = squared.toSorted()[NEAREST_KEPT - 1];
  return ids.filter((id, index) => squared[index] <= farthestKept);
}
