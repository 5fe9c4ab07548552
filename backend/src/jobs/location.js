import { deleteExpiredLeases } from '../models/presence.js';
import { releaseDueEvents } from '../services/places/placeEvents.js';
import { sweepModes } from '../services/location/trackingModes.js';

export const locationJobs = {
  modes: { cron: '*/2 * * * * *', run: sweepModes },
  heldEvents: { cron: '*/2 * * * * *', run: releaseDueEvents },
  leases: { cron: '* * * * *', run: (ctx) => deleteExpiredLeases(ctx.db, ctx.clock.now()) },
};
