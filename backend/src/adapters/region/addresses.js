import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family/common/time';
import { threadFor } from './thread.js';
import { createQueues } from '../../queues.js';

const DEADLINE_NS = 3_000_000_000n;
const UPGRADE_WAIT_MS = 5 * SECOND;

/** The region's address lookups, or null if it has none. Each rejects if it misses its deadline. */
export async function openAddresses(files, log) {
  if (!existsSync(files.search) && !existsSync(files.firstAddresses)) return null;
  const thread = threadFor('./search/worker.js', files, { idleTimeout: Infinity });
  const upgrader = threadFor('./build/upgradeWorker.js', files, { idleTimeout: 0 });
  const inTurn = createQueues();
  let isReady = false;
  let middle;

  async function getReady() {
    if (!existsSync(files.search)) await upgrader.run(files);
    middle = await thread.run(null, { name: 'open' });
    isReady = true;
  }

  function ask(name, question, asker) {
    if (!isReady) return Promise.reject(new Error('The addresses are not ready.'));
    const deadline = process.hrtime.bigint() + DEADLINE_NS;
    return inTurn(asker, () => thread.run({ ...question, deadline }, { name }));
  }

  // A large region from release 1.0 takes a minute to upgrade, and the server starts without it.
  const patience = existsSync(files.search) ? [] : [sleep(UPGRADE_WAIT_MS, null, { ref: false })];
  const ready = getReady().catch((error) =>
    log.warn({ reason: error.message }, 'The addresses did not open. Run npm run region again'),
  );
  await Promise.race([ready, ...patience]);

  return {
    /** `[{ label, lat, lng, ignored }]`, best first. `near` lists the points to search around. */
    search: (text, near = [], asker) => ask('search', { text, near }, asker),
    /** The one `{ label, lat, lng }` that the text can mean, or null. */
    clearMatch: (text, near) => ask('clearMatch', { text, near }, 'schedules'),
    /** A label, or null, for each `{ lat, lng, detail }`. */
    describe: (points, asker) => ask('describe', { points }, asker),
    /** The `{ lat, lng, radiusM }` around the middle of the region, once it is ready. */
    middle: () => middle,
    close: () => Promise.all([thread.destroy(), upgrader.destroy()]),
  };
}
