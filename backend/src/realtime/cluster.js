import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../models/postgres.js';

/** Joins this server's sockets to those of every other on the same PostgreSQL. Returns `leave`. */
export function joinCluster(io, databaseUrl, log) {
  const listening = createPool(databaseUrl, log, 1);
  // One connection keeps events in the order they were sent.
  const publishing = createPool(databaseUrl, log, 1);
  const pool = {
    query: (...query) => publishing.query(...query),
    async connect() {
      const client = await listening.connect();
      // The adapter asks for a new connection after losing one, but never hands the old one back.
      return client.once('end', () => client.release(true));
    },
  };
  const errorHandler = (error) =>
    log.warn({ err: error }, 'An event did not reach the other servers');
  io.adapter(createAdapter(pool, { errorHandler }));
  return () => Promise.all([listening.end(), publishing.end()]);
}
