import { sql } from 'kysely';
import { idsIn } from './dialect.js';
import { prepared, preparedInsert } from './prepared.js';
import { maySeePlaceEvent, maySeePosition } from './visibility.js';

export const insertAlerts = preparedInsert('alerts', [
  'id',
  'serial',
  'memberId',
  'aboutMemberId',
  'needsPlaces',
  'needsPosition',
  'topicId',
  'title',
  'body',
  'data',
  'at',
  'quiet',
]);

export const insertDeliveries = preparedInsert('alertDeliveries', ['deviceId', 'alertId', 'at']);

// A query marks the alerts that their reader may not see now as `hidden`, and does not skip them.
// That keeps its cost to one page of rows, however many are hidden.
function columns(db) {
  const [about, reader] = [sql.ref('alerts.aboutMemberId'), sql.ref('alerts.memberId')];
  const hidden = sql`case
    when "needsPlaces" = 1 then not ${maySeePlaceEvent(db, about, reader, sql.ref('alerts.at'))}
    when "needsPosition" = 1 then not ${maySeePosition(db, about, reader)}
    else false end`;
  return ['id', 'serial', 'title', 'body', 'data', 'alerts.at', 'quiet', hidden.as('hidden')];
}

const newestFirst = (query) =>
  query.orderBy('at', 'desc').orderBy('serial', 'desc').orderBy('id', 'desc');

/** A member's alerts, newest first, that come after the row `last` if there is one. */
export function listInbox(db, memberId, { since, last, limit }) {
  const page = db
    .selectFrom('alerts')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('at', '>', since)
    .$if(Boolean(last), (query) =>
      query
        .where('at', '<=', last.at)
        .where((eb) =>
          eb(eb.refTuple('at', 'serial', 'id'), '<', eb.tuple(last.at, last.serial, last.id)),
        ),
    )
    .$call(newestFirst)
    .limit(limit);
  return db.selectFrom(page.as('alerts')).select(columns(db)).$call(newestFirst).execute();
}

/** The newest `limit` alerts that a device has not acknowledged, oldest first. */
export const selectUndelivered = prepared((db, { deviceId, since, limit }) => {
  const newest = db
    .selectFrom('alertDeliveries')
    .select('alertId')
    .where('deviceId', '=', deviceId)
    .where('alertDeliveries.at', '>', since)
    .orderBy('alertDeliveries.at', 'desc')
    .limit(limit);
  return db
    .selectFrom('alerts')
    .select(columns(db))
    .where('id', 'in', newest)
    .orderBy('at')
    .orderBy('serial');
});

export const deleteDeliveries = prepared((db, { deviceId, alertIds }) =>
  db
    .deleteFrom('alertDeliveries')
    .where('deviceId', '=', deviceId)
    .where('alertId', 'in', idsIn(db, alertIds)),
);

/** The topic is over, so its alerts stay in the inbox but no longer sound. */
export async function quietenAlerts(db, topicId) {
  await db.updateTable('alerts').set({ quiet: 1 }).where('topicId', '=', topicId).execute();
}
