import { randomUUID } from 'node:crypto';
import { createClient } from './client.js';

export const PASSWORD = 'correct horse';

export async function signUp(
  backend,
  displayName = 'Dana',
  { platform, email = `${randomUUID()}@example.com` } = {},
) {
  const account = { email, password: PASSWORD, displayName, platform };
  const tokens = await createClient(backend).post('/auth/signup', account);
  return createClient(backend, { ...tokens, email, displayName });
}

/** The same person on another device. */
export async function signInAgain(backend, person, { platform } = {}) {
  const { id, familyId, email, displayName } = person;
  const tokens = await createClient(backend).post('/auth/login', {
    email,
    password: PASSWORD,
    platform,
  });
  return createClient(backend, { ...tokens, id, familyId, email, displayName });
}

/** A client for the guardian of a new family. Its `id` is the member's. */
export async function createGuardian(
  backend,
  displayName = 'Dana',
  { familyName = 'Home', ...account } = {},
) {
  const guardian = await signUp(backend, displayName, account);
  const { member } = await guardian.post('/families', { name: familyName });
  return Object.assign(guardian, { id: member.id, familyId: member.familyId });
}

/** A client for a teen or guardian who joined by this guardian's invite. */
export async function invite(backend, guardian, role, displayName, { platform } = {}) {
  const birthYear =
    role === 'teen' ? new Date(backend.clock.now()).getUTCFullYear() - 15 : undefined;
  const { code } = (await guardian.post('/invites', { role, birthYear })).invite;
  const person = await signUp(backend, displayName, { platform });
  const { member } = await person.post('/invites/accept', { code });
  return Object.assign(person, { id: member.id, familyId: member.familyId });
}
