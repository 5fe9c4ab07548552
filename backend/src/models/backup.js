import { once } from 'node:events';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { askFile, sqliteFile } from './sqlite.js';

const DRAFT_PREFIX = 'backup-draft-';

export function backupFile(dataDir) {
  return join(dataDir, 'backup.db');
}

function drafts(dataDir) {
  return readdirSync(dataDir)
    .filter((name) => name.startsWith(DRAFT_PREFIX))
    .map((name) => join(dataDir, name));
}

/** The backup, and any that is still being written. */
export function backupFiles(dataDir) {
  return [backupFile(dataDir), ...drafts(dataDir)].filter(existsSync);
}

/** Replaces the one backup of the SQLite database, on another thread so that service goes on. */
export async function replaceBackup(dataDir) {
  // An earlier run's draft may hold someone who has since been erased, so it must never land.
  for (const draft of drafts(dataDir)) rmSync(draft, { force: true });
  const workerData = {
    from: sqliteFile(dataDir),
    to: backupFile(dataDir),
    draftPrefix: join(dataDir, DRAFT_PREFIX),
  };
  await once(new Worker(join(import.meta.dirname, 'backupThread.js'), { workerData }), 'exit');
}

/** True when the database was lost and made anew, so that the backup is all that is left of it. */
export function backupIsOfAnotherDatabase(dataDir) {
  const backupCreatedAt = existsSync(backupFile(dataDir)) && createdAt(backupFile(dataDir));
  return Boolean(backupCreatedAt) && backupCreatedAt !== createdAt(sqliteFile(dataDir));
}

// The time of its first migration tells one database from another.
const createdAt = (file) => askFile(file, 'select min(timestamp) from kysely_migration');
