import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { refreshBackup } from '../../models/backup.js';
import { deleteErasure, listErasures } from '../../models/members.js';
import { deletePoints } from '../../models/points.js';
import { clearValue, findValue, setValue } from '../../models/serverValues.js';
import { truncateLog, vacuum } from '../../models/upkeep.js';

const ROWS_PER_CHUNK = 1000;

/** Calls `deleteChunk(limit)` until it deletes fewer, letting check-ins in between. Gives the total. */
export async function inChunks(deleteChunk) {
  let total = 0;
  let deleted;
  do {
    deleted = await deleteChunk(ROWS_PER_CHUNK);
    total += deleted;
    // A check-in takes several turns of the event loop, and should wait for one chunk only.
    await sleep(1);
  } while (deleted === ROWS_PER_CHUNK);
  return total;
}

/** Replaces SQLite's backup, if there is one, so that what was deleted does not live on in it. */
export async function scrubBackup(ctx) {
  if (!ctx.settings.databaseUrl) await refreshBackup(ctx.settings.dataDir);
}

/** Records, with the deletion itself, that its copies on disk still have to go. */
export async function noteErasure(ctx) {
  await setValue(ctx.db, 'copiesToScrub', randomUUID());
}

/** Deletes erased members' points, then the copies in the WAL and the backup. Safe to repeat. */
export async function finishErasures(ctx) {
  const note = await findValue(ctx.db, 'copiesToScrub');
  if (!note) return;
  for (const memberId of await listErasures(ctx.db)) {
    await inChunks((limit) =>
      deletePoints(ctx.db, [memberId], { before: Number.MAX_SAFE_INTEGER, limit }),
    );
    await deleteErasure(ctx.db, memberId);
  }
  await setValue(ctx.db, 'pagesToVacuum', note);
  const truncated = await truncateLog(ctx.db);
  await scrubBackup(ctx);
  if (truncated) await clearValue(ctx.db, 'copiesToScrub', note);
}

/** `secure_delete` can leave stray copies in rebalanced pages, which only a VACUUM removes. */
export async function vacuumAfterErasures(ctx) {
  const note = await findValue(ctx.db, 'pagesToVacuum');
  if (!note) return;
  await vacuum(ctx.db);
  if (await truncateLog(ctx.db)) await clearValue(ctx.db, 'pagesToVacuum', note);
}
