import { createIndex, createTable, KEY, optional, pointsAt, TEXT, TIME } from '../schemaWords.js';

export async function up(db) {
  // The member ids turn null when their member is erased, so that a live hold is never stranded.
  await createTable(db, 'consents', {
    id: KEY,
    childMemberId: pointsAt('members'),
    guardianMemberId: pointsAt('members'),
    paymentIntentId: optional(TEXT),
    state: TEXT,
    createdAt: TIME,
    completedAt: optional(TIME),
  });
  await createIndex(db, 'consents', ['guardianMemberId']);
}
