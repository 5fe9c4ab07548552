import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '@family/common/time';
import FakeTimers from '@sinonjs/fake-timers';
import { Cron } from 'croner';
import { openRegion } from '../../backend/src/adapters/region.js';
import { buildApp } from '../../backend/src/app.js';
import { JOBS } from '../../backend/src/jobs/index.js';
import { createLog } from '../../backend/src/log.js';
import { openDatabase } from '../../backend/src/models/database.js';
import { readSettings } from '../../backend/src/settings.js';
import { startCardProcessor } from '../../backend/src/startCardProcessor.js';
import { SERVER_ADDRESS } from './nativeModules.js';
import { Wire } from './wire.js';

/** A midnight, in UTC. */
export const WORLD_START = Date.UTC(2027, 2, 1);

const FAKED = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
// The server batches its work with setImmediate, so it is done only after a few quiet turns.
const QUIET_TURNS = 3;

/**
 * The whole backend, on a new SQLite database and a virtual clock that the whole process shares.
 * Only one world can run at a time. No job runs more often than `jobsEveryMs`, which a long run may
 * raise. `database` is the bytes of a database to start from. Any other option replaces that part
 * of the app, such as its `region`.
 */
export async function startWorld({
  startAt = WORLD_START,
  jobsEveryMs = 2 * SECOND,
  database,
  ...given
} = {}) {
  const clock = FakeTimers.install({ now: startAt, toFake: FAKED, shouldClearNativeTimers: true });
  const dataDir = mkdtempSync(join(tmpdir(), 'simulator-'));
  if (database) writeFileSync(join(dataDir, 'family.db'), database);
  const settings = readSettings({ DATA_DIR: dataDir, PUBLIC_URL: SERVER_ADDRESS, PORT: '0' });
  const log = createLog('error');
  const db = await openDatabase(settings, log);
  const region = await openRegion({ dataDir, log });
  const parts = { settings, db, log, region, clock: { now: () => Date.now() } };
  const cards = await startCardProcessor(parts);
  const { http, io, ctx } = await buildApp({ ...parts, processor: cards.processor, ...given });
  await http.ready();
  const wire = new Wire(http.server);
  const runDueJobs = scheduleJobs(ctx);
  setInterval(() => wire.isServerUp && runDueJobs(), jobsEveryMs);

  let settledWrites = 0;
  async function settle() {
    await nextTurn();
    while (wire.writes !== settledWrites || wire.openRequests > 0) {
      settledWrites = wire.writes;
      for (let turn = 0; turn < QUIET_TURNS; turn += 1) await nextTurn();
    }
  }

  /** Runs the clock until `isDone()`, or for `limitMs`. Resolves to whether it became true. */
  async function runUntil(isDone, limitMs) {
    let isLate = false;
    const limit = setTimeout(() => (isLate = true), limitMs);
    await settle();
    while (!isLate && !isDone()) {
      clock.next();
      await settle();
    }
    clearTimeout(limit);
    return Boolean(isDone());
  }

  return {
    ctx,
    db,
    wire,
    runUntil,
    run: (ms) => runUntil(() => false, ms),

    /** Runs the clock for as long as a promise from inside an app takes. */
    async finish(promise) {
      let isSettled = false;
      const markSettled = () => (isSettled = true);
      promise.then(markSettled, markSettled);
      if (!(await runUntil(() => isSettled, 120 * SECOND)))
        throw new Error('The app never answered.');
      return promise;
    },

    async stop() {
      wire.setServerUp(false);
      await settle();
      io.engine.close();
      await ctx.background.settled();
      await Promise.all([cards.close(), region.close(), db.destroy()]);
      clock.uninstall();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

function scheduleJobs(ctx) {
  const jobs = Object.entries(JOBS).map(([name, { cron, run }]) => {
    const [dueAt, nextAt] = new Cron(cron).nextRuns(2).map(Number);
    return { name, run, dueAt, everyMs: nextAt - dueAt, isRunning: false };
  });
  return () => {
    const now = Date.now();
    // As on a real server, a job never overlaps itself.
    for (const job of jobs.filter(({ dueAt, isRunning }) => dueAt <= now && !isRunning)) {
      job.dueAt = now + job.everyMs - ((now - job.dueAt) % job.everyMs);
      job.isRunning = true;
      ctx.background
        .run(`The ${job.name} job`, () => job.run(ctx))
        .then(() => (job.isRunning = false));
    }
  };
}
