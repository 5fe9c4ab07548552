import { randomUUID } from 'node:crypto';
import { nextReleaseAt, releaseHeldEvents } from '@family/common/arrivals';
import { RECENT_ARRIVALS_MS } from '@family/common/limits';
import { MINUTE } from '@family/common/time';
import { forbidden } from '../../errors.js';
import { selectMemberNames } from '../../models/members.js';
import {
  insertPlaceEvents,
  listPlaceEventRows,
  selectPlacesOfFamilies,
  selectTogglesOfSubjects,
} from '../../models/places.js';
import { listMemberIdsWithDueEvents, lockStates, saveStates } from '../../models/trackingStates.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { tellMembers } from '../base/announcements.js';
import { relative } from '../base/callers.js';
import { groupBy, indexBy } from '../base/groupBy.js';
import { placeEventView } from '../base/views.js';
import { whatViewerSees, viewersOf } from '../visibility/visibility.js';
import { transact } from '../base/work.js';

const NEWS_LIFETIME_MS = 10 * MINUTE;

const WORDING = {
  arrive: { toggle: 'onArrive', verb: 'arrived at', body: 'Arrival alert' },
  leave: { toggle: 'onLeave', verb: 'left', body: 'Departure alert' },
};

/** Gives `(place, subjectId, watcherId) => toggles`. Until set, they are on for its creator only. */
export function alertToggles(rows) {
  const key = (...ids) => ids.join();
  const set = new Map(
    rows.map((row) => [key(row.placeId, row.subjectMemberId, row.watcherMemberId), row]),
  );
  return (place, subjectId, watcherId) => {
    const usual = place.createdByMemberId === watcherId && subjectId !== watcherId;
    const row = set.get(key(place.id, subjectId, watcherId));
    return { onArrive: Boolean(row?.onArrive ?? usual), onLeave: Boolean(row?.onLeave ?? usual) };
  };
}

/** Stores `{ memberId, place, type, at }` events with their alerts. Call it inside a transaction. */
export async function recordPlaceEvents(ctx, raised) {
  if (raised.length === 0) return;
  const events = raised.map((event) => ({
    ...event,
    id: randomUUID(),
    placeId: event.place.id,
    placeName: event.place.name,
  }));
  await insertPlaceEvents(ctx.db, events);

  const bySubject = groupBy(events, 'memberId');
  const memberIds = [...bySubject.keys()];
  const viewers = groupBy(
    (await viewersOf(ctx, memberIds)).filter(({ places }) => places),
    'subjectMemberId',
  );
  const togglesFor = alertToggles(await selectTogglesOfSubjects(ctx.db, { memberIds }));
  const alerts = [];
  for (const { id: subjectId, displayName } of await selectMemberNames(ctx.db, { memberIds })) {
    const viewerIds = viewers.get(subjectId).map((viewer) => viewer.viewerMemberId);
    for (const event of bySubject.get(subjectId)) {
      const { toggle } = WORDING[event.type];
      const watcherIds = viewerIds.filter((id) => togglesFor(event.place, subjectId, id)[toggle]);
      alerts.push(...watcherIds.map((id) => alertFor(ctx, id, displayName, event)));
      await tellMembers(ctx, viewerIds, 'place:event', placeEventView(event));
    }
  }
  await raiseAlerts(ctx, alerts);
}

function alertFor(ctx, watcherId, name, { memberId, place, type, at }) {
  return {
    memberId: watcherId,
    aboutMemberId: memberId,
    needsPlaces: true,
    title: `${name} ${WORDING[type].verb} ${place.name}`,
    body: WORDING[type].body,
    data: { type: `place:${type}`, memberId, placeId: place.id },
    at,
    quiet: ctx.clock.now() - at > NEWS_LIFETIME_MS,
  };
}

/** Raises the events that were held back as repeats, once their five minutes have ended. */
export async function releaseDueEvents(ctx) {
  const now = ctx.clock.now();
  const memberIds = await listMemberIdsWithDueEvents(ctx.db, now);
  if (memberIds.length === 0) return;
  await transact(ctx, async (ctx) => {
    const states = await lockStates(ctx.db, memberIds);
    const familyIds = states.map((state) => state.familyId);
    const places = indexBy(await selectPlacesOfFamilies(ctx.db, { familyIds }), 'id');
    const events = states.flatMap((state) => {
      const visits = JSON.parse(state.visits);
      const due = releaseHeldEvents(visits, now);
      Object.assign(state, { visits: JSON.stringify(visits), releaseAt: nextReleaseAt(visits) });
      return due.map((event) => ({
        ...event,
        memberId: state.memberId,
        place: places.get(event.placeId),
      }));
    });
    await saveStates(ctx.db, states);
    await recordPlaceEvents(ctx, events);
  });
}

/** The last 7 days of a member's arrivals and departures, oldest first. */
export async function recentPlaceEvents(ctx, caller, memberId) {
  const member = await relative(ctx, caller, memberId);
  const sees = await whatViewerSees(ctx, caller.memberId);
  if (!sees(member.id).places) {
    throw forbidden(`${member.displayName} is not sharing places with you.`, 'NOT_SHARED');
  }
  const since = ctx.clock.now() - RECENT_ARRIVALS_MS;
  return (await listPlaceEventRows(ctx.db, member.id, since)).map(placeEventView);
}
