import { api } from '../api/client';
import { logFailure } from '../api/logFailure';
import { countQueued, drainQueue } from '../api/queue';
import { onSocketEvent } from '../api/socket';

let stopListening;

export async function startTracking() {
  stopListening ??= onSocketEvent('connect', flushQueue);
  await flushQueue();
}

export async function stopTracking() {
  stopListening?.();
  stopListening = undefined;
}

/** Uploads what is queued, and resolves to the number of items still waiting. */
export async function flushQueue() {
  await drainQueue((points) => api.post('/check-ins', { points })).catch(logFailure('upload'));
  return countQueued();
}
