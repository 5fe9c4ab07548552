import { comingLegs, legMatches } from './legs.js';
import { insertAll, keepingExisting } from './inserts.js';

export function insertLegRiders(db, rows) {
  return insertAll(db, 'legRiders', rows, keepingExisting);
}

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

/** The riders of the legs that `match`. */
export function listRiders(db, match) {
  return db
    .selectFrom('legs')
    .innerJoin('legRiders', 'legRiders.legId', 'legs.id')
    .innerJoin('members', 'members.id', 'legRiders.riderMemberId')
    .select(['legId', 'riderMemberId', 'displayName', 'familyId'])
    .where(legMatches(match))
    .execute();
}

export async function listRidersGuardianIds(db, legId) {
  const rows = await db
    .selectFrom('legRiders')
    .innerJoin('members as rider', 'rider.id', 'legRiders.riderMemberId')
    .innerJoin('members as guardian', 'guardian.familyId', 'rider.familyId')
    .select('guardian.id')
    .distinct()
    .where('legId', '=', legId)
    .where('guardian.role', '=', 'guardian')
    .execute();
  return rows.map((row) => row.id);
}

export async function deleteLegRider(db, legId, riderMemberId) {
  await db
    .deleteFrom('legRiders')
    .where('legId', '=', legId)
    .where('riderMemberId', '=', riderMemberId)
    .execute();
}

/** Takes these riders off a carpool: off its legs still to come at `now`, or with no `now` off all. */
export async function deleteCarpoolRiders(db, carpoolId, memberIds, now) {
  const legs =
    now === undefined
      ? db.selectFrom('legs').where('carpoolId', '=', carpoolId)
      : comingLegs(db, carpoolId, now);
  await db
    .deleteFrom('legRiders')
    .where('riderMemberId', 'in', memberIds)
    .where('legId', 'in', legs.select('id'))
    .execute();
  await db
    .deleteFrom('standingRiders')
    .where('carpoolId', '=', carpoolId)
    .where('riderMemberId', 'in', memberIds)
    .execute();
}
