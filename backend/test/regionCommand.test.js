import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { writeExtract } from '../made-up-town/extractWriter.js';
import {
  blocksOfState,
  installTown,
  SPOTS,
  townsOfState,
  writeTown,
} from '../made-up-town/index.js';
import { openRegion } from '../src/adapters/region.js';
import { eventually } from './support/eventually.js';

const FIRST_ADDRESSES = new URL('fixtures/region/addresses-1.0.sqlite.gz', import.meta.url);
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

/** The file has no extension, as some downloads have none. */
async function townExtract(t) {
  const file = path.join(await scratchFolder(t), 'download');
  await writeTown(file);
  return file;
}

function runNode(args, dataDir, cwd) {
  return new Promise((resolve) => {
    const env = { ...process.env, DATA_DIR: dataDir };
    execFile(process.execPath, args, { env, cwd }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

async function open(t, dataDir, log = console) {
  const region = await openRegion({ dataDir, log });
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

test('the command shows progress and replaces an earlier region', async (t) => {
  const dataDir = await scratchFolder(t);
  await mkdir(path.join(dataDir, 'region/earlier'), { recursive: true });
  await mkdir(path.join(dataDir, 'region-in-progress-interrupted'));

  const { exitCode, stdout } = await runNode([COMMAND, await townExtract(t)], dataDir);

  assert.equal(exitCode, 0);
  assert.match(stdout, /reading, 100%[^]*The region is ready/);
  assert.match(stdout, /Roads: building the road graph/);
  assert.deepEqual(await readdir(dataDir), ['region']);
  assert.ok(!(await readdir(path.join(dataDir, 'region'))).includes('earlier'));
  const region = await open(t, dataDir);
  assert.ok((await region.routeSec(SPOTS.home, SPOTS.work)) > 0);
});

test('a damaged extract leaves the earlier region working', async (t) => {
  const dataDir = await scratchFolder(t);
  const damaged = path.join(await scratchFolder(t), 'damaged.osm.pbf');
  await installTown(dataDir);
  const whole = await readFile(await townExtract(t));

  for (const bytes of [
    whole.subarray(0, whole.length / 2),
    Buffer.from(whole).fill(7, 5000, 6000),
  ]) {
    await writeFile(damaged, bytes);
    const { exitCode, stderr } = await runNode([COMMAND, damaged], dataDir);
    assert.equal(exitCode, 1);
    assert.match(stderr, /is damaged or cut short/);
  }

  assert.deepEqual(await readdir(dataDir), ['region']);
  const region = await open(t, dataDir);
  assert.equal((await region.search('Springfield'))[0].label, 'Springfield');
});

test('an unsorted extract is refused with the cause', async (t) => {
  const dataDir = await scratchFolder(t);
  const file = path.join(await scratchFolder(t), 'unsorted.osm.pbf');
  const [nodes, ways] = blocksOfState(1);
  for (const blocks of [
    [ways, nodes],
    [nodes.toReversed(), ways],
    [nodes, ways.toReversed()],
  ]) {
    await writeExtract(file, blocks);
    const { exitCode, stderr } = await runNode([COMMAND, file], dataDir);
    assert.equal(exitCode, 1);
    assert.match(stderr, /is not sorted: .* osmium sort/);
  }
  assert.deepEqual(await readdir(dataDir), []);
});

test('the command takes its data folder from .env', async (t) => {
  const folder = await scratchFolder(t);
  await writeFile(path.join(folder, '.env'), 'DATA_DIR=elsewhere\n');
  await runNode([COMMAND, await townExtract(t)], undefined, folder);
  assert.deepEqual(await readdir(path.join(folder, 'elsewhere')), ['region']);
});

test('a region that release 1.0 built keeps serving', async (t) => {
  const dataDir = await scratchFolder(t);
  await installTown(dataDir);
  const inRegion = (name) => path.join(dataDir, 'region', name);
  await Promise.all(['search.sqlite', 'shapes.sqlite'].map((name) => rm(inRegion(name))));
  await writeFile(inRegion('addresses.sqlite'), gunzipSync(await readFile(FIRST_ADDRESSES)));

  const region = await open(t, dataDir);

  const [found] = await eventually(() => region.search('123 N Main St', [townsOfState(2)[1]]));
  assert.equal(found.label, '123 North Main Street, Fairview');
  const labels = await region.describe(
    ['house', 'street'].map((detail) => ({ ...SPOTS.home, detail })),
  );
  assert.deepEqual(labels, [SPOTS.home.address, 'Eastern Avenue']);
  assert.match(gunzipSync(await region.tile({ z: 12, x: 2157, y: 1438 })).toString(), /road_class/);
});

test('damaged region files fail their own lookups and nothing else', async (t) => {
  const dataDir = await scratchFolder(t);
  await installTown(dataDir);
  for (const name of ['search', 'shapes']) {
    await writeFile(path.join(dataDir, `region/${name}.sqlite`), 'This is no database.');
  }
  const warn = t.mock.fn();

  const region = await open(t, dataDir, { warn });

  assert.match(warn.mock.calls[0].arguments[1], /Run npm run region again/);
  await assert.rejects(region.search('Springfield'));
  await assert.rejects(region.tile({ z: 0, x: 0, y: 0 }));
  assert.ok((await region.routeSec(SPOTS.home, SPOTS.work)) > 0);
});

test('without the routing engine, addresses and tiles are still prepared', async (t) => {
  const dataDir = await scratchFolder(t);
  const { exitCode, stdout } = await runNode(
    [...WITHOUT_ENGINE, COMMAND, await townExtract(t)],
    dataDir,
  );

  assert.equal(exitCode, 0);
  assert.match(stdout, /Roads: skipped/);
  const region = await open(t, dataDir);
  assert.deepEqual([region.hasRoads, region.hasTiles], [false, true]);
  assert.equal((await region.search('Springfield'))[0].label, 'Springfield');
});

const useRegion = (steps) => [
  '--input-type=module',
  '--eval',
  `const { openRegion } = await import('${ADAPTER}');
   const region = await openRegion({ dataDir: process.env.DATA_DIR, log: console });
   ${steps}`,
];

test('a whole region opens with a warning when the engine is gone', async (t) => {
  const dataDir = await scratchFolder(t);
  await installTown(dataDir);

  const script = useRegion('console.log(region.hasRoads, region.hasAddresses)');
  const { stdout, stderr } = await runNode([...WITHOUT_ENGINE, ...script], dataDir);

  assert.equal(stdout, 'false true\n');
  assert.match(stderr, /The routing engine did not load/);
});

test('the routing engine prints nothing of its own', async (t) => {
  const dataDir = await scratchFolder(t);
  await installTown(dataDir);

  const script = useRegion(`
    await region.routeSec(${JSON.stringify(SPOTS.home)}, ${JSON.stringify(SPOTS.work)});
    await region.routeSec(${JSON.stringify(SPOTS.home)}, { lat: 48.2, lng: 9.5 });
    await region.routeTable([${JSON.stringify(SPOTS.home)}], [${JSON.stringify(SPOTS.work)}]);`);

  assert.deepEqual(await runNode(script, dataDir), { exitCode: 0, stdout: '', stderr: '' });
});
