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
const MAX_CLAIMS_AT_ONCE = 200;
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

/**
 * A claim is `{ legId, carpoolId?, body? }` plus anything that its outcome should carry, and a leg
 * has at most one. Claims in a row for one carpool go in one request, so they raise one alert.
 */
export function queueClaims(claims) {
  return change(async () => {
    const legIds = new Set((await readItems()).map((item) => item.claim?.legId));
    for (const claim of claims) {
      if (!legIds.has(claim.legId)) await appendItem({ claim });
      legIds.add(claim.legId);
    }
  });
}

/** Takes back a pending claim. It may have reached the server unanswered, so a release follows. */
export function withdrawClaim(legId) {
  return change(async () => {
    const items = (await readItems()).filter((item) => item.claim?.legId === legId);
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
  return change(async () => writeStored(OUTCOMES_KEY, await allBut(OUTCOMES_KEY, [{ id }])));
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
  return change(async () => writeStored(REFUSALS_KEY, await allBut(REFUSALS_KEY, [{ id }])));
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
    const [first] = batch;
    if (first.point) {
      await sendPoints(batch.map(({ point }) => point));
      await storing.runExclusive(() => isCurrent() && removeItems(batch));
    } else if (first.claim) {
      const answer = await answerTo(sendRequest(claimRequest(batch.map(({ claim }) => claim))));
      await change(() => isCurrent() && noteClaimsAnswered(batch, answer));
    } else {
      const { error } = await answerTo(sendRequest(first.request));
      await change(() => isCurrent() && noteRequestAnswered(first, error));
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

function nextBatch(items) {
  const [first] = items;
  const carpoolId = first?.claim?.carpoolId;
  const goesWithFirst = (item) =>
    first.point ? item.point : carpoolId && item.claim?.carpoolId === carpoolId;
  const end = items.findIndex((item) => item !== first && !goesWithFirst(item));
  const run = end === -1 ? items : items.slice(0, end);
  return carpoolId ? run.slice(0, MAX_CLAIMS_AT_ONCE) : run;
}

function claimRequest(claims) {
  const [{ legId, carpoolId, body }] = claims;
  if (!carpoolId) return { method: 'post', url: `/legs/${legId}/claim`, body };
  const legs = claims.map((claim) => ({ id: claim.legId, ...claim.body }));
  return { method: 'post', url: `/carpools/${carpoolId}/claims`, body: { legs } };
}

/** Resolves to the server's `reply` or its final `error`, and rejects for anything else. */
async function answerTo(sending) {
  try {
    return { reply: await sending, error: null };
  } catch (error) {
    const { status, code, message } = error;
    const byOurServer = status >= 400 && status < 500 && code !== 'UNEXPECTED_REPLY';
    if (!byOurServer || RETRYABLE_STATUSES.includes(status)) throw error;
    return { error: { code, message } };
  }
}

async function noteClaimsAnswered(items, { reply, error }) {
  // A claim that was withdrawn while it was being sent has no outcome to show.
  const queuedIds = new Set((await readItems(items.length)).map(({ id }) => id));
  const outcomes = items
    .filter(({ id }) => queuedIds.has(id))
    .map((item) => {
      const refusal = reply?.refused?.find(({ legId }) => legId === item.claim.legId);
      return { ...item, error: refusal ? { code: refusal.code, message: refusal.error } : error };
    });
  await writeStored(OUTCOMES_KEY, [...(await allBut(OUTCOMES_KEY, outcomes)), ...outcomes]);
  await removeItems(items);
}

async function noteRequestAnswered(item, error) {
  if (error && item.request.kind) {
    const refusals = [...(await allBut(REFUSALS_KEY, [item])), { ...item, error }];
    await writeStored(REFUSALS_KEY, refusals.slice(-REMEMBERED_REFUSALS));
  }
  await removeItems([item]);
}

async function allBut(key, items) {
  return (await readStored(key, [])).filter((answer) => !items.some(({ id }) => id === answer.id));
}
