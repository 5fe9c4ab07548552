import { api } from './client';

/** Gives `{ available, results }`. */
export function searchAddresses(text) {
  return api.get('/geocode', { params: { q: text } });
}

/** Gives a location's label, or null. A location with no `accuracyM` key is taken as exact. */
export async function fetchAddress({ lat, lng, accuracyM }) {
  const params = { at: `${lat},${lng}`, accuracyM: accuracyM === null ? 0 : accuracyM };
  return (await api.get('/address', { params })).label;
}

export async function fetchHasStreets() {
  return (await api.get('/streets')).available;
}

/** The `{ lat, lng, radiusM }` around the middle of the server's region, or null if it has none. */
export async function fetchRegionMiddle() {
  return (await api.get('/streets')).middle ?? null;
}

/** `zxy` is a tile's path, such as 14/8625/5753. */
export function fetchStreetTile(zxy, signal) {
  return api.get(`/streets/${zxy}`, { responseType: 'arraybuffer', signal });
}
