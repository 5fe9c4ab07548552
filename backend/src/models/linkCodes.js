export async function insertLinkCode(db, linkCode) {
  await db.insertInto('deviceLinkCodes').values(linkCode).execute();
}

export function findLinkCode(db, codeHash) {
  return db
    .selectFrom('deviceLinkCodes')
    .innerJoin('members', 'members.id', 'deviceLinkCodes.memberId')
    .selectAll('deviceLinkCodes')
    .select('members.familyId')
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
}

export async function markLinkCodeUsed(db, id, usedAt) {
  await db.updateTable('deviceLinkCodes').set({ usedAt }).where('id', '=', id).execute();
}

export async function revokeLinkCodes(db, memberId) {
  await db
    .updateTable('deviceLinkCodes')
    .set({ revoked: 1 })
    .where('memberId', '=', memberId)
    .execute();
}
