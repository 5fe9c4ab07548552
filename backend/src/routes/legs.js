import { legInput } from '@family/common/carpoolInputs';
import { cancelLeg, editLeg } from '../services/carpools/legs.js';

export default async function legRoutes(api, { ctx }) {
  api.put(
    '/legs/:id',
    { access: 'member', body: legInput, about: '`leg`' },
    async ({ caller, params, body }) => ({
      leg: await editLeg(ctx, caller, params.id, body),
    }),
  );

  api.post(
    '/legs/:id/cancel',
    { access: 'member', about: '`leg`' },
    async ({ caller, params }) => ({ leg: await cancelLeg(ctx, caller, params.id) }),
  );
}
