import { MAX_POINTS_PER_UPLOAD } from '@family/common/limits';
import { Mutex } from 'async-mutex';
import { onBeforeWipe } from './credentials';
import { createListeners } from './listeners';
import { appendItem, readItems, removeItems, replaceItems } from './queuePages';
import { readStored, writeStored } from './storage';

export { hasItems as hasQueued } from './queuePages';

// The queue holds `{ id, point }`, `{ id, claim }` and `{ id, request }` items, oldest first.
const OUTCOMES_KEY = 'queue:claimOutcomes';
const REFUSALS_KEY = 'queue:refusedRequests';
const REMEMBERED_REFUSALS = 50;
const RETRYABLE_STATUSES = [401, 408, 429];

const storing = new Mutex();
const listeners = createListeners();
let wipes = 0;

onBeforeWipe(() => {
  wipes += 1;
  return storing.waitForUnlock();
});

/** Calls back whenever a claim or a request is added, answered, withdrawn or dismissed. */
export const onQueueChanged = listeners.add;
export const onClaimsChanged = onQueueChanged;

export async function countQueued() {
  return (await storing.runExclusive(() => readItems())).length;
}

export function queuePoint(point) {
  return storing.runExclusive(() => appendItem({ point }));
}

/** Replaces the queued points with what `revise(points)` makes of them, one for one. */
export function reviseQueuedPoints(revise) {
  return storing.runExclusive(async () => {
    const items = (await readItems()).filter((item) => item.point);
    const points = revise(items.map((item) => item.point));
    await replaceItems(items.map(({ id }, index) => ({ id, point: points[index] })));
  });
}

/** `claim` is `{ legId, body? }` plus anything that its outcome should carry. One for each leg. */
export function queueClaim(claim) {
  return change(async () => {
    if ((await claimItems(claim.legId)).length === 0) await appendItem({ claim });
  });
}

/** Takes back a pending claim. It may have reached the server unanswered, so a release follows. */
export function withdrawClaim(legId) {
  return change(async () => {
    const items = await claimItems(legId);
    await appendItem({ request: { method: 'post', url: `/legs/${legId}/release` } });
    await removeItems(items);
  });
}

export function listPendingClaims() {
  return listPending('claim');
}

/** `[{ id, claim, error }]`, oldest first. `error` is `{ code, message }`, or null for a win. */
export function listClaimOutcomes() {
  return readStored(OUTCOMES_KEY, []);
}

export function dismissClaimOutcome(id) {
  return change(async () => writeStored(OUTCOMES_KEY, await allBut(OUTCOMES_KEY, id)));
}

/**
 * Queues `{ method, url, body? }`, which must be safe to send twice. With `dated`, the body gains
 * `at`: this moment, on the server's clock. With a `kind`, a refusal is kept for a screen to show.
 * Any other fields are kept for that screen too.
 */
export function queueRequest(request) {
  return change(() => appendItem({ request: { ...request, queuedAt: Date.now() } }));
}

export function listPendingRequests() {
  return listPending('request');
}

/** `[{ id, request, error: { code, message } }]`, oldest first. */
export function listRefusedRequests() {
  return readStored(REFUSALS_KEY, []);
}

export function dismissRefusedRequest(id) {
  return change(async () => writeStored(REFUSALS_KEY, await allBut(REFUSALS_KEY, id)));
}

/**
 * Sends the queue in order, and rejects at the first failure worth retrying. Points leave only once
 * acknowledged: the server drops a bad point by itself, so no refusal is about one of them. A claim
 * or a request also leaves when the server refuses it.
 */
export async function drainQueue({ sendPoints, sendRequest }) {
  const wipesAtStart = wipes;
  const isCurrent = () => wipes === wipesAtStart;
  while (isCurrent()) {
    const batch = nextBatch(await storing.runExclusive(() => readItems(MAX_POINTS_PER_UPLOAD)));
    if (batch.length === 0) return;
    const [item] = batch;
    if (item.point) {
      await sendPoints(batch.map(({ point }) => point));
      await storing.runExclusive(() => isCurrent() && removeItems(batch));
    } else {
      const error = await refusalOf(sendRequest(item.request ?? claimRequest(item.claim)));
      await change(() => isCurrent() && noteAnswer(item, error));
    }
  }
}

async function change(work) {
  await storing.runExclusive(work);
  await listeners.notify();
}

async function listPending(field) {
  const items = await storing.runExclusive(() => readItems());
  return items.flatMap((item) => item[field] ?? []);
}

async function claimItems(legId) {
  return (await readItems()).filter((item) => item.claim?.legId === legId);
}

function claimRequest({ legId, body }) {
  return { method: 'post', url: `/legs/${legId}/claim`, body };
}

function nextBatch(items) {
  const otherAt = items.findIndex((item) => !item.point);
  return otherAt === -1 ? items : items.slice(0, Math.max(otherAt, 1));
}

async function refusalOf(sending) {
  try {
    await sending;
    return null;
  } catch (error) {
    const { status, code, message } = error;
    const byOurServer = status >= 400 && status < 500 && code !== 'UNEXPECTED_REPLY';
    if (!byOurServer || RETRYABLE_STATUSES.includes(status)) throw error;
    return { code, message };
  }
}

async function noteAnswer(item, error) {
  const including = async (key) => [...(await allBut(key, item.id)), { ...item, error }];
  if (item.claim) {
    const isWithdrawn = !(await claimItems(item.claim.legId)).some(({ id }) => id === item.id);
    if (!isWithdrawn) await writeStored(OUTCOMES_KEY, await including(OUTCOMES_KEY));
  } else if (error && item.request.kind) {
    await writeStored(REFUSALS_KEY, (await including(REFUSALS_KEY)).slice(-REMEMBERED_REFUSALS));
  }
  await removeItems([item]);
}

async function allBut(key, id) {
  return (await readStored(key, [])).filter((answer) => answer.id !== id);
}
