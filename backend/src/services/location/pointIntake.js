import { RETENTION_MS } from '@family/common/limits';
import { MINUTE, SECOND } from '@family/common/time';
import { Refusal } from '../../errors.js';

// Wider than any delay of a request, so that a resent point gets the same time and is stored once.
const CLOCK_SLACK_MS = 45 * SECOND;
const FUTURE_SLACK_MS = MINUTE;

/** How far the phone's clock is behind ours. The `known` figure stands until it is clearly wrong. */
export function clockOffset(known, sentAt, now) {
  if (!sentAt) return 0;
  const measured = now - sentAt;
  if (Math.abs(measured - known) <= CLOCK_SLACK_MS) return known;
  return Math.abs(measured) <= CLOCK_SLACK_MS ? 0 : measured;
}

/** A phone that corrects its own points has to hear of a change of its clock before they are kept. */
export function assertClockUnchanged({ expectedServerTime, receivedAt }) {
  if (expectedServerTime && Math.abs(expectedServerTime - receivedAt) > CLOCK_SLACK_MS) {
    const message = "This phone's clock has changed. Check in with no points to learn the time.";
    throw new Refusal(412, 'CLOCK_CHANGED', message);
  }
}

/**
 * An upload's points on our clock, oldest first, without those from the future, which would hide
 * later ones, from beyond what is kept, or from inside one of the member's pauses.
 */
export function admissiblePoints(points, { offsetMs, pauses, now }) {
  return points
    .map((point) =>
      offsetMs === 0 ? point : { ...point, recordedAt: point.recordedAt + offsetMs },
    )
    .filter(
      ({ recordedAt }) =>
        recordedAt <= now + FUTURE_SLACK_MS &&
        recordedAt > now - RETENTION_MS &&
        !pauses.some(([start, end]) => recordedAt >= start && (end === null || recordedAt < end)),
    )
    .sort((a, b) => a.recordedAt - b.recordedAt);
}

/**
 * The time that a point has to be after to move the pin. That is the pin's own, unless the pin is
 * dated a little in the future and the phone has since sent a point that is not.
 */
export function pinTime({ recordedAt, lastHeardAt }, newest, now) {
  const isOvertaken = recordedAt > now && newest?.recordedAt <= now;
  return isOvertaken ? lastHeardAt - 1 : (recordedAt ?? -Infinity);
}
