/** @jest-environment ./test/support/withBackend.mjs */
import { TZDate } from '@date-fns/tz';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { fitToCoordinates } from 'react-native-maps';
import { openApp, pay, setLocationAccess, tour } from './support/app';

const { cachedFiles } = jest.requireMock('expo-file-system');
const dana = tour.map.as;
const mia = tour['child-map'].as;
const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const tap = async (text) => fireEventAsync.press(await screen.findByText(text));
const nativeMap = () => screen.getByTestId('native-map');

async function markerOf({ id }) {
  await screen.findByTestId(`pin-${id}`);
  const markers = screen.getAllByTestId('native-marker');
  return markers.find((marker) => within(marker).queryByTestId(`pin-${id}`));
}

describe('the map', () => {
  test('draws pins and places where the server has them, and a pin opens its member', async () => {
    const { location } = await dana.sees(mia);
    const { places } = await dana.get('/places');
    await openApp(tour.map);

    const marker = await markerOf(mia);
    expect(marker.props.coordinate).toEqual(coordinateOf(location));
    const drawn = screen
      .getAllByTestId('native-circle')
      .map(({ props }) => [props.center, props.radius]);
    expect(places).toHaveLength(3);
    for (const place of places) expect(drawn).toContainEqual([coordinateOf(place), place.radiusM]);
    expect(drawn).toContainEqual([coordinateOf(location), location.accuracyM]);

    await fireEventAsync.press(marker);
    expect((await screen.findAllByText(/Arrived at School/))[0]).toBeVisible();
  });

  test('is padded and fitted around the pins only once the native map is ready', async () => {
    await openApp(tour.map);
    const { latitude } = (await markerOf(mia)).props.coordinate;
    const layout = { width: 390, height: 800 };
    await fireEventAsync(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
    expect(nativeMap().props.mapPadding).toBeUndefined();
    expect(fitToCoordinates).not.toHaveBeenCalled();

    await fireEventAsync(nativeMap(), 'mapReady');
    expect(nativeMap().props.mapPadding).toEqual({ top: 0, bottom: 0, left: 0, right: 0 });
    const [[southWest, northEast]] = fitToCoordinates.mock.lastCall;
    expect(southWest.latitude).toBeLessThanOrEqual(latitude);
    expect(northEast.latitude).toBeGreaterThanOrEqual(latitude);
  });

  test('moves a place to where it is tapped', async () => {
    const coordinate = { latitude: 47.15, longitude: 9.52 };
    await openApp(tour.place);
    await screen.findByText(tour.place.shows);
    await fireEventAsync.press(nativeMap(), { nativeEvent: { coordinate } });
    expect(screen.getByTestId('native-circle').props.center).toEqual(coordinate);
  });
});

test('a leg is saved with the date and times from the phone’s pickers', async () => {
  const year = new Date().getFullYear() + 1;
  const [start, end] = [new Date(year, 0, 15, 9, 5), new Date(year, 0, 15, 9, 40)];
  await openApp(tour.leg);
  await screen.findByText('Starts');

  for (const [label, picked] of Object.entries({ Date: start, Starts: start, Ends: end })) {
    if (Platform.OS === 'android') await tap(label);
    await fireEventAsync(screen.getByLabelText(label), 'valueChange', {}, picked);
  }
  expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(
    Platform.select({ ios: 3, android: 0 }),
  );
  await tap('Save');

  await screen.findAllByText(/To your stop:/);
  // The picked clock time is read in the carpool's zone, whatever the phone's.
  const { carpool, legs } = await dana.get(`/${tour.carpool.path}`);
  const { windowStart, windowEnd } = legs.at(-1);
  expect([windowStart, windowEnd].map(Date.parse)).toEqual(
    [5, 40].map((minute) => +new TZDate(year, 0, 15, 9, minute, carpool.timeZone)),
  );
});

test('a child’s export goes to the share sheet, and its file is deleted on leaving', async () => {
  await openApp(tour['child-data']);
  await tap('Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('application/json');
  const { profile, points } = JSON.parse(cachedFiles().get(uri));
  expect(profile.displayName).toBe('Mia');
  expect(points).toHaveLength(6);

  await fireEventAsync.press(screen.getByLabelText('Back'));
  await waitFor(() => expect(cachedFiles().size).toBe(0));
});

test('a card paid in the in-app browser verifies consent, however the browser closes', async () => {
  openAuthSessionAsync.mockImplementation(async (url) => {
    await pay(url);
    return Platform.select({ ios: { type: 'success' }, android: { type: 'dismiss' } });
  });
  await openApp(tour.consent);
  await tap(/I am Zoe’s parent/);
  await tap('Agree and continue');
  await tap('Continue to the payment page');

  expect(await screen.findByText('Consent verified. The $1 hold is released.')).toBeVisible();
  expect(openAuthSessionAsync.mock.calls).toEqual([
    [expect.any(String), 'familycarpool://consent-return', { preferEphemeralSession: true }],
  ]);
  const { members } = await tour.consent.as.get('/members');
  expect(members.find(({ role }) => role === 'child').consentStatus).toBe('verified');
});

test.each([
  ['denied', 'Location access is denied'],
  ['whileUsing', 'Arrivals are unreliable'],
  ['servicesOff', 'Location services are off'],
])('with location %s, the banner leads to the phone’s settings', async (access, title) => {
  setLocationAccess(access);
  await openApp(tour['map-empty']);
  await screen.findByText(title);
  const banner = within(screen.UNSAFE_getByProps({ title }));
  await fireEventAsync.press(banner.getByText('Settings'));

  const toLocationSwitch = Platform.OS === 'android' && access === 'servicesOff';
  expect(Linking.openSettings).toHaveBeenCalledTimes(toLocationSwitch ? 0 : 1);
  expect(Linking.sendIntent.mock.calls).toEqual(
    toLocationSwitch ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
});
