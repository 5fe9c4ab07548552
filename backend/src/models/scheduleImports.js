import { insertAll } from './inserts.js';

export function insertEvents(db, rows) {
  return insertAll(db, 'events', rows);
}

export function listEventStarts(db, carpoolId) {
  return db
    .selectFrom('events')
    .select(['title', 'start'])
    .where('carpoolId', '=', carpoolId)
    .execute();
}

export async function insertScheduleImport(db, scheduleImport) {
  await db.insertInto('scheduleImports').values(scheduleImport).execute();
}
