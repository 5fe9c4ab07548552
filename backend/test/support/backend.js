import { JOBS } from '../../src/jobs/index.js';
import { createLog } from '../../src/log.js';
import { readSettings } from '../../src/settings.js';
import { startServer } from '../../src/startServer.js';
import { createClock } from './clock.js';
import { createStorage } from './storage.js';

/**
 * The real server, in this process, on a free port and new storage.
 * `env` adds settings; `prepare(dataDir)` runs before the first start; `sqlite: true` keeps to
 * SQLite; `storage` shares another backend's; `jobs: false` leaves the jobs to `runJob`; and
 * anything else replaces that part of the app, such as `clock` or `region`.
 */
export async function startBackend({
  env,
  prepare,
  sqlite,
  storage: shared,
  clock = createClock(),
  ...given
} = {}) {
  const storage = shared ?? (await createStorage({ sqlite }));
  await prepare?.(storage.env.DATA_DIR);
  const logs = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });

  const backend = {
    clock,
    storage,
    logs,
    sockets: [],
    dataDir: storage.env.DATA_DIR,
    runJob: (name) => JOBS[name].run(backend.ctx),
    /** Resolves once the work that no reply waits for is done. */
    settled: () => backend.ctx.background.settled(),
    async start() {
      const port = backend.url ? new URL(backend.url).port : '0';
      const settings = readSettings({
        PORT: port,
        TEST_CARDS_PORT: '0',
        RATE_LIMIT_SCALE: '1000',
        ...storage.env,
        ...env,
      });
      const server = await startServer(settings, { clock, log, ...given });
      Object.assign(backend, {
        server,
        ctx: server.ctx,
        db: server.ctx.db,
        url: settings.localUrl,
      });
    },
    stop: () => backend.server.close(),
    async restart() {
      await backend.stop();
      await backend.start();
    },
    async close() {
      for (const socket of backend.sockets) socket.close();
      await backend.stop();
      if (!shared) await storage.remove();
    },
  };
  await backend.start();
  return backend;
}

/** A backend that is closed when test `t` ends. */
export async function backendFor(t, options) {
  const backend = await startBackend(options);
  t.after(() => backend.close());
  return backend;
}
