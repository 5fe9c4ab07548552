import { consentInput } from '@family/common/consentInputs';
import {
  describeChildConsent,
  listConsentsToResume,
  pollConsent,
  returnToConsent,
  startConsent,
  takeBackTestConsents,
  withdrawConsent,
} from '../services/consent/consents.js';
import { followServerStart } from '../services/consent/consentWatch.js';

export default async function consentRoutes(api, { ctx }) {
  // This runs before the first request, so that production never honours a test card.
  api.addHook('onReady', async () => {
    await takeBackTestConsents(ctx);
    await followServerStart(ctx);
  });

  api.post(
    '/consents',
    {
      access: 'member',
      limit: 'consentStart',
      body: consentInput,
      about:
        "`consent`: the child's open or verified one, or else a new one. The caller becomes the payer of an open one. 409 `NO_CARD_PROCESSOR`; 429 past 20 new ones a day",
    },
    async ({ caller, body }) => ({
      consent: await startConsent(ctx, caller, body.childMemberId),
    }),
  );

  api.get(
    '/consents',
    {
      access: 'guardian',
      about:
        '`consents`: those of the last 90 days whose payer is the caller, and that are open, or verified with no link code made yet',
    },
    async ({ caller }) => ({
      consents: await listConsentsToResume(ctx, caller),
    }),
  );

  api.get(
    '/consents/:id',
    { access: 'member', about: '`consent`' },
    async ({ caller, params }) => ({
      consent: await pollConsent(ctx, caller, params.id),
    }),
  );

  api.post(
    '/consents/:id/return',
    {
      access: 'member',
      // Each return reads the processor at once, as a start does, so the two share one limit.
      limit: 'consentStart',
      about:
        '`consent`. Says that the guardian is back in the app, for this call only. It ends a declined page only for its payer',
    },
    async ({ caller, params }) => ({
      consent: await returnToConsent(ctx, caller, params.id),
    }),
  );

  api.post(
    '/consents/:id/withdraw',
    { access: 'member', about: '`consent`. 409 `CONSENT_NOT_VERIFIED` if it was never given' },
    async ({ caller, params }) => ({
      consent: await withdrawConsent(ctx, caller, params.id),
    }),
  );

  api.get(
    '/members/:id/consent',
    {
      access: 'member',
      about: "A child's latest `consent` or null, `testMode` and `canCheckCards`",
    },
    ({ caller, params }) => describeChildConsent(ctx, caller, params.id),
  );
}
