import { addBatteryLevelListener } from 'expo-battery';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { logFailure } from '../../api/logFailure';
import { readStored, writeStored } from '../../api/storage';

// This is what the iOS and Android adapters have in common.

const REGION_TASK = 'places';
const REGIONS_KEY = 'tracking:regions';
const GPS_ACCURACY_M = 15;

/** This must run as the bundle loads, because an event for an undefined task unregisters it. */
export function defineTasks(
  { onFixes, onRegion, onChange },
  { locationTasks, alarmTask, runTask = (start) => start() },
) {
  const define = (name, handle) =>
    TaskManager.defineTask(name, ({ data, error }) => {
      if (error) logFailure(`run the ${name} task`)(error);
      return runTask(() => (error ? onChange() : handle(data)));
    });
  if (alarmTask) define(alarmTask, onChange);
  for (const name of locationTasks) define(name, ({ locations }) => onFixes(locations.map(toFix)));
  define(REGION_TASK, ({ eventType, region }) =>
    onRegion({
      placeId: region.identifier,
      inside: eventType === Location.GeofencingEventType.Enter,
    }),
  );
  addBatteryLevelListener(onChange);
}

export async function readAccess() {
  const [servicesOn, inUse, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  const always = background.granted;
  if (!servicesOn) return { permission: 'servicesOff', always };
  if (!inUse.granted) return { permission: inUse.status, always };
  // Approximate location still reads as granted.
  if (inUse.ios?.accuracy === 'reduced' || inUse.android?.accuracy === 'coarse') {
    return { permission: 'approximate', always };
  }
  return { permission: always ? 'always' : 'whileUsing', always };
}

/** `step` is 'location' or 'always'. Resolves to whether it was granted. */
export async function requestAccess(step) {
  const answer = await (step === 'always'
    ? Location.requestBackgroundPermissionsAsync()
    : Location.requestForegroundPermissionsAsync());
  return answer.granted;
}

export async function readFix({ precise }) {
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  return toFix(
    await Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false }),
  );
}

export async function stopUpdates(task) {
  if (await Location.hasStartedLocationUpdatesAsync(task)) {
    await Location.stopLocationUpdatesAsync(task);
  }
}

export async function unregisterTask(task) {
  if (await TaskManager.isTaskRegisteredAsync(task)) await TaskManager.unregisterTaskAsync(task);
}

/** Registers only a changed list, because each registration wakes the app for every region. */
export async function monitorRegions(regions) {
  if (JSON.stringify(await readStored(REGIONS_KEY)) === JSON.stringify(regions)) return;
  if (regions.length > 0) {
    await Location.startGeofencingAsync(
      REGION_TASK,
      regions.map(({ id, lat, lng, radiusM }) => ({
        identifier: id,
        latitude: lat,
        longitude: lng,
        radius: radiusM,
      })),
    );
  } else {
    // Unlike stopGeofencingAsync, this works after the permission has gone.
    await unregisterTask(REGION_TASK);
  }
  await writeStored(REGIONS_KEY, regions);
}

/** Makes the next `monitorRegions` register again, for when the OS may have dropped them. */
export function distrustRegions() {
  return writeStored(REGIONS_KEY, null);
}

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy || null,
    speedMps: speedOf(coords),
    recordedAt: Math.round(timestamp),
  };
}

// For an unknown speed iOS gives -1 and Android gives 0, so a 0 is believed only of a GPS fix.
function speedOf({ speed, accuracy }) {
  return speed > 0 || (speed === 0 && accuracy <= GPS_ACCURACY_M) ? speed : undefined;
}
