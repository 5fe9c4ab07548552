import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Times and counts are bigints, which pg hands over as strings. All of ours fit in a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const connecting = (connectionString) => ({ connectionString, connectionTimeoutMillis: 5000 });

// Unheard, the error of a connection that PostgreSQL drops would end the process.
const loggingLoss = (client, log) =>
  client.on('error', (error) => log.warn({ err: error }, 'Lost a database connection'));

export function createClient(databaseUrl, log) {
  return loggingLoss(new pg.Client(connecting(databaseUrl)), log);
}

export function createPool(databaseUrl, log, size = 10) {
  const pool = new pg.Pool({ ...connecting(databaseUrl), max: size });
  pool.on('connect', (client) => loggingLoss(client, log));
  // The pool repeats the error of an idle connection.
  pool.on('error', (error) => log.debug({ err: error }, 'Replaced an idle database connection'));
  return pool;
}

export function postgresDialect(databaseUrl, log) {
  return new PostgresDialect({ pool: createPool(databaseUrl, log) });
}
