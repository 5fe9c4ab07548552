import { KIND } from '../kinds.js';
import { isTown } from './drawn.js';

const SPOT_KEYS = ['amenity', 'building', 'leisure', 'office', 'shop', 'tourism', 'place', 'club'];

/** What someone might search for to find an element: its name, and each of its house numbers. */
export function entriesOf({ type, tags }) {
  const street = tags['addr:street'] ?? tags['addr:place'] ?? '';
  const numbers = (street && tags['addr:housenumber']?.match(/[^,;\s][^,;]*/g)) || [];
  const city = tags['addr:city'] ?? '';
  // People leave off the four digits that may follow a ZIP code.
  const postcode = tags['addr:postcode']?.replace(/(?<=^\d{5})-\d{4}$/, '') ?? '';
  const entry = (kind, name, number) => ({ kind, name, street, number, city, postcode });
  const entries = numbers.map((number) => entry(KIND.house, '', number));
  const kind = tags.name ? kindOfNamed(type, tags) : null;
  if (kind !== null) entries.push(entry(kind, tags.name, numbers[0] ?? ''));
  return entries;
}

function kindOfNamed(type, tags) {
  if (type === 'node' && isTown(tags)) return KIND.town;
  if (type === 'way' && tags.highway) return KIND.street;
  const isSpot =
    SPOT_KEYS.some((key) => tags[key]) ||
    tags.railway === 'station' ||
    tags.landuse === 'recreation_ground';
  return isSpot ? KIND.spot : null;
}
