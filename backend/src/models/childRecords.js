// These are what an export or a review lists about one member, beside their points and place events.

export function listConsentsOf(db, memberId) {
  return db
    .selectFrom('consents')
    .selectAll()
    .where('childMemberId', '=', memberId)
    .orderBy('createdAt')
    .execute();
}

export function listPickupsTo(db, memberId, since) {
  return db
    .selectFrom('pickups')
    .innerJoin('members as driver', 'driver.id', 'pickups.driverMemberId')
    .select(['pickups.id', 'state', 'startedAt', 'endedAt', 'driver.displayName as driverName'])
    .where('riderMemberId', '=', memberId)
    .where('startedAt', '>', since)
    .orderBy('startedAt')
    .execute();
}

export async function countRidesOf(db, memberId) {
  const { count } = await db
    .selectFrom('legRiders')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('riderMemberId', '=', memberId)
    .executeTakeFirstOrThrow();
  return count;
}

export function listRidesOf(db, memberId, { last, limit }) {
  return db
    .selectFrom('legRiders')
    .innerJoin('legs', 'legs.id', 'legRiders.legId')
    .innerJoin('carpools', 'carpools.id', 'legs.carpoolId')
    .select([
      'legId',
      'carpools.name as carpoolName',
      'direction',
      'windowStart',
      'windowEnd',
      'state',
      'mark',
      'markedAt',
    ])
    .where('riderMemberId', '=', memberId)
    .$if(Boolean(last), (query) =>
      query.where((eb) =>
        eb(eb.refTuple('windowStart', 'legId'), '>', eb.tuple(last.windowStart, last.legId)),
      ),
    )
    .orderBy('windowStart')
    .orderBy('legId')
    .limit(limit)
    .execute();
}

export function listHiddenSpansOf(db, memberId, since) {
  return db
    .selectFrom('hiddenSpans')
    .select(['viewerMemberId', 'startAt', 'endAt'])
    .where('subjectMemberId', '=', memberId)
    .where('endAt', '>', since)
    .orderBy('startAt')
    .execute();
}

/** Other people's alerts that name a member. Arrivals are left out, as they repeat place events. */
export function listAlertsNaming(db, memberId, since, { last, limit }) {
  return db
    .selectFrom('alerts')
    .select(['id', 'title', 'body', 'data', 'at'])
    .where('aboutMemberId', '=', memberId)
    .where((eb) => eb('needsPlaces', '=', eb.lit(0)))
    .where('memberId', '!=', memberId)
    .where('at', '>=', last?.at ?? since + 1)
    .$if(Boolean(last), (query) =>
      query.where((eb) => eb(eb.refTuple('at', 'id'), '>', eb.tuple(last.at, last.id))),
    )
    .orderBy('at')
    .orderBy('id')
    .limit(limit)
    .execute();
}
