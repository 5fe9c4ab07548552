import { MAX_SCHEDULE_BYTES } from '@family/common/limits';
import { importInput, previewOptionsInput, scheduleUrlInput } from '@family/common/scheduleInputs';
import { createCalendarFetcher } from '../adapters/calendarFetcher.js';
import { parse } from '../errors.js';
import { importSchedule, previewSchedule } from '../services/scheduleImports.js';
import { createReaderPool } from '../services/schedules/readerPool.js';

const config = { access: 'member', limit: 'import' };
// Repeats make a schedule's events larger than its file.
const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export default async function scheduleImportRoutes(api, { ctx }) {
  ctx.calendarFetcher ??= createCalendarFetcher();
  ctx.scheduleReader = createReaderPool();
  api.addHook('onClose', ctx.scheduleReader.close);

  // A file is read from its bytes, whatever type its sender gives it.
  api.removeContentTypeParser('text/plain');
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  api.post(
    '/carpools/:id/imports/preview',
    { config, bodyLimit: MAX_SCHEDULE_BYTES },
    ({ caller, params, query, body }) => {
      const origin = Buffer.isBuffer(body) ? { bytes: body } : parse(scheduleUrlInput, body);
      return previewSchedule(ctx, caller, params.id, origin, parse(previewOptionsInput, query));
    },
  );

  api.post(
    '/carpools/:id/imports',
    { config, bodyLimit: MAX_IMPORT_BYTES },
    async ({ caller, params, body }) => ({
      legs: await importSchedule(ctx, caller, params.id, parse(importInput, body)),
    }),
  );
}
