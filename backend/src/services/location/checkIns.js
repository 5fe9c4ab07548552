import { randomUUID } from 'node:crypto';
import { applyFix, insidePlaceIds, nextReleaseAt } from '@family/common/arrivals';
import { toIso } from '@family/common/time';
import { conflict } from '../../errors.js';
import { deleteDeliveries } from '../../models/alerts.js';
import { updateMember } from '../../models/members.js';
import { insertPoints } from '../../models/points.js';
import { lockStatesOfDevices, saveStates } from '../../models/trackingStates.js';
import { undeliveredAlerts } from '../alerts/alerts.js';
import { requestCheckIn, tellFamilyChanged } from '../base/announcements.js';
import { createBatcher } from '../base/batcher.js';
import { assertMember, identify } from '../base/callers.js';
import { mayTakeSharing } from '../accounts/devices.js';
import { indexBy } from '../base/groupBy.js';
import { createPlaceCache } from '../places/placeCache.js';
import { recordPlaceEvents } from '../places/placeEvents.js';
import { admissiblePoints, clockOffset, pinTime } from './pointIntake.js';
import { deliverPositions, followJourneys } from './positionDelivery.js';
import { announceStatuses, AT_REST, decideMode, reasonsByMember } from './trackingModes.js';
import { placeView } from '../base/views.js';
import { transact } from '../base/work.js';

const POINTS_PER_BATCH = 2000;

/** Gives `checkIn(upload)`. Uploads that arrive together share a few queries and one commit. */
export function createCheckIns(ctx) {
  const placesOf = createPlaceCache();
  let announcing;

  async function takeUploads(uploads) {
    const batch = await transact(ctx, (ctx) => runBatch(ctx, uploads, placesOf));
    await announcing;
    // The replies go first, so that the next uploads arrive while the viewers are being told.
    announcing = ctx.background.run('Announcing check-ins', async () => {
      await new Promise((resolve) => process.nextTick(resolve));
      await announce(ctx, batch);
    });
    return batch.replies;
  }

  const submit = createBatcher(takeUploads, {
    maxWeight: POINTS_PER_BATCH,
    weightOf: (upload) => upload.points.length + 1,
  });
  return async (upload) => (await submit(upload)) ?? refuse(ctx, upload.deviceId);
}

// The batch found no member for whom this device may share, and this works out why.
async function refuse(ctx, deviceId) {
  assertMember(await identify(ctx, deviceId));
  throw conflict(
    'CONSENT_REQUIRED',
    'A guardian has to give consent before this device can share.',
  );
}

async function runBatch(ctx, uploads, placesOf) {
  const rows = await lockStatesOfDevices(ctx.db, {
    deviceIds: uploads.map((upload) => upload.deviceId),
  });
  const byDevice = indexBy(rows, 'callerId');
  // Two devices of one member work on the same state.
  const states = indexBy(rows, 'memberId');
  const now = ctx.clock.now();
  const batch = {
    now,
    serverTime: toIso(now),
    places: await placesOf(ctx.db, rows),
    reasons: await reasonsByMember(ctx, [...states.keys()], now),
    replies: [],
    points: [],
    events: [],
    heard: new Set(),
    moved: new Map(),
    statusChanged: new Set(),
  };

  for (const upload of uploads) {
    const device = byDevice.get(upload.deviceId);
    if (!device) {
      batch.replies.push(null);
      continue;
    }
    const state = states.get(device.memberId);
    const shares = state.deviceId === upload.deviceId || (await takeSharing(ctx, state, upload));
    const reply = answer(batch, state, upload, shares);
    if (device.hasAlerts) reply.alerts = await exchangeAlerts(ctx, upload);
    batch.replies.push(reply);
  }

  await insertPoints(ctx.db, batch.points);
  await saveStates(ctx.db, [...batch.heard]);
  await recordPlaceEvents(ctx, batch.events);
  return batch;
}

