import { isUsableFix } from '@family/common/arrivals';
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
import { estimateEta } from './eta.js';
import { ARRIVAL_RADIUS_M, dueUpdate, expiresAt, isFresh, pickupStateAt } from './pickupRules.js';
import { announceModes } from '../location/trackingModes.js';
import { pickupDriverFix, visibleFix } from '../visibility/visibility.js';
import { transact } from '../base/work.js';

const ENDING_TITLES = { cancelled: 'was cancelled', expired: 'has timed out' };

// For each pickup, the last step in line on this server.
const lastSteps = new Map();

const bothSides = (pickup) => [pickup.driverMemberId, pickup.riderMemberId];

/** The driver's fix and the target, or null while either may not be used. */
export async function journeyOf(ctx, pickup) {
  const from = await pickupDriverFix(ctx, pickup.driverMemberId);
  const to = pickup.placeId
    ? { lat: pickup.placeLat, lng: pickup.placeLng }
    : await visibleFix(ctx, pickup.driverMemberId, pickup.riderMemberId);
  return from && to ? { from, to } : null;
}

/** Tells both sides' apps and phones that a pickup has begun or ended. */
export async function announcePickup(ctx, pickup) {
  await tellMembers(ctx, bothSides(pickup), 'pickup:update', { id: pickup.id });
  await announceModes(ctx, bothSides(pickup));
  await requestCheckIn(ctx, bothSides(pickup));
}

/**
 * Works out a pickup's ETA from the newest positions. Routes are asked for at once but applied in
 * order, so a slow answer neither loses an update nor overwrites a newer one.
 */
export async function followPickup(ctx, id) {
  const step = Promise.allSettled([measure(ctx, id), lastSteps.get(id)]).then(([measured]) => {
    if (measured.status === 'rejected') throw measured.reason;
    return measured.value && apply(ctx, id, measured.value);
  });
  lastSteps.set(id, step);
  await step.finally(() => lastSteps.get(id) === step && lastSteps.delete(id));
}

async function measure(ctx, id) {
  const pickup = await findPickup(ctx.db, id);
  if (pickup?.state !== 'active') return null;
  const journey = await journeyOf(ctx, pickup);
  if (!journey) return { hidden: true };
  const { from, to } = journey;
  if (!isFresh(from.recordedAt, ctx.clock.now())) return null;
  const etaAt = from.recordedAt;
  if (isUsableFix(from) && distanceM(from, to) <= ARRIVAL_RADIUS_M) return { etaAt, arrived: true };
  return { etaAt, ...(await estimateEta(ctx, from, to)) };
}

function apply(ctx, id, { hidden, arrived, etaSec, approximate, etaAt }) {
  return transact(ctx, async (ctx) => {
    const pickup = await lockPickup(ctx.db, id);
    if (!pickup || pickupStateAt(pickup, ctx.clock.now()) !== 'active') return;
    // Sharing may have stopped while the route was being worked out.
    if (!(await journeyOf(ctx, pickup))) {
      if (pickup.lastEtaSec !== null)
        await saveProgress(ctx, pickup, { lastEtaSec: null, etaAt: null });
      return;
    }
    if (hidden || etaAt < pickup.etaAt) return;
    if (arrived) return endPickup(ctx, id, 'arrived');

    const update = dueUpdate(pickup, etaSec);
    const sent = update && { [`sent${update}`]: 1 };
    await saveProgress(ctx, pickup, {
      lastEtaSec: etaSec,
      approximate: Number(approximate),
      etaAt,
      ...sent,
    });
    if (!update) return;
    const minutes = Math.max(1, Math.round(etaSec / 60));
    await alertRider(ctx, pickup, {
      title: `${pickup.driverName} is ${approximate ? 'roughly' : 'about'} ${minutes} min away`,
      body: update === 2 ? 'Time to head out.' : 'Time to get ready.',
      data: { type: `pickup:${update}`, pickupId: id, etaSec, approximate },
      topicId: id,
    });
  });
}

async function saveProgress(ctx, pickup, changes) {
  await updatePickup(ctx.db, pickup.id, changes);
  await tellMembers(ctx, bothSides(pickup), 'pickup:update', { id: pickup.id });
}

function alertRider(ctx, pickup, alert) {
  return raiseAlerts(ctx, [
    { memberId: pickup.riderMemberId, aboutMemberId: pickup.driverMemberId, ...alert },
  ]);
}

/** Ends an active pickup as arrived, cancelled or expired. Ending it again changes nothing. */
export function endPickup(ctx, id, wanted) {
  return transact(ctx, async (ctx) => {
    const pickup = await lockPickup(ctx.db, id);
    if (pickup?.state !== 'active') return;
    const endedAt = Math.min(ctx.clock.now(), expiresAt(pickup));
    const state = endedAt === expiresAt(pickup) ? 'expired' : wanted;
    await updatePickup(ctx.db, id, { state, endedAt, lastEtaSec: state === 'arrived' ? 0 : null });
    await quietenAlerts(ctx.db, id);
    if (state !== 'arrived') {
      // It names nobody, so it outlives a driver who is leaving the family.
      await alertRider(ctx, pickup, {
        aboutMemberId: null,
        title: `Your pickup ${ENDING_TITLES[state]}`,
        body: 'No more updates will come. Check with your driver.',
        data: { type: `pickup:${state}`, pickupId: id },
      });
    }
    await announcePickup(ctx, pickup);
  });
}

/** Call it inside the transaction that erases these members. */
export async function endPickupsOf(ctx, members) {
  const since = ctx.clock.now() - PICKUP_LIFETIME_MS;
  for (const { id } of await listPickupsOf(
    ctx.db,
    members.map((member) => member.id),
    since,
  )) {
    await endPickup(ctx, id, 'cancelled');
  }
}

/** Expires old pickups, and catches up with any fix that a stopped server left unhandled. */
export async function sweepPickups(ctx) {
  const now = ctx.clock.now();
  const pickups = await listActivePickups(ctx.db);
  await Promise.all(
    pickups.map(({ id, driverFixAt, ...pickup }) => {
      if (pickupStateAt(pickup, now) === 'expired') return endPickup(ctx, id, 'expired');
      return driverFixAt > pickup.etaAt && isFresh(driverFixAt, now) && followPickup(ctx, id);
    }),
  );
}
