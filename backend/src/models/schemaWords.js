import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

// The vocabulary of the migrations, in types that both databases read alike. Released migrations
// depend on it, so add to it and change nothing. Times are milliseconds, and flags are 0 or 1.

export const KEY = 'text primary key';
export const TEXT = 'text not null';
export const TIME = 'bigint not null';
export const INTEGER = 'integer not null';
export const REAL = 'double precision not null';
export const FLAG = 'integer not null default 0';

export const optional = (type) => type.replace(' not null', '');
export const ownedBy = (table) => `text not null references "${table}" (id) on delete cascade`;
export const pointsAt = (table) => `text references "${table}" (id) on delete set null`;

const columnList = (names) => sql.join(names.map((name) => sql.id(name)));

/** With a `key`, SQLite stores the rows in that key's order, and needs no second index. */
export async function createTable(db, table, columns, key) {
  const parts = Object.entries(columns).map(
    ([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`,
  );
  if (key) parts.push(sql`primary key (${columnList(key)})`);
  const storage = sql.raw(key && !isPostgres(db) ? 'without rowid' : '');
  await sql`create table ${sql.id(table)} (${sql.join(parts)}) ${storage}`.execute(db);
}

export async function addColumn(db, table, name, type) {
  await sql`alter table ${sql.id(table)} add column ${sql.id(name)} ${sql.raw(type)}`.execute(db);
}

export async function createIndex(db, table, columns, { unique = false, where } = {}) {
  await sql`create ${sql.raw(unique ? 'unique' : '')} index ${sql.id([table, ...columns].join('_'))}
    on ${sql.id(table)} (${columnList(columns)}) ${sql.raw(where ? `where ${where}` : '')}`.execute(
    db,
  );
}
