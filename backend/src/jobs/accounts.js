import { closeRevokedSockets } from '../services/accounts/devices.js';

export const accountJobs = {
  revokedSockets: { cron: '* * * * *', run: closeRevokedSockets },
};
