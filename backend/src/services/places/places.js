import { randomUUID } from 'node:crypto';
import { nextReleaseAt, resetVisit, WORST_USABLE_ACCURACY_M } from '@family/common/arrivals';
import { MAX_PLACES, RETENTION_MS } from '@family/common/limits';
import { conflict, notFound } from '../../errors.js';
import { bumpPlacesVersion, lockFamily } from '../../models/families.js';
import { listMembers } from '../../models/members.js';
import {
  deletePlaceRow,
  findFamilyPlace,
  insertPlace,
  savePlaceAlerts,
  selectPlacesOfFamilies,
  selectTogglesOfWatchers,
  updatePlaceRow,
} from '../../models/places.js';
import { findLastPointWithin } from '../../models/points.js';
import { lockStates, saveStates } from '../../models/trackingStates.js';
import { requestCheckIn, tellFamilyChanged } from '../base/announcements.js';
import { assertGuardian } from '../base/callers.js';
import { alertToggles } from './placeEvents.js';
import { placeView } from '../base/views.js';
import { whatViewerSees } from '../visibility/visibility.js';
import { transact } from '../base/work.js';

/** The family's places, each with the caller's toggles for the members whose places they see. */
export async function describePlaces(ctx, caller) {
  const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [caller.familyId] });
  const sees = await whatViewerSees(ctx, caller.memberId);
  const members = await listMembers(ctx.db, caller.familyId);
  const subjects = members.filter(({ id }) => id !== caller.memberId && sees(id).places);
  const togglesFor = alertToggles(
    await selectTogglesOfWatchers(ctx.db, { memberIds: [caller.memberId] }),
  );
  return places
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((place) => ({
      ...placeView(place),
      alerts: subjects.map(({ id }) => ({
        subjectMemberId: id,
        ...togglesFor(place, id, caller.memberId),
      })),
    }));
}

export function createPlace(ctx, caller, { alerts, ...fields }) {
  return transact(ctx, async (ctx) => {
    await lockFamily(ctx.db, caller.familyId);
    const places = await selectPlacesOfFamilies(ctx.db, { familyIds: [caller.familyId] });
    if (places.length >= MAX_PLACES) {
      throw conflict('TOO_MANY_PLACES', `A family can have at most ${MAX_PLACES} places.`);
    }
    const place = {
      ...fields,
      id: randomUUID(),
      familyId: caller.familyId,
      createdByMemberId: caller.memberId,
    };
    await insertPlace(ctx.db, place);
    await resetVisits(ctx, place);
    return finishSaving(ctx, caller, place, alerts);
  });
}

export function updatePlace(ctx, caller, id, { alerts, ...fields }) {
  return transact(ctx, async (ctx) => {
    const before = await editablePlace(ctx, caller, id);
    const place = { ...before, ...fields };
    await updatePlaceRow(ctx.db, id, fields);
    if (['lat', 'lng', 'radiusM'].some((key) => place[key] !== before[key]))
      await resetVisits(ctx, place);
    return finishSaving(ctx, caller, place, alerts);
  });
}

export function deletePlace(ctx, caller, id) {
  return transact(ctx, async (ctx) => {
    await resetVisits(ctx, await editablePlace(ctx, caller, id), { gone: true });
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

async function finishSaving(ctx, caller, place, alerts = []) {
  const members = await listMembers(ctx.db, caller.familyId);
  const toggles = members
    .filter(({ id }) => id !== caller.memberId)
    .map(({ id }) => alerts.findLast((alert) => alert.subjectMemberId === id))
    .filter(Boolean);
  await savePlaceAlerts(
    ctx.db,
    toggles.map(({ subjectMemberId, onArrive, onLeave }) => ({
      placeId: place.id,
      subjectMemberId,
      watcherMemberId: caller.memberId,
      onArrive: Number(onArrive),
      onLeave: Number(onLeave),
    })),
  );
  await announce(ctx, caller.familyId);
  return (await describePlaces(ctx, caller)).find(({ id }) => id === place.id);
}

async function memberIdsOf(ctx, familyId) {
  return (await listMembers(ctx.db, familyId)).map(({ id }) => id);
}

async function resetVisits(ctx, place, { gone = false } = {}) {
  const usable = { worstAccuracyM: WORST_USABLE_ACCURACY_M, since: ctx.clock.now() - RETENTION_MS };
  const states = await lockStates(ctx.db, await memberIdsOf(ctx, place.familyId));
  for (const state of states) {
    const visits = JSON.parse(state.visits);
    resetVisit(
      visits,
      place,
      gone ? null : await findLastPointWithin(ctx.db, state.memberId, usable),
    );
    Object.assign(state, { visits: JSON.stringify(visits), releaseAt: nextReleaseAt(visits) });
  }
  await saveStates(ctx.db, states);
}

async function announce(ctx, familyId) {
  await bumpPlacesVersion(ctx.db, familyId);
  await tellFamilyChanged(ctx, familyId);
  await requestCheckIn(ctx, await memberIdsOf(ctx, familyId));
}
