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
    if (scheduled) setImmediate(drain);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!scheduled) setImmediate(drain);
      scheduled = true;
    });
}
