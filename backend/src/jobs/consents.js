import { eraseOrphanedConsents, sweepConsents } from '../services/consent/consentWatch.js';

export const consentJobs = {
  consents: { cron: '* * * * * *', run: sweepConsents },
  orphanedConsents: { cron: '*/5 * * * * *', run: eraseOrphanedConsents },
};
