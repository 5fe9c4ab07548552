import { MINUTE, SECOND } from '@family/common/time';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { FileProblem } from './problems.js';

const THREADS = 2;
const DEADLINE_MS = 5 * SECOND;
const TOO_HARD = 'This file takes too long to read. Export one team or one season, and try again.';

/**
 * Reads and compares schedules in worker threads, so that no file can hold up anyone's location.
 * A thread starts on first use, and ends when it is idle or past the deadline.
 */
export function createReaderPool() {
  const pool = new Piscina({
    filename: new URL('./readerThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: 5 * MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });

  // A file's deadline starts with its turn, so that it is not refused for having waited.
  const inTurn = pLimit(THREADS);
  const run = (task) => inTurn(() => pool.run(task, { signal: AbortSignal.timeout(DEADLINE_MS) }));

  return {
    async compare(bytes, storedEvents, options) {
      const { comparison, problem } = await run({ bytes, storedEvents, options }).catch((error) => {
        const gaveUp = error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
        throw gaveUp ? new FileProblem(TOO_HARD, 'SCHEDULE_TOO_LARGE') : error;
      });
      if (problem) throw new FileProblem(problem.message, problem.code);
      return comparison;
    },
    warmUp: () => pool.run(null, { name: 'warmUp' }),
    close: () => pool.destroy(),
  };
}
