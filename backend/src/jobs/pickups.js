import { sweepPickups } from '../services/pickups/pickupProgress.js';

export const pickupJobs = { pickups: { cron: '*/5 * * * * *', run: sweepPickups } };
