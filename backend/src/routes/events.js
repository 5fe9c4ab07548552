import {
  eventInput,
  locationAnswerInput,
  newEventInput,
  reasonInput,
} from '@family/common/eventInputs';
import { createDownloads } from '../http/downloads.js';
import { jsonPieces } from '../services/base/jsonPieces.js';
import { listUnknownLocations } from '../services/carpools/destinations.js';
import {
  answerLocation,
  createEvents,
  editEvent,
  setEventCancelled,
} from '../services/carpools/eventForms.js';

export default async function eventRoutes(api, { ctx }) {
  const sendJson = createDownloads(api);

  api.post(
    '/carpools/:id/events',
    {
      access: 'member',
      body: newEventInput,
      about: 'The new `events` and their `legs`. In `repeat.weekdays`, 1 is Monday',
    },
    async ({ caller, params, body }, reply) =>
      sendJson(reply, { pieces: jsonPieces(await createEvents(ctx, caller, params.id, body)) }),
  );

  api.put(
    '/events/:id',
    { access: 'member', body: eventInput, about: '`event`. Its legs move with it' },
    async ({ caller, params, body }) => ({ event: await editEvent(ctx, caller, params.id, body) }),
  );

  for (const action of ['cancel', 'restore']) {
    api.post(
      `/events/:id/${action}`,
      { access: 'member', body: reasonInput, about: '`event`' },
      async ({ caller, params, body }) => ({
        event: await setEventCancelled(ctx, caller, params.id, action === 'cancel', body),
      }),
    );
  }

  api.get(
    '/carpools/:id/locations',
    {
      access: 'member',
      about:
        'The `count` of locations that have no point, and the first 50 as `locations: [{ location, events }]`',
    },
    ({ caller, params }) => listUnknownLocations(ctx, caller, params.id),
  );

  api.put(
    '/carpools/:id/locations',
    {
      access: 'member',
      body: locationAnswerInput,
      about: 'Gives a point to the events at a location',
    },
    async ({ caller, params, body }) => {
      await answerLocation(ctx, caller, params.id, body);
      return {};
    },
  );
}
