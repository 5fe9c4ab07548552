import { idsIn } from './dialect.js';
import { preparedInsert } from './prepared.js';
import { sight } from './visibility.js';

export const insertAlerts = preparedInsert('alerts', [
  'id',
  'memberId',
  'aboutMemberId',
  'needsPlaces',
  'topicId',
  'title',
  'body',
  'data',
  'at',
  'quiet',
]);

export const insertDeliveries = preparedInsert('alertDeliveries', ['deviceId', 'alertId']);

// An arrival stays hidden for as long as its reader may not see that member's places.
function readable(db, since) {
  return db
    .selectFrom('alerts')
    .select(['alerts.id', 'title', 'body', 'data', 'at', 'quiet'])
    .where('at', '>', since)
    .where((eb) =>
      eb.or([
        eb('needsPlaces', '=', 0),
        eb.exists(
          eb
            .selectFrom(sight(db))
            .select('sight.places')
            .whereRef('sight.subjectMemberId', '=', 'alerts.aboutMemberId')
            .whereRef('sight.viewerMemberId', '=', 'alerts.memberId')
            .where('sight.places', '=', 1),
        ),
      ]),
    );
}

export function listInbox(db, memberId, { since, limit }) {
  return readable(db, since)
    .where('alerts.memberId', '=', memberId)
    .orderBy('at', 'desc')
    .$if(limit !== undefined, (query) => query.limit(limit))
    .execute();
}

export function listUndelivered(db, deviceId, { since, limit }) {
  return readable(db, since)
    .innerJoin('alertDeliveries', 'alertDeliveries.alertId', 'alerts.id')
    .where('alertDeliveries.deviceId', '=', deviceId)
    .orderBy('at')
    .limit(limit)
    .execute();
}

export async function deleteDeliveries(db, deviceId, alertIds) {
  await db
    .deleteFrom('alertDeliveries')
    .where('deviceId', '=', deviceId)
    .where('alertId', 'in', idsIn(db, JSON.stringify(alertIds)))
    .execute();
}

/** The topic is over, so its alerts stay in the inbox but no longer sound. */
export async function quietenAlerts(db, topicId) {
  await db.updateTable('alerts').set({ quiet: 1 }).where('topicId', '=', topicId).execute();
}
