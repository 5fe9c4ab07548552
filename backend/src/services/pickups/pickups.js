import { randomUUID } from 'node:crypto';
import { PICKUP_LIFETIME_MS, RETENTION_MS } from '@family/common/limits';
import { MINUTE, toIso } from '@family/common/time';
import { forbidden, invalid, notFound } from '../../errors.js';
import { findActivePickup, findPickup, insertPickup, listPickupsOf } from '../../models/pickups.js';
import { findFamilyPlace } from '../../models/places.js';
import { assertAccount, relative } from '../base/callers.js';
import { announcePickup, endPickup, followPickup, journeyOf } from './pickupProgress.js';
import { expiresAt, pickupStateAt } from './pickupRules.js';
import { whatViewerSees } from '../visibility/visibility.js';
import { transact } from '../base/work.js';

const ENDED_STAYS_LISTED_MS = 10 * MINUTE;

async function pickupView(ctx, pickup) {
  const state = pickupStateAt(pickup, ctx.clock.now());
  const showsEta = state === 'arrived' || (state === 'active' && (await journeyOf(ctx, pickup)));
  return {
    id: pickup.id,
    driverMemberId: pickup.driverMemberId,
    driverName: pickup.driverName,
    riderMemberId: pickup.riderMemberId,
    riderName: pickup.riderName,
    placeId: pickup.placeId,
    placeName: pickup.placeName,
    state,
    startedAt: toIso(pickup.startedAt),
    endedAt: toIso(state === 'expired' ? expiresAt(pickup) : pickup.endedAt),
    sent10: Boolean(pickup.sent10),
    sent2: Boolean(pickup.sent2),
    lastEtaSec: showsEta ? pickup.lastEtaSec : null,
    approximate: Boolean(pickup.approximate),
    etaAt: showsEta ? toIso(pickup.etaAt) : null,
  };
}

/** A second tap gives the pickup that the first one started. */
export async function startPickup(ctx, caller, { riderMemberId, placeId }) {
  const pickup = await transact(ctx, async (ctx) => {
    const rider = await relative(ctx, caller, riderMemberId);
    assertAccount(caller);
    if (rider.id === caller.memberId) throw invalid('riderMemberId', 'Choose someone else.');
    if (placeId && !(await findFamilyPlace(ctx.db, caller.familyId, placeId))) throw notFound();
    if (!placeId && !(await whatViewerSees(ctx, caller.memberId))(rider.id).position) {
      throw forbidden(
        `You cannot see where ${rider.displayName} is. Choose a place to meet.`,
        'PLACE_NEEDED',
      );
    }

    const pair = { driverMemberId: caller.memberId, riderMemberId };
    const now = ctx.clock.now();
    const earlier = await findActivePickup(ctx.db, pair);
    if (earlier && pickupStateAt(earlier, now) === 'expired')
      await endPickup(ctx, earlier.id, 'expired');
    await insertPickup(ctx.db, {
      ...pair,
      id: randomUUID(),
      placeId,
      state: 'active',
      startedAt: now,
    });
    const active = await findActivePickup(ctx.db, pair);
    await announcePickup(ctx, active);
    return active;
  });
  ctx.background.run('Following a pickup', () => followPickup(ctx, pickup.id));
  return pickupView(ctx, pickup);
}

/** Only its driver and its rider know of a pickup. */
export async function describePickup(ctx, caller, id) {
  const pickup = await findPickup(ctx.db, id);
  const isOwn = pickup && [pickup.driverMemberId, pickup.riderMemberId].includes(caller.memberId);
  if (!isOwn || pickup.startedAt <= ctx.clock.now() - RETENTION_MS) throw notFound();
  return pickupView(ctx, pickup);
}

/** The caller's active pickups and those that have just ended, newest first. */
export async function listPickups(ctx, caller) {
  const endedSince = ctx.clock.now() - ENDED_STAYS_LISTED_MS;
  const pickups = await listPickupsOf(ctx.db, [caller.memberId], endedSince - PICKUP_LIFETIME_MS);
  const recent = pickups.filter(({ endedAt }) => endedAt === null || endedAt > endedSince);
  return Promise.all(recent.map((pickup) => pickupView(ctx, pickup)));
}

export async function cancelPickup(ctx, caller, id) {
  await describePickup(ctx, caller, id);
  assertAccount(caller);
  await endPickup(ctx, id, 'cancelled');
  return describePickup(ctx, caller, id);
}
