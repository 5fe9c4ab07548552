import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createClock } from './clock.js';

const SERVER = resolve(import.meta.dirname, '../../src/server.js');

/** The server as its own process, as `npm run serve` starts it. It serves as a client's backend. */
export async function spawnServer(env, { script = SERVER, args = [] } = {}) {
  const child = spawn(process.execPath, [script, ...args], {
    cwd: env.DATA_DIR,
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      TEST_CARDS_PORT: '0',
      RATE_LIMIT_SCALE: '1000',
      ...env,
    },
  });
  const exited = once(child, 'exit');
  const server = {
    pid: child.pid,
    output: '',
    clock: createClock(),
    sockets: [],
    /** Sends the signal, and gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      for (const socket of server.sockets) socket.close();
      return code;
    },
  };
  server.url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        server.output += text;
        const address = server.output.match(/Open (\S+)\n/);
        if (address) resolve(address[1]);
      });
    }
    child.once('close', () => reject(new Error(server.output)));
  });
  return server;
}
