import { MINUTE, SECOND } from '@family/common/time';
import { io } from 'socket.io-client';
import { freshCredentials, recoverFromRefusal } from './client';
import { bearerToken, endCredentials, loadCredentials, onBeforeWipe } from './credentials';
import { logFailure } from './logFailure';
import { serverAddress } from './serverAddress';

const FIRST_RETRY_MS = SECOND;
const LONGEST_RETRY_MS = { foreground: 15 * SECOND, background: 4 * MINUTE };

// In the foreground the screens decide whether the socket is open, and in the background the
// location engine does.
let wantedByScreens = false;
let wantedInBackground = false;
let inBackground = false;

let isOpening = false;
let presented = null;
let failures = 0;
let retryAt = 0;
let retryTimer;

const socket = io(serverAddress, {
  transports: ['websocket'],
  autoConnect: false,
  // The library does not retry a refused handshake, and its retries need timers, which stand
  // still in the background on Android. So all retries are made here.
  reconnection: false,
  auth: (send) => {
    freshCredentials()
      .then((credentials) => {
        presented = credentials;
        send({ token: bearerToken(credentials), background: inBackground });
      })
      .catch((error) => {
        logFailure('sign the socket in')(error);
        retryLater();
      });
  },
});

socket.on('connect', () => {
  isOpening = false;
  failures = 0;
  // The app may have been opened or closed during the handshake.
  socket.emit('app:background', inBackground);
});
socket.on('disconnect', (reason) => {
  if (reason !== 'io client disconnect') retryLater();
});
socket.on('connect_error', async (error) => {
  if (error.data?.code && presented) {
    await recoverFromRefusal(error.data.code, presented).catch(logFailure('refresh the sign-in'));
  }
  retryLater();
});
// A connection that drops during the handshake raises neither of those.
socket.io.on('close', (reason) => {
  if (isOpening && reason !== 'forced close') retryLater();
});
socket.on('device:removed', async () => {
  const credentials = await loadCredentials();
  if (credentials) await endCredentials(credentials);
});
onBeforeWipe(({ keepCredentials }) => keepCredentials || disconnectSocket());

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
export function steerSocket({ background, keepOpen }) {
  wantedInBackground = keepOpen;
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

export function isSocketConnected() {
  return socket.connected;
}

/** Also takes 'connect' and 'disconnect'. Returns the way to unsubscribe. */
export function onSocketEvent(name, listener) {
  socket.on(name, listener);
  return () => {
    socket.off(name, listener);
  };
}

export function onSocketPing(listener) {
  socket.io.on('ping', listener);
}

/** Dropped while disconnected: an old "watching" must not wake a phone later. */
export function emitSocketEvent(name, payload) {
  if (socket.connected) socket.emit(name, payload);
}

function settle() {
  clearTimeout(retryTimer);
  if (!(inBackground ? wantedInBackground : wantedByScreens)) return close();
  if (socket.connected || isOpening) return;
  const wait = retryAt - Date.now();
  // A longer wait than any backoff means that the clock was set back.
  if (wait > 0 && wait <= LONGEST_RETRY_MS.background) {
    retryTimer = setTimeout(settle, wait);
  } else {
    isOpening = true;
    socket.connect();
  }
}

function close() {
  isOpening = false;
  socket.disconnect();
}

function retryLater() {
  const longest = LONGEST_RETRY_MS[inBackground ? 'background' : 'foreground'];
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** failures, longest);
  retryAt = Date.now() + backoff * (0.5 + Math.random() / 2);
  failures += 1;
  isOpening = false;
  // The library is still inside its own handler, and has to finish before it is closed.
  Promise.resolve().then(() => {
    close();
    settle();
  });
}
