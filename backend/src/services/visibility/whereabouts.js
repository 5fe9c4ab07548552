import { currentPlaceOf } from '@family/common/arrivals';
import { toIso } from '@family/common/time';
import { selectPlacesOfFamilies } from '../../models/places.js';
import { listStates } from '../../models/trackingStates.js';
import { locationView, trackingView } from '../base/views.js';
import { resumedBetween } from './pauses.js';
import { keptFix, seesPlaceEvent, whatViewerSees } from './visibility.js';

/**
 * A Map from each of these members' ids to `{ canSee, location, tracking, currentPlace }`, with
 * null for what the caller may not see.
 */
export async function whereaboutsSeenBy(ctx, caller, memberIds) {
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [caller.familyId] });
  const sees = await whatViewerSees(ctx, caller.memberId);
  const byMember = new Map();
  for (const state of await listStates(ctx.db, memberIds)) {
    const allowed = sees(state.memberId);
    const fix = keptFix(state, ctx.clock.now());
    byMember.set(state.memberId, {
      canSee: { live: Boolean(allowed.live), places: Boolean(allowed.places) },
      location: allowed.position && fix ? locationView(fix) : null,
      tracking: allowed.position ? trackingView(state) : null,
      currentPlace: allowed.places && fix ? await currentPlace(ctx, caller, state, places) : null,
    });
  }
  return byMember;
}

async function currentPlace(ctx, caller, state, places) {
  // After a pause, nobody knows where the member is until a usable fix comes.
  const awaitsFix = resumedBetween(JSON.parse(state.pauses), state.usableFixAt, Infinity);
  if (state.sharingPaused || awaitsFix) return null;
  const visits = JSON.parse(state.visits);
  const place = currentPlaceOf(visits, places, state);
  if (!place) return null;
  // This is the time of an arrival, so it is hidden from whoever may not see that arrival.
  const { since } = visits[place.id];
  const maySeeArrival = await seesPlaceEvent(ctx, caller.memberId, state.memberId, since);
  return { id: place.id, name: place.name, since: maySeeArrival ? toIso(since) : null };
}
