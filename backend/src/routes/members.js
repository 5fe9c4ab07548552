import { z } from 'zod';
import { flagField } from '@family/common/inputs';
import { assertAccount } from '../services/base/callers.js';
import { removeMember } from '../services/family/leaving.js';
import { shareFromDevice } from '../services/accounts/devices.js';
import { describeMembers } from '../services/family/members.js';
import { recentPlaceEvents } from '../services/places/placeEvents.js';
import { setPaused } from '../services/visibility/sharingControls.js';

const pauseInput = z.object({ paused: flagField });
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

  api.get(
    '/members/:id/place-events',
    { access: 'member', about: "The last 7 days' `events`, oldest first. 403 without `places`" },
    async ({ caller, params }) => ({
      events: await recentPlaceEvents(ctx, caller, params.id),
    }),
  );

  api.put(
    '/members/:id/pause',
    { access: 'member', body: pauseInput, about: 'Pauses or resumes sharing' },
    async ({ caller, params, body }) => {
      await setPaused(ctx, caller, params.id, body.paused);
      return {};
    },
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
