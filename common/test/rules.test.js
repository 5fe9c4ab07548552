import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyFix, insidePlaceIds, nextReleaseAt, releaseHeldEvents } from '../src/arrivals.js';
import { destination, distanceM, fallbackEtaSec } from '../src/geo.js';
import { pinState } from '../src/pinState.js';
import { MINUTE, SECOND, toIso } from '../src/time.js';

const SEEDED = { seed: 20270106, numRuns: 2000 };
const PLACE = { id: 'school', lat: 47.1, lng: 9.5, radiusM: 150 };

const fixes = (accuracy) =>
  fc
    .array(fc.tuple(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 0, max: 500 }), accuracy), {
      maxLength: 60,
      size: 'max',
    })
    .map((steps) => {
      let recordedAt = 0;
      return steps.map(([seconds, metres, accuracyM]) => {
        recordedAt += seconds * SECOND;
        return { ...destination(PLACE, metres + 0.5, 0), accuracyM, recordedAt };
      });
    });
const anyFixes = fixes(fc.constantFrom(null, 0, 5, 30, 65, 150, 900));

function play(sequence) {
  const visits = {};
  const told = sequence.flatMap((fix) =>
    applyFix(visits, [PLACE], fix).map((event) => ({ ...event, toldAt: fix.recordedAt })),
  );
  const toldAt = nextReleaseAt(visits);
  told.push(...releaseHeldEvents(visits, toldAt ?? 0).map((event) => ({ ...event, toldAt })));
  return { told, inside: insidePlaceIds(visits).length > 0 };
}

test('events alternate from an arrival, in order, and the last one is never left wrong', () => {
  fc.assert(
    fc.property(anyFixes, (sequence) => {
      const { told, inside } = play(sequence);
      assert.deepEqual(
        told.map(({ type }) => type),
        told.map((_, index) => (index % 2 ? 'leave' : 'arrive')),
      );
      assert.ok(told.every(({ at }, index) => index === 0 || at > told[index - 1].at));
      assert.equal(told.length % 2 === 1, inside);
    }),
    SEEDED,
  );
});

test('no event is told within five minutes of the last one of its type', () => {
  fc.assert(
    fc.property(anyFixes, (sequence) => {
      const { told } = play(sequence);
      return told.slice(2).every(({ toldAt }, index) => toldAt - told[index].at >= 5 * MINUTE);
    }),
    SEEDED,
  );
});

test('fixes worse than 150 m never change where someone is', () => {
  fc.assert(
    fc.property(
      anyFixes,
      (sequence) =>
        play(sequence).inside === play(sequence.filter(({ accuracyM }) => accuracyM <= 150)).inside,
    ),
    SEEDED,
  );
});

test('with good fixes, two inside arrive and one beyond 50 m more leaves', () => {
  fc.assert(
    fc.property(fixes(fc.integer({ min: 1, max: 50 })), (sequence) => {
      let inARow = 0;
      for (const fix of sequence) {
        const metres = distanceM(fix, PLACE);
        if (inARow >= 2) inARow = metres > 200 ? 0 : 2;
        else inARow = metres <= 150 + fix.accuracyM ? inARow + 1 : 0;
      }
      return play(sequence).inside === inARow >= 2;
    }),
    SEEDED,
  );
});

test('nobody arrives while every fix says that they are moving fast', () => {
  fc.assert(
    fc.property(
      anyFixes,
      (sequence) => play(sequence.map((fix) => ({ ...fix, speedMps: 4.1 }))).told.length === 0,
    ),
    SEEDED,
  );
});

test('after a good fix outside, no run of rough fixes from the same spot arrives', () => {
  const accuracies = fc.array(fc.constantFrom(null, 0, 20, 51, 80, 150, 900), { maxLength: 40 });
  fc.assert(
    fc.property(fc.integer({ min: 171, max: 500 }), accuracies, (metres, later) => {
      const sequence = [20, ...later].map((accuracyM, index) => ({
        ...destination(PLACE, metres, 0),
        accuracyM,
        recordedAt: index * MINUTE,
      }));
      return play(sequence).told.length === 0;
    }),
    SEEDED,
  );
});

test('distances hold anywhere on Earth, across the date line too', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(
      degrees(85),
      degrees(180),
      fc.nat(200000),
      fc.nat(359),
      (lat, lng, metres, bearing) => {
        const to = destination({ lat, lng }, metres, bearing);
        return Math.abs(to.lng) <= 180 && Math.abs(distanceM({ lat, lng }, to) - metres) < 0.01;
      },
    ),
    SEEDED,
  );
  assert.equal(Math.round(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })), 111195);
  assert.equal(fallbackEtaSec(PLACE, destination(PLACE, 40000, 45)), 3600);
});

test('a pin says no more than is known', () => {
  const now = Date.parse('2027-03-01T15:00:00Z');
  const state = ({
    fixAgo = 0,
    heardAgo = fixAgo,
    mode = 'rest',
    permission = 'always',
    ...rest
  }) =>
    pinState(
      {
        canSee: { live: true },
        consentStatus: 'not_required',
        location: { recordedAt: toIso(now - fixAgo * MINUTE) },
        tracking: { mode, permission, lastHeardAt: toIso(now - heardAgo * MINUTE) },
        ...rest,
      },
      now,
    );
  assert.equal(state({ mode: 'live' }), 'live');
  assert.equal(state({ mode: 'live', fixAgo: 5 }), 'waiting');
  assert.equal(state({ fixAgo: 300, heardAgo: 10 }), 'resting');
  assert.equal(state({ mode: 'live', fixAgo: 300 }), 'silent');
  assert.equal(state({ permission: 'denied' }), 'locationOff');
  assert.equal(state({ location: null }), 'noPosition');
  assert.equal(state({ sharingPaused: true }), 'paused');
  assert.equal(state({ consentStatus: 'pending' }), 'needsConsent');
  assert.equal(state({ canSee: { live: false }, sharingPaused: true }), 'notSharing');
});
