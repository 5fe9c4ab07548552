import { raiseAlerts } from '../alerts/alerts.js';
import { tellEachGroup } from '../base/announcements.js';
import { groupBy, idsOf } from '../base/groupBy.js';
import { placeEventView } from '../base/views.js';
import { placeEventViewers } from '../visibility/visibility.js';

const WORDING = {
  arrive: { toggle: 'onArrive', verb: 'arrived at', body: 'Arrival alert' },
  leave: { toggle: 'onLeave', verb: 'left', body: 'Departure alert' },
};

// Unless a watcher has made a choice, a place alerts its creator about everyone else, and every
// guardian about every child.
function togglesFrom(choice, { createdByMemberId }, subject, watcher) {
  const isCreator = createdByMemberId === watcher.id && subject.id !== watcher.id;
  const usual = isCreator || (watcher.role === 'guardian' && subject.role === 'child');
  return {
    onArrive: Boolean(choice?.onArrive ?? usual),
    onLeave: Boolean(choice?.onLeave ?? usual),
  };
}

/** Gives `(place, subject, watcher) => toggles` from that watcher's stored choices. */
export function alertToggles(choices) {
  const byPlace = groupBy(choices, 'placeId');
  return (place, subject, watcher) => {
    const choice = byPlace.get(place.id)?.find((row) => row.subjectMemberId === subject.id);
    return togglesFrom(choice, place, subject, watcher);
  };
}

/** Tells the viewers of these stored events, and alerts those who want to hear of them. */
export async function sendPlaceEvents(ctx, events) {
  if (events.length === 0) return;
  const viewersByEvent = await placeEventViewers(ctx, idsOf(events));
  const alerts = [];
  const groups = [];
  for (const event of events) {
    const viewers = viewersByEvent.get(event.id);
    // The place may have been deleted while the event waited to be sent.
    if (!viewers) continue;
    const watchers = viewers.filter((viewer) => wantsAlert(viewer, event));
    alerts.push(...watchers.map((watcher) => alertFor(watcher, event)));
    groups.push({
      memberIds: idsOf(viewers),
      payload: placeEventView({ ...event, placeName: viewers[0].placeName }),
    });
  }
  await tellEachGroup(ctx, 'place:event', groups);
  await raiseAlerts(ctx, alerts);
}

function wantsAlert({ id, role, subjectRole, createdByMemberId, ...choice }, event) {
  const subject = { id: event.memberId, role: subjectRole };
  const toggles = togglesFrom(choice, { createdByMemberId }, subject, { id, role });
  return toggles[WORDING[event.type].toggle];
}

function alertFor({ id, subjectName, placeName }, { memberId, placeId, type, at, late }) {
  return {
    memberId: id,
    aboutMemberId: memberId,
    needsPlaces: true,
    topicId: placeId,
    title: `${subjectName} ${WORDING[type].verb} ${placeName}`,
    body: WORDING[type].body,
    data: { type: `place:${type}`, memberId, placeId },
    at,
    quiet: late,
  };
}
