import { riderInput } from '@family/common/carpoolInputs';
import {
  addEventRider,
  addLegRider,
  removeEventRider,
  removeLegRider,
} from '../services/carpools/riders.js';

export default async function riderRoutes(api, { ctx }) {
  api.put(
    '/legs/:id/riders/:memberId',
    { access: 'member', body: riderInput, about: '`leg`. A child needs `shareName: true`' },
    async ({ caller, params, body }) => ({
      leg: await addLegRider(ctx, caller, params.id, params.memberId, body),
    }),
  );

  api.delete(
    '/legs/:id/riders/:memberId',
    { access: 'member', about: '`leg`. 409 `RIDER_ABOARD`' },
    async ({ caller, params }) => ({
      leg: await removeLegRider(ctx, caller, params.id, params.memberId),
    }),
  );

  api.put(
    '/events/:id/riders/:memberId',
    {
      access: 'member',
      body: riderInput,
      about: "Adds a rider to the event's coming rides. A child needs `shareName: true`",
    },
    async ({ caller, params, body }) => {
      await addEventRider(ctx, caller, params.id, params.memberId, body);
      return {};
    },
  );

  api.delete(
    '/events/:id/riders/:memberId',
    { access: 'member', about: "Takes a rider off the event's coming rides" },
    async ({ caller, params }) => {
      await removeEventRider(ctx, caller, params.id, params.memberId);
      return {};
    },
  );
}
