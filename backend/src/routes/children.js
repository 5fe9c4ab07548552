import { Readable } from 'node:stream';
import { z } from 'zod';
import { childProfileInput, deviceLinkInput, newChildInput } from '@family/common/childInputs';
import { timeField, timeZoneField } from '@family/common/inputs';
import {
  exportChildData,
  reviewChildData,
  summarizeChildData,
} from '../services/children/childData.js';
import { addChild, editChild } from '../services/children/children.js';
import { createLinkCode, linkDevice } from '../services/children/deviceLinks.js';

export default async function childRoutes(api, { ctx }) {
  api.post(
    '/members',
    {
      access: 'guardian',
      body: newChildInput,
      about: '`member`, a child. The app makes the `id`, so a resend makes no twin. 400 `TOO_OLD`',
    },
    async ({ caller, body }) => ({ member: await addChild(ctx, caller, body) }),
  );

  api.put(
    '/members/:id',
    { access: 'member', body: childProfileInput, about: '`member`, a child' },
    async ({ caller, params, body }) => ({
      member: await editChild(ctx, caller, params.id, body),
    }),
  );

  api.post(
    '/members/:id/link-codes',
    {
      access: 'member',
      limit: 'code',
      about: '`code`, `url`, `expiresAt`. 409 `CONSENT_REQUIRED`',
    },
    ({ caller, params }) => createLinkCode(ctx, caller, params.id),
  );

  api.post(
    '/devices/link',
    {
      access: 'public',
      limit: 'code',
      body: deviceLinkInput,
      about:
        '`deviceToken`, `member`. 404 `CODE_UNKNOWN`; 410 `CODE_USED`, `CODE_REVOKED` or `CODE_EXPIRED`',
    },
    ({ body }) => linkDevice(ctx, body),
  );

  api.get(
    '/members/:id/data',
    {
      access: 'member',
      query: z.object({ timeZone: timeZoneField.default('UTC') }),
      about: "A child's `counts`, and `days: [{ from, until, points, events }]`",
    },
    ({ caller, params, query }) => summarizeChildData(ctx, caller, params.id, query.timeZone),
  );

  api.get(
    '/members/:id/history',
    {
      access: 'member',
      query: z.object({ from: timeField, until: timeField }),
      about: "A child's `events`, first 500 `points`, and `more`",
    },
    ({ caller, params, query }) => reviewChildData(ctx, caller, params.id, query),
  );

  api.get(
    '/members/:id/export',
    {
      access: 'member',
      limit: 'export',
      about:
        "A child's `profile`, `points`, `events`, `places`, `consent`, `devices`, `pickups`, `rides`, `viewers` and `alerts`",
    },
    async ({ caller, params }, reply) => {
      const pieces = await exportChildData(ctx, caller, params.id);
      reply
        .type('application/json')
        .header('content-disposition', 'attachment; filename="child-data.json"');
      return Readable.from(pieces, { objectMode: false });
    },
  );
}
