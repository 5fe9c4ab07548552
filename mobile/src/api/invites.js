import { api } from './client';

export async function createInvite(input) {
  return (await api.post('/invites', input)).invite;
}

export async function listInvites() {
  return (await api.get('/invites')).invites;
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
