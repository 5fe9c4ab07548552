import { z } from 'zod';
import { scheduleTimeField } from './eventInputs.js';
import { flagField, idField, nameField, timeField, timeZoneField } from './inputs.js';
import { MAX_WINDOW_MS } from './legs.js';

export const carpoolInput = z.object({
  name: nameField,
  kind: z.enum(['season', 'one_off'], 'Choose a season or a single event.'),
  timeZone: timeZoneField,
  destinationPlaceId: idField.nullish(),
});

export const newCarpoolInput = carpoolInput.extend({ id: idField.optional() });

export const carpoolInviteInput = z.object({ id: idField.optional() });

/** An entry of a carpool's list is an event with its legs, or a leg with no event. */
export const MAX_ENTRIES_PER_PAGE = 50;
/** The app's page. It fills two screens, and stays under 200 kB with the most riders on every leg. */
export const USUAL_ENTRIES_PER_PAGE = 6;

const PAGE_MESSAGE = `Ask for 1 to ${MAX_ENTRIES_PER_PAGE} entries.`;
const CURSOR_MESSAGE = 'Use the value that the page before gave.';

export const carpoolPageInput = z
  .object({
    endingAfter: timeField,
    limit: z.coerce
      .number(PAGE_MESSAGE)
      .int(PAGE_MESSAGE)
      .min(1, PAGE_MESSAGE)
      .max(MAX_ENTRIES_PER_PAGE, PAGE_MESSAGE),
    after: z
      .string(CURSOR_MESSAGE)
      .regex(/^\d{1,14}_[\da-f-]{36}$/, CURSOR_MESSAGE)
      .transform((text) => ({ at: parseInt(text, 10), id: text.split('_')[1] })),
    past: z.stringbool('Use true or false.'),
    show: z.enum(['mine', 'needsDriver'], 'Choose your own rides, or those that need a driver.'),
    ids: z
      .string(PAGE_MESSAGE)
      .transform((text) => text.split(',').filter(Boolean))
      .pipe(z.array(idField).max(MAX_ENTRIES_PER_PAGE, PAGE_MESSAGE)),
  })
  .partial();

export const legInput = z
  .object({
    direction: z.enum(['to', 'from'], 'Choose the ride there or the ride home.'),
    windowStart: scheduleTimeField,
    windowEnd: scheduleTimeField,
  })
  .refine((leg) => leg.windowEnd > leg.windowStart, {
    error: 'A ride has to end after it starts.',
    path: ['windowEnd'],
  })
  .refine((leg) => leg.windowEnd - leg.windowStart <= MAX_WINDOW_MS, {
    error: 'A ride can last 3 hours at most.',
    path: ['windowEnd'],
  });

export const newLegInput = legInput.safeExtend({ id: idField.optional() });

export const riderInput = z.object({ shareName: flagField.optional() });
