import { sweepPickups } from '../services/pickupProgress.js';

export const pickupJobs = { pickups: { cron: '*/5 * * * * *', run: sweepPickups } };
