import { isUsableFix } from '@family/common/arrivals';
import { isRecentForPickup } from '@family/common/pickups';
import { pickupDriverFix, visibleFix } from '../visibility/visibility.js';

// A pickup stores a copy of its target. So editing or deleting a place does not move it, and a
// rider's poor fix leaves it at their last usable one.

/** The columns that store a place or a rider's fix as the target. Null empties them. */
export function targetColumns(target) {
  return {
    targetName: target?.name ?? null,
    targetLat: target?.lat ?? null,
    targetLng: target?.lng ?? null,
    targetAccuracyM: target?.accuracyM ?? null,
    targetAt: target?.recordedAt ?? null,
  };
}

function storedTarget({ targetName, targetLat, targetLng, targetAccuracyM, targetAt }) {
  if (targetLat === null) return null;
  const point = { lat: targetLat, lng: targetLng };
  if (targetName !== null) return { ...point, name: targetName };
  return { ...point, accuracyM: targetAccuracyM, recordedAt: targetAt };
}

/** Where the pickup is going, or null while there is no position that the driver may use. */
export async function targetOf(ctx, pickup) {
  if (pickup.targetName !== null) return storedTarget(pickup);
  const fix = await visibleFix(ctx, pickup.driverMemberId, pickup.riderMemberId);
  if (!fix) return null;
  const stored = storedTarget(pickup);
  // A pickup that has lost its target, as it does in a pause, looks for one as if it started now.
  const isRecent = isRecentForPickup(fix.recordedAt, stored ? pickup.startedAt : ctx.clock.now());
  if (!isRecent || !isUsableFix(fix)) return stored;
  const { lat, lng, accuracyM, recordedAt } = fix;
  return { lat, lng, accuracyM, recordedAt };
}

/** `{ from, to }`, the driver's fix and the target. Each is null while it may not be used. */
export async function journeyOf(ctx, pickup) {
  return {
    from: await pickupDriverFix(ctx, pickup.driverMemberId),
    to: await targetOf(ctx, pickup),
  };
}
