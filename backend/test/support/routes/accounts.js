import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../people.js';
import { ANYONE, SIGNED_IN, ACCOUNTS, sending } from './rows.js';

export default {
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
  'GET /me': [SIGNED_IN],
  'DELETE /account': [ACCOUNTS, sending({ password: PASSWORD, deleteFamily: true })],
  'POST /devices/current/share': ['401 403 200 200 403 200 200'],
};
