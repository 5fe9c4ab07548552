import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildAddresses } from './build/readMap.js';
import { buildRoads } from './build/buildRoads.js';
import { checkExtract } from './build/extract.js';
import { regionFiles, regionFolder } from './files.js';
import { loadEngine } from './roads.js';

const WORK_PREFIX = 'region-in-progress-';

/** Builds a region from an extract. The earlier one stays until the new one is whole. */
export async function prepareRegion({ extract, dataDir, report }) {
  await checkExtract(extract);
  const work = await freshWorkFolder(dataDir);
  try {
    const built = path.join(work, 'built');
    await mkdir(built);
    const files = regionFiles(built);
    await prepareAddresses(extract, files.addresses, path.join(work, 'scratch.sqlite'), report);
    await prepareRoads(extract, files.roads, report);

    const folder = regionFolder(dataDir);
    if (existsSync(folder)) await rename(folder, path.join(work, 'earlier'));
    await rename(built, folder);
    return folder;
  } finally {
    await rm(work, { recursive: true, force: true });
  }
}

/** Also clears away what an interrupted run left. */
async function freshWorkFolder(dataDir) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const leftovers = (await readdir(dataDir)).filter((name) => name.startsWith(WORK_PREFIX));
  await Promise.all(leftovers.map((name) => rm(path.join(dataDir, name), { recursive: true })));
  return mkdtemp(path.resolve(dataDir, WORK_PREFIX));
}

async function prepareAddresses(extract, file, scratchFile, report) {
  let lastLine;
  const onProgress = (step, fraction) => {
    const line = `Addresses: ${step}, ${Math.floor(fraction * 10) * 10}%`;
    if (line !== lastLine) report(line);
    lastLine = line;
  };
  const count = await buildAddresses({ extract, file, scratchFile, onProgress });
  if (count === 0) throw new Error(`${extract} holds no streets or addresses.`);
  await rm(scratchFile);
  report(`Addresses: ${count.toLocaleString('en')} addresses, streets and named places`);
}

async function prepareRoads(extract, file, report) {
  try {
    await loadEngine();
  } catch (error) {
    report(`Roads: skipped, since the routing engine did not load. ${error.message}`);
    report('Address search will work. ETAs stay approximate and the browser map has no streets.');
    return;
  }
  await buildRoads(extract, file, (stage) => report(`Roads: ${stage}`));
}
