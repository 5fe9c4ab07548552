import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, readdir, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { regionFolder } from '../../src/adapters/region/files.js';
import { prepareRegion } from '../../src/adapters/region/prepare.js';
import { fieldFile, needsFieldData } from './fieldData.js';

const BUILDER_FOLDER = new URL('../../src/adapters/region/', import.meta.url);

export const SAMPLE_EXTRACT = !needsFieldData.skip && fieldFile('region/liechtenstein.osm.pbf');

export const VADUZ = { lat: 47.141, lng: 9.5215 };
export const MALBUN = { lat: 47.1027, lng: 9.6083 };

/** Puts the sample region in a data folder, before its backend starts. It is built only once. */
export async function installSampleRegion(dataDir) {
  const cached = path.join(tmpdir(), `family-sample-region-${await buildFingerprint()}`);
  if (!existsSync(cached)) await buildInto(cached);
  await cp(cached, regionFolder(dataDir), { recursive: true });
}

async function buildFingerprint() {
  const sources = (await readdir(BUILDER_FOLDER)).map((name) => new URL(name, BUILDER_FOLDER));
  const hash = createHash('sha256');
  for (const file of [SAMPLE_EXTRACT, ...sources]) hash.update(await readFile(file));
  return hash.digest('hex').slice(0, 16);
}

async function buildInto(cached) {
  const dataDir = await mkdtemp(`${cached}-`);
  try {
    await rename(await prepareRegion({ extract: SAMPLE_EXTRACT, dataDir, report() {} }), cached);
  } catch (error) {
    // Another test process finished the same build first.
    if (error.code !== 'ENOTEMPTY') throw error;
  } finally {
    await rm(dataDir, { recursive: true });
  }
}
