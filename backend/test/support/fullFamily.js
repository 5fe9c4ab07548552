import { DAY, MINUTE } from '@family/common/time';
import { addEvent, addLeg, createCarpool } from './carpools.js';
import { addLinkedChild } from './children.js';
import { createGuardian, invite } from './people.js';

export const SCHOOL = { lat: 47.123456, lng: 9.654321 };

/** A family that has used every feature, its child included, and a second family in its carpool. */
export async function createFullFamily(backend, childName = 'Mia') {
  const [guardian, partner] = await Promise.all([
    createGuardian(backend),
    createGuardian(backend, 'Omar'),
  ]);
  const [teen, child] = await Promise.all([
    invite(backend, guardian, 'teen', 'Sam'),
    addLinkedChild(backend, guardian, childName),
  ]);
  const alerts = [{ subjectMemberId: child.id, onArrive: true, onLeave: true }];
  const { place } = await guardian.post('/places', { name: 'School', ...SCHOOL, alerts });
  const now = backend.clock.now();
  await child.checkIn(
    [-2, -1].map((minutes) => ({ ...SCHOOL, recordedAt: now + minutes * MINUTE })),
  );
  await guardian.checkIn([{ lat: 47.101234, lng: SCHOOL.lng }]);
  const { pickup } = await guardian.post('/pickups', { riderMemberId: child.id });

  const carpool = await createCarpool([guardian, partner], { destinationPlaceId: place.id });
  await guardian.put(`/carpools/${carpool.id}/riders/${child.id}`, { shareName: true });
  const stop = { label: '12 Elm Street', lat: 47.111222, lng: SCHOOL.lng };
  await guardian.put(`/carpools/${carpool.id}/stop`, {
    ...stop,
    note: 'Blue door',
    phone: '555-0100',
  });
  const [leg, openLeg] = [
    await addLeg(guardian, carpool, now + 10 * MINUTE),
    await addLeg(guardian, carpool, now + 90 * MINUTE),
  ];
  await guardian.post(`/legs/${leg.id}/claim`);
  const { event } = await addEvent(guardian, carpool, now + 30 * DAY);
  const { invite: openInvite } = await guardian.post('/invites', { role: 'guardian' });
  const { consent } = await guardian.get(`/members/${child.id}/consent`);
  return {
    guardian,
    teen,
    child,
    partner,
    place,
    pickup,
    carpool,
    leg,
    openLeg,
    event,
    openInvite,
    consent,
  };
}
