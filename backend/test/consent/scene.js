import assert from 'node:assert/strict';
import { MINUTE, SECOND } from '@family/common/time';
import { createStripeProcessor } from '../../src/adapters/stripeProcessor.js';
import { addPendingChild, readLedger, startCheck, startStandIn } from '../support/cards.js';
import { backendFor, createClock, createGuardian } from '../support/index.js';

/**
 * A guardian and a child on a real backend. The processor is a stand-in of its own, which outlives
 * the backend. Nothing moves unasked: there are no webhooks, and time and the timer wait for `tick`.
 * With `hasWebhook` the server expects webhooks, so they are all lost. `env` adds settings.
 */
export async function setScene(t, { hasWebhook = false, env } = {}) {
  const clock = createClock({ frozenAt: Date.now() });
  const { cards } = await startStandIn(t, { clock });
  const processor = { ...createStripeProcessor(cards.account), hasWebhook };
  const backend = await backendFor(t, { clock, processor, env, jobs: false });
  const guardian = await createGuardian(backend);
  const child = await addPendingChild(guardian);

  const rows = () => backend.db.selectFrom('consents').selectAll().execute();
  const holds = async () =>
    (await readLedger(cards)).map(({ consentId, voided, captured }) => ({
      consentId,
      voided,
      captured,
    }));

  return {
    clock,
    cards,
    processor,
    backend,
    guardian,
    child,
    rows,
    holds,
    start: () => startCheck(guardian, child),
    /** The stored consent, by a route that does not ask the processor. */
    latest: async () => (await guardian.get(`/members/${child.id}/consent`)).consent,
    childStatus: async () => (await guardian.sees(child)).consentStatus,
    deleteChild: () => guardian.delete(`/members/${child.id}`, { confirmName: child.displayName }),

    async tick(ms = hasWebhook ? MINUTE : 3 * SECOND) {
      clock.advance(ms);
      await backend.runJob('consents');
      await backend.runJob('orphanedConsents');
    },

    async assertOneVoidedHold({ id }) {
      assert.deepEqual(await holds(), [{ consentId: id, voided: true, captured: false }]);
    },
  };
}

export const checkoutIdOf = ({ paymentUrl }) => paymentUrl.split('/').at(-1);

/** Holds the next call of an operation at the processor's door until `release`. */
export function holdUp(cards, operation) {
  const gate = {};
  const released = new Promise((resolve) => (gate.release = resolve));
  gate.reached = new Promise((resolve) => {
    const wait = () => {
      resolve();
      return released;
    };
    cards.faults.set(operation, wait, { times: 1 });
  });
  return gate;
}
