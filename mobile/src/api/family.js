import { api } from './client';

export function createFamily({ name }) {
  return api.post('/families', { name });
}

export async function fetchMembersAndPlaces() {
  const [{ members }, { places }] = await Promise.all([api.get('/members'), api.get('/places')]);
  return { members, places };
}

/** Leaves the family when the member is the caller. */
export function removeMember(memberId) {
  return api.delete(`/members/${memberId}`);
}
