import { idsIn } from './dialect.js';

// How far each rider of a leg has got.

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

/** The marks that have been made on these legs. */
export async function listMarks(db, legIds) {
  if (legIds.length === 0) return [];
  return db
    .selectFrom('legRiders')
    .select(['legId', 'riderMemberId', 'mark', 'markedAt'])
    .where('legId', 'in', idsIn(db, JSON.stringify(legIds)))
    .where('markedAt', 'is not', null)
    .execute();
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

/** Forgets where these legs' drivers have been, and what anyone was told of them. */
export async function clearLegProgress(db, legIds) {
  const ids = idsIn(db, JSON.stringify(legIds));
  const flagsAt = (value) => Object.fromEntries(FLAGS.map((flag) => [flag, value]));
  await db
    .updateTable('legRiders')
    .set(flagsAt(0))
    .where('legId', 'in', ids)
    .where((eb) => eb.or(flagsAt(1)))
    .execute();
  await db
    .updateTable('legs')
    .set({ warnedHours: null, doneAt: null })
    .where('id', 'in', ids)
    .execute();
}

const unmarking = (db) => db.updateTable('legRiders').set({ mark: 'waiting', markedAt: null });

export async function clearMarksOfLegs(db, legIds) {
  await unmarking(db)
    .where('legId', 'in', idsIn(db, JSON.stringify(legIds)))
    .where('markedAt', 'is not', null)
    .execute();
}

/** Forgets the marks made before `cutoff`, and says how many there were. */
export async function clearMarksBefore(db, cutoff) {
  const { numUpdatedRows } = await unmarking(db).where('markedAt', '<', cutoff).executeTakeFirst();
  return Number(numUpdatedRows);
}
