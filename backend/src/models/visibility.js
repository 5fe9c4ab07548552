import { sql } from 'kysely';
import { LEG_LEAD_MS } from '@family/common/limits';
import { idsIn } from './dialect.js';
import { insertAll, overwriting } from './inserts.js';
import { prepared } from './prepared.js';

// The set-based half of the visibility rule. services/visibility.js is the other half, and no
// other file reads a grant.

/**
 * Who may see whom inside a family, themselves included, to join against. No row means no.
 * `live`: tracking status. `position`: the pin, which a pause hides. `places`: arrivals.
 */
export function sight(db) {
  return db
    .selectFrom('visibilityGrants as g')
    .innerJoin('members as subject', 'subject.id', 'g.subjectMemberId')
    .select(['g.subjectMemberId', 'g.viewerMemberId', 'g.live', 'g.places'])
    .select(sql`g.live * (1 - subject."sharingPaused")`.as('position'))
    .as('sight');
}

export const selectSightOfSubjects = prepared((db, { subjectIds }) =>
  db.selectFrom(sight(db)).selectAll().where('subjectMemberId', 'in', idsIn(db, subjectIds)),
);

/** For each subject, the active devices of those who may see their pin, joined by commas. */
export const selectDevicesThatSeePins = prepared((db, { subjectIds }) =>
  db
    .selectFrom(sight(db))
    .innerJoin('devices', 'devices.memberId', 'sight.viewerMemberId')
    .select(['subjectMemberId', sql`string_agg(devices.id, ',')`.as('deviceIds')])
    .where('subjectMemberId', 'in', idsIn(db, subjectIds))
    .where('sight.position', '=', sql.lit(1))
    .where('devices.status', '=', sql.lit('active'))
    .groupBy('subjectMemberId'),
);

export function selectSightOfViewer(db, viewerId) {
  return db.selectFrom(sight(db)).selectAll().where('viewerMemberId', '=', viewerId).execute();
}

/** The condition that a row of `legs` is claimed, not over, and seen by `latest` at the latest. */
export function legIsSeen(eb, now, latest = now) {
  return eb.and([
    eb('legs.state', 'in', [sql.lit('claimed'), sql.lit('live')]),
    eb('legs.windowEnd', '>', now),
    eb('legs.windowStart', '<=', sql`cast(${latest} as bigint) + ${sql.lit(LEG_LEAD_MS)}`),
  ]);
}

/** Each guardian who may see these legs' drivers now, with the driver's newest fix. */
export const selectLegSight = prepared((db, { legIds, now }) =>
  db
    .selectFrom('legs')
    .innerJoin('members as driver', 'driver.id', 'legs.driverMemberId')
    .innerJoin('trackingStates as fix', 'fix.memberId', 'driver.id')
    .innerJoin('legRiders', 'legRiders.legId', 'legs.id')
    .innerJoin('members as rider', 'rider.id', 'legRiders.riderMemberId')
    .innerJoin('carpoolFamilies', (join) =>
      join
        .onRef('carpoolFamilies.carpoolId', '=', 'legs.carpoolId')
        .onRef('carpoolFamilies.familyId', '=', 'rider.familyId'),
    )
    .innerJoin('members as viewer', 'viewer.familyId', 'rider.familyId')
    .select(['legs.id as legId', 'legs.windowStart', 'driver.id as driverMemberId'])
    .select([
      'viewer.id as viewerMemberId',
      'fix.lat',
      'fix.lng',
      'fix.accuracyM',
      'fix.recordedAt',
    ])
    .distinct()
    .where('legs.id', 'in', idsIn(db, legIds))
    .where((eb) => legIsSeen(eb, now))
    .where('driver.sharingPaused', '=', 0)
    .where('carpoolFamilies.status', '=', 'joined')
    .where('viewer.role', '=', 'guardian'),
);

export function saveGrants(db, rows) {
  return insertAll(
    db,
    'visibilityGrants',
    rows,
    overwriting(['subjectMemberId', 'viewerMemberId'], ['live', 'places']),
  );
}
