import { idsIn } from './dialect.js';
import { insertAll, overwriting } from './inserts.js';
import { prepared } from './prepared.js';

const PLACE_COLUMNS = ['id', 'familyId', 'name', 'lat', 'lng', 'radiusM', 'createdByMemberId'];
const TOGGLE_KEY = ['placeId', 'subjectMemberId', 'watcherMemberId'];
const TOGGLES = ['onArrive', 'onLeave'];

export async function insertPlace(db, place) {
  await db.insertInto('places').values(place).execute();
}

export async function updatePlaceRow(db, id, changes) {
  await db.updateTable('places').set(changes).where('id', '=', id).execute();
}

export async function deletePlaceRow(db, id) {
  await db.deleteFrom('places').where('id', '=', id).execute();
}

export function findPlace(db, id) {
  return db.selectFrom('places').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findFamilyPlace(db, familyId, id) {
  return db
    .selectFrom('places')
    .selectAll()
    .where('id', '=', id)
    .where('familyId', '=', familyId)
    .executeTakeFirst();
}

export const selectPlacesOfFamilies = prepared((db, { familyIds }) =>
  db.selectFrom('places').select(PLACE_COLUMNS).where('familyId', 'in', idsIn(db, familyIds)),
);

export function savePlaceAlerts(db, rows) {
  return insertAll(db, 'placeAlerts', rows, overwriting(TOGGLE_KEY, TOGGLES));
}

export function listTogglesOfWatcher(db, memberId) {
  return db.selectFrom('placeAlerts').selectAll().where('watcherMemberId', '=', memberId).execute();
}
