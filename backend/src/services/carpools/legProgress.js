import { advanceLegStates, findLeg } from '../../models/legs.js';
import { listRidersGuardianIds } from '../../models/riders.js';
import { tellMembers } from '../base/announcements.js';
import { joinedLeg, tellCarpoolChanged } from './carpoolAccess.js';
import { estimateEta } from '../pickups/eta.js';
import { locationView } from '../base/views.js';
import { legViewers, viewersOf, visibleFix } from '../visibility/visibility.js';

/** Sends the driver's newest fix to the riders' guardians, or tells them that there is none to see. */
export async function followLeg(ctx, legId) {
  const leg = await findLeg(ctx.db, legId);
  if (!leg) return;
  const about = { legId, carpoolId: leg.carpoolId };
  const viewers = await legViewers(ctx, [legId]);
  if (!viewers[0]?.fix) {
    return tellMembers(ctx, await listRidersGuardianIds(ctx.db, legId), 'leg:live', {
      ...about,
      driverLocation: null,
    });
  }

  const { driverMemberId, fix } = viewers[0];
  const driverLocation = locationView(fix);
  const viewerIds = viewers.map((viewer) => viewer.viewerMemberId);
  await tellMembers(ctx, viewerIds, 'leg:live', { ...about, driverLocation });
  // The driver's own family has had its update, if it may have one.
  const family = new Set(
    (await viewersOf(ctx, [driverMemberId])).map((viewer) => viewer.viewerMemberId),
  );
  const outsiders = viewerIds.filter((id) => !family.has(id));
  await tellMembers(ctx, outsiders, 'location:update', {
    memberId: driverMemberId,
    ...driverLocation,
  });
}

/** The driver's ETA to the destination on a "to" leg and to the viewer on a "from" leg, or null. */
export async function legEta(ctx, caller, legId) {
  const { leg, carpool } = await joinedLeg(ctx, caller, legId);
  const driverFix = async () =>
    (await legViewers(ctx, [legId])).find(
      ({ viewerMemberId }) => viewerMemberId === caller.memberId,
    )?.fix;
  const target = leg.direction === 'to' ? 'destination' : 'viewer';
  const from = await driverFix();
  const to =
    target === 'viewer'
      ? await visibleFix(ctx, caller.memberId, caller.memberId)
      : carpool.destinationName !== null && {
          lat: carpool.destinationLat,
          lng: carpool.destinationLng,
        };
  if (!from || !to) return null;
  const eta = await estimateEta(ctx, from, to);
  // The window may have closed while the route was being worked out.
  return (await driverFix()) ? { ...eta, target } : null;
}

/** Reads follow the clock anyway. This stores each change, and tells the apps that are open. */
export async function advanceLegs(ctx) {
  for (const carpoolId of await advanceLegStates(ctx.db, ctx.clock.now()))
    await tellCarpoolChanged(ctx, carpoolId);
}
