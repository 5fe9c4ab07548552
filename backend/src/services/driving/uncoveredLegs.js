import { HOUR } from '@family/common/time';
import { lockCarpool } from '../../models/carpools.js';
import { listCarpoolGuardians, listCarpoolIdsToWarn, recordWarning } from '../../models/drives.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { transact } from '../base/work.js';
import { aboutRides, needsDriverTitle } from './rideWords.js';

// The nearer comes first, so that a leg which is already that near is warned of only once.
const WARNING_HOURS = [2, 24];

/** Warns every guardian in a carpool, in one alert, of its near legs with riders and no driver. */
export async function warnOfUncoveredLegs(ctx) {
  const now = ctx.clock.now();
  const warnings = WARNING_HOURS.map((hours) => ({ now, hours, startsBy: now + hours * HOUR }));
  const due = await Promise.all(warnings.map((warning) => listCarpoolIdsToWarn(ctx.db, warning)));
  for (const carpoolId of new Set(due.flat())) await warnCarpool(ctx, carpoolId, warnings);
}

function warnCarpool(ctx, carpoolId, warnings) {
  return transact(ctx, async (ctx) => {
    const carpool = await lockCarpool(ctx.db, carpoolId);
    const legs = [];
    for (const warning of warnings) legs.push(...(await recordWarning(ctx.db, carpoolId, warning)));
    if (legs.length === 0) return;
    legs.sort((a, b) => a.windowStart - b.windowStart);
    const alert = { title: needsDriverTitle(legs), ...aboutRides('leg:uncovered', carpool, legs) };
    const guardians = await listCarpoolGuardians(ctx.db, carpoolId);
    await raiseAlerts(
      ctx,
      guardians.map(({ id }) => ({ memberId: id, ...alert })),
    );
  });
}
