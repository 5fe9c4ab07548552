import { RETENTION_MS } from '@family/common/limits';
import { HOUR } from '@family/common/time';
import { clearMarksBefore } from '../../models/marks.js';
import { deletePoints } from '../../models/points.js';
import { keepFirstValue, swapValue } from '../../models/serverValues.js';
import { deleteOldRows, forgetLastPositions, listMemberIdsAfter } from '../../models/upkeep.js';
import { inChunks, vacuumAfterErasures } from './erasure.js';

const MEMBERS_PER_CHUNK = 50;
const DATED_TABLES = {
  placeEvents: 'at',
  pickups: 'startedAt',
  alerts: 'at',
  invites: 'expiresAt',
  firstFamilyInvites: 'expiresAt',
  hiddenSpans: 'endAt',
  cardChecks: 'startedAt',
  deviceLinkCodes: 'expiresAt',
};

/** The nightly job. Of several servers that start it within the hour, one does the work. */
export async function runNightly(ctx) {
  const now = ctx.clock.now();
  const lastRun = await keepFirstValue(ctx.db, 'nightlyAt', '0');
  if (now - Number(lastRun) < HOUR) return;
  if (!(await swapValue(ctx.db, 'nightlyAt', lastRun, String(now)))) return;
  await purgeOldData(ctx);
  await ctx.cleanUp({ makeBackup: true });
  await vacuumAfterErasures(ctx);
  ctx.log.info('Nightly job done');
}

/** Deletes what is past its 90 days. */
export async function purgeOldData(ctx) {
  const before = ctx.clock.now() - RETENTION_MS;
  let memberIds = await listMemberIdsAfter(ctx.db, '', MEMBERS_PER_CHUNK);
  while (memberIds.length > 0) {
    await inChunks((limit) => deletePoints(ctx.db, memberIds, { before, limit }));
    await forgetLastPositions(ctx.db, memberIds, before);
    memberIds = await listMemberIdsAfter(ctx.db, memberIds.at(-1), MEMBERS_PER_CHUNK);
  }
  await clearMarksBefore(ctx.db, before);
  for (const [table, column] of Object.entries(DATED_TABLES)) {
    await inChunks((limit) => deleteOldRows(ctx.db, table, column, { before, limit }));
  }
}
