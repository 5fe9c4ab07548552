import {
  carpoolInput,
  carpoolInviteInput,
  carpoolPageInput,
  newCarpoolInput,
  newLegInput,
  riderInput,
} from '@family/common/carpoolInputs';
import { createDownloads } from '../http/downloads.js';
import { jsonPieces } from '../services/base/jsonPieces.js';
import { removeFamily } from '../services/carpools/carpoolFamilies.js';
import { describeCarpoolPage, describeWholeCarpool } from '../services/carpools/carpoolPages.js';
import {
  createCarpool,
  inviteToCarpool,
  listCarpools,
  updateCarpool,
} from '../services/carpools/carpools.js';
import { createLeg } from '../services/carpools/legs.js';
import { addStandingRider, removeStandingRider } from '../services/carpools/riders.js';

const asksForPage = (query) => Object.keys(query).some((name) => name !== 'endingAfter');

export default async function carpoolRoutes(api, { ctx }) {
  const sendJson = createDownloads(api);

  api.get(
    '/carpools',
    { access: 'member', about: '`carpools`, each with `comingLegs`, `openLegs` and `nextLegAt`' },
    async ({ caller }) => ({ carpools: await listCarpools(ctx, caller) }),
  );

  api.post(
    '/carpools',
    { access: 'guardian', body: newCarpoolInput, about: '`carpool`' },
    async ({ caller, body }) => ({
      carpool: await createCarpool(ctx, caller, body),
    }),
  );

  api.get(
    '/carpools/:id',
    {
      access: 'member',
      query: carpoolPageInput,
      about:
        '`carpool`, `events`, `legs` with their `riders` and `driverLocation`, `hasEarlierLegs`, and `next`, which is the `after` of the next page. See [pages](schedules.md#pages)',
    },
    async ({ caller, params, query }, reply) => {
      if (asksForPage(query)) return describeCarpoolPage(ctx, caller, params.id, query);
      const whole = await describeWholeCarpool(ctx, caller, params.id, query);
      return sendJson(reply, { pieces: jsonPieces(whole) });
    },
  );

  api.put(
    '/carpools/:id',
    {
      access: 'member',
      body: carpoolInput.partial(),
      about: '`carpool`. A field that is left out stays as it is',
    },
    async ({ caller, params, body }) => ({
      carpool: await updateCarpool(ctx, caller, params.id, body),
    }),
  );

  api.post(
    '/carpools/:id/invites',
    {
      access: 'member',
      limit: 'invite',
      body: carpoolInviteInput,
      about: '`invite`, for `POST /invites/accept`',
    },
    async ({ caller, params, body }) => ({
      invite: await inviteToCarpool(ctx, caller, params.id, body),
    }),
  );

  api.delete(
    '/carpools/:id/families/:familyId',
    { access: 'member', about: 'Leaves, or removes a family' },
    async ({ caller, params }) => {
      await removeFamily(ctx, caller, params.id, params.familyId);
      return {};
    },
  );

  api.put(
    '/carpools/:id/riders/:memberId',
    {
      access: 'member',
      body: riderInput,
      about: 'Adds a rider to all coming legs, and each new one. A child needs `shareName: true`',
    },
    async ({ caller, params, body }) => {
      await addStandingRider(ctx, caller, params.id, params.memberId, body);
      return {};
    },
  );

  api.delete(
    '/carpools/:id/riders/:memberId',
    { access: 'member', about: 'Takes a rider off all coming legs' },
    async ({ caller, params }) => {
      await removeStandingRider(ctx, caller, params.id, params.memberId);
      return {};
    },
  );

  api.post(
    '/carpools/:id/legs',
    { access: 'member', body: newLegInput, about: '`leg`' },
    async ({ caller, params, body }) => ({
      leg: await createLeg(ctx, caller, params.id, body),
    }),
  );
}
