import { randomUUID } from 'node:crypto';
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
const POINT = { lat: 47, lng: 9 };
const EVENT = {
  title: 'Game',
  location: 'Pool',
  start: tomorrow(1),
  end: tomorrow(2),
  arriveBy: tomorrow(0),
  point: POINT,
};

const event = (f) => ({ ids: [f.event.id] });
const creating = (body) => (f) => ({ ...carpool(f), body: { ...body, id: randomUUID() } });

export default {
  'GET /carpools': [MEMBERS],
  'POST /carpools': [
    '401 403 404 404 403 403 200',
    (f) => ({ body: { ...CARPOOL, id: randomUUID(), destinationPlaceId: f.place.id } }),
  ],
  'GET /carpools/:id': [
    PARTICIPANTS,
    (f) => ({ ...carpool(f), query: { endingAfter: tomorrow(-36), limit: 12, show: 'mine' } }),
  ],
  'PUT /carpools/:id': [ORGANIZER_OR_DRIVER, sending(CARPOOL, carpool)],
  'POST /carpools/:id/invites': [ORGANIZER_OR_DRIVER, creating({})],
  'POST /carpools/:id/legs': [ORGANIZER_OR_DRIVER, creating(WINDOW)],
  'POST /carpools/:id/events': [ORGANIZER_OR_DRIVER, creating(EVENT)],
  'PUT /events/:id': [ORGANIZER_OR_DRIVER, sending(EVENT, event)],
  'POST /events/:id/cancel': [ORGANIZER_OR_DRIVER, sending({ reason: 'Rain' }, event)],
  'POST /events/:id/restore': [ORGANIZER_OR_DRIVER, event],
  'GET /carpools/:id/locations': [ORGANIZER_OR_DRIVER, carpool],
  'PUT /carpools/:id/locations': [
    ORGANIZER_OR_DRIVER,
    sending({ location: 'Pool', point: POINT }, carpool),
  ],
  'PUT /legs/:id': [ORGANIZER_OR_DRIVER, sending(WINDOW, leg)],
  'POST /legs/:id/cancel': [ORGANIZER_OR_DRIVER, leg],
};
