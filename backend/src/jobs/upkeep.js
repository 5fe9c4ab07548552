import { closeRevokedSockets } from '../services/accounts/devices.js';
import { finishErasures } from '../services/upkeep/erasure.js';
import { runNightly } from '../services/upkeep/retention.js';

export const upkeepJobs = {
  revokedSockets: { cron: '* * * * *', run: closeRevokedSockets },
  erasures: { cron: '* * * * *', run: finishErasures },
  nightly: { cron: '0 3 * * *', run: runNightly },
};
