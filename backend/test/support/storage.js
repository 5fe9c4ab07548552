import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set TEST_DATABASE_URL, and every backend test runs on that PostgreSQL in place of SQLite. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new data folder and database, as the settings that name them. */
export async function createStorage({ sqlite = !postgresUrl } = {}) {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'family-test-')) };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (!sqlite) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      await rm(env.DATA_DIR, { recursive: true, force: true });
      if (!sqlite) await administer(`drop database ${name} with (force)`);
    },
  };
}
