import {
  MEMBERS,
  PARTICIPANTS,
  ORGANIZER_OR_DRIVER,
  tomorrow,
  carpool,
  leg,
  sending,
} from './rows.js';

const CARPOOL = { name: 'Otters', kind: 'season', timeZone: 'UTC' };
const WINDOW = { direction: 'to', windowStart: tomorrow(0), windowEnd: tomorrow(1) };

export default {
  'GET /carpools': [MEMBERS],
  'POST /carpools': [
    '401 403 404 404 403 403 200',
    (f) => ({ body: { ...CARPOOL, destinationPlaceId: f.place.id } }),
  ],
  'GET /carpools/:id': [
    PARTICIPANTS,
    (f) => ({ ...carpool(f), query: { endingAfter: tomorrow(-36) } }),
  ],
  'PUT /carpools/:id': [ORGANIZER_OR_DRIVER, sending(CARPOOL, carpool)],
  'POST /carpools/:id/invites': [ORGANIZER_OR_DRIVER, carpool],
  'POST /carpools/:id/legs': [ORGANIZER_OR_DRIVER, sending(WINDOW, carpool)],
  'PUT /legs/:id': [ORGANIZER_OR_DRIVER, sending(WINDOW, leg)],
  'POST /legs/:id/cancel': [ORGANIZER_OR_DRIVER, leg],
};
