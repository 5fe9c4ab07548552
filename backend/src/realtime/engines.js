import { EventEmitter } from 'node:events';
import { Server as Engine } from 'engine.io';
import { CLOSED_PACES_MS } from '@family/common/heartbeat';
import { DAY, SECOND } from '@family/common/time';

const PATH = '/socket.io/';
const OPTIONS = { transports: ['websocket'], pingTimeout: 30 * SECOND, maxHttpBufferSize: 8192 };

/** Whether a connection asked for beats at its own pace, in place of Engine.IO's pings. */
export function isPaced(request) {
  return new URLSearchParams(request.url.split('?')[1]).has('paced');
}

/**
 * Engine.IO has one ping interval for all its connections, and each ping keeps a resting phone's
 * radio on for 10 s. So paced connections go to a second engine that almost never pings. The result
 * is one engine as far as Socket.IO can tell.
 */
export function attachEngines(httpServer) {
  const pinging = new Engine({ ...OPTIONS, pingInterval: CLOSED_PACES_MS[0] });
  const paced = new Engine({ ...OPTIONS, pingInterval: 7 * DAY });
  httpServer.on('upgrade', (request, socket, head) => {
    if (!request.url.startsWith(PATH)) return socket.destroy();
    (isPaced(request) ? paced : pinging).handleUpgrade(request, socket, head);
  });

  const both = new EventEmitter();
  const engines = [pinging, paced];
  for (const engine of engines) engine.on('connection', (link) => both.emit('connection', link));
  return Object.assign(both, { close: () => engines.forEach((engine) => engine.close()) });
}
