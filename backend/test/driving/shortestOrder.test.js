import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shortestOrder, wholeDriveSec } from '../../src/services/driving/shortestOrder.js';

// One-way streets make the time from one stop to another differ from the time back.
function anyTimes(min, max) {
  return fc.integer({ min, max }).chain((count) => {
    const listOf = (item) => fc.array(item, { minLength: count, maxLength: count });
    const row = listOf(fc.nat(1800));
    return fc.record({ fromStart: row, between: listOf(row), toEnd: row });
  });
}

function everyOrder(stops) {
  if (stops.length <= 1) return [stops];
  return stops.flatMap((stop, at) =>
    everyOrder(stops.toSpliced(at, 1)).map((rest) => [stop, ...rest]),
  );
}

test('no other order makes a shorter drive', () => {
  const isShortest = fc.property(anyTimes(1, 7), (times) => {
    const lengths = everyOrder([...times.fromStart.keys()]).map((order) =>
      wholeDriveSec(times, order),
    );
    assert.equal(wholeDriveSec(times, shortestOrder(times)), Math.min(...lengths));
  });
  fc.assert(isShortest, { seed: 17, numRuns: 60 });
});

test('every stop comes exactly once, however many there are', () => {
  const keepsAll = fc.property(anyTimes(0, 30), (times) => {
    assert.deepEqual(
      shortestOrder(times).sort((a, b) => a - b),
      [...times.fromStart.keys()],
    );
  });
  fc.assert(keepsAll, { seed: 17, numRuns: 40 });
});

test('30 stops along one road are taken without doubling back more than once', () => {
  const road = Array.from({ length: 30 }, (_, index) => ((index * 7) % 30) + 1);
  const from = (start) => road.map((stop) => Math.abs(stop - start));
  const times = { fromStart: from(12), between: road.map(from), toEnd: from(0) };
  assert.equal(wholeDriveSec(times, shortestOrder(times)), 18 + 30);
});
