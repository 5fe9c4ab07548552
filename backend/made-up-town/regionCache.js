import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { regionFolder } from '../src/adapters/region/files.js';
import { prepareRegion } from '../src/adapters/region/prepare.js';

// A new install empties this folder, so a region never outlives the libraries that built it.
const CACHE = path.resolve(import.meta.dirname, '../../node_modules/.cache/regions');
const SOURCES = [import.meta.dirname, path.resolve(import.meta.dirname, '../src/adapters/region')];

/** Copies a region into a data folder. It is built again only when the code that builds it changes. */
export async function installCachedRegion(dataDir, name, writeExtractTo) {
  const cached = path.join(CACHE, `${name}-${await hashSources()}`);
  if (!existsSync(cached)) await buildInto(cached, writeExtractTo);
  await cp(cached, regionFolder(dataDir), { recursive: true });
}

async function hashSources() {
  const hash = createHash('sha256');
  for (const folder of SOURCES) {
    const names = (await readdir(folder, { recursive: true })).filter((name) => /\.js$/.test(name));
    for (const name of names.sort()) hash.update(await readFile(path.join(folder, name)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function buildInto(cached, writeExtractTo) {
  await mkdir(CACHE, { recursive: true });
  const dataDir = await mkdtemp(`${cached}-`);
  try {
    const extract = path.join(dataDir, 'extract.osm.pbf');
    await writeExtractTo(extract);
    await rename(await prepareRegion({ extract, dataDir, report() {} }), cached);
  } catch (error) {
    // This code means that another process finished the same build first.
    if (error.code !== 'ENOTEMPTY') throw error;
  } finally {
    await rm(dataDir, { recursive: true });
  }
}
