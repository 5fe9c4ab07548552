import { api } from './client';

export function createFamily({ name }) {
  return api.post('/families', { name });
}

export async function fetchMembersAndPlaces() {
  const [{ members }, { places }] = await Promise.all([api.get('/members'), api.get('/places')]);
  return { members, places };
}
