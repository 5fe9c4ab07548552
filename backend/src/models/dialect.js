import { PostgresIntrospector, sql } from 'kysely';

// The few places where SQLite and PostgreSQL differ, so that every query is written once.

export function isPostgres(db) {
  return db.introspection instanceof PostgresIntrospector;
}

/** Locks the selected rows until the transaction ends. SQLite has one writer, so it needs none. */
export function locking(db, table) {
  return (query) => (isPostgres(db) ? query.forUpdate(table) : query);
}

/** The right side of an `in`, from a JSON array of ids: one parameter however long the list. */
export function idsIn(db, json) {
  // PostgreSQL's planner guesses 100 rows for a JSON list, and then scans whole tables. It guesses
  // 10 for an array and uses the index, so the list is turned into an array first.
  return isPostgres(db)
    ? sql`(select unnest(array(select json_array_elements_text(${json}::json))))`
    : sql`(select value from json_each(${json}))`;
}

const keptNames = new Map();

/** Compiles a query that will run again and again, and gives its text a name. */
export function compileToKeep(query) {
  const compiled = query.compile();
  if (!keptNames.has(compiled.sql)) keptNames.set(compiled.sql, `kept${keptNames.size}`);
  return compiled;
}

/** PostgreSQL plans a statement that has a name only once for each connection. */
export const nameOfKept = (text) => keptNames.get(text);

/** PostgreSQL gave up on a transaction because of another: a deadlock, or a row just gone or taken. */
export function isLostRace(error) {
  return ['40P01', '40001', '23503', '23505'].includes(error.code);
}

const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|08|53|57P|58|ECONN|EPIPE|ETIMEDOUT|ENOSPC)/;
// pg reports a lost or slow connection with no code.
const OUTAGE_MESSAGE = /Connection terminated|connection error|timeout exceeded|read timeout/;

/** The database is down, full or out of reach, so the same call may well work later. */
export function isOutage(error) {
  return OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
}
