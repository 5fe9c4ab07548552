import { z } from 'zod';
import { flagField } from '@family/common/inputs';
import { parse } from '../errors.js';
import { assertAccount } from '../services/callers.js';
import { removeMember } from '../services/departures.js';
import { shareFromDevice } from '../services/devices.js';
import { describeMembers } from '../services/members.js';
import { recentPlaceEvents } from '../services/placeEvents.js';
import { setPaused } from '../services/sharingControls.js';

const pauseInput = z.object({ paused: flagField });
const removalInput = z.object({ confirmName: z.string("Type the child's name.").optional() });
const asMember = { config: { access: 'member' } };

export default async function memberRoutes(api, { ctx }) {
  api.get('/members', asMember, async ({ caller }) => ({
    members: await describeMembers(ctx, caller),
  }));

  api.get('/members/:id/place-events', asMember, async ({ caller, params }) => ({
    events: await recentPlaceEvents(ctx, caller, params.id),
  }));

  api.put('/members/:id/pause', asMember, async ({ caller, params, body }) => {
    await setPaused(ctx, caller, params.id, parse(pauseInput, body).paused);
    return {};
  });

  api.delete('/members/:id', asMember, async ({ caller, params, body }) => {
    await removeMember(ctx, caller, params.id, parse(removalInput, body));
    return {};
  });

  api.post('/devices/current/share', asMember, async ({ caller }) => {
    assertAccount(caller);
    await shareFromDevice(ctx, caller);
    return {};
  });
}
