import { insertAll, overwriting } from './inserts.js';

export function saveScheduleLink(db, link) {
  return insertAll(db, 'scheduleLinks', [link], overwriting(['carpoolId'], Object.keys(link)));
}

export function findScheduleLink(db, carpoolId) {
  return db
    .selectFrom('scheduleLinks')
    .selectAll()
    .where('carpoolId', '=', carpoolId)
    .executeTakeFirst();
}

/** Erases the link that this family gave the carpool, if it gave one. */
export async function deleteScheduleLink(db, carpoolId, familyId) {
  await db
    .deleteFrom('scheduleLinks')
    .where('carpoolId', '=', carpoolId)
    .where('familyId', '=', familyId)
    .execute();
}

/** Gives some of the links that are due and puts them off, so that no other server reads them. */
export function takeDueScheduleLinks(db, { now, nextReadAt, limit }) {
  const due = db
    .selectFrom('scheduleLinks')
    .select('carpoolId')
    .where('nextReadAt', '<=', now)
    .orderBy('nextReadAt')
    .limit(limit);
  return db
    .updateTable('scheduleLinks')
    .set({ nextReadAt })
    .where('carpoolId', 'in', due)
    .where('nextReadAt', '<=', now)
    .returningAll()
    .execute();
}
