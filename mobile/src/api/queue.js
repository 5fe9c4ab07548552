import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_POINTS_PER_UPLOAD } from '@family/common/limits';
import { Mutex } from 'async-mutex';
import { api } from './client';
import { onBeforeWipe } from './credentials';
import { createListeners } from './listeners';
import { readStored, writeStored } from './storage';

// The queue is a run of numbered pages of `{ id, point }` and `{ id, claim }` items, so adding one
// writes one page. A key for each item would not do: iOS keeps all small values in a single file.
const PAGE_PREFIX = 'queue:page:';
const PAGE_SIZE = 50;
const OUTCOMES_KEY = 'queue:claimOutcomes';
const RETRYABLE_STATUSES = [401, 408, 412, 429];

const storing = new Mutex();
const claimListeners = createListeners();
let wipes = 0;

onBeforeWipe(() => {
  wipes += 1;
  return storing.waitForUnlock();
});

export function queuePoint(point) {
  return storing.runExclusive(() => append({ point }));
}

/** Replaces the queued points with what `revise(points)` makes of them, one for one. */
export function reviseQueuedPoints(revise) {
  return storing.runExclusive(async () => {
    const items = (await readItems()).filter((item) => item.point);
    const points = revise(items.map((item) => item.point));
    const byId = new Map(items.map(({ id }, index) => [id, { id, point: points[index] }]));
    for (const number of await pageNumbers()) {
      const page = (await readPage(number)).map((item) => byId.get(item.id) ?? item);
      await writeStored(PAGE_PREFIX + number, page);
    }
  });
}

/** `claim` is `{ legId, body? }` plus anything that its outcome should carry. One for each leg. */
export async function queueClaim(claim) {
  await storing.runExclusive(async () => {
    const queued = (await readItems()).some((item) => item.claim?.legId === claim.legId);
    if (!queued) await append({ claim });
  });
  await claimListeners.notify();
}

export async function listPendingClaims() {
  const items = await storing.runExclusive(() => readItems());
  return items.flatMap((item) => item.claim ?? []);
}

/** `[{ id, claim, error }]`, oldest first. `error` is `{ code, message }`, or null for a win. */
export function listClaimOutcomes() {
  return readStored(OUTCOMES_KEY, []);
}

export async function dismissClaimOutcome(id) {
  await storing.runExclusive(() => replaceOutcome(id, []));
  await claimListeners.notify();
}

/** Called whenever the pending claims or their outcomes change. */
export const onClaimsChanged = claimListeners.add;

export async function hasQueued() {
  return (await pageNumbers()).length > 0;
}

export async function countQueued() {
  return (await storing.runExclusive(() => readItems())).length;
}

/**
 * Sends the queue in order, points in batches through `sendPoints`, and rejects at the first
 * failure worth retrying. An item leaves only once the server has taken or refused it.
 */
export async function drainQueue(sendPoints) {
  const wipesAtStart = wipes;
  while (wipes === wipesAtStart) {
    const batch = nextBatch(await storing.runExclusive(() => readItems(MAX_POINTS_PER_UPLOAD)));
    if (batch.length === 0) return;
    const [{ id, claim }] = batch;
    const error = await refusalOf(
      claim
        ? api.post(`/legs/${claim.legId}/claim`, claim.body ?? {})
        : sendPoints(batch.map((item) => item.point)),
    );
    await storing.runExclusive(async () => {
      if (wipes !== wipesAtStart) return;
      if (claim) await replaceOutcome(id, [{ id, claim, error }]);
      await remove(batch);
    });
    if (claim) await claimListeners.notify();
  }
}

function nextBatch(items) {
  const claimAt = items.findIndex((item) => item.claim);
  return claimAt === -1 ? items : items.slice(0, Math.max(claimAt, 1));
}

async function refusalOf(request) {
  try {
    await request;
    return null;
  } catch (error) {
    const { status, code, message } = error;
    const byOurServer = status >= 400 && status < 500 && code !== 'UNEXPECTED_REPLY';
    if (!byOurServer || RETRYABLE_STATUSES.includes(status)) throw error;
    return { code, message };
  }
}

async function replaceOutcome(id, replacement) {
  const others = (await listClaimOutcomes()).filter((outcome) => outcome.id !== id);
  await writeStored(OUTCOMES_KEY, [...others, ...replacement]);
}

async function pageNumbers() {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PAGE_PREFIX))
    .map((key) => Number(key.slice(PAGE_PREFIX.length)))
    .sort((first, second) => first - second);
}

function readPage(number) {
  return readStored(PAGE_PREFIX + number, []);
}

async function readItems(limit = Infinity) {
  const items = [];
  for (const number of await pageNumbers()) {
    if (items.length >= limit) break;
    items.push(...(await readPage(number)));
  }
  return items.slice(0, limit);
}

async function append(content) {
  const item = { id: Math.random().toString(36).slice(2), ...content };
  const last = (await pageNumbers()).pop() ?? 0;
  const page = await readPage(last);
  if (page.length < PAGE_SIZE) await writeStored(PAGE_PREFIX + last, [...page, item]);
  else await writeStored(PAGE_PREFIX + (last + 1), [item]);
}

async function remove(items) {
  const ids = new Set(items.map((item) => item.id));
  for (const number of await pageNumbers()) {
    const page = await readPage(number);
    const kept = page.filter((item) => !ids.has(item.id));
    if (kept.length === page.length) return;
    if (kept.length > 0) await writeStored(PAGE_PREFIX + number, kept);
    else await AsyncStorage.removeItem(PAGE_PREFIX + number);
  }
}
