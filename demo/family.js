import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, toIso } from '@family/common/time';
import {
  addLinkedChild,
  addPendingChild,
  createCarpool,
  createGuardian,
  invite,
} from '../backend/test/support/index.js';
import { practiceTimeZone } from './afternoon.js';
import { TOWN_SPOTS } from './spots.js';

const pointOf = ({ lat, lng }) => ({ lat, lng });

export const DEMO_HOME = pointOf(TOWN_SPOTS.home);

/**
 * Three made-up families, made through the API as the tests make theirs: places, a child with
 * consent, and a carpool with stops. Omar's ride to today's practice is under way, Dana drives the
 * ride home, and the next ride there needs a driver. `legs` lists the rides in order.
 */
export async function createDemoFamily(
  backend,
  { spots = TOWN_SPOTS, timeZone = practiceTimeZone(backend.clock.now()) } = {},
) {
  const onPhone = { platform: 'android' };
  const guardianOf = (familyName, name, email) =>
    createGuardian(backend, name, { familyName, email, ...onPhone });
  const [dana, omar, priya] = await Promise.all([
    guardianOf('Demo family', 'Dana', 'demo@example.com'),
    guardianOf('Demo neighbours', 'Omar', 'driver@example.com'),
    guardianOf('Demo friends', 'Priya'),
  ]);
  const lee = await invite(backend, dana, 'guardian', 'Lee', onPhone);
  const sam = await invite(backend, dana, 'teen', 'Sam', onPhone);
  const mia = await addLinkedChild(backend, dana, 'Mia');

  const addPlace = async (name, spot) =>
    (await dana.post('/places', { name, ...pointOf(spot) })).place;
  const places = {
    home: await addPlace('Home', spots.home),
    school: await addPlace('School', spots.school),
    pool: await addPlace('Pool', spots.pool),
  };

  const carpool = await createCarpool([dana, omar, priya], {
    name: 'Swim team',
    timeZone,
    destinationPlaceId: places.pool.id,
  });
  const legs = await addPractices(dana, carpool, backend.clock.now());
  // The claims come before the riders, so that today's rides are never warned of as uncovered.
  await omar.post(`/legs/${legs[0].id}/claim`);
  await dana.post(`/legs/${legs[1].id}/claim`);
  await lee.post(`/legs/${legs[3].id}/claim`);

  async function ride(guardian, child, spot, details) {
    const stop = { label: spot.address, ...pointOf(spot), ...details };
    await guardian.put(`/carpools/${carpool.id}/stop`, stop);
    await guardian.put(`/carpools/${carpool.id}/riders/${child.id}`, { shareName: true });
  }
  await ride(dana, mia, spots.home, { note: 'Side gate, by the blue door', phone: '555-0142' });
  await ride(omar, await addPendingChild(omar, 'Noah'), spots.secondHome);
  await ride(priya, await addPendingChild(priya, 'Noah'), spots.thirdHome, {
    note: 'Ring the top bell',
    phone: '555-0177',
  });
  return { dana, lee, sam, mia, omar, priya, places, carpool, legs };
}

/** Three practices, the first of them 30 to 45 minutes from `now`. Gives their legs. */
async function addPractices(organizer, carpool, now) {
  const first = Math.floor(now / (15 * MINUTE)) * 15 * MINUTE + 45 * MINUTE;
  const legs = [];
  for (const start of [first, first + 2 * DAY, first + 7 * DAY]) {
    const event = {
      id: randomUUID(),
      title: 'Swim practice',
      start: toIso(start),
      end: toIso(start + HOUR),
    };
    legs.push(...(await organizer.post(`/carpools/${carpool.id}/events`, event)).legs);
  }
  return legs;
}
