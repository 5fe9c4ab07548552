import { api } from './client';

export function createFamily({ id, name }) {
  return api.post('/families', { id, name });
}

export async function fetchMembersAndPlaces() {
  const [{ members }, { places }] = await Promise.all([api.get('/members'), api.get('/places')]);
  return { members, places };
}

/** Leaves the family when the member is the caller. */
export async function removeMember(memberId) {
  try {
    await api.delete(`/members/${memberId}`);
  } catch (error) {
    // They are already out: a first reply was lost, or another guardian was quicker.
    if (!['NOT_FOUND', 'NO_FAMILY'].includes(error.code)) throw error;
  }
}
