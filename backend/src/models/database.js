import { mkdirSync } from 'node:fs';
import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { sqliteDialect, sqliteFile } from './sqlite.js';

/** Opens the database, PostgreSQL when there is a `databaseUrl`, and brings its schema up to date. */
export async function openDatabase({ dataDir, databaseUrl }, log) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl, log)
    : sqliteDialect(sqliteFile(dataDir));
  const db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
