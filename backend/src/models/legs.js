import { sql } from 'kysely';
import { writeChanges } from './bulkUpdates.js';
import { insertAll } from './inserts.js';
import { legEndsAfter } from './legWindows.js';

export function insertLegs(db, rows) {
  return insertAll(db, 'legs', rows);
}

export function saveLegChanges(db, changes) {
  return writeChanges(db, 'legs', changes);
}

export function findLeg(db, id) {
  return db.selectFrom('legs').selectAll().where('id', '=', id).executeTakeFirst();
}

/**
 * The condition that a leg's columns equal `match`. It may also have to end after `endingAfter`,
 * be among `legIds`, or belong to one of `eventIds`.
 */
export function legMatches({ endingAfter, legIds, eventIds, ...match }) {
  const among = (eb, column, ids) => ids && (ids.length > 0 ? eb(column, 'in', ids) : eb.or([]));
  return (eb) =>
    eb.and(
      [
        eb.and(match),
        endingAfter !== undefined && legEndsAfter(eb, endingAfter),
        among(eb, 'legs.id', legIds),
        among(eb, 'legs.eventId', eventIds),
      ].filter(Boolean),
    );
}

export function listLegRows(db, match) {
  return db.selectFrom('legs').selectAll().where(legMatches(match)).execute();
}

/** The legs that `match` as `{ id, eventId }`, in order. */
export function listLegIds(db, match) {
  return db
    .selectFrom('legs')
    .select(['id', 'eventId'])
    .where(legMatches(match))
    .orderBy('windowStart')
    .orderBy('id')
    .execute();
}

/** A Map from a family's id to the number of legs that it has driven or claimed. */
export async function countDrivesByFamily(db, carpoolId) {
  const byDriver = db
    .selectFrom('legs')
    .select(({ fn }) => ['driverMemberId', fn.countAll().as('drives')])
    .where('carpoolId', '=', carpoolId)
    .groupBy('driverMemberId');
  const rows = await db
    .selectFrom(byDriver.as('byDriver'))
    .innerJoin('members', 'members.id', 'byDriver.driverMemberId')
    .select((eb) => ['familyId', eb.cast(eb.fn.sum('drives'), 'integer').as('drives')])
    .groupBy('familyId')
    .execute();
  return new Map(rows.map(({ familyId, drives }) => [familyId, drives]));
}

export async function hasLegsEndedBy(db, carpoolId, time) {
  const leg = await db
    .selectFrom('legs')
    .select('id')
    .where('carpoolId', '=', carpoolId)
    .where('windowStart', '<', time)
    .where('windowEnd', '<=', time)
    .limit(1)
    .executeTakeFirst();
  return Boolean(leg);
}

/** The legs that `match`, in order, with their events and drivers. */
export function listLegs(db, match) {
  return db
    .selectFrom('legs')
    .leftJoin('events', 'events.id', 'legs.eventId')
    .leftJoin('members as driver', 'driver.id', 'legs.driverMemberId')
    .selectAll('legs')
    .select(['events.title', 'events.location', 'events.start as eventStart', 'events.arriveBy'])
    .select(['driver.displayName as driverName', 'driver.familyId as driverFamilyId'])
    .where(legMatches(match))
    .orderBy('windowStart')
    .orderBy('legs.id')
    .execute();
}

/** A query for a carpool's legs that are neither over nor cancelled. */
export function comingLegs(db, carpoolId, now) {
  return db
    .selectFrom('legs')
    .where('carpoolId', '=', carpoolId)
    .where((eb) => legEndsAfter(eb, now))
    .where('state', 'not in', ['done', 'cancelled']);
}

export function listComingLegs(db, carpoolId, now) {
  return comingLegs(db, carpoolId, now).selectAll().execute();
}

export function summarizeComingLegs(db, carpoolId, now) {
  return comingLegs(db, carpoolId, now)
    .select(({ fn }) => [
      fn.countAll().as('legs'),
      fn.count('driverMemberId').as('claimed'),
      fn.min('windowStart').as('nextAt'),
    ])
    .executeTakeFirst();
}

export async function countLegs(db, carpoolId) {
  const { count } = await db
    .selectFrom('legs')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('carpoolId', '=', carpoolId)
    .executeTakeFirst();
  return count;
}

export async function updateLegRow(db, id, changes) {
  await db.updateTable('legs').set(changes).where('id', '=', id).execute();
}

// SQLite uses a partial index only when the value is written into the query.
const awaitingRiders = (db) => db.selectFrom('legs').where('awaitsStandingRiders', '=', sql.lit(1));

/** Takes the mark off the soonest legs that wait for their standing riders, and gives their ids. */
export async function takeLegsAwaitingRiders(db, carpoolId, limit) {
  const soonest = awaitingRiders(db)
    .select('id')
    .where('carpoolId', '=', carpoolId)
    .orderBy('windowStart')
    .limit(limit);
  const rows = await db
    .updateTable('legs')
    .set({ awaitsStandingRiders: 0 })
    .where('id', 'in', soonest)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

export async function listCarpoolsAwaitingRiders(db) {
  const rows = await awaitingRiders(db).select('carpoolId').distinct().execute();
  return rows.map(({ carpoolId }) => carpoolId);
}
