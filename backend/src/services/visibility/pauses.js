import { RETENTION_MS } from '@family/common/limits';

// A member's pauses are a list of `[start, end]`, and the last has a null end while it lasts. Past
// ones are kept, since a phone that was offline can upload points from them later.

const MAX_KEPT_PAUSES = 200;

export function isDuringPause(pauses, time) {
  return pauses.some(([start, end]) => time >= start && (end === null || time < end));
}

/** Whether sharing was resumed after one time, and by another. */
export function resumedBetween(pauses, after, upTo) {
  return pauses.some(([, end]) => end !== null && end > after && end <= upTo);
}

/** The list after a pause or a resume, or null if that request is a repeat or is out of date. */
export function changePauses(pauses, { paused, at }, now) {
  const time = Math.min(at ?? now, now);
  const open = pauses.find(([, end]) => end === null);
  const ended = pauses.filter(([, end]) => end > now - RETENTION_MS);
  if (paused) {
    const isRepeat = open || ended.some(([start]) => start === at);
    return isRepeat ? null : [...withinLimit(ended), [time, null]];
  }
  // A resume that waited in a queue must not end a pause that was asked for after it.
  return !open || at < open[0] ? null : [...ended, [open[0], time]];
}

// Every check-in reads the list. Joining the two oldest keeps it short, and hides no less.
function withinLimit(pauses) {
  if (pauses.length < MAX_KEPT_PAUSES) return pauses;
  const times = pauses.slice(0, 2).flat();
  return [[Math.min(...times), Math.max(...times)], ...pauses.slice(2)];
}
