import pLimit from 'p-limit';
import { letCheckInsThrough } from './work.js';

// This leaves most of PostgreSQL's ten connections to other work.
const AT_ONCE = 3;
// Work that takes longer is waiting for something, such as a download's reader, and steps aside.
const LONGEST_TURN_MS = 100;

const lanes = new Map();

/**
 * Makes the work that shares a `key` take turns, so that a burst of it never stands in front of a
 * check-in. Each piece of it starts after a pause, and only a few run at once.
 */
export async function inTurn(key, work) {
  if (!lanes.has(key)) lanes.set(key, { size: 0, hold: pLimit(AT_ONCE), start: pLimit(1) });
  const lane = lanes.get(key);
  const isAlone = ++lane.size === 1;
  const endTurn = await new Promise((begin) => lane.hold(() => new Promise(begin)));
  if (!isAlone) await lane.start(letCheckInsThrough);
  const timer = setTimeout(endTurn, LONGEST_TURN_MS);
  try {
    return await work();
  } finally {
    clearTimeout(timer);
    endTurn();
    // On SQLite a call ends before the next of its burst is read, so it counts for this round.
    setImmediate(() => --lane.size === 0 && lanes.delete(key));
  }
}
