const MAX_GATHERING_MS = 4;

/**
 * Gives `submit(item)`. Items that arrive together, or while a batch is running, go to
 * `runBatch(items)` as one. It returns one outcome for each, and an Error rejects just that item.
 */
export function createBatcher(runBatch, { maxWeight, weightOf }) {
  const waiting = [];
  let scheduled = false;

  function takeBatch() {
    let weight = 0;
    let count = 0;
    while (count < waiting.length && weight < maxWeight) weight += weightOf(waiting[count++].item);
    return waiting.splice(0, count);
  }

  // While each turn of the event loop brings more, waiting a little longer saves a whole commit.
  function gather(seen = 0, startedAt = performance.now()) {
    const isGrowing = waiting.length > seen && performance.now() - startedAt < MAX_GATHERING_MS;
    if (isGrowing) setImmediate(gather, waiting.length, startedAt);
    else drain();
  }

  async function drain() {
    const batch = takeBatch();
    try {
      const outcomes = await runBatch(batch.map(({ item }) => item));
      batch.forEach(({ resolve, reject }, index) => {
        (outcomes[index] instanceof Error ? reject : resolve)(outcomes[index]);
      });
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    scheduled = waiting.length > 0;
    if (scheduled) gather();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!scheduled) gather();
      scheduled = true;
    });
}
