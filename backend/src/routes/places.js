import { placeInput } from '@family/common/placeInputs';
import {
  createPlace,
  deletePlace,
  describePlaces,
  updatePlace,
} from '../services/places/places.js';

export default async function placeRoutes(api, { ctx }) {
  api.get(
    '/places',
    { access: 'member', about: "`places`, each with the caller's own `alerts` toggles" },
    async ({ caller }) => ({
      places: await describePlaces(ctx, caller),
    }),
  );

  api.post(
    '/places',
    { access: 'guardian', body: placeInput, about: '`place`' },
    async ({ caller, body }) => ({
      place: await createPlace(ctx, caller, body),
    }),
  );

  api.put(
    '/places/:id',
    { access: 'member', body: placeInput, about: '`place`' },
    async ({ caller, params, body }) => ({
      place: await updatePlace(ctx, caller, params.id, body),
    }),
  );

  api.delete(
    '/places/:id',
    { access: 'member', about: 'Deletes it' },
    async ({ caller, params }) => {
      await deletePlace(ctx, caller, params.id);
      return {};
    },
  );
}
