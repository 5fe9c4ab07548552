import { sql } from 'kysely';
import { idsIn, locking } from './dialect.js';
import { overwriting } from './inserts.js';
import { prepared, preparedInsert } from './prepared.js';

const STATE_COLUMNS = [
  'lat',
  'lng',
  'accuracyM',
  'batteryPct',
  'recordedAt',
  'lastHeardAt',
  'permission',
  'mode',
  'clockOffsetMs',
  'visits',
  'releaseAt',
  'pauses',
];

function states(db) {
  return db
    .selectFrom('trackingStates as state')
    .innerJoin('members', 'members.id', 'state.memberId')
    .select(['memberId', ...STATE_COLUMNS].map((column) => `state.${column}`))
    .select(['members.familyId', 'members.deviceId', 'members.sharingPaused']);
}

// Always in one order, so that two servers cannot deadlock.
const locked = (db, query) => query.orderBy('state.memberId').$call(locking(db, 'state'));

/** One row for each of these devices that is active and may share: its member's state, locked. */
export const lockStatesOfDevices = prepared((db, { deviceIds }) =>
  locked(
    db,
    states(db)
      .innerJoin('devices', 'devices.memberId', 'members.id')
      .innerJoin('families', 'families.id', 'members.familyId')
      .select(['devices.id as callerId', 'families.placesVersion'])
      .select((eb) =>
        eb
          .exists(
            eb
              .selectFrom('alertDeliveries')
              .select('alertId')
              .whereRef('alertDeliveries.deviceId', '=', 'devices.id'),
          )
          .as('hasAlerts'),
      )
      .where('devices.id', 'in', idsIn(db, deviceIds))
      .where('devices.status', '=', 'active')
      .where('members.consentStatus', 'in', ['not_required', 'verified']),
  ),
);

export function lockStates(db, memberIds) {
  return locked(
    db,
    states(db).where('state.memberId', 'in', idsIn(db, JSON.stringify(memberIds))),
  ).execute();
}

export function listStates(db, memberIds) {
  return states(db)
    .where('state.memberId', 'in', idsIn(db, JSON.stringify(memberIds)))
    .execute();
}

/** Writes back states that were read with a lock. */
export const saveStates = preparedInsert(
  'trackingStates',
  ['memberId', ...STATE_COLUMNS],
  overwriting(['memberId'], STATE_COLUMNS),
);

export async function listLiveMemberIds(db) {
  const rows = await db
    .selectFrom('trackingStates')
    .select('memberId')
    .where('mode', '=', sql.lit('live'))
    .execute();
  return rows.map((row) => row.memberId);
}

export async function listMemberIdsWithDueEvents(db, now) {
  const rows = await db
    .selectFrom('trackingStates')
    .select('memberId')
    .where('releaseAt', '<=', now)
    .execute();
  return rows.map((row) => row.memberId);
}
