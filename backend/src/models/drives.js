import { listParticipants } from './carpools.js';
import { idsIn } from './dialect.js';
import { comingLegs, legMatches } from './legs.js';
import { legEndsAfter, legOpensBy } from './legWindows.js';
import { seatsOfLeg } from './seats.js';

// Who drives which leg, and which legs still need someone.

const soonestFirst = (query) => query.orderBy('legs.windowStart').orderBy('legs.id');

export function findCarpoolOfLeg(db, legId) {
  return db
    .selectFrom('carpools')
    .innerJoin('legs', 'legs.carpoolId', 'carpools.id')
    .selectAll('carpools')
    .where('legs.id', '=', legId)
    .executeTakeFirst();
}

export function listCarpoolLegsById(db, carpoolId, ids) {
  return db
    .selectFrom('legs')
    .selectAll()
    .where('id', 'in', idsIn(db, JSON.stringify(ids)))
    .where('carpoolId', '=', carpoolId)
    .$call(soonestFirst)
    .execute();
}

/**
 * Gives these legs a driver, or with null takes theirs away. The caller holds the carpool's lock.
 */
export async function setDriver(db, legIds, driverMemberId) {
  await db
    .updateTable('legs')
    .set({ driverMemberId, formerDriverMemberId: null, state: driverMemberId ? 'claimed' : 'open' })
    .where('id', 'in', idsIn(db, JSON.stringify(legIds)))
    .execute();
}

function claimedLegs(db, carpoolId, now) {
  return comingLegs(db, carpoolId, now)
    .select(['id', 'direction', 'windowStart', 'driverMemberId'])
    .where('driverMemberId', 'is not', null)
    .$call(soonestFirst);
}

/** A carpool's coming legs that have a driver. */
export function listClaimedLegs(db, carpoolId, now) {
  return claimedLegs(db, carpoolId, now).execute();
}

/** The first `limit` of those that these members drive. */
export function listLegsClaimedBy(db, carpoolId, memberIds, { now, limit }) {
  return claimedLegs(db, carpoolId, now)
    .where('driverMemberId', 'in', memberIds)
    .limit(limit)
    .execute();
}

function drivesOf(db, memberId, now) {
  return db
    .selectFrom('legs')
    .where(legMatches(db, { driverMemberId: memberId, endingAfter: now }))
    .where('state', '!=', 'done');
}

export async function countDrivesOf(db, memberId, now) {
  const { count } = await drivesOf(db, memberId, now)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  return count;
}

/** A member's coming drives, in every carpool. */
export function listDrivesOf(db, memberId, { now, limit }) {
  return drivesOf(db, memberId, now)
    .innerJoin('carpools', 'carpools.id', 'legs.carpoolId')
    .select(['legs.id', 'carpoolId', 'carpools.name as carpoolName'])
    .select(['direction', 'windowStart', 'windowEnd'])
    .orderBy('windowEnd')
    .limit(limit)
    .execute();
}

/** The ids of the coming legs in these carpools that a family drives or rides, soonest first. */
export async function listFamilyLegIds(db, familyId, { carpoolIds, now, until, limit }) {
  const members = db.selectFrom('members').select('id').where('familyId', '=', familyId);
  const legs = await db
    .selectFrom('legs')
    .select('id')
    .where('carpoolId', 'in', idsIn(db, JSON.stringify(carpoolIds)))
    .where(legMatches(db, { endingAfter: now }))
    .where('windowStart', '<=', until)
    .where('state', '!=', 'cancelled')
    .where((eb) =>
      eb.or([
        eb('driverMemberId', 'in', members),
        eb.exists(seatsOfLeg(eb).where('riderMemberId', 'in', members)),
      ]),
    )
    .$call(soonestFirst)
    .limit(limit)
    .execute();
  return legs.map(({ id }) => id);
}

// A leg that has riders and no driver, starts by `startsBy`, and has not had this warning.
function awaitsWarning({ now, hours, startsBy }) {
  return (eb) =>
    eb.and([
      eb('state', '=', 'open'),
      legEndsAfter(eb, now),
      eb('windowStart', '<=', startsBy),
      eb.or([eb('warnedHours', 'is', null), eb('warnedHours', '>', hours)]),
      eb.exists(seatsOfLeg(eb)),
    ]);
}

export async function listCarpoolIdsToWarn(db, warning) {
  const rows = await db
    .selectFrom('legs')
    .select('carpoolId')
    .where(awaitsWarning(warning))
    .execute();
  return rows.map(({ carpoolId }) => carpoolId);
}

/** Records the warning on the carpool's legs that await it, and gives those legs. */
export function recordWarning(db, carpoolId, warning) {
  return db
    .updateTable('legs')
    .set({ warnedHours: warning.hours })
    .where('carpoolId', '=', carpoolId)
    .where(awaitsWarning(warning))
    .returning(['id', 'direction', 'windowStart'])
    .execute();
}

/** Stores the states that the clock has brought, and gives the legs that changed. */
export async function advanceLegStates(db, now) {
  const move = (from, to, isDue) =>
    db
      .updateTable('legs')
      .set({ state: to })
      .where('state', '=', from)
      .where(isDue)
      .returning(['id', 'eventId', 'carpoolId', 'state'])
      .execute();
  return [
    ...(await move('claimed', 'live', (eb) => legOpensBy(eb, now))),
    ...(await move('live', 'done', (eb) => eb('windowEnd', '<=', now))),
  ];
}

export async function listCarpoolGuardians(db, carpoolId) {
  return (await listParticipants(db, carpoolId)).filter(({ role }) => role === 'guardian');
}
