import { locking } from './dialect.js';

/** Says whether the account was stored; it is not when its email is taken. */
export async function insertAccount(db, account) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

export function findAccount(db, id) {
  return db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findAccountByEmail(db, email) {
  return db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Reads the account, and keeps its sign-ins, joins and password changes from overlapping. */
export function lockAccount(db, id) {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', id)
    .$call(locking(db))
    .executeTakeFirst();
}

export async function updateAccount(db, id, changes) {
  await db.updateTable('accounts').set(changes).where('id', '=', id).execute();
}

export async function deleteAccountRow(db, id) {
  await db.deleteFrom('accounts').where('id', '=', id).execute();
}
