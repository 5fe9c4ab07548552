import { MINUTE } from '@family/common/time';
import { findValue, setValue } from '../../models/serverValues.js';

// The servers share one record: `upAt`, when one of them was last running, and the recent `outages`,
// newest first.
const RECORD = 'uptime';
const NOTE_EVERY_MS = MINUTE;
const SHORTEST_OUTAGE_MS = 2 * NOTE_EVERY_MS;

/**
 * Gives `uptimeAgo(spanMs)`: the moment since which servers have been running for that long in all.
 * Each call also notes that this one is running, so a job has to make one every minute.
 */
export function createUptime({ db, clock }) {
  let mayHaveBeenDown = true;

  async function countBack(spanMs) {
    const now = clock.now();
    const { upAt = 0, outages = [] } = JSON.parse((await findValue(db, RECORD)) ?? '{}');
    if (mayHaveBeenDown && upAt > 0 && now - upAt > SHORTEST_OUTAGE_MS) {
      outages.unshift({ from: upAt, until: now });
    }
    let since = now - spanMs;
    for (const { from, until } of outages) if (until > since) since -= until - from;
    if (Math.abs(now - upAt) >= NOTE_EVERY_MS) {
      const recent = outages.filter(({ until }) => until > since);
      await setValue(db, RECORD, JSON.stringify({ upAt: now, outages: recent }));
    }
    return since;
  }

  return async (spanMs) => {
    try {
      const since = await countBack(spanMs);
      mayHaveBeenDown = false;
      return since;
    } catch (error) {
      // A server that cannot reach its database hears nobody either.
      mayHaveBeenDown = true;
      throw error;
    }
  };
}
