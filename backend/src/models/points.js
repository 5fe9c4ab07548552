import { keepingExisting, prepared, preparedInsert } from './prepared.js';

/** A member has one point for each moment, so a resent point is stored once. */
export const insertPoints = preparedInsert(
  'locationPoints',
  ['memberId', 'recordedAt', 'id', 'lat', 'lng', 'accuracyM', 'batteryPct'],
  keepingExisting,
);

const pointsBetween = (db, { memberId, after, upTo }) =>
  db
    .selectFrom('locationPoints')
    .where('memberId', '=', memberId)
    .where('recordedAt', '>', after)
    .where('recordedAt', '<=', upTo);

export const selectPoints = prepared((db, slots) =>
  pointsBetween(db, slots).selectAll().orderBy('recordedAt').limit(slots.limit),
);

export const selectPointCount = prepared((db, slots) =>
  pointsBetween(db, slots).select((eb) => eb.fn.countAll().as('count')),
);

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
