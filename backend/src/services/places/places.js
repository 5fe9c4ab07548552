import { randomUUID } from 'node:crypto';
import { resetVisit, WORST_USABLE_ACCURACY_M } from '@family/common/arrivals';
import { MAX_PLACES, RETENTION_MS } from '@family/common/limits';
import { conflict, notFound } from '../../errors.js';
import { bumpPlacesVersion, lockFamily } from '../../models/families.js';
import { listMembers } from '../../models/members.js';
import {
  deletePlaceRow,
  findFamilyPlace,
  findPlace,
  insertPlace,
  listTogglesOfWatcher,
  savePlaceAlerts,
  selectPlacesOfFamilies,
  updatePlaceRow,
} from '../../models/places.js';
import { findLastPointWithin } from '../../models/points.js';
import { lockFamilyStates, saveStates } from '../../models/trackingStates.js';
import { requestCheckIn, tellFamilyChanged, tellMembers } from '../base/announcements.js';
import { assertGuardian } from '../base/callers.js';
import { indexBy } from '../base/groupBy.js';
import { placeView } from '../base/views.js';
import { transact, transactInSteps } from '../base/work.js';
import { deleteHistory } from '../upkeep/erasure.js';
import { whatViewerSees } from '../visibility/visibility.js';
import { alertToggles } from './placeAlerts.js';
import { keepVisits } from './placeEvents.js';

const HISTORY_OF_A_PLACE = [
  ['alerts', 'topicId'],
  ['placeEvents', 'placeId'],
];

const asWatcher = ({ memberId, role }) => ({ id: memberId, role });

// Gives `(place) => toggles`: the caller's own, for each member who lets them see their places.
async function togglesOf(ctx, caller) {
  const sees = await whatViewerSees(ctx, caller.memberId);
  const members = await listMembers(ctx.db, caller.familyId);
  const subjects = members.filter(({ id }) => id !== caller.memberId && sees(id).placesGranted);
  const togglesFor = alertToggles(await listTogglesOfWatcher(ctx.db, caller.memberId));
  return (place) =>
    subjects.map((subject) => ({
      subjectMemberId: subject.id,
      ...togglesFor(place, subject, asWatcher(caller)),
    }));
}

/** The family's places, each with the caller's own alert toggles. */
export async function describePlaces(ctx, caller) {
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [caller.familyId] });
  const toggles = await togglesOf(ctx, caller);
  return places
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((place) => ({ ...placeView(place), alerts: toggles(place) }));
}

/** Sent again with the same `id`, it makes no twin, and keeps any correction made in between. */
export function createPlace(ctx, caller, { id = randomUUID(), alerts, ...fields }) {
  return transact(ctx, async (ctx) => {
    await lockFamily(ctx.db, caller.familyId);
    if (await findPlace(ctx.db, id)) return updatePlace(ctx, caller, id, { ...fields, alerts });
    const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [caller.familyId] });
    if (places.length >= MAX_PLACES) {
      throw conflict('TOO_MANY_PLACES', `A family can have at most ${MAX_PLACES} places.`);
    }
    const place = { ...fields, id, familyId: caller.familyId, createdByMemberId: caller.memberId };
    await resetVisits(ctx, place);
    await insertPlace(ctx.db, place);
    await announce(ctx, caller.familyId);
    return saveToggles(ctx, caller, place, alerts);
  });
}

/** Changes only the fields and the toggles that are given. */
export function updatePlace(ctx, caller, id, { alerts, ...fields }) {
  return transact(ctx, async (ctx) => {
    const before = await editablePlace(ctx, caller, id);
    const place = { ...before, ...fields };
    const changed = Object.keys(fields).filter((key) => place[key] !== before[key]);
    if (changed.some((key) => key !== 'name')) await resetVisits(ctx, place);
    if (changed.length > 0) {
      await updatePlaceRow(ctx.db, id, fields);
      await announce(ctx, caller.familyId);
    } else {
      // Only the caller's own toggles can have changed, so nobody's phone needs waking.
      await tellMembers(ctx, [caller.memberId], 'family:changed', {});
    }
    return saveToggles(ctx, caller, place, alerts);
  });
}

export function deletePlace(ctx, caller, id) {
  return transactInSteps(ctx, async (ctx) => {
    const place = await editablePlace(ctx, caller, id);
    await lockFamilyStates(ctx.db, caller.familyId);
    const more = await deleteHistory(ctx, HISTORY_OF_A_PLACE, [id]);
    if (more) return more;
    await resetVisits(ctx, place, { gone: true });
    await deletePlaceRow(ctx.db, id);
    await announce(ctx, caller.familyId);
  });
}

async function editablePlace(ctx, caller, id) {
  await lockFamily(ctx.db, caller.familyId);
  const place = await findFamilyPlace(ctx.db, caller.familyId, id);
  if (!place) throw notFound();
  assertGuardian(caller);
  return place;
}

// Saves the caller's choices of alerts, and gives the place as the caller now sees it.
async function saveToggles(ctx, caller, place, choices = []) {
  const chosen = indexBy(choices, 'subjectMemberId');
  const subjects = (await listMembers(ctx.db, caller.familyId)).filter(
    ({ id }) => id !== caller.memberId && chosen.has(id),
  );
  const togglesFor = alertToggles(await listTogglesOfWatcher(ctx.db, caller.memberId));
  const rows = subjects.map((subject) => {
    const toggles = { ...togglesFor(place, subject, asWatcher(caller)), ...chosen.get(subject.id) };
    return {
      placeId: place.id,
      subjectMemberId: subject.id,
      watcherMemberId: caller.memberId,
      onArrive: Number(toggles.onArrive),
      onLeave: Number(toggles.onLeave),
    };
  });
  await savePlaceAlerts(ctx.db, rows);
  return { ...placeView(place), alerts: (await togglesOf(ctx, caller))(place) };
}

async function resetVisits(ctx, place, { gone = false } = {}) {
  const usable = { worstAccuracyM: WORST_USABLE_ACCURACY_M, since: ctx.clock.now() - RETENTION_MS };
  const states = await lockFamilyStates(ctx.db, place.familyId);
  for (const state of states) {
    const visits = JSON.parse(state.visits);
    resetVisit(
      visits,
      place,
      gone ? null : await findLastPointWithin(ctx.db, state.memberId, usable),
    );
    keepVisits(state, visits, ctx.clock.now());
  }
  await saveStates(ctx.db, states);
}

async function announce(ctx, familyId) {
  await bumpPlacesVersion(ctx.db, familyId);
  await tellFamilyChanged(ctx, familyId);
  const memberIds = (await listMembers(ctx.db, familyId)).map(({ id }) => id);
  await requestCheckIn(ctx, memberIds);
}
