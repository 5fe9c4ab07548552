import { randomUUID } from 'node:crypto';
import { closeSync, fchownSync, fsyncSync, openSync, renameSync, rmSync, statSync } from 'node:fs';
import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

// Copies the database to a draft, and then puts the draft in the backup's place.

const SAME_GROUP = -1;

const { from, to, draftPrefix } = workerData;
const database = new Database(from, { readonly: true, fileMustExist: true });
const draft = draftPrefix + randomUUID();
const handle = openSync(draft, 'w', 0o600);
try {
  // The server has to be able to replace a backup that root made.
  fchownSync(handle, statSync(from).uid, SAME_GROUP);
  // Unlike a page-by-page copy, this leaves out the remains of deleted rows.
  database.prepare('vacuum into ?').run(draft);
  fsyncSync(handle);
  renameSync(draft, to);
} catch (error) {
  // SQLite's own error class loses its message between threads.
  throw new Error(error.message, { cause: error });
} finally {
  closeSync(handle);
  database.close();
  rmSync(draft, { force: true });
}
