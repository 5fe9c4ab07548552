import { listEvents } from '../../models/events.js';
import { organizedCarpool } from '../carpools/carpoolAccess.js';
import { FileProblem } from './problems.js';

/** Reads a file's `bytes` or a `url`, and gives what `compareSchedule` makes of it. */
export async function compareWithCarpool(ctx, carpool, { bytes, url }, answers) {
  const file = bytes ?? (await ctx.calendarFetcher.fetch(url));
  const storedEvents = await listEvents(ctx.db, { carpoolId: carpool.id });
  const options = { ...answers, timeZone: carpool.timeZone, now: ctx.clock.now() };
  return ctx.scheduleReader.compare(file, storedEvents, options).catch((error) => {
    if (bytes || error.code !== 'SCHEDULE_UNREADABLE') throw error;
    throw new FileProblem(
      `That link is not a calendar that can be read. ${error.message}`,
      'URL_NOT_CALENDAR',
    );
  });
}

export async function preparePreview(ctx, caller, carpoolId) {
  await organizedCarpool(ctx, caller, carpoolId);
  await ctx.scheduleReader.warmUp();
}

/** A preview writes nothing. A link's has its `version`, for `followLink`. */
export async function previewSchedule(ctx, caller, carpoolId, origin, answers) {
  const carpool = await organizedCarpool(ctx, caller, carpoolId);
  const { preview, version } = await compareWithCarpool(ctx, carpool, origin, answers);
  return origin.url ? { ...preview, version } : preview;
}
