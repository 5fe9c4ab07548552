import {
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  KEY,
  optional,
  ownedBy,
  TEXT,
  TIME,
} from '../schemaWords.js';

export async function up(db) {
  await createTable(db, 'pickups', {
    id: KEY,
    driverMemberId: ownedBy('members'),
    riderMemberId: ownedBy('members'),
    state: TEXT,
    startedAt: TIME,
    sent10: FLAG,
    sent2: FLAG,
    lastEtaSec: optional(INTEGER),
  });
  await createIndex(db, 'pickups', ['driverMemberId', 'startedAt']);
  await createIndex(db, 'pickups', ['riderMemberId', 'startedAt']);
  await createIndex(db, 'pickups', ['startedAt']);
}
