import { cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import axios from 'axios';
import * as Location from 'expo-location';
import { format } from 'node:util';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { AppState, Linking } from 'react-native';
import App from '../../App';
import { api } from '../../src/api/client';
import { saveCredentials, wipeDevice } from '../../src/api/credentials';
import { disconnectSocket } from '../../src/api/socket';
import { APP_SCHEME } from '../../src/utils/links';

export const { pay, tour } = global.stage;

const HOME = { latitude: 47.1425, longitude: 9.5148, accuracy: 10 };

configure({ asyncUtilTimeout: 30_000 });

const requests = new Set();
api.defaults.adapter = (config) => {
  const request = axios.getAdapter('http')(config);
  requests.add(request);
  return request.finally(() => requests.delete(request));
};

let complaints;
let position;

beforeEach(() => {
  // Replies and socket events come from a real server, at moments that no act() can wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  AppState.currentState = 'active';
  position = HOME;
  setLocationAccess('always');
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

// Any warning from React, the navigator or the app fails the test that caused it.
afterEach(async () => {
  disconnectSocket();
  await allAnswered();
  await cleanupAsync();
  await wipeDevice();
  await allAnswered();
  expect(complaints).toEqual([]);
});

/** Launches the whole app by a link, signed in `as` one of the tour's people. */
export async function openApp({ as, path }) {
  Linking.getInitialURL.mockResolvedValue(APP_SCHEME + path);
  // A phone stays where the tour put it, or it would end a pickup that a later stop shows.
  if (as?.at) position = { ...HOME, latitude: as.at.lat, longitude: as.at.lng };
  if (as) await saveCredentials(as);
  await renderAsync(<App />);
}

/** `access` is 'always', 'whileUsing', 'denied' or 'servicesOff'. */
export function setLocationAccess(access) {
  const answer = (granted) => ({ granted, status: granted ? 'granted' : 'denied' });
  Location.hasServicesEnabledAsync.mockResolvedValue(access !== 'servicesOff');
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer(access !== 'denied'));
  Location.getBackgroundPermissionsAsync.mockResolvedValue(answer(access === 'always'));
  Location.getCurrentPositionAsync.mockImplementation(async () => ({
    coords: position,
    timestamp: Date.now(),
  }));
}

async function allAnswered() {
  do {
    await Promise.allSettled([...requests]);
    await nextTurn();
  } while (requests.size > 0);
}
