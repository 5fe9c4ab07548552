import { distanceM } from '@family/common/geo';
import { PICKUP_LIFETIME_MS } from '@family/common/limits';
import { quietenAlerts } from '../../models/alerts.js';
import {
  findPickup,
  listActivePickups,
  listPickupsOf,
  lockPickup,
  updatePickup,
} from '../../models/pickups.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { requestCheckIn, tellMembers } from '../base/announcements.js';
import { transact } from '../base/work.js';
import { announceModes } from '../location/trackingModes.js';
import { estimateEta } from '../region/eta.js';
import { applyInOrder, ARRIVAL_RADIUS_M, dueUpdate, givesEta } from './approachUpdates.js';
import { endingAlerts, updateAlert } from './pickupAlerts.js';
import { expiresAt, pickupStateAt } from './pickupRules.js';
import { journeyOf, targetColumns } from './pickupTargets.js';

export const NO_ETA = { lastEtaSec: null, etaAt: null };

const bothSides = (pickup) => [pickup.driverMemberId, pickup.riderMemberId];

function tellBothSides(ctx, pickup) {
  return tellMembers(ctx, bothSides(pickup), 'pickup:update', { id: pickup.id });
}

/** Tells both sides' apps and phones that a pickup has begun or ended. */
export async function announcePickup(ctx, pickup) {
  await tellBothSides(ctx, pickup);
  await announceModes(ctx, bothSides(pickup));
  await requestCheckIn(ctx, bothSides(pickup));
}

/** Stores these changes and tells both sides' apps, unless nothing differs. */
export async function saveProgress(ctx, pickup, changes) {
  if (Object.entries(changes).every(([column, value]) => pickup[column] === value)) return;
  await updatePickup(ctx.db, pickup.id, changes);
  await tellBothSides(ctx, pickup);
}

/** Works out a pickup's target and ETA from the newest positions. */
export function followPickup(ctx, id) {
  return applyInOrder(id, measure(ctx, id), (measured) => measured && apply(ctx, id, measured));
}

/** Gives null for a pickup that has ended, and no `etaAt` where the positions give no ETA. */
async function measure(ctx, id) {
  const pickup = await findPickup(ctx.db, id);
  if (pickup?.state !== 'active') return null;
  const { from, to } = await journeyOf(ctx, pickup);
  if (!to || !givesEta(from, ctx.clock.now())) return {};
  const basis = { etaAt: from.recordedAt, targetChanges: pickup.targetChanges };
  if (distanceM(from, to) <= ARRIVAL_RADIUS_M) return { ...basis, arrived: true };
  return { ...basis, eta: await estimateEta(ctx, from, to) };
}

function apply(ctx, id, { etaAt, targetChanges, arrived, eta }) {
  return transact(ctx, async (ctx) => {
    const pickup = await lockPickup(ctx.db, id);
    if (!pickup || pickupStateAt(pickup, ctx.clock.now()) !== 'active') return;
    // While the route was being worked out, sharing may have stopped or the target been changed.
    const { from, to } = await journeyOf(ctx, pickup);
    const target = targetColumns(to);
    if (!from || !to) return saveProgress(ctx, pickup, { ...target, ...NO_ETA });
    if (!etaAt || etaAt < pickup.etaAt || targetChanges !== pickup.targetChanges)
      return saveProgress(ctx, pickup, target);
    if (arrived) return endPickup(ctx, id, 'arrived');

    const update = dueUpdate(pickup, eta.etaSec);
    await saveProgress(ctx, pickup, {
      ...target,
      lastEtaSec: eta.etaSec,
      approximate: Number(eta.approximate),
      etaAt,
      ...(update && { [`sent${update}`]: 1 }),
    });
    if (update) await raiseAlerts(ctx, [updateAlert(pickup, update, eta)]);
  });
}

/**
 * Ends an active pickup as arrived, cancelled or expired. Ending it again changes nothing. Neither
 * the member who cancelled it nor those who are leaving the family are alerted.
 */
export function endPickup(ctx, id, wanted, { cancelledBy, leavingIds = [] } = {}) {
  return transact(ctx, async (ctx) => {
    const pickup = await lockPickup(ctx.db, id);
    if (pickup?.state !== 'active') return;
    const endedAt = Math.min(ctx.clock.now(), expiresAt(pickup));
    const state = endedAt === expiresAt(pickup) ? 'expired' : wanted;
    const lastEtaSec = state === 'arrived' ? 0 : null;
    await updatePickup(ctx.db, id, { state, endedAt, lastEtaSec, ...targetColumns(null) });
    await quietenAlerts(ctx.db, id);
    if (state !== 'arrived') {
      const isTold = ({ memberId }) => state === 'expired' || memberId !== cancelledBy;
      await raiseAlerts(ctx, endingAlerts(pickup, state, leavingIds).filter(isTold));
    }
    await announcePickup(ctx, pickup);
  });
}

/** Cancels these members' pickups. Call it inside the transaction that erases them. */
export async function endPickupsOf(ctx, members) {
  const leavingIds = members.map((member) => member.id);
  const since = ctx.clock.now() - PICKUP_LIFETIME_MS;
  for (const { id, state } of await listPickupsOf(ctx.db, leavingIds, since)) {
    if (state === 'active') await endPickup(ctx, id, 'cancelled', { leavingIds });
  }
}

/** Expires old pickups, and catches up with any fix that a stopped server left unhandled. */
export async function sweepPickups(ctx) {
  const now = ctx.clock.now();
  const pickups = await listActivePickups(ctx.db);
  await Promise.all(
    pickups.map(({ id, recordedAt, accuracyM, ...pickup }) => {
      if (pickupStateAt(pickup, now) === 'expired') return endPickup(ctx, id, 'expired');
      const isUnhandled = recordedAt > pickup.etaAt && givesEta({ recordedAt, accuracyM }, now);
      return isUnhandled && followPickup(ctx, id);
    }),
  );
}
