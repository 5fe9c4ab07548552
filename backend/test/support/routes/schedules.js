import { ORGANIZER_OR_DRIVER, tomorrow, carpool, sending } from './rows.js';

const EVENT = { title: 'Game', location: 'Pool', start: tomorrow(0), end: tomorrow(1) };

export default {
  'GET /carpools/:id/schedule-link': [ORGANIZER_OR_DRIVER, carpool],
  // The organizer gets as far as the fetcher, which refuses the test server's own address.
  'PUT /carpools/:id/schedule-link': [
    '401 403 404 403 403 403 422',
    (f) => ({ ...carpool(f), body: { url: new URL('/health', f.openInvite.url).href } }),
  ],
  'DELETE /carpools/:id/schedule-link': [ORGANIZER_OR_DRIVER, carpool],
  'POST /carpools/:id/schedule-link/preview': ['401 403 404 403 403 403 404', carpool],
  'POST /carpools/:id/imports/prepare': [ORGANIZER_OR_DRIVER, carpool],
  'POST /carpools/:id/imports/preview': [
    ORGANIZER_OR_DRIVER,
    sending(
      Buffer.from('date,start,end,location,title\n2030-03-01,15:00,16:00,Pool,Game'),
      carpool,
    ),
  ],
  'POST /carpools/:id/imports': [
    ORGANIZER_OR_DRIVER,
    sending({ source: 'csv', events: [EVENT], rowsFailed: 0 }, carpool),
  ],
};
