import AsyncStorage from '@react-native-async-storage/async-storage';
import { callWithoutToken } from './client';
import { logFailure } from './logFailure';
import { currentServer } from './serverAddress';
import { readStored, writeStored } from './storage';

// A phone that signs out offline still has to tell its server. Until it does, the family is not
// shown "Signed out", and the dead sign-in stays the member's sharing device.

const PREFIX = 'pref:signOut:';

/** Keeps, through the wipe, a key that can do nothing but end this sign-in. */
export function noteSignOut(signOutKey) {
  return writeStored(PREFIX + signOutKey, currentServer());
}

/** Sends each key to the server that gave it. It waits only for the present server. */
export async function sendSignOuts() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  for (const key of keys) {
    const server = await readStored(key);
    const sending = server && send(server, key).catch(logFailure('finish signing out'));
    if (server === currentServer()) await sending;
  }
}

async function send(server, key) {
  const data = { signOutKey: key.slice(PREFIX.length) };
  await callWithoutToken(server, { method: 'post', url: '/auth/late-logout', data });
  await AsyncStorage.removeItem(key);
}
