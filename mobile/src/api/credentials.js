import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE, SECOND } from '@family/common/time';
import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';
import { createListeners } from './listeners';
import { currentServer, loadServer, saveServer } from './serverAddress';
import { readStored, writeStored } from './storage';

const CREDENTIALS_KEY = 'credentials';
const REMOVED_KEY = 'deviceRemoved';
const PREFERENCE_PREFIX = 'pref:';
const REFRESH_EARLY_MS = MINUTE;

const changing = new Mutex();
const wipeListeners = createListeners();
const endListeners = createListeners();

/**
 * They are read from storage each time, because another browser tab may have rotated them. Once
 * this has resolved, `currentServer()` is the server that they belong to.
 */
export async function loadCredentials() {
  const credentials = await readStored(CREDENTIALS_KEY);
  await loadServer({ isSignedIn: credentials !== null });
  return currentServer() ? credentials : null;
}

/** Points a signed-out phone at another server, leaving nothing of the last. Says whether it did. */
export function moveToServer(address) {
  return changing.runExclusive(async () => {
    if (await loadCredentials()) return false;
    await wipe(false);
    await saveServer(address);
    return true;
  });
}

/** Takes `{ accessToken, refreshToken }`, or a child's `{ deviceToken }`. */
export function saveCredentials(tokens) {
  return changing.runExclusive(async () => {
    await loadServer({ isSignedIn: true });
    await store(tokens);
    await AsyncStorage.removeItem(REMOVED_KEY);
  });
}

/** Stores refreshed tokens, unless their owner signed out while the refresh was on its way. */
export function replaceCredentials(previous, tokens) {
  return whileCurrent(previous, () => store(tokens));
}

/** Stops tracking and erases everything but the `pref:` keys. */
export function wipeDevice({ keepCredentials = false } = {}) {
  return changing.runExclusive(() => wipe(keepCredentials));
}

/** For credentials the server has refused for good. A late refusal spares any newer sign-in. */
export async function endCredentials(refused) {
  const reason = refused.deviceToken ? 'removed' : 'signedOut';
  const ended = await whileCurrent(refused, async () => {
    await wipe(false);
    if (reason === 'removed') await writeStored(REMOVED_KEY, true);
  });
  if (ended) await endListeners.notify(reason);
}

/** True from a child's device being removed until it is wiped or signed in again. */
export function wasDeviceRemoved() {
  return readStored(REMOVED_KEY, false);
}

/** The callback gets 'removed' or 'signedOut', once the wipe is done. */
export const onCredentialsEnded = endListeners.add;

/** The wipe waits for the callback, which must not wait for the network. */
export const onBeforeWipe = wipeListeners.add;

export function bearerToken(credentials) {
  return credentials?.deviceToken ?? credentials?.accessToken;
}

function store({ accessToken, refreshToken, deviceToken }) {
  if (deviceToken) return writeStored(CREDENTIALS_KEY, { deviceToken });
  // The token's lifetime is counted on this phone's clock, so that a wrong clock does no harm.
  const { iat, exp } = jwtDecode(accessToken);
  const refreshAt = Date.now() + (exp - iat) * SECOND - REFRESH_EARLY_MS;
  return writeStored(CREDENTIALS_KEY, { accessToken, refreshToken, refreshAt });
}

function whileCurrent(credentials, change) {
  return changing.runExclusive(async () => {
    if (bearerToken(await loadCredentials()) !== bearerToken(credentials)) return false;
    await change();
    return true;
  });
}

async function wipe(keepCredentials) {
  await wipeListeners.notify({ keepCredentials });
  const kept = (key) =>
    key.startsWith(PREFERENCE_PREFIX) || (keepCredentials && key === CREDENTIALS_KEY);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !kept(key)));
}
