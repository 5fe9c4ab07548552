import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { destination } from '@family/common/geo';
import { DAY, HOUR, MINUTE, toIso } from '@family/common/time';
import {
  addPendingChild,
  createCarpool,
  createClock,
  createGuardian,
  startBackend,
} from '../support/index.js';

const POOL = { lat: 47.1, lng: 9 };

/** A point on a straight road from the pool. At the fallback's 40 km/h, a kilometre takes 90 s. */
export const km = (distance) => destination(POOL, distance * 1000, 0);

/** A backend for one test file, whose clock moves only when told and whose jobs run only when asked. */
export async function stillBackend(options) {
  const clock = createClock({ frozenAt: Date.UTC(2027, 2, 1) });
  const backend = await startBackend({ jobs: false, clock, ...options });
  after(() => backend.close());
  return backend;
}

export const addRider = (guardian, scope, rider) =>
  guardian.put(`${scope}/riders/${rider.id}`, { shareName: true });

/** A person's alerts whose type matches, oldest first. */
export async function alertsOf(person, types) {
  return (await person.get('/alerts')).alerts.filter(({ data }) => types.test(data.type)).reverse();
}

export const titlesOf = async (person, types) =>
  (await alertsOf(person, types)).map(({ title }) => title);

/**
 * A practice at the pool at 5 PM in three days, with no driver yet. Dana organizes, and her Mia has
 * a stop 2 km out. Priya's Noah has one 6 km out. Omar has no rider.
 */
export async function practiceDay(backend) {
  const [dana, priya, omar] = await Promise.all(
    ['Dana', 'Priya', 'Omar'].map((name) =>
      createGuardian(backend, name, { familyName: `${name}s` }),
    ),
  );
  const { place } = await dana.post('/places', { name: 'Pool', ...POOL });
  const carpool = await createCarpool([dana], { timeZone: 'UTC', destinationPlaceId: place.id });
  const path = `/carpools/${carpool.id}`;
  for (const guardian of [priya, omar]) {
    backend.clock.advance(1);
    await guardian.post('/invites/accept', (await dana.post(`${path}/invites`)).invite);
  }
  const [mia, noah] = [await addPendingChild(dana, 'Mia'), await addPendingChild(priya, 'Noah')];
  await addRider(dana, path, mia);
  await addRider(priya, path, noah);
  await dana.put(`${path}/stop`, {
    label: 'Oak Avenue',
    ...km(2),
    note: 'Side gate',
    phone: '555-0142',
  });
  await priya.put(`${path}/stop`, { label: 'Elm Street', ...km(6) });

  const start = (Math.floor(backend.clock.now() / DAY) + 3) * DAY + 17 * HOUR;
  const practice = { title: 'Practice', start: toIso(start), end: toIso(start + HOUR) };
  const { events, legs } = await dana.post(`${path}/events`, { id: randomUUID(), ...practice });
  const [there, home] = legs.map(({ id }) => `/legs/${id}`);
  const timeAt = (minutes) => start + minutes * MINUTE;
  const goTo = (minutes) => backend.clock.set(timeAt(minutes));

  /** Omar's phone reports that he is this far out, this many minutes from the practice's start. */
  async function drive(minutes, distance, fix) {
    goTo(minutes);
    await omar.checkIn([{ ...km(distance), ...fix }]);
    await backend.settled();
  }

  async function mark(leg, rider, state, minutes) {
    const at = minutes === undefined ? undefined : toIso(timeAt(minutes));
    const answer = await omar.refusal('PUT', `${leg}/riders/${rider.id}/state`, { state, at });
    await backend.settled();
    return answer;
  }

  const event = `/events/${events[0].id}`;
  const paths = { path, event, there, home };
  return {
    dana,
    priya,
    omar,
    mia,
    noah,
    carpool,
    practice,
    legs,
    ...paths,
    timeAt,
    goTo,
    drive,
    mark,
  };
}
