import { compileToKeep, isPostgres } from './dialect.js';

// Building a query's SQL costs more than running it, so the queries on a point's way are built
// once, with slots where their values go.

const ROWS_PER_STATEMENT = 50;

class Slot {
  constructor(name) {
    this.name = name;
  }
}
const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * Turns `build(db, slots)` into `(db, values) => rows`. An array among the values is sent as JSON,
 * for `idsIn`. Name the columns: PostgreSQL refuses a kept `select *` once a column is added.
 */
export function prepared(build) {
  const byDialect = new Map();
  return async (db, values) => {
    const dialect = isPostgres(db);
    if (!byDialect.has(dialect)) byDialect.set(dialect, compileToKeep(build(db, slots)));
    const query = byDialect.get(dialect);
    const parameters = query.parameters.map((parameter) => {
      if (!(parameter instanceof Slot)) return parameter;
      const value = values[parameter.name];
      return Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

/**
 * Gives `(db, rows) => void`, which inserts any number of rows, and throws unless each has exactly
 * these columns. `finish` may add a conflict rule. Where speed is no concern, use `insertAll`.
 */
export function preparedInsert(table, columns, finish = (query) => query) {
  const byShape = new Map();
  const slotRow = Object.fromEntries(columns.map((column) => [column, new Slot(column)]));
  const fits = (row) =>
    Object.keys(row).length === columns.length && columns.every((name) => row[name] !== undefined);
  return async (db, rows) => {
    const misfit = rows.find((row) => !fits(row));
    if (misfit) {
      const given = Object.keys(misfit).filter((name) => misfit[name] !== undefined);
      throw new Error(`A row for ${table} needs exactly ${columns}, and one has ${given}.`);
    }
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const count = Math.min(ROWS_PER_STATEMENT, rows.length - start);
      const shape = isPostgres(db) ? -count : count;
      if (!byShape.has(shape)) {
        const query = finish(db.insertInto(table).values(Array(count).fill(slotRow)));
        byShape.set(shape, compileToKeep(query));
      }
      const parameters = [];
      for (let index = start; index < start + count; index++) {
        for (const column of columns) parameters.push(rows[index][column]);
      }
      await db.executeQuery({ ...byShape.get(shape), parameters });
    }
  };
}
