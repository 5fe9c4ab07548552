import { destination } from '@family/common/geo';
import { SECOND } from '@family/common/time';
import { backendFor, createGuardian, invite } from './index.js';

export const SCHOOL = { lat: 47.1, lng: 9.5 };
export const secondsOut = (etaSec) => destination(SCHOOL, (etaSec * 40000) / 3600, 90);

/** Dana, who will drive, and Sam, who waits at `riderAt`. */
export async function pickupOn(backend, riderAt = SCHOOL) {
  const dana = await createGuardian(backend);
  const sam = await invite(backend, dana, 'teen', 'Sam');
  await sam.checkIn([riderAt]);
  const scene = {
    backend,
    dana,
    sam,
    async start(body) {
      scene.id = (await dana.post('/pickups', { riderMemberId: sam.id, ...body })).pickup.id;
      await backend.settled();
    },
    report(point, person = dana) {
      backend.clock.advance(15 * SECOND);
      return person.checkIn([point]);
    },
    drive: (point) => scene.report(point).then(backend.settled),
    walk: (point) => scene.report(point, sam).then(backend.settled),
    read: async (person = dana) => (await person.get(`/pickups/${scene.id}`)).pickup,
    updates: async (person = sam) =>
      (await person.get('/alerts')).alerts.filter(({ data }) => data.pickupId).reverse(),
    types: async (person) => (await scene.updates(person)).map(({ data }) => data.type),
  };
  return scene;
}

export const pickupFor = async (t, options, riderAt) =>
  pickupOn(await backendFor(t, { jobs: false, ...options }), riderAt);
