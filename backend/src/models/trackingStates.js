import { sql } from 'kysely';
import { idsIn, isPostgres } from './dialect.js';
import { overwriting } from './inserts.js';
import { prepared, preparedInsert } from './prepared.js';
import { hasConsent } from './visibility.js';

/** The columns that a check-in reads and writes back. */
export const STATE_COLUMNS = [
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
  'usableFixAt',
  'unsentEvents',
  'countedDay',
  'countedPoints',
  'phoneProblems',
];

function states(db) {
  return db
    .selectFrom('trackingStates as state')
    .innerJoin('members', 'members.id', 'state.memberId')
    .select(['memberId', ...STATE_COLUMNS].map((column) => `state.${column}`))
    .select(['members.familyId', 'members.role', 'members.deviceId', 'members.sharingPaused']);
}

// Rows are always locked in one order, so that two servers cannot deadlock. SQLite has one writer.
const locked = (db, query) =>
  isPostgres(db) ? query.orderBy('state.memberId').forUpdate('state') : query;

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
      .where(hasConsent('members')),
  ),
);

export function lockStates(db, memberIds) {
  return locked(
    db,
    states(db).where('state.memberId', 'in', idsIn(db, JSON.stringify(memberIds))),
  ).execute();
}

/**
 * Waits for the family's uploads, and keeps new ones out until the transaction ends. An upload
 * locks its state and then touches members, devices and alerts. So whatever changes those has to
 * lock the family, then this, and only then the rest, or the two can deadlock on PostgreSQL.
 */
export function lockFamilyStates(db, familyId) {
  return locked(db, states(db).where('members.familyId', '=', familyId)).execute();
}

export function listStates(db, memberIds) {
  return states(db)
    .where('state.memberId', 'in', idsIn(db, JSON.stringify(memberIds)))
    .execute();
}

const SAVED_COLUMNS = ['memberId', ...STATE_COLUMNS];
const upsertStates = preparedInsert(
  'trackingStates',
  SAVED_COLUMNS,
  overwriting(['memberId'], STATE_COLUMNS),
);

function ownColumns(state) {
  const row = {};
  for (const column of SAVED_COLUMNS) row[column] = state[column];
  return row;
}

/** Writes back states that were read with a lock, without the columns that were joined to them. */
export function saveStates(db, rows) {
  return upsertStates(db, rows.map(ownColumns));
}

/**
 * Records that a sharing device was heard from now, unless it was already heard after
 * `unlessAfter`.
 */
export function markHeardFrom(db, deviceId, { now, unlessAfter }) {
  const sharer = db
    .selectFrom('devices')
    .innerJoin('members', 'members.id', 'devices.memberId')
    .select('members.id')
    .where('devices.id', '=', deviceId)
    .where('members.deviceId', '=', deviceId);
  return db
    .updateTable('trackingStates')
    .set({ lastHeardAt: now })
    .where('memberId', 'in', sharer)
    .where('lastHeardAt', '<=', unlessAfter)
    .returning('memberId')
    .executeTakeFirst();
}

/** The children whose phones have been silent since a time, and whose silence is not yet judged. */
export function listSilentChildren(db, since) {
  return states(db)
    .innerJoin('devices', 'devices.id', 'members.deviceId')
    .where('members.role', '=', 'child')
    .where('members.sharingPaused', '=', 0)
    .where('devices.platform', '!=', 'web')
    .whereRef('devices.linkedAt', '<=', 'state.lastHeardAt')
    .where('state.lastHeardAt', '<=', since)
    .whereRef('state.judgedSilenceFrom', '<', 'state.lastHeardAt')
    .execute();
}

/**
 * Records that the silence which began at `lastHeardAt` has been dealt with. When several servers
 * try at once, only one gets true.
 */
export async function markSilenceJudged(db, { memberId, lastHeardAt }) {
  const { numUpdatedRows } = await db
    .updateTable('trackingStates')
    .set({ judgedSilenceFrom: lastHeardAt })
    .where('memberId', '=', memberId)
    .where('lastHeardAt', '=', lastHeardAt)
    .where('judgedSilenceFrom', '<', lastHeardAt)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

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
