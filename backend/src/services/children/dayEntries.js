import { setImmediate as letOthersRun } from 'node:timers/promises';
import { distanceM } from '@family/common/geo';
import { MINUTE } from '@family/common/time';
import { accuracyOf, LONGEST_HOP_MS, sampleDay } from './daySamples.js';
import { findStays, isSameSpot, toStay } from './dayStays.js';

/** Two samples on one spot do not show that the child stayed there for longer than this. */
const LONGEST_STILL_SILENCE_MS = 20 * MINUTE;
const SHORTEST_TRIP_M = 250;
const SHORTEST_STEP_M = 30;
const LEAST_METRES_PER_DEGREE = 110_000;
const MOST_PLACE_SLACK_M = 50;

function placeOf(sample, smallestFirst) {
  const slackM = Math.min(accuracyOf(sample), MOST_PLACE_SLACK_M);
  // The latitude alone rules most places out, at a fraction of the cost.
  const holds = (place) =>
    Math.abs(place.lat - sample.lat) * LEAST_METRES_PER_DEGREE <= place.radiusM + slackM &&
    distanceM(sample, place) <= place.radiusM + slackM;
  return smallestFirst.find(holds) ?? null;
}

function splitAtSilences(samples) {
  const runs = [];
  for (const [index, sample] of samples.entries()) {
    const last = samples[index - 1];
    const longestMs =
      last && (isSameSpot(last, sample) ? LONGEST_STILL_SILENCE_MS : LONGEST_HOP_MS);
    if (!last || sample.from - last.until > longestMs) runs.push([]);
    runs.at(-1).push(sample);
  }
  return runs;
}

/** A step that is shorter than its own error is left out, or jitter would add up to a distance. */
function toTrip(spots, from, until) {
  const steps = [spots[0]];
  let lengthM = 0;
  for (const spot of spots.slice(1)) {
    const stepM = distanceM(steps.at(-1), spot);
    if (stepM < Math.max(SHORTEST_STEP_M, accuracyOf(spot)) && spot !== spots.at(-1)) {
      steps.push({ ...steps.pop(), until: spot.until });
    } else {
      steps.push(spot);
      lengthM += stepM;
    }
  }
  return { kind: 'trip', from, until, distanceM: Math.round(lengthM), steps };
}

function goesSomewhere([first, ...others]) {
  const slackM = (spot) => accuracyOf(first) + accuracyOf(spot);
  return others.some((spot) => distanceM(first, spot) > SHORTEST_TRIP_M + slackM(spot));
}

/** What lies between two stays. At either end of a run, one of them is missing. */
function entriesBetween(before, samples, after) {
  const spots = [before, ...samples, after].filter(Boolean);
  const changesPlace = before && after && before.place !== after.place;
  if (changesPlace || goesSomewhere(spots)) {
    return [toTrip(spots, before?.until ?? samples[0].from, after?.from ?? samples.at(-1).until)];
  }
  if (before && after) return [];
  const neighbour = before ?? after;
  const elsewhere = samples.filter((sample) => !neighbour || !isSameSpot(neighbour, sample));
  return elsewhere.length > 0 ? [toStay(elsewhere)] : [];
}

/** Moving about a little, as on a playground, is one stay. */
function joinStays(entries) {
  const joined = [];
  for (const entry of entries) {
    const last = joined.at(-1);
    const areAlike = last?.kind === 'stay' && entry.kind === 'stay' && last.place === entry.place;
    if (areAlike && (last.place || distanceM(last, entry) <= SHORTEST_TRIP_M))
      last.until = entry.until;
    else joined.push({ ...entry });
  }
  return joined;
}

function entriesOfRun(samples) {
  const stays = findStays(samples);
  let next = 0;
  return [...stays, null].flatMap((after, index) => {
    const before = stays[index - 1];
    const between = [];
    for (; samples[next]?.from < (after?.from ?? Infinity); next++) {
      if (!before || samples[next].from > before.until) between.push(samples[next]);
    }
    return [...entriesBetween(before, between, after), after].filter(Boolean);
  });
}

/**
 * Reads points, in order of time, as entries of three kinds, each with `from` and `until`:
 *   stay   one spot, with its `place` or null. It may be as short as a single fix.
 *   trip   `distanceM`, and the `steps` that it is known to have passed through
 *   gap    a time of which nothing is known. `points` counts those that were no use.
 */
export async function readDay(points, places) {
  if (points.length === 0) return [];
  const smallestFirst = places.toSorted((a, b) => a.radiusM - b.radiusM);
  const samples = await sampleDay(points);
  await letOthersRun();
  for (const sample of samples) sample.place = placeOf(sample, smallestFirst);
  await letOthersRun();
  const [first, last] = [points[0].recordedAt, points.at(-1).recordedAt];
  if (samples.length === 0)
    return [{ kind: 'gap', from: first, until: last, points: points.length }];

  const runs = splitAtSilences(samples).map((run) => joinStays(entriesOfRun(run)));
  return [...runs, []].flatMap((entries, index) => {
    const [after, before] = [
      runs[index - 1]?.at(-1).until ?? -Infinity,
      entries[0]?.from ?? Infinity,
    ];
    const gap = { kind: 'gap', from: Math.max(after, first), until: Math.min(before, last) };
    if (gap.until - gap.from <= LONGEST_HOP_MS) return entries;
    const unused = points.filter(({ recordedAt }) => recordedAt > after && recordedAt < before);
    return [{ ...gap, points: unused.length }, ...entries];
  });
}
