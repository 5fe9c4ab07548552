import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isUsableFix, suggestsInside } from '@family/common/arrivals';
import { LOW_BATTERY_PCT } from '@family/common/phoneHealth';
import { HOUR } from '@family/common/time';
import { listMembers } from '../../models/members.js';
import { selectPlacesOfFamilies } from '../../models/places.js';
import { listSilentChildren, markSilenceJudged } from '../../models/trackingStates.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { indexBy } from '../base/groupBy.js';
import { transact } from '../base/work.js';
import { resumedBetween } from '../visibility/pauses.js';
import { keptFix, viewersOf } from '../visibility/visibility.js';

// A child's phone that needs attention alerts the guardians who may see it, once for each episode.

const RECHARGED_PCT = 30;
const SILENCE_MS = HOUR;

const WORDING = {
  lowBattery: (name, { batteryPct }) => ({
    title: `${name}'s phone is low on battery`,
    body: `It is at ${batteryPct}%. Their location stops updating if it runs out.`,
  }),
  locationOff: (name) => ({
    title: `Location is off on ${name}'s phone`,
    body: 'You will get no positions or arrivals until it is turned on again.',
  }),
  silent: (name) => ({
    title: `${name}'s phone has not been heard from for an hour`,
    body: 'It was last seen away from your places. It may be off or have no signal.',
  }),
};

export function isLocationOff(permission) {
  return permission === 'denied' || permission === 'servicesOff';
}

/** Notes in a child's state which problems their phone has, and gives those that are new. */
export function notePhoneProblems(state, upload) {
  if (state.role !== 'child' || state.sharingPaused) return [];
  const had = (problem) => state.phoneProblems.split(',').includes(problem);
  const { batteryPct } = state;
  const has = {
    lowBattery: had('lowBattery')
      ? batteryPct === null || batteryPct <= RECHARGED_PCT
      : batteryPct !== null && batteryPct <= LOW_BATTERY_PCT,
    // A phone that has not yet been asked for permission is still being set up.
    locationOff: isLocationOff(had('locationOff') ? state.permission : upload.permission),
  };
  const problems = Object.keys(has).filter((problem) => has[problem]);
  const fresh = problems.filter((problem) => !had(problem));
  state.phoneProblems = problems.join(',');
  return fresh;
}

export async function raisePhoneAlert(ctx, state, problem) {
  const { memberId } = state;
  const members = indexBy(await listMembers(ctx.db, state.familyId), 'id');
  const guardians = (await viewersOf(ctx, [memberId])).filter(
    ({ position, viewerMemberId }) => position && members.get(viewerMemberId)?.role === 'guardian',
  );
  await raiseAlerts(
    ctx,
    guardians.map(({ viewerMemberId }) => ({
      ...WORDING[problem](members.get(memberId).displayName, state),
      memberId: viewerMemberId,
      aboutMemberId: memberId,
      needsPosition: true,
      data: { type: `phone:${problem}`, memberId },
    })),
  );
}

/** Reports each child's phone that has been silent for an hour outside every place. */
export async function reportSilentPhones(ctx) {
  const now = ctx.clock.now();
  // Time in which no server was running is not silence, and neither is time spent paused.
  const since = await ctx.uptimeAgo(SILENCE_MS);
  for (const state of await listSilentChildren(ctx.db, since)) {
    if (resumedBetween(JSON.parse(state.pauses), since, now)) continue;
    await transact(ctx, async (ctx) => {
      if (!(await markSilenceJudged(ctx.db, state)) || !keptFix(state, now)) return;
      if (!(await wasLastAtPlace(ctx, state))) await raisePhoneAlert(ctx, state, 'silent');
    });
    await letOthersRun();
  }
}

// The last fix decides alone, because the second one that an arrival needs may never have come.
async function wasLastAtPlace(ctx, state) {
  const visits = JSON.parse(state.visits);
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [state.familyId] });
  return places.some((place) => {
    const visit = visits[place.id];
    return (visit?.inside || isUsableFix(state)) && suggestsInside(state, place, visit);
  });
}
