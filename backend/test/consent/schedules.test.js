import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@family/common/time';
import fc from 'fast-check';
import { setScene } from './scene.js';
import { playSchedule } from './simulation.js';

const SEED = Number(process.env.CONSENT_SEED ?? 1);
const SCHEDULES = Number(process.env.CONSENT_SCHEDULES ?? 1000);

const which = fc.constantFrom(0, 0, 0, 1, 2);
const steps = fc.oneof(fc.nat(12), fc.constant(Infinity));
const request = {
  which,
  steps,
  who: fc.nat(1),
  replyIsLost: fc.constantFrom(false, false, false, false, true),
};
const outcome = fc.constantFrom('generic_decline', 'insufficient_funds', 'challenge');

const move = (weight, name, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const moves = fc.array(
  fc.oneof(
    move(16, 'start', request),
    move(12, 'comeBack', request),
    move(3, 'poll', request),
    move(4, 'webhook', request),
    move(12, 'card', { which, outcome }),
    move(4, 'card', { which, outcome: fc.constant('pass') }),
    move(3, 'manyCards', { which, count: fc.integer({ min: 3, max: 6 }) }),
    move(2, 'challenge', { which, passed: fc.boolean() }),
    move(3, 'wait', { ms: fc.constantFrom(SECOND, 10 * MINUTE, HOUR) }),
    move(2, 'timer'),
    move(12, 'resume', { which, steps }),
    move(4, 'crash', { which }),
    move(10, 'fault', { which, kind: fc.constantFrom('an outage', 'a refusal', 'a lost reply') }),
    move(1, 'deleteChild'),
    move(1, 'deleteGuardian'),
  ),
  { minLength: 5, maxLength: 40, size: 'max' },
);

const schedules = fc.record({ moves, hasWebhook: fc.boolean() });

// A failed schedule leaves rows behind, which would spoil any attempt to shrink it.
const forAllSchedules = (check) =>
  fc.assert(fc.asyncProperty(schedules, check), {
    seed: SEED,
    numRuns: SCHEDULES,
    endOnFailure: true,
  });

/** A damaged server breaks lesser promises too. This looks past those, for the worst. */
function assertFindsSecondHold(scene) {
  const isSecondHold = (error) => error.message === 'More than one hold';
  const search = forAllSchedules(async (schedule) => {
    await playSchedule(scene, schedule).catch((error) => {
      if (isSecondHold(error) || !(error instanceof assert.AssertionError)) throw error;
    });
  });
  return assert.rejects(search, ({ cause }) => isSecondHold(cause));
}

test(`${SCHEDULES} random schedules keep every promise`, async (t) => {
  const scene = await setScene(t);
  const counts = {};
  await forAllSchedules(async (schedule) => {
    for (const name of await playSchedule(scene, schedule)) counts[name] = (counts[name] ?? 0) + 1;
  });
  t.diagnostic(`Seed ${SEED}. Schedules with: ${JSON.stringify(counts)}`);

  // The schedules have to reach the cases that they are meant to try.
  assert.equal(Object.keys(counts).length, 11);
  for (const [name, count] of Object.entries(counts)) assert.ok(count > SCHEDULES / 20, name);
  const holds = await scene.holds();
  assert.ok(holds.length >= counts['a verified child']);
  assert.ok(holds.every(({ voided, captured }) => voided && !captured));
  // A schedule can hold a request up for so long that the processor rightly refuses its expiry time.
  const errors = scene.backend.logs.filter((line) => line.includes('"level":50'));
  assert.deepEqual(
    errors.filter((line) => !/not announced|Injected|expires_at must be/.test(line)),
    [],
  );
});

test('with no unique index, the schedules find a second hold', async (t) => {
  const scene = await setScene(t);
  await scene.backend.db.schema.dropIndex('consents_childMemberId').execute();
  await assertFindsSecondHold(scene);
});

test('with no expiry before a retry, the schedules find a second hold', async (t) => {
  const scene = await setScene(t);
  const { processor } = scene;
  // The server gives up on a page, and the processor is never told.
  const givenUp = new Set();
  scene.backend.ctx.processor = {
    ...processor,
    expireCheckout: async (id) => givenUp.add(id),
    async readCheckout(id) {
      const checkout = await processor.readCheckout(id);
      const isGivenUp = givenUp.has(id) && checkout.status === 'open';
      return isGivenUp ? { ...checkout, status: 'expired', url: null } : checkout;
    },
  };
  await assertFindsSecondHold(scene);
});
