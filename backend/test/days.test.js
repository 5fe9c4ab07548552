import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '@family/common/time';
import { daysBack } from '../src/services/base/days.js';

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const ZONES = ['America/Chicago', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata', 'UTC'];

test('each day of a review is one whole date in its zone, across clock changes', () => {
  const moments = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2028, 0, 1) });
  const property = fc.property(fc.constantFrom(...ZONES), moments, (timeZone, now) => {
    const { format: dateOf } = new Intl.DateTimeFormat('en-CA', { timeZone });
    const since = now - 90 * DAY;
    const days = [...daysBack(now, since, timeZone)];
    assert.equal(dateOf(days[0].start), dateOf(now));
    assert.equal(dateOf(days.at(-1).start), dateOf(since));
    for (const { start, end } of days) {
      assert.equal(dateOf(start), dateOf(end - 1));
      assert.notEqual(dateOf(start), dateOf(start - 1));
    }
  });
  fc.assert(property, { seed: 90, numRuns: 100 });
});
