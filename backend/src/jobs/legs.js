import { advanceLegs } from '../services/driving/legProgress.js';
import { warnOfUncoveredLegs } from '../services/driving/uncoveredLegs.js';

export const legJobs = {
  legs: { cron: '*/2 * * * * *', run: advanceLegs },
  uncoveredLegs: { cron: '*/5 * * * * *', run: warnOfUncoveredLegs },
};
