import { distanceM } from '@family/common/geo';
import { KIND } from '../kinds.js';
import { nameKey, wordsOf } from '../words.js';

const LEAST_RADIUS_M = 2500;
const MOST_RADIUS_M = 20_000;

/** Collects the towns and postcodes. Their sizes come from the addresses that state them. */
export function createAreas(db) {
  const addArea = db.prepare('insert into areas values (?, ?, ?, ?, ?, ?)');
  const towns = [];
  const [cities, postcodes] = [new Map(), new Map()];

  function note(entry) {
    if (entry.city) count(cities, entry.city, entry);
    if (entry.postcode) count(postcodes, entry.postcode, entry);
    if (entry.kind === KIND.town) towns.push(entry);
  }

  function write() {
    const keyOf = (name) => nameKey(wordsOf(name));
    for (const { name, lat, lng } of towns) {
      const radiusM = cities.has(name) ? circleOf(cities.get(name)).radiusM : LEAST_RADIUS_M;
      addArea.run(keyOf(name), 0, name, lat, lng, radiusM);
    }
    // A postcode, or a city with no point of its own, is placed in the middle of its addresses.
    const townKeys = new Set(towns.map(({ name }) => keyOf(name)));
    for (const sums of [cities, postcodes]) {
      for (const [name, sum] of sums) {
        if (townKeys.has(keyOf(name))) continue;
        const { lat, lng, radiusM } = circleOf(sum);
        addArea.run(keyOf(name), Number(sums === postcodes), name, lat, lng, radiusM);
      }
    }
  }

  return { note, write };
}

function count(sums, name, { lat, lng }) {
  if (!sums.has(name)) sums.set(name, { entries: 0, lat: 0, lng: 0, latSquared: 0, lngSquared: 0 });
  const sum = sums.get(name);
  sum.entries += 1;
  sum.lat += lat;
  sum.lng += lng;
  sum.latSquared += lat * lat;
  sum.lngSquared += lng * lng;
}

/** The circle of two standard deviations around the mean of the counted points. */
function circleOf({ entries, ...sum }) {
  const [lat, lng] = [sum.lat / entries, sum.lng / entries];
  const deviation = (squared, mean) => Math.sqrt(Math.max(0, squared / entries - mean * mean));
  const corner = {
    lat: lat + deviation(sum.latSquared, lat),
    lng: lng + deviation(sum.lngSquared, lng),
  };
  const radiusM = 2 * distanceM({ lat, lng }, corner);
  return { lat, lng, radiusM: Math.max(LEAST_RADIUS_M, Math.min(MOST_RADIUS_M, radiusM)) };
}
