// SQLite allows 32,766 values in one statement, and no table has more than 60 columns.
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of rows, or none. `finish` may add a conflict rule. */
export async function insertAll(db, table, rows, finish = (query) => query) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await finish(
      db.insertInto(table).values(rows.slice(start, start + ROWS_PER_STATEMENT)),
    ).execute();
  }
}

/** The conflict rule that leaves a row alone when it is already there. */
export const keepingExisting = (query) => query.onConflict((conflict) => conflict.doNothing());

/** The conflict rule that overwrites `columns` in a row whose `key` is already there. */
export function overwriting(key, columns) {
  const fromNewRow = (eb) =>
    Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]));
  return (query) => query.onConflict((conflict) => conflict.columns(key).doUpdateSet(fromNewRow));
}
