import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';
import { insertAll } from './inserts.js';

// Reads and copies whole tables, whatever their columns, in bounded memory.

const ROWS_PER_PAGE = 2000;

/** Shuts every other process out of a SQLite database until it is closed. False if one has it open. */
export async function lockOutOthers(sqlite) {
  await sql`pragma busy_timeout = 0`.execute(sqlite);
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  try {
    return await sqlite.transaction().execute(async () => true);
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/** A SQLite database's tables, each after those that it refers to. */
export async function listTablesParentsFirst(sqlite) {
  const seen = new Set();
  const ordered = [];
  async function visit(table) {
    if (seen.has(table)) return;
    seen.add(table);
    const { rows } = await sql`select "table" from pragma_foreign_key_list(${table})`.execute(
      sqlite,
    );
    for (const parent of rows) await visit(parent.table);
    ordered.push(table);
  }
  for (const { name } of await sqlite.introspection.getTables()) await visit(name);
  return ordered;
}

async function* postgresPages(db, table) {
  await sql`declare whole cursor for select * from ${sql.id(table)}`.execute(db);
  let rows;
  do {
    ({ rows } = await sql`fetch ${sql.lit(ROWS_PER_PAGE)} from whole`.execute(db));
    yield rows;
  } while (rows.length === ROWS_PER_PAGE);
  await sql`close whole`.execute(db);
}

async function* sqlitePages(db, table) {
  const rows = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_PER_PAGE) yield rows.splice(0);
  }
  yield rows;
}

/** Makes a PostgreSQL table hold what the SQLite table of that name holds, and nothing else. */
export async function copyTable(sqlite, postgres, table) {
  await postgres.deleteFrom(table).execute();
  for await (const rows of sqlitePages(sqlite, table)) await insertAll(postgres, table, rows);
}

/**
 * `{ count, checksum }` of a table's rows, in whatever order they are stored. On PostgreSQL, call
 * it inside a transaction.
 */
export async function summarizeTable(db, table) {
  let count = 0;
  let sum = 0n;
  for await (const rows of (isPostgres(db) ? postgresPages : sqlitePages)(db, table)) {
    count += rows.length;
    for (const row of rows) {
      const text = JSON.stringify(row, Object.keys(row).sort());
      sum += createHash('sha256').update(text).digest().readBigUInt64BE();
    }
  }
  return { count, checksum: sum.toString(36) };
}

export async function hasRows(db, table) {
  return Boolean(
    await db
      .selectFrom(table)
      .select(sql`1`.as('one'))
      .limit(1)
      .executeTakeFirst(),
  );
}
