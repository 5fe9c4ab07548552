import { z } from 'zod';
import { idField } from '@family/common/inputs';
import { deleteDeliveries } from '../models/alerts.js';
import { readInbox } from '../services/alerts/alerts.js';

export default async function alertRoutes(api, { ctx }) {
  api.get(
    '/alerts',
    {
      access: 'member',
      query: z.object({ limit: z.coerce.number().int().min(1).max(100_000).optional() }),
      about: '`alerts: [{ id, title, body, data: { type }, at, quiet }]`, newest first',
    },
    async ({ caller, query }) => ({ alerts: await readInbox(ctx, caller.memberId, query.limit) }),
  );

  api.post(
    '/alerts/ack',
    {
      access: 'member',
      body: z.object({ ids: z.array(idField) }),
      about: 'Stops sending these alerts to this device',
    },
    async ({ caller, body }) => {
      await deleteDeliveries(ctx.db, caller.deviceId, body.ids);
      return {};
    },
  );
}
