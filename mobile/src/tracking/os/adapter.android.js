import { MINUTE } from '@family/common/time';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { readStored, writeStored } from '../../api/storage';
import { t } from '../../i18n';
import { FIX_INTERVAL_MS } from '../engine/plan';
import { defineTasks, distrustRegions, monitorRegions, stopUpdates } from './expoLocation';

export { readAccess, readFix, requestAccess } from './expoLocation';

// Options that hold the foreground service cannot be changed from the background. So one fixed
// task holds it, and a second is switched on and off for high accuracy.
const REST_TASK = 'rest';
const PRECISE_TASK = 'precise';
const RESTORED_KEY = 'tracking:restRestoredAt';

// With no distance filter these fixes are also the app's alarm clock, as its timers do not run.
const REST_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: 5 * MINUTE,
  distanceInterval: 0,
};

// What this process has started: nothing yet (null), 'stopped', 'bare' or 'withService'.
let resting = null;
let preciseInterval;

export const sharesWhenClosed = true;

export function listen(handlers) {
  defineTasks([REST_TASK, PRECISE_TASK], handlers);
}

export async function applyPlan({ level, regions }, { always, foreground, justOpened }) {
  // A task without the service needs "Allow all the time", and is starved unless one is running.
  const streaming = always && (foreground || resting === 'withService');
  await setPreciseInterval((streaming && FIX_INTERVAL_MS[level]) || null);

  // When blocked the service is left running, since it could not be restarted from the background.
  if (level === 'off') await stopResting();
  else if (level !== 'blocked') await startResting({ always, foreground });

  // Android drops all geofences when location is switched off.
  if (justOpened || level === 'blocked') await distrustRegions();
  if (level !== 'blocked') await monitorRegions(regions);
  return { streaming, reachable: resting === 'withService' };
}

export function openSettings(permission) {
  return permission === 'servicesOff'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

async function setPreciseInterval(timeInterval) {
  if (timeInterval === preciseInterval) return;
  if (timeInterval) {
    const options = { accuracy: Location.Accuracy.High, timeInterval, distanceInterval: 0 };
    await Location.startLocationUpdatesAsync(PRECISE_TASK, options);
  } else {
    await stopUpdates(PRECISE_TASK);
  }
  preciseInterval = timeInterval;
}

async function stopResting() {
  if (resting !== 'stopped') await stopUpdates(REST_TASK);
  resting = 'stopped';
}

async function startResting({ always, foreground }) {
  if (resting === 'withService') return;
  if (foreground) {
    const foregroundService = {
      notificationTitle: t('tracking.service.title'),
      notificationBody: t('tracking.service.body'),
    };
    await Location.startLocationUpdatesAsync(REST_TASK, { ...REST_OPTIONS, foregroundService });
    resting = 'withService';
  } else if (always && resting !== 'bare') {
    await restoreInterval();
  }
}

// Options restored after the process died have lost `timeInterval`. Applying them again brings a
// fix, which may start yet another process, so it is done at most once a minute.
async function restoreInterval() {
  if (Math.abs(Date.now() - (await readStored(RESTORED_KEY, 0))) < MINUTE) return;
  await writeStored(RESTORED_KEY, Date.now());
  await Location.startLocationUpdatesAsync(REST_TASK, REST_OPTIONS);
  resting = 'bare';
}
