import { Readable } from 'node:stream';
import { z } from 'zod';
import { childProfileInput, deviceLinkInput, newChildInput } from '@family/common/childInputs';
import { timeField, timeZoneField } from '@family/common/inputs';
import { parse } from '../errors.js';
import { exportChildData, reviewChildData, summarizeChildData } from '../services/childData.js';
import { addChild, editChild } from '../services/children.js';
import { createLinkCode, linkDevice } from '../services/deviceLinks.js';

const summaryInput = z.object({ timeZone: timeZoneField.default('UTC') });
const reviewInput = z.object({ from: timeField, until: timeField });
const asMember = (limit) => ({ config: { access: 'member', limit } });

export default async function childRoutes(api, { ctx }) {
  api.post('/members', { config: { access: 'guardian' } }, async ({ caller, body }) => ({
    member: await addChild(ctx, caller, parse(newChildInput, body)),
  }));

  api.put('/members/:id', asMember(), async ({ caller, params, body }) => ({
    member: await editChild(ctx, caller, params.id, parse(childProfileInput, body)),
  }));

  api.post('/members/:id/link-codes', asMember('code'), ({ caller, params }) =>
    createLinkCode(ctx, caller, params.id),
  );

  api.post('/devices/link', { config: { access: 'public', limit: 'code' } }, ({ body }) =>
    linkDevice(ctx, parse(deviceLinkInput, body)),
  );

  api.get('/members/:id/data', asMember(), ({ caller, params, query }) =>
    summarizeChildData(ctx, caller, params.id, parse(summaryInput, query).timeZone),
  );

  api.get('/members/:id/history', asMember(), ({ caller, params, query }) =>
    reviewChildData(ctx, caller, params.id, parse(reviewInput, query)),
  );

  api.get('/members/:id/export', asMember('export'), async ({ caller, params }, reply) => {
    const pieces = await exportChildData(ctx, caller, params.id);
    reply
      .type('application/json')
      .header('content-disposition', 'attachment; filename="child-data.json"');
    return Readable.from(pieces, { objectMode: false });
  });
}
