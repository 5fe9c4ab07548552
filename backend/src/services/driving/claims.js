import { MAX_LEGS_PER_CARPOOL } from '@family/common/limits';
import { conflict, forbidden, notFound, Refusal } from '../../errors.js';
import { countDrivesOf, listCarpoolLegsById, setDriver } from '../../models/drives.js';
import { listRidersGuardians } from '../../models/riders.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { groupBy, idsOf, indexBy } from '../base/groupBy.js';
import { afterCommit } from '../base/work.js';
import { tellCarpoolChanged, withCarpoolLocked } from '../carpools/carpoolAccess.js';
import { wakeDrivers } from '../carpools/legChanges.js';
import { assertNotOver, changeLeg } from '../carpools/legs.js';
import { resetLegProgress } from './legProgress.js';
import { aboutRides, countRides, needsDriverTitle } from './rideWords.js';
import { firstName } from './riderViews.js';
import { isNearEnoughToWarn, warnCarpool } from './uncoveredLegs.js';

// Every change here is made under the carpool's lock, which is what makes claims first come,
// first served.

// Each of a driver's check-ins reads their coming drives.
const MAX_COMING_DRIVES = MAX_LEGS_PER_CARPOOL;

export function assertDriver(caller, leg) {
  if (leg.driverMemberId !== caller.memberId)
    throw forbidden("Only this ride's driver can do this.");
}

/** Refuses a claim that cannot stand. `shown` is what the driver saw of the leg. */
function assertClaimable(ctx, caller, leg, shown) {
  if (!leg) throw notFound();
  assertNotOver(ctx, leg);
  if (leg.driverMemberId === caller.memberId) return;
  if (leg.driverMemberId) throw conflict('LEG_TAKEN', 'Someone else took this leg');
  if (Object.entries(shown).some(([column, value]) => leg[column] !== value))
    throw conflict('LEG_MOVED', "This ride's time has changed. Look at it again.");
}

export function claimLeg(ctx, caller, legId, shown) {
  return changeLeg(ctx, caller, legId, (ctx, leg, carpool) => {
    assertClaimable(ctx, caller, leg, shown);
    return takeLegs(ctx, caller, carpool, [leg]);
  });
}

/** Claims each leg that is still to be had, and says why each of the others was not. */
export function claimLegs(ctx, caller, carpoolId, claims) {
  const shownById = indexBy(claims, 'id');
  return withCarpoolLocked(ctx, caller, carpoolId, async (ctx, carpool) => {
    const legs = indexBy(await listCarpoolLegsById(ctx.db, carpoolId, [...shownById.keys()]), 'id');
    const refused = [];
    for (const [legId, shown] of shownById) {
      try {
        assertClaimable(ctx, caller, legs.get(legId), shown);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        refused.push({ legId, code: error.code, error: error.message });
        legs.delete(legId);
      }
    }
    await takeLegs(ctx, caller, carpool, [...legs.values()]);
    await tellCarpoolChanged(ctx, carpoolId, [...legs.values()]);
    return { claimed: [...legs.keys()], refused };
  });
}

async function takeLegs(ctx, caller, carpool, claimable) {
  const legs = claimable.filter((leg) => !leg.driverMemberId);
  if (legs.length === 0) return;
  const drives = await countDrivesOf(ctx.db, caller.memberId, ctx.clock.now());
  if (drives + legs.length > MAX_COMING_DRIVES)
    throw conflict('TOO_MANY_DRIVES', `You can have at most ${MAX_COMING_DRIVES} coming drives.`);
  await changeDriver(ctx, legs, caller.memberId);
  const readers = await legsByGuardian(ctx, legs);
  readers.delete(caller.memberId);
  await raiseAlerts(
    ctx,
    [...readers].map(([memberId, theirLegs]) => ({
      memberId,
      aboutMemberId: caller.memberId,
      title: `${firstName(caller.displayName)} will drive ${countRides(theirLegs)}`,
      ...aboutRides('leg:covered', carpool, theirLegs),
    })),
  );
}

export function releaseLeg(ctx, caller, legId) {
  return changeLeg(ctx, caller, legId, (ctx, leg, carpool) => {
    assertDriver(caller, leg);
    assertNotOver(ctx, leg);
    if (ctx.clock.now() >= leg.windowStart)
      throw conflict('LEG_STARTED', 'This ride has started, so it cannot be released.');
    return releaseLegs(ctx, carpool, [leg], caller.memberId);
  });
}

/**
 * Takes legs from their drivers, and alerts each of their riders' guardians once. `releasedBy` is a
 * driver who gave them up by choice, and is alerted too. The alert names nobody, so it outlives a
 * driver who is being erased.
 */
export async function releaseLegs(ctx, carpool, legs, releasedBy) {
  if (legs.length === 0) return;
  await changeDriver(ctx, legs, null);
  const readers = await legsByGuardian(ctx, legs);
  // The whole carpool is warned of a near leg with riders, in the same words, so that does instead.
  const now = ctx.clock.now();
  const urgent = new Set(
    [...readers.values()].flat().filter((leg) => isNearEnoughToWarn(leg, now)),
  );
  if (urgent.size > 0) await afterCommit(ctx, (ctx) => warnCarpool(ctx, carpool.id));
  if (releasedBy) readers.set(releasedBy, legs);
  const alerts = [...readers].flatMap(([memberId, theirLegs]) => {
    const rest = theirLegs.filter((leg) => !urgent.has(leg));
    if (rest.length === 0) return [];
    return {
      memberId,
      title: needsDriverTitle(rest),
      ...aboutRides('leg:released', carpool, rest),
    };
  });
  await raiseAlerts(ctx, alerts);
}

async function changeDriver(ctx, legs, driverMemberId) {
  await setDriver(ctx.db, idsOf(legs), driverMemberId);
  // A driver who claims a delayed leg again goes on from where they were.
  const goesOn = (leg) => driverMemberId !== null && driverMemberId === leg.formerDriverMemberId;
  await resetLegProgress(
    ctx,
    legs.map((leg) => ({ id: leg.id, keepsMarks: goesOn(leg) })),
  );
  await wakeDrivers(ctx, [...legs, { driverMemberId }]);
}

/** A Map from each guardian to those of these legs that they have a rider on, soonest first. */
async function legsByGuardian(ctx, legs) {
  const byId = indexBy(legs, 'id');
  const guardians = groupBy(await listRidersGuardians(ctx.db, [...byId.keys()]), 'guardianId');
  return new Map(
    [...guardians].map(([guardianId, rows]) => [
      guardianId,
      rows.map(({ legId }) => byId.get(legId)).sort((a, b) => a.windowStart - b.windowStart),
    ]),
  );
}
