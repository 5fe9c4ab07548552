import { once } from 'node:events';
import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';
import { isMainThread, Worker, workerData } from 'node:worker_threads';
import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { sqliteFile } from './sqlite.js';

const DRAFT_PREFIX = 'backup-draft-';

export function backupFile(dataDir) {
  return join(dataDir, 'backup.db');
}

/** Replaces the one backup of the SQLite database, on another thread so that service goes on. */
export async function replaceBackup(dataDir) {
  await once(new Worker(import.meta.filename, { workerData: { backupOf: dataDir } }), 'exit');
}

/** Replaces the backup if there is one, or one is being written. */
export async function refreshBackup(dataDir) {
  if (existsSync(backupFile(dataDir)) || drafts(dataDir).length > 0) await replaceBackup(dataDir);
}

function drafts(dataDir) {
  return readdirSync(dataDir).filter((name) => name.startsWith(DRAFT_PREFIX));
}

function writeBackup(dataDir) {
  // An earlier run's draft may hold someone who has since been erased, so it must never land.
  for (const name of drafts(dataDir)) rmSync(join(dataDir, name), { force: true });
  const database = new Database(sqliteFile(dataDir), { readonly: true, fileMustExist: true });
  const draft = join(dataDir, `${DRAFT_PREFIX}${randomUUID()}`);
  const handle = openSync(draft, 'w', 0o600);
  try {
    // Unlike a page-by-page copy, this leaves out the remains of deleted rows.
    database.prepare('vacuum into ?').run(draft);
    fsyncSync(handle);
    renameSync(draft, backupFile(dataDir));
  } catch (error) {
    // SQLite's own error class loses its message between threads.
    throw new Error(error.message, { cause: error });
  } finally {
    closeSync(handle);
    database.close();
    rmSync(draft, { force: true });
  }
}

if (!isMainThread && workerData?.backupOf) writeBackup(workerData.backupOf);
