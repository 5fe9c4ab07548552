import { HOUR, MINUTE, SECOND } from '@family/common/time';
import { isLive } from './plan';
import { openWindows } from './state';

// The radio costs more than GPS, and stays on for 10 s after any use. So whatever can wait is sent
// with the socket's next beat, which turns the radio on anyway.
const LEASE_RENEWAL_MS = 30 * SECOND;
const ON_SCREEN_WAIT_MS = 4 * MINUTE;
const ROUTINE_WAIT_MS = {
  withNoSocket: 14 * MINUTE,
  withBeat: 55 * MINUTE,
  betweenBeats: 1.5 * HOUR,
};
const FIRST_RETRY_MS = 10 * SECOND;
const LONGEST_RETRY_MS = { attended: 30 * SECOND, unattended: 5 * MINUTE };

/** When the next check-in is due. `link` is `{ hasQueued, connected, radioOn, foreground }`. */
export function nextCheckInAt(state, now, link) {
  if (!state.enabled) return Infinity;
  const wait = waitBetweenCheckIns(state, now, link);
  return Math.max(wait === 0 ? 0 : state.checkedInAt + wait, state.retryAt);
}

/**
 * Records a successful check-in. `reported` counts the urgent changes that it carried. Any that
 * happened while it was on its way still call for another.
 */
export function noteCheckIn(state, reported, now) {
  Object.assign(state, { news: state.news - reported, checkedInAt: now, failures: 0, retryAt: 0 });
}

export function noteFailedCheckIn(state, now, foreground) {
  const longest = LONGEST_RETRY_MS[foreground || isLive(state, now) ? 'attended' : 'unattended'];
  state.retryAt = now + Math.min(FIRST_RETRY_MS * 2 ** state.failures, longest);
  state.failures += 1;
}

/** On iOS, "Ask Next Time" takes access away, yet reads like a phone that is still being set up. */
export function permissionToReport({ permission, lastFix }) {
  return permission === 'undetermined' && lastFix ? 'denied' : permission;
}

function waitBetweenCheckIns(state, now, { hasQueued, connected, radioOn, foreground }) {
  if (state.news > 0) return 0;
  // While a phone lingers after its last viewer, nobody is waiting for its fixes.
  const isWanted = state.reasons.length > 0 || openWindows(state, now).length > 0;
  if (isLive(state, now) && isWanted) return hasQueued ? 0 : LEASE_RENEWAL_MS;
  if (connected && !radioOn) {
    return foreground && hasQueued ? ON_SCREEN_WAIT_MS : ROUTINE_WAIT_MS.betweenBeats;
  }
  if (hasQueued && !state.burst) return 0;
  return connected ? ROUTINE_WAIT_MS.withBeat : ROUTINE_WAIT_MS.withNoSocket;
}
