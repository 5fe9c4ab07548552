import { setImmediate as letOthersRun } from 'node:timers/promises';
import { selectPoints } from '../../models/points.js';

const POINTS_PER_PAGE = 2000;

/** A member's points in order of time, a page at a time, with other work let in between. */
export async function* pointPages(ctx, { memberId, after, upTo = Number.MAX_SAFE_INTEGER }) {
  const range = { memberId, after, upTo, limit: POINTS_PER_PAGE };
  for (;;) {
    const points = await selectPoints(ctx.db, range);
    if (points.length === 0) return;
    yield points;
    range.after = points.at(-1).recordedAt;
    await letOthersRun();
  }
}
