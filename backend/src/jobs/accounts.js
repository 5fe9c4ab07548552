import { closeRevokedSockets } from '../services/accounts/devices.js';
import { retireSignIns } from '../services/accounts/signIns.js';

export const accountJobs = {
  revokedSockets: { cron: '* * * * *', run: closeRevokedSockets },
  idleSignIns: { cron: '45 2 * * *', run: retireSignIns },
};
