import { isPostgres } from '../dialect.js';
import {
  createIndex,
  createTable,
  FLAG,
  INTEGER,
  KEY,
  optional,
  ownedBy,
  pointsAt,
  REAL,
  TEXT,
  TIME,
} from '../schemaWords.js';

export async function up(db) {
  // No foreign key: a cascade over months of points would hold up everyone's check-ins.
  await createTable(
    db,
    'locationPoints',
    {
      memberId: TEXT,
      recordedAt: TIME,
      id: TEXT,
      lat: REAL,
      lng: REAL,
      accuracyM: optional(REAL),
      batteryPct: optional(INTEGER),
    },
    ['memberId', 'recordedAt'],
  );

  // All that a check-in reads and writes about a member, in one row.
  await createTable(
    db,
    'trackingStates',
    {
      memberId: ownedBy('members'),
      lat: optional(REAL),
      lng: optional(REAL),
      accuracyM: optional(REAL),
      batteryPct: optional(INTEGER),
      recordedAt: optional(TIME),
      lastHeardAt: optional(TIME),
      permission: optional(TEXT),
      mode: `${TEXT} default 'rest'`,
      clockOffsetMs: `${TIME} default 0`,
      visits: `${TEXT} default '{}'`,
      releaseAt: optional(TIME),
      pauses: `${TEXT} default '[]'`,
    },
    ['memberId'],
  );
  await createIndex(db, 'trackingStates', ['mode'], { where: `mode = 'live'` });
  await createIndex(db, 'trackingStates', ['releaseAt'], { where: '"releaseAt" is not null' });

  await createTable(
    db,
    'presenceLeases',
    {
      subjectMemberId: ownedBy('members'),
      socketId: TEXT,
      viewerMemberId: ownedBy('members'),
      expiresAt: TIME,
    },
    ['subjectMemberId', 'socketId'],
  );
  await createIndex(db, 'presenceLeases', ['socketId']);

  await createTable(db, 'places', {
    id: KEY,
    familyId: ownedBy('families'),
    createdByMemberId: pointsAt('members'),
    name: TEXT,
    lat: REAL,
    lng: REAL,
    radiusM: INTEGER,
  });
  await createIndex(db, 'places', ['familyId']);
  await createIndex(db, 'places', ['createdByMemberId']);

  await createTable(
    db,
    'placeAlerts',
    {
      placeId: ownedBy('places'),
      subjectMemberId: ownedBy('members'),
      watcherMemberId: ownedBy('members'),
      onArrive: FLAG,
      onLeave: FLAG,
    },
    ['placeId', 'subjectMemberId', 'watcherMemberId'],
  );
  await createIndex(db, 'placeAlerts', ['subjectMemberId']);
  await createIndex(db, 'placeAlerts', ['watcherMemberId']);

  await createTable(db, 'placeEvents', {
    id: KEY,
    memberId: ownedBy('members'),
    placeId: ownedBy('places'),
    type: TEXT,
    at: TIME,
  });
  await createIndex(db, 'placeEvents', ['memberId', 'at']);
  await createIndex(db, 'placeEvents', ['placeId']);
  await createIndex(db, 'placeEvents', ['at']);

  await createTable(db, 'alerts', {
    id: KEY,
    memberId: ownedBy('members'),
    aboutMemberId: optional(ownedBy('members')),
    needsPlaces: FLAG,
    topicId: optional(TEXT),
    title: TEXT,
    body: TEXT,
    data: TEXT,
    at: TIME,
    quiet: FLAG,
  });
  await createIndex(db, 'alerts', ['memberId', 'at']);
  await createIndex(db, 'alerts', ['aboutMemberId']);
  await createIndex(db, 'alerts', ['topicId'], { where: '"topicId" is not null' });
  await createIndex(db, 'alerts', ['at']);

  // One row for each device that has not yet acknowledged an alert.
  await createTable(
    db,
    'alertDeliveries',
    { deviceId: ownedBy('devices'), alertId: ownedBy('alerts') },
    ['deviceId', 'alertId'],
  );
  await createIndex(db, 'alertDeliveries', ['alertId']);

  // Socket.IO's adapter passes messages too large for a NOTIFY through this table.
  if (isPostgres(db)) {
    await createTable(db, 'socket_io_attachments', {
      id: 'bigserial unique',
      created_at: 'timestamptz default now()',
      payload: 'bytea',
    });
  }
}
