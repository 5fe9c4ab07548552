import { codeInput, inviteInput } from '@family/common/inputs';
import { parse } from '../errors.js';
import {
  acceptInvite,
  inviteToFamily,
  listOpenInvites,
  previewInvite,
  revokeInvite,
} from '../services/invites.js';

export default async function inviteRoutes(api, { ctx }) {
  api.post(
    '/invites',
    { config: { access: 'guardian', limit: 'invite' } },
    async ({ caller, body }) => ({
      invite: await inviteToFamily(ctx, caller, parse(inviteInput, body)),
    }),
  );

  api.get('/invites', { config: { access: 'guardian' } }, async ({ caller }) => ({
    invites: await listOpenInvites(ctx, caller),
  }));

  api.delete('/invites/:id', { config: { access: 'member' } }, async ({ caller, params }) => {
    await revokeInvite(ctx, caller, params.id);
    return {};
  });

  api.post(
    '/invites/preview',
    { config: { access: 'public', limit: 'code' } },
    async ({ body }) => ({
      invite: await previewInvite(ctx, parse(codeInput, body).code),
    }),
  );

  api.post(
    '/invites/accept',
    { config: { access: 'account', limit: 'code' } },
    ({ caller, body }) => acceptInvite(ctx, caller, parse(codeInput, body).code),
  );
}
