import { LRUCache } from 'lru-cache';
import { selectPlacesOfFamilies } from '../../models/places.js';
import { groupBy } from '../base/groupBy.js';

const MAX_CACHED_PLACES = 100_000;

/**
 * Gives `placesOf(db, families)`, a Map from family id to places. Each family comes with the
 * `placesVersion` just read from the database, so a change on any server is seen at once.
 */
export function createPlaceCache() {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_PLACES,
    sizeCalculation: ({ places }) => places.length + 1,
  });
  return async (db, families) => {
    const found = new Map();
    const stale = new Map();
    for (const { familyId, placesVersion } of families) {
      const known = cache.get(familyId);
      if (known?.placesVersion === placesVersion) found.set(familyId, known.places);
      else stale.set(familyId, placesVersion);
    }
    if (stale.size === 0) return found;
    const rows = await selectPlacesOfFamilies(db, { familyIds: [...stale.keys()] });
    const fresh = groupBy(rows, 'familyId');
    for (const [familyId, placesVersion] of stale) {
      const places = fresh.get(familyId) ?? [];
      cache.set(familyId, { placesVersion, places });
      found.set(familyId, places);
    }
    return found;
  };
}
