import { RETENTION_MS } from '@family/common/limits';
import { DAY, toIso } from '@family/common/time';
import { listMarks } from '../../models/marks.js';
import { listRiderNames } from '../../models/riders.js';
import { groupBy } from '../base/groupBy.js';
import { maySeeMark } from '../visibility/rideVisibility.js';

export const firstName = (displayName) => displayName?.split(/\s/, 1)[0] ?? null;

/**
 * Gives `ridersOf(leg)`: the riders of one of these `legs`, as this caller may see them. Riders who
 * share a first name show their family.
 */
export async function loadRiderViews(ctx, caller, legs) {
  const now = ctx.clock.now();
  const mayHaveMarks = legs.filter((leg) => leg.state === 'done' || leg.windowStart < now + DAY);
  const [everyone, marks] = await Promise.all([
    ridersByName(ctx, legs),
    listMarks(
      ctx.db,
      mayHaveMarks.map(({ id }) => id),
    ),
  ]);
  const marksByLeg = groupBy(marks, 'legId');

  function markView(leg, rider) {
    if (leg.windowStart <= now - RETENTION_MS || !maySeeMark(caller, leg, rider)) return null;
    const made = marksByLeg.get(leg.id)?.find((each) => each.riderMemberId === rider.id);
    return { state: made?.mark ?? 'waiting', stateAt: made ? toIso(made.markedAt) : null };
  }

  return function ridersOf(leg) {
    const riderIds = new Set(leg.riderIds);
    const riders = everyone.filter(({ id }) => riderIds.has(id));
    const namesakes = groupBy(riders, 'nameKey');
    return riders.map((rider) => {
      const { id: memberId, name, nameKey, familyId, familyName } = rider;
      const family = namesakes.get(nameKey).length > 1 && { familyName };
      return Object.assign({ memberId, name, familyId }, family, markView(leg, rider));
    });
  };
}

// The same few ride on most legs, so each is read, named and put in order only once.
async function ridersByName(ctx, legs) {
  const ids = new Set();
  for (const { riderIds } of legs) for (const id of riderIds) ids.add(id);
  return (await listRiderNames(ctx.db, [...ids]))
    .map(({ id, displayName, familyId, familyName }) => {
      const name = firstName(displayName);
      return { id, name, nameKey: name.toLowerCase(), familyId, familyName };
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}
