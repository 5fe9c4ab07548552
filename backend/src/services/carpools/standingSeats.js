import { lockCarpool } from '../../models/carpools.js';
import { listCarpoolsAwaitingRiders, takeLegsAwaitingRiders } from '../../models/legs.js';
import { insertLegRiders, listStandingRiders } from '../../models/riders.js';
import { SEATS_AT_ONCE } from '../../models/seats.js';
import { afterCommit, letCheckInsThrough, transact } from '../base/work.js';
import { tellCarpoolChanged } from './carpoolAccess.js';

// A season's legs times its standing riders can be more rows than one transaction may write while
// check-ins wait. So a leg is stored with a mark, and gets its riders in a short transaction.

/** Seats the standing riders on the soonest marked legs, and says whether more may be left. */
function seatSome(ctx, carpoolId) {
  return transact(ctx, async (ctx) => {
    await lockCarpool(ctx.db, carpoolId);
    const riders = await listStandingRiders(ctx.db, carpoolId);
    const limit = Math.ceil(SEATS_AT_ONCE / (riders.length + 1));
    const legIds = await takeLegsAwaitingRiders(ctx.db, carpoolId, limit);
    await insertLegRiders(
      ctx.db,
      legIds.flatMap((legId) => riders.map(({ riderMemberId }) => ({ legId, riderMemberId }))),
    );
    return legIds.length === limit;
  });
}

async function seatTheRest(ctx, carpoolId) {
  do await letCheckInsThrough();
  while (await seatSome(ctx, carpoolId));
}

/** Call it in the transaction that marked the legs. All are seated before its caller is answered. */
export async function seatStandingRiders(ctx, carpoolId) {
  if (await seatSome(ctx, carpoolId)) await afterCommit(ctx, (ctx) => seatTheRest(ctx, carpoolId));
}

/** Finishes the work of a server that stopped halfway. */
export async function seatForgottenRiders(ctx) {
  for (const carpoolId of await listCarpoolsAwaitingRiders(ctx.db)) {
    await seatTheRest(ctx, carpoolId);
    await tellCarpoolChanged(ctx, carpoolId);
  }
}
