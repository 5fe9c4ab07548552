import { insertAll, overwriting } from './inserts.js';

export function saveLeases(db, rows) {
  return insertAll(
    db,
    'presenceLeases',
    rows,
    overwriting(['subjectMemberId', 'socketId'], ['viewerMemberId', 'expiresAt']),
  );
}

/** Deletes the leases whose columns equal `match`, and returns whom they were watching. */
export async function deleteLeases(db, match) {
  const rows = await db
    .deleteFrom('presenceLeases')
    .where((eb) => eb.and(match))
    .returning('subjectMemberId')
    .execute();
  return rows.map((row) => row.subjectMemberId);
}

export async function deleteExpiredLeases(db, now) {
  await db.deleteFrom('presenceLeases').where('expiresAt', '<=', now).execute();
}
