import { isPlausibleTime } from '@family/common/schedules';
import { DAY, HOUR, MINUTE } from '@family/common/time';
import { groupBy } from '../base/groupBy.js';
import { titleWithoutLabel } from './cancellations.js';
import { ALL_DAY } from './problems.js';
import { digest, duplicateKey } from './text.js';
import { ianaZone, toWall } from './zones.js';

const NO_END = 'It has no end time.';

/**
 * Sorts a file's entries into `events`, `failed` and `skipped`. `traces` holds what is known of the
 * rows that are cancelled or cannot be read, so that a stored event can still be matched to them.
 */
export function sortEntries(entries, { timeZone, lengthMin }) {
  const zone = ianaZone(timeZone);
  const seen = new Set();
  const [events, failed, skipped, allTraces] = [[], [], [], []];
  for (const { skip, failure, cancelled = false, traces, ...event } of entries) {
    const { row, title, location, madeUpTitle } = event;
    if (event.end === null && lengthMin) event.end = event.start + lengthMin * MINUTE;
    const fault = skip ? null : (failure ?? faultInTimes(event, zone));
    if (fault || cancelled) {
      const label = {
        row,
        location,
        madeUpTitle,
        cancelled,
        title: cancelled ? titleWithoutLabel(title) : title,
      };
      for (const { key, start } of traces ?? [event]) allTraces.push({ ...label, key, start });
    }

    if (fault) {
      failed.push({ row, title, reason: fault });
    } else if (skip || seen.has(duplicateKey(event))) {
      skipped.push({ row, title, reason: skip ?? 'It repeats an earlier date, start and title.' });
    } else {
      seen.add(duplicateKey(event));
      events.push(event);
    }
  }
  keepUniqueKeys([...events, ...allTraces]);
  events.sort((a, b) => a.start - b.start || a.title.localeCompare(b.title, 'en'));
  const needsLength = failed.some(({ reason }) => reason === NO_END);
  return { events, failed, skipped, traces: allTraces, needsLength };
}

/** A key counts only when it is unique in its file. It is kept as a digest, which is short. */
function keepUniqueKeys(rows) {
  for (const [key, sharing] of groupBy(rows, 'key')) {
    for (const row of sharing) row.key = key && sharing.length === 1 ? digest(key) : undefined;
  }
}

function faultInTimes({ start, end }, zone) {
  if (!isPlausibleTime(start) || !isPlausibleTime(end ?? start)) {
    return 'Its year is not between 2000 and 2099.';
  }
  if (end === null) return NO_END;
  if (end <= start) return 'Its end is not after its start.';
  // Apps with no all-day flag write midnight to midnight, or to 23:59.
  if (end - start >= DAY - HOUR - MINUTE && toWall(start, zone) % DAY === 0) return ALL_DAY;
  return null;
}
