import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isUsableFix } from '@family/common/arrivals';
import { distanceM } from '@family/common/geo';
import { MINUTE, SECOND } from '@family/common/time';

// A day is read from samples, each `{ lat, lng, accuracyM, from, until }`. One sample stands for
// half a minute of fixes, which outvotes a stray fix and bounds the work at 2,880 samples a day.

const SAMPLE_MS = 30 * SECOND;
const SAMPLES_PER_TURN = 500;
const SAME_SPOT_M = 100;
const TOP_SPEED_MPS = 70;
/** After a silence this long, the next sample may be anywhere. */
export const LONGEST_HOP_MS = 10 * MINUTE;

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];
export const accuracyOf = (fix) => fix.accuracyM ?? 0;

/** The fix in the middle of these. It is a real fix, where an average could lie between two spots. */
export function middleOf(fixes) {
  const centre = {
    lat: median(fixes.map(({ lat }) => lat)),
    lng: median(fixes.map(({ lng }) => lng)),
  };
  const distances = fixes.map((fix) => distanceM(fix, centre));
  return fixes[distances.indexOf(distances.reduce((least, next) => Math.min(least, next)))];
}

function toSample(fixes) {
  // A phone that states no accuracy for some of its fixes is guessing those from the network.
  const measured = fixes.filter((fix) => fix.accuracyM > 0);
  const { lat, lng, accuracyM } = middleOf(measured.length > 0 ? measured : fixes);
  const nearby = fixes.filter((fix) => distanceM(fix, { lat, lng }) <= SAME_SPOT_M);
  return { lat, lng, accuracyM, from: nearby[0].recordedAt, until: nearby.at(-1).recordedAt };
}

function canFollow(earlier, later) {
  const elapsedMs = later.from - earlier.until;
  const reachM = (TOP_SPEED_MPS * elapsedMs) / SECOND + 2 * SAME_SPOT_M;
  const slackM = accuracyOf(earlier) + accuracyOf(later);
  return distanceM(earlier, later) <= reachM + slackM;
}

/** The most samples that one traveller could have made, which leaves out impossible jumps. */
function longestPossibleChain(samples) {
  const longer = (a, b) => (b.length >= a.length ? b : a);
  const chains = [];
  let longestEarlier = { length: 0 };
  let firstRecent = 0;
  for (const sample of samples) {
    while (sample.from - chains[firstRecent]?.sample.until > LONGEST_HOP_MS) {
      longestEarlier = longer(longestEarlier, chains[firstRecent++]);
    }
    const before = chains
      .slice(firstRecent)
      .filter((chain) => canFollow(chain.sample, sample))
      .reduce(longer, longestEarlier);
    chains.push({ sample, before, length: before.length + 1 });
  }
  const kept = [];
  for (let chain = chains.reduce(longer, { length: 0 }); chain.sample; chain = chain.before) {
    kept.push(chain.sample);
  }
  return kept.reverse();
}

/** The samples that can be believed, from points in order of time. */
export async function sampleDay(points) {
  const slots = new Map();
  for (const point of points.filter(isUsableFix)) {
    const slot = Math.floor(point.recordedAt / SAMPLE_MS);
    if (!slots.has(slot)) slots.set(slot, []);
    slots.get(slot).push(point);
  }
  const samples = [];
  for (const fixes of slots.values()) {
    if (samples.push(toSample(fixes)) % SAMPLES_PER_TURN === 0) await letOthersRun();
  }
  return longestPossibleChain(samples);
}
