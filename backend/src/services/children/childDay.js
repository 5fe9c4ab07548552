import { RETENTION_MS } from '@family/common/limits';
import { MINUTE, toIso } from '@family/common/time';
import { selectPlacesOfFamilies } from '../../models/places.js';
import { ownChild } from '../base/callers.js';
import { describePoints } from '../region/addresses.js';
import { readDay } from './dayEntries.js';
import { isSameSpot } from './dayStays.js';
import { pointPages } from './pointPages.js';

/** The way between two fixes that are further apart in time than this is not known. */
const LONGEST_KNOWN_STEP_MS = 2 * MINUTE;

const pointOf = ({ lat, lng }) => ({ lat, lng });

/** The lines for a map. One that is not `known` only joins two spots, and is no route. */
function pathsOf(entries) {
  const paths = [];
  function join(from, to, known) {
    const last = paths.at(-1);
    if (last?.known === known && last.spots.at(-1) === from) last.spots.push(to);
    else paths.push({ known, spots: [from, to] });
  }
  const spotsOf = (entry) => entry.steps ?? [entry];
  for (const [index, { kind, steps }] of entries.entries()) {
    if (kind === 'trip') {
      steps
        .slice(1)
        .forEach((to, at) =>
          join(steps[at], to, to.from - steps[at].until <= LONGEST_KNOWN_STEP_MS),
        );
    } else if (kind === 'gap' && entries[index - 1] && entries[index + 1]) {
      const [from, to] = [spotsOf(entries[index - 1]).at(-1), spotsOf(entries[index + 1])[0]];
      if (!isSameSpot(from, to)) join(from, to, false);
    }
  }
  return paths.map(({ known, spots }) => ({
    known,
    from: toIso(spots[0].until),
    until: toIso(spots.at(-1).from),
    points: spots.map(pointOf),
  }));
}

function entryView(entry, addresses) {
  const { kind, steps, distanceM, points } = entry;
  const spotView = (spot) => ({
    ...pointOf(spot),
    placeId: spot.place?.id ?? null,
    placeName: spot.place?.name ?? null,
    near: addresses.get(spot) ?? null,
  });
  const shared = { kind, from: toIso(entry.from), until: toIso(entry.until) };
  if (kind === 'stay') return { ...shared, ...spotView(entry) };
  if (kind === 'gap') return { ...shared, points };
  return { ...shared, distanceM, start: spotView(steps[0]), end: spotView(steps.at(-1)) };
}

function spotsToName(entry) {
  if (entry.kind === 'gap') return [];
  return entry.steps ? [entry.steps[0], entry.steps.at(-1)] : [entry];
}

/** A child's day as stays, trips and gaps, named from today's places and the region's streets. */
export async function describeChildDay(ctx, caller, memberId, { from, until }) {
  const child = await ownChild(ctx, caller, memberId);
  const after = Math.max(from - 1, ctx.clock.now() - RETENTION_MS);
  const points = [];
  for await (const page of pointPages(ctx, { memberId, after, upTo: until - 1 }))
    points.push(...page);
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [child.familyId] });
  const entries = await readDay(points, places);

  const unnamed = entries.flatMap(spotsToName).filter(({ place }) => !place);
  const labels = await describePoints(ctx, unnamed);
  const addresses = new Map(unnamed.map((spot, index) => [spot, labels[index]]));
  return {
    points: points.length,
    entries: entries.map((entry) => entryView(entry, addresses)),
    paths: pathsOf(entries),
  };
}
