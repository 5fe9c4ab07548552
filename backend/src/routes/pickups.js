import { z } from 'zod';
import { idField } from '@family/common/inputs';
import {
  cancelPickup,
  describePickup,
  listPickups,
  startPickup,
} from '../services/pickups/pickups.js';

const pickupInput = z.object({ riderMemberId: idField, placeId: idField.nullish() });

export default async function pickupRoutes(api, { ctx }) {
  api.post(
    '/pickups',
    {
      access: 'member',
      body: pickupInput,
      about: '`pickup`: the active one, if this driver has one for this rider. 403 `PLACE_NEEDED`',
    },
    async ({ caller, body }) => ({
      pickup: await startPickup(ctx, caller, body),
    }),
  );

  api.get(
    '/pickups',
    {
      access: 'member',
      about: "`pickups`: the caller's active ones, and those that ended in the last 10 minutes",
    },
    async ({ caller }) => ({
      pickups: await listPickups(ctx, caller),
    }),
  );

  api.get(
    '/pickups/:id',
    { access: 'member', about: '`pickup`, for its driver and rider only' },
    async ({ caller, params }) => ({
      pickup: await describePickup(ctx, caller, params.id),
    }),
  );

  api.post(
    '/pickups/:id/cancel',
    { access: 'member', about: '`pickup`' },
    async ({ caller, params }) => ({
      pickup: await cancelPickup(ctx, caller, params.id),
    }),
  );
}
