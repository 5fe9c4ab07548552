import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

// Stand-ins for native code that jest-expo does not cover. None of the app's own code is replaced.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const fitToCoordinates = jest.fn();
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates }));
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => <View testID="native-marker" {...props} />,
    Circle: (props) => <View testID="native-circle" {...props} />,
    Polyline: (props) => <View testID="native-polyline" {...props} />,
    fitToCoordinates,
  };
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { serverAddress: global.stage?.url } } },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }],
}));
jest.mock('expo-battery', () => ({
  getBatteryLevelAsync: async () => 0.8,
  addBatteryLevelListener: jest.fn(),
}));
jest.mock('expo-background-fetch', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'granted', granted: true }) },
  CameraView: 'CameraView',
}));

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
}));
jest.mock('expo-location', () => ({
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => false,
  startLocationUpdatesAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => null),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

// A cache folder in memory, which refuses a file whose folder has not been made.
jest.mock('expo-file-system', () => {
  const folders = new Map();
  class Directory {
    constructor(parent, name) {
      this.uri = `${parent}/${name}`;
    }
    get exists() {
      return folders.has(this.uri);
    }
    create() {
      if (!this.exists) folders.set(this.uri, new Map());
    }
    delete() {
      folders.delete(this.uri);
    }
  }
  class File {
    constructor(folder, name) {
      this.folder = folder;
      this.uri = `${folder.uri}/${name}`;
    }
    get exists() {
      return Boolean(folders.get(this.folder.uri)?.has(this.uri));
    }
    delete() {
      folders.get(this.folder.uri).delete(this.uri);
    }
    static async downloadFileAsync(url, file, { headers, signal, idempotent }) {
      const options = {
        headers,
        signal,
        adapter: 'http',
        responseType: 'text',
        validateStatus: null,
      };
      const { status, data } = await jest.requireActual('axios').get(url, options);
      if (status >= 300)
        throw new Error(`Unable to download a file: response has status ${status}`);
      if (file.exists && !idempotent) throw new Error('Destination already exists');
      folders.get(file.folder.uri).set(file.uri, data);
      return file;
    }
  }
  const cachedFiles = () => new Map([...folders.values()].flatMap((files) => [...files]));
  return { Directory, File, Paths: { cache: 'file:///cache' }, cachedFiles };
});
