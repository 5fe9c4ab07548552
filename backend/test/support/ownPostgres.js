import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from './freePort.js';

const programs = process.env.POSTGRES_BIN;

export const needsOwnPostgres = { skip: !programs && 'POSTGRES_BIN is not set' };

// PostgreSQL refuses to run as root.
function asOwner(...command) {
  const [program, ...args] =
    process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--', ...command] : command;
  return execFileSync(program, args, { cwd: '/', encoding: 'utf8' }).trim();
}

/** A PostgreSQL that a test may stop and start, since no other test uses it. */
export async function startOwnPostgres() {
  const folder = asOwner('mktemp', '-d', '-p', '/tmp');
  const data = join(folder, 'data');
  const port = await freePort();
  const control = (...args) =>
    asOwner(join(programs, 'pg_ctl'), '-D', data, '-l', join(folder, 'log'), '-w', ...args);
  asOwner(
    join(programs, 'initdb'),
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-sync',
  );

  let running = false;
  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start() {
      control('start', '-o', `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`);
      running = true;
    },
    stop(mode) {
      control('stop', '-m', mode);
      running = false;
    },
    remove() {
      if (running) postgres.stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
  postgres.start();
  return postgres;
}
