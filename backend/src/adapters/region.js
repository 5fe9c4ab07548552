import { existsSync } from 'node:fs';
import { openAddresses } from './region/addresses.js';
import { regionFiles, regionFolder } from './region/files.js';
import { openRoads } from './region/roads.js';
import { openTiles } from './region/tiles.js';

/**
 * The roads, addresses and map tiles that `npm run region` prepared. Any part may be missing, and
 * its functions are then missing too, so ask `hasRoads`, `hasAddresses` or `hasTiles` first.
 */
export async function openRegion({ dataDir, log }) {
  const files = regionFiles(regionFolder(dataDir));
  const roads = existsSync(files.roads) ? await openRoadsOrWarn(files.roads, log) : null;
  const addresses = await openAddresses(files, log);
  const tiles = openTiles(files, roads);

  return {
    ...roads,
    ...addresses,
    ...tiles,
    hasRoads: roads !== null,
    hasAddresses: addresses !== null,
    hasTiles: tiles !== null,
    close: () => Promise.all([addresses?.close(), tiles?.close()]),
  };
}

async function openRoadsOrWarn(file, log) {
  try {
    return await openRoads(file);
  } catch (error) {
    log.warn({ reason: error.message }, 'The routing engine did not load, so ETAs are approximate');
    return null;
  }
}
