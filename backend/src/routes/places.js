import { z } from 'zod';
import { placeChanges, placeInput } from '@family/common/placeInputs';
import { createDownloads } from '../http/downloads.js';
import { recentPlaceEvents } from '../services/places/placeHistory.js';
import {
  createPlace,
  deletePlace,
  describePlaces,
  updatePlace,
} from '../services/places/places.js';

const LIMIT_MESSAGE = 'Ask for 1 to 500 events.';
const eventsInput = z.object({
  limit: z.coerce
    .number(LIMIT_MESSAGE)
    .int(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(500, LIMIT_MESSAGE)
    .optional(),
});

export default async function placeRoutes(api, { ctx }) {
  const sendJson = createDownloads(api);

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
    { access: 'member', body: placeChanges, about: '`place`. What is left out stays as it is' },
    async ({ caller, params, body }) => ({
      place: await updatePlace(ctx, caller, params.id, body),
    }),
  );

  api.delete(
    '/places/:id',
    { access: 'member', about: 'Deletes it, with its events and their alerts' },
    async ({ caller, params }) => {
      await deletePlace(ctx, caller, params.id);
      return {};
    },
  );

  api.get(
    '/members/:id/place-events',
    {
      access: 'member',
      query: eventsInput,
      about:
        "The last 7 days' `events`, or the newest `limit` of them, oldest first. 403 without `places`",
    },
    async ({ caller, params, query }, reply) => {
      const pieces = await recentPlaceEvents(ctx, caller, params.id, query.limit);
      return sendJson(reply, { pieces });
    },
  );
}
