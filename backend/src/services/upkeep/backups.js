import { backupFiles, backupIsOfAnotherDatabase, replaceBackup } from '../../models/backup.js';

export const FOREIGN_BACKUP =
  'No backup was made, because backup.db is the copy of another database. Restore it, or move it away.';

/** Replaces SQLite's backup, so that what was deleted does not live on in it. */
export async function renewBackup({ settings: { dataDir, databaseUrl }, log }, { evenIfNone }) {
  if (databaseUrl) return;
  // A server that has lost its database must not overwrite the only copy of it.
  if (backupIsOfAnotherDatabase(dataDir)) log.warn(FOREIGN_BACKUP);
  else if (evenIfNone || backupFiles(dataDir).length > 0) await replaceBackup(dataDir);
}
