import { overwriting, preparedInsert } from './prepared.js';

export const saveLeases = preparedInsert(
  'presenceLeases',
  ['subjectMemberId', 'socketId', 'viewerMemberId', 'expiresAt'],
  overwriting(['subjectMemberId', 'socketId'], ['viewerMemberId', 'expiresAt']),
);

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
