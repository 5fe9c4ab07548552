import accounts from './routes/accounts.js';
import alerts from './routes/alerts.js';
import carpools from './routes/carpools.js';
import children from './routes/children.js';
import consent from './routes/consent.js';
import driving from './routes/driving.js';
import family from './routes/family.js';
import location from './routes/location.js';
import pickups from './routes/pickups.js';
import places from './routes/places.js';
import region from './routes/region.js';
import schedules from './routes/schedules.js';
import upkeep from './routes/upkeep.js';
import visibility from './routes/visibility.js';

export { CALLERS } from './routes/rows.js';

/** For each route: the status that each caller gets, and `(family) => { ids, query, body }`. */
export const ROUTES = {
  ...upkeep,
  ...consent,
  ...accounts,
  ...family,
  ...children,
  ...visibility,
  ...places,
  ...location,
  ...alerts,
  ...pickups,
  ...region,
  ...carpools,
  ...driving,
  ...schedules,
};

/** `[method, path, body]` for a client's `request`. */
export function callFor(route, { ids = [], query, body } = {}) {
  const [method, pattern] = route.split(' ');
  const values = [...ids];
  const path = pattern.replace(/:\w+/g, () => encodeURIComponent(values.shift()));
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body];
}
