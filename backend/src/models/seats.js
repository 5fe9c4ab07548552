import { sql } from 'kysely';
import { MAX_RIDERS_PER_LEG } from '@family/common/limits';
import { idsIn } from './dialect.js';
import { legEndsAfter, legIsSeen } from './legWindows.js';

// A seat is one rider on one leg. A `scope` is `{ carpoolId, id?, eventId?, now? }`: the legs with
// those columns, and with `now` only the ones that have not ended. A cancelled event's legs count
// even after their day, since it may be played on another.

/** One transaction writes no more seats than this, since check-ins wait for it. */
export const SEATS_AT_ONCE = 500;
const FEW_MEMBERS = 10;

function legsIn(db, { now, ...columns }) {
  const mayBeDriven = (eb) =>
    eb.or([legEndsAfter(eb, now).and('state', '!=', 'done'), eb('cancelledWithEvent', '=', 1)]);
  return db
    .selectFrom('legs')
    .select('legs.id')
    .where((eb) => eb.and(columns))
    .$if(now !== undefined, (legs) => legs.where(mayBeDriven));
}

/** A subquery for the seats of the row of `legs` at hand. */
export function seatsOfLeg(eb) {
  return eb
    .selectFrom('legRiders')
    .select('legRiders.legId')
    .whereRef('legRiders.legId', '=', 'legs.id');
}

const seatOf = (eb, memberId) => seatsOfLeg(eb).where('riderMemberId', '=', memberId);
const hasAny = async (query) => Boolean(await query.limit(1).executeTakeFirst());

// Looking up every pair of a leg and a member pays only for a few members. The cast has the
// database read each leg's seats once instead.
function isSeatOf(eb, memberIds) {
  const isFew = memberIds.length <= FEW_MEMBERS;
  return eb(isFew ? 'riderMemberId' : eb.cast('riderMemberId', 'text'), 'in', memberIds);
}

// With `not exists`, PostgreSQL expects a new rider to have one seat, and rereads them all for each leg.
function legsWithout(db, scope, memberId) {
  const seated = db.selectFrom('legRiders').select('legId').where('riderMemberId', '=', memberId);
  return legsIn(db, scope).where('legs.id', 'not in', seated);
}

/** Which of these members ride on these legs, as `{ legId, riderMemberId }`. */
export function listSeats(db, legIds, memberIds) {
  return db
    .selectFrom('legRiders')
    .select(['legId', 'riderMemberId'])
    .where('legId', 'in', idsIn(db, JSON.stringify(legIds)))
    .where((eb) => isSeatOf(eb, memberIds))
    .execute();
}

/** Whether a leg in `scope` has no room for this member. */
export function hasFullLeg(db, scope, memberId) {
  const riders = (eb) =>
    seatsOfLeg(eb)
      .clearSelect()
      .select(({ fn }) => fn.countAll().as('count'));
  return hasAny(legsWithout(db, scope, memberId).where(riders, '>=', MAX_RIDERS_PER_LEG));
}

/** Whether this member is in the car on a leg in `scope` that is under way at `now`. */
export function isAboardAny(db, scope, memberId, now) {
  return hasAny(
    legsIn(db, scope)
      .where((eb) => legIsSeen(eb, now))
      .where((eb) => eb.exists(seatOf(eb, memberId).where('mark', '=', 'aboard'))),
  );
}

// The nearest legs change last, in the transaction that tells their drivers.
const farthestFew = (legs) => legs.orderBy('windowStart', 'desc').limit(SEATS_AT_ONCE);

/** Gives a member up to `SEATS_AT_ONCE` new seats in `scope`, and returns `{ legId }` for each. */
export function seatRider(db, scope, memberId) {
  const newSeats = legsWithout(db, scope, memberId)
    .select(sql`cast(${memberId} as text)`.as('riderMemberId'))
    .$call(farthestFew);
  return db
    .insertInto('legRiders')
    .columns(['legId', 'riderMemberId'])
    .expression(newSeats)
    .returning('legId')
    .execute();
}

/** Takes away as many of these members' seats in `scope`, and returns `{ legId }` for each. */
export function unseatRiders(db, scope, memberIds) {
  // A cross join makes SQLite go leg by leg, so the rows lie together and few pages change.
  const seats = legsIn(db, scope)
    .crossJoin('legRiders')
    .whereRef('legId', '=', 'legs.id')
    .select('riderMemberId')
    .where((eb) => isSeatOf(eb, memberIds))
    .$call(farthestFew);
  return db
    .deleteFrom('legRiders')
    .where((eb) => eb(eb.refTuple('legId', 'riderMemberId'), 'in', seats))
    .returning('legId')
    .execute();
}
