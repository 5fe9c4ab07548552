import { z } from 'zod';
import { childProfileInput, deviceLinkInput, newChildInput } from '@family/common/childInputs';
import { timeField, timeZoneField } from '@family/common/inputs';
import { HOUR } from '@family/common/time';
import { createDownloads } from '../http/downloads.js';
import { reviewChildData, summarizeChildData } from '../services/children/childData.js';
import { describeChildDay } from '../services/children/childDay.js';
import { exportChildData } from '../services/children/childExport.js';
import { addChild, editChild } from '../services/children/children.js';
import { createLinkCode, describeLink, linkDevice } from '../services/children/deviceLinks.js';

// A day on which the clocks go back is longer than 24 hours.
const LONGEST_DAY_HOURS = 26;
const spanInput = z.object({ from: timeField, until: timeField });
const dayInput = spanInput.refine(
  ({ from, until }) => until > from && until - from <= LONGEST_DAY_HOURS * HOUR,
  {
    error: `Ask for a day that ends after it starts, and lasts ${LONGEST_DAY_HOURS} hours at most.`,
    path: ['until'],
  },
);

export default async function childRoutes(api, { ctx }) {
  const sendJson = createDownloads(api);

  api.post(
    '/members',
    {
      access: 'guardian',
      body: newChildInput,
      about:
        '`member`, a child. The app makes the `id`, so a resend makes no twin, and its name and year hold. 400 `TOO_OLD`',
    },
    async ({ caller, body }) => ({ member: await addChild(ctx, caller, body) }),
  );

  api.put(
    '/members/:id',
    {
      access: 'member',
      body: childProfileInput.partial(),
      about:
        '`member`, a child. What is left out stays as it is. 400 `TOO_OLD` for a changed year that is no child’s',
    },
    async ({ caller, params, body }) => ({
      member: await editChild(ctx, caller, params.id, body),
    }),
  );

  api.post(
    '/members/:id/link-codes',
    {
      access: 'member',
      limit: 'code',
      about: '`id`, `code`, `url`, `expiresAt`. 409 `CONSENT_REQUIRED`',
    },
    ({ caller, params }) => createLinkCode(ctx, caller, params.id),
  );

  api.get(
    '/members/:id/link',
    {
      access: 'member',
      about:
        "A child's `consentStatus`, `deviceId`, and newest `code: { id, createdByMemberId, usable }` or null",
    },
    ({ caller, params }) => describeLink(ctx, caller, params.id),
  );

  api.post(
    '/devices/link',
    {
      access: 'public',
      limit: 'code',
      body: deviceLinkInput,
      about:
        '`deviceToken`, `member`. The same `requestId` gets them again until the device makes a call or the code expires. 404 `CODE_UNKNOWN`; 410 `CODE_USED`, `CODE_REVOKED` or `CODE_EXPIRED`',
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
      query: spanInput,
      about: "A child's `events`, first 500 `points`, and `more`",
    },
    async ({ caller, params, query }, reply) =>
      sendJson(reply, { pieces: await reviewChildData(ctx, caller, params.id, query) }),
  );

  api.get(
    '/members/:id/day',
    {
      access: 'member',
      query: dayInput,
      about:
        "A child's day: `entries` (stays, trips and gaps), `paths` for a map, and the count of `points`",
    },
    ({ caller, params, query }) => describeChildDay(ctx, caller, params.id, query),
  );

  api.get(
    '/members/:id/export',
    {
      access: 'member',
      limit: 'export',
      about:
        "A child's `profile`, `points`, `events`, `places`, `consent`, `devices`, `pickups`, `rides`, `stops`, `tracking`, `viewers`, `hiddenSpans` and `alerts`",
    },
    async ({ caller, params }, reply) =>
      sendJson(reply, await exportChildData(ctx, caller, params.id)),
  );
}
