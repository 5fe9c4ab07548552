import { isUsableFix } from '@family/common/arrivals';
import { MINUTE } from '@family/common/time';
import { createQueues } from '../../queues.js';

// The updates at about 10 and about 2 minutes out, which pickups and carpool legs both send.

const FIRST_UPDATE_SEC = 600;
const SECOND_UPDATE_SEC = 120;
const FRESH_FIX_MS = 2 * MINUTE;

export const ARRIVAL_RADIUS_M = 100;

// Each pickup or leg has its own line of steps on this server.
const inTurn = createQueues();

/** Whether a driver's fix is precise and recent enough to give an ETA or an arrival. */
export function givesEta(fix, now) {
  return Boolean(fix) && isUsableFix(fix) && now - fix.recordedAt < FRESH_FIX_MS;
}

/** The update that this ETA calls for, 10 or 2, or null. The first never follows the second. */
export function dueUpdate({ sent10, sent2 }, etaSec) {
  if (sent2) return null;
  if (etaSec <= SECOND_UPDATE_SEC) return 2;
  return etaSec <= FIRST_UPDATE_SEC && !sent10 ? 10 : null;
}

/** The `{ title, body }` of an update. It gives the true ETA, whichever mark was passed. */
export function updateWords(update, driverName, { etaSec, approximate }) {
  const minutes = Math.max(1, Math.round(etaSec / 60));
  return {
    title: `${driverName} is ${approximate ? 'roughly' : 'about'} ${minutes} min away`,
    body: update === 2 ? 'Time to head out.' : 'Time to get ready.',
  };
}

/**
 * Calls `apply` with what `measuring` resolves to, once the earlier steps for this id are done. So
 * routes can be asked for at once, and a slow answer neither loses an update nor undoes a newer one.
 */
export async function applyInOrder(id, measuring, apply) {
  // A measurement that fails before its turn must not count as an unhandled rejection.
  const measured = Promise.allSettled([measuring]);
  await inTurn(id, () => measured.then(() => measuring).then(apply));
}
