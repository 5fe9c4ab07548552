import { distanceM } from '@family/common/geo';
import { MINUTE, SECOND } from '@family/common/time';
import { groupBy } from '../base/groupBy.js';
import { accuracyOf, middleOf } from './daySamples.js';

const SHORTEST_STAY_MS = 5 * MINUTE;
const SLOWEST_WALK_MPS = 0.25;
const STAY_RADIUS_M = { least: 50, most: 175 };
/** Indoors a phone flips to a nearby spot for a fix or three, and claims good accuracy for it. */
const FLIP = { samples: 3, reachM: 400 };

/** A phone's real error is often twice the accuracy that it states. */
const radiusOf = (spot) => Math.min(STAY_RADIUS_M.least + 2 * accuracyOf(spot), STAY_RADIUS_M.most);

export function isSameSpot(a, b) {
  if (a.place && a.place === b.place) return true;
  return distanceM(a, b) <= Math.max(radiusOf(a), radiusOf(b));
}

/** The samples from `start` on that keep to one spot, without the flips among them. */
function gatherAt(samples, start) {
  const gathered = [samples[start]];
  const centre = { ...samples[start] };
  for (let index = start + 1, flips = 0; index < samples.length; index++) {
    const sample = samples[index];
    if (isSameSpot(centre, sample)) {
      flips = 0;
      gathered.push(sample);
      centre.lat += (sample.lat - centre.lat) / gathered.length;
      centre.lng += (sample.lng - centre.lng) / gathered.length;
      centre.place = sample.place;
    } else if (++flips > FLIP.samples || distanceM(centre, sample) > FLIP.reachM) {
      break;
    }
  }
  return gathered;
}

/** A slow walk also keeps to one spot for minutes, but it ends well away from where it began. */
function isPassingThrough(samples) {
  if (samples.length < 3) return false;
  const third = Math.floor(samples.length / 3);
  const [early, late] = [middleOf(samples.slice(0, third)), middleOf(samples.slice(-third))];
  const metres = distanceM(early, late);
  return (
    metres > STAY_RADIUS_M.least && (metres * SECOND) / (late.from - early.from) > SLOWEST_WALK_MPS
  );
}

/** A stay is at a place when half of its samples are, and is then timed by those alone. */
export function toStay(samples) {
  const [place = null, inside = samples] =
    [...groupBy(samples, 'place')].find(
      ([key, group]) => key && 2 * group.length >= samples.length,
    ) ?? [];
  const { lat, lng, accuracyM } = middleOf(inside);
  return {
    kind: 'stay',
    lat,
    lng,
    accuracyM,
    place,
    from: inside[0].from,
    until: inside.at(-1).until,
  };
}

/** The stays in a run of samples that has no long silence in it. */
export function findStays(samples) {
  const stays = [];
  for (let start = 0; start < samples.length;) {
    const gathered = gatherAt(samples, start);
    const end = samples.indexOf(gathered.at(-1), start) + 1;
    const stay = toStay(gathered);
    // A resting phone falls silent once it has arrived, so a place beside a silence always counts.
    const isBesideSilence = start === 0 || end === samples.length;
    const isLong = stay.until - stay.from >= SHORTEST_STAY_MS;
    if (stay.place ? isLong || isBesideSilence : isLong && !isPassingThrough(gathered))
      stays.push(stay);
    start = end;
  }
  return stays;
}
