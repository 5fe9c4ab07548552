import { existsSync } from 'node:fs';
import { backupFile, replaceBackup } from '../models/backup.js';
import { sqliteFile } from '../models/sqlite.js';
import { loadSettings } from '../settings.js';

try {
  const { dataDir, databaseUrl } = loadSettings();
  if (databaseUrl) throw new Error("DATABASE_URL is set, so back up with PostgreSQL's own tools.");
  if (!existsSync(sqliteFile(dataDir))) throw new Error(`There is no database in ${dataDir}.`);
  await replaceBackup(dataDir);
  console.log(`Saved ${backupFile(dataDir)}`);
} catch (error) {
  console.error(`No backup was made. ${error.message}`);
  process.exitCode = 1;
}
