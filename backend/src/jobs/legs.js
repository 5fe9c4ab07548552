import { advanceLegs } from '../services/legProgress.js';

export const legJobs = { legs: { cron: '*/2 * * * * *', run: advanceLegs } };
