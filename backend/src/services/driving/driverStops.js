import { isUsableFix } from '@family/common/arrivals';
import { HOUR, MINUTE, SECOND, toIso } from '@family/common/time';
import { forbidden } from '../../errors.js';
import { indexBy } from '../base/groupBy.js';
import { joinedLeg } from '../carpools/carpoolAccess.js';
import { legView } from '../carpools/carpoolViews.js';
import { maySeeStops } from '../visibility/rideVisibility.js';
import { visibleFix } from '../visibility/visibility.js';
import { loadDrive, planRest, stopOf } from './itinerary.js';

const TIME_AT_A_STOP_MS = 2 * MINUTE;
// The window of a ride there ends this long after its riders are due.
const WINDOW_AFTER_DUE_MS = 10 * MINUTE;
// Where the driver is now says nothing about where they will set off from next week.
const POSITION_COUNTS_WITHIN_MS = 2 * HOUR;
const OLDEST_POSITION_MS = 12 * HOUR;

/** A leg's stops in driving order, and the time to leave by, for its driver alone. */
export async function describeStops(ctx, caller, legId) {
  const { leg, carpool } = await drivenLeg(ctx, caller, legId);
  const drive = await loadDrive(ctx, carpool, leg);
  const position = await positionToStartFrom(ctx, caller, leg);
  const plan = await planRest(ctx, drive, position ?? drive.home, { untilMarked: drive.stops });
  // The leg may have been released, or a rider taken off, while the route was being worked out.
  await drivenLeg(ctx, caller, legId);
  const view = await legView(ctx, caller, legId);
  const ridingFamilies = indexBy(view.riders, 'familyId');

  return {
    stops: [...stopsBehind(drive, plan), ...plan.stops]
      .filter(({ familyId }) => ridingFamilies.has(familyId))
      .map(({ familyId, ...stop }) => ({
        ...stop,
        riders: view.riders.filter((rider) => rider.familyId === familyId),
      })),
    ridersWithoutStop: view.riders.filter(({ familyId }) => !stopOf(drive, familyId)),
    destination: drive.destination,
    leaveBy: toIso(timeToLeave(drive, plan, view)),
    leaveFrom: (position && 'position') ?? (drive.home && 'ownStop') ?? 'firstCall',
    approximate: plan.approximate,
  };
}

async function drivenLeg(ctx, caller, legId) {
  const joined = await joinedLeg(ctx, caller, legId);
  if (!maySeeStops(caller, joined.leg, ctx.clock.now()))
    throw forbidden("Only this ride's driver can see its stops, and only until it ends.");
  return joined;
}

async function positionToStartFrom(ctx, { memberId }, leg) {
  const now = ctx.clock.now();
  if (leg.windowStart - now > POSITION_COUNTS_WITHIN_MS) return null;
  const fix = await visibleFix(ctx, memberId, memberId);
  return fix && isUsableFix(fix) && now - fix.recordedAt < OLDEST_POSITION_MS ? fix : null;
}

// The stops that are dealt with come in the order of their marks.
function stopsBehind(drive, plan) {
  const settledAt = (stop) => Math.max(...stop.riders.map(({ markedAt }) => markedAt));
  return drive.stops
    .filter((stop) => !plan.stops.includes(stop))
    .sort((a, b) => settledAt(a) - settledAt(b));
}

function timeToLeave({ leg, destination }, plan, { arriveBy, eventStart }) {
  if (!destination) return null;
  const driveMs = plan.secTo(destination) * SECOND;
  if (leg.direction === 'from') return wholeMinute(leg.windowStart - driveMs);
  const eventDueAt = Date.parse(arriveBy ?? eventStart);
  // A leg that has no event, or was given times of its own, is timed from its window.
  const dueAt =
    eventDueAt > leg.windowStart && eventDueAt <= leg.windowEnd
      ? eventDueAt
      : Math.max(leg.windowStart, leg.windowEnd - WINDOW_AFTER_DUE_MS);
  return wholeMinute(dueAt - driveMs - plan.stops.length * TIME_AT_A_STOP_MS);
}

const wholeMinute = (time) => Math.floor(time / MINUTE) * MINUTE;
