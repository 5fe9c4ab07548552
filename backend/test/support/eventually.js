import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it returns without throwing and with anything but false or null. */
export async function eventually(check, { timeoutMs = 30_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result === false || result === null) throw new Error(`Never came true: ${check}`);
      return result;
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await sleep(20);
  }
}
