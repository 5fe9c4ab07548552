import { placeInput } from '@family/common/inputs';
import { parse } from '../errors.js';
import { createPlace, deletePlace, describePlaces, updatePlace } from '../services/places.js';

const asMember = { config: { access: 'member' } };

export default async function placeRoutes(api, { ctx }) {
  api.get('/places', asMember, async ({ caller }) => ({
    places: await describePlaces(ctx, caller),
  }));

  api.post('/places', { config: { access: 'guardian' } }, async ({ caller, body }) => ({
    place: await createPlace(ctx, caller, parse(placeInput, body)),
  }));

  api.put('/places/:id', asMember, async ({ caller, params, body }) => ({
    place: await updatePlace(ctx, caller, params.id, parse(placeInput, body)),
  }));

  api.delete('/places/:id', asMember, async ({ caller, params }) => {
    await deletePlace(ctx, caller, params.id);
    return {};
  });
}
