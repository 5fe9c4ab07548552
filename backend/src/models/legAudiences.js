import { idsIn } from './dialect.js';

/** Everyone in the families that take part in a carpool, as `{ id, familyId, role }`. */
export function listParticipants(db, carpoolId) {
  return db
    .selectFrom('carpoolFamilies')
    .innerJoin('members', 'members.familyId', 'carpoolFamilies.familyId')
    .select(['members.id', 'members.familyId', 'members.role'])
    .where('carpoolId', '=', carpoolId)
    .where('status', '=', 'joined')
    .execute();
}

/** Who rides on these legs, as `{ legId, riderMemberId }`, leaving out the riders in `exceptIds`. */
export function listSeats(db, legIds, exceptIds) {
  return db
    .selectFrom('legRiders')
    .select(['legId', 'riderMemberId'])
    .where('legId', 'in', idsIn(db, JSON.stringify(legIds)))
    .where('riderMemberId', 'not in', idsIn(db, JSON.stringify(exceptIds)))
    .execute();
}
