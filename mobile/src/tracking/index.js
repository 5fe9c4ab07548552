import { DAY, SECOND } from '@family/common/time';
import { AppState } from 'react-native';
import { api } from '../api/client';
import { onConnectivityChange } from '../api/connectivity';
import { loadCredentials, onBeforeWipe } from '../api/credentials';
import { logFailure } from '../api/logFailure';
import { countQueued, onQueueChanged, queueRequest } from '../api/queue';
import { forgetEndedDrives, saveWeek } from '../api/rides';
import {
  onBackgroundBeat,
  onBackgroundBeatLost,
  onSocketEvent,
  reconnectSocket,
} from '../api/socket';
import { clearAlerts, receiveAlerts } from './alerts';
import { noteLook, noteRegion } from './engine/fixes';
import { noteBeat, noteLostBeat } from './engine/pace';
import { announce, hurry, noteMode, noteOwnPause } from './engine/state';
import { listen, readFix, requestAccess } from './os/adapter';
import { canIgnore, recordFixes, updateTracker } from './tracker';
import { abandonUploads, checkInIfDue, isUploading, remindOfDrives } from './uploader';

// Everything that can wake the engine is wired here, as the bundle loads: when the OS starts the
// app for a location event there is no React tree.

const SHORTEST_SLEEP_MS = SECOND / 4;

let alarm;
let isReadingFix = false;
let polledAt = 0;

export async function startTracking() {
  const credentials = await loadCredentials();
  await wake((state, now) => {
    if (state.enabled) return;
    state.enabled = true;
    state.isChildDevice = Boolean(credentials?.deviceToken);
    announce(state, now);
  });
}

async function stopTracking() {
  abandonUploads();
  clearTimeout(alarm);
  await updateTracker((state) => {
    state.enabled = false;
  });
  await clearAlerts().catch(logFailure('clear notifications'));
}

/** Uploads what is queued, and resolves to the number of items still waiting. */
export async function flushQueue() {
  await updateTracker(hurry);
  await checkInIfDue();
  wake();
  return countQueued();
}

/** Shows the OS's prompt for 'location' or 'always', and resolves to whether it was granted. */
export async function askForLocation(step) {
  const granted = await requestAccess(step);
  wake();
  return granted;
}

/** Makes this the device that its member shares from. */
export async function shareFromThisDevice() {
  await api.post('/devices/current/share');
  await flushQueue();
}

/** Pauses or resumes on this phone at once. The server hears of it in order, through the queue. */
export async function setOwnPause(memberId, paused) {
  const request = { method: 'put', url: `/members/${memberId}/pause`, body: { paused } };
  await updateTracker(async (state, now) => {
    await queueRequest({ ...request, dated: true, isPause: true });
    noteOwnPause(state, paused, now);
  });
}

/** Applies a change, then does whatever is due. An OS task waits for it, to keep the app awake. */
async function wake(change, link) {
  try {
    forgetEndedDrives().catch(logFailure('forget the ended drives'));
    const outlook = await updateTracker(change, link);
    setAlarm(outlook);
    const work = [];
    // An upload that is under way wakes the engine again when it ends.
    if (outlook.checkInAt <= Date.now() && !isUploading()) work.push(checkInIfDue(link));
    if (nextFixAt(outlook) <= Date.now()) work.push(takeFix(outlook));
    // Either can make more work: a reply may ask for a fix, and a fix may need uploading.
    await Promise.all(work.map((done) => done.then((next) => wake(next))));
  } catch (error) {
    logFailure('update tracking')(error);
  }
}

function nextFixAt({ plan, pollEveryMs }) {
  if (isReadingFix) return Infinity;
  const pollAt = pollEveryMs ? Math.min(polledAt, Date.now()) + pollEveryMs : Infinity;
  return Math.min(plan.lookAt, pollAt);
}

/** Reads one fix, and resolves to the change that records it. */
async function takeFix({ pollEveryMs }) {
  const askedAt = Date.now();
  const precise = Boolean(pollEveryMs);
  if (precise) polledAt = askedAt;
  isReadingFix = true;
  const fix = await readFix({ precise }).catch(logFailure('read the position'));
  return (state, now) => {
    isReadingFix = false;
    noteLook(state, askedAt);
    return recordFixes(fix ? [fix] : [], { polled: precise })(state, now);
  };
}

// Timers do not run while the app sleeps, so every wake checks the deadlines as well.
function setAlarm(outlook) {
  clearTimeout(alarm);
  const now = Date.now();
  const times = [outlook.plan.changesAt, outlook.checkInAt, nextFixAt(outlook)];
  const nextAt = Math.min(...times.filter((time) => time > now));
  if (nextAt === Infinity) return;
  alarm = setTimeout(wake, Math.min(Math.max(nextAt - now, SHORTEST_SLEEP_MS), DAY));
}

listen({
  onFixes: (fixes) => (canIgnore(fixes) ? undefined : wake(recordFixes(fixes))),
  onRegion: (event) => wake((state, now) => noteRegion(state, event, now)),
  onChange: () => wake(),
});
AppState.addEventListener('change', () => wake());
onConnectivityChange((online, network) => {
  if (!online) return;
  reconnectSocket();
  wake((state) => {
    state.network = network;
    if (state.failures > 0) hurry(state);
  });
});
onQueueChanged(() => {
  wake(hurry);
});
onBeforeWipe(stopTracking);

onBackgroundBeat((idleMs) => wake((state, now) => noteBeat(state, idleMs, now), { radioOn: true }));
onBackgroundBeatLost(() => wake(noteLostBeat));
onSocketEvent('disconnect', () => wake());
// Whatever was said while the socket was down has to be asked for.
onSocketEvent('connect', () => wake(hurry));
onSocketEvent('tracking:sync', () => wake(hurry));
onSocketEvent('drives:changed', () => saveWeek().catch(logFailure('save the next drives')));
onSocketEvent('tracking:mode', (message) =>
  wake((state, now) => {
    noteMode(state, message, now);
    return state.enabled && remindOfDrives(state);
  }),
);
onSocketEvent('alert:new', (alert) =>
  wake((state) => {
    hurry(state);
    return state.enabled && receiveAlerts([alert]);
  }),
);
