import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { installIfStale, prepare, ROOT } from './install.js';

// `npm test` runs every suite, and `npm test -- backend browser` runs those named.

const { TEST_DATABASE_URL: postgresUrl, ...inherited } = process.env;
const MOBILE = join(ROOT, 'mobile');

function run(command, { cwd = ROOT, env } = {}) {
  const settings = { ...inherited, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env };
  return spawnSync(command, { cwd, env: settings, shell: true, stdio: 'inherit' }).status === 0;
}

function nodeTests(folder, { concurrency = availableParallelism(), env } = {}) {
  const files = readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));
  const flags = `--test --test-reporter=spec --test-timeout=900000 --test-concurrency=${concurrency}`;
  return run(`node ${flags} ${files.join(' ')}`, { env });
}

const SUITES = {
  lint: () => run('npm run --silent lint'),
  rules: () => nodeTests('common/test'),
  backend: () => nodeTests('backend/test'),
  postgres() {
    if (postgresUrl) return nodeTests('backend/test', { env: { TEST_DATABASE_URL: postgresUrl } });
    return 'skipped, since TEST_DATABASE_URL is not set';
  },
  phones: () => nodeTests('mobile/simulator'),
  screens: () => run('npx jest', { cwd: MOBILE }),
  bundles() {
    const folder = mkdtempSync(join(tmpdir(), 'family-bundles-'));
    const platforms = '--platform ios --platform android --no-bytecode';
    const built = run(`npx expo export ${platforms} --output-dir "${folder}"`, { cwd: MOBILE });
    rmSync(folder, { recursive: true, force: true });
    return built;
  },
  async browser() {
    await prepare();
    (await import('./chromium.js')).ensureChromium();
    // Each browser draws its maps in software, and takes about two cores.
    return nodeTests('e2e', { concurrency: Math.ceil(availableParallelism() / 2) });
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!names.every((name) => Object.hasOwn(SUITES, name))) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

installIfStale();
const summary = [];
for (const name of names) {
  console.log(`\n=== ${name} ===`);
  const startedAt = performance.now();
  const result = await SUITES[name]();
  if (result === false) process.exitCode = 1;
  const verdict = { true: 'passed', false: 'FAILED' }[result] ?? result;
  summary.push(
    `${name.padEnd(8)} ${verdict} (${Math.round((performance.now() - startedAt) / 1000)} s)`,
  );
}
console.log(`\n${summary.join('\n')}`);
