import { sql } from 'kysely';
import { MAX_WINDOW_MS } from '@family/common/legs';
import { LEG_LEAD_MS } from '@family/common/limits';

// A leg's window as conditions on a row of `legs`. They are the SQL form of `legStateAt` in
// common/src/legs.js, and a test holds the two forms together.

/**
 * The condition that a leg ends after `time`. It also limits the leg's start, which is indexed, so
 * that the query does not slow down as past legs pile up.
 */
export function legEndsAfter(eb, time) {
  return eb('legs.windowEnd', '>', time).and('legs.windowStart', '>', time - MAX_WINDOW_MS);
}

/** The condition that the leg's driver starts being seen at `time` or earlier. */
export function legOpensBy(eb, time) {
  return eb('legs.windowStart', '<=', sql`cast(${time} as bigint) + ${sql.lit(LEG_LEAD_MS)}`);
}

/**
 * The condition that a leg is claimed, is not over at `now`, and its driver is seen by `latest`.
 */
export function legIsSeen(eb, now, latest = now) {
  return eb.and([
    eb('legs.state', 'in', [sql.lit('claimed'), sql.lit('live')]),
    eb('legs.windowEnd', '>', now),
    legOpensBy(eb, latest),
  ]);
}
