import { claimInput, legInput, riderInput } from '@family/common/carpoolInputs';
import { parse } from '../errors.js';
import { legEta } from '../services/legProgress.js';
import { cancelLeg, claimLeg, editLeg, finishLeg, releaseLeg } from '../services/legs.js';
import { addLegRider, removeLegRider } from '../services/riders.js';

const asMember = { config: { access: 'member' } };

export default async function legRoutes(api, { ctx }) {
  api.put('/legs/:id', asMember, async ({ caller, params, body }) => ({
    leg: await editLeg(ctx, caller, params.id, parse(legInput, body)),
  }));

  api.post('/legs/:id/claim', asMember, async ({ caller, params, body }) => ({
    leg: await claimLeg(ctx, caller, params.id, parse(claimInput, body)),
  }));

  for (const [action, change] of Object.entries({
    release: releaseLeg,
    done: finishLeg,
    cancel: cancelLeg,
  })) {
    api.post(`/legs/:id/${action}`, asMember, async ({ caller, params }) => ({
      leg: await change(ctx, caller, params.id),
    }));
  }

  api.put('/legs/:id/riders/:memberId', asMember, async ({ caller, params, body }) => ({
    leg: await addLegRider(ctx, caller, params.id, params.memberId, parse(riderInput, body)),
  }));

  api.delete('/legs/:id/riders/:memberId', asMember, async ({ caller, params }) => ({
    leg: await removeLegRider(ctx, caller, params.id, params.memberId),
  }));

  api.get('/legs/:id/eta', asMember, async ({ caller, params }) => ({
    eta: await legEta(ctx, caller, params.id),
  }));
}
