import { existsSync } from 'node:fs';
import { distanceM } from '@family/common/geo';
import { Piscina } from 'piscina';
import { KIND } from '../kinds.js';
import { openShapeFile } from '../shapeFile.js';
import { middleOf } from './middle.js';
import { clearMatchAmong } from './clearMatch.js';
import { labelOfMatch, labelOfPosition } from './labels.js';
import { phrasesOf, readQuery } from './query.js';
import { rankMatches } from './ranking.js';
import { openStore } from './store.js';

// These functions run on the address search's own thread.

const MAX_RESULTS = 6;
// A match that is this far behind the best one has missed the typed town, or several words.
const MAX_POINTS_BEHIND = 15;
const SAME_SPOT_M = 400;
const SAME_STREET_M = 15_000;

let store;
let shapesIn;

/** This is the thread's first task, so a damaged file fails it and not the whole server. */
export function open() {
  const files = Piscina.workerData;
  store = openStore(files.search);
  shapesIn = existsSync(files.shapes) ? openShapeFile(files.shapes) : null;
  return middleOf(store);
}

export function search({ text, near, deadline }) {
  const words = readQuery(text);
  const ranked = rankMatches(store, { words, near, checkDeadline: checkerOf(deadline) });
  const results = [];
  for (const match of ranked) {
    if (results.length === MAX_RESULTS) break;
    if (ranked[0].points - match.points > MAX_POINTS_BEHIND) continue;
    const result = resultOf(match);
    const sameWithinM = match.place.kind === KIND.spot ? SAME_SPOT_M : SAME_STREET_M;
    const isSame = (other) =>
      other.label === result.label && distanceM(other, result) < sameWithinM;
    const ignored = phrasesOf(words.filter((word) => !match.used.includes(word)));
    if (!results.some(isSame)) results.push({ ...result, ignored });
  }
  return results;
}

export function clearMatch({ text, near, deadline }) {
  const words = readQuery(text);
  const ranked = rankMatches(store, { words, near, checkDeadline: checkerOf(deadline) });
  const match = clearMatchAmong(ranked, words, near);
  return match && resultOf(match);
}

export function describe({ points, deadline }) {
  const checkDeadline = checkerOf(deadline);
  return points.map((point) => {
    checkDeadline();
    return labelOfPosition({ store, shapesIn }, point);
  });
}

function resultOf(match) {
  return { label: labelOfMatch(store, match), lat: match.place.lat, lng: match.place.lng };
}

/** `deadline` is on the process's steady clock, which every thread shares. */
function checkerOf(deadline) {
  return () => {
    if (process.hrtime.bigint() > deadline) throw new RangeError('The lookup missed its deadline.');
  };
}
