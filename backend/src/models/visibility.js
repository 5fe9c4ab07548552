import { sql } from 'kysely';
import { idsIn, locking } from './dialect.js';
import { insertAll } from './inserts.js';
import { legIsSeen } from './legWindows.js';
import { prepared } from './prepared.js';
import { ridersGuardians } from './riders.js';

// These are the queries of the visibility rule, for services/visibility/visibility.js. No other
// file reads a grant.

/** The condition that the member in this table needs no consent, or has a verified one. */
export const hasConsent = (table) =>
  sql`${sql.ref(`${table}.consentStatus`)} in ('not_required', 'verified')`;

const withConsent = (flag) => sql`case when ${hasConsent('subject')} then ${flag} else 0 end`;

/**
 * Who may see whom inside a family, themselves included, to join against. No row means no.
 *   live, placesGranted  The two switches, as they are set.
 *   position             Whether the pin may be seen now. It needs consent, and a pause hides it.
 *   places               Whether arrivals may be seen now, which also needs consent.
 */
export function allowed(db) {
  return db
    .selectFrom('visibilityGrants as g')
    .innerJoin('members as subject', 'subject.id', 'g.subjectMemberId')
    .select(['g.subjectMemberId', 'g.viewerMemberId', 'g.live', 'g.places as placesGranted'])
    .select(withConsent(sql`g.live * (1 - subject."sharingPaused")`).as('position'))
    .select(withConsent(sql`g.places`).as('places'))
    .as('allowed');
}

function allowedPair(db, subjectId, viewerId) {
  return db
    .selectFrom(allowed(db))
    .select('allowed.live')
    .where('allowed.subjectMemberId', '=', subjectId)
    .where('allowed.viewerMemberId', '=', viewerId);
}

/** The condition that a viewer may see a member's pin. Each id is a value or an expression. */
export function maySeePosition(db, subjectId, viewerId) {
  return sql`exists ${allowedPair(db, subjectId, viewerId).where('position', '=', sql.lit(1))}`;
}

/**
 * The condition that a viewer may see a member's place event that is dated `at`. They may not if
 * it is from before they joined the member's family, or from a time when they were turned off.
 */
export function maySeePlaceEvent(db, subjectId, viewerId, at) {
  // Spans never overlap, so only the first one to end after the event can hold it.
  const nextHiddenFrom = db
    .selectFrom('hiddenSpans as span')
    .select('span.startAt')
    .where('span.subjectMemberId', '=', subjectId)
    .where('span.viewerMemberId', '=', viewerId)
    .where('span.endAt', '>', at)
    .orderBy('span.endAt')
    .limit(sql.lit(1));
  return sql`exists ${allowedPair(db, subjectId, viewerId)
    .innerJoin('members as seen', 'seen.id', 'allowed.subjectMemberId')
    .innerJoin('members as viewer', 'viewer.id', 'allowed.viewerMemberId')
    .where('allowed.places', '=', sql.lit(1))
    .where(sql`(viewer."createdAt" <= seen."createdAt" or viewer."createdAt" <= ${at})`)
    .where(sql`coalesce(${nextHiddenFrom} > ${at}, true)`)}`;
}

export const selectMaySeePlaceEvent = prepared((db, { subjectId, viewerId, at }) =>
  db.selectNoFrom(maySeePlaceEvent(db, subjectId, viewerId, at).as('maySee')),
);

/** Each member who may see each of these stored place events, with their choice of its alerts. */
export const selectPlaceEventViewers = prepared((db, { eventIds }) =>
  db
    .selectFrom('placeEvents as event')
    .innerJoin('places', 'places.id', 'event.placeId')
    .innerJoin('members as visitor', 'visitor.id', 'event.memberId')
    .innerJoin('members as watcher', 'watcher.familyId', 'visitor.familyId')
    .leftJoin('placeAlerts as choice', (join) =>
      join
        .onRef('choice.placeId', '=', 'places.id')
        .onRef('choice.subjectMemberId', '=', 'visitor.id')
        .onRef('choice.watcherMemberId', '=', 'watcher.id'),
    )
    .select(['event.id as eventId', 'places.name as placeName', 'places.createdByMemberId'])
    .select(['visitor.displayName as subjectName', 'visitor.role as subjectRole'])
    .select(['watcher.id', 'watcher.role', 'choice.onArrive', 'choice.onLeave'])
    .where('event.id', 'in', idsIn(db, eventIds))
    .where(maySeePlaceEvent(db, sql.ref('visitor.id'), sql.ref('watcher.id'), sql.ref('event.at'))),
);

export const selectAllowedOfSubjects = prepared((db, { subjectIds }) =>
  db.selectFrom(allowed(db)).selectAll().where('subjectMemberId', 'in', idsIn(db, subjectIds)),
);

/** For each subject, the active devices of those who may see their pin, joined by commas. */
export const selectDevicesThatSeePins = prepared((db, { subjectIds }) =>
  db
    .selectFrom(allowed(db))
    .innerJoin('devices', 'devices.memberId', 'allowed.viewerMemberId')
    .select(['subjectMemberId', sql`string_agg(devices.id, ',')`.as('deviceIds')])
    .where('subjectMemberId', 'in', idsIn(db, subjectIds))
    .where('allowed.position', '=', sql.lit(1))
    .where('devices.status', '=', sql.lit('active'))
    .groupBy('subjectMemberId'),
);

export function selectAllowedOfViewer(db, viewerId) {
  return db.selectFrom(allowed(db)).selectAll().where('viewerMemberId', '=', viewerId).execute();
}

/** Each guardian who may see these legs' drivers now, with the driver's newest fix. */
export const selectLegViewers = prepared((db, { legIds, now }) =>
  db
    .selectFrom('legs')
    .innerJoin('members as driver', 'driver.id', 'legs.driverMemberId')
    .innerJoin('trackingStates as fix', 'fix.memberId', 'driver.id')
    .innerJoin(ridersGuardians(db), 'ridersGuardians.legId', 'legs.id')
    .select(['legs.id as legId', 'legs.windowStart', 'driver.id as driverMemberId'])
    .select([
      'ridersGuardians.guardianId as viewerMemberId',
      'fix.lat',
      'fix.lng',
      'fix.accuracyM',
      'fix.recordedAt',
    ])
    .distinct()
    .where('legs.id', 'in', idsIn(db, legIds))
    .where((eb) => legIsSeen(eb, now))
    .where('driver.sharingPaused', '=', 0),
);

export function insertGrants(db, rows) {
  return insertAll(db, 'visibilityGrants', rows);
}

/** A `pair` is `{ subjectMemberId, viewerMemberId }`. */
export function lockGrant(db, pair) {
  return db
    .selectFrom('visibilityGrants')
    .selectAll()
    .where((eb) => eb.and(pair))
    .$call(locking(db))
    .executeTakeFirst();
}

export async function updateGrant(db, pair, changes) {
  await db
    .updateTable('visibilityGrants')
    .set(changes)
    .where((eb) => eb.and(pair))
    .execute();
}

export async function insertHiddenSpan(db, span) {
  await db.insertInto('hiddenSpans').values(span).execute();
}
