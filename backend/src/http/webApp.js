import { existsSync } from 'node:fs';
import { extname, join, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { notFound, Refusal } from '../errors.js';

const BUILD_FOLDER = resolve(import.meta.dirname, '../../../mobile/dist');
const HAS_CONTENT_HASH = /[0-9a-f]{32}/;

/** Serves the browser version under /app/, with a policy that keeps it from any other host. */
export async function webApp(http) {
  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        baseUri: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // The app has to see when the payment page's window closes.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });
  await http.register(serveFiles, {
    root: BUILD_FOLDER,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  http.get('/', (request, reply) => reply.redirect('/app/'));
  http.get('/app', (request, reply) => reply.redirect('/app/'));
  http.get('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound();
    // A link may be pasted with the full stop of its sentence, which does not make it a file.
    if (extname(path).length > 1) {
      return reply.sendFile(
        path,
        HAS_CONTENT_HASH.test(path) ? { maxAge: '1y', immutable: true } : {},
      );
    }
    if (!existsSync(join(BUILD_FOLDER, 'index.html'))) {
      throw new Refusal(404, 'NOT_BUILT', 'The browser version is not built yet. Run npm start.');
    }
    // Any other address is one of the app's own screens.
    return reply.sendFile('index.html');
  });
}
