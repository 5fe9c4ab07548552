import { selectPlacesOfFamilies } from '../../models/places.js';
import { groupBy } from '../base/groupBy.js';

const MAX_FAMILIES = 10_000;

/**
 * Gives `placesOf(db, families)`, a Map from family id to places. Each family comes with the
 * `placesVersion` just read from the database, so a change on any server is seen at once.
 */
export function createPlaceCache() {
  const known = new Map();
  return async (db, families) => {
    if (known.size > MAX_FAMILIES) known.clear();
    const stale = families.filter(
      ({ familyId, placesVersion }) => known.get(familyId)?.placesVersion !== placesVersion,
    );
    if (stale.length > 0) {
      const familyIds = stale.map(({ familyId }) => familyId);
      const fresh = groupBy(await selectPlacesOfFamilies(db, { familyIds }), 'familyId');
      for (const { familyId, placesVersion } of stale)
        known.set(familyId, { placesVersion, places: fresh.get(familyId) ?? [] });
    }
    return new Map(families.map(({ familyId }) => [familyId, known.get(familyId).places]));
  };
}
