import { MAX_SCHEDULE_EVENTS } from '@family/common/limits';
import { TOO_MANY_EVENTS } from '@family/common/schedules';
import { Refusal } from '../../errors.js';

/** The whole file is refused. The message is for the person who chose it. */
export class FileProblem extends Refusal {
  constructor(message, code = 'SCHEDULE_UNREADABLE') {
    super(code === 'SCHEDULE_TOO_LARGE' ? 413 : 422, code, message);
  }
}

/** One row fails, and the rest are still read. */
export class RowProblem extends Error {}

export const ALL_DAY = 'It lasts all day, so there is no time to drive to.';

export function tooManyEvents(message = TOO_MANY_EVENTS) {
  return new FileProblem(message, 'SCHEDULE_TOO_LARGE');
}

export function assertWithinLimit(eventCount) {
  if (eventCount > MAX_SCHEDULE_EVENTS) throw tooManyEvents();
}

/** The entries that `read` finds, each with `label`; or one that says why it failed. */
export function readEntries(label, read) {
  try {
    return read().map((entry) => ({ ...label, ...entry }));
  } catch (error) {
    if (!(error instanceof RowProblem)) throw error;
    return [{ ...label, failure: error.message }];
  }
}

/** What `read` gives, or undefined where the file does not allow it. */
export function ifReadable(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof RowProblem || error instanceof FileProblem) return undefined;
    throw error;
  }
}
