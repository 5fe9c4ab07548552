import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../people.js';
import { ANYONE, SIGNED_IN, ACCOUNTS, everyone, sending } from './rows.js';

export default {
  'GET /server': [ANYONE],
  'POST /auth/signup': [
    ANYONE,
    () => ({
      body: { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Kit' },
    }),
  ],
  'POST /auth/login': [ANYONE, (f) => ({ body: { email: f.teen.email, password: PASSWORD } })],
  'POST /auth/refresh': [ANYONE, (f) => ({ body: { refreshToken: f.teen.refreshToken } })],
  'POST /auth/logout': [ACCOUNTS],
  'POST /auth/password': [ACCOUNTS, sending({ currentPassword: PASSWORD, newPassword: PASSWORD })],
  'POST /auth/late-logout': [ANYONE, sending({ signOutKey: 'not.known' })],
  'POST /auth/recovery-code': [ACCOUNTS, sending({ password: PASSWORD })],
  'POST /auth/recover': [
    everyone(403),
    (f) => ({ body: { email: f.teen.email, recoveryCode: 'AAAA-AAAA', newPassword: PASSWORD } }),
  ],
  'GET /me': [SIGNED_IN],
  'DELETE /account': [ACCOUNTS, sending({ password: PASSWORD, deleteFamily: true })],
  'POST /devices/current/share': ['401 403 200 200 403 200 200'],
};
