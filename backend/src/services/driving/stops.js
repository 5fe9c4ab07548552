import { isDeepStrictEqual } from 'node:util';
import { DAY } from '@family/common/time';
import { listClaimedLegs } from '../../models/drives.js';
import { listMembers } from '../../models/members.js';
import { listFamilyRiderIds } from '../../models/riders.js';
import { listSeats } from '../../models/seats.js';
import { deleteStopRow, findStop, listStopsOfFamily, saveStopRow } from '../../models/stops.js';
import { assertGuardian } from '../base/callers.js';
import { idsOf } from '../base/groupBy.js';
import { joinedCarpool, tellCarpoolChanged, withCarpoolLocked } from '../carpools/carpoolAccess.js';
import { wakeDrivers } from '../carpools/legChanges.js';
import { alertDrivers } from './driverAlerts.js';
import { firstName } from './riderViews.js';

// The one stop that a family may give each of its carpools. driverStops.js is the driver's side.

const UNNAMED_LABEL = 'Family stop';

export async function readOwnStop(ctx, caller, carpoolId) {
  await joinedCarpool(ctx, caller, carpoolId);
  assertGuardian(caller);
  return (await findStop(ctx.db, { carpoolId, familyId: caller.familyId })) ?? null;
}

/** What the Visibility screen lists, for anyone in the family. */
export async function readOwnStops(ctx, caller) {
  const stops = await listStopsOfFamily(ctx.db, caller.familyId);
  return stops.map(({ carpoolId, carpoolName, label }) => ({ carpoolId, carpoolName, label }));
}

/** Saves the family's stop, or with null removes it. */
export function setOwnStop(ctx, caller, carpoolId, stop) {
  return withCarpoolLocked(ctx, caller, carpoolId, async (ctx, carpool) => {
    const key = { carpoolId, familyId: caller.familyId };
    if (isDeepStrictEqual({ ...(await findStop(ctx.db, key)) }, { ...stop })) return;
    await (stop ? saveStopRow(ctx.db, key, stop) : deleteStopRow(ctx.db, key));
    await tellDrivers(ctx, caller, carpool);
    await tellCarpoolChanged(ctx, carpoolId, []);
  });
}

// Any driver's phone may have saved the old stop, and a driver of the coming day may have read it.
async function tellDrivers(ctx, caller, carpool) {
  const now = ctx.clock.now();
  const claimed = await listClaimedLegs(ctx.db, carpool.id, now);
  const isSoon = ({ windowStart }) => windowStart <= now + DAY;
  const memberIds = idsOf(await listMembers(ctx.db, caller.familyId));
  const seats = await listSeats(ctx.db, idsOf(claimed.filter(isSoon)), memberIds);
  await alertDrivers(ctx, carpool, seats, {
    type: 'leg:stop',
    except: caller.memberId,
    title: () => 'A stop on your drive has changed',
  });
  await wakeDrivers(
    ctx,
    claimed.filter((leg) => !isSoon(leg)),
  );
}

/** The stops at which a member is collected, for a child's export. */
export async function stopsOfRider(ctx, { id, familyId }) {
  const stops = [];
  for (const stop of await listStopsOfFamily(ctx.db, familyId)) {
    if ((await listFamilyRiderIds(ctx.db, stop.carpoolId, familyId)).includes(id)) stops.push(stop);
  }
  return stops;
}

/**
 * Call it before a member who is being erased is taken off the carpool. The stop goes if they were
 * the family's only rider. If not, it stays for the others, without any text that names them.
 */
export async function forgetRiderAtStop(ctx, carpoolId, { id, familyId, displayName }) {
  const key = { carpoolId, familyId };
  const stop = await findStop(ctx.db, key);
  if (!stop) return;
  const riderIds = await listFamilyRiderIds(ctx.db, carpoolId, familyId);
  if (riderIds.length === 1 && riderIds[0] === id) return deleteStopRow(ctx.db, key);
  const namesThem = (text) => asWords(text ?? '').includes(asWords(firstName(displayName)));
  await saveStopRow(ctx.db, key, {
    ...stop,
    label: namesThem(stop.label) ? UNNAMED_LABEL : stop.label,
    note: namesThem(stop.note) ? null : stop.note,
  });
}

// Each word stands between spaces, so that "Mia's gate" names Mia and "Miami Road" does not.
const asWords = (text) => ` ${text.toLowerCase()} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
