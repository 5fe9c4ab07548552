import { api } from './client';
import { deleteIfThere } from './deleting';

export function createFamily({ id, name }) {
  return api.post('/families', { id, name });
}

export async function fetchMembersAndPlaces() {
  const [{ members }, { places }] = await Promise.all([api.get('/members'), api.get('/places')]);
  return { members, places };
}

/** Leaves the family when the member is the caller. */
export function removeMember(memberId) {
  return deleteIfThere(`/members/${memberId}`);
}
