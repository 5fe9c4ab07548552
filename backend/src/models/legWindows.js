import { sql } from 'kysely';
import { MAX_WINDOW_MS } from '@family/common/legs';
import { LEG_LEAD_MS } from '@family/common/limits';

// A leg's window as conditions on a row of `legs`. They are the SQL form of `legStateAt` in
// common/src/legs.js, and a test holds the two forms together.

/** The bound on the start, which the index holds, keeps a read from slowing as past legs pile up. */
export function legEndsAfter(eb, time) {
  return eb('legs.windowEnd', '>', time).and('legs.windowStart', '>', time - MAX_WINDOW_MS);
}

/** The time from which the leg's driver is seen has come by `time`. */
export function legOpensBy(eb, time) {
  return eb('legs.windowStart', '<=', sql`cast(${time} as bigint) + ${sql.lit(LEG_LEAD_MS)}`);
}

/** The leg is claimed and not over at `now`, and its driver is seen by `latest` at the latest. */
export function legIsSeen(eb, now, latest = now) {
  return eb.and([
    eb('legs.state', 'in', [sql.lit('claimed'), sql.lit('live')]),
    eb('legs.windowEnd', '>', now),
    legOpensBy(eb, latest),
  ]);
}
