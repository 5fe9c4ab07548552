import { z } from 'zod';
import { idField } from '@family/common/inputs';
import { MAX_ALERTS_PER_PAGE } from '@family/common/limits';
import { acknowledgeAlerts, readInboxPage } from '../services/alerts/alerts.js';

const LIMIT_MESSAGE = 'Ask for a whole number of alerts, 1 or more.';
const CURSOR_MESSAGE = 'Use the marker that came with the page before this one.';

const writeCursor = ({ at, serial, id }) => [at, serial, id].join('_');

function readCursor(cursor) {
  const [at, serial, id] = cursor.split('_');
  return { at: Number(at), serial: Number(serial), id };
}

const pageInput = z.object({
  limit: z.coerce
    .number(LIMIT_MESSAGE)
    .int(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(100_000, 'Ask for fewer alerts.')
    .default(MAX_ALERTS_PER_PAGE),
  before: z
    .string(CURSOR_MESSAGE)
    .regex(/^\d{1,15}_\d{1,15}_[\da-f-]{36}$/, CURSOR_MESSAGE)
    .optional(),
});

export default async function alertRoutes(api, { ctx }) {
  api.get(
    '/alerts',
    {
      access: 'member',
      query: pageInput,
      about: `Up to ${MAX_ALERTS_PER_PAGE} \`alerts: [{ id, title, body, data: { type }, at, quiet }]\`, newest first. Send \`next\` as \`before\` until it is null`,
    },
    async ({ caller, query }) => {
      const { alerts, next } = await readInboxPage(ctx, caller.memberId, {
        before: query.before && readCursor(query.before),
        limit: Math.min(query.limit, MAX_ALERTS_PER_PAGE),
      });
      return { alerts, next: next && writeCursor(next) };
    },
  );

  api.post(
    '/alerts/ack',
    {
      access: 'member',
      body: z.object({ ids: z.array(idField) }),
      about: 'Stops sending these alerts to this device',
    },
    async ({ caller, body }) => {
      await acknowledgeAlerts(ctx, caller, body.ids);
      return {};
    },
  );
}
