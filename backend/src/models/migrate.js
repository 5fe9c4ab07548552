import { promises as fs } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Migrator } from 'kysely';

const FOLDER = path.join(import.meta.dirname, 'migrations');

async function getMigrations() {
  const migrations = {};
  for (const file of await fs.readdir(FOLDER)) {
    migrations[path.parse(file).name] = await import(pathToFileURL(path.join(FOLDER, file)).href);
  }
  return migrations;
}

export const migratorOf = (db) => new Migrator({ db, provider: { getMigrations } });

/** Runs the numbered migrations that have not run yet: all of them, or none. */
export async function migrate(db) {
  const { error } = await migratorOf(db).migrateToLatest();
  if (error) throw error;
}
