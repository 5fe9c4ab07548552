import { seatForgottenRiders } from '../services/carpools/standingSeats.js';

export const scheduleJobs = {
  standingRiders: { cron: '* * * * *', run: seatForgottenRiders },
};
