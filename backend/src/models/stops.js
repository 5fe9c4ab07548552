import { insertAll, overwriting } from './inserts.js';

const STOP_COLUMNS = ['label', 'lat', 'lng', 'note', 'phone'];

// A stop's `key` is `{ carpoolId, familyId }`.

export function saveStopRow(db, key, stop) {
  const replacing = overwriting(['carpoolId', 'familyId'], STOP_COLUMNS);
  return insertAll(db, 'stops', [{ ...key, ...stop }], replacing);
}

export function findStop(db, key) {
  return db
    .selectFrom('stops')
    .select(STOP_COLUMNS)
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export async function deleteStopRow(db, key) {
  await db
    .deleteFrom('stops')
    .where((eb) => eb.and(key))
    .execute();
}

export function listStopsOfFamily(db, familyId) {
  return db
    .selectFrom('stops')
    .innerJoin('carpools', 'carpools.id', 'stops.carpoolId')
    .select(['carpoolId', 'carpools.name as carpoolName', ...STOP_COLUMNS])
    .where('familyId', '=', familyId)
    .orderBy('carpools.name')
    .execute();
}

/** The stops of the families that have a rider on this leg. */
export function listStopsOfLeg(db, leg) {
  const ridingFamilies = db
    .selectFrom('legRiders')
    .innerJoin('members', 'members.id', 'legRiders.riderMemberId')
    .select('members.familyId')
    .where('legId', '=', leg.id);
  return db
    .selectFrom('stops')
    .select(['familyId', ...STOP_COLUMNS])
    .where('carpoolId', '=', leg.carpoolId)
    .where('familyId', 'in', ridingFamilies)
    .orderBy('familyId')
    .execute();
}
