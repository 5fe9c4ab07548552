import { SECOND, toIso } from '@family/common/time';

// A queued point is dated by this phone's clock, and is corrected by `pointOffsetMs` as it is sent.
// When that clock is changed, the points from before the change keep the old offset as their own.
// So a point's corrected time never changes once the server may have it, and it is stored once.

// Under the server's slack, so that a change it refuses always counts here; over a request's delay.
const SMALLEST_CHANGE_MS = 30 * SECOND;
const USUAL_DELAY_MS = 5 * SECOND;

/** A queued point on the server's clock. */
export function corrected({ ownOffsetMs, ...point }, offsetMs) {
  return { ...point, recordedAt: toIso(Date.parse(point.recordedAt) - (ownOffsetMs ?? offsetMs)) };
}

/** How far this phone's clock is ahead. The `known` figure stands until it is clearly wrong. */
export function measuredOffset(known, sentAt, serverTime) {
  const measured = sentAt - Date.parse(serverTime);
  if (Math.abs(measured - known) <= SMALLEST_CHANGE_MS) return known;
  return Math.abs(measured) <= USUAL_DELAY_MS ? 0 : measured;
}

/**
 * Gives the points that were taken before the offset went `from` one figure `to` another the old
 * one to keep. `newestStoredAt` is the time of the newest point that the server has, or null.
 */
export function keepOldOffset(points, { from, to, newestStoredAt, now }) {
  const times = points.map((point) => Date.parse(corrected(point, from).recordedAt));
  const settled =
    points.findLastIndex(
      (point, index) => point.ownOffsetMs !== undefined || times[index] === newestStoredAt,
    ) + 1;
  const floor = settled > 0 ? times[settled - 1] : (newestStoredAt ?? 0);
  const marks = [floor, ...times.slice(settled), now - from];
  const gaps = marks.slice(1).map((time, index) => time - marks[index]);
  const older = settled + gapThatHides(gaps, to - from);
  return points.map((point, index) => (index < older ? { ownOffsetMs: from, ...point } : point));
}

// A clock set forward leaves a gap at least that long, and is most often put right on reconnecting,
// so the last one. A clock set back makes time run backward, unless a long gap swallowed it.
function gapThatHides(gaps, changeMs) {
  const index =
    changeMs > 0
      ? gaps.findLastIndex((gap) => gap >= changeMs - SMALLEST_CHANGE_MS)
      : gaps.findLastIndex((gap) => gap < -USUAL_DELAY_MS);
  return index >= 0 ? index : gaps.indexOf(gaps.reduce((a, b) => Math.max(a, b)));
}
