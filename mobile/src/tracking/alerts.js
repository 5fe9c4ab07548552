import { Mutex } from 'async-mutex';
import { logFailure } from '../api/logFailure';
import { renewDrivesAfter } from '../api/rides';
import { readStored, writeStored } from '../api/storage';
import { isForeground } from './appState';
import { clearNotifications, notifyIfAllowed } from './notifications';

// An alert comes by socket and in each check-in's reply until it is acknowledged. Its id is saved
// before it is shown, so that it is never shown twice; one lost to a crash is still in the inbox.
const SEEN_KEY = 'tracking:alerts';
const REMEMBERED_ACKS = 200;
const MAX_ACKS_AT_ONCE = 100;

const receiving = new Mutex();
let showToasts = null;
let waitingToasts = [];

export function receiveAlerts(alerts) {
  return receiving.runExclusive(async () => {
    const { unacked, acked } = await readSeen();
    const ids = alerts.map(({ id }) => id).filter((id) => !unacked.includes(id));
    if (ids.length === 0) return;
    await writeStored(SEEN_KEY, { acked, unacked: [...unacked, ...ids] });
    renewDrivesAfter(alerts).catch(logFailure('renew the saved drives'));
    await show(alerts.filter(({ id, quiet }) => !quiet && ids.includes(id) && !acked.includes(id)));
  });
}

export async function listAlertsToAck() {
  return (await readSeen()).unacked.slice(0, MAX_ACKS_AT_ONCE);
}

export function noteAlertsAcked(ids) {
  return receiving.runExclusive(async () => {
    if (ids.length === 0) return;
    const { unacked, acked } = await readSeen();
    await writeStored(SEEN_KEY, {
      unacked: unacked.filter((id) => !ids.includes(id)),
      acked: [...acked, ...ids].slice(-REMEMBERED_ACKS),
    });
  });
}

/** `listener` gets lists of alerts to toast, starting with any that came before it was set. */
export function onAlertToasts(listener) {
  showToasts = listener;
  releaseToasts();
  return () => {
    showToasts = null;
  };
}

export function clearAlerts() {
  return receiving.runExclusive(() => {
    waitingToasts = [];
    return clearNotifications();
  });
}

function readSeen() {
  return readStored(SEEN_KEY, { unacked: [], acked: [] });
}

async function show(alerts) {
  if (isForeground()) {
    waitingToasts.push(...alerts);
    releaseToasts();
    return;
  }
  for (const { id, title, body, data } of alerts) {
    await notifyIfAllowed({ id, title, body, data }).catch(logFailure('show a notification'));
  }
}

function releaseToasts() {
  if (showToasts && waitingToasts.length > 0) showToasts(waitingToasts.splice(0));
}
