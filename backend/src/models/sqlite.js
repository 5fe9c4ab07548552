import { closeSync, existsSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const MAX_KEPT_STATEMENTS = 500;

export function sqliteFile(dataDir) {
  return join(dataDir, 'family.db');
}

/** One value from a database file, which is left as it is. A missing or damaged file gives null. */
export function askFile(file, query) {
  if (!existsSync(file)) return null;
  const database = new Database(file, { readonly: true });
  try {
    return database.prepare(query).pluck().get();
  } catch (error) {
    if (/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(error.code)) return null;
    throw error;
  } finally {
    database.close();
  }
}

export function sqliteDialect(file) {
  // SQLite gives its WAL the database's own permissions.
  closeSync(openSync(file, 'a', 0o600));
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  // A checkpoint holds up every request, for about 1 ms for each 100 pages.
  database.pragma('wal_autocheckpoint = 700');
  // Otherwise a statement that changes over 16 pages copies them to a temporary file first.
  database.pragma('temp_store = MEMORY');

  class Driver extends SqliteDriver {
    // A deferred transaction fails at once if an operator's command writes after its first read.
    async beginTransaction(connection) {
      await connection.executeQuery(CompiledQuery.raw('begin immediate'));
    }

    // A full disk rolls back by itself, and a second rollback would hide that error.
    async rollbackTransaction(connection) {
      if (database.inTransaction) await super.rollbackTransaction(connection);
    }
  }

  // SQLite can roll a migration back, though Kysely does not count on it.
  class Adapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
      return true;
    }
  }

  const config = { database: keepingStatements(database) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new Driver(config),
    createAdapter: () => new Adapter(),
  });
}

// Kysely prepares a statement for every query, which costs more than running it.
function keepingStatements(database) {
  const statements = new LRUCache({
    max: MAX_KEPT_STATEMENTS,
    memoMethod: (text) => database.prepare(text),
  });
  return {
    close: () => database.close(),
    // A pragma takes effect when it is prepared, so it cannot be kept.
    prepare: (text) => (text.startsWith('pragma') ? database.prepare(text) : statements.memo(text)),
  };
}
