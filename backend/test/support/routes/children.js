import { randomUUID } from 'node:crypto';
import { GUARDIANS, OWN_GUARDIAN, everyone, tomorrow, child, sending } from './rows.js';

export default {
  'POST /members': [
    GUARDIANS,
    () => ({
      body: { id: randomUUID(), displayName: 'Zed', birthYear: new Date().getFullYear() - 5 },
    }),
  ],
  'PUT /members/:id': [OWN_GUARDIAN, sending({ displayName: 'Zed', birthYear: 2020 }, child)],
  'DELETE /members/:id': [OWN_GUARDIAN, sending({ confirmName: 'Mia' }, child)],
  'GET /members/:id/data': [OWN_GUARDIAN, (f) => ({ ...child(f), query: { timeZone: 'UTC' } })],
  'GET /members/:id/history': [
    OWN_GUARDIAN,
    (f) => ({ ...child(f), query: { from: tomorrow(-48), until: tomorrow(0) } }),
  ],
  'GET /members/:id/day': [
    OWN_GUARDIAN,
    (f) => ({ ...child(f), query: { from: tomorrow(-36), until: tomorrow(-12) } }),
  ],
  'GET /members/:id/link': [OWN_GUARDIAN, child],
  'GET /members/:id/export': [OWN_GUARDIAN, child],
  'POST /members/:id/link-codes': [OWN_GUARDIAN, child],
  'POST /devices/link': [
    everyone(404),
    (f) => ({ body: { code: f.openInvite.code, platform: 'ios' } }),
  ],
};
