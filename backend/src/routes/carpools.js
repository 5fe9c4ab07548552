import { carpoolInput, legInput, riderInput } from '@family/common/carpoolInputs';
import { parse } from '../errors.js';
import { removeFamily } from '../services/carpoolFamilies.js';
import {
  createCarpool,
  describeCarpool,
  inviteToCarpool,
  listCarpools,
  updateCarpool,
} from '../services/carpools.js';
import { createLeg } from '../services/legs.js';
import { addStandingRider, removeStandingRider } from '../services/riders.js';

const asMember = { config: { access: 'member' } };

export default async function carpoolRoutes(api, { ctx }) {
  api.get('/carpools', asMember, async ({ caller }) => ({
    carpools: await listCarpools(ctx, caller),
  }));

  api.post('/carpools', { config: { access: 'guardian' } }, async ({ caller, body }) => ({
    carpool: await createCarpool(ctx, caller, parse(carpoolInput, body)),
  }));

  api.get('/carpools/:id', asMember, ({ caller, params }) =>
    describeCarpool(ctx, caller, params.id),
  );

  api.put('/carpools/:id', asMember, async ({ caller, params, body }) => ({
    carpool: await updateCarpool(ctx, caller, params.id, parse(carpoolInput, body)),
  }));

  api.post(
    '/carpools/:id/invites',
    { config: { access: 'member', limit: 'invite' } },
    async ({ caller, params }) => ({
      invite: await inviteToCarpool(ctx, caller, params.id),
    }),
  );

  api.delete('/carpools/:id/families/:familyId', asMember, async ({ caller, params }) => {
    await removeFamily(ctx, caller, params.id, params.familyId);
    return {};
  });

  api.put('/carpools/:id/riders/:memberId', asMember, async ({ caller, params, body }) => {
    await addStandingRider(ctx, caller, params.id, params.memberId, parse(riderInput, body));
    return {};
  });

  api.delete('/carpools/:id/riders/:memberId', asMember, async ({ caller, params }) => {
    await removeStandingRider(ctx, caller, params.id, params.memberId);
    return {};
  });

  api.post('/carpools/:id/legs', asMember, async ({ caller, params, body }) => ({
    leg: await createLeg(ctx, caller, params.id, parse(legInput, body)),
  }));
}
