import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';
import {
  addColumn,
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
  await addColumn(db, 'trackingStates', 'usableFixAt', `${TIME} default 0`);
  await addColumn(db, 'trackingStates', 'unsentEvents', optional(TEXT));
  await addColumn(db, 'trackingStates', 'countedDay', `${INTEGER} default 0`);
  await addColumn(db, 'trackingStates', 'countedPoints', `${INTEGER} default 0`);
  await addColumn(db, 'trackingStates', 'phoneProblems', `${TEXT} default ''`);
  await addColumn(db, 'trackingStates', 'judgedSilenceFrom', `${TIME} default 0`);
  await sql`update "trackingStates" set "usableFixAt" = coalesce("recordedAt", 0)`.execute(db);

  // Nobody knows since when an older grant has been off, so it counts as never having been on.
  await addColumn(db, 'visibilityGrants', 'placesOffAt', `${TIME} default 0`);

  // Each row is a past stretch of time during which a viewer's "Place arrivals" switch was off.
  await createTable(db, 'hiddenSpans', {
    id: KEY,
    subjectMemberId: ownedBy('members'),
    viewerMemberId: ownedBy('members'),
    startAt: TIME,
    endAt: TIME,
  });
  await createIndex(db, 'hiddenSpans', ['subjectMemberId', 'viewerMemberId', 'endAt']);
  await createIndex(db, 'hiddenSpans', ['viewerMemberId']);

  await addColumn(db, 'alerts', 'needsPosition', FLAG);
  // The serial number keeps alerts of the same moment in the order in which they were raised.
  await addColumn(db, 'alerts', 'serial', `${TIME} default 0`);
  const storedOrder = isPostgres(db) ? sql`ctid` : sql`rowid`;
  await sql`update alerts set serial = numbered.serial
    from (select id, row_number() over (order by ${storedOrder}) as serial from alerts) as numbered
    where numbered.id = alerts.id`.execute(db);
  // A place is now the topic of its alerts, so that they can be deleted with it.
  const data = isPostgres(db) ? sql`data::json` : sql`data`;
  await sql`update alerts set "topicId" = ${data} ->> 'placeId' where "needsPlaces" = 1`.execute(
    db,
  );

  await addColumn(db, 'alertDeliveries', 'at', `${TIME} default 0`);
  await sql`update "alertDeliveries"
    set at = (select at from alerts where alerts.id = "alertId")`.execute(db);
  await createIndex(db, 'alertDeliveries', ['deviceId', 'at']);
}
