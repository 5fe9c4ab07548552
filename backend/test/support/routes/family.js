import { ANYONE, MEMBERS, GUARDIANS, OWN_GUARDIAN, sending } from './rows.js';

export default {
  'POST /families': ['401 200 409 409 403 409 409', sending({ name: 'Home' })],
  'POST /invites': [
    GUARDIANS,
    sending({ role: 'teen', birthYear: new Date().getUTCFullYear() - 15, hasTurned13: true }),
  ],
  'GET /invites': [GUARDIANS],
  'DELETE /invites/:id': [OWN_GUARDIAN, (f) => ({ ids: [f.openInvite.id] })],
  'POST /invites/preview': [ANYONE, (f) => ({ body: { code: f.openInvite.code } })],
  'POST /invites/accept': [
    '401 200 410 410 403 410 410',
    (f) => ({ body: { code: f.openInvite.code } }),
  ],
  'GET /members': [MEMBERS],
};
