import { tellCarpoolChanged, withCarpoolLocked } from '../carpools/carpoolAccess.js';
import { inChunks } from '../upkeep/erasure.js';

/**
 * A guardian's change to more seats than one transaction may write while check-ins wait.
 * `changeSome(ctx, carpool, limit)` makes every check, changes up to `limit` seats that no driver
 * needs to hear of, and says how many. `finish(ctx, carpool)` does the rest, with the alerts, in
 * the transaction of the last chunk. A season of ordinary size is one chunk.
 */
export async function changeSeatsInChunks(ctx, caller, carpoolId, { changeSome, finish }) {
  await inChunks((limit) =>
    withCarpoolLocked(ctx, caller, carpoolId, async (ctx, carpool) => {
      const count = await changeSome(ctx, carpool, limit);
      if (count < limit) {
        await finish(ctx, carpool);
        await tellCarpoolChanged(ctx, carpoolId);
      }
      return count;
    }),
  );
}
