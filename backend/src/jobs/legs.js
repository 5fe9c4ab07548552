import { advanceLegs } from '../services/carpools/legProgress.js';

export const legJobs = { legs: { cron: '*/2 * * * * *', run: advanceLegs } };
