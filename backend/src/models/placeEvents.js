import { sql } from 'kysely';
import { preparedInsert } from './prepared.js';
import { maySeePlaceEvent } from './visibility.js';

export const insertPlaceEvents = preparedInsert('placeEvents', [
  'id',
  'memberId',
  'placeId',
  'type',
  'at',
]);

// One fix can leave one place and arrive at another, and the leaving is then listed first.
const turnOf = (type) => sql`case when ${type} = 'leave' then 0 else 1 end`;

/**
 * A page of a member's events, in order of time, that follows the row `last`. With a `viewerId`,
 * each row says whether it is `hidden` from that viewer.
 */
export function listPlaceEventPage(
  db,
  { memberId, viewerId, after, upTo, newestFirst, last, limit },
) {
  const [direction, beyond] = newestFirst ? ['desc', '<'] : ['asc', '>'];
  // SQLite narrows an index by only one bound on each side, so the page's start replaces that one.
  const from = last && !newestFirst ? last.at : after + 1;
  const to = last && newestFirst ? last.at : (upTo ?? Number.MAX_SAFE_INTEGER);
  const page = db
    .selectFrom('placeEvents')
    .selectAll()
    .where('memberId', '=', memberId)
    .where((eb) => eb.between('at', from, to))
    .$if(Boolean(last), (query) =>
      query.where((eb) =>
        eb(
          eb.refTuple('at', turnOf(sql.ref('type')), 'id'),
          beyond,
          eb.tuple(last.at, turnOf(last.type), last.id),
        ),
      ),
    )
    .orderBy('at', direction)
    .orderBy(turnOf(sql.ref('type')), direction)
    .orderBy('id', direction)
    .limit(limit);
  return db
    .selectFrom(page.as('event'))
    .innerJoin('places', 'places.id', 'event.placeId')
    .selectAll('event')
    .select('places.name as placeName')
    .$if(Boolean(viewerId), (query) =>
      query.select(
        sql`not ${maySeePlaceEvent(db, memberId, viewerId, sql.ref('event.at'))}`.as('hidden'),
      ),
    )
    .orderBy('event.at', direction)
    .orderBy(turnOf(sql.ref('event.type')), direction)
    .orderBy('event.id', direction)
    .execute();
}
