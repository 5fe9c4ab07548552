import { DAY } from '@family/common/time';
import { addLeg, createCarpool, createGuardian, stage } from './index.js';

export const POOL = { name: 'Pool', lat: 47.16, lng: 9.51 };

export const button = (scope, name) => scope.getByRole('button', { name });

export const showView = (page, name) => page.getByRole('radio', { name }).click();

/** A carpool that Dana organizes and Omar has joined. */
export async function twoFamilies(t, browser) {
  const { backend, phone } = await stage(t, browser);
  const dana = await createGuardian(backend, 'Dana Reyes', { familyName: 'Reyes' });
  const omar = await createGuardian(backend, 'Omar Haddad', { familyName: 'Haddad' });
  const { place } = await dana.post('/places', POOL);
  const carpool = await createCarpool([dana, omar], { destinationPlaceId: place.id });
  return { backend, phone, dana, omar, carpool, path: `carpools/${carpool.id}` };
}

export async function twoFamiliesAndALeg(t, browser, start = Date.now() + DAY) {
  const scene = await twoFamilies(t, browser);
  return { ...scene, leg: await addLeg(scene.dana, scene.carpool, start) };
}
