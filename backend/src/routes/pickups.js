import { z } from 'zod';
import { idField } from '@family/common/inputs';
import { parse } from '../errors.js';
import { cancelPickup, describePickup, listPickups, startPickup } from '../services/pickups.js';

const pickupInput = z.object({ riderMemberId: idField, placeId: idField.nullish() });
const asMember = { config: { access: 'member' } };

export default async function pickupRoutes(api, { ctx }) {
  api.post('/pickups', asMember, async ({ caller, body }) => ({
    pickup: await startPickup(ctx, caller, parse(pickupInput, body)),
  }));

  api.get('/pickups', asMember, async ({ caller }) => ({
    pickups: await listPickups(ctx, caller),
  }));

  api.get('/pickups/:id', asMember, async ({ caller, params }) => ({
    pickup: await describePickup(ctx, caller, params.id),
  }));

  api.post('/pickups/:id/cancel', asMember, async ({ caller, params }) => ({
    pickup: await cancelPickup(ctx, caller, params.id),
  }));
}
