import { GeofencingEventType } from './geofences.js';
import { Accuracy } from './locationStreams.js';
import { notificationFunctions } from './notificationCentre.js';

export const SERVER_ADDRESS = 'http://family.test';

const BUILDERS = {
  'expo-location': locationModule,
  'expo-task-manager': taskManagerModule,
  'expo-notifications': notificationsModule,
  'expo-battery': batteryModule,
  'expo-background-fetch': backgroundFetchModule,
  'expo-constants': () => ({
    default: { expoConfig: { extra: { serverAddress: SERVER_ADDRESS } } },
  }),
  'react-native': reactNativeModule,
  '@react-native-async-storage/async-storage': storageModule,
  '@react-native-community/netinfo': netInfoModule,
};

export const NATIVE_MODULE_NAMES = Object.keys(BUILDERS);

/** The `require` through which one process reaches the phone. */
export function nativeRequire(phone, process) {
  return (name) => ({ __esModule: true, ...BUILDERS[name](phone, process) });
}

function nativeFunctions(process, functions) {
  return Object.fromEntries(
    Object.entries(functions).map(([name, implementation]) => [
      name,
      process.native(implementation),
    ]),
  );
}

function permissionReply(status, details) {
  return { status, granted: status === 'granted', ...details };
}

function locationModule(phone, process) {
  const { location } = phone;
  const refusal = () => (phone.permission === 'undetermined' ? 'undetermined' : 'denied');
  const inUse = () => {
    const rough = phone.permission === 'approximate';
    const accuracy = { ios: rough ? 'reduced' : 'full', android: rough ? 'coarse' : 'fine' };
    const details = { [phone.platform]: { accuracy: accuracy[phone.platform] } };
    return permissionReply(phone.isAllowed ? 'granted' : refusal(), details);
  };
  const background = () => permissionReply(phone.isAllowedAlways ? 'granted' : refusal());
  const recordingFaults =
    (call) =>
    (...values) => {
      try {
        return call(...values);
      } catch (error) {
        phone.faults.push(error);
        throw error;
      }
    };
  return {
    Accuracy,
    GeofencingEventType,
    ...nativeFunctions(process, {
      hasServicesEnabledAsync: () => phone.servicesOn,
      getForegroundPermissionsAsync: inUse,
      getBackgroundPermissionsAsync: background,
      // The simulated owner says yes to any prompt that the OS still shows.
      requestForegroundPermissionsAsync() {
        if (phone.permission === 'undetermined') phone.setPermission('whileUsing');
        return inUse();
      },
      requestBackgroundPermissionsAsync() {
        if (phone.permission === 'whileUsing') phone.setPermission('always');
        return background();
      },
      getCurrentPositionAsync: (options) => location.readOnce(options),
      hasStartedLocationUpdatesAsync: (name) => location.taskNames.includes(name),
      startLocationUpdatesAsync: recordingFaults((...values) => location.startUpdates(...values)),
      stopLocationUpdatesAsync: recordingFaults((name) => location.stopTask(name)),
      startGeofencingAsync: recordingFaults((...values) => location.startGeofencing(...values)),
    }),
  };
}

function taskManagerModule({ location, alarm }, process) {
  return {
    defineTask: (name, task) => process.tasks.set(name, task),
    ...nativeFunctions(process, {
      isTaskRegisteredAsync: (name) =>
        name === alarm.task?.name || location.taskNames.includes(name),
      unregisterTaskAsync: (name) =>
        name === alarm.task?.name ? alarm.unregister() : location.stopTask(name),
    }),
  };
}

function notificationsModule(phone, process) {
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    ...nativeFunctions(process, notificationFunctions(phone)),
  };
}

function backgroundFetchModule(phone, process) {
  return nativeFunctions(process, {
    registerTaskAsync(name, options) {
      if (!process.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
      phone.alarm.task = { name, options };
    },
  });
}

function batteryModule(phone, process) {
  return {
    getBatteryLevelAsync: process.native(() => phone.batteryPct / 100),
    addBatteryLevelListener: (listener) => process.listeners.battery.add(listener),
  };
}

function reactNativeModule(phone, process) {
  return {
    Platform: { OS: phone.platform },
    AppState: {
      get currentState() {
        return phone.foreground ? 'active' : 'background';
      },
      addEventListener: (type, listener) => process.listeners.appState.add(listener),
    },
  };
}

function storageModule(phone, process) {
  const { storage } = phone;
  const remove = (keys) => {
    for (const key of keys) storage.delete(key);
  };
  return {
    default: nativeFunctions(process, {
      getItem: (key) => storage.get(key) ?? null,
      setItem(key, text) {
        storage.set(key, text);
        phone.onWrite?.(key, text);
      },
      removeItem: (key) => remove([key]),
      multiRemove: remove,
      getAllKeys: () => [...storage.keys()],
    }),
  };
}

function netInfoModule(phone, process) {
  return {
    default: {
      configure() {},
      addEventListener(listener) {
        process.listeners.network.add(listener);
        const read = process.native(() => phone.networkInfo);
        read().then(listener);
      },
    },
  };
}
