import { CLOSED_PACES_MS } from '@family/common/heartbeat';
import { DAY, HOUR, MINUTE } from '@family/common/time';
import fc from 'fast-check';
import { noteBeat, noteLostBeat, paceOf } from '../src/tracking/engine/pace';
import { initialState } from '../src/tracking/engine/state';

const SLOWEST_NOTICE_MS = 18 * MINUTE;
const idleLimit = fc.integer({ min: 4.5 * MINUTE, max: 40 * MINUTE });

/** Spends that long on a network, and returns how many beats were lost. */
function spend(phone, ms, idleLimitMs) {
  let losses = 0;
  for (const end = phone.now + ms; phone.now < end;) {
    const paceMs = paceOf(phone.state);
    const isLost = paceMs >= idleLimitMs;
    phone.now += paceMs + (isLost ? SLOWEST_NOTICE_MS : 0);
    losses += Number(isLost);
    if (isLost) noteLostBeat(phone.state, phone.now);
    else noteBeat(phone.state, paceMs, phone.now);
  }
  return losses;
}

test('on any network it loses no beat after 8 hours, and finds the slowest safe pace in 8 days', () => {
  const property = fc.property(idleLimit, idleLimit, (earlierLimitMs, limitMs) => {
    const phone = { state: initialState(), now: Date.UTC(2027, 2, 1) };
    const slowestUnder = (ms) => CLOSED_PACES_MS.findLast((paceMs) => paceMs < ms);
    spend(phone, 8 * HOUR, earlierLimitMs);
    expect(paceOf(phone.state)).toBe(slowestUnder(earlierLimitMs));

    spend(phone, 8 * HOUR, limitMs);
    expect(spend(phone, 6 * DAY, limitMs)).toBe(0);
    spend(phone, 2 * DAY, limitMs);
    expect(paceOf(phone.state)).toBe(slowestUnder(limitMs));
  });
  fc.assert(property, { seed: 11, numRuns: 300 });
});
