import { HOUR, MINUTE, SECOND, toIso } from '@family/common/time';
import fc from 'fast-check';
import { corrected, keepOldOffset } from '../src/tracking/engine/clock';

const START = Date.UTC(2027, 2, 1);
const story = fc.record({
  gaps: fc.array(fc.constantFrom(15 * SECOND, 5 * MINUTE, 9 * HOUR), {
    minLength: 2,
    maxLength: 12,
  }),
  from: fc.constantFrom(0, HOUR, -HOUR),
  changeMs: fc.constantFrom(127 * SECOND, -127 * SECOND, HOUR, -HOUR, 30 * HOUR, -30 * HOUR),
  beforeChange: fc.nat(11),
  stored: fc.nat(11),
});

test('whenever the clock was changed, stored points keep their time and the rest their order', () => {
  const property = fc.property(story, ({ gaps, from, changeMs, ...counts }) => {
    let now = START;
    const trueTimes = gaps.map((gap) => (now += gap)).slice(0, -1);
    const beforeChange = Math.min(counts.beforeChange, trueTimes.length);
    const stored = Math.min(counts.stored, beforeChange);
    const to = from + changeMs;
    const queued = trueTimes.map((time, index) => ({
      recordedAt: toIso(time + (index < beforeChange ? from : to)),
    }));

    const newestStoredAt = trueTimes[stored - 1] ?? START;
    const change = { from, to, newestStoredAt, now: now + to };
    const revised = keepOldOffset(queued, change);
    const times = revised.map((point) => Date.parse(corrected(point, to).recordedAt));

    expect(times.slice(0, stored)).toEqual(trueTimes.slice(0, stored));
    [...times, now + SECOND].reduce((earlier, time) => {
      expect(time).toBeGreaterThan(earlier);
      return time;
    }, START);
    // Only a gap as long as the change can hide when it happened.
    if (Math.max(...gaps) < Math.abs(changeMs) - MINUTE) expect(times).toEqual(trueTimes);
    // A crash may come before the new offset is saved.
    expect(keepOldOffset(revised, change)).toEqual(revised);
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});
