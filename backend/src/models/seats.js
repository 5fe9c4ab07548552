import { sql } from 'kysely';
import { MAX_RIDERS_PER_LEG } from '@family/common/limits';
import { legMatches } from './legs.js';

// A seat is one rider on one leg. A `scope` is `{ carpoolId, id?, eventId?, now? }`: the legs with
// those columns, and with `now` only the ones that have not ended. Cancelled legs are among them,
// since they may be restored.

function legsIn(db, { now, ...columns }) {
  return db
    .selectFrom('legs')
    .select('legs.id')
    .where(legMatches({ ...columns, endingAfter: now }))
    .$if(now !== undefined, (legs) => legs.where('state', '!=', 'done'));
}

/** A subquery for the seats of the row of `legs` at hand. */
export function seatsOfLeg(eb) {
  return eb
    .selectFrom('legRiders')
    .select('legRiders.legId')
    .whereRef('legRiders.legId', '=', 'legs.id');
}

const seatOf = (eb, memberId) => seatsOfLeg(eb).where('riderMemberId', '=', memberId);
// The cast has each leg's few seats read once, instead of being searched for each member in turn.
const isAmong = (column, memberIds) => (eb) => eb(eb.cast(column, 'text'), 'in', memberIds);
const hasAny = async (query) => Boolean(await query.limit(1).executeTakeFirst());

/** Whether a leg in `scope` has no room for this member. */
export function hasFullLeg(db, scope, memberId) {
  const otherRiders = (eb) =>
    seatsOfLeg(eb)
      .clearSelect()
      .select(({ fn }) => fn.countAll().as('count'))
      .where('riderMemberId', '!=', memberId);
  return hasAny(legsIn(db, scope).where(otherRiders, '>=', MAX_RIDERS_PER_LEG));
}

export function isAboardAny(db, scope, memberId) {
  const isAboard = (eb) => eb.exists(seatOf(eb, memberId).where('mark', '=', 'aboard'));
  return hasAny(legsIn(db, scope).where(isAboard));
}

function insertSeats(db, legs, memberId) {
  const newSeats = legs
    .where((eb) => eb.not(eb.exists(seatOf(eb, memberId))))
    .select(sql`cast(${memberId} as text)`.as('riderMemberId'));
  return db
    .insertInto('legRiders')
    .columns(['legId', 'riderMemberId'])
    .expression(newSeats)
    .returning('legId')
    .execute();
}

/** Puts a member on the legs in `scope`, and gives `{ legId }` for each new seat. */
export function seatRider(db, scope, memberId) {
  return insertSeats(db, legsIn(db, scope), memberId);
}

/** Does the same on up to `limit` legs that have no driver to tell, and says how many. */
export async function seatRiderQuietly(db, scope, memberId, limit) {
  const legs = legsIn(db, scope).where('driverMemberId', 'is', null).limit(limit);
  return (await insertSeats(db, legs, memberId)).length;
}

/** Takes members off the legs in `scope`, and gives `{ legId }` for each seat that they had. */
export function unseatRiders(db, scope, memberIds) {
  return db
    .deleteFrom('legRiders')
    .where(isAmong('riderMemberId', memberIds))
    .where('legId', 'in', legsIn(db, scope))
    .returning('legId')
    .execute();
}

/**
 * Does the same for up to `limit` seats, and says how many. A leg that is still to be driven keeps
 * one of them, so that `unseatRiders` finds every leg whose driver has to be told.
 */
export async function unseatRidersQuietly(db, scope, memberIds, limit) {
  const anotherOfTheirs = (eb) =>
    seatsOfLeg(eb)
      .where(isAmong('legRiders.riderMemberId', memberIds))
      .whereRef('legRiders.riderMemberId', '<', 'seat.riderMemberId');
  // A cross join makes SQLite go leg by leg, so a chunk's rows lie together and few pages change.
  const seats = legsIn(db, scope)
    .crossJoin('legRiders as seat')
    .whereRef('seat.legId', '=', 'legs.id')
    .select('seat.riderMemberId')
    .where(isAmong('seat.riderMemberId', memberIds))
    .where((eb) => eb('state', 'not in', ['claimed', 'live']).or(eb.exists(anotherOfTheirs(eb))))
    .limit(limit);
  const { numDeletedRows } = await db
    .deleteFrom('legRiders')
    .where((eb) => eb(eb.refTuple('legId', 'riderMemberId'), 'in', seats))
    .executeTakeFirst();
  return Number(numDeletedRows);
}
