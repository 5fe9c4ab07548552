import { randomUUID } from 'node:crypto';
import { isUsableFix } from '@family/common/arrivals';
import { PICKUP_LIFETIME_MS, RETENTION_MS } from '@family/common/limits';
import { ENDED_PICKUP_SHOWN_MS } from '@family/common/pickups';
import { toIso } from '@family/common/time';
import { conflict, forbidden, invalid, notFound } from '../../errors.js';
import {
  lockActivePickup,
  findPickup,
  insertPickup,
  listPickupsOf,
  lockPickup,
} from '../../models/pickups.js';
import { findFamilyPlace } from '../../models/places.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { assertAccount, relative } from '../base/callers.js';
import { transact } from '../base/work.js';
import { visibleFix, whatViewerSees } from '../visibility/visibility.js';
import { newPlaceAlert } from './pickupAlerts.js';
import { announcePickup, endPickup, followPickup, NO_ETA, saveProgress } from './pickupProgress.js';
import { expiresAt, pickupStateAt } from './pickupRules.js';
import { journeyOf, targetColumns, targetOf } from './pickupTargets.js';

async function pickupView(ctx, pickup) {
  const state = pickupStateAt(pickup, ctx.clock.now());
  const { from, to } = state === 'active' ? await journeyOf(ctx, pickup) : {};
  const showsEta = state === 'arrived' || (from && to);
  return {
    id: pickup.id,
    driverMemberId: pickup.driverMemberId,
    driverName: pickup.driverName,
    riderMemberId: pickup.riderMemberId,
    riderName: pickup.riderName,
    placeId: pickup.placeId,
    placeName: pickup.targetName ?? pickup.placeName,
    target: to ? targetView(to) : null,
    state,
    startedAt: toIso(pickup.startedAt),
    endedAt: toIso(state === 'expired' ? expiresAt(pickup) : pickup.endedAt),
    sent10: Boolean(pickup.sent10),
    sent2: Boolean(pickup.sent2),
    received10: Boolean(pickup.received10),
    received2: Boolean(pickup.received2),
    lastEtaSec: showsEta ? pickup.lastEtaSec : null,
    approximate: Boolean(pickup.approximate),
    etaAt: showsEta ? toIso(pickup.etaAt) : null,
  };
}

function targetView({ lat, lng, accuracyM, recordedAt }) {
  return recordedAt ? { lat, lng, accuracyM, recordedAt: toIso(recordedAt) } : { lat, lng };
}

/** A resend, or a second tap, gives the pickup that the first one started. */
export async function startPickup(ctx, caller, { id = randomUUID(), riderMemberId, placeId }) {
  const startedId = await transact(ctx, async (ctx) => {
    const rider = await relative(ctx, caller, riderMemberId);
    assertAccount(caller);
    if (await findPickup(ctx.db, id)) return id;
    if (rider.id === caller.memberId) throw invalid('riderMemberId', 'Choose someone else.');
    const place = placeId && (await ownPlace(ctx, caller, placeId));
    if (!place && !(await whatViewerSees(ctx, caller.memberId))(rider.id).position)
      throw placeNeeded(rider.displayName);

    const pair = { driverMemberId: caller.memberId, riderMemberId };
    const now = ctx.clock.now();
    const earlier = await lockActivePickup(ctx.db, pair);
    if (earlier && pickupStateAt(earlier, now) === 'expired')
      await endPickup(ctx, earlier.id, 'expired');
    const target = { placeId, ...targetColumns(place) };
    await insertPickup(ctx.db, { ...pair, ...target, id, state: 'active', startedAt: now });
    const active = await lockActivePickup(ctx.db, pair);
    if (!place) await saveProgress(ctx, active, targetColumns(await targetOf(ctx, active)));
    else await meetAt(ctx, active, place);
    await announcePickup(ctx, active);
    return active.id;
  });
  return describeAndFollow(ctx, caller, startedId);
}

/** The driver chooses a place or, with no `placeId`, the rider's last position, however old. */
export async function changeTarget(ctx, caller, id, { placeId }) {
  await transact(ctx, async (ctx) => {
    const pickup = own(ctx, caller, await lockPickup(ctx.db, id));
    if (pickup.driverMemberId !== caller.memberId)
      throw forbidden('Only the driver can change where you meet.');
    if (pickupStateAt(pickup, ctx.clock.now()) !== 'active')
      throw conflict('PICKUP_ENDED', 'This pickup has already ended.');
    if (placeId) return meetAt(ctx, pickup, await ownPlace(ctx, caller, placeId));

    const fix = await visibleFix(ctx, caller.memberId, pickup.riderMemberId);
    if (!fix || !isUsableFix(fix)) throw placeNeeded(pickup.riderName);
    await retarget(ctx, pickup, { placeId: null, ...targetColumns(fix) });
  });
  return describeAndFollow(ctx, caller, id);
}

async function meetAt(ctx, pickup, place) {
  if (pickup.placeId === place.id) return;
  await retarget(ctx, pickup, { placeId: place.id, ...targetColumns(place) });
  await raiseAlerts(ctx, [newPlaceAlert(pickup, place)]);
}

function retarget(ctx, pickup, columns) {
  const targetChanges = pickup.targetChanges + 1;
  return saveProgress(ctx, pickup, { ...columns, ...NO_ETA, targetChanges });
}

async function describeAndFollow(ctx, caller, id) {
  const view = await describePickup(ctx, caller, id);
  ctx.background.run('Following a pickup', () => followPickup(ctx, id));
  return view;
}

async function ownPlace(ctx, caller, placeId) {
  const place = await findFamilyPlace(ctx.db, caller.familyId, placeId);
  if (!place) throw notFound();
  return place;
}

function placeNeeded(riderName) {
  return forbidden(`You cannot see where ${riderName} is. Choose a place to meet.`, 'PLACE_NEEDED');
}

/** Only its driver and its rider know of a pickup. */
function own(ctx, caller, pickup) {
  const isOwn = pickup && [pickup.driverMemberId, pickup.riderMemberId].includes(caller.memberId);
  if (!isOwn || pickup.startedAt <= ctx.clock.now() - RETENTION_MS) throw notFound();
  return pickup;
}

export async function describePickup(ctx, caller, id) {
  return pickupView(ctx, own(ctx, caller, await findPickup(ctx.db, id)));
}

/** The caller's active pickups, and then those that have just ended. Each lot is newest first. */
export async function listPickups(ctx, caller) {
  const endedSince = ctx.clock.now() - ENDED_PICKUP_SHOWN_MS;
  const pickups = await listPickupsOf(ctx.db, [caller.memberId], endedSince - PICKUP_LIFETIME_MS);
  const recent = pickups.filter(({ endedAt }) => endedAt === null || endedAt > endedSince);
  const views = await Promise.all(recent.map((pickup) => pickupView(ctx, pickup)));
  return views.sort((a, b) => (b.state === 'active') - (a.state === 'active'));
}

export async function cancelPickup(ctx, caller, id) {
  own(ctx, caller, await findPickup(ctx.db, id));
  assertAccount(caller);
  await endPickup(ctx, id, 'cancelled', { cancelledBy: caller.memberId });
  return describePickup(ctx, caller, id);
}
