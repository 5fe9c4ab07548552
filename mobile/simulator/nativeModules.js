import { GeofencingEventType } from './geofences.js';
import { Accuracy } from './locationStreams.js';

export const SERVER_ADDRESS = 'http://family.test';

const BUILDERS = {
  'expo-location': locationModule,
  'expo-task-manager': taskManagerModule,
  'expo-notifications': notificationsModule,
  'expo-battery': (phone, process) => ({ getBatteryLevelAsync: process.native(() => 0.8) }),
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

function taskManagerModule({ location }, process) {
  return {
    defineTask: (name, task) => process.tasks.set(name, task),
    ...nativeFunctions(process, {
      isTaskRegisteredAsync: (name) => location.taskNames.includes(name),
      unregisterTaskAsync: (name) => location.stopTask(name),
    }),
  };
}

function notificationsModule(phone, process) {
  const scheduled = phone.scheduledNotifications;
  const permission = () => permissionReply(phone.notificationPermission);
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    ...nativeFunctions(process, {
      getPermissionsAsync: permission,
      requestPermissionsAsync() {
        if (phone.notificationPermission === 'undetermined')
          phone.notificationPermission = 'granted';
        return permission();
      },
      setNotificationChannelAsync: () => null,
      scheduleNotificationAsync({ identifier: id, content, trigger }) {
        const show = () => {
          scheduled.delete(id);
          if (permission().granted) phone.notifications.push({ id, ...content, at: Date.now() });
        };
        clearTimeout(scheduled.get(id));
        if (trigger?.date) scheduled.set(id, setTimeout(show, trigger.date - phone.now()));
        else show();
      },
      cancelAllScheduledNotificationsAsync() {
        for (const timer of scheduled.values()) clearTimeout(timer);
        scheduled.clear();
      },
      dismissAllNotificationsAsync() {
        for (const notification of phone.notifications) notification.dismissed = true;
      },
    }),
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
        const read = process.native(() => ({ isConnected: phone.network !== 'offline' }));
        read().then(listener);
      },
    },
  };
}
