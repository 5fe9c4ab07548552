import { MAX_LIVE_LEASE_MS } from '@family/common/limits';
import { DAY, SECOND, toIso } from '@family/common/time';
import { listActiveDevices } from '../../models/devices.js';
import { selectAllReasons, selectReasonsOf } from '../../models/liveReasons.js';
import {
  listLiveMemberIds,
  listStates,
  lockStates,
  saveStates,
} from '../../models/trackingStates.js';
import { groupBy } from '../base/groupBy.js';
import { trackingView } from '../base/views.js';
import { devicesThatSeePins } from '../visibility/visibility.js';
import { afterCommit, transact } from '../base/work.js';

// The server says when a phone is live, and the phone holds that as a lease which it ends by itself.

const WATCH_LEASE_MS = 60 * SECOND;
// A phone whose app has been ended hears nothing, so it schedules its reminders well ahead.
const WINDOWS_AHEAD_MS = 14 * DAY;

export const AT_REST = Object.freeze({ mode: 'rest', liveForSec: 0, reasons: [], windows: [] });

/** A Map from member id to their reasons to be live, with the legs that are still to come. */
export async function reasonsByMember(ctx, memberIds, now) {
  const rows = await selectReasonsOf(ctx.db, { memberIds, now, horizon: now + WINDOWS_AHEAD_MS });
  return groupBy(rows, 'memberId');
}

/** What a member's sharing phone should be doing. */
export function decideMode(state, rows, now) {
  if (!rows || state.sharingPaused) return AT_REST;
  const windows = rows
    .filter(({ kind }) => kind === 'leg')
    .sort((a, b) => a.from - b.from)
    .map(({ id, name, from, until }) => ({
      legId: id,
      name,
      from: toIso(from),
      until: toIso(until),
    }));
  // One viewer may be watching from several devices.
  const current = new Map(rows.filter(({ from }) => from <= now).map((row) => [row.id, row]));
  let leaseMs = 0;
  const reasons = [...current.values()].map(({ kind, id, name, until }) => {
    leaseMs = Math.max(leaseMs, kind === 'watch' ? WATCH_LEASE_MS : until - now);
    if (kind === 'watch') return { kind, name };
    return { kind: kind === 'leg' ? 'leg' : 'pickup', id, until: toIso(until) };
  });
  const liveForSec = Math.ceil(Math.min(leaseMs, MAX_LIVE_LEASE_MS) / SECOND);
  return { mode: reasons.length > 0 ? 'live' : 'rest', liveForSec, reasons, windows };
}

async function findChanges(ctx, states) {
  const now = ctx.clock.now();
  const reasons = await reasonsByMember(
    ctx,
    states.map((state) => state.memberId),
    now,
  );
  return states
    .map((state) => ({ state, decision: decideMode(state, reasons.get(state.memberId), now) }))
    .filter(({ state, decision }) => decision.mode !== state.mode);
}

/** Tells each of these members' phones, and their viewers, if the mode has changed. */
export function announceModes(ctx, memberIds) {
  return afterCommit(ctx, async (ctx) => {
    if (memberIds.length === 0) return;
    // Most calls change nothing, and should cost no lock and no write.
    const suspects = await findChanges(ctx, await listStates(ctx.db, memberIds));
    if (suspects.length === 0) return;
    const changes = await transact(ctx, async (ctx) => {
      const locked = await lockStates(
        ctx.db,
        suspects.map(({ state }) => state.memberId),
      );
      const found = await findChanges(ctx, locked);
      for (const { state, decision } of found) state.mode = decision.mode;
      await saveStates(
        ctx.db,
        found.map(({ state }) => state),
      );
      return found;
    });
    for (const { state, decision } of changes) await tellPhone(ctx, state, decision);
    await announceStatuses(
      ctx,
      changes.map(({ state }) => state),
    );
  });
}

// Until a member has sent a point, any of their devices may be the one that shares.
async function tellPhone(ctx, { memberId, deviceId }, decision) {
  const deviceIds = deviceId
    ? [deviceId]
    : (await listActiveDevices(ctx.db, [memberId])).map(({ id }) => id);
  ctx.sockets.toDevices(deviceIds, 'tracking:mode', decision);
}

/** Sends these members' tracking status to those who may see their pins. */
export async function announceStatuses(ctx, states) {
  if (states.length === 0) return;
  const byMember = new Map(states.map((state) => [state.memberId, state]));
  for (const { memberId, deviceIds } of await devicesThatSeePins(ctx, [...byMember.keys()])) {
    ctx.sockets.toScreens(deviceIds, 'member:status', {
      memberId,
      batteryPct: byMember.get(memberId).batteryPct,
      tracking: trackingView(byMember.get(memberId)),
    });
  }
}

/** Catches the changes that only time brings: a lease that ran out, or a window that opened. */
export async function sweepModes(ctx) {
  const now = ctx.clock.now();
  const live = new Set(await listLiveMemberIds(ctx.db));
  const wanted = new Set(
    (await selectAllReasons(ctx.db, { now, horizon: now })).map((row) => row.memberId),
  );
  await announceModes(
    ctx,
    [...new Set([...live, ...wanted])].filter((id) => live.has(id) !== wanted.has(id)),
  );
}
