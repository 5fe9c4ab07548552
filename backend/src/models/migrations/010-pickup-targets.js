import { addColumn, FLAG, optional, REAL, TEXT, TIME } from '../schemaWords.js';

const COLUMNS = {
  // An active pickup keeps its own copy of where it is going. A place has a name, and a rider's
  // position has a time and an accuracy.
  targetName: optional(TEXT),
  targetLat: optional(REAL),
  targetLng: optional(REAL),
  targetAccuracyM: optional(REAL),
  targetAt: optional(TIME),
  // This counts the driver's changes of target, from 0.
  targetChanges: FLAG,
  // These say whether the rider's phone has acknowledged each update.
  received10: FLAG,
  received2: FLAG,
};

export async function up(db) {
  for (const [name, type] of Object.entries(COLUMNS)) await addColumn(db, 'pickups', name, type);
  const ofPlace = (column) => (eb) =>
    eb.selectFrom('places').select(column).whereRef('places.id', '=', 'pickups.placeId');
  await db
    .updateTable('pickups')
    .set({ targetName: ofPlace('name'), targetLat: ofPlace('lat'), targetLng: ofPlace('lng') })
    .where('state', '=', 'active')
    .execute();
}
