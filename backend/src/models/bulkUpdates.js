import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

/**
 * Stores any number of `{ before, after }` pairs of a table's rows, in one statement that leaves
 * out the columns that no pair changes. The rows go as one JSON value, since building a query with
 * a parameter for each cell costs as much as running it.
 */
export async function writeChanges(db, table, changes) {
  const columns = Object.keys(changes[0]?.after ?? {}).filter((name) =>
    changes.some(({ before, after }) => before[name] !== after[name]),
  );
  if (columns.length === 0) return;
  const json = JSON.stringify(
    changes.map(({ after }) => after),
    ['id', ...columns],
  );
  const [source, cell] = isPostgres(db)
    ? [
        sql`json_populate_recordset(null::${sql.id(table)}, ${json}::json)`,
        (name) => sql.id('given', name),
      ]
    : [sql`jsonb_each(${json})`, (name) => sql`given.value ->> ${sql.lit(name)}`];
  await db
    .updateTable(table)
    .from(source.as('given'))
    .set(Object.fromEntries(columns.map((name) => [name, cell(name)])))
    .where(`${table}.id`, '=', cell('id'))
    .execute();
}
