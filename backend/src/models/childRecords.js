// What an export or a review lists about one member, beside their points and place events.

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

export function listRidesOf(db, memberId) {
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
    ])
    .where('riderMemberId', '=', memberId)
    .orderBy('windowStart')
    .execute();
}
