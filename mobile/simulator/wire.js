import http from 'node:http';
import { Duplex } from 'node:stream';

/**
 * Carries real HTTP and WebSocket bytes to a server in this process, without TCP, so that the
 * world can tell when every byte has been dealt with before it moves the clock.
 */
export class Wire extends http.Agent {
  #serverEnds = new Set();
  /** Rises with each write, in either direction. */
  writes = 0;
  openRequests = 0;
  isServerUp = true;

  constructor(server) {
    super();
    this.server = server;
  }

  createConnection() {
    const ends = [0, 1].map((side) => this.#createEnd(() => ends[1 - side]));
    const [clientEnd, serverEnd] = ends;
    if (this.isServerUp) {
      this.#serverEnds.add(serverEnd.on('close', () => this.#serverEnds.delete(serverEnd)));
      this.server.emit('connection', serverEnd);
    } else {
      setImmediate(() => serverEnd.destroy());
    }
    return clientEnd;
  }

  setServerUp(isUp) {
    this.isServerUp = isUp;
    if (!isUp) for (const end of this.#serverEnds) end.destroy();
  }

  /** Resolves to `{ status, text, isKeptAlive }`, or to null when the connection fails. */
  request(url, { method, headers, body }) {
    this.openRequests += 1;
    return new Promise((resolve) => {
      const length = { 'content-length': Buffer.byteLength(body ?? '') };
      const options = {
        agent: this,
        method,
        headers: { ...headers, ...length, connection: 'keep-alive' },
      };
      http
        .request(url, options, (reply) => {
          let text = '';
          reply.setEncoding('utf8').on('data', (chunk) => (text += chunk));
          reply.on('end', () =>
            resolve({
              status: reply.statusCode,
              text,
              isKeptAlive: reply.headers.connection !== 'close',
            }),
          );
          reply.on('error', () => resolve(null));
        })
        .on('error', () => resolve(null))
        .end(body ?? undefined);
    }).finally(() => (this.openRequests -= 1));
  }

  #createEnd(otherEnd) {
    const pass = (chunk) => {
      this.writes += 1;
      process.nextTick(() => otherEnd().readableEnded || otherEnd().push(chunk));
    };
    let hasEnded = false;
    const hangUp = (done, error) => {
      if (!hasEnded) pass(null);
      hasEnded = true;
      done(error);
    };
    const end = new Duplex({
      allowHalfOpen: false,
      read() {},
      write(chunk, encoding, done) {
        pass(chunk);
        done();
      },
      final: (done) => hangUp(done),
      destroy: (error, done) => hangUp(done, error),
    });
    const ignoreTuning = () => end;
    return Object.assign(end, {
      remoteAddress: '127.0.0.1',
      setNoDelay: ignoreTuning,
      setTimeout: ignoreTuning,
      setKeepAlive: ignoreTuning,
    });
  }
}
