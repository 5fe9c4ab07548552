import AsyncStorage from '@react-native-async-storage/async-storage';
import { toIso } from '@family/common/time';
import { Mutex } from 'async-mutex';
import { getBatteryLevelAsync } from 'expo-battery';
import { createListeners } from '../api/listeners';
import { logFailure } from '../api/logFailure';
import { hasQueued, queuePoint } from '../api/queue';
import { isSocketConnected, isSocketRecovering, steerSocket } from '../api/socket';
import { readStored, writeStored } from '../api/storage';
import { isForeground } from './appState';
import { nextCheckInAt } from './engine/checkIns';
import { expireBurst, noteFix } from './engine/fixes';
import { paceOf } from './engine/pace';
import { FIX_INTERVAL_MS, planFor } from './engine/plan';
import {
  announce,
  initialState,
  noteBattery,
  notePermission,
  notePrecision,
  noteTime,
} from './engine/state';
import { statusOf } from './engine/status';
import { askToBeOpened } from './notifications';
import { applyPlan, readAccess, sharesWhenClosed } from './os/adapter';

// This holds the engine's state, keeps it on disk, and keeps the OS doing what the plan says.
// Nothing here waits for the network or for a fix, so a lease can always end on time.

const STATE_KEY = 'tracking:state';
const STANDBY_KEY = 'pref:standby';

const changing = new Mutex();
const statusListeners = createListeners();
let state = null;
let status = null;
let wasForeground = false;
let outlook = null;

/**
 * Runs `change(state, now)` and acts on the result. Resolves to what is left to do:
 * `{ plan, pollEveryMs, checkInAt }`, where `pollEveryMs` is set if the OS will not stream fixes.
 */
export function updateTracker(change = () => {}, { radioOn = false } = {}) {
  return changing.runExclusive(async () => {
    state ??= { ...initialState(), ...(await readStored(STATE_KEY)) };
    const access = await readAccess();
    const batteryPct = await readBattery();
    const standby = await readStored(STANDBY_KEY, true);
    const now = Date.now();
    const foreground = isForeground();
    const justOpened = foreground && !wasForeground;
    wasForeground = foreground;

    noteTime(state, now);
    notePermission(state, access.permission, now);
    noteBattery(state, batteryPct);
    if (justOpened) announce(state, now);
    expireBurst(state, now);
    await change(state, now);
    if (!state.enabled) state = initialState();

    const plan = planFor(state, now, { isReconnecting: isSocketRecovering() });
    const intervalMs = FIX_INTERVAL_MS[plan.level];
    notePrecision(state, Boolean(intervalMs), now);
    // The OS is told even if the disk is full, or high accuracy could never be turned off.
    await saveState().catch(logFailure('save the tracking state'));
    const applied = await applyPlan(plan, {
      always: access.always,
      foreground,
      justOpened,
      standby,
    }).catch(logFailure('apply the location plan'));
    steerSocket({
      background: !foreground,
      keepOpen: state.enabled && Boolean(applied?.reachable),
      paceMs: paceOf(state),
    });
    if (justOpened || applied?.needsOpening) {
      await askToBeOpened(!justOpened).catch(logFailure('ask to be opened'));
    }
    publishStatus({
      ...statusOf(state, now),
      standby,
      staysReachable: Boolean(applied?.staysReachable),
    });

    const link = {
      hasQueued: await hasQueued(),
      connected: isSocketConnected(),
      radioOn,
      foreground,
    };
    outlook = {
      plan,
      pollEveryMs: applied?.streaming ? undefined : intervalMs,
      checkInAt: nextCheckInAt(state, now, link),
    };
    return outlook;
  });
}

export async function setStandby(isOn) {
  await writeStored(STANDBY_KEY, isOn);
  await updateTracker();
}

/** A change for `updateTracker` that queues the fixes worth keeping, before anything is sent. */
export function recordFixes(readings, { polled } = {}) {
  // A browser is often moved while it sleeps, or by its developer tools, so its jumps are believed.
  const options = { polled, trusted: !sharesWhenClosed };
  return async (current, now) => {
    for (const fix of readings.flatMap((reading) => noteFix(current, reading, now, options))) {
      await queuePoint({
        ...fix,
        recordedAt: toIso(fix.recordedAt),
        batteryPct: await readBattery(),
      });
    }
  };
}

/** iOS streams a fix each second in high accuracy. One that changes nothing need not touch the disk. */
export function canIgnore(readings) {
  if (!FIX_INTERVAL_MS[outlook?.plan.level]) return false;
  const now = Date.now();
  const dueAt = Math.min(outlook.plan.changesAt, outlook.checkInAt);
  if (now < state.seenAt || now >= dueAt) return false;
  const before = JSON.stringify(state);
  const trial = JSON.parse(before);
  for (const reading of readings) noteFix(trial, reading, now);
  return JSON.stringify(trial) === before;
}

export async function readBattery() {
  const level = await getBatteryLevelAsync().catch(logFailure('read the battery'));
  return level >= 0 ? Math.round(level * 100) : null;
}

/** Returns null until the state has been read, and then the same object until it changes. */
export function getTrackingStatus() {
  return status;
}

export const onTrackingStatus = statusListeners.add;

function saveState() {
  return state.enabled ? writeStored(STATE_KEY, state) : AsyncStorage.removeItem(STATE_KEY);
}

function publishStatus(next) {
  if (JSON.stringify(next) === JSON.stringify(status)) return;
  status = next;
  statusListeners.notify();
}
