import { closeRevokedSockets } from '../services/devices.js';
import { finishErasures } from '../services/erasure.js';
import { runNightly } from '../services/retention.js';

export const upkeepJobs = {
  revokedSockets: { cron: '* * * * *', run: closeRevokedSockets },
  erasures: { cron: '* * * * *', run: finishErasures },
  nightly: { cron: '0 3 * * *', run: runNightly },
};
