import { SECOND, toIso } from '@family/common/time';

// The phone dates each point by its own clock, which may be wrong. It learns its offset from the
// server's clock at check-ins, and subtracts that from each point as it is sent.
//
// If someone changes the phone's clock, the points queued before the change need the old offset, so
// each of them is given it as `ownOffsetMs`. A point that is sent twice then has the same time on
// both occasions, and the server stores it once.

// This is less than the 45 s at which the server refuses an upload, so the phone notices every
// change that the server does. It is more than a slow request takes, so a delay is not taken for one.
const SMALLEST_CHANGE_MS = 30 * SECOND;
const USUAL_DELAY_MS = 5 * SECOND;

/** Returns a queued point with its time moved to the server's clock. */
export function corrected({ ownOffsetMs, ...point }, offsetMs) {
  return { ...point, recordedAt: toIso(Date.parse(point.recordedAt) - (ownOffsetMs ?? offsetMs)) };
}

/** Returns how far this phone's clock is ahead. The `known` offset is kept unless clearly wrong. */
export function measuredOffset(known, sentAt, serverTime) {
  const measured = sentAt - Date.parse(serverTime);
  if (Math.abs(measured - known) <= SMALLEST_CHANGE_MS) return known;
  return Math.abs(measured) <= USUAL_DELAY_MS ? 0 : measured;
}

/**
 * The clock was changed, so its offset went `from` one value `to` another. This works out which of
 * the queued points were taken before the change, and gives those the old offset as their own.
 * `newestStoredAt` is the time of the newest point that the server has, or null.
 */
export function keepOldOffset(points, { from, to, newestStoredAt, now }) {
  const times = points.map((point) => Date.parse(corrected(point, from).recordedAt));
  // A point that has its own offset, or that the server has, is certainly from before the change.
  const certainCount =
    points.findLastIndex(
      (point, index) => point.ownOffsetMs !== undefined || times[index] === newestStoredAt,
    ) + 1;
  const lastCertainAt = certainCount > 0 ? times[certainCount - 1] : (newestStoredAt ?? 0);
  const moments = [lastCertainAt, ...times.slice(certainCount), now - from];
  const gaps = moments.slice(1).map((time, index) => time - moments[index]);
  const olderCount = certainCount + findGapWithChange(gaps, to - from);
  return points.map((point, index) =>
    index < olderCount ? { ownOffsetMs: from, ...point } : point,
  );
}

// Setting a clock forward leaves a gap at least as long as the change. The last such gap is chosen,
// because a clock is most often put right on reconnecting. Setting it back makes a gap negative. If
// no gap shows the change, the longest is the most likely to hide it.
function findGapWithChange(gaps, changeMs) {
  const index =
    changeMs > 0
      ? gaps.findLastIndex((gap) => gap >= changeMs - SMALLEST_CHANGE_MS)
      : gaps.findLastIndex((gap) => gap < -USUAL_DELAY_MS);
  return index >= 0 ? index : gaps.indexOf(gaps.reduce((a, b) => Math.max(a, b)));
}
