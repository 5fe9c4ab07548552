import { codeInput, inviteInput } from '@family/common/familyInputs';
import {
  acceptInvite,
  inviteToFamily,
  listOpenInvites,
  previewInvite,
  revokeInvite,
} from '../services/family/invites.js';

export default async function inviteRoutes(api, { ctx }) {
  api.post(
    '/invites',
    {
      access: 'guardian',
      limit: 'invite',
      body: inviteInput,
      about: '`invite: { id, code, url, expiresAt }`',
    },
    async ({ caller, body }) => ({ invite: await inviteToFamily(ctx, caller, body) }),
  );

  api.get('/invites', { access: 'guardian', about: 'The open `invites`' }, async ({ caller }) => ({
    invites: await listOpenInvites(ctx, caller),
  }));

  api.delete(
    '/invites/:id',
    { access: 'member', about: 'Revokes it' },
    async ({ caller, params }) => {
      await revokeInvite(ctx, caller, params.id);
      return {};
    },
  );

  api.post(
    '/invites/preview',
    {
      access: 'public',
      limit: 'code',
      body: codeInput,
      about: '`invite: { role, familyName, carpoolName }`',
    },
    async ({ body }) => ({ invite: await previewInvite(ctx, body.code) }),
  );

  api.post(
    '/invites/accept',
    {
      access: 'account',
      limit: 'code',
      body: codeInput,
      about:
        '`member`, or `carpool`. Refusals: `CODE_UNKNOWN`, `CODE_USED`, `CODE_REVOKED`, `CODE_EXPIRED`',
    },
    ({ caller, body }) => acceptInvite(ctx, caller, body.code),
  );
}
