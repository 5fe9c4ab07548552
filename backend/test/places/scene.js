import { after } from 'node:test';
import { destination } from '@family/common/geo';
import { MINUTE, SECOND } from '@family/common/time';
import { createClock, createGuardian, invite, startBackend } from '../support/index.js';

export const SCHOOL = { name: 'School', lat: 47.1, lng: -96.8 };
export const MALL = { name: 'Mall', ...destination(SCHOOL, 3000, 90) };
export const ELSEWHERE = destination(SCHOOL, 3000, 0);

/** A backend for one test file, whose clock moves only when it is told to, and ways to use it. */
export async function startScene(options) {
  const clock = createClock({ frozenAt: Date.parse('2027-03-01T12:00:00Z') });
  const backend = await startBackend({ jobs: false, clock, ...options });
  after(() => backend.close());

  /** Dana, her teen Sam, and the School and the Mall that she made. */
  async function family() {
    const dana = await createGuardian(backend);
    const sam = await invite(backend, dana, 'teen', 'Sam');
    const school = (await dana.post('/places', SCHOOL)).place;
    await dana.post('/places', MALL);
    clock.advance(SECOND);
    return { dana, sam, school };
  }

  /** Some minutes later, the member sends two good fixes from a point. */
  async function goTo(member, point) {
    clock.advance(6 * MINUTE);
    await member.checkIn([{ ...point, recordedAt: clock.now() - 15 * SECOND }, point]);
    clock.advance(SECOND);
  }

  return { backend, clock, family, goTo };
}

export async function eventsOf(viewer, { id }, query = '') {
  const { events } = await viewer.get(`/members/${id}/place-events${query}`);
  return events.map(({ type, placeName }) => `${type} ${placeName}`);
}

/** The viewer's alerts whose type starts with `prefix`, oldest first. */
export async function alertsOf(viewer, prefix) {
  const { alerts } = await viewer.get('/alerts');
  return alerts.filter(({ data }) => data.type.startsWith(prefix)).reverse();
}

export async function titlesOf(viewer, prefix = 'place:') {
  return (await alertsOf(viewer, prefix)).map(({ title }) => title);
}
