import { buildApp } from '../app.js';
import { createLog } from '../log.js';
import { openDatabase } from '../models/database.js';
import { checkSqliteLeftBehind } from '../services/upkeep/postgresMove.js';
import { runCommand } from './runCommand.js';

/**
 * Runs `command(ctx)` on the server's own data, whether or not the server is running. This process
 * has no sockets, so phones learn of a change at their next call. The server sends a revoked device
 * nothing, and closes its socket within a minute.
 */
export function runWithApp(command) {
  return runCommand(async (settings) => {
    const log = createLog('error');
    const db = await openDatabase(settings, log);
    try {
      await checkSqliteLeftBehind({ db, settings, log });
      const { ctx } = await buildApp({ settings, db, log, clock: { now: () => Date.now() } });
      await command(ctx);
      await ctx.background.settled();
    } finally {
      await db.destroy();
    }
  });
}
