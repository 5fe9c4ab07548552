/**
 * Faults for tests to inject. They are set in process; no route reaches them.
 *
 * The operations are create, read, listCharges, expire, cancel, capture, refund and webhook. A fault
 * is 'error' (nothing is done: a 500, or a webhook never sent), 'wrongKey' (401), 'badRequest' (400),
 * 'rateLimit' (429), 'lostReply' (done, then the connection drops), or a function that the
 * operation waits for, which may return any of these.
 */
export function createFaults() {
  const active = new Map();
  return {
    set(operation, fault, { times = Infinity } = {}) {
      active.set(operation, { fault, times });
    },

    clear(operation) {
      active.delete(operation);
    },

    async take(operation) {
      const entry = active.get(operation);
      if (!entry) return null;
      entry.times -= 1;
      if (entry.times === 0) active.delete(operation);
      return typeof entry.fault === 'function' ? entry.fault() : entry.fault;
    },
  };
}
