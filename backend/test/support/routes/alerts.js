import { randomUUID } from 'node:crypto';
import { MEMBERS, sending } from './rows.js';

export default {
  'GET /alerts': [MEMBERS, () => ({ query: { limit: 100 } })],
  'POST /alerts/ack': [MEMBERS, sending({ ids: [randomUUID()] })],
};
