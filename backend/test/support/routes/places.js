import { SCHOOL } from '../fullFamily.js';
import { MEMBERS, GUARDIANS, OWN_GUARDIAN } from './rows.js';

const PLACE = { name: 'Park', ...SCHOOL, radiusM: 200 };

export default {
  'GET /members/:id/place-events': ['401 403 404 404 403 200 200', (f) => ({ ids: [f.teen.id] })],
  'GET /places': [MEMBERS],
  'POST /places': [
    GUARDIANS,
    (f) => ({
      body: { ...PLACE, alerts: [{ subjectMemberId: f.teen.id, onArrive: true, onLeave: false }] },
    }),
  ],
  'PUT /places/:id': [OWN_GUARDIAN, (f) => ({ ids: [f.place.id], body: PLACE })],
  'DELETE /places/:id': [OWN_GUARDIAN, (f) => ({ ids: [f.place.id] })],
};
