import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { threadFor } from './thread.js';
import { createQueues } from '../../queues.js';

const CACHE_BYTES = 32 * 1024 * 1024;

/** The browser map's tiles, or null if the region has none. */
export function openTiles(files, roads) {
  const thread = existsSync(files.shapes) ? threadFor('./tileWorker.js', files) : null;
  if (!thread && !roads) return null;
  // A region from release 1.0 has no shapes, so the routing engine draws its roads, without names.
  const cut = async (zxy) => thread?.run(zxy) ?? promisify(gzip)(await roads.roadTile(zxy));
  const inTurn = createQueues();
  const cache = new LRUCache({
    max: 10_000,
    maxSize: CACHE_BYTES,
    sizeCalculation: (tile) => tile.length,
    fetchMethod: async (key, _, { context: { zxy, asker } }) =>
      Buffer.from(await inTurn(asker, () => cut(zxy))),
  });

  return {
    /** A gzipped Mapbox vector tile. */
    tile: ({ z, x, y }, asker) =>
      cache.fetch(`${z}/${x}/${y}`, { context: { zxy: { z, x, y }, asker } }),
    close: async () => thread?.destroy(),
  };
}
