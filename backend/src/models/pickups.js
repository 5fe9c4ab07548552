import { sql } from 'kysely';
import { idsIn, locking } from './dialect.js';
import { keepingExisting } from './inserts.js';

function pickups(db) {
  return db
    .selectFrom('pickups')
    .innerJoin('members as driver', 'driver.id', 'pickups.driverMemberId')
    .innerJoin('members as rider', 'rider.id', 'pickups.riderMemberId')
    .leftJoin('places', 'places.id', 'pickups.placeId')
    .selectAll('pickups')
    .select(['driver.displayName as driverName', 'rider.displayName as riderName'])
    .select('places.name as placeName');
}

const isActive = (eb) => eb('pickups.state', '=', sql.lit('active'));

/** Adds the pickup, unless that driver is already on the way to that rider. */
export async function insertPickup(db, pickup) {
  await keepingExisting(db.insertInto('pickups').values(pickup)).execute();
}

export function findPickup(db, id) {
  return pickups(db).where('pickups.id', '=', id).executeTakeFirst();
}

export function lockPickup(db, id) {
  return pickups(db).where('pickups.id', '=', id).$call(locking(db, 'pickups')).executeTakeFirst();
}

export function lockActivePickup(db, { driverMemberId, riderMemberId }) {
  return pickups(db)
    .where(isActive)
    .where('driverMemberId', '=', driverMemberId)
    .where('riderMemberId', '=', riderMemberId)
    .$call(locking(db, 'pickups'))
    .executeTakeFirst();
}

/** The pickups that these members drive or ride in, of those started since a time. */
export function listPickupsOf(db, memberIds, since) {
  return pickups(db)
    .where((eb) =>
      eb.or([eb('driverMemberId', 'in', memberIds), eb('riderMemberId', 'in', memberIds)]),
    )
    .where('startedAt', '>', since)
    .orderBy('startedAt', 'desc')
    .execute();
}

/** Each active pickup, with the time and accuracy of its driver's newest fix. */
export function listActivePickups(db) {
  return db
    .selectFrom('pickups')
    .innerJoin('trackingStates', 'trackingStates.memberId', 'pickups.driverMemberId')
    .select(['id', 'state', 'startedAt', 'etaAt', 'recordedAt', 'accuracyM'])
    .where(isActive)
    .execute();
}

export async function updatePickup(db, id, changes) {
  await db.updateTable('pickups').set(changes).where('id', '=', id).execute();
}

/** Those of these alerts that are updates of a pickup in which this member is the rider. */
export function listUpdatesAmong(db, riderMemberId, alertIds) {
  return db
    .selectFrom('alerts')
    .innerJoin('pickups', 'pickups.id', 'alerts.topicId')
    .innerJoin('members as rider', 'rider.id', 'pickups.riderMemberId')
    .select(['pickups.id', 'driverMemberId', 'alerts.data', 'rider.deviceId as riderDeviceId'])
    .where('alerts.id', 'in', idsIn(db, JSON.stringify(alertIds)))
    .where('riderMemberId', '=', riderMemberId)
    .execute();
}
