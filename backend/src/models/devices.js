import { idsIn, locking } from './dialect.js';
import { prepared } from './prepared.js';

export async function insertDevice(db, device) {
  await db.insertInto('devices').values(device).execute();
}

export function findDevice(db, id) {
  return db.selectFrom('devices').selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockDevice(db, id) {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', id)
    .$call(locking(db))
    .executeTakeFirst();
}

export async function updateDevice(db, id, changes) {
  await db.updateTable('devices').set(changes).where('id', '=', id).execute();
}

/**
 * An active device and the member who uses it, if there is one. `mayResendLink` says that it is a
 * child's device, and that the request which linked it is still remembered.
 */
export const selectCaller = prepared((db, { deviceId }) =>
  db
    .selectFrom('devices')
    .leftJoin('members', 'members.id', 'devices.memberId')
    .select(['devices.id as deviceId', 'devices.platform', 'devices.accountId', 'devices.memberId'])
    .select(['members.familyId', 'members.role', 'members.displayName'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('deviceLinkCodes as code')
            .select('code.id')
            .whereRef('code.memberId', '=', 'devices.memberId')
            .whereRef('code.deviceId', '=', 'devices.id')
            .where('code.requestHash', 'is not', null),
        )
        .as('mayResendLink'),
    )
    .where('devices.id', '=', deviceId)
    .where('devices.status', '=', 'active'),
);

const selectActiveDevices = prepared((db, { memberIds }) =>
  db
    .selectFrom('devices')
    .select(['id', 'memberId', 'platform'])
    .where('memberId', 'in', idsIn(db, memberIds))
    .where('status', '=', 'active'),
);

export function listActiveDevices(db, memberIds) {
  return selectActiveDevices(db, { memberIds });
}

export function listDevices(db, memberId) {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('linkedAt')
    .execute();
}

// An access token lasts 15 minutes, so any sign-in that is in use keeps refreshing.
const lastUsedAt = (eb) => eb.fn.coalesce('refreshedAt', 'linkedAt');

/** An account's active sign-ins, the one unused for longest first. */
export function listSignIns(db, accountId) {
  return db
    .selectFrom('devices')
    .select('id')
    .where('accountId', '=', accountId)
    .where('status', '=', 'active')
    .orderBy(lastUsedAt)
    .execute();
}

function signInsUnusedSince(db, status, before) {
  return db
    .selectFrom('devices')
    .select('id')
    .where('accountId', 'is not', null)
    .where('status', '=', status)
    .where(lastUsedAt, '<', before);
}

export function listIdleSignIns(db, before) {
  return signInsUnusedSince(db, 'active', before).execute();
}

/** A subquery of the ids of the sign-ins that have ended, and were last used before this time. */
export function endedSignInIds(db, before) {
  return signInsUnusedSince(db, 'revoked', before);
}

/** A subquery of the ids of these members' devices that have one of these `statuses`. */
export function deviceIdsOf(db, memberIds, statuses) {
  return db
    .selectFrom('devices')
    .select('id')
    .where('memberId', 'in', memberIds)
    .where('status', 'in', statuses);
}

/** Deletes up to `limit` of the alerts' copies that wait for these devices, and says how many. */
export async function deleteSomeDeliveries(db, deviceIds, limit) {
  const some = db
    .selectFrom('alertDeliveries')
    .select(['deviceId', 'alertId'])
    .where('deviceId', 'in', deviceIds)
    .limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom('alertDeliveries')
    .where((eb) => eb(eb.refTuple('deviceId', 'alertId'), 'in', some))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export async function listActiveDeviceIds(db, ids) {
  const rows = await db
    .selectFrom('devices')
    .select('id')
    .where('id', 'in', idsIn(db, JSON.stringify(ids)))
    .where('status', '=', 'active')
    .execute();
  return rows.map((row) => row.id);
}

export async function attachDevicesToMember(db, accountId, memberId) {
  await db
    .updateTable('devices')
    .set({ memberId })
    .where('accountId', '=', accountId)
    .where('status', '=', 'active')
    .execute();
}

/** Revokes the active devices whose columns equal `match`, and returns them. */
export async function revokeDeviceRows(db, match, exceptId = '') {
  const revoked = await db
    .updateTable('devices')
    .set({ status: 'revoked' })
    .where((eb) => eb.and({ ...match, status: 'active' }))
    .where('id', '!=', exceptId)
    .returning(['id', 'memberId'])
    .execute();
  for (const { id, memberId } of revoked) {
    await db
      .updateTable('members')
      .set({ deviceId: null })
      .where('id', '=', memberId)
      .where('deviceId', '=', id)
      .execute();
  }
  return revoked;
}
