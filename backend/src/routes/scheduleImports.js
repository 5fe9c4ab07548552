import { MAX_SCHEDULE_BYTES } from '@family/common/limits';
import { importInput, previewOptionsInput, scheduleUrlInput } from '@family/common/scheduleInputs';
import {
  importSchedule,
  preparePreview,
  previewSchedule,
} from '../services/schedules/scheduleImports.js';

// Repeats make a schedule's events larger than its file.
const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export default async function scheduleImportRoutes(api, { ctx }) {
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
        '`source`, `events: [{ title, location, start, end }]`, `failed` and `skipped: [{ row, title, reason }]`, `timeZone`, `needsLength`, and `dayOrder: { order, assumed }` or null',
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
      about: 'The new `legs`. Events already in the carpool are left out, so a repeat gives none',
    },
    async ({ caller, params, body }) => ({
      legs: await importSchedule(ctx, caller, params.id, body),
    }),
  );
}
