import { addPendingChild, giveConsent } from './cards.js';
import { createClient } from './client.js';

/** A client for a newly linked device of a child who has consent. */
export async function linkDevice(backend, guardian, { id }, platform = 'android') {
  const { code } = await guardian.post(`/members/${id}/link-codes`);
  const { deviceToken, member } = await createClient(backend).post('/devices/link', {
    code,
    platform,
  });
  return createClient(backend, {
    deviceToken,
    id,
    familyId: member.familyId,
    displayName: member.displayName,
  });
}

/** Adds a child, gives consent through the card page, and links a device. */
export async function addLinkedChild(backend, guardian, displayName = 'Mia') {
  const child = await addPendingChild(guardian, displayName);
  await giveConsent(guardian, child);
  return linkDevice(backend, guardian, child);
}
