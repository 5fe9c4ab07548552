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

/** The child's newest code, used or not. Making it revoked all the others. */
export function findCurrentLinkCode(db, memberId) {
  return db
    .selectFrom('deviceLinkCodes')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('revoked', '=', 0)
    .executeTakeFirst();
}

export async function markLinkCodeUsed(db, id, { usedAt, deviceId, requestHash }) {
  await db
    .updateTable('deviceLinkCodes')
    .set({ usedAt, deviceId, requestHash })
    .where('id', '=', id)
    .execute();
}

export async function forgetLinkRequest(db, memberId, deviceId) {
  await db
    .updateTable('deviceLinkCodes')
    .set({ requestHash: null })
    .where((eb) => eb.and({ memberId, deviceId }))
    .where('requestHash', 'is not', null)
    .execute();
}

const revoking = (db) =>
  db.updateTable('deviceLinkCodes').set({ revoked: 1 }).where('revoked', '=', 0);

export async function revokeLinkCodes(db, memberId) {
  await revoking(db).where('memberId', '=', memberId).execute();
}

export async function revokeUnusedCodesBy(db, makerIds) {
  await revoking(db)
    .where('createdByMemberId', 'in', makerIds)
    .where('usedAt', 'is', null)
    .execute();
}
