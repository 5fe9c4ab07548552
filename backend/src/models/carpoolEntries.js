import { MAX_LEGS_PER_CARPOOL } from '@family/common/limits';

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

// PostgreSQL turns an EXISTS into a join of whole tables. This form stops once the page is full.
const hasRow = (eb, query) => eb(query.select(eb.lit(1).as('found')).limit(1), 'is not', null);

/**
 * Up to `limit` entries as `{ id, at }`, from the one that follows `after`. They are those with a
 * leg that ends after `endingAfter`, soonest first; or with `past` the others, newest first.
 */
export async function listEntries(db, carpoolId, { limit, after, past, endingAfter, filter }) {
  const [order, follows] = past ? ['desc', '<'] : ['asc', '>'];
  const isComing = (eb) => eb('legs.windowEnd', '>', endingAfter);
  const isShown = (eb) => FILTERS[filter.show](eb, filter);

  const page = (rows, table, time, anyLeg) => {
    // With a limit of its own, the list is put in order first and then tested only until the page
    // is full, even by a PostgreSQL that has not yet counted a season that was just imported.
    const inOrder = rows
      .selectAll()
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
      .$if(Boolean(filter), (query) => query.where((eb) => anyLeg(eb, isShown)))
      .where((eb) => (past ? eb.not(anyLeg(eb, isComing)) : anyLeg(eb, isComing)))
      .orderBy(time, order)
      .orderBy('id', order)
      .limit(limit);
  };

  const events = page(db.selectFrom('events'), 'events', 'start', (eb, condition) =>
    hasRow(eb, eb.selectFrom('legs').whereRef('eventId', '=', 'events.id').where(condition)),
  );
  const loneLegs = page(
    db.selectFrom('legs').where('eventId', 'is', null),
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

/** The ids of these entries' legs, each with its entry's id and whether it meets `filter`. */
export async function listLegsOfEntries(db, carpoolId, entryIds, filter) {
  if (entryIds.length === 0) return [];
  const rows = await db
    .selectFrom('legs')
    .select((eb) => ['id', 'carpoolId', eb.fn.coalesce('eventId', 'id').as('entryId')])
    .select((eb) => (filter ? FILTERS[filter.show](eb, filter) : eb.lit(1)).as('isShown'))
    .where((eb) => eb('eventId', 'in', entryIds).or('id', 'in', entryIds))
    .execute();
  // Asked for the carpool too, SQLite would walk through all of its legs.
  return rows.filter((leg) => leg.carpoolId === carpoolId && entryIds.includes(leg.entryId));
}
