import { MINUTE, SECOND } from '@family/common/time';
import { Piscina } from 'piscina';
import { FileProblem } from './problems.js';

const DEADLINE_MS = 5 * SECOND;
const TOO_HARD = 'This file takes too long to read. Export one team or one season, and try again.';

/**
 * Reads schedules in worker threads, so that no file can hold up anyone's location.
 * A thread starts on first use, and ends when it is idle or past the deadline.
 */
export function createReaderPool() {
  const pool = new Piscina({
    filename: new URL('./readerThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 5 * MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });

  return {
    async read(bytes, options) {
      const { schedule, problem } = await pool
        .run({ bytes, options }, { signal: AbortSignal.timeout(DEADLINE_MS) })
        .catch((error) => {
          const gaveUp = error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
          throw gaveUp ? new FileProblem(TOO_HARD, 'SCHEDULE_TOO_LARGE') : error;
        });
      if (problem) throw new FileProblem(problem.message, problem.code);
      return schedule;
    },
    warmUp: () => pool.run(null, { name: 'warmUp' }),
    close: () => pool.destroy(),
  };
}
