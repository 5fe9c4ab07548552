import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { buildRoads } from './build/buildRoads.js';
import { checkExtract } from './build/extract.js';
import { readMap } from './build/readMap.js';
import { createSearchFile } from './build/searchFile.js';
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
    await buildSideBySide({ extract, work, files: regionFiles(built), report });

    const folder = regionFolder(dataDir);
    if (existsSync(folder)) await rename(folder, path.join(work, 'earlier'));
    await rename(built, folder);
    return folder;
  } finally {
    await rm(work, { recursive: true, force: true });
  }
}

/** Makes a folder to build in, and clears away any that an interrupted run left. */
async function freshWorkFolder(dataDir) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const leftovers = (await readdir(dataDir)).filter((name) => name.startsWith(WORK_PREFIX));
  await Promise.all(leftovers.map((name) => rm(path.join(dataDir, name), { recursive: true })));
  return mkdtemp(path.resolve(dataDir, WORK_PREFIX));
}

async function buildSideBySide(build) {
  const stopRoads = new AbortController();
  const map = prepareMap(build);
  map.catch(() => stopRoads.abort());
  // The map's failure is reported first, since it explains a bad extract and the engine's does not.
  const outcomes = await Promise.allSettled([map, prepareRoads(build, stopRoads.signal)]);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

async function prepareMap({ extract, work, files, report }) {
  const search = createSearchFile(files.search, path.join(work, 'entries.sqlite'));
  try {
    await readMap({
      extract,
      shapesFile: files.shapes,
      scratchFolder: work,
      onEntry: search.add,
      onProgress: inTenths('Map and addresses: reading', report),
    });
    const count = await search.finish(inTenths('Addresses: indexing', report));
    if (count === 0) throw new Error(`${extract} holds no streets or addresses.`);
    report(`Addresses: ${count.toLocaleString('en')} addresses, streets and named places`);
  } finally {
    search.close();
  }
}

function inTenths(step, report) {
  let reported;
  return (fraction) => {
    const percent = Math.floor(fraction * 10) * 10;
    if (percent !== reported) report(`${step}, ${percent}%`);
    reported = percent;
  };
}

async function prepareRoads({ extract, work, files, report }, signal) {
  try {
    await loadEngine();
  } catch (error) {
    report(`Roads: skipped, since the routing engine did not load. ${error.message}`);
    report('Address search and the map will work, but ETAs stay approximate.');
    return;
  }
  // The engine tells a file's format by its extension alone.
  const named = path.join(work, 'extract.osm.pbf');
  await symlink(path.resolve(extract), named);
  await buildRoads(named, files.roads, { signal, onStage: (stage) => report(`Roads: ${stage}`) });
}
