import { LEG_LEAD_MS, RETENTION_MS } from '@family/common/limits';
import { DAY, toIso } from '@family/common/time';
import { selectReasonsOf } from '../../models/liveReasons.js';
import { listStates } from '../../models/trackingStates.js';
import {
  saveGrants,
  selectDevicesThatSeePins,
  selectLegSight,
  selectSightOfSubjects,
  selectSightOfViewer,
} from '../../models/visibility.js';
import { indexBy } from '../base/groupBy.js';

// The one answer to "may this viewer see this member, now?". Every read, socket event and alert
// asks here at the moment of delivery. An answer is `{ live, position, places }`; see `sight`.

const NOTHING = { live: 0, position: 0, places: 0 };
const SHARES_LISTED_AHEAD_MS = 400 * DAY;

function defaultGrant(subject, viewer) {
  const seen = Number(subject.role !== 'teen' || viewer.role === 'guardian' || viewer === subject);
  return { subjectMemberId: subject.id, viewerMemberId: viewer.id, live: seen, places: seen };
}

export function grantDefaults(ctx, newcomer, others) {
  return saveGrants(ctx.db, [
    defaultGrant(newcomer, newcomer),
    ...others.flatMap((other) => [defaultGrant(newcomer, other), defaultGrant(other, newcomer)]),
  ]);
}

export function setGrant(ctx, subjectMemberId, viewerMemberId, { live, places }) {
  return saveGrants(ctx.db, [
    { subjectMemberId, viewerMemberId, live: Number(live), places: Number(places) },
  ]);
}

/** Gives `sees(subjectId)`: what this viewer may see of each member. */
export async function whatViewerSees(ctx, viewerId) {
  const bySubject = indexBy(await selectSightOfViewer(ctx.db, viewerId), 'subjectMemberId');
  return (subjectId) => bySubject.get(subjectId) ?? NOTHING;
}

/** The answers for everyone in these subjects' families, with both members' ids. */
export function viewersOf(ctx, subjectIds) {
  return selectSightOfSubjects(ctx.db, { subjectIds });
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
  const rows = await selectLegSight(ctx.db, { legIds, now: ctx.clock.now() });
  return rows.map(({ legId, driverMemberId, viewerMemberId, windowStart, ...fix }) => ({
    legId,
    driverMemberId,
    viewerMemberId,
    fix: fix.recordedAt >= windowStart - LEG_LEAD_MS ? { ...fix, batteryPct: null } : null,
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
      .map(({ viewerMemberId, live, places }) => ({
        memberId: viewerMemberId,
        live: Boolean(live),
        places: Boolean(places),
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
