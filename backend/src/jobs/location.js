import { endExpiredLeases } from '../services/location/presence.js';
import { releaseDueEvents } from '../services/places/placeEvents.js';
import { reportSilentPhones } from '../services/location/phoneAlerts.js';
import { sweepModes } from '../services/location/trackingModes.js';

export const locationJobs = {
  modes: { cron: '*/2 * * * * *', run: sweepModes },
  heldEvents: { cron: '*/2 * * * * *', run: releaseDueEvents },
  silentPhones: { cron: '*/15 * * * * *', run: reportSilentPhones },
  leases: { cron: '* * * * *', run: endExpiredLeases },
};
