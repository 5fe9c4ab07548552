import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { installIfStale, prepare, ROOT } from './install.js';

// `npm test` runs every suite side by side, and `npm test -- backend browser` runs those named.

installIfStale();
const { default: pLimit } = await import('p-limit');

const { TEST_DATABASE_URL: postgresUrl, ...inherited } = process.env;
const MOBILE = join(ROOT, 'mobile');

// The suites share these lanes, so that together they do not overload the machine.
const onCore = pLimit(availableParallelism());
// A browser test spends much of its time waiting, so it has lanes of its own.
const inBrowser = pLimit(Math.ceil(availableParallelism() / 2));

const failures = [];
const secondsSince = (start) => `${Math.round((performance.now() - start) / 1000)} s`;

/** Runs a command when a lane is free, prints its output in one piece, and says whether it passed. */
function run(title, command, { cwd = ROOT, env, lane = onCore } = {}) {
  const settings = { ...inherited, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env };
  return lane(async () => {
    const startedAt = performance.now();
    const child = spawn(`${command} 2>&1`, { cwd, env: settings, shell: true, stdio: ['ignore'] });
    const [output, [code]] = await Promise.all([child.stdout.toArray(), once(child, 'close')]);
    console.log(`\n=== ${title} (${secondsSince(startedAt)}) ===\n${Buffer.concat(output)}`);
    if (code !== 0) failures.push(title);
    return code === 0;
  });
}

const allPass = async (runs) => (await Promise.all(runs)).every(Boolean);

function nodeTests(suite, folder, options) {
  const files = readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));
  const flags = '--test --test-reporter=spec --test-timeout=1800000';
  return allPass(files.map((file) => run(`${suite}: ${file}`, `node ${flags} ${file}`, options)));
}

// Those with the longest single runs come first, so that none is left running alone at the end.
const SUITES = {
  async browser() {
    await prepare();
    (await import('./chromium.js')).ensureChromium();
    return nodeTests('browser', 'e2e', { lane: inBrowser });
  },
  // Jest and Metro get no workers of their own, each of which would compile much the same code.
  screens: () =>
    allPass(
      ['iOS', 'Android'].map((phone) =>
        run(`screens: ${phone}`, `npx jest --runInBand --selectProjects ${phone}`, { cwd: MOBILE }),
      ),
    ),
  bundles() {
    const folder = mkdtempSync(join(tmpdir(), 'family-bundles-'));
    // A release build is not minified either, since Hermes compiles it.
    const flags = '--platform ios --platform android --no-bytecode --no-minify --max-workers 1';
    return run('bundles', `npx expo export ${flags} --output-dir "${folder}"`, {
      cwd: MOBILE,
    }).finally(() => rmSync(folder, { recursive: true, force: true }));
  },
  lint: () => run('lint', 'npm run --silent lint'),
  phones: () => nodeTests('phones', 'mobile/simulator'),
  postgres() {
    if (!postgresUrl) return 'skipped, since TEST_DATABASE_URL is not set';
    return nodeTests('postgres', 'backend/test', { env: { TEST_DATABASE_URL: postgresUrl } });
  },
  backend: () => nodeTests('backend', 'backend/test'),
  rules: () => nodeTests('rules', 'common/test'),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!names.every((name) => Object.hasOwn(SUITES, name))) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

const startedAt = performance.now();
const results = await Promise.all(names.map((name) => SUITES[name]()));
results.forEach((result, index) =>
  console.log(names[index].padEnd(8), { true: 'passed', false: 'FAILED' }[result] ?? result),
);
console.log(`Together they took ${secondsSince(startedAt)}.`);
if (failures.length > 0) {
  console.log(['These failed:', ...failures].join('\n  '));
  process.exitCode = 1;
}
