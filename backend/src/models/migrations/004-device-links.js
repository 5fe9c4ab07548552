import {
  createIndex,
  createTable,
  FLAG,
  KEY,
  optional,
  ownedBy,
  TEXT,
  TIME,
} from '../schemaWords.js';

export async function up(db) {
  await createTable(db, 'deviceLinkCodes', {
    id: KEY,
    memberId: ownedBy('members'),
    codeHash: `${TEXT} unique`,
    expiresAt: TIME,
    usedAt: optional(TIME),
    revoked: FLAG,
  });
  await createIndex(db, 'deviceLinkCodes', ['memberId']);
}
