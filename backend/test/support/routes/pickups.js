import { SIGNED_IN, MEMBERS } from './rows.js';

export default {
  'GET /eta': [SIGNED_IN, () => ({ query: { from: '47.123456,9.654321', to: '47.2,9.6' } })],
  'POST /pickups': [
    '401 403 404 404 403 200 200',
    (f) => ({ body: { riderMemberId: f.child.id, placeId: f.place.id } }),
  ],
  'GET /pickups': [MEMBERS],
  'GET /pickups/:id': ['401 403 404 404 200 404 200', (f) => ({ ids: [f.pickup.id] })],
  'PUT /pickups/:id/target': [
    '401 403 404 404 403 404 200',
    (f) => ({ ids: [f.pickup.id], body: { placeId: f.place.id } }),
  ],
  'POST /pickups/:id/cancel': ['401 403 404 404 403 404 200', (f) => ({ ids: [f.pickup.id] })],
};
