import { ORGANIZER_OR_DRIVER, tomorrow, carpool, sending } from './rows.js';

const EVENT = { title: 'Game', location: 'Pool', start: tomorrow(0), end: tomorrow(1) };

export default {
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
