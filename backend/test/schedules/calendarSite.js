import { once } from 'node:events';
import { createServer } from 'node:http';

/** A web server on a loopback address, closed when the test ends. It counts its connections. */
export async function startSite(t, answer, host = '127.0.0.1') {
  const server = createServer(answer).listen(0, host);
  await once(server, 'listening');
  const site = { url: `http://${host}:${server.address().port}`, connections: 0 };
  server.on('connection', () => (site.connections += 1));
  t.after(() => server.close().closeAllConnections());
  return site;
}
