import {
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  KEY,
  optional,
  pointsAt,
  TEXT,
  TIME,
} from '../schemaWords.js';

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
    withdrawnAt: optional(TIME),
    failureReason: optional(TEXT),
    noticeVersion: INTEGER,
    processorMode: TEXT,
    checkoutId: optional(TEXT),
    paymentUrl: optional(TEXT),
    // Whether the checkout can still change, when it was last read, and whether that failed.
    watched: FLAG,
    readAt: optional(TIME),
    unreachable: FLAG,
  });
  // One standing consent for each child is what rules out a second hold.
  await createIndex(db, 'consents', ['childMemberId'], {
    unique: true,
    where: "state <> 'failed'",
  });
  await createIndex(db, 'consents', ['childMemberId', 'createdAt']);
  await createIndex(db, 'consents', ['watched'], { where: 'watched = 1' });
  await createIndex(db, 'consents', ['guardianMemberId']);
}
