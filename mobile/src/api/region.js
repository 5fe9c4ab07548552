import { api } from './client';

/** Gives `{ available, results }`. */
export function searchAddresses(text) {
  return api.get('/geocode', { params: { q: text } });
}

export async function fetchHasStreets() {
  return (await api.get('/streets')).available;
}

/** `zxy` is a tile's path, such as 14/8625/5753. */
export function fetchStreetTile(zxy, signal) {
  return api.get(`/streets/${zxy}`, { responseType: 'arraybuffer', signal });
}
