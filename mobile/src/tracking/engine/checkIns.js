import { MINUTE, SECOND } from '@family/common/time';
import { isLive } from './plan';

// The radio costs more than GPS, and stays on for 10 s after any use. So whatever can wait rides
// on the socket's pings, which turn it on every 4 minutes anyway.
const LEASE_RENEWAL_MS = 30 * SECOND;
const LONGEST_POINT_WAIT_MS = 5 * MINUTE;
const EARLY_HEARTBEAT_MS = 9.5 * MINUTE;
const HEARTBEAT_MS = 15 * MINUTE;
const FIRST_RETRY_MS = 10 * SECOND;
const LONGEST_RETRY_MS = { attended: 30 * SECOND, unattended: 5 * MINUTE };

/** When the next check-in is due. `link` is `{ hasQueued, connected, radioOn }`. */
export function nextCheckInAt(state, now, link) {
  if (!state.enabled) return Infinity;
  const wait = waitBetweenCheckIns(state, now, link);
  return Math.max(wait === 0 ? 0 : state.checkedInAt + wait, state.retryAt);
}

/** `news` is the count that the check-in set out with; anything since is still owed. */
export function noteCheckIn(state, news, now) {
  Object.assign(state, { news: state.news - news, checkedInAt: now, failures: 0, retryAt: 0 });
}

export function noteFailedCheckIn(state, now, foreground) {
  const longest = LONGEST_RETRY_MS[foreground || isLive(state, now) ? 'attended' : 'unattended'];
  state.retryAt = now + Math.min(FIRST_RETRY_MS * 2 ** state.failures, longest);
  state.failures += 1;
}

function waitBetweenCheckIns(state, now, { hasQueued, connected, radioOn }) {
  if (state.news > 0) return 0;
  if (isLive(state, now)) return hasQueued ? 0 : LEASE_RENEWAL_MS;
  const noPingToWaitFor = radioOn || !connected;
  if (hasQueued && !state.burst) return noPingToWaitFor ? 0 : LONGEST_POINT_WAIT_MS;
  return noPingToWaitFor ? EARLY_HEARTBEAT_MS : HEARTBEAT_MS;
}
