import { rmSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { createLog } from '../log.js';
import { openDatabase } from '../models/database.js';
import { sqliteFile } from '../models/sqlite.js';
import { copyToPostgres, holdsPeople, sqliteFiles } from '../services/upkeep/postgresMove.js';
import { runCommand } from './runCommand.js';

async function copy({ dataDir, databaseUrl }) {
  const postgres = await openDatabase({ dataDir, databaseUrl }, createLog('error'));
  try {
    const sqlite = await openDatabase({ dataDir });
    return await copyToPostgres(sqlite, postgres).finally(() => sqlite.destroy());
  } finally {
    await postgres.destroy();
  }
}

async function agrees(question) {
  console.log(question);
  const lines = createInterface({ input: process.stdin });
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return /^y(es)?$/i.test(answer.trim());
}

await runCommand(async (settings) => {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
  if (!holdsPeople(sqliteFile(dataDir))) throw new Error(`There is nothing to move in ${dataDir}.`);
  console.log(`All ${await copy(settings)} rows were copied to PostgreSQL and checked.`);

  const files = sqliteFiles(dataDir);
  console.log(['No erasure will reach these files any more:', ...files].join('\n  '));
  if (await agrees('Delete them now? Type yes or no.')) {
    for (const file of files) rmSync(file);
    console.log('They are deleted. You can start the server.');
  } else {
    console.log('They are kept. Run this again to delete them. You can start the server.');
  }
});
