import { sql } from 'kysely';
import { idsIn } from './dialect.js';
import { insertAll, keepingExisting } from './inserts.js';
import { preparedInsert } from './prepared.js';

export const insertLegRiders = preparedInsert(
  'legRiders',
  ['legId', 'riderMemberId'],
  keepingExisting,
);

export function insertStandingRiders(db, rows) {
  return insertAll(db, 'standingRiders', rows, keepingExisting);
}

export function listStandingRiders(db, carpoolId) {
  return db
    .selectFrom('standingRiders')
    .innerJoin('members', 'members.id', 'standingRiders.riderMemberId')
    .select(['riderMemberId', 'familyId'])
    .where('carpoolId', '=', carpoolId)
    .execute();
}

export async function deleteStandingRiders(db, carpoolId, memberIds) {
  await db
    .deleteFrom('standingRiders')
    .where('carpoolId', '=', carpoolId)
    .where('riderMemberId', 'in', memberIds)
    .execute();
}

export async function listRiderNames(db, memberIds) {
  if (memberIds.length === 0) return [];
  return db
    .selectFrom('members')
    .innerJoin('families', 'families.id', 'members.familyId')
    .select(['members.id', 'displayName', 'familyId', 'families.name as familyName'])
    .where('members.id', 'in', idsIn(db, JSON.stringify(memberIds)))
    .orderBy('members.id')
    .execute();
}

/**
 * Each guardian of each rider, to join against: `legId`, `riderMemberId`, `familyId` and
 * `guardianId`. A family that leaves a carpool takes its riders along, so all of them are in it.
 */
export function ridersGuardians(db) {
  return db
    .selectFrom('legRiders')
    .innerJoin('members as rider', 'rider.id', 'legRiders.riderMemberId')
    .innerJoin('members as guardian', 'guardian.familyId', 'rider.familyId')
    .select(['legId', 'riderMemberId', 'rider.familyId', 'guardian.id as guardianId'])
    .where('guardian.role', '=', sql.lit('guardian'))
    .as('ridersGuardians');
}

/** `{ legId, familyId, guardianId }`, once for each leg and each guardian who has a rider on it. */
export function listRidersGuardians(db, legIds) {
  return db
    .selectFrom(ridersGuardians(db))
    .select(['legId', 'familyId', 'guardianId'])
    .distinct()
    .where('legId', 'in', idsIn(db, JSON.stringify(legIds)))
    .execute();
}

export async function listRidersGuardianIds(db, legId) {
  return (await listRidersGuardians(db, [legId])).map(({ guardianId }) => guardianId);
}

/** The members of a family who ride in a carpool, on every leg or on any one. */
export async function listFamilyRiderIds(db, carpoolId, familyId) {
  const hasRow = (eb, rows) =>
    eb.exists(
      rows
        .select('riderMemberId')
        .whereRef('riderMemberId', '=', 'members.id')
        .where('carpoolId', '=', carpoolId),
    );
  const riders = await db
    .selectFrom('members')
    .select('id')
    .where('familyId', '=', familyId)
    .where((eb) =>
      eb.or([
        hasRow(eb, eb.selectFrom('standingRiders')),
        hasRow(eb, eb.selectFrom('legRiders').innerJoin('legs', 'legs.id', 'legId')),
      ]),
    )
    .execute();
  return riders.map(({ id }) => id);
}
