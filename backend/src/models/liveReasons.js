import { sql } from 'kysely';
import { LEG_LEAD_MS, PICKUP_LIFETIME_MS } from '@family/common/limits';
import { idsIn } from './dialect.js';
import { legIsSeen } from './legWindows.js';
import { prepared } from './prepared.js';
import { allowed } from './visibility.js';

const reasonColumns = (kind, memberId, id, name, from, until) => [
  sql.lit(kind).as('kind'),
  sql.ref(memberId).as('memberId'),
  sql.ref(id).as('id'),
  sql.ref(name).as('name'),
  from.as('from'),
  until.as('until'),
];

const shifted = (column, ms) => sql`${sql.ref(column)} + ${sql.lit(ms)}`;

function watchers(db, { now }) {
  return db
    .selectFrom('presenceLeases as lease')
    .innerJoin(allowed(db), (join) =>
      join
        .onRef('allowed.subjectMemberId', '=', 'lease.subjectMemberId')
        .onRef('allowed.viewerMemberId', '=', 'lease.viewerMemberId'),
    )
    .innerJoin('members as viewer', 'viewer.id', 'lease.viewerMemberId')
    .select(
      reasonColumns(
        'watch',
        'lease.subjectMemberId',
        'viewer.id',
        'viewer.displayName',
        sql.lit(0),
        sql.ref('lease.expiresAt'),
      ),
    )
    .where('lease.expiresAt', '>', now)
    .where('allowed.position', '=', sql.lit(1));
}

function pickups(db, { now }, kind, ownColumn, otherColumn) {
  return db
    .selectFrom('pickups')
    .innerJoin('members as other', 'other.id', otherColumn)
    .select(
      reasonColumns(
        kind,
        ownColumn,
        'pickups.id',
        'other.displayName',
        sql.ref('startedAt'),
        shifted('startedAt', PICKUP_LIFETIME_MS),
      ),
    )
    .where('pickups.state', '=', sql.lit('active'))
    .where('startedAt', '>', sql`cast(${now} as bigint) - ${sql.lit(PICKUP_LIFETIME_MS)}`);
}

function legs(db, { now, horizon }) {
  return db
    .selectFrom('legs')
    .innerJoin('carpools', 'carpools.id', 'legs.carpoolId')
    .select(
      reasonColumns(
        'leg',
        'legs.driverMemberId',
        'legs.id',
        'carpools.name',
        shifted('windowStart', -LEG_LEAD_MS),
        sql.ref('windowEnd'),
      ),
    )
    .where((eb) => legIsSeen(eb, now, horizon));
}

// Each source of a reason to be live, with the column that names whose reason it is.
function sources(db, slots) {
  return [
    [watchers(db, slots), 'lease.subjectMemberId'],
    [pickups(db, slots, 'driving', 'driverMemberId', 'riderMemberId'), 'driverMemberId'],
    [pickups(db, slots, 'riding', 'riderMemberId', 'driverMemberId'), 'riderMemberId'],
    [legs(db, slots), 'legs.driverMemberId'],
  ];
}

const together = (queries) => queries.reduce((all, query) => all.unionAll(query));

/**
 * Why these members' phones should be live, now or (for legs) by `horizon`, as rows of
 * `{ kind, memberId, id, name, from, until }`. A kind is watch, driving, riding or leg.
 */
export const selectReasonsOf = prepared((db, slots) =>
  together(
    sources(db, slots).map(([query, owner]) =>
      query.where(owner, 'in', idsIn(db, slots.memberIds)),
    ),
  ),
);

export const selectAllReasons = prepared((db, slots) =>
  together(sources(db, slots).map(([query]) => query)),
);
