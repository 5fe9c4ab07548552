import { MINUTE, SECOND } from '@family/common/time';
import { registerTaskAsync } from 'expo-background-fetch';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { readStored, writeStored } from '../../api/storage';
import { t } from '../../i18n';
import { FIX_INTERVAL_MS } from '../engine/plan';
import {
  defineTasks,
  distrustRegions,
  monitorRegions,
  stopUpdates,
  unregisterTask,
} from './expoLocation';

export { readAccess, readFix, requestAccess } from './expoLocation';

// Options that hold the foreground service cannot be changed from the background. So one fixed
// task holds it, and a second is switched on and off for quicker fixes.
const REST_TASK = 'rest';
const QUICK_TASK = 'precise';
const ALARM_TASK = 'alarm';
const RESTORED_KEY = 'tracking:restRestoredAt';

// Geofences notice movement and the alarm keeps time, so these fixes only back both up. With a
// distance filter, a still phone would get none.
const REST_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: 30 * MINUTE,
  distanceInterval: 0,
};

// With no signal and no network, only this alarm can wake the app to turn GPS off. The library
// sets it as the app leaves the screen, so it cannot be registered later, when GPS starts.
// Its successor, expo-background-task, runs only with a network.
const ALARM_OPTIONS = {
  minimumInterval: (10 * MINUTE) / SECOND,
  stopOnTerminate: false,
  startOnBoot: true,
};

// Each task is a job, and Android 16 rations their time. Under the service an upload runs on after
// its task has ended. Without the service the process ends with the task.
const LONGEST_TASK_MS = { withService: 3 * SECOND, bare: 14 * SECOND };

// What this process has started: nothing yet (null), 'stopped', 'bare' or 'withService'.
let resting = null;
let appliedQuickOptions;
let hasRunTask = false;

export const sharesWhenClosed = true;
export const hasStandby = false;

export function listen(handlers) {
  defineTasks(handlers, {
    locationTasks: [REST_TASK, QUICK_TASK],
    alarmTask: ALARM_TASK,
    runTask,
  });
}

function runTask(start) {
  hasRunTask = true;
  let timer;
  const limitMs = LONGEST_TASK_MS[resting] ?? LONGEST_TASK_MS.bare;
  const limit = new Promise((resolve) => (timer = setTimeout(resolve, limitMs)));
  return Promise.race([start(), limit]).finally(() => clearTimeout(timer));
}

export async function applyPlan(plan, { always, foreground, justOpened }) {
  const { level, regions, restingSpot } = plan;
  // A task without the service needs "Allow all the time", and is starved unless one is running.
  const streaming = always && (foreground || resting === 'withService');
  await setQuickOptions(streaming ? quickOptions(plan) : null);

  // When blocked the service is left running, since it could not be restarted from the background.
  if (level === 'off') await stopResting();
  else if (level !== 'blocked') await startResting({ always, foreground });

  // Android drops all geofences when location is switched off.
  if (justOpened || level === 'blocked') await distrustRegions();
  // It has no significant-change service, so a geofence around the resting spot stands in for one.
  if (level !== 'blocked') await monitorRegions(restingSpot ? [...regions, restingSpot] : regions);

  const reachable = resting === 'withService';
  // An app that is being opened also reads as in the background for a moment, but has run no task.
  const needsOpening = resting === 'bare' && hasRunTask;
  return { streaming, reachable, staysReachable: reachable, needsOpening };
}

export function openSettings(permission) {
  return permission === 'servicesOff'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

function quickOptions({ level, wakeEveryMs }) {
  const preciseMs = FIX_INTERVAL_MS[level];
  if (preciseMs) return { accuracy: Location.Accuracy.High, timeInterval: preciseMs };
  return wakeEveryMs && { accuracy: Location.Accuracy.Balanced, timeInterval: wakeEveryMs };
}

async function setQuickOptions(options) {
  if (JSON.stringify(options) === JSON.stringify(appliedQuickOptions)) return;
  if (options)
    await Location.startLocationUpdatesAsync(QUICK_TASK, { ...options, distanceInterval: 0 });
  else await stopUpdates(QUICK_TASK);
  appliedQuickOptions = options;
}

async function stopResting() {
  if (resting === 'stopped') return;
  await stopUpdates(REST_TASK);
  await unregisterTask(ALARM_TASK);
  resting = 'stopped';
}

async function startResting({ always, foreground }) {
  if (resting === 'withService') return;
  if (foreground) {
    const foregroundService = {
      notificationTitle: t('tracking.service.title'),
      notificationBody: t('tracking.service.body'),
    };
    await registerTaskAsync(ALARM_TASK, ALARM_OPTIONS);
    await Location.startLocationUpdatesAsync(REST_TASK, { ...REST_OPTIONS, foregroundService });
    resting = 'withService';
  } else {
    resting = 'bare';
    if (always) await restoreInterval();
  }
}

// Options restored after the process died have lost `timeInterval`, and a phone that booted with
// location off has not started them at all. Applying them again brings a fix, which may start yet
// another process, so it is done at most once a minute.
async function restoreInterval() {
  if (Math.abs(Date.now() - (await readStored(RESTORED_KEY, 0))) < MINUTE) return;
  await writeStored(RESTORED_KEY, Date.now());
  await Location.startLocationUpdatesAsync(REST_TASK, REST_OPTIONS);
}
