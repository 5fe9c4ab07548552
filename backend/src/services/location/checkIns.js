import { insidePlaceIds } from '@family/common/arrivals';
import { toIso } from '@family/common/time';
import { conflict } from '../../errors.js';
import { updateMember } from '../../models/members.js';
import { insertPoints } from '../../models/points.js';
import { lockStatesOfDevices, saveStates } from '../../models/trackingStates.js';
import { createQueues } from '../../queues.js';
import { mayTakeSharing } from '../accounts/devices.js';
import { acknowledgeAlerts, undeliveredAlerts } from '../alerts/alerts.js';
import { requestCheckIn, tellFamilyChanged } from '../base/announcements.js';
import { createBatcher } from '../base/batcher.js';
import { assertMember, identify } from '../base/callers.js';
import { indexBy } from '../base/groupBy.js';
import { placeView } from '../base/views.js';
import { transact } from '../base/work.js';
import { createPlaceCache } from '../places/placeCache.js';
import { createEventBatch } from '../places/placeEvents.js';
import { isLocationOff, notePhoneProblems, raisePhoneAlert } from './phoneAlerts.js';
import { deliverPositions, followJourneys } from './positionDelivery.js';
import { announceStatuses, AT_REST, decideMode, reasonsByMember } from './trackingModes.js';
import { createAllowance, takeSlice } from './uploadSlices.js';

const POINTS_PER_BATCH = 2000;

/** Gives `checkIn(upload)`. Uploads that arrive together share a few queries and one commit. */
export function createCheckIns(ctx) {
  const placesOf = createPlaceCache();
  const inTurn = createQueues();
  let announcing;

  async function takeUploads(uploads) {
    const batch = await transact(ctx, (ctx) => runBatch(ctx, uploads, placesOf));
    await announcing;
    // The replies go first, so that the next uploads arrive while the viewers are being told.
    announcing = ctx.background.run('Announcing check-ins', async () => {
      await new Promise((resolve) => process.nextTick(resolve));
      await announce(ctx, batch);
    });
    return batch.outcomes;
  }

  const submit = createBatcher(takeUploads, {
    maxWeight: POINTS_PER_BATCH,
    weightOf: (upload) => (upload.left ?? upload.points).length + 1,
  });

  async function takeInSlices(upload) {
    for (;;) {
      const outcome = await submit(upload);
      if (!outcome) return refuse(ctx, upload.deviceId);
      if (outcome.reply) return outcome.reply;
      Object.assign(upload, outcome.progress);
    }
  }

  // A device's uploads take turns, so that a later one cannot overtake the slices of an earlier.
  return (upload) => inTurn(upload.deviceId, () => takeInSlices(upload));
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
    allowances: new Map(rows.map(({ familyId }) => [familyId, createAllowance()])),
    eventBatch: createEventBatch(),
    outcomes: [],
    points: [],
    heard: new Set(),
    moved: new Map(),
    statusChanged: new Set(),
  };

  for (const upload of uploads) {
    const device = byDevice.get(upload.deviceId);
    const outcome = device && (await takeUpload(ctx, batch, states.get(device.memberId), upload));
    if (outcome?.reply && device.hasAlerts)
      outcome.reply.alerts = await exchangeAlerts(ctx, device, upload);
    batch.outcomes.push(outcome);
  }

  await batch.eventBatch.finish(ctx);
  await insertPoints(ctx.db, batch.points);
  await saveStates(ctx.db, [...batch.heard]);
  return batch;
}

/** Gives the upload's `reply`, or else its `progress` when it needs another slice. */
async function takeUpload(ctx, batch, state, upload) {
  const { eventBatch, now } = batch;
  const visits = JSON.parse(state.visits);
  const shares = state.deviceId === upload.deviceId || (await takeSharing(ctx, state, upload));
  if (!shares)
    return { reply: replyTo(upload, { batch, state, visits, shares, decision: AT_REST }) };

  const places = batch.places.get(state.familyId);
  const allowance = batch.allowances.get(state.familyId);
  const slice = await takeSlice(ctx, upload, { state, visits, places, allowance, eventBatch, now });
  const moved = slice.moved || upload.moved;
  state.lastHeardAt = now;
  batch.points.push(...slice.rows);
  batch.heard.add(state);
  if (slice.left) return { progress: { left: slice.left, moved } };

  const decision = decideMode(state, batch.reasons.get(state.memberId), now);
  if (moved) batch.moved.set(state.memberId, state);
  takeStatus(batch, state, upload, decision.mode, moved);
  for (const problem of notePhoneProblems(state, upload))
    await raisePhoneAlert(ctx, state, problem);
  return { reply: replyTo(upload, { batch, state, visits, shares, decision }) };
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

function takeStatus(batch, state, upload, mode, moved) {
  // To a viewer, a phone that has not yet been asked is one that has no permission.
  const reported = upload.permission === 'undetermined' ? 'denied' : upload.permission;
  // A point shows that location works, whatever the phone last said.
  const permission =
    reported ?? (moved && isLocationOff(state.permission) ? null : state.permission);
  if (!moved || mode !== state.mode || permission !== state.permission)
    batch.statusChanged.add(state);
  state.mode = mode;
  state.permission = permission;
  if (!state.sharingPaused) state.batteryPct = upload.batteryPct ?? state.batteryPct;
}

function replyTo(upload, { batch, state, visits, shares, decision }) {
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
    places: placesAreStale ? batch.places.get(state.familyId).map(placeView) : undefined,
  };
}

async function exchangeAlerts(ctx, { memberId }, { deviceId, ackAlertIds }) {
  if (ackAlertIds?.length) await acknowledgeAlerts(ctx, { memberId, deviceId }, ackAlertIds);
  return undeliveredAlerts(ctx, deviceId);
}

async function announce(ctx, batch) {
  await deliverPositions(ctx, batch.moved);
  await announceStatuses(ctx, [...batch.statusChanged]);
  for (const [memberId, reasons] of batch.reasons) {
    if (batch.moved.has(memberId)) followJourneys(ctx, reasons, batch.now);
  }
}
