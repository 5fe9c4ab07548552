import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { eventually } from './eventually.js';

export const needsCaddy = { skip: Boolean(spawnSync('caddy').error) && 'Caddy is not installed' };

export const shippedFile = (name) =>
  readFileSync(join(import.meta.dirname, '../../../deploy', name), 'utf8');

// These keep Caddy on loopback, and its own certificate out of this machine's trust store.
const LOOPBACK_ONLY = [
  'admin off',
  'default_bind 127.0.0.1',
  'auto_https disable_redirects',
  'skip_install_trust',
];

/** Runs the shipped Caddyfile with only its two addresses changed. Gives `{ ca, output, stop }`. */
export async function startCaddy({ folder, publicUrl, appPort }) {
  const config = shippedFile('Caddyfile')
    .replace('{', ['{', ...LOOPBACK_ONLY].join('\n\t'))
    .replace('family.example.com', new URL(publicUrl).host)
    .replace('127.0.0.1:4000', `127.0.0.1:${appPort}`);
  writeFileSync(join(folder, 'Caddyfile'), config);
  const env = { PATH: process.env.PATH, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder };
  const child = spawn('caddy', ['run'], { cwd: folder, env });
  const exited = once(child, 'exit');
  const caddy = { output: '', stop: () => child.kill('SIGKILL') && exited };
  child.stderr.on('data', (text) => (caddy.output += text));
  await eventually(() => {
    if (!caddy.output.includes('certificate obtained')) throw new Error(caddy.output);
    return true;
  }).catch(async (error) => {
    await caddy.stop();
    throw error;
  });
  caddy.ca = readFileSync(join(folder, 'caddy/pki/authorities/local/root.crt'));
  return caddy;
}
