import { MAX_LEGS_PER_CARPOOL } from '@family/common/limits';
import { DAY, toIso } from '@family/common/time';
import { listJoinedCarpools } from '../../models/carpools.js';
import { listDrivesOf, listFamilyLegIds } from '../../models/drives.js';
import { indexBy } from '../base/groupBy.js';
import { joinedLeg } from '../carpools/carpoolAccess.js';
import { legView, legViews } from '../carpools/carpoolViews.js';

const AGENDA_MS = 7 * DAY;
// Over 28 rides a day, which no family has. It keeps the reply small whatever is stored.
const MAX_AGENDA_LEGS = 200;

const withCarpool = (leg, { name, timeZone }) => ({ ...leg, carpoolName: name, timeZone });

/** The legs of the next 7 days that the caller's family drives or rides, soonest first. */
export async function readAgenda(ctx, caller) {
  const now = ctx.clock.now();
  const carpools = indexBy(await listJoinedCarpools(ctx.db, caller.familyId), 'id');
  const ids = await listFamilyLegIds(ctx.db, caller.familyId, {
    carpoolIds: [...carpools.keys()],
    now,
    until: now + AGENDA_MS,
    limit: MAX_AGENDA_LEGS + 1,
  });
  const legIds = ids.slice(0, MAX_AGENDA_LEGS);
  const legs = legIds.length > 0 ? await legViews(ctx, caller, { legIds }) : [];
  return {
    legs: legs
      .map((leg) => withCarpool(leg, carpools.get(leg.carpoolId)))
      .sort((a, b) => Date.parse(a.windowStart) - Date.parse(b.windowStart)),
    hasMore: ids.length > legIds.length,
  };
}

export async function readLeg(ctx, caller, legId) {
  const { carpool } = await joinedLeg(ctx, caller, legId);
  return withCarpool(await legView(ctx, caller, legId), carpool);
}

/** The caller's own coming drives, against which the app checks a new claim for a clash. */
export async function readOwnDrives(ctx, caller) {
  const drives = await listDrivesOf(ctx.db, caller.memberId, {
    now: ctx.clock.now(),
    limit: MAX_LEGS_PER_CARPOOL,
  });
  return drives.map((drive) => ({
    ...drive,
    windowStart: toIso(drive.windowStart),
    windowEnd: toIso(drive.windowEnd),
  }));
}
