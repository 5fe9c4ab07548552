import { existsSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { backupFiles } from '../../models/backup.js';
import { findValue, setValue } from '../../models/serverValues.js';
import { askFile, sqliteFile } from '../../models/sqlite.js';
import {
  copyTable,
  hasRows,
  listTablesParentsFirst,
  lockOutOthers,
  summarizeTable,
} from '../../models/wholeTables.js';

export const holdsPeople = (file) => askFile(file, 'select count(*) from accounts') > 0;

/** Every file in which SQLite keeps data: the database, its logs and its backup. */
export function sqliteFiles(dataDir) {
  const database = ['', '-wal', '-shm'].map((ending) => sqliteFile(dataDir) + ending);
  return [...database.filter(existsSync), ...backupFiles(dataDir)];
}

/** Refuses an empty PostgreSQL beside a used SQLite database, and warns of one that was copied. */
export async function checkSqliteLeftBehind({ db, settings: { dataDir, databaseUrl }, log }) {
  if (!databaseUrl) return;
  const isInUse = (await hasRows(db, 'accounts')) || (await findValue(db, 'copiedFromSqlite'));
  if (!isInUse && holdsPeople(sqliteFile(dataDir))) {
    throw new Error(
      `PostgreSQL is empty, and your families are in ${sqliteFile(dataDir)}. Copy them with "npm run move-to-postgres", or unset DATABASE_URL.`,
    );
  }
  const files = [sqliteFile(dataDir), ...backupFiles(dataDir)].filter(holdsPeople);
  if (files.length > 0) {
    log.warn(
      { files },
      'These SQLite files are no longer used, and no erasure reaches them. Delete them',
    );
  }
}

/**
 * Copies every table and checks every row, all or nothing. Gives the number of rows. Repeating it
 * changes nothing, so long as the SQLite database is as it was.
 */
export async function copyToPostgres(sqlite, postgres) {
  if (!(await lockOutOthers(sqlite))) {
    throw new Error('The server is still running on SQLite. Stop it first.');
  }
  const tables = await listTablesParentsFirst(sqlite);
  const summaries = {};
  for (const table of tables) summaries[table] = await summarizeTable(sqlite, table);
  const fingerprint = JSON.stringify(summaries);

  await postgres.transaction().execute(async (postgres) => {
    const earlier = await findValue(postgres, 'copiedFromSqlite');
    if (earlier === fingerprint) return;
    if (earlier || (await hasRows(postgres, 'accounts'))) {
      throw new Error(
        'PostgreSQL already holds other data, so nothing was copied. Name an empty database.',
      );
    }
    for (const table of tables) await copyTable(sqlite, postgres, table);
    for (const table of tables) {
      if (!isDeepStrictEqual(await summarizeTable(postgres, table), summaries[table])) {
        throw new Error(`The copy of the table ${table} differs, so nothing was kept.`);
      }
    }
    await setValue(postgres, 'copiedFromSqlite', fingerprint);
  });
  return tables.reduce((total, table) => total + summaries[table].count, 0);
}
