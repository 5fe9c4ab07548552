import { RETENTION_MS } from '@family/common/limits';
import { toIso } from '@family/common/time';
import { maySeeMark } from '../visibility/rideVisibility.js';

export const firstName = (displayName) => displayName?.split(/\s/, 1)[0] ?? null;

/** One leg's riders as this caller may see them. Riders who share a first name show their family. */
export function riderViews(ctx, caller, leg, riders = []) {
  const names = riders.map(({ displayName }) => firstName(displayName));
  const folded = names.map((name) => name.toLowerCase());
  const isShared = (name) => folded.indexOf(name) !== folded.lastIndexOf(name);
  const isKept = leg.windowStart > ctx.clock.now() - RETENTION_MS;
  const views = riders.map((rider, index) => ({
    memberId: rider.riderMemberId,
    name: names[index],
    familyId: rider.familyId,
    ...(isShared(folded[index]) && { familyName: rider.familyName }),
    ...(isKept &&
      maySeeMark(caller, leg, rider) && { state: rider.mark, stateAt: toIso(rider.markedAt) }),
  }));
  return views.sort((a, b) => a.name.localeCompare(b.name));
}
