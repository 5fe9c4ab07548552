import { seenFrom } from '@family/common/legs';
import { RETENTION_MS } from '@family/common/limits';
import { DAY, toIso } from '@family/common/time';
import { selectReasonsOf } from '../../models/liveReasons.js';
import { listStates } from '../../models/trackingStates.js';
import {
  selectDevicesThatSeePins,
  selectLegViewers,
  selectMaySeePlaceEvent,
  selectPlaceEventViewers,
  selectAllowedOfSubjects,
  selectAllowedOfViewer,
} from '../../models/visibility.js';
import { groupBy, indexBy } from '../base/groupBy.js';

// This is the one answer to "may this viewer see this member, now?". Every read, socket event and
// alert asks it at the moment of delivery. `allowed` in models/visibility.js explains the fields.

const NOTHING = { live: 0, placesGranted: 0, position: 0, places: 0 };
const SHARES_LISTED_AHEAD_MS = 400 * DAY;

/** Gives `sees(subjectId)`: what this viewer may see of each member. */
export async function whatViewerSees(ctx, viewerId) {
  const bySubject = indexBy(await selectAllowedOfViewer(ctx.db, viewerId), 'subjectMemberId');
  return (subjectId) => bySubject.get(subjectId) ?? NOTHING;
}

/** The answers for everyone in these subjects' families, with both members' ids. */
export function viewersOf(ctx, subjectIds) {
  return selectAllowedOfSubjects(ctx.db, { subjectIds });
}

/** Whether a viewer may see a member's place event that is dated `at`. */
export async function seesPlaceEvent(ctx, viewerId, subjectId, at) {
  const [{ maySee }] = await selectMaySeePlaceEvent(ctx.db, { subjectId, viewerId, at });
  return Boolean(maySee);
}

/** A Map from the ids of stored place events to the members who may see each. */
export async function placeEventViewers(ctx, eventIds) {
  return groupBy(await selectPlaceEventViewers(ctx.db, { eventIds }), 'eventId');
}

/** For each subject whose pin is shown, the devices that may be sent it. */
export async function devicesThatSeePins(ctx, subjectIds) {
  const rows = await selectDevicesThatSeePins(ctx.db, { subjectIds });
  return rows.map((row) => ({
    memberId: row.subjectMemberId,
    deviceIds: row.deviceIds.split(','),
  }));
}

/** The fix in a tracking state, unless there is none or it is older than what is kept. */
export function keptFix(state, now) {
  return state.recordedAt !== null && state.recordedAt > now - RETENTION_MS ? state : null;
}

/** A member's newest fix, its time in milliseconds, or null when this viewer may not see it. */
export async function visibleFix(ctx, viewerId, subjectId) {
  const sees = await whatViewerSees(ctx, viewerId);
  if (!sees(subjectId).position) return null;
  const [state] = await listStates(ctx.db, [subjectId]);
  return state ? keptFix(state, ctx.clock.now()) : null;
}

/** A pickup's driver's newest fix, to work out its ETA. Only a pause overrides that share. */
export async function pickupDriverFix(ctx, driverId) {
  const [state] = await listStates(ctx.db, [driverId]);
  return state && !state.sharingPaused ? keptFix(state, ctx.clock.now()) : null;
}

/**
 * Who may see these legs' drivers now, as `{ legId, driverMemberId, viewerMemberId, fix }`. The fix
 * has no battery level, and is null until one has been recorded inside the visible window.
 */
export async function legViewers(ctx, legIds) {
  const rows = await selectLegViewers(ctx.db, { legIds, now: ctx.clock.now() });
  return rows.map(({ legId, driverMemberId, viewerMemberId, windowStart, ...fix }) => ({
    legId,
    driverMemberId,
    viewerMemberId,
    fix: fix.recordedAt >= seenFrom({ windowStart }) ? { ...fix, batteryPct: null } : null,
  }));
}

/** What the Visibility screen shows: each other member's view, and the narrow shares beside them. */
export async function describeVisibility(ctx, subject) {
  const now = ctx.clock.now();
  const viewers = await viewersOf(ctx, [subject.id]);
  const reasons = await selectReasonsOf(ctx.db, {
    memberIds: [subject.id],
    now,
    horizon: now + SHARES_LISTED_AHEAD_MS,
  });
  return {
    sharingPaused: Boolean(subject.sharingPaused),
    viewers: viewers
      .filter((viewer) => viewer.viewerMemberId !== subject.id)
      .map(({ viewerMemberId, live, placesGranted }) => ({
        memberId: viewerMemberId,
        live: Boolean(live),
        places: Boolean(placesGranted),
      })),
    shares: reasons
      .filter(({ kind }) => kind === 'driving' || kind === 'leg')
      .sort((a, b) => a.from - b.from)
      .map(({ kind, id, name, from, until }) => ({
        kind: kind === 'leg' ? 'leg' : 'pickup',
        id,
        name,
        from: toIso(from),
        until: toIso(until),
      })),
  };
}
