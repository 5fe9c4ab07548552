import { z } from 'zod';
import { idField } from '@family/common/inputs';
import { toIso } from '@family/common/time';
import {
  cancelPickup,
  changeTarget,
  describePickup,
  listPickups,
  startPickup,
} from '../services/pickups/pickups.js';

const pickupInput = z.object({
  id: idField.optional(),
  riderMemberId: idField,
  placeId: idField.nullish(),
});
const targetInput = z.object({ placeId: idField.nullable() });

export default async function pickupRoutes(api, { ctx }) {
  api.post(
    '/pickups',
    {
      access: 'member',
      limit: 'pickupStart',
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
      about:
        "`pickups`: the caller's active ones, then those that ended in the last 10 minutes; and `serverTime`",
    },
    async ({ caller }) => ({
      pickups: await listPickups(ctx, caller),
      serverTime: toIso(ctx.clock.now()),
    }),
  );

  api.get(
    '/pickups/:id',
    { access: 'member', about: '`pickup`, for its driver and rider only' },
    async ({ caller, params }) => ({
      pickup: await describePickup(ctx, caller, params.id),
    }),
  );

  api.put(
    '/pickups/:id/target',
    {
      access: 'member',
      body: targetInput,
      about:
        "`pickup`, for its driver. A null `placeId` takes the rider's last position, however old. 403 `PLACE_NEEDED`, 409 `PICKUP_ENDED`",
    },
    async ({ caller, params, body }) => ({
      pickup: await changeTarget(ctx, caller, params.id, body),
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
