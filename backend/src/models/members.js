export async function insertMember(db, member) {
  await db.insertInto('members').values(member).execute();
  await db.insertInto('trackingStates').values({ memberId: member.id }).execute();
}

export function findMember(db, id) {
  return db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findMemberOfAccount(db, accountId) {
  return db.selectFrom('members').selectAll().where('accountId', '=', accountId).executeTakeFirst();
}

export function listMembers(db, familyId) {
  return db
    .selectFrom('members')
    .selectAll()
    .where('familyId', '=', familyId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function updateMember(db, id, changes) {
  await db.updateTable('members').set(changes).where('id', '=', id).execute();
}

/** Deletes the members and all that hangs on them, and notes that their points must follow. */
export async function deleteMemberRows(db, ids) {
  await db
    .deleteFrom('devices')
    .where('memberId', 'in', ids)
    .where('accountId', 'is', null)
    .execute();
  await db.deleteFrom('members').where('id', 'in', ids).execute();
  await db
    .insertInto('erasures')
    .values(ids.map((memberId) => ({ memberId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listErasures(db) {
  return (await db.selectFrom('erasures').select('memberId').execute()).map((row) => row.memberId);
}

export async function deleteErasure(db, memberId) {
  await db.deleteFrom('erasures').where('memberId', '=', memberId).execute();
}
