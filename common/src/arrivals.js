import { distanceM } from './geo.js';
import { MINUTE } from './time.js';

export const WORST_USABLE_ACCURACY_M = 150;
const GOOD_ACCURACY_M = 50;
const LEAVE_MARGIN_M = 50;
const REPEAT_GAP_MS = 5 * MINUTE;

// A fix is `{ lat, lng, accuracyM, recordedAt }`, its time in milliseconds. A member's visits are
// kept by place id, and a place with no entry is one they are outside of:
//   inside       where the fixes say they are, and `since` when
//   toldInside   what the last event said
//   firstSeenAt  the time of a fix that still needs a second one in a row
//   arrive/leave when the last event of that type happened

export function isUsableFix(fix) {
  return (fix.accuracyM ?? 0) <= WORST_USABLE_ACCURACY_M;
}

/** An accuracy of 0 means unknown, not perfect. */
export function isGoodFix(fix) {
  return fix.accuracyM > 0 && fix.accuracyM <= GOOD_ACCURACY_M;
}

function suggestsInside(fix, place) {
  return distanceM(fix, place) <= place.radiusM + (fix.accuracyM ?? 0);
}

function suggestsOutside(fix, place) {
  return distanceM(fix, place) > place.radiusM + Math.max(LEAVE_MARGIN_M, fix.accuracyM ?? 0);
}

/** Sets the visit for a new or moved place from the last usable fix, raising nothing. */
export function resetVisit(visits, place, lastUsableFix) {
  delete visits[place.id];
  if (lastUsableFix && suggestsInside(lastUsableFix, place)) {
    visits[place.id] = { inside: true, toldInside: true, since: lastUsableFix.recordedAt };
  }
}

/** Moves `visits` on by one fix, newer than any before it, and returns the events it raises. */
export function applyFix(visits, places, fix) {
  const events = releaseHeldEvents(visits, fix.recordedAt);
  if (!isUsableFix(fix)) return events;
  for (const place of places) {
    const known = visits[place.id];
    const crossed = known?.inside ? suggestsOutside(fix, place) : suggestsInside(fix, place);
    if (!crossed) {
      if (known) settle(visits, place.id, fix.recordedAt);
      continue;
    }
    const visit = (visits[place.id] ??= { inside: false, toldInside: false });
    const certain = visit.firstSeenAt !== undefined || (visit.inside && isGoodFix(fix));
    if (certain) {
      visit.inside = !visit.inside;
      visit.since = visit.firstSeenAt ?? fix.recordedAt;
      delete visit.firstSeenAt;
    } else {
      visit.firstSeenAt = fix.recordedAt;
    }
  }
  return [...events, ...releaseHeldEvents(visits, fix.recordedAt)];
}

/** Raises each event whose visit differs from what was last told, and that is due by `time`. */
export function releaseHeldEvents(visits, time) {
  const events = [];
  for (const placeId in visits) {
    const visit = visits[placeId];
    if (dueAt(visit) > time) continue;
    const type = visit.inside ? 'arrive' : 'leave';
    visit.toldInside = visit.inside;
    visit[type] = visit.since;
    events.push({ placeId, type, at: visit.since });
  }
  return events;
}

/** When the next held event falls due, or null when none is held. */
export function nextReleaseAt(visits) {
  const earliest = Math.min(...Object.values(visits).map(dueAt));
  return earliest === Infinity ? null : earliest;
}

export function insidePlaceIds(visits) {
  return Object.keys(visits).filter((placeId) => visits[placeId].inside);
}

function dueAt(visit) {
  if (visit.inside === visit.toldInside) return Infinity;
  const lastOfType = visit.inside ? visit.arrive : visit.leave;
  return lastOfType === undefined ? visit.since : lastOfType + REPEAT_GAP_MS;
}

// The fix agrees with the visit: forget a lone crossing, and the visit too once it says nothing.
function settle(visits, placeId, time) {
  const visit = visits[placeId];
  delete visit.firstSeenAt;
  const lastEventAt = Math.max(visit.arrive ?? -Infinity, visit.leave ?? -Infinity);
  if (!visit.inside && !visit.toldInside && lastEventAt + REPEAT_GAP_MS <= time) {
    delete visits[placeId];
  }
}
