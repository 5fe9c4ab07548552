import { MAX_POINTS_PER_DAY } from '@family/common/limits';
import { DAY } from '@family/common/time';
import { countPointsBetween, listStoredTimes } from '../../models/points.js';

// A member's state keeps a running count for one UTC day, so that most uploads need no query. A
// resent point is counted twice, so the count can only be too high, and is checked near the limit.

export const dayOf = (point) => Math.floor(point.recordedAt / DAY);

/** As many of these points, which are all from one day, as the member may still store that day. */
export async function withinDailyLimit(ctx, state, points) {
  const limit = Math.ceil(MAX_POINTS_PER_DAY * ctx.settings.rateLimitScale);
  const day = dayOf(points[0]);
  const fits = () => state.countedPoints + points.length <= limit;
  if (day !== state.countedDay || !fits()) {
    const bounds = [(day + 1) * DAY - 1, day * DAY - 1];
    [state.countedPoints] = await countPointsBetween(ctx.db, state.memberId, bounds);
    state.countedDay = day;
  }
  const room = Math.max(0, limit - state.countedPoints);
  const kept = fits() ? points : (await notYetStored(ctx, state, points)).slice(0, room);
  state.countedPoints += kept.length;
  return kept;
}

async function notYetStored(ctx, { memberId }, points) {
  const times = points.map(({ recordedAt }) => recordedAt);
  const stored = new Set(await listStoredTimes(ctx.db, memberId, times));
  return points.filter(({ recordedAt }) => !stored.has(recordedAt));
}
