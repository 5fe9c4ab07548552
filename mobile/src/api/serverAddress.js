import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { readServerAddress } from '../utils/links';
import { createListeners } from './listeners';
import { readStored, writeStored } from './storage';

const SERVER_KEY = 'pref:server';

/** The browser version is served by the backend itself, and talks to no other. */
export const canChooseServer = Platform.OS !== 'web';

const builtInAddress = Constants.expoConfig?.extra?.serverAddress ?? '';
const listeners = createListeners();
let address = canChooseServer ? readServerAddress(builtInAddress) : window.location.origin;
let isFinal = !canChooseServer;

/** The server's origin, or null on a phone that has none yet. Call it at each use. */
export function currentServer() {
  return address;
}

export const onServerChanged = listeners.add;

/**
 * Takes up the saved address. A phone that is signed in with the built-in address saves that one,
 * so that no later build can send its tokens elsewhere.
 */
export async function loadServer({ isSignedIn }) {
  if (isFinal) return;
  const saved = await readStored(SERVER_KEY);
  if (isFinal) return;
  if (saved) await takeUp(saved);
  else if (isSignedIn && address) await saveServer(address);
}

export async function saveServer(chosen) {
  await writeStored(SERVER_KEY, chosen);
  await takeUp(chosen);
}

function takeUp(saved) {
  address = saved;
  isFinal = true;
  return listeners.notify();
}
