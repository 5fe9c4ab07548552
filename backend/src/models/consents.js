import { LINK_CODE_LIFETIME_MS, RETENTION_MS } from '@family/common/limits';

const select = (db) => db.selectFrom('consents').selectAll('consents');
const failedLast = (eb) => eb('state', '=', 'failed');

/** Gives nothing when the unique index finds that the child has a standing consent already. */
export function insertConsent(db, consent) {
  return db
    .insertInto('consents')
    .values(consent)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findConsent(db, id) {
  return select(db).where('id', '=', id).executeTakeFirst();
}

/** The child's open or verified consent, or else the one that failed last. */
export function findLatestConsent(db, childMemberId) {
  return select(db)
    .where('childMemberId', '=', childMemberId)
    .orderBy(failedLast)
    .orderBy('createdAt', 'desc')
    .orderBy('completedAt', 'desc')
    .executeTakeFirst();
}

/** Compare-and-set: gives the changed row, or nothing if its columns no longer equal `expected`. */
export function moveConsent(db, id, expected, changes) {
  return db
    .updateTable('consents')
    .set(changes)
    .where((eb) => eb.and({ id, ...expected }))
    .returningAll()
    .executeTakeFirst();
}

const isWatched = (eb) => eb('watched', '=', eb.lit(1));

/** The consents whose checkout can still change. */
export function listWatchedConsents(db) {
  return select(db).where(isWatched).orderBy('createdAt').execute();
}

export async function markWatchedConsentsUnread(db) {
  await db.updateTable('consents').set({ readAt: 0 }).where(isWatched).execute();
}

export function listVerifiedTestConsents(db) {
  return select(db).where('state', '=', 'verified').where('processorMode', '!=', 'live').execute();
}

function linkCodesSince(eb) {
  return eb
    .selectFrom('deviceLinkCodes')
    .select('deviceLinkCodes.id')
    .whereRef('memberId', '=', 'consents.childMemberId')
    .where('expiresAt', '>=', eb('consents.completedAt', '+', LINK_CODE_LIFETIME_MS));
}

/**
 * The consents whose page this guardian opened last, and that are open, or verified with no link
 * code made since. Old link codes are purged, so an old consent cannot be told from a finished one,
 * and is left out.
 */
export function listUnfinishedConsents(db, guardianMemberId, now) {
  return select(db)
    .where((eb) =>
      eb.or([
        eb('payerMemberId', '=', guardianMemberId),
        eb.and({ payerMemberId: null, guardianMemberId }),
      ]),
    )
    .where('childMemberId', 'is not', null)
    .where('state', '!=', 'failed')
    .where('createdAt', '>', now - RETENTION_MS)
    .where((eb) => eb.or([eb('state', '!=', 'verified'), eb.not(eb.exists(linkCodesSince(eb)))]))
    .orderBy('createdAt')
    .execute();
}

/**
 * Deletes the finished consents of members who are gone. A consent that was given outlives its
 * guardian, since it is the record for a child who stays.
 */
export async function deleteOrphanedConsents(db) {
  const { numDeletedRows } = await db
    .deleteFrom('consents')
    .where('watched', '=', 0)
    .where((eb) =>
      eb.or([
        eb('childMemberId', 'is', null),
        eb.and({ guardianMemberId: null, state: 'failed', withdrawnAt: null }),
      ]),
    )
    .executeTakeFirst();
  return Number(numDeletedRows);
}
