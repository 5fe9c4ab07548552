import {
  addColumn,
  createIndex,
  createTable,
  KEY,
  optional,
  ownedBy,
  pointsAt,
  REAL,
  TEXT,
  TIME,
  INTEGER,
} from '../schemaWords.js';

export async function up(db) {
  await createTable(db, 'carpools', {
    id: KEY,
    name: TEXT,
    kind: TEXT,
    timeZone: TEXT,
    organizerFamilyId: ownedBy('families'),
    createdByMemberId: pointsAt('members'),
    destinationPlaceId: pointsAt('places'),
    // A copy, since other families never see a Place.
    destinationName: optional(TEXT),
    destinationLat: optional(REAL),
    destinationLng: optional(REAL),
  });
  await createIndex(db, 'carpools', ['organizerFamilyId']);
  await createIndex(db, 'carpools', ['createdByMemberId']);
  await createIndex(db, 'carpools', ['destinationPlaceId']);

  await createTable(
    db,
    'carpoolFamilies',
    { carpoolId: ownedBy('carpools'), familyId: ownedBy('families'), status: TEXT, joinedAt: TIME },
    ['carpoolId', 'familyId'],
  );
  await createIndex(db, 'carpoolFamilies', ['familyId']);

  await addColumn(db, 'invites', 'carpoolId', optional(ownedBy('carpools')));
  await createIndex(db, 'invites', ['carpoolId']);

  await createTable(db, 'events', {
    id: KEY,
    carpoolId: ownedBy('carpools'),
    title: TEXT,
    location: TEXT,
    start: TIME,
    end: TIME,
  });
  await createIndex(db, 'events', ['carpoolId', 'start']);

  await createTable(db, 'legs', {
    id: KEY,
    carpoolId: ownedBy('carpools'),
    eventId: optional(ownedBy('events')),
    direction: TEXT,
    windowStart: TIME,
    windowEnd: TIME,
    driverMemberId: pointsAt('members'),
    state: TEXT,
  });
  await createIndex(db, 'legs', ['carpoolId', 'windowStart']);
  await createIndex(db, 'legs', ['eventId']);
  await createIndex(db, 'legs', ['driverMemberId', 'windowEnd']);
  await createIndex(db, 'legs', ['state', 'windowStart']);

  await createTable(
    db,
    'legRiders',
    { legId: ownedBy('legs'), riderMemberId: ownedBy('members') },
    ['legId', 'riderMemberId'],
  );
  await createIndex(db, 'legRiders', ['riderMemberId']);

  // Those who ride on every leg that is still to come, and on each new one.
  await createTable(
    db,
    'standingRiders',
    { carpoolId: ownedBy('carpools'), riderMemberId: ownedBy('members') },
    ['carpoolId', 'riderMemberId'],
  );
  await createIndex(db, 'standingRiders', ['riderMemberId']);

  await createTable(db, 'scheduleImports', {
    id: KEY,
    carpoolId: ownedBy('carpools'),
    source: TEXT,
    rowsOk: INTEGER,
    rowsFailed: INTEGER,
    at: TIME,
  });
  await createIndex(db, 'scheduleImports', ['carpoolId']);
}
