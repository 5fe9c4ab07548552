import { z } from 'zod';
import { assertAccount } from '../services/base/callers.js';
import { removeMember } from '../services/family/leaving.js';
import { shareFromDevice } from '../services/accounts/devices.js';
import { describeMembers } from '../services/family/members.js';

const removalInput = z.object({ confirmName: z.string("Type the child's name.").optional() });

export default async function memberRoutes(api, { ctx }) {
  api.get(
    '/members',
    {
      access: 'member',
      about: '`members`, each with `canSee`, and `location`, `tracking` and `currentPlace` or null',
    },
    async ({ caller }) => ({
      members: await describeMembers(ctx, caller),
    }),
  );

  api.delete(
    '/members/:id',
    {
      access: 'member',
      body: removalInput,
      about: 'Leaves, removes or deletes. A child needs `confirmName`, or 400 `NAME_MISMATCH`',
    },
    async ({ caller, params, body }) => {
      await removeMember(ctx, caller, params.id, body);
      return {};
    },
  );

  api.post(
    '/devices/current/share',
    { access: 'member', about: 'Makes this the sharing device' },
    async ({ caller }) => {
      assertAccount(caller);
      await shareFromDevice(ctx, caller);
      return {};
    },
  );
}
