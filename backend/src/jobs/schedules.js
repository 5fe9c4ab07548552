import { seatForgottenRiders } from '../services/carpools/standingSeats.js';
import { readDueLinks } from '../services/schedules/followedLinks.js';

export const scheduleJobs = {
  followedLinks: { cron: '* * * * *', run: readDueLinks },
  standingRiders: { cron: '* * * * *', run: seatForgottenRiders },
};
