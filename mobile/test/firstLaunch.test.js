/** @jest-environment ./test/support/withBackend.mjs */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { APP_SCHEME } from '../src/utils/links';
import { openApp, setLocationAccess, tour } from './support/app';

const REACHABLE = 'Alerts reach this phone while the app is closed';
const UNREACHABLE = 'Alerts come only while the app is open';
const NEVER_ASKED = {
  status: Platform.select({ ios: 'undetermined', android: 'denied' }),
  canAskAgain: true,
};

const ownMap = tour['map-empty'];
const ownSettings = { ...ownMap, path: tour.settings.path };
// A tap does not wait for its handler, which may itself be waiting for a dialog's answer.
const tap = async (text) => void fireEvent.press(await screen.findByText(text));
const setNotificationAccess = (answer) =>
  Notifications.getPermissionsAsync.mockResolvedValue(answer);

// These reach only what listens as the bundle loads, which is all that runs with no screen.
const [sendUrl, sendAppState] = [Linking, AppState].map(({ addEventListener }) => {
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener);
  return (event) => Promise.all(listeners.map((listener) => listener(event)));
});

beforeEach(async () => {
  await AsyncStorage.multiRemove(['pref:standby', 'pref:notifications']);
  Constants.expoConfig.extra.lacksAndroidMapsKey = false;
  setNotificationAccess({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    setNotificationAccess({ status: 'granted' });
  });
});

test('a fresh install is asked for location and for notifications, each with its reason', async () => {
  setNotificationAccess(NEVER_ASKED);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    setLocationAccess('always');
    return { granted: true };
  });
  await openApp(ownMap);
  await tap('Turn on');
  const background = Platform.select({
    ios: /indicator then stays on/,
    android: /Allow all the time/,
  });
  for (const reason of [/listed under Visibility/, background, /Without notifications/]) {
    await screen.findByText(reason);
    await tap('Continue');
  }
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});

test('a phone that was never asked for notifications has a banner, which asks and then goes', async () => {
  setNotificationAccess(NEVER_ASKED);
  await openApp(ownMap);
  await screen.findByText('Notifications are off');
  await tap('Turn on notifications');
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('with notifications refused, Settings says so and leads to the phone’s settings', async () => {
  setNotificationAccess({ status: 'denied', canAskAgain: false });
  Notifications.requestPermissionsAsync.mockResolvedValue();
  await openApp(ownSettings);
  await screen.findByText(UNREACHABLE);
  await tap('Turn on notifications');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
});

test('with only the alerts’ channel turned off, Android does not claim that they get through', async () => {
  const importance = Notifications.AndroidImportance.NONE;
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
  await openApp(ownSettings);
  const line = Platform.select({ android: UNREACHABLE, ios: REACHABLE });
  expect(await screen.findByText(line)).toBeVisible();
});

test('without location, Settings says why alerts do not reach the closed app', async () => {
  setLocationAccess('denied');
  await openApp(ownSettings);
  expect(await screen.findByText(/only with access to location/)).toBeVisible();
});

test('Settings says that alerts get through, and an iPhone has a switch for standby', async () => {
  await openApp(ownSettings);
  await screen.findByText(REACHABLE);
  if (Platform.OS === 'android') return expect(screen.queryByText('Standby')).toBeNull();

  await tap('Standby');
  await screen.findByText(/no arrival alerts or pickup updates/);
  await tap('Turn off');
  await screen.findByText(/Standby is off/);
  await tap('Turn on standby');
  expect(await screen.findByText(REACHABLE)).toBeVisible();
});

test('a notification that launches the app opens what it is about, once', async () => {
  const data = { type: 'place:arrive', memberId: tour['child-map'].as.id };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  await openApp(tour.map);
  expect((await screen.findAllByText(/Arrived at School/))[0]).toBeVisible();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a link is followed when it opens an app that was running with no screen', async () => {
  await sendUrl({ url: APP_SCHEME + ownSettings.path });
  await openApp(ownMap);
  expect(await screen.findByText(REACHABLE)).toBeVisible();
  await sendAppState('background');
});

test('a build with no maps key says so on Android, and still has its map on iOS', async () => {
  Constants.expoConfig.extra.lacksAndroidMapsKey = true;
  await openApp(tour.map);
  if (Platform.OS === 'ios') return expect(await screen.findByTestId('native-map')).toBeVisible();
  await screen.findByText(/no Google Maps key/);
  expect(screen.queryByTestId('native-map')).toBeNull();
});
