import { keepingExisting } from './inserts.js';
import { prepared, preparedInsert } from './prepared.js';

const COLUMNS = ['memberId', 'recordedAt', 'id', 'lat', 'lng', 'accuracyM', 'batteryPct'];

/** A member has one point for each moment, so a resent point is stored once. */
export const insertPoints = preparedInsert('locationPoints', COLUMNS, keepingExisting);

const pointsBetween = (db, { memberId, after, upTo }) =>
  db
    .selectFrom('locationPoints')
    .where('memberId', '=', memberId)
    .where('recordedAt', '>', after)
    .where('recordedAt', '<=', upTo);

export const selectPoints = prepared((db, slots) =>
  pointsBetween(db, slots).select(COLUMNS).orderBy('recordedAt').limit(slots.limit),
);

export const SPANS_PER_COUNT = 7;

// The slots 0, 1, 2 and so on hold times, newest first. The result's column n counts the points
// between the times in slots n + 1 and n.
const selectSpanCounts = prepared((db, slots) =>
  db.selectNoFrom(
    Array.from({ length: SPANS_PER_COUNT }, (_, span) =>
      pointsBetween(db, { memberId: slots.memberId, after: slots[span + 1], upTo: slots[span] })
        .select((eb) => eb.fn.countAll().as('count'))
        .as(String(span)),
    ),
  ),
);

/** Counts the points between each two neighbours in `times`, which are listed newest first. */
export async function countPointsBetween(db, memberId, times) {
  const padded = Array.from({ length: SPANS_PER_COUNT + 1 }, (_, at) => times[at] ?? times.at(-1));
  const [counts] = await selectSpanCounts(db, { ...padded, memberId });
  return times.slice(1).map((_, span) => counts[span]);
}

/** Those of `times` for which the member has a point. */
export async function listStoredTimes(db, memberId, times) {
  const rows = await db
    .selectFrom('locationPoints')
    .select('recordedAt')
    .where('memberId', '=', memberId)
    .where('recordedAt', 'in', times)
    .execute();
  return rows.map((row) => row.recordedAt);
}

export function findLastPointWithin(db, memberId, { worstAccuracyM, since }) {
  return db
    .selectFrom('locationPoints')
    .select(['lat', 'lng', 'accuracyM', 'recordedAt'])
    .where('memberId', '=', memberId)
    .where('recordedAt', '>', since)
    .where((eb) => eb.or([eb('accuracyM', 'is', null), eb('accuracyM', '<=', worstAccuracyM)]))
    .orderBy('recordedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Deletes at most `limit` of these members' points from before a time, and says how many. */
export async function deletePoints(db, memberIds, { before, limit }) {
  const { numDeletedRows } = await db
    .deleteFrom('locationPoints')
    .where((eb) =>
      eb(
        eb.refTuple('memberId', 'recordedAt'),
        'in',
        eb
          .selectFrom('locationPoints')
          .select(['memberId', 'recordedAt'])
          .where('memberId', 'in', memberIds)
          .where('recordedAt', '<', before)
          .limit(limit),
      ),
    )
    .executeTakeFirst();
  return Number(numDeletedRows);
}
