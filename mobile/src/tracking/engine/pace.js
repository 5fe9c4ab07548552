import { CLOSED_PACES_MS } from '@family/common/heartbeat';
import { DAY, SECOND } from '@family/common/time';

// A network drops a connection that has been idle too long, and tells neither end. The phone finds
// the slowest beat that its network allows by trying each pace in turn.

// One lost beat may be only a tunnel.
const LOSSES_TO_STEP_DOWN = 2;
// Trying a failed pace again makes the phone unreachable for some minutes, so it is done rarely.
const LIMIT_REMEMBERED_MS = 7 * DAY;
const DELAY_SLACK_MS = 5 * SECOND;
const UNTRIED = { paceMs: CLOSED_PACES_MS[0], losses: 0, failedMs: 0, failedAt: 0 };

/** The pace to ask for on the kind of network that the phone is on. */
export function paceOf(state) {
  return learned(state).paceMs;
}

/** A beat that came after a whole pace of silence proves that pace, so the next one is tried. */
export function noteBeat(state, idleMs, now) {
  const { paceMs, failedMs, failedAt } = learned(state);
  if (idleMs < paceMs - DELAY_SLACK_MS) return;
  const limitMs = now - failedAt < LIMIT_REMEMBERED_MS ? failedMs : Infinity;
  const slowerMs = CLOSED_PACES_MS.find((ms) => ms > paceMs && ms < limitMs);
  learn(state, { paceMs: slowerMs ?? paceMs, losses: 0 });
}

/** The network may be a different one by now, so the phone climbs again from the quickest pace. */
export function noteLostBeat(state, now) {
  const { paceMs, losses } = learned(state);
  if (losses + 1 < LOSSES_TO_STEP_DOWN) learn(state, { losses: losses + 1 });
  // A failure at the quickest pace is an outage, and says nothing about the slower ones.
  else if (paceMs > UNTRIED.paceMs) learn(state, { ...UNTRIED, failedMs: paceMs, failedAt: now });
}

function learned({ paces, network }) {
  return paces[network] ?? UNTRIED;
}

function learn(state, change) {
  state.paces[state.network] = { ...learned(state), ...change };
}
