import { distanceM } from './geo.js';
import { MINUTE } from './time.js';

export const WORST_USABLE_ACCURACY_M = 150;
const GOOD_ACCURACY_M = 50;
const LEAVE_MARGIN_M = 50;
const FASTEST_ARRIVAL_MPS = 4;
const REPEAT_GAP_MS = 5 * MINUTE;

// A fix is `{ lat, lng, accuracyM, speedMps?, recordedAt }`, with its time in milliseconds. A
// member's visits are kept by place id, and they are outside any place that has no entry.
//   inside         Whether the fixes put them inside, and `since` when.
//   toldInside     Whether the last event said that they were inside.
//   firstSeenAt    The time of a fix that crossed the edge and still needs a second one in a row.
//   duringPause    That crossing happened while sharing was paused, so it raises no event.
//   goodFix        The last good fix, which is kept while it lies just outside the place.
//   arrive, leave  When the last event of that type happened.

export function isUsableFix(fix) {
  return (fix.accuracyM ?? 0) <= WORST_USABLE_ACCURACY_M;
}

/** An accuracy of 0 means unknown, not perfect. */
export function isGoodFix(fix) {
  return fix.accuracyM > 0 && fix.accuracyM <= GOOD_ACCURACY_M;
}

/** A fix that is this fast may belong to someone who is only driving past. */
export function isFastFix(fix) {
  return fix.speedMps > FASTEST_ARRIVAL_MPS;
}

// Someone inside has to go further out to leave than they had to come in to arrive.
function reachM(place, fix, wasInside) {
  return place.radiusM + Math.max(wasInside ? LEAVE_MARGIN_M : 0, fix.accuracyM ?? 0);
}

/** Whether this one fix puts a member at a place, given their `visit` to it so far, if any. */
export function suggestsInside(fix, place, visit) {
  return distanceM(fix, place) <= reachM(place, fix, visit?.inside);
}

/**
 * Sets the visit for a new or changed place from the last usable fix, and raises nothing. Someone
 * who was inside and still is keeps the time at which they arrived.
 */
export function resetVisit(visits, place, fix) {
  const before = visits[place.id];
  delete visits[place.id];
  if (!fix) return;
  if (suggestsInside(fix, place, before)) {
    visits[place.id] = before?.inside
      ? before
      : { inside: true, toldInside: true, since: fix.recordedAt };
    forgetCrossing(visits[place.id]);
  }
  if (isGoodFix(fix)) keepGoodFix(visits, place, fix, distanceM(fix, place));
}

/**
 * Moves `visits` on by one fix, which is newer than any before it, and returns the events that it
 * raises. `afterPause` says that sharing has been paused since the last usable fix.
 */
export function applyFix(visits, places, fix, { afterPause = false } = {}) {
  const events = releaseHeldEvents(visits, fix.recordedAt);
  if (!isUsableFix(fix)) return events;
  for (const place of places) {
    const metres = distanceM(fix, place);
    const known = visits[place.id];
    if (crosses(fix, metres, place, known)) noteCrossing(visitTo(visits, place), fix, afterPause);
    else if (known) forgetCrossing(known);
    if (isGoodFix(fix)) keepGoodFix(visits, place, fix, metres);
    if (known && saysNothing(known, fix.recordedAt)) delete visits[place.id];
  }
  return [...events, ...releaseHeldEvents(visits, fix.recordedAt)];
}

function visitTo(visits, place) {
  return (visits[place.id] ??= { inside: false, toldInside: false });
}

function crosses(fix, metres, place, visit) {
  const wasInside = Boolean(visit?.inside);
  const seemsInside = metres <= reachM(place, fix, wasInside);
  if (seemsInside === wasInside) return false;
  // A rough fix from a phone that may not have moved cannot overrule the last good one.
  const mayBeStill =
    visit?.goodFix &&
    !isGoodFix(fix) &&
    metres > place.radiusM &&
    distanceM(fix, visit.goodFix) <= (fix.accuracyM ?? 0);
  return !mayBeStill || suggestsInside(visit.goodFix, place, visit) === seemsInside;
}

function noteCrossing(visit, fix, afterPause) {
  if (afterPause) visit.duringPause = true;
  const isSecond = visit.firstSeenAt !== undefined;
  const certain = visit.inside ? isSecond || isGoodFix(fix) : isSecond && !isFastFix(fix);
  if (!certain) {
    visit.firstSeenAt = fix.recordedAt;
    return;
  }
  visit.inside = !visit.inside;
  visit.since = visit.firstSeenAt ?? fix.recordedAt;
  if (visit.duringPause) visit.toldInside = visit.inside;
  forgetCrossing(visit);
}

function forgetCrossing(visit) {
  delete visit.firstSeenAt;
  delete visit.duringPause;
}

// From inside the place or from further out, no usable fix can both hold the good fix in its circle
// and disagree with it.
function keepGoodFix(visits, place, { lat, lng, accuracyM }, metres) {
  const beyondEdgeM = metres - place.radiusM;
  const isNear = beyondEdgeM > 0 && beyondEdgeM <= 2 * WORST_USABLE_ACCURACY_M;
  if (isNear) visitTo(visits, place).goodFix = { lat, lng, accuracyM };
  else delete visits[place.id]?.goodFix;
}

function saysNothing(visit, time) {
  if (visit.inside || visit.toldInside || visit.goodFix) return false;
  const lastEventAt = Math.max(visit.arrive ?? -Infinity, visit.leave ?? -Infinity);
  return visit.firstSeenAt === undefined && lastEventAt + REPEAT_GAP_MS <= time;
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

/** The smallest place that the member is inside. Of two alike, it is the one nearer to `fix`. */
export function currentPlaceOf(visits, places, fix) {
  return places
    .filter(({ id }) => visits[id]?.inside)
    .sort((a, b) => a.radiusM - b.radiusM || distanceM(fix, a) - distanceM(fix, b))[0];
}

function dueAt(visit) {
  if (visit.inside === visit.toldInside) return Infinity;
  const lastOfType = visit.inside ? visit.arrive : visit.leave;
  return lastOfType === undefined ? visit.since : lastOfType + REPEAT_GAP_MS;
}
