import { consentInput } from '@family/common/consentInputs';
import { parse } from '../errors.js';
import {
  describeChildConsent,
  listConsentsToResume,
  pollConsent,
  returnToConsent,
  startConsent,
  takeBackTestConsents,
  withdrawConsent,
} from '../services/consents.js';

const asMember = { config: { access: 'member' } };
const asStart = { config: { access: 'member', limit: 'consentStart' } };

export default async function consentRoutes(api, { ctx }) {
  // Before the first request, so that production never honours a test card.
  api.addHook('onReady', async () => takeBackTestConsents(ctx));

  api.post('/consents', asStart, async ({ caller, body }) => ({
    consent: await startConsent(ctx, caller, parse(consentInput, body).childMemberId),
  }));

  api.get('/consents', { config: { access: 'guardian' } }, async ({ caller }) => ({
    consents: await listConsentsToResume(ctx, caller),
  }));

  api.get('/consents/:id', asMember, async ({ caller, params }) => ({
    consent: await pollConsent(ctx, caller, params.id),
  }));

  api.post('/consents/:id/return', asMember, async ({ caller, params }) => ({
    consent: await returnToConsent(ctx, caller, params.id),
  }));

  api.post('/consents/:id/withdraw', asMember, async ({ caller, params }) => ({
    consent: await withdrawConsent(ctx, caller, params.id),
  }));

  api.get('/members/:id/consent', asMember, ({ caller, params }) =>
    describeChildConsent(ctx, caller, params.id),
  );
}
