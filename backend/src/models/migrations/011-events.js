import { sql } from 'kysely';
import {
  addColumn,
  createIndex,
  createTable,
  FLAG,
  optional,
  ownedBy,
  pointsAt,
  REAL,
  TEXT,
  TIME,
} from '../schemaWords.js';

async function addColumns(db, table, columns) {
  for (const [name, type] of Object.entries(columns)) await addColumn(db, table, name, type);
}

export async function up(db) {
  // The destination is erased with the family whose place it was copied from.
  await addColumn(db, 'carpools', 'destinationFamilyId', pointsAt('families'));
  await createIndex(db, 'carpools', ['destinationFamilyId']);
  await sql`update carpools set "destinationFamilyId" = coalesce(
      (select "familyId" from places where places.id = carpools."destinationPlaceId"),
      (select "familyId" from members where members.id = carpools."createdByMemberId"),
      "organizerFamilyId")
    where "destinationName" is not null`.execute(db);

  await addColumns(db, 'events', {
    arriveBy: optional(TIME),
    lat: optional(REAL),
    lng: optional(REAL),
    // This is "calendar", "search" or "organizer".
    pointSource: optional(TEXT),
    // This is set when the point is a copy of that family's place.
    pointFamilyId: pointsAt('families'),
    cancelledAt: optional(TIME),
    cancelReason: optional(TEXT),
    // The events that one form made share the id that the app sent. Imported events have none.
    seriesId: optional(TEXT),
    sourceKey: optional(TEXT),
    // While an imported event differs from what its source last said, this holds that as JSON.
    sourceVersion: optional(TEXT),
  });
  await createIndex(db, 'events', ['pointFamilyId'], { where: '"pointFamilyId" is not null' });

  await addColumns(db, 'legs', {
    // The driver who lost this leg to a change, and is asked to claim it again.
    formerDriverMemberId: pointsAt('members'),
    // Restoring an event does not bring back a leg that was cancelled by itself.
    cancelledWithEvent: FLAG,
    awaitsStandingRiders: FLAG,
  });
  await createIndex(db, 'legs', ['carpoolId', 'driverMemberId']);
  await createIndex(db, 'legs', ['carpoolId', 'windowStart', 'id'], { where: '"eventId" is null' });
  await createIndex(db, 'legs', ['formerDriverMemberId'], {
    where: '"formerDriverMemberId" is not null',
  });
  await createIndex(db, 'legs', ['awaitsStandingRiders', 'carpoolId', 'windowStart'], {
    where: '"awaitsStandingRiders" = 1',
  });

  await createTable(
    db,
    'scheduleLinks',
    {
      carpoolId: ownedBy('carpools'),
      familyId: ownedBy('families'),
      url: TEXT,
      // The organizer's answers to what the file leaves open, as JSON.
      answers: TEXT,
      // Digests of the differences that the organizer already knows of, as JSON.
      knownDifferences: TEXT,
      lastReadAt: TIME,
      nextReadAt: TIME,
      failingSince: optional(TIME),
      failureWasTold: FLAG,
    },
    ['carpoolId'],
  );
  await createIndex(db, 'scheduleLinks', ['familyId']);
  await createIndex(db, 'scheduleLinks', ['nextReadAt']);
}
