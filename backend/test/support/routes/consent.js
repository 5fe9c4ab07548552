import { ANYONE, GUARDIANS, OWN_GUARDIAN, everyone, child, consent, sending } from './rows.js';

export default {
  'GET /privacy': [ANYONE],
  'GET /consent-return/:id': [ANYONE, consent],
  'POST /webhooks/stripe': [everyone(400), sending({ type: 'checkout.session.completed' })],
  'GET /members/:id/consent': [OWN_GUARDIAN, child],
  'POST /consents': [
    OWN_GUARDIAN,
    (f) => ({ body: { childMemberId: f.child.id, noticeAccepted: true } }),
  ],
  'GET /consents': [GUARDIANS],
  'GET /consents/:id': [OWN_GUARDIAN, consent],
  'POST /consents/:id/return': [OWN_GUARDIAN, consent],
  'POST /consents/:id/withdraw': [OWN_GUARDIAN, consent],
};
