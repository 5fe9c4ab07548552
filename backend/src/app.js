import { join } from 'node:path';
import { fastifyAutoload } from '@fastify/autoload';
import Fastify from 'fastify';
import { createCalendarFetcher } from './adapters/calendarFetcher.js';
import { createLocalPushSender } from './adapters/push.js';
import { enforceContracts } from './http/contracts.js';
import { failureSender } from './http/failures.js';
import { takeTurns } from './http/turns.js';
import { webApp } from './http/webApp.js';
import { acceptConnections } from './realtime/connections.js';
import { createSockets, createSocketServer } from './realtime/sockets.js';
import { createRateLimits } from './services/base/rateLimits.js';
import { createGuessCounts } from './services/accounts/guessCounts.js';
import { createTokens, loadSigningKey } from './services/accounts/tokens.js';
import { createBackground } from './services/base/work.js';
import { createReaderPool } from './services/schedules/readerPool.js';
import { createCleanUp } from './services/upkeep/erasure.js';
import { createUptime } from './services/upkeep/uptime.js';

const MAX_BODY_BYTES = 256 * 1024;

/**
 * Builds the app from its parts, and starts nothing. `parts` holds `settings`, `db`, `clock`,
 * `log`, `processor` and `region`, and may hold another `push` or `calendarFetcher`.
 */
export async function buildApp(parts) {
  const { settings, db, clock, log } = parts;
  const http = createHttpServer(settings, log);
  const io = createSocketServer(http.server);
  const sockets = createSockets(io);
  const ctx = {
    push: createLocalPushSender(sockets),
    calendarFetcher: createCalendarFetcher(),
    ...parts,
    sockets,
    tokens: createTokens(settings.signingKey ?? (await loadSigningKey(db)), clock),
    limits: createRateLimits(settings.rateLimitScale),
    guesses: createGuessCounts(settings.rateLimitScale, clock),
    background: createBackground(log),
    scheduleReader: createReaderPool(),
    cleanUp: createCleanUp(parts),
    uptimeAgo: createUptime(parts),
  };
  http.addHook('onClose', ctx.scheduleReader.close);

  const routes = [];
  acceptConnections(io, ctx);
  await http.register(webApp);
  await http.register(async (api) => {
    enforceContracts(api, ctx);
    takeTurns(api);
    api.addHook('onRoute', (route) => routes.push(route));
    await api.register(fastifyAutoload, {
      dir: join(import.meta.dirname, 'routes'),
      options: { ctx },
    });
  });
  return { http, io, ctx, routes };
}

function createHttpServer(settings, log) {
  const sendFailure = failureSender(log);
  const http = Fastify({
    // Fastify's own log lines hold addresses, and with them codes and coordinates.
    logger: false,
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
  });
  http.setErrorHandler(sendFailure);
  http.setNotFoundHandler((request, reply) => sendFailure({ statusCode: 404 }, request, reply));

  // Many clients name the JSON type on a call that has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  return http;
}
