import { selectMemberNames } from '../../models/members.js';
import { selectTogglesOfSubject } from '../../models/places.js';
import { raiseAlerts } from '../alerts/alerts.js';
import { tellMembers } from '../base/announcements.js';
import { groupBy } from '../base/groupBy.js';
import { placeEventView } from '../base/views.js';
import { placeEventViewers } from '../visibility/visibility.js';

const WORDING = {
  arrive: { toggle: 'onArrive', verb: 'arrived at', body: 'Arrival alert' },
  leave: { toggle: 'onLeave', verb: 'left', body: 'Departure alert' },
};

/**
 * Gives `(place, subject, watcher) => toggles` from the stored choices. Where there is none, a place
 * alerts its creator about everyone else, and every guardian about every child.
 */
export function alertToggles(rows) {
  const chosen = groupBy(rows, 'placeId');
  return (place, subject, watcher) => {
    const isCreator = place.createdByMemberId === watcher.id && subject.id !== watcher.id;
    const usual = isCreator || (watcher.role === 'guardian' && subject.role === 'child');
    const row = chosen
      .get(place.id)
      ?.find((row) => row.subjectMemberId === subject.id && row.watcherMemberId === watcher.id);
    return { onArrive: Boolean(row?.onArrive ?? usual), onLeave: Boolean(row?.onLeave ?? usual) };
  };
}

/** Tells a member's viewers of these stored events, and alerts those who want to hear of them. */
export async function sendPlaceEvents(ctx, state, events, places) {
  const { memberId } = state;
  const [{ displayName }] = await selectMemberNames(ctx.db, { memberIds: [memberId] });
  const subject = { id: memberId, role: state.role, displayName };
  const placeIds = events.map(({ placeId }) => placeId);
  const togglesFor = alertToggles(await selectTogglesOfSubject(ctx.db, { memberId, placeIds }));
  const alerts = [];
  for (const [at, eventsThen] of groupBy(events, 'at')) {
    const viewers = await placeEventViewers(ctx, state, at);
    const viewerIds = viewers.map(({ id }) => id);
    for (const event of eventsThen) {
      const place = places.find(({ id }) => id === event.placeId);
      // The place may have been deleted while the event waited to be sent.
      if (!place) continue;
      const { toggle } = WORDING[event.type];
      const watchers = viewers.filter((viewer) => togglesFor(place, subject, viewer)[toggle]);
      alerts.push(...watchers.map((watcher) => alertFor(watcher, subject, place, event)));
      const view = placeEventView({ ...event, memberId, placeName: place.name });
      await tellMembers(ctx, viewerIds, 'place:event', view);
    }
  }
  await raiseAlerts(ctx, alerts);
}

function alertFor(watcher, subject, place, { type, at, late }) {
  return {
    memberId: watcher.id,
    aboutMemberId: subject.id,
    needsPlaces: true,
    topicId: place.id,
    title: `${subject.displayName} ${WORDING[type].verb} ${place.name}`,
    body: WORDING[type].body,
    data: { type: `place:${type}`, memberId: subject.id, placeId: place.id },
    at,
    quiet: late,
  };
}
