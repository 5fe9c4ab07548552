import pLimit from 'p-limit';

// This leaves most of PostgreSQL's ten connections to other people.
const CALLS_AT_ONCE = 3;
// A call that takes longer is waiting for something, such as a download's reader, and steps aside.
const LONGEST_TURN_MS = 100;

const nextLoop = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Makes each account's calls take turns, so that a burst from one never stands in front of another
 * family's check-in. One call starts in each round of the event loop, and only a few run at once.
 */
export function takeTurns(api) {
  const lanes = new Map();

  async function inTurn(key, work) {
    if (!lanes.has(key))
      lanes.set(key, { calls: 0, hold: pLimit(CALLS_AT_ONCE), start: pLimit(1) });
    const lane = lanes.get(key);
    const isAlone = ++lane.calls === 1;
    const endTurn = await new Promise((begin) => lane.hold(() => new Promise(begin)));
    if (!isAlone) await lane.start(nextLoop);
    const timer = setTimeout(endTurn, LONGEST_TURN_MS);
    try {
      return await work();
    } finally {
      clearTimeout(timer);
      endTurn();
      // On SQLite a call ends before the next of its burst is read, so it counts for this round.
      setImmediate(() => --lane.calls === 0 && lanes.delete(key));
    }
  }

  api.addHook('onRoute', (route) => {
    // Check-ins take their turns in their own batches.
    if (route.access === 'public' || route.access === 'device') return;
    const { handler } = route;
    route.handler = (request, reply) =>
      inTurn(request.caller.accountId ?? request.caller.deviceId, () => handler(request, reply));
  });
}
