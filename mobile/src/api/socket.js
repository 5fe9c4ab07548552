import { SECOND } from '@family/common/time';
import { io } from 'socket.io-client';
import { freshCredentials, recoverFromRefusal } from './client';
import { bearerToken, endCredentials, loadCredentials, onBeforeWipe } from './credentials';
import { logFailure } from './logFailure';
import { serverAddress } from './serverAddress';

const FIRST_RETRY_MS = SECOND;
const LONGEST_RETRY_MS = 15 * SECOND;

let wanted = false;
let presented = null;
let failures = 0;
let retryTimer;

const socket = io(serverAddress, {
  transports: ['websocket'],
  autoConnect: false,
  // The library does not retry a refused handshake, so all retries are made here.
  reconnection: false,
  auth: (send) => {
    freshCredentials()
      .then((credentials) => {
        presented = credentials;
        send({ token: bearerToken(credentials) });
      })
      .catch((error) => {
        logFailure('sign the socket in')(error);
        socket.disconnect();
        retryLater();
      });
  },
});

socket.on('connect', () => {
  failures = 0;
});
socket.on('disconnect', retryLater);
socket.on('connect_error', async (error) => {
  if (error.data?.code && presented) {
    await recoverFromRefusal(error.data.code, presented).catch(logFailure('refresh the sign-in'));
  }
  retryLater();
});
socket.on('device:removed', async () => {
  const credentials = await loadCredentials();
  if (credentials) await endCredentials(credentials);
});
onBeforeWipe(({ keepCredentials }) => keepCredentials || disconnectSocket());

export function connectSocket() {
  wanted = true;
  clearTimeout(retryTimer);
  socket.connect();
}

export function disconnectSocket() {
  wanted = false;
  clearTimeout(retryTimer);
  socket.disconnect();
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

/** Dropped while disconnected: an old "watching" must not wake a phone later. */
export function emitSocketEvent(name, payload) {
  if (socket.connected) socket.emit(name, payload);
}

function retryLater() {
  clearTimeout(retryTimer);
  if (!wanted) return;
  const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  failures += 1;
  retryTimer = setTimeout(connectSocket, delay * (0.5 + Math.random() / 2));
}
