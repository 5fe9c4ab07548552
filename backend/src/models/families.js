import { locking } from './dialect.js';

export async function insertFamily(db, family) {
  await db.insertInto('families').values(family).execute();
}

export function findFamily(db, id) {
  return db.selectFrom('families').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Makes changes to one family's members and places take turns, on every server. */
export function lockFamily(db, id) {
  return db
    .selectFrom('families')
    .selectAll()
    .where('id', '=', id)
    .$call(locking(db))
    .executeTakeFirst();
}

export async function renameFamily(db, id, name) {
  await db.updateTable('families').set({ name }).where('id', '=', id).execute();
}

export async function bumpPlacesVersion(db, id) {
  await db
    .updateTable('families')
    .set((eb) => ({ placesVersion: eb('placesVersion', '+', 1) }))
    .where('id', '=', id)
    .execute();
}

export async function deleteFamilyRow(db, id) {
  await db.deleteFrom('families').where('id', '=', id).execute();
}
