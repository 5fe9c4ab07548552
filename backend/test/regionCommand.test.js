import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openRegion } from '../src/adapters/region.js';
import { needsFieldData } from './support/fieldData.js';
import { MALBUN, SAMPLE_EXTRACT, VADUZ, installSampleRegion } from './support/region.js';

const COMMAND = fileURLToPath(new URL('../src/commands/region.js', import.meta.url));
const ADAPTER = new URL('../src/adapters/region.js', import.meta.url);
const WITHOUT_ENGINE = [
  '--import',
  new URL('support/withoutRoutingEngine.js', import.meta.url).href,
];

async function scratchFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'region-test-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}

function runNode(args, dataDir) {
  return new Promise((resolve) => {
    const env = { ...process.env, DATA_DIR: dataDir };
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

async function open(t, dataDir) {
  const region = await openRegion({ dataDir, log: console });
  t.after(() => region.close());
  return region;
}

test('a wrong file is refused with the reason, and nothing is written', async (t) => {
  const dataDir = await scratchFolder(t);
  const refusals = [
    [[], /Name one extract/],
    [[path.join(dataDir, 'missing.osm.pbf')], /There is no file at .*missing\.osm\.pbf/],
    [[dataDir], /is not an OpenStreetMap extract/],
    [[COMMAND], /is not an OpenStreetMap extract/],
  ];
  for (const [args, reason] of refusals) {
    const { exitCode, stderr } = await runNode([COMMAND, ...args], dataDir);
    assert.equal(exitCode, 1);
    assert.match(stderr, reason);
  }
  assert.deepEqual(await readdir(dataDir), []);
});

test('the command shows progress and replaces an earlier region', needsFieldData, async (t) => {
  const dataDir = await scratchFolder(t);
  await mkdir(path.join(dataDir, 'region/earlier'), { recursive: true });
  await mkdir(path.join(dataDir, 'region-in-progress-interrupted'));

  const { exitCode, stdout } = await runNode([COMMAND, SAMPLE_EXTRACT], dataDir);

  assert.equal(exitCode, 0);
  assert.match(stdout, /reading, 100%[^]*Roads: building the road graph[^]*The region is ready/);
  assert.deepEqual(await readdir(dataDir), ['region']);
  assert.ok(!(await readdir(path.join(dataDir, 'region'))).includes('earlier'));
  const region = await open(t, dataDir);
  assert.ok((await region.routeSec(VADUZ, MALBUN)) > 0);
});

test('a damaged extract leaves the earlier region working', needsFieldData, async (t) => {
  const dataDir = await scratchFolder(t);
  const damaged = path.join(await scratchFolder(t), 'damaged.osm.pbf');
  await installSampleRegion(dataDir);
  const whole = await readFile(SAMPLE_EXTRACT);

  for (const bytes of [whole.subarray(0, 600_000), Buffer.from(whole).fill(7, 300_000, 301_000)]) {
    await writeFile(damaged, bytes);
    const { exitCode, stderr } = await runNode([COMMAND, damaged], dataDir);
    assert.equal(exitCode, 1);
    assert.match(stderr, /is damaged or cut short/);
  }

  assert.deepEqual(await readdir(dataDir), ['region']);
  const region = await open(t, dataDir);
  assert.equal((await region.search('Malbun'))[0].label, 'Malbun');
});

test('without the routing engine, addresses are still prepared', needsFieldData, async (t) => {
  const dataDir = await scratchFolder(t);
  const { exitCode, stdout } = await runNode([...WITHOUT_ENGINE, COMMAND, SAMPLE_EXTRACT], dataDir);

  assert.equal(exitCode, 0);
  assert.match(stdout, /Roads: skipped/);
  const region = await open(t, dataDir);
  assert.equal(region.hasRoads, false);
  assert.equal((await region.search('Malbun'))[0].label, 'Malbun');
});

const useRegion = (steps) => [
  '--input-type=module',
  '--eval',
  `const { openRegion } = await import('${ADAPTER}');
   const region = await openRegion({ dataDir: process.env.DATA_DIR, log: console });
   ${steps}`,
];

test('a whole region opens with a warning when the engine is gone', needsFieldData, async (t) => {
  const dataDir = await scratchFolder(t);
  await installSampleRegion(dataDir);

  const script = useRegion('console.log(region.hasRoads, region.hasAddresses)');
  const { stdout, stderr } = await runNode([...WITHOUT_ENGINE, ...script], dataDir);

  assert.equal(stdout, 'false true\n');
  assert.match(stderr, /The routing engine did not load/);
});

test('the routing engine prints nothing of its own', needsFieldData, async (t) => {
  const dataDir = await scratchFolder(t);
  await installSampleRegion(dataDir);

  const script = useRegion(`
    await region.routeSec(${JSON.stringify(VADUZ)}, ${JSON.stringify(MALBUN)});
    await region.routeSec(${JSON.stringify(VADUZ)}, { lat: 48.2, lng: 9.5 });
    await region.tile(14, 8625, 5753);`);

  assert.deepEqual(await runNode(script, dataDir), { exitCode: 0, stdout: '', stderr: '' });
});
