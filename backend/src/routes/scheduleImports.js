import { MAX_SCHEDULE_BYTES } from '@family/common/limits';
import {
  followLinkInput,
  importInput,
  importOptionsInput,
  previewOptionsInput,
  scheduleUrlInput,
} from '@family/common/scheduleInputs';
import { createDownloads } from '../http/downloads.js';
import { jsonPieces } from '../services/base/jsonPieces.js';
import {
  describeLink,
  dropLink,
  followLink,
  previewLink,
} from '../services/schedules/followedLinks.js';
import { preparePreview, previewSchedule } from '../services/schedules/previews.js';
import { importSchedule } from '../services/schedules/scheduleImports.js';

// Repeats make a schedule's events larger than its file.
const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export default async function scheduleImportRoutes(api, { ctx }) {
  const sendJson = createDownloads(api);

  // A file is read from its bytes, whatever type its sender gives it.
  api.removeContentTypeParser('text/plain');
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  api.post(
    '/carpools/:id/imports/prepare',
    {
      access: 'member',
      about: 'Starts the reader while a file is being picked, so that its preview is quick',
    },
    async ({ caller, params }) => {
      await preparePreview(ctx, caller, params.id);
      return {};
    },
  );

  api.post(
    '/carpools/:id/imports/preview',
    {
      access: 'member',
      limit: 'import',
      takesFile: true,
      body: scheduleUrlInput,
      bodyLimit: MAX_SCHEDULE_BYTES,
      query: previewOptionsInput,
      about:
        '`source`, `events: [{ title, location, start, end }]`, `failed` and `skipped: [{ row, title, reason }]`, `changes: [{ eventId, kind, before, after }]`, `timeZone`, `needsLength`, `needsYear`, `year`, and `dayOrder: { order, assumed }` or null',
    },
    ({ caller, params, query, body }) => {
      const origin = Buffer.isBuffer(body) ? { bytes: body } : body;
      return previewSchedule(ctx, caller, params.id, origin, query);
    },
  );

  api.post(
    '/carpools/:id/imports',
    {
      access: 'member',
      limit: 'import',
      body: importInput,
      bodyLimit: MAX_IMPORT_BYTES,
      query: importOptionsInput,
      about:
        'Applies the ticked `events` and `changes`, and gives the new `legs` unless `legs=false`. A repeat changes nothing',
    },
    async ({ caller, params, query, body }, reply) => {
      const legs = await importSchedule(ctx, caller, params.id, body);
      return query.legs === false ? {} : sendJson(reply, { pieces: jsonPieces({ legs }) });
    },
  );

  api.get(
    '/carpools/:id/schedule-link',
    { access: 'member', about: '`link: { host, lastReadAt, failingSince }`, or null' },
    async ({ caller, params }) => ({ link: await describeLink(ctx, caller, params.id) }),
  );

  api.put(
    '/carpools/:id/schedule-link',
    {
      access: 'member',
      limit: 'import',
      body: followLinkInput,
      about: 'Follows a calendar link, and gives `link`',
    },
    async ({ caller, params, body }) => ({ link: await followLink(ctx, caller, params.id, body) }),
  );

  api.delete(
    '/carpools/:id/schedule-link',
    { access: 'member', about: 'Stops following the link, and erases it' },
    async ({ caller, params }) => {
      await dropLink(ctx, caller, params.id);
      return {};
    },
  );

  api.post(
    '/carpools/:id/schedule-link/preview',
    {
      access: 'member',
      limit: 'import',
      query: previewOptionsInput,
      about: 'The preview of the followed link',
    },
    ({ caller, params, query }) => previewLink(ctx, caller, params.id, query),
  );
}
