import { createAdapter } from '@socket.io/postgres-adapter';
import { createClient, createPool } from './models/postgres.js';
import { createBatcher } from './services/base/batcher.js';

const EVENTS_PER_STATEMENT = 1000;
// A notification must be under 8,000 bytes, with the number that is added to it here.
const LONGEST_EVENT_BYTES = 7900;

/** Joins this server's sockets to those of every other on the same PostgreSQL. Returns `leave`. */
export function joinCluster(io, databaseUrl, log) {
  const listening = createListener(databaseUrl, log);
  // One connection keeps events in the order they were sent.
  const publishing = createPool(databaseUrl, log, 1);
  const notify = createNotifier(publishing);
  const pool = {
    query: (text, values) =>
      text.includes('pg_notify') ? notify(values) : publishing.query(text, values),
    connect: listening.connect,
  };
  const errorHandler = (error) =>
    log.warn({ err: error }, 'An event did not reach the other servers');
  io.adapter(createAdapter(pool, { errorHandler, payloadThreshold: LONGEST_EVENT_BYTES }));
  return () => Promise.all([listening.end(), publishing.end()]);
}

// This stands in for a pool. A real one could never end, because the adapter does not hand back a
// connection that was lost or is still opening.
function createListener(databaseUrl, log) {
  let client;
  let hasEnded = false;
  return {
    async connect() {
      // This never resolves, because the adapter would answer a rejection by retrying for ever.
      if (hasEnded) return new Promise(() => {});
      client = Object.assign(createClient(databaseUrl, log), { release() {} });
      await client.connect();
      return client;
    },
    end() {
      hasEnded = true;
      return client.end();
    },
  };
}

// The adapter makes a round trip for each event, and falls behind at about 1,000 a second.
function createNotifier(pool) {
  async function notifyAll(events) {
    await pool.query({
      name: 'notify',
      text: 'select count(pg_notify(event ->> 0, event ->> 1)) from json_array_elements($1) as event',
      // PostgreSQL drops a notification that repeats another of its transaction, so each is numbered.
      values: [
        JSON.stringify(
          events.map(([channel, json], index) => [channel, `{"n":${index},${json.slice(1)}`]),
        ),
      ],
    });
    return events;
  }
  return createBatcher(notifyAll, { maxWeight: EVENTS_PER_STATEMENT, weightOf: () => 1 });
}
