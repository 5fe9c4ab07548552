import { sql } from 'kysely';
import { writeChanges } from './bulkUpdates.js';
import { idsIn } from './dialect.js';
import { legEndsAfter } from './legWindows.js';
import { preparedInsert } from './prepared.js';

export const insertLegs = preparedInsert('legs', [
  'id',
  'eventId',
  'carpoolId',
  'direction',
  'windowStart',
  'windowEnd',
  'state',
  'awaitsStandingRiders',
]);

export function saveLegChanges(db, changes) {
  return writeChanges(db, 'legs', changes);
}

export function findLeg(db, id) {
  return db.selectFrom('legs').selectAll().where('id', '=', id).executeTakeFirst();
}

/**
 * The condition that a leg's columns equal `match`. It may also have to end after `endingAfter`, be
 * among `legIds`, belong to one of `eventIds`, or do either for one of a few `entryIds`.
 */
export function legMatches(db, { endingAfter, legIds, eventIds, entryIds, ...match }) {
  return (eb) =>
    eb.and(
      [
        eb.and(match),
        endingAfter !== undefined && legEndsAfter(eb, endingAfter),
        legIds && eb('legs.id', 'in', idsIn(db, JSON.stringify(legIds))),
        eventIds && eb('legs.eventId', 'in', idsIn(db, JSON.stringify(eventIds))),
        entryIds && isOfEntries(eb, entryIds),
      ].filter(Boolean),
    );
}

// PostgreSQL uses both indexes for an `or` only when the ids are given one by one.
function isOfEntries(eb, ids) {
  return ids.length > 0 ? eb('legs.id', 'in', ids).or('legs.eventId', 'in', ids) : eb.or([]);
}

export function listLegRows(db, match) {
  return db.selectFrom('legs').selectAll().where(legMatches(db, match)).execute();
}

/** The legs that `match` as `{ id, eventId }`, in order. */
export function listLegIds(db, match) {
  return db
    .selectFrom('legs')
    .select(['id', 'eventId'])
    .where(legMatches(db, match))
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

/** The legs that `match`, in order, with their events, drivers and `riderIds`. */
export async function listLegs(db, match) {
  const legs = await db
    .selectFrom('legs')
    .leftJoin('events', 'events.id', 'legs.eventId')
    .leftJoin('members as driver', 'driver.id', 'legs.driverMemberId')
    .selectAll('legs')
    .select(['events.title', 'events.location', 'events.start as eventStart', 'events.arriveBy'])
    .select(['driver.displayName as driverName', 'driver.familyId as driverFamilyId'])
    .select((eb) =>
      eb
        .selectFrom('legRiders')
        .select(sql`string_agg("riderMemberId", ',')`.as('ids'))
        .whereRef('legId', '=', 'legs.id')
        .as('riderIds'),
    )
    .where(legMatches(db, match))
    .orderBy('windowStart')
    .orderBy('legs.id')
    .execute();
  for (const leg of legs) leg.riderIds = leg.riderIds?.split(',') ?? [];
  return legs;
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
