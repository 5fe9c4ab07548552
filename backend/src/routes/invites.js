import { codeInput, inviteInput } from '@family/common/familyInputs';
import { inviteToFamily, listOpenInvites, revokeInvite } from '../services/family/invites.js';
import { acceptInvite, previewInvite } from '../services/family/joining.js';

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
      knowsCaller: true,
      limit: 'code',
      body: codeInput,
      about: '`invite: { kind, role, familyName, carpoolName, admitsSignUp, joined }`',
    },
    async ({ caller, body }) => ({ invite: await previewInvite(ctx, caller, body.code) }),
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
