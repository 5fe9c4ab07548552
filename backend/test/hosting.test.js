import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { io } from 'socket.io-client';
import { Agent, fetch } from 'undici';
import { needsCaddy, shippedFile, startCaddy } from './support/caddy.js';
import { freePort } from './support/freePort.js';
import { createStorage, eventually, PASSWORD, spawnServer } from './support/index.js';

const INVITE_COMMAND = join(import.meta.dirname, '../src/commands/invite.js');
const [ESTABLISHED, KEEPALIVE_TIMER] = ['01', '02'];

/** The timer that Linux runs on each connection that was accepted on a port. */
function timersOn(port) {
  const ending = `:${port.toString(16).toUpperCase().padStart(4, '0')}`;
  return readFileSync('/proc/net/tcp', 'utf8')
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([, local, , state]) => local?.endsWith(ending) && state === ESTABLISHED)
    .map((fields) => fields[5].slice(0, 2));
}

test(
  'the shipped settings and Caddyfile serve a first family over HTTPS',
  needsCaddy,
  async (t) => {
    const storage = await createStorage({ sqlite: true });
    const folder = storage.env.DATA_DIR;
    const port = await freePort();
    const publicUrl = `https://localhost:${port}`;
    const settings = shippedFile('production.env')
      .replace('https://family.example.com', publicUrl)
      .replaceAll(/(OPERATOR_\w+)=""/g, '$1="Example Operator"');
    writeFileSync(join(folder, '.env'), settings);
    const appPort = await freePort();
    const server = await spawnServer({ ...storage.env, PORT: appPort, RATE_LIMIT_SCALE: '1' });
    t.after(() => server.stop());
    const caddy = await startCaddy({ folder, publicUrl, appPort });
    t.after(() => caddy.stop().then(storage.remove));

    function clientAt(localAddress) {
      const dispatcher = new Agent({
        localAddress,
        keepAliveTimeout: 600_000,
        connect: { ca: caddy.ca, family: 4 },
      });
      t.after(() => dispatcher.destroy());
      async function post(path, body, headers) {
        const reply = await fetch(publicUrl + path, {
          dispatcher,
          method: 'POST',
          headers: { 'content-type': 'application/json', ...headers },
          body: JSON.stringify(body),
        });
        return { status: reply.status, ...JSON.parse((await reply.text()) || '{}') };
      }
      return { post, dispatcher };
    }

    const { stdout } = await promisify(execFile)(process.execPath, [INVITE_COMMAND], {
      cwd: folder,
      env: storage.env,
    });
    const link = stdout.match(/https:\S+/)[0];
    assert.ok(link.startsWith(publicUrl));
    const inviteCode = link.match(/[\w-]+$/)[0];
    const parent = clientAt('127.0.0.2');
    const account = { email: 'dana@example.com', password: PASSWORD, displayName: 'Dana' };
    assert.equal((await parent.post('/auth/signup', account)).status, 403);
    const { accessToken } = await parent.post('/auth/signup', { ...account, inviteCode });
    const signedIn = { authorization: `Bearer ${accessToken}` };
    assert.equal((await parent.post('/families', { name: 'Home' }, signedIn)).status, 200);

    await t.test('an idle socket outlives idle HTTP, and is never probed', async (t) => {
      const socket = io(publicUrl, {
        transports: ['websocket'],
        reconnection: false,
        ca: caddy.ca,
        auth: { token: accessToken },
      });
      t.after(() => socket.close());
      const positions = [];
      socket.on('location:update', ({ lat }) => positions.push(lat));
      await eventually(() => socket.connected);

      const brief = clientAt('127.0.0.2');
      let wasClosed = false;
      brief.dispatcher.on('disconnect', (origin, targets, { code }) => (wasClosed = code));
      await brief.post('/check-ins', { points: [] }, signedIn);
      // This code means that the other side closed it.
      assert.equal(await eventually(() => wasClosed), 'UND_ERR_SOCKET');
      if (process.platform === 'linux') {
        const timers = await eventually(() => timersOn(port).length > 0 && timersOn(port));
        assert.ok(!timers.includes(KEEPALIVE_TIMER));
      }

      const points = [{ lat: 47, lng: 9, accuracyM: 10, recordedAt: new Date() }];
      await brief.post('/check-ins', { points }, signedIn);
      await eventually(() => positions.includes(47));
    });

    await t.test('limits count the real client, whatever address it claims', async () => {
      const guess = { code: 'x'.repeat(22), platform: 'ios' };
      const guesser = clientAt('127.0.0.3');
      let reply;
      for (let tries = 0; tries < 250 && reply?.status !== 429; tries++) {
        reply = await guesser.post('/devices/link', guess, {
          'x-forwarded-for': `127.1.0.${tries}`,
        });
      }
      assert.equal(reply.code, 'RATE_LIMITED');
      assert.equal((await clientAt('127.0.0.4').post('/devices/link', guess)).code, 'CODE_UNKNOWN');
    });

    await t.test('a failed request leaves no path, query or header in the log', async () => {
      assert.equal(await server.stop(), 0);
      const { status } = await clientAt('127.0.0.2').post(
        '/address?at=47.123456,9.654321',
        {},
        { referer: link },
      );
      assert.equal(status, 502);
      await eventually(() => caddy.output.includes('"status":502'));
      assert.deepEqual(
        ['/address', '47.123456', inviteCode].filter((secret) => caddy.output.includes(secret)),
        [],
      );
    });
  },
);
