import { MAX_LEGS_PER_CARPOOL } from '@family/common/limits';
import { isPostgres } from './dialect.js';
import { legMatches } from './legs.js';
import { legEndsAfter } from './legWindows.js';

// A carpool's list is made of entries. An entry is an event with its legs, or a leg with no event.

/** For each filter, the condition that one of an entry's legs has to meet. */
const FILTERS = {
  // Asked for open legs, SQLite would go through all of the server's for each event.
  needsDriver: (eb, { now }) =>
    eb('legs.state', 'not in', ['claimed', 'live', 'done', 'cancelled']).and(
      'legs.windowEnd',
      '>',
      now,
    ),
  mine: (eb, { memberIds }) =>
    eb('legs.driverMemberId', 'in', memberIds).or(
      hasRow(
        eb,
        eb
          .selectFrom('legRiders')
          .whereRef('legId', '=', 'legs.id')
          .where('riderMemberId', 'in', memberIds),
      ),
    ),
};

const meets = (eb, filter) => (filter ? FILTERS[filter.show](eb, filter) : eb.and([]));

// PostgreSQL turns an EXISTS into a join of whole tables. This form stops once the page is full.
const hasRow = (eb, query) => eb(query.select(eb.lit(1).as('found')).limit(1), 'is not', null);

/**
 * Up to `limit` entries as `{ id, at }`, from the one that follows `after`. They are those with a
 * leg that ends after `endingAfter`, soonest first; or with `past` the others, newest first.
 */
export async function listEntries(db, carpoolId, { limit, after, past, endingAfter, filter }) {
  const [order, follows] = past ? ['desc', '<'] : ['asc', '>'];
  const isComing = (eb) => legEndsAfter(eb, endingAfter);
  const isWanted = (eb) => eb.and([meets(eb, filter), !past && isComing(eb)].filter(Boolean));

  const page = (rows, table, time, anyLeg) => {
    // With a limit of its own, the list is put in order first and then tested only until the page
    // is full, even by a PostgreSQL that has not yet counted a season that was just imported.
    const inOrder = rows
      .where('carpoolId', '=', carpoolId)
      .$if(Boolean(after), (query) =>
        query.where((eb) => eb(eb.refTuple(time, 'id'), follows, eb.tuple(after.at, after.id))),
      )
      .orderBy(time, order)
      .orderBy('id', order)
      .limit(MAX_LEGS_PER_CARPOOL);
    return db
      .selectFrom(inOrder.as(table))
      .select(['id', `${time} as at`])
      .$if(Boolean(past), (query) => query.where((eb) => eb.not(anyLeg(eb, isComing))))
      .where((eb) => anyLeg(eb, isWanted))
      .orderBy(time, order)
      .orderBy('id', order)
      .limit(limit);
  };

  const eventRows = db.selectFrom('events').select(['id', 'start']);
  const events = page(eventRows, 'events', 'start', (eb, condition) => {
    const legs = eb.selectFrom('legs').where(condition);
    const isFound = hasRow(eb, legs.whereRef('eventId', '=', 'events.id'));
    if (!isPostgres(db) || filter?.show === 'mine') return isFound;
    // PostgreSQL tests all of a carpool's legs sooner than it looks up those of many events that are
    // past or covered. The `is true` keeps it from joining the two tables instead.
    const eventIds = legs.select('eventId').where('carpoolId', '=', carpoolId);
    const isListed = eb.parens(eb.parens('events.id', 'in', eventIds), 'is', true);
    return filter ? isListed : eb.or([eb('start', '>', endingAfter).and(isFound), isListed]);
  });
  const loneLegs = page(
    db.selectFrom('legs').selectAll().where('eventId', 'is', null),
    'legs',
    'windowStart',
    (eb, condition) => condition(eb),
  );
  return db
    .selectFrom(events.as('eventPage'))
    .selectAll()
    .unionAll(db.selectFrom(loneLegs.as('legPage')).selectAll())
    .orderBy('at', order)
    .orderBy('id', order)
    .limit(limit)
    .execute();
}

/** Those of `entryIds` that are in this carpool and meet any `filter`. */
export async function listShownEntryIds(db, carpoolId, entryIds, filter) {
  const legs = await db
    .selectFrom('legs')
    .select(['id', 'eventId', 'carpoolId'])
    .where(legMatches(db, { entryIds }))
    .where((eb) => meets(eb, filter))
    .execute();
  // Asked for the carpool too, SQLite would walk through all of its legs.
  const inCarpool = legs.filter((leg) => leg.carpoolId === carpoolId);
  return entryIds.filter((id) => inCarpool.some((leg) => id === (leg.eventId ?? leg.id)));
}
