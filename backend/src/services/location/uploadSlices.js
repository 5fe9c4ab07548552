import { randomUUID } from 'node:crypto';
import { applyFix, isUsableFix } from '@family/common/arrivals';
import { EVENTS_SENT_PER_SLICE, keepVisits } from '../places/placeEvents.js';
import { resumedBetween } from '../visibility/pauses.js';
import { dayOf, withinDailyLimit } from './dailyPoints.js';
import { admissiblePoints, clockOffset, pinTime } from './pointIntake.js';

// An upload's work is its points times the family's places times their watchers. A batch does only
// a slice of it, and the rest waits for the next batch, behind other families' check-ins. Nearly
// every upload fits in one slice.

/** How much one family's uploads may do in one batch. */
export function createAllowance() {
  return { placeChecks: 10_000, storedEvents: 200, sentEvents: EVENTS_SENT_PER_SLICE };
}

/**
 * Applies as much of an upload as the family's `allowance` covers to the member's `state` and
 * `visits`. It gives the `rows` of points to store, whether the pin `moved`, and the points that
 * are `left` for another slice, which is null once the upload is finished.
 */
export async function takeSlice(
  ctx,
  upload,
  { state, visits, places, allowance, eventBatch, now },
) {
  const pauses = JSON.parse(state.pauses);
  state.clockOffsetMs = clockOffset(state.clockOffsetMs, upload.sentAt, upload.receivedAt);
  const points =
    upload.left ?? admissiblePoints(upload.points, { offsetMs: state.clockOffsetMs, pauses, now });
  const events = [];
  let after = pinTime(state, points.at(-1), now);
  let moved = false;
  let count = 0;
  for (const point of points) {
    const isSpent = allowance.placeChecks <= 0 || events.length >= allowance.storedEvents;
    if (isSpent || dayOf(point) !== dayOf(points[0])) break;
    count += 1;
    // A point that is no newer than the pin is stored, but changes neither the pin nor a visit.
    if (point.recordedAt <= after) continue;
    after = point.recordedAt;
    const afterPause = resumedBetween(pauses, state.usableFixAt, point.recordedAt);
    events.push(...applyFix(visits, places, point, { afterPause }));
    allowance.placeChecks -= places.length;
    movePin(state, point);
    moved = true;
  }
  allowance.storedEvents -= events.length;
  eventBatch.add(state, events, upload.receivedAt);

  // Nothing is sent before the last point, because a later event may replace a late one.
  const hasMorePoints = count < points.length;
  if (!hasMorePoints) allowance.sentEvents -= eventBatch.sendQueued(state, allowance.sentEvents);
  keepVisits(state, visits, now, { hasMorePoints });

  const kept = count > 0 ? await withinDailyLimit(ctx, state, points.slice(0, count)) : [];
  const left = hasMorePoints || state.unsentEvents !== null ? points.slice(count) : null;
  return { rows: kept.map((point) => pointRow(state, point)), moved, left };
}

function movePin(state, point) {
  const { lat, lng, accuracyM, batteryPct, recordedAt } = point;
  Object.assign(state, { lat, lng, accuracyM, batteryPct, recordedAt });
  if (isUsableFix(point)) state.usableFixAt = recordedAt;
}

function pointRow({ memberId }, { lat, lng, accuracyM, batteryPct, recordedAt }) {
  return { id: randomUUID(), memberId, lat, lng, accuracyM, batteryPct, recordedAt };
}