// A device that may take the role is told to capture, and takes it with its first point.
async function takeSharing(ctx, state, { deviceId, points }) {
  if (!(await mayTakeSharing(ctx, state, deviceId))) return false;
  if (points.length > 0) {
    if (state.deviceId) await requestCheckIn(ctx, [state.memberId]);
    state.deviceId = deviceId;
    await updateMember(ctx.db, state.memberId, { deviceId });
    await tellFamilyChanged(ctx, state.familyId);
  }
  return true;
}

function answer(batch, state, upload, shares) {
  const places = batch.places.get(state.familyId);
  const visits = JSON.parse(state.visits);
  const decision = shares
    ? decideMode(state, batch.reasons.get(state.memberId), batch.now)
    : AT_REST;
  if (shares) {
    const moved = takePoints(batch, state, upload, visits, places);
    takeStatus(batch, state, upload, decision.mode, moved);
  }
  const ownSharing = state.sharingPaused ? 'paused' : 'on';
  const placesAreStale =
    upload.placesVersion !== undefined && upload.placesVersion !== state.placesVersion;
  return {
    mode: decision.mode,
    liveForSec: decision.liveForSec,
    reasons: decision.reasons,
    windows: decision.windows,
    sharing: shares ? ownSharing : 'otherDevice',
    serverTime: batch.serverTime,
    newestPointAt: shares && upload.points.length === 0 ? toIso(state.recordedAt) : undefined,
    insidePlaceIds: insidePlaceIds(visits),
    alerts: [],
    placesVersion: state.placesVersion,
    places: placesAreStale ? places.map(placeView) : undefined,
  };
}

// Stores every admissible point, but only one newer than the pin moves it or counts for places.
function takePoints(batch, state, upload, visits, places) {
  const { now } = batch;
  const { memberId } = state;
  state.clockOffsetMs = clockOffset(state.clockOffsetMs, upload.sentAt, upload.receivedAt);
  const rules = { offsetMs: state.clockOffsetMs, pauses: JSON.parse(state.pauses), now };
  let moved = false;
  const points = admissiblePoints(upload.points, rules);
  let after = pinTime(state, points.at(-1), now);
  for (const point of points) {
    const { lat, lng, accuracyM, batteryPct, recordedAt } = point;
    batch.points.push({ id: randomUUID(), memberId, lat, lng, accuracyM, batteryPct, recordedAt });
    if (recordedAt <= after) continue;
    after = recordedAt;
    for (const event of applyFix(visits, places, point)) {
      batch.events.push({
        ...event,
        memberId,
        place: places.find(({ id }) => id === event.placeId),
      });
    }
    Object.assign(state, point);
    moved = true;
  }
  if (moved) {
    state.visits = JSON.stringify(visits);
    state.releaseAt = nextReleaseAt(visits);
    batch.moved.set(memberId, state);
  }
  return moved;
}

function takeStatus(batch, state, upload, mode, moved) {
  // A point shows that location works, whatever the phone last said.
  const wasOff = state.permission === 'denied' || state.permission === 'servicesOff';
  const permission = upload.permission ?? (moved && wasOff ? null : state.permission);
  if (!moved || mode !== state.mode || permission !== state.permission)
    batch.statusChanged.add(state);
  state.mode = mode;
  state.permission = permission;
  state.lastHeardAt = batch.now;
  if (!state.sharingPaused) state.batteryPct = upload.batteryPct ?? state.batteryPct;
  batch.heard.add(state);
}

async function exchangeAlerts(ctx, { deviceId, ackAlertIds }) {
  if (ackAlertIds?.length) await deleteDeliveries(ctx.db, deviceId, ackAlertIds);
  return undeliveredAlerts(ctx, deviceId);
}

async function announce(ctx, batch) {
  await deliverPositions(ctx, batch.moved);
  await announceStatuses(ctx, [...batch.statusChanged]);
  for (const [memberId, reasons] of batch.reasons) {
    if (batch.moved.has(memberId)) followJourneys(ctx, reasons, batch.now);
  }
}
