import {
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  KEY,
  optional,
  ownedBy,
  pointsAt,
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
    // With no place, the target is the rider's own position.
    placeId: pointsAt('places'),
    lastEtaSec: optional(INTEGER),
    approximate: FLAG,
    // The time of the driver's fix that gave the ETA.
    etaAt: optional(TIME),
    endedAt: optional(TIME),
  });
  await createIndex(db, 'pickups', ['driverMemberId', 'riderMemberId'], {
    unique: true,
    where: "state = 'active'",
  });
  await createIndex(db, 'pickups', ['state'], { where: "state = 'active'" });
  await createIndex(db, 'pickups', ['placeId']);
  await createIndex(db, 'pickups', ['driverMemberId', 'startedAt']);
  await createIndex(db, 'pickups', ['riderMemberId', 'startedAt']);
  await createIndex(db, 'pickups', ['startedAt']);
}
