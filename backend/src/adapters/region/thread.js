import { MINUTE } from '@family/common/time';
import { Piscina } from 'piscina';

const MAX_WAITING = 200;

/** One thread, started on first use. SQLite blocks its thread, and check-ins must not wait for it. */
export function threadFor(workerPath, files, { idleTimeout = 5 * MINUTE } = {}) {
  return new Piscina({
    filename: new URL(workerPath, import.meta.url).href,
    workerData: files,
    // A thread refuses to start with some of the options that Node itself may have been given.
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    maxQueue: MAX_WAITING,
    idleTimeout,
  });
}
