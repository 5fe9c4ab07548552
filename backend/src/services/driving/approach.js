import { isUsableFix } from '@family/common/arrivals';
import { distanceM } from '@family/common/geo';
import { quietenAlerts } from '../../models/alerts.js';
import { findCarpoolOfLeg } from '../../models/drives.js';
import { lockCarpool } from '../../models/carpools.js';
import { findLeg } from '../../models/legs.js';
import { listRiderProgress, updateRiderProgress } from '../../models/marks.js';
import { listRidersGuardians } from '../../models/riders.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { groupBy } from '../base/groupBy.js';
import { transact } from '../base/work.js';
import {
  applyInOrder,
  ARRIVAL_RADIUS_M,
  dueUpdate,
  givesEta,
  updateWords,
} from '../pickups/approachUpdates.js';
import { legViewers } from '../visibility/visibility.js';
import { endsOfRide, isAboard, isWaiting, loadDrive, planRest } from './itinerary.js';
import { rideName } from './rideWords.js';
import { firstName } from './riderViews.js';

// The updates at 10 and at 2 minutes before a rider gets in.

const riderIdsOf = (riders) => riders.map(({ riderMemberId }) => riderMemberId);
const topicOf = ({ legId, familyId }) => `${legId}:${familyId}`;
const driverFix = async (ctx, legId) => (await legViewers(ctx, [legId]))[0]?.fix;

/** These riders wait no longer, so an update that reaches a phone late makes no sound. */
export async function quietenUpdates(ctx, riders) {
  const updated = riders.filter(({ sent10, sent2 }) => sent10 || sent2);
  for (const topic of new Set(updated.map(topicOf))) await quietenAlerts(ctx.db, topic);
}

/** Sends the updates that the driver's newest fix calls for. It may wait for routing. */
export function sendDueUpdates(ctx, legId) {
  return applyInOrder(legId, findDueUpdates(ctx, legId), (due) => due && sendUpdates(ctx, due));
}

async function findDueUpdates(ctx, legId) {
  const fix = await driverFix(ctx, legId);
  const [leg, carpool] = [await findLeg(ctx.db, legId), await findCarpoolOfLeg(ctx.db, legId)];
  if (!fix || !isUsableFix(fix) || !carpool || !leg.driverMemberId) return null;
  const drive = await loadDrive(ctx, carpool, leg);
  await notePlacesReached(ctx, drive, fix);
  const awaited = drive.riders.filter((rider) => awaitsUpdate(drive, rider));
  if (awaited.length === 0 || !givesEta(fix, ctx.clock.now())) return null;

  const { secTo, approximate } = await planRest(ctx, drive, fix);
  const etas = new Map();
  for (const rider of awaited) {
    const etaSec = secTo(endsOfRide(drive, rider.familyId).pickup);
    if (dueUpdate(rider, etaSec)) etas.set(rider.familyId, { etaSec, approximate });
  }
  return etas.size > 0 ? { ...drive, carpool, etasByFamily: etas } : null;
}

function awaitsUpdate(drive, rider) {
  // The driver's own family needs no word that the car is already with them.
  const isWithDriver = rider.familyId === drive.driver?.familyId && rider.reachedPickup;
  const { pickup } = endsOfRide(drive, rider.familyId);
  return pickup && isWaiting(rider) && !rider.sent2 && !isWithDriver;
}

async function notePlacesReached(ctx, drive, fix) {
  const isAt = (place) => place && distanceM(fix, place) <= ARRIVAL_RADIUS_M;
  const tests = {
    reachedPickup: (rider) => isAt(endsOfRide(drive, rider.familyId).pickup),
    reachedDropOff: (rider) =>
      (rider.reachedPickup || isAboard(rider)) && isAt(endsOfRide(drive, rider.familyId).dropOff),
  };
  for (const [flag, isReached] of Object.entries(tests)) {
    const riders = drive.riders.filter((rider) => !rider[flag] && isReached(rider));
    await updateRiderProgress(ctx.db, drive.leg.id, riderIdsOf(riders), { [flag]: 1 });
    for (const rider of riders) rider[flag] = 1;
  }
}

function sendUpdates(ctx, { carpool, leg, driver, etasByFamily }) {
  return transact(ctx, async (ctx) => {
    await lockCarpool(ctx.db, carpool.id);
    // The leg may have ended or changed hands, or a rider got in, while the route was worked out.
    const [viewer] = await legViewers(ctx, [leg.id]);
    if (!viewer?.fix || viewer.driverMemberId !== leg.driverMemberId) return;
    const waiting = (await listRiderProgress(ctx.db, leg.id)).filter(isWaiting);
    const guardians = groupBy(await listRidersGuardians(ctx.db, [leg.id]), 'familyId');

    for (const [familyId, eta] of etasByFamily) {
      const riders = waiting.filter(
        (rider) => rider.familyId === familyId && dueUpdate(rider, eta.etaSec),
      );
      if (riders.length === 0) continue;
      const update = dueUpdate(riders[0], eta.etaSec);
      await updateRiderProgress(ctx.db, leg.id, riderIdsOf(riders), { [`sent${update}`]: 1 });
      const guardianIds = guardians.get(familyId).map(({ guardianId }) => guardianId);
      const readers = new Set([...guardianIds, ...riderIdsOf(riders)]);
      readers.delete(driver.id);
      const { title, body } = updateWords(update, firstName(driver.displayName), eta);
      await raiseAlerts(
        ctx,
        [...readers].map((memberId) => ({
          memberId,
          aboutMemberId: driver.id,
          topicId: topicOf(riders[0]),
          title,
          body: `${carpool.name}, ${rideName(leg)}. ${body}`,
          data: { type: `leg:${update}`, carpoolId: carpool.id, legId: leg.id, ...eta },
        })),
      );
    }
  });
}
