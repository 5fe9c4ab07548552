import { Cron } from 'croner';
import { accountJobs } from './accounts.js';
import { consentJobs } from './consents.js';
import { legJobs } from './legs.js';
import { locationJobs } from './location.js';
import { pickupJobs } from './pickups.js';
import { scheduleJobs } from './schedules.js';
import { upkeepJobs } from './upkeep.js';

// A job is `{ cron, run(ctx) }`. Every server runs every job, so each has to be safe to repeat and
// to race: it does its work through a lock or a conditional update.
export const JOBS = {
  ...locationJobs,
  ...upkeepJobs,
  ...consentJobs,
  ...pickupJobs,
  ...legJobs,
  ...accountJobs,
  ...scheduleJobs,
};

/** Runs each job now, to catch up after a stop, and then on its schedule. Returns `stop`. */
export function startJobs(ctx) {
  const crons = Object.entries(JOBS).map(([name, { cron, run }]) => {
    const job = new Cron(cron, { protect: true }, () =>
      ctx.background.run(`The ${name} job`, () => run(ctx)),
    );
    job.trigger();
    return job;
  });
  return () => crons.forEach((job) => job.stop());
}
