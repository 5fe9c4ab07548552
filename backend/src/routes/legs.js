import { claimInput, legInput, riderInput } from '@family/common/carpoolInputs';
import { legEta } from '../services/carpools/legProgress.js';
import { cancelLeg, claimLeg, editLeg, finishLeg, releaseLeg } from '../services/carpools/legs.js';
import { addLegRider, removeLegRider } from '../services/carpools/riders.js';

export default async function legRoutes(api, { ctx }) {
  api.put(
    '/legs/:id',
    { access: 'member', body: legInput, about: '`leg`' },
    async ({ caller, params, body }) => ({
      leg: await editLeg(ctx, caller, params.id, body),
    }),
  );

  api.post(
    '/legs/:id/claim',
    {
      access: 'member',
      body: claimInput,
      about:
        '`leg`. Send the times that the driver saw. 409 `LEG_TAKEN`, `LEG_MOVED`, `LEG_OVER` or `LEG_CANCELLED`',
    },
    async ({ caller, params, body }) => ({
      leg: await claimLeg(ctx, caller, params.id, body),
    }),
  );

  for (const [action, change] of Object.entries({
    release: releaseLeg,
    done: finishLeg,
    cancel: cancelLeg,
  })) {
    api.post(
      `/legs/:id/${action}`,
      { access: 'member', about: '`leg`' },
      async ({ caller, params }) => ({
        leg: await change(ctx, caller, params.id),
      }),
    );
  }

  api.put(
    '/legs/:id/riders/:memberId',
    { access: 'member', body: riderInput, about: '`leg`. A child needs `shareName: true`' },
    async ({ caller, params, body }) => ({
      leg: await addLegRider(ctx, caller, params.id, params.memberId, body),
    }),
  );

  api.delete(
    '/legs/:id/riders/:memberId',
    { access: 'member', about: '`leg`' },
    async ({ caller, params }) => ({
      leg: await removeLegRider(ctx, caller, params.id, params.memberId),
    }),
  );

  api.get(
    '/legs/:id/eta',
    { access: 'member', about: '`eta: { etaSec, approximate, target }`, or null' },
    async ({ caller, params }) => ({
      eta: await legEta(ctx, caller, params.id),
    }),
  );
}
