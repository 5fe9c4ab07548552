import { seatForgottenRiders } from '../services/carpools/standingSeats.js';
import { readDueLinks } from '../services/schedules/followedLinks.js';

export const scheduleJobs = {
  followedLinks: { cron: '*/5 * * * * *', run: readDueLinks },
  standingRiders: { cron: '* * * * *', run: seatForgottenRiders },
};
