import { SECOND } from '@family/common/time';
import { logFailure } from '../../api/logFailure';

// A browser shares only while its page is open. This uses its own API, because expo-location's
// wrapper serves stale positions and can lose a watch.

const PERMISSIONS = { granted: 'whileUsing', prompt: 'undetermined', denied: 'denied' };
const READ_TIMEOUT_MS = 15 * SECOND;

let handlers;
let permissionStatus;
let watchId = null;
// Some browsers go on saying "prompt" after allowing a page for one visit.
let allowedThisVisit = false;

export const sharesWhenClosed = false;
export const hasStandby = false;
export const openSettings = null;

export function listen(given) {
  handlers = given;
}

export async function readAccess() {
  if (!window.isSecureContext || !navigator.geolocation) return { permission: 'servicesOff' };
  if (!permissionStatus) {
    permissionStatus = await navigator.permissions.query({ name: 'geolocation' });
    permissionStatus.addEventListener('change', () => {
      allowedThisVisit = false;
      handlers.onChange();
    });
  }
  return { permission: PERMISSIONS[allowedThisVisit ? 'granted' : permissionStatus.state] };
}

export async function requestAccess() {
  allowedThisVisit = await readFix({ precise: false }).then(
    () => true,
    (error) => error.code !== error.PERMISSION_DENIED,
  );
  return allowedThisVisit;
}

export function readFix({ precise }) {
  const options = { enableHighAccuracy: precise, maximumAge: 0, timeout: READ_TIMEOUT_MS };
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      reject,
      options,
    );
  });
}

export async function applyPlan({ level }) {
  const watching = !['off', 'blocked', 'listen'].includes(level);
  if (watching && watchId === null) {
    watchId = navigator.geolocation.watchPosition(
      (position) => handlers.onFixes([toFix(position)]),
      logFailure('follow the position'),
    );
  } else if (!watching && watchId !== null) {
    navigator.geolocation.clearWatch(watchId);
    watchId = null;
  }
  return { streaming: false, reachable: true };
}

// A browser that has not moved repeats its timestamp, and an arrival needs two different times.
function toFix({ coords }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy || null,
    recordedAt: Date.now(),
  };
}
