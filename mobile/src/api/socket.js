import { CLOSED_PACES_MS, ON_SCREEN_PACE_MS } from '@family/common/heartbeat';
import { MINUTE, SECOND } from '@family/common/time';
import { io } from 'socket.io-client';
import { freshCredentials, recoverFromRefusal } from './client';
import { bearerToken, endCredentials, loadCredentials, onBeforeWipe } from './credentials';
import { followBeats } from './heartbeat';
import { createListeners } from './listeners';
import { logFailure } from './logFailure';
import { currentServer, onServerChanged } from './serverAddress';

const FIRST_RETRY_MS = SECOND;
const LONGEST_RETRY_MS = { foreground: 15 * SECOND, background: 4 * MINUTE };
const LONGEST_OPENING_MS = 45 * SECOND;
const STEADY_CONNECTION_MS = MINUTE;
const PROMPT_RETRIES = 6;

// In the foreground the screens decide whether the socket is open, and in the background the
// location engine does.
let wantedByScreens = false;
let wantedInBackground = false;
let inBackground = false;
let closedPaceMs = CLOSED_PACES_MS[0];

let socket = null;
let socketAddress = null;
let beats = null;
let isOpening = false;
let openedAt = 0;
let presented = null;
let failures = 0;
let retryAt = 0;
let retryTimer;

const subscriptions = new Set();
const beatListeners = createListeners();
const lostBeatListeners = createListeners();

export function connectSocket() {
  wantedByScreens = true;
  retryAt = 0;
  settle();
}

export function disconnectSocket() {
  wantedByScreens = false;
  wantedInBackground = false;
  settle();
}

/** The engine calls this at each wake. The server sends a background socket only what is urgent. */
export function steerSocket({ background, keepOpen, paceMs }) {
  wantedInBackground = keepOpen;
  closedPaceMs = paceMs;
  if (background !== inBackground) {
    inBackground = background;
    retryAt = 0;
    emitSocketEvent('app:background', background);
  }
  settle();
}

/** For a change of network, which kills a connection without closing it. */
export function reconnectSocket() {
  close();
  failures = 0;
  retryAt = 0;
  settle();
}

/**
 * For when a request has just got through. The radio is on anyway, so a beat costs nothing now and
 * puts off the next one, and a socket that is down has no reason to wait.
 */
export function noteServerReached() {
  retryAt = 0;
  settle();
  beats?.beatEarly();
}

export function isSocketConnected() {
  return Boolean(socket?.connected);
}

/** Whether the socket was lost so lately that it is worth waking the phone to try again. */
export function isSocketRecovering() {
  return failures > 0 && failures <= PROMPT_RETRIES;
}

/** Also takes 'connect', 'disconnect' and 'connect_error'. Returns the way to unsubscribe. */
export function onSocketEvent(name, listener) {
  const subscription = { name, listener };
  subscriptions.add(subscription);
  socket?.on(name, listener);
  return () => {
    subscriptions.delete(subscription);
    socket?.off(name, listener);
  };
}

/** Calls back with how long the connection had been idle, at each beat in the background. */
export const onBackgroundBeat = beatListeners.add;

/** Calls back when a connection in the background turns out to have died without a word. */
export const onBackgroundBeatLost = lostBeatListeners.add;

/** Dropped while disconnected, because an old "watching" must not wake a phone later. */
export function emitSocketEvent(name, payload) {
  if (isSocketConnected()) socket.emit(name, payload);
}

function settle() {
  clearTimeout(retryTimer);
  const isWanted = inBackground ? wantedInBackground : wantedByScreens;
  if (!isWanted || !currentServer()) return close();
  if (isSocketConnected()) return beats?.keepPace(inBackground ? closedPaceMs : ON_SCREEN_PACE_MS);
  const wait = (isOpening ? openedAt + LONGEST_OPENING_MS : retryAt) - Date.now();
  // A longer wait than any backoff means that the clock was set back.
  if (wait > 0 && wait <= LONGEST_RETRY_MS.background) retryTimer = setTimeout(settle, wait);
  else if (isOpening) retry({ atOnce: true });
  else open();
}

function open() {
  if (socketAddress !== currentServer()) createSocket(currentServer());
  isOpening = true;
  openedAt = Date.now();
  socket.connect();
}

function close() {
  isOpening = false;
  socket?.disconnect();
}

function retry({ atOnce = false } = {}) {
  const longest = LONGEST_RETRY_MS[inBackground ? 'background' : 'foreground'];
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures, longest);
  retryAt = atOnce ? 0 : Date.now() + backoff * (0.5 + Math.random() / 2);
  failures += 1;
  isOpening = false;
  // The library is still inside its own handler, and has to finish before it is closed.
  Promise.resolve().then(() => {
    close();
    settle();
  });
}

function createSocket(address) {
  socketAddress = address;
  socket = io(address, {
    transports: ['websocket'],
    query: { paced: 1 },
    forceNew: true,
    autoConnect: false,
    // The library does not retry a refused handshake, and its retries need timers, which stand
    // still in the background on Android. So all retries are made here.
    reconnection: false,
    auth: (send) => signIn(address, send),
  });
  for (const { name, listener } of subscriptions) socket.on(name, listener);
  // A connection that drops during the handshake raises neither 'disconnect' nor 'connect_error'.
  socket.io.on('close', (reason) => {
    if (isOpening && reason !== 'forced close') retry();
  });
}

async function signIn(address, send) {
  try {
    presented = await freshCredentials();
    // A token is shown only to the server that issued it.
    if (address !== currentServer()) return;
    send({ token: bearerToken(presented), background: inBackground });
  } catch (error) {
    logFailure('sign the socket in')(error);
    retry();
  }
}

function stopFollowingBeats() {
  beats?.stop();
  beats = null;
}

// Closing the transport, and not the socket, tells the screens that the connection was lost.
function abandonConnection() {
  stopFollowingBeats();
  if (inBackground) lostBeatListeners.notify();
  socket.io.engine.close();
}

onSocketEvent('connect', () => {
  isOpening = false;
  failures = 0;
  beats = followBeats(socket, {
    onBeat: (idleMs) => inBackground && beatListeners.notify(idleMs),
    onOverdue: abandonConnection,
  });
  // The app may have been opened or closed during the handshake.
  socket.emit('app:background', inBackground);
  settle();
});
onSocketEvent('disconnect', (reason) => {
  stopFollowingBeats();
  if (reason === 'io client disconnect') return;
  retry({ atOnce: inBackground && Date.now() - openedAt > STEADY_CONNECTION_MS });
});
onSocketEvent('connect_error', async (error) => {
  if (error.data?.code && presented) {
    await recoverFromRefusal(error.data.code, presented).catch(logFailure('refresh the sign-in'));
  }
  retry();
});
onSocketEvent('device:removed', async () => {
  const credentials = await loadCredentials();
  if (credentials) await endCredentials(credentials);
});
onBeforeWipe(({ keepCredentials }) => keepCredentials || disconnectSocket());
onServerChanged(() => socketAddress === currentServer() || reconnectSocket());
