import { z } from 'zod';
import { flagField, idField, nameField, timeField, timeZoneField } from './inputs.js';
import { MAX_WINDOW_MS } from './legs.js';
import { isPlausibleTime } from './schedules.js';

export const carpoolInput = z.object({
  name: nameField,
  kind: z.enum(['season', 'one_off'], 'Choose season or one_off.'),
  timeZone: timeZoneField,
  destinationPlaceId: idField.nullish(),
});

const windowTimeField = timeField.refine(isPlausibleTime, 'Use a year from 2000 to 2099.');

export const legInput = z
  .object({
    direction: z.enum(['to', 'from'], 'Choose to or from.'),
    windowStart: windowTimeField,
    windowEnd: windowTimeField,
  })
  .refine((leg) => leg.windowEnd > leg.windowStart, {
    error: 'A leg has to end after it starts.',
    path: ['windowEnd'],
  })
  .refine((leg) => leg.windowEnd - leg.windowStart <= MAX_WINDOW_MS, {
    error: 'A leg can last 3 hours at most.',
    path: ['windowEnd'],
  });

/** The times that the driver was shown, so that a queued claim never takes a leg that has moved. */
export const claimInput = z.object({ windowStart: timeField, windowEnd: timeField }).partial();

export const riderInput = z.object({ shareName: flagField.optional() });
