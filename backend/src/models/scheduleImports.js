import { preparedInsert } from './prepared.js';

export const insertEvents = preparedInsert('events', [
  'id',
  'carpoolId',
  'title',
  'location',
  'start',
  'end',
]);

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
