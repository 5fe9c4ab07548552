import { toIso } from '@family/common/time';
import { Mutex } from 'async-mutex';
import { api } from '../api/client';
import { wipeDevice } from '../api/credentials';
import { logFailure } from '../api/logFailure';
import { drainQueue, listPendingRequests, reviseQueuedPoints } from '../api/queue';
import { noteServerReached } from '../api/socket';
import { listAlertsToAck, noteAlertsAcked, receiveAlerts } from './alerts';
import { isForeground } from './appState';
import { noteCheckIn, noteFailedCheckIn, permissionToReport } from './engine/checkIns';
import { corrected, keepOldOffset, measuredOffset } from './engine/clock';
import { isLive } from './engine/plan';
import { noteReply } from './engine/state';
import { scheduleDriveReminders } from './notifications';
import { readBattery, updateTracker } from './tracker';

const uploading = new Mutex();
// This counts the times that tracking has stopped, so that a late reply for one sign-in never lands
// in the state of the next.
let stops = 0;

export function abandonUploads() {
  stops += 1;
}

export function isUploading() {
  return uploading.isLocked();
}

/** Uploads the queue, or checks in with nothing, if that is due. One runs at a time. */
export function checkInIfDue(link) {
  return uploading.runExclusive(async () => {
    const stopsAtStart = stops;
    const isCurrent = () => stops === stopsAtStart;
    let reported;
    const { checkInAt } = await updateTracker((state) => (reported = state.news), link);
    if (checkInAt > Date.now()) return;
    try {
      await uploadQueue(isCurrent);
      await updateTracker((state, now) => isCurrent() && noteCheckIn(state, reported, now));
      noteServerReached();
    } catch (error) {
      if (!error.offline) logFailure('check in')(error);
      await updateTracker(
        (state, now) => isCurrent() && noteFailedCheckIn(state, now, isForeground()),
      );
    }
  });
}

// An upload always ends with a check-in, whose reply shows what the earlier requests changed.
async function uploadQueue(isCurrent) {
  let owesCheckIn = true;
  const senders = {
    async sendPoints(points) {
      await checkIn(points, isCurrent);
      owesCheckIn = false;
    },
    sendRequest(request) {
      owesCheckIn = true;
      return send(request);
    },
  };
  await drainQueue(senders).catch(async (error) => {
    if (error.code !== 'CLOCK_CHANGED') throw error;
    await checkIn([], isCurrent);
    await drainQueue(senders);
  });
  if (owesCheckIn && isCurrent()) await checkIn([], isCurrent);
}

async function send({ method, url, body, dated, queuedAt }) {
  const at = dated ? toIso(queuedAt - (await readState()).pointOffsetMs) : undefined;
  return api.request({ method, url, data: { at, ...body } });
}

async function readState() {
  let copy;
  await updateTracker((state) => (copy = { ...state }));
  return copy;
}

async function isPauseQueued() {
  return (await listPendingRequests()).some((request) => request.isPause);
}

async function checkIn(points, isCurrent) {
  const known = await readState();
  const ackAlertIds = await listAlertsToAck();
  const batteryPct = await readBattery();
  const sentAt = Date.now();
  const reply = await api
    .post('/check-ins', {
      points: points.map((point) => corrected(point, known.pointOffsetMs)),
      expectedServerTime: points.length > 0 ? toIso(sentAt - known.pointOffsetMs) : null,
      permission: permissionToReport(known),
      batteryPct,
      placesVersion: known.placesVersion,
      ackAlertIds,
      // A connection that the server closed later would turn the radio on a second time.
      closeConnection: !isForeground() && !isLive(known, sentAt),
    })
    .catch(async (error) => {
      if (error.code === 'NO_FAMILY' && isCurrent()) await wipeDevice({ keepCredentials: true });
      throw error;
    });

  const newest = points[points.length - 1];
  const sentFixAt = newest ? Date.parse(newest.recordedAt) : known.lastFix?.recordedAt;
  await updateTracker(async (state) => {
    if (!isCurrent()) return;
    if (points.length === 0) await followClock(state, reply, sentAt);
    noteReply(state, reply, { sentAt, sentFixAt });
    if (state.pendingPause !== null && !(await isPauseQueued())) state.pendingPause = null;
    await noteAlertsAcked(ackAlertIds);
    await receiveAlerts(reply.alerts);
    await remindOfDrives(state);
  });
}

async function followClock(state, { serverTime, newestPointAt }, sentAt) {
  const from = state.pointOffsetMs;
  const to = measuredOffset(from, sentAt, serverTime);
  if (to === from) return;
  const newestStoredAt = newestPointAt ? Date.parse(newestPointAt) : null;
  await reviseQueuedPoints((points) =>
    keepOldOffset(points, { from, to, newestStoredAt, now: Date.now() }),
  );
  state.pointOffsetMs = to;
}

export function remindOfDrives(state) {
  return scheduleDriveReminders(state.windows).catch(logFailure('schedule drive reminders'));
}
