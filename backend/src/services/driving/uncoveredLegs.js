import { HOUR } from '@family/common/time';
import { lockCarpool } from '../../models/carpools.js';
import { listCarpoolGuardians, listCarpoolIdsToWarn, recordWarning } from '../../models/drives.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { transact } from '../base/work.js';
import { aboutRides, needsDriverTitle } from './rideWords.js';

// The nearer comes first, so that a leg which is already that near is warned of only once.
const WARNING_HOURS = [2, 24];

const warningsAt = (now) =>
  WARNING_HOURS.map((hours) => ({ now, hours, startsBy: now + hours * HOUR }));

export function isNearEnoughToWarn(leg, now) {
  return warningsAt(now).some(({ startsBy }) => leg.windowStart <= startsBy);
}

export async function warnOfUncoveredLegs(ctx) {
  const warnings = warningsAt(ctx.clock.now());
  const due = await Promise.all(warnings.map((warning) => listCarpoolIdsToWarn(ctx.db, warning)));
  for (const carpoolId of new Set(due.flat())) await warnCarpool(ctx, carpoolId);
}

/** Warns every guardian in a carpool, in one alert, of its near legs with riders and no driver. */
export function warnCarpool(ctx, carpoolId) {
  const warnings = warningsAt(ctx.clock.now());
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
