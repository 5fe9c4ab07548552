import { PostgresDialect } from 'kysely';
import pg from 'pg';

// Times and counts are bigints, which pg hands over as strings. All of ours fit in a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl, log, size = 10) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: 5000,
  });
  // Unheard, the error of a connection that PostgreSQL drops would end the process. The pool
  // repeats it for idle connections.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ err: error }, 'Lost a database connection'));
  });
  pool.on('error', (error) => log.debug({ err: error }, 'Replaced an idle database connection'));
  return pool;
}

export function postgresDialect(databaseUrl, log) {
  return new PostgresDialect({ pool: createPool(databaseUrl, log) });
}
