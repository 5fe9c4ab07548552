import { MINUTE } from '@family/common/time';
import { isLive, isStarting, planFor } from './plan';
import { openWindows, sharingOf } from './state';

/** What this phone is doing and why, for its owner to read. */
export function statusOf(state, now) {
  const legs = openWindows(state, now).map(({ name }) => ({ kind: 'leg', name }));
  const reasons = state.reasons.filter(({ until }) => until === 0 || now < until);
  return {
    level: planFor(state, now).level,
    starting: isStarting(state),
    permission: state.permission,
    sharing: sharingOf(state),
    pendingPause: state.pendingPause,
    reasons: isLive(state, now) ? [...reasons, ...legs] : [],
    preciseMinutes: Math.ceil(state.precise.ms / MINUTE),
    uploadFailed: state.failures > 0,
  };
}
