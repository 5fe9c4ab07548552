import { z } from 'zod';
import { idField } from '@family/common/inputs';
import { parse } from '../errors.js';
import { deleteDeliveries } from '../models/alerts.js';
import { readInbox } from '../services/alerts.js';

const pageInput = z.object({
  limit: z.coerce.number().int().min(1).max(100_000).optional(),
});
const ackInput = z.object({ ids: z.array(idField) });
const asMember = { config: { access: 'member' } };

export default async function alertRoutes(api, { ctx }) {
  api.get('/alerts', asMember, async ({ caller, query }) => ({
    alerts: await readInbox(ctx, caller.memberId, parse(pageInput, query).limit),
  }));

  api.post('/alerts/ack', asMember, async ({ caller, body }) => {
    await deleteDeliveries(ctx.db, caller.deviceId, parse(ackInput, body).ids);
    return {};
  });
}
