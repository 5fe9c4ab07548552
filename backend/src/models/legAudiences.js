import { sql } from 'kysely';
import { idsIn, isPostgres } from './dialect.js';

const FEW_MEMBERS = 5;

/** Everyone in the families that take part in a carpool, as `{ id, familyId, role, rides }`. */
export function listParticipants(db, carpoolId) {
  return db
    .selectFrom('carpoolFamilies')
    .innerJoin('members', 'members.familyId', 'carpoolFamilies.familyId')
    .select(['members.id', 'members.familyId', 'members.role'])
    .select((eb) =>
      eb
        .selectFrom('legRiders')
        .select(eb.lit(1).as('found'))
        .whereRef('riderMemberId', '=', 'members.id')
        .orderBy('riderMemberId')
        .limit(1)
        .as('rides'),
    )
    .where('carpoolId', '=', carpoolId)
    .where('status', '=', 'joined')
    .execute();
}

/** Which of these members ride on these legs, as `{ legId, riderMemberId }`. */
export function listSeats(db, legIds, memberIds) {
  // Looking up every pair of a leg and a member pays only for a few members. An expression in
  // place of the column has the database read each leg's riders instead.
  const rider = memberIds.length <= FEW_MEMBERS ? 'riderMemberId' : sql`"riderMemberId" || ''`;
  return db
    .selectFrom('legRiders')
    .select(['legId', 'riderMemberId'])
    .where('legId', 'in', idsIn(db, JSON.stringify(legIds)))
    .where(rider, 'in', idsIn(db, JSON.stringify(memberIds)))
    .execute();
}

/** The riders of these legs, with their names and marks. */
export function listRidersOfLegs(db, legIds) {
  // Until PostgreSQL has counted a new season, it reads every seat for any other form of this query.
  const isOnThem = isPostgres(db)
    ? sql`"legId" = any(array${idsIn(db, JSON.stringify(legIds))})`
    : sql`"legId" in ${idsIn(db, JSON.stringify(legIds))}`;
  return db
    .with(
      (table) => table('seats').materialized(),
      (db) => db.selectFrom('legRiders').selectAll().where(isOnThem),
    )
    .selectFrom('seats')
    .innerJoin('members', 'members.id', 'seats.riderMemberId')
    .innerJoin('families', 'families.id', 'members.familyId')
    .select(['legId', 'riderMemberId', 'mark', 'markedAt'])
    .select(['displayName', 'familyId', 'families.name as familyName'])
    .execute();
}
