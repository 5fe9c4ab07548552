import { api } from './client';
import { readStored, writeStored } from './storage';

// The server keeps only a hash of each code, so only the phone that made a link can show it again.
const LINKS_KEY = 'inviteLinks';

export async function createInvite(input) {
  const { invite } = await api.post('/invites', input);
  const made = await readStored(LINKS_KEY, []);
  const unexpired = made.filter(({ expiresAt }) => Date.parse(expiresAt) > Date.now());
  await writeStored(LINKS_KEY, [...unexpired, invite]);
  return invite;
}

/** The family's open invites. Those that this phone made have their `url`. */
export async function listInvites() {
  const { invites } = await api.get('/invites');
  const made = await readStored(LINKS_KEY, []);
  return invites.map((invite) => made.find(({ id }) => id === invite.id) ?? invite);
}

export async function previewInvite(code) {
  return (await api.post('/invites/preview', { code })).invite;
}

/** Resolves to `{ member }`, or to `{ carpool }` for a carpool invite. */
export function acceptInvite(code) {
  return api.post('/invites/accept', { code });
}

export function revokeInvite(id) {
  return api.delete(`/invites/${id}`);
}
