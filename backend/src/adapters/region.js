import { existsSync } from 'node:fs';
import { Piscina } from 'piscina';
import { MINUTE } from '@family/common/time';
import { regionFiles, regionFolder } from './region/files.js';
import { openRoads } from './region/roads.js';

/**
 * The roads and addresses that `npm run region` prepared. Either part may be missing, and its
 * calls then reject: ask `hasRoads` or `hasAddresses` first.
 */
export async function openRegion({ dataDir, log }) {
  const files = regionFiles(regionFolder(dataDir));
  const addresses = existsSync(files.addresses) ? openAddresses(files.addresses) : null;
  const roads = existsSync(files.roads) ? await openRoadsOrWarn(files.roads, log) : null;

  return {
    hasRoads: roads !== null,
    hasAddresses: addresses !== null,
    /** Seconds by road, or null where the region has no road between the two points. */
    routeSec: async (from, to, signal) => needed(roads, 'roads').routeSec(from, to, signal),
    /** The same from each point to every other, as rows and columns. */
    routeTable: async (...request) => needed(roads, 'roads').routeTable(...request),
    /** A Mapbox vector tile of the streets. */
    tile: async (z, x, y) => needed(roads, 'roads').tile(z, x, y),
    /** `[{ label, lat, lng }]`, best first. */
    search: async (text) => needed(addresses, 'addresses').run(text),
    close: async () => addresses?.destroy(),
  };
}

function needed(part, name) {
  if (!part) throw new Error(`The region has no ${name}.`);
  return part;
}

// SQLite blocks its thread, and a broad search of a large region must not hold up check-ins.
function openAddresses(file) {
  return new Piscina({
    filename: new URL('./region/search/worker.js', import.meta.url).href,
    workerData: { file },
    minThreads: 0,
    maxThreads: 1,
    maxQueue: 50,
    idleTimeout: 5 * MINUTE,
  });
}

async function openRoadsOrWarn(file, log) {
  try {
    return await openRoads(file);
  } catch (error) {
    log.warn(
      { reason: error.message },
      'The routing engine did not load: ETAs are approximate and the browser map has no streets',
    );
    return null;
  }
}
