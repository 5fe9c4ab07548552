import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';

const PAGE_NODES = 256;
// A page holds its nodes' ids in 8 bytes each, and then their positions in 8 bytes each.
const PAGE_BYTES = PAGE_NODES * 16;
const CACHED_PAGES = 16_384;

/**
 * Keeps the position of every node in a scratch file, since a large state's do not fit in memory.
 * Nodes must be added in the order of their ids.
 */
export function createNodeStore(file) {
  const descriptor = openSync(file, 'w+');
  const firstIds = [];
  const filling = emptyPage();
  let filled = 0;
  const written = new LRUCache({
    max: CACHED_PAGES,
    memoMethod(pageNumber) {
      const page = emptyPage();
      readSync(descriptor, page.bytes, 0, PAGE_BYTES, pageNumber * PAGE_BYTES);
      return page;
    },
  });

  function add(id, lng, lat) {
    if (filled === PAGE_NODES) {
      writeFileSync(descriptor, filling.bytes);
      filled = 0;
    }
    if (filled === 0) {
      filling.ids.fill(Infinity);
      firstIds.push(id);
    }
    filling.ids[filled] = id;
    filling.positions[2 * filled] = lng;
    filling.positions[2 * filled + 1] = lat;
    filled += 1;
  }

  /** A way's positions. It comes in several parts where the extract's edge cut nodes out of it. */
  function partsOf(ids) {
    const parts = [[]];
    for (const id of ids) {
      const pageNumber = lastAtOrBelow(firstIds, id);
      const page = pageNumber >= firstIds.length - 1 ? filling : written.memo(pageNumber);
      const at = lastAtOrBelow(page.ids, id);
      if (page.ids[at] === id)
        parts.at(-1).push(page.positions[2 * at], page.positions[2 * at + 1]);
      else parts.push([]);
    }
    return parts.filter((part) => part.length > 0);
  }

  return { add, partsOf, close: () => closeSync(descriptor) };
}

function emptyPage() {
  const bytes = new Uint8Array(PAGE_BYTES);
  return {
    bytes,
    ids: new Float64Array(bytes.buffer, 0, PAGE_NODES),
    positions: new Int32Array(bytes.buffer, PAGE_BYTES / 2),
  };
}

function lastAtOrBelow(sorted, value) {
  let low = 0;
  let high = sorted.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (sorted[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}
