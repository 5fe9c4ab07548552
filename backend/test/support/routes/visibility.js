import { OWN_GUARDIAN, child, sending } from './rows.js';

export default {
  'PUT /members/:id/pause': [OWN_GUARDIAN, sending({ paused: true }, child)],
  'GET /visibility': ['401 403 404 404 200 403 200', (f) => ({ query: { memberId: f.child.id } })],
  'PUT /visibility/:viewerMemberId': [
    OWN_GUARDIAN,
    (f) => ({ ids: [f.teen.id], body: { memberId: f.child.id, live: false, places: true } }),
  ],
};
