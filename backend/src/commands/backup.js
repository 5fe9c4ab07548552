import { existsSync } from 'node:fs';
import { backupFile, backupIsOfAnotherDatabase, replaceBackup } from '../models/backup.js';
import { sqliteFile } from '../models/sqlite.js';
import { FOREIGN_BACKUP } from '../services/upkeep/backups.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ dataDir, databaseUrl }) => {
  if (databaseUrl) throw new Error("DATABASE_URL is set, so back up with PostgreSQL's own tools.");
  if (!existsSync(sqliteFile(dataDir))) throw new Error(`There is no database in ${dataDir}.`);
  if (backupIsOfAnotherDatabase(dataDir)) throw new Error(FOREIGN_BACKUP);
  await replaceBackup(dataDir);
  console.log(`Saved ${backupFile(dataDir)}`);
});
