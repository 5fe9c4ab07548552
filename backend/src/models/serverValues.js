// Small facts that every server on this database shares.

/** Stores `value` unless there is one already, and returns the one that is stored. */
export async function keepFirstValue(db, name, value) {
  await db
    .insertInto('serverValues')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return findValue(db, name);
}

export async function findValue(db, name) {
  const row = await db
    .selectFrom('serverValues')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function setValue(db, name, value) {
  await db
    .insertInto('serverValues')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Changes a value only if it is still `from`, and says whether it did. */
export async function swapValue(db, name, from, to) {
  const { numUpdatedRows } = await db
    .updateTable('serverValues')
    .set({ value: to })
    .where('name', '=', name)
    .where('value', '=', from)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function clearValue(db, name, value) {
  await db.deleteFrom('serverValues').where('name', '=', name).where('value', '=', value).execute();
}
