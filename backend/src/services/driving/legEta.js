import { legStateAt } from '@family/common/legs';
import { joinedLeg } from '../carpools/carpoolAccess.js';
import { givesEta } from '../pickups/approachUpdates.js';
import { estimateEta } from '../region/eta.js';
import { legViewers, visibleFix } from '../visibility/visibility.js';
import { endsOfRide, isAboard, isWaiting, loadDrive, planRest, stopOf } from './itinerary.js';

const noEta = (reason) => ({ eta: null, reason });

/** The `eta` to the `place` where the caller's rider next gets in or out, or a `reason` for none. */
export async function legEta(ctx, caller, legId) {
  const { leg, carpool } = await joinedLeg(ctx, caller, legId);
  const driverFix = async () =>
    (await legViewers(ctx, [legId])).find(
      ({ viewerMemberId, driverMemberId }) =>
        viewerMemberId === caller.memberId && driverMemberId === leg.driverMemberId,
    )?.fix;
  if (legStateAt(leg, ctx.clock.now()) !== 'live') return noEta('notLive');
  const fix = await driverFix();
  if (!fix) return noEta('noPosition');
  if (!givesEta(fix, ctx.clock.now())) return noEta('poorPosition');
  const answer = await etaFrom(ctx, caller, await loadDrive(ctx, carpool, leg), fix);
  // The window may have closed while the route was being worked out.
  return (await driverFix()) ? answer : noEta('noPosition');
}

async function etaFrom(ctx, caller, drive, fix) {
  const riders = drive.riders.filter(({ familyId }) => familyId === caller.familyId);
  if (!riders.some(isWaiting) && !riders.some(isAboard)) return noEta('noRiderLeft');
  const stop = stopOf(drive, caller.familyId);

  if (!stop && drive.leg.direction === 'from') {
    const viewer = await visibleFix(ctx, caller.memberId, caller.memberId);
    if (!viewer) return noEta('noStop');
    return { eta: { ...(await estimateEta(ctx, fix, viewer)), target: 'viewer' } };
  }

  const { pickup, dropOff } = endsOfRide(drive, caller.familyId);
  const place = stop && riders.some(isWaiting) ? pickup : dropOff;
  if (!place) return noEta('noDestination');
  const { secTo, approximate } = await planRest(ctx, drive, fix, { untilMarked: [stop] });
  const target = place === stop ? 'stop' : 'destination';
  return {
    eta: { etaSec: secTo(place), approximate, target },
    place: { name: place.name ?? place.label, lat: place.lat, lng: place.lng },
  };
}
