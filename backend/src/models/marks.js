import { idsIn } from './dialect.js';

// How far each rider of a leg has got.

const UNMARKED = { mark: 'waiting', markedAt: null };
const FLAGS = ['sent10', 'sent2', 'reachedPickup', 'reachedDropOff'];

function progressOfRiders(db) {
  return db
    .selectFrom('legRiders')
    .innerJoin('members', 'members.id', 'legRiders.riderMemberId')
    .selectAll('legRiders')
    .select(['displayName', 'familyId']);
}

/** A leg's riders, each with their mark and flags. */
export function listRiderProgress(db, legId) {
  return progressOfRiders(db).where('legId', '=', legId).execute();
}

/** The riders of these legs who were sent an update. */
export function listUpdatedRiders(db, legIds) {
  return progressOfRiders(db)
    .where('legId', 'in', idsIn(db, JSON.stringify(legIds)))
    .where((eb) => eb.or({ sent10: 1, sent2: 1 }))
    .execute();
}

export async function updateRiderProgress(db, legId, memberIds, changes) {
  if (memberIds.length === 0) return;
  await db
    .updateTable('legRiders')
    .set(changes)
    .where('legId', '=', legId)
    .where('riderMemberId', 'in', memberIds)
    .execute();
}

/** Puts these legs back to before anyone drove them or was warned about them. */
export async function clearLegProgress(db, legIds) {
  const ids = idsIn(db, JSON.stringify(legIds));
  await db
    .updateTable('legRiders')
    .set({ ...UNMARKED, ...Object.fromEntries(FLAGS.map((flag) => [flag, 0])) })
    .where('legId', 'in', ids)
    .where((eb) =>
      eb.or([eb('markedAt', 'is not', null), ...FLAGS.map((flag) => eb(flag, '=', 1))]),
    )
    .execute();
  await db
    .updateTable('legs')
    .set({ warnedHours: null, doneAt: null })
    .where('id', 'in', ids)
    .execute();
}

/** Forgets the marks made before `cutoff`, and says how many there were. */
export async function clearMarksBefore(db, cutoff) {
  const { numUpdatedRows } = await db
    .updateTable('legRiders')
    .set(UNMARKED)
    .where('markedAt', '<', cutoff)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
