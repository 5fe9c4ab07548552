import { destination } from '@family/common/geo';
import { DAY, MINUTE } from '@family/common/time';
import {
  addLeg,
  addLinkedChild,
  createCarpool,
  createGuardian,
  invite,
} from '../backend/test/support/index.js';

/** Near Vaduz, so that a Liechtenstein extract puts streets under the demo. */
export const DEMO_HOME = { lat: 47.1425, lng: 9.5148 };

/**
 * Two made-up families, made through the API as the tests make theirs: places, a child with
 * consent, and a carpool whose first leg is under way.
 */
export async function createDemoFamily(
  backend,
  { home = DEMO_HOME, timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone } = {},
) {
  const onPhone = { platform: 'android' };
  const dana = await createGuardian(backend, 'Dana', {
    familyName: 'Demo family',
    email: 'demo@example.com',
    ...onPhone,
  });
  const lee = await invite(backend, dana, 'guardian', 'Lee', onPhone);
  const sam = await invite(backend, dana, 'teen', 'Sam', onPhone);
  const mia = await addLinkedChild(backend, dana, 'Mia');
  const omar = await createGuardian(backend, 'Omar', { familyName: 'Demo neighbours', ...onPhone });

  const addPlace = async (name, point) => (await dana.post('/places', { name, ...point })).place;
  const places = {
    home: await addPlace('Home', home),
    school: await addPlace('School', destination(home, 1500, 350)),
    pool: await addPlace('Pool', destination(home, 1100, 150)),
  };

  const carpool = await createCarpool([dana, omar], {
    name: 'Swim team',
    timeZone,
    destinationPlaceId: places.pool.id,
  });
  await dana.put(`/carpools/${carpool.id}/riders/${mia.id}`, { shareName: true });
  const soon = Math.ceil(backend.clock.now() / (15 * MINUTE)) * 15 * MINUTE;
  const legs = [];
  for (const start of [soon, soon + 2 * DAY, soon + 7 * DAY]) {
    legs.push(
      await addLeg(dana, carpool, start, 'to'),
      await addLeg(dana, carpool, start + 120 * MINUTE, 'from'),
    );
  }
  await omar.post(`/legs/${legs[0].id}/claim`);
  await lee.post(`/legs/${legs[3].id}/claim`);
  return { dana, lee, sam, mia, omar, places, carpool };
}
