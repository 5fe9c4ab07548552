import { after } from 'node:test';
import {
  addPendingChild,
  createCarpool,
  createClock,
  createGuardian,
  invite,
  startBackend,
} from '../support/index.js';

export const NOW = Date.UTC(2027, 0, 6, 12);
/** Saturday 6 March 2027, at 10:00 in Chicago. */
export const SATURDAY = Date.UTC(2027, 2, 6, 16);
export const HOME_GROUND = { name: 'Home ground', lat: 47, lng: 9 };

/** Starts a backend for a whole test file, and gives a function that sets up a new season on it. */
export async function seasons(options) {
  const backend = await startBackend({
    jobs: false,
    clock: createClock({ frozenAt: NOW }),
    ...options,
  });
  after(() => backend.close());
  return () => createSeason(backend);
}

/** Dana organizes and Omar drives. Lee's child and teen ride on every leg. */
async function createSeason(backend) {
  backend.clock.set(NOW);
  const [dana, omar, lee] = await Promise.all(
    ['Dana', 'Omar', 'Lee'].map((name) => createGuardian(backend, name)),
  );
  const { place } = await dana.post('/places', HOME_GROUND);
  const carpool = await createCarpool([dana, omar, lee], { destinationPlaceId: place.id });
  const path = `/carpools/${carpool.id}`;
  const teen = await invite(backend, lee, 'teen', 'Sam');
  for (const { id } of [teen, await addPendingChild(lee, 'Mia')])
    await lee.put(`${path}/riders/${id}`, { shareName: true });
  return {
    backend,
    dana,
    omar,
    lee,
    teen,
    place,
    carpool,
    path,
    preview: (text, query = '') => dana.post(`${path}/imports/preview${query}`, Buffer.from(text)),
    confirm: async (preview) => (await dana.post(`${path}/imports`, preview)).legs,
  };
}

export async function alertsOf(person, type = 'schedule:changed') {
  return (await person.get('/alerts')).alerts.filter(({ data }) => data.type === type);
}

export async function claim(driver, legs) {
  for (const { id } of legs) await driver.post(`/legs/${id}/claim`);
}
