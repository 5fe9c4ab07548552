import { advanceLegStates } from '../../models/drives.js';
import { findLeg } from '../../models/legs.js';
import { clearLegProgress, clearMarksOfLegs, listUpdatedRiders } from '../../models/marks.js';
import { listRidersGuardianIds } from '../../models/riders.js';
import { tellMembers } from '../base/announcements.js';
import { groupBy, idsOf } from '../base/groupBy.js';
import { locationView } from '../base/views.js';
import { tellCarpoolChanged } from '../carpools/carpoolAccess.js';
import { legViewers, viewersOf } from '../visibility/visibility.js';
import { quietenUpdates, sendDueUpdates } from './approach.js';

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
  // The driver's own family has already been sent this position, where they may see it.
  const family = new Set(
    (await viewersOf(ctx, [driverMemberId])).map((viewer) => viewer.viewerMemberId),
  );
  const outsiders = viewerIds.filter((id) => !family.has(id));
  await tellMembers(ctx, outsiders, 'location:update', {
    memberId: driverMemberId,
    ...driverLocation,
  });
  await sendDueUpdates(ctx, legId);
}

/**
 * Forgets the updates and warnings of legs that have a new time or driver, or none. Each is
 * `{ id, keepsMarks }`, and loses its marks too unless it says so.
 */
export async function resetLegProgress(ctx, legs) {
  await quietenUpdates(ctx, await listUpdatedRiders(ctx.db, idsOf(legs)));
  await clearLegProgress(ctx.db, idsOf(legs));
  await clearMarksOfLegs(ctx.db, idsOf(legs.filter(({ keepsMarks }) => !keepsMarks)));
}

/** Reads follow the clock anyway. This stores each change, and tells the apps that are open. */
export async function advanceLegs(ctx) {
  const changed = await advanceLegStates(ctx.db, ctx.clock.now());
  for (const [carpoolId, legs] of groupBy(changed, 'carpoolId')) {
    const endedIds = idsOf(legs.filter(({ state }) => state === 'done'));
    await quietenUpdates(ctx, await listUpdatedRiders(ctx.db, endedIds));
    await tellCarpoolChanged(ctx, carpoolId, legs);
  }
}
