import { finishErasures } from '../services/upkeep/erasure.js';
import { runNightly } from '../services/upkeep/retention.js';

export const upkeepJobs = {
  erasures: { cron: '* * * * *', run: finishErasures },
  nightly: { cron: '0 3 * * *', run: runNightly },
};
