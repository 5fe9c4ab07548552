import { locking } from './dialect.js';

export async function insertInvite(db, invite) {
  await db.insertInto('invites').values(invite).execute();
}

export function findInviteByCode(db, codeHash) {
  return db
    .selectFrom('invites')
    .innerJoin('families', 'families.id', 'invites.familyId')
    .leftJoin('carpools', 'carpools.id', 'invites.carpoolId')
    .selectAll('invites')
    .select(['families.name as familyName', 'carpools.name as carpoolName'])
    .where('codeHash', '=', codeHash)
    .$call(locking(db, 'invites'))
    .executeTakeFirst();
}

export function findFamilyInvite(db, familyId, id) {
  return db
    .selectFrom('invites')
    .selectAll()
    .where('id', '=', id)
    .where('familyId', '=', familyId)
    .executeTakeFirst();
}

export function listOpenInviteRows(db, familyId, now) {
  return db
    .selectFrom('invites')
    .select(['id', 'role', 'carpoolId', 'expiresAt'])
    .where('familyId', '=', familyId)
    .where('usedAt', 'is', null)
    .where('revoked', '=', 0)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();
}

export async function revokeCarpoolInvites(db, carpoolId, familyId) {
  await db
    .updateTable('invites')
    .set({ revoked: 1 })
    .where('carpoolId', '=', carpoolId)
    .where('familyId', '=', familyId)
    .execute();
}

export async function passOnUsedInvites(db, makerIds, heirId) {
  await db
    .updateTable('invites')
    .set({ createdByMemberId: heirId })
    .where('createdByMemberId', 'in', makerIds)
    .where('usedAt', 'is not', null)
    .execute();
}

export async function updateInvite(db, id, changes) {
  await db.updateTable('invites').set(changes).where('id', '=', id).execute();
}

export async function insertFirstFamilyInvite(db, invite) {
  await db.insertInto('firstFamilyInvites').values(invite).execute();
}

export function findFirstFamilyInvite(db, codeHash) {
  return db
    .selectFrom('firstFamilyInvites')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .$call(locking(db))
    .executeTakeFirst();
}

export async function updateFirstFamilyInvite(db, id, changes) {
  await db.updateTable('firstFamilyInvites').set(changes).where('id', '=', id).execute();
}
