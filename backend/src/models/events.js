import { writeChanges } from './bulkUpdates.js';
import { idsIn } from './dialect.js';
import { preparedInsert } from './prepared.js';

export const NO_POINT = { lat: null, lng: null, pointSource: null, pointFamilyId: null };

export const insertEvents = preparedInsert('events', [
  ...['id', 'carpoolId', 'seriesId', 'sourceKey'],
  ...['title', 'location', 'start', 'end', 'arriveBy'],
  ...Object.keys(NO_POINT),
]);

export function saveEventChanges(db, changes) {
  return writeChanges(db, 'events', changes);
}

export function findEvent(db, id) {
  return db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The events whose columns equal `match` and that are among any `ids`, the earliest first. */
export function listEvents(db, { ids, ...match }) {
  return db
    .selectFrom('events')
    .selectAll()
    .where((eb) => eb.and(match))
    .$if(Boolean(ids), (query) => query.where('id', 'in', idsIn(db, JSON.stringify(ids))))
    .orderBy('start')
    .orderBy('id')
    .execute();
}

/** Counts by `location` the `events` that have no point and are still to come, soonest first. */
export function listLocationsWithNoPoint(db, carpoolId, now) {
  return db
    .selectFrom('events')
    .select(({ fn }) => ['location', fn.countAll().as('events')])
    .where('carpoolId', '=', carpoolId)
    .where('lat', 'is', null)
    .where('cancelledAt', 'is', null)
    .where('end', '>', now)
    .groupBy('location')
    .orderBy(({ fn }) => fn.min('start'))
    .execute();
}

/** Erases the points that were copied from a family's places, and gives their carpools' ids. */
export async function eraseEventPointsOf(db, familyId) {
  const rows = await db
    .updateTable('events')
    .set(NO_POINT)
    .where('pointFamilyId', '=', familyId)
    .returning('carpoolId')
    .execute();
  return rows.map(({ carpoolId }) => carpoolId);
}
