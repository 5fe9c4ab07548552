import { z } from 'zod';
import { textField, timeField } from './inputs.js';
import { MAX_SCHEDULE_EVENTS } from './limits.js';
import {
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  TOO_MANY_EVENTS,
  isPlausibleTime,
} from './schedules.js';

const URL_MESSAGE = 'Enter a link that starts with https:// or webcal://.';
export const scheduleUrlInput = z.object({
  url: z
    .string(URL_MESSAGE)
    .trim()
    .max(4000, URL_MESSAGE)
    .pipe(z.url({ protocol: /^(https?|webcals?)$/i, error: URL_MESSAGE })),
});

const LENGTH_MESSAGE = 'Enter a length from 5 to 1440 minutes.';
export const eventLengthInput = z.object({
  lengthMin: z.coerce
    .number(LENGTH_MESSAGE)
    .int(LENGTH_MESSAGE)
    .min(5, LENGTH_MESSAGE)
    .max(1440, LENGTH_MESSAGE),
});

/** The answers to what a file leaves open. */
export const previewOptionsInput = eventLengthInput
  .extend({ dayOrder: z.enum(['monthFirst', 'dayFirst'], 'Use monthFirst or dayFirst.') })
  .partial();

const eventTimeField = timeField.refine(isPlausibleTime, 'Use a year from 2000 to 2099.');
const eventInput = z
  .object({
    title: textField(1, MAX_EVENT_TITLE_LENGTH),
    location: textField(0, MAX_EVENT_LOCATION_LENGTH).default(''),
    start: eventTimeField,
    end: eventTimeField,
  })
  .refine(({ start, end }) => end > start, {
    error: 'An event has to end after it starts.',
    path: ['end'],
  });

export const importInput = z.object({
  source: z.enum(['ics', 'csv'], 'Use ics or csv.'),
  events: z
    .array(z.unknown(), 'Choose at least one event.')
    .min(1, 'Choose at least one event.')
    .max(MAX_SCHEDULE_EVENTS, TOO_MANY_EVENTS)
    .pipe(z.array(eventInput))
    .describe(`1 to ${MAX_SCHEDULE_EVENTS} events from a preview`),
  rowsFailed: z.int('Use a whole number.').min(0).max(MAX_SCHEDULE_EVENTS).default(0),
});
