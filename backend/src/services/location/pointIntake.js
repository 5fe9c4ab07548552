import { isRealPosition } from '@family/common/geo';
import { RETENTION_MS } from '@family/common/limits';
import { DAY, MINUTE, SECOND } from '@family/common/time';
import { Refusal } from '../../errors.js';
import { isDuringPause } from '../visibility/pauses.js';

// This is longer than a request's delay, so a resent point gets the same time and is stored once.
const CLOCK_SLACK_MS = 45 * SECOND;
const FUTURE_SLACK_MS = MINUTE;
// GPS counts weeks in ten bits, and some receivers date every fix one whole count too early.
const GPS_ROLLOVER_MS = 1024 * 7 * DAY;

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
 * An upload's points on our clock, oldest first. It leaves out those from the future, which would
 * hide later ones, those older than what is kept, those from a pause, and those at 0, 0.
 */
export function admissiblePoints(points, { offsetMs, pauses, now }) {
  const keptSince = now - RETENTION_MS;
  return points
    .map((point) => {
      const mayHaveRolledOver = point.recordedAt + offsetMs <= keptSince;
      const shiftMs = offsetMs + (mayHaveRolledOver ? GPS_ROLLOVER_MS : 0);
      return shiftMs === 0 ? point : { ...point, recordedAt: point.recordedAt + shiftMs };
    })
    .filter(
      (point) =>
        point.recordedAt <= now + FUTURE_SLACK_MS &&
        point.recordedAt > keptSince &&
        isRealPosition(point) &&
        !isDuringPause(pauses, point.recordedAt),
    )
    .sort((a, b) => a.recordedAt - b.recordedAt);
}

/**
 * A point moves the pin only if it is newer than the time that this gives. That is normally the
 * pin's own time. A pin that is dated a little in the future gives way to a correctly dated point.
 */
export function pinTime({ recordedAt, lastHeardAt }, newest, now) {
  const isOvertaken = recordedAt > now && newest?.recordedAt <= now;
  return isOvertaken ? lastHeardAt - 1 : (recordedAt ?? -Infinity);
}
