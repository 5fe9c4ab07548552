import { openRegion } from './adapters/region.js';
import { buildApp } from './app.js';
import { startJobs } from './jobs/index.js';
import { createLog } from './log.js';
import { openDatabase } from './models/database.js';
import { checkSqliteLeftBehind } from './services/upkeep/postgresMove.js';
import { addressOf } from './settings.js';
import { startCardProcessor } from './startCardProcessor.js';

const IDLE_SWEEP_MS = 50;

/**
 * Opens the parts, listens and starts the scheduled jobs. `given` replaces any of the app's parts,
 * and `jobs: false` leaves the jobs to the caller.
 */
export async function startServer(settings, { jobs = true, ...given } = {}) {
  const { clock = { now: () => Date.now() }, log = createLog(settings.logLevel) } = given;
  const closers = [];
  async function close() {
    while (closers.length > 0) await closers.pop()();
  }

  try {
    const db = await openDatabase(settings, log);
    closers.push(() => db.destroy());
    await checkSqliteLeftBehind({ db, settings, log });
    const region = await openRegion({ dataDir: settings.dataDir, log });
    closers.push(region.close);
    const cards = await startCardProcessor({ settings, clock, log });
    closers.push(cards.close);

    const app = await buildApp({
      settings,
      db,
      clock,
      log,
      region,
      processor: cards.processor,
      ...given,
    });
    if (settings.databaseUrl) {
      const { joinCluster } = await import('./joinCluster.js');
      closers.push(joinCluster(app.io, settings.databaseUrl, log));
    }
    closers.push(() => stopServing(app));
    await app.http.listen({ host: settings.host, port: settings.port });
    settings.localUrl = addressOf(settings.host, app.http.server.address().port);
    settings.publicUrl ??= settings.localUrl;
    cards.onListening?.();
    if (jobs) closers.push(startJobs(app.ctx));
    return { ...app, cards, close };
  } catch (error) {
    await close();
    throw error;
  }
}

// Requests in flight finish first. Sockets are only cut, so that phones reconnect by themselves.
async function stopServing({ http, io, ctx }) {
  // A kept-alive connection would otherwise stay open long after its last reply.
  const sweep = setInterval(() => http.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const closed = http.close();
  io.engine.close();
  await closed;
  clearInterval(sweep);
  await ctx.background.settled();
  await io.close();
}
