import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { nameOfKept } from './dialect.js';

// Times and counts are bigints, which pg hands over as strings. All of ours fit in a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const connecting = (connectionString) => ({ connectionString, connectionTimeoutMillis: 5000 });

// A connection that PostgreSQL drops emits an error, which would end the process without a
// listener.
const loggingLoss = (client, log) =>
  client.on('error', (error) => log.warn({ err: error }, 'Lost a database connection'));

export function createClient(databaseUrl, log) {
  return loggingLoss(new pg.Client(connecting(databaseUrl)), log);
}

export function createPool(databaseUrl, log, size = 10) {
  // Until it has counted a new season, PostgreSQL may spend 300 ms compiling a query that takes 3.
  const onConnect = (client) => loggingLoss(client, log).query('set jit = off');
  const pool = new pg.Pool({ ...connecting(databaseUrl), max: size, onConnect });
  // The pool repeats the error of an idle connection.
  pool.on('error', (error) => log.debug({ err: error }, 'Replaced an idle database connection'));
  return pool;
}

export function postgresDialect(databaseUrl, log) {
  const pool = createPool(databaseUrl, log);
  // Kysely has no way to name a statement, so it gets connections that add the name.
  async function connect() {
    const client = await pool.connect();
    return {
      query: (text, values) => client.query({ name: nameOfKept(text), text, values }),
      release: (discard) => client.release(discard),
    };
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
