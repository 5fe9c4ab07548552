import { legStateAt, seenFrom } from '@family/common/legs';
import { conflict, notFound } from '../../errors.js';
import { updateLegRow } from '../../models/legs.js';
import { listRiderProgress, updateRiderProgress } from '../../models/marks.js';
import { listRidersGuardians } from '../../models/riders.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { afterCommit } from '../base/work.js';
import { wakeDrivers } from '../carpools/legChanges.js';
import { changeLeg } from '../carpools/legs.js';
import { quietenUpdates, sendDueUpdates } from './approach.js';
import { assertDriver } from './claims.js';
import { clockWords, rideName } from './rideWords.js';
import { firstName } from './riderViews.js';

// What the driver taps during a leg. A tap made with no signal arrives later, with its own time.

const MARK_TITLES = {
  aboard: (name, time) => `${name} got in at ${time}`,
  dropped: (name, time) => `${name} was dropped off at ${time}`,
  absent: (name, time) => `${name} was not there at ${time}`,
  waiting: (name) => `Correction: ${name} is still to be collected`,
  stillAboard: (name) => `Correction: ${name} is still in the car`,
};

/** When a tap was made. A phone's wrong clock cannot put it before the window or in the future. */
function timeOfTap(ctx, leg, at = Infinity) {
  const now = ctx.clock.now();
  if (legStateAt(leg, now) === 'claimed')
    throw conflict('LEG_NOT_STARTED', 'This ride has not started yet.');
  return Math.min(Math.max(at, seenFrom(leg)), now);
}

export function markRider(ctx, caller, legId, riderMemberId, { state, at }) {
  return changeLeg(ctx, caller, legId, async (ctx, leg, carpool) => {
    assertDriver(caller, leg);
    const riders = await listRiderProgress(ctx.db, legId);
    const rider = riders.find((each) => each.riderMemberId === riderMemberId);
    if (!rider) throw notFound();
    const markedAt = timeOfTap(ctx, leg, at);
    const isAfterDone = leg.doneAt !== null && (at ?? Infinity) > leg.doneAt;
    if (markedAt >= leg.windowEnd || isAfterDone) throw conflict('LEG_OVER', 'This ride is over.');
    // A mark that is sent again, or that a later one has overtaken, changes nothing.
    if (state === rider.mark || markedAt < rider.markedAt) return;

    const goesBack = state === 'waiting' && { reachedPickup: 0 };
    await updateRiderProgress(ctx.db, legId, [riderMemberId], {
      mark: state,
      markedAt,
      ...goesBack,
    });
    await quietenUpdates(ctx, [rider]);
    const wording = rider.mark === 'dropped' && state === 'aboard' ? 'stillAboard' : state;
    const time = clockWords(markedAt, carpool.timeZone);
    const guardians = (await listRidersGuardians(ctx.db, [legId])).filter(
      ({ familyId, guardianId }) => familyId === rider.familyId && guardianId !== caller.memberId,
    );
    await raiseAlerts(
      ctx,
      guardians.map(({ guardianId }) => ({
        memberId: guardianId,
        aboutMemberId: riderMemberId,
        title: MARK_TITLES[wording](firstName(rider.displayName), time),
        body: `${carpool.name}: marked by the driver of the ${rideName(leg)}.`,
        data: { type: `leg:${state}`, carpoolId: carpool.id, legId, memberId: riderMemberId },
        at: markedAt,
      })),
    );
    // With one stop fewer to make, the driver may be minutes nearer to the next.
    await afterCommit(ctx, (ctx) => {
      ctx.background.run('Following a leg', () => sendDueUpdates(ctx, legId));
    });
  });
}

export function finishLeg(ctx, caller, legId, { at }) {
  return changeLeg(ctx, caller, legId, async (ctx, leg) => {
    assertDriver(caller, leg);
    const doneAt = leg.doneAt ?? timeOfTap(ctx, leg, at);
    await updateLegRow(ctx.db, legId, { state: 'done', doneAt });
    await quietenUpdates(ctx, await listRiderProgress(ctx.db, legId));
    await wakeDrivers(ctx, [leg]);
  });
}
