import { locking } from './dialect.js';
import { insertAll, overwriting } from './inserts.js';

export const NO_DESTINATION = {
  destinationPlaceId: null,
  destinationFamilyId: null,
  destinationName: null,
  destinationLat: null,
  destinationLng: null,
};

export async function insertCarpool(db, carpool) {
  await db.insertInto('carpools').values(carpool).execute();
}

export async function updateCarpoolRow(db, id, changes) {
  await db.updateTable('carpools').set(changes).where('id', '=', id).execute();
}

export async function deleteCarpoolRow(db, id) {
  await db.deleteFrom('carpools').where('id', '=', id).execute();
}

/** Makes changes to one carpool and its legs take turns, on every server. */
export function lockCarpool(db, id) {
  return db
    .selectFrom('carpools')
    .selectAll()
    .where('id', '=', id)
    .$call(locking(db))
    .executeTakeFirst();
}

function carpoolsOf(db, familyId) {
  return db
    .selectFrom('carpools')
    .innerJoin('carpoolFamilies', 'carpoolFamilies.carpoolId', 'carpools.id')
    .selectAll('carpools')
    .where('familyId', '=', familyId)
    .where('status', '=', 'joined');
}

export function findJoinedCarpool(db, familyId, id) {
  return carpoolsOf(db, familyId).where('carpools.id', '=', id).executeTakeFirst();
}

export function listJoinedCarpools(db, familyId) {
  return carpoolsOf(db, familyId).orderBy('carpools.id').execute();
}

export function saveCarpoolFamilies(db, rows) {
  return insertAll(
    db,
    'carpoolFamilies',
    rows,
    overwriting(['carpoolId', 'familyId'], ['status', 'joinedAt']),
  );
}

/** The families that take part, the earliest first. */
export function listJoinedFamilies(db, carpoolId) {
  return db
    .selectFrom('carpoolFamilies')
    .innerJoin('families', 'families.id', 'carpoolFamilies.familyId')
    .select(['families.id', 'families.name', 'joinedAt'])
    .where('carpoolId', '=', carpoolId)
    .where('status', '=', 'joined')
    .orderBy('joinedAt')
    .execute();
}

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

export async function listParticipantIds(db, carpoolId) {
  const rows = await db
    .selectFrom('carpoolFamilies')
    .innerJoin('members', 'members.familyId', 'carpoolFamilies.familyId')
    .select('members.id')
    .where('carpoolId', '=', carpoolId)
    .where('status', '=', 'joined')
    .execute();
  return rows.map((row) => row.id);
}

/** Erases the destinations that were copied from a family's places, and gives their carpools. */
export function eraseDestinationsOf(db, familyId) {
  return db
    .updateTable('carpools')
    .set(NO_DESTINATION)
    .where('destinationFamilyId', '=', familyId)
    .returningAll()
    .execute();
}
