import { randomUUID } from 'node:crypto';
import { deleteErasure, listErasures } from '../../models/members.js';
import { deletePoints } from '../../models/points.js';
import { clearValue, findValue, setValue } from '../../models/serverValues.js';
import { deleteRowsOf, truncateLog, vacuum } from '../../models/upkeep.js';
import { createBatcher } from '../base/batcher.js';
import { letCheckInsThrough, UNFINISHED } from '../base/work.js';
import { renewBackup } from './backups.js';

const ROWS_PER_CHUNK = 1000;

/** Calls `deleteSome(limit)` until it deletes fewer, letting check-ins in between. Gives the total. */
export async function inChunks(deleteSome) {
  let total = 0;
  let deleted;
  do {
    deleted = await deleteSome(ROWS_PER_CHUNK);
    total += deleted;
    await letCheckInsThrough();
  } while (deleted === ROWS_PER_CHUNK);
  return total;
}

/**
 * Deletes one chunk of the rows that name `ids` in any `[table, column]` of `history`, since one
 * cascade over a long history would hold up every check-in. It gives `UNFINISHED` if more are left.
 */
export async function deleteHistory(ctx, history, ids) {
  let limit = ROWS_PER_CHUNK;
  for (const [table, column] of history) {
    limit -= await deleteRowsOf(ctx.db, table, column, { ids, limit });
    if (limit === 0) return UNFINISHED;
  }
}

/** Deletes one chunk of other history through `deleteSome(limit)`, which says how many went. */
export async function deleteChunk(deleteSome) {
  if ((await deleteSome(ROWS_PER_CHUNK)) === ROWS_PER_CHUNK) return UNFINISHED;
}

/** Records, with the deletion itself, that its copies on disk still have to go. */
export async function noteErasure(ctx) {
  await setValue(ctx.db, 'copiesToScrub', randomUUID());
}

/** Deletes erased members' points, then the copies in the WAL and the backup. Safe to repeat. */
export function finishErasures(ctx) {
  return ctx.cleanUp({ makeBackup: false });
}

/** Gives `cleanUp({ makeBackup })`. One runs at a time, and serves all who were waiting for it. */
export function createCleanUp(ctx) {
  async function serve(requests) {
    await cleanUp(ctx, { makeBackup: requests.some(({ makeBackup }) => makeBackup) });
    return [];
  }
  return createBatcher(serve, { maxWeight: Infinity, weightOf: () => 1 });
}

async function cleanUp(ctx, { makeBackup }) {
  const note = await findValue(ctx.db, 'copiesToScrub');
  if (!note) return makeBackup && renewBackup(ctx, { evenIfNone: true });
  for (const memberId of await listErasures(ctx.db)) {
    await inChunks((limit) =>
      deletePoints(ctx.db, [memberId], { before: Number.MAX_SAFE_INTEGER, limit }),
    );
    await deleteErasure(ctx.db, memberId);
  }
  await setValue(ctx.db, 'pagesToVacuum', note);
  const truncated = await truncateLog(ctx.db);
  await renewBackup(ctx, { evenIfNone: makeBackup });
  if (truncated) await clearValue(ctx.db, 'copiesToScrub', note);
}

/** `secure_delete` can leave stray copies in rebalanced pages, which only a VACUUM removes. */
export async function vacuumAfterErasures(ctx) {
  const note = await findValue(ctx.db, 'pagesToVacuum');
  if (!note) return;
  await vacuum(ctx.db);
  if (await truncateLog(ctx.db)) await clearValue(ctx.db, 'pagesToVacuum', note);
}
