import { z } from 'zod';
import { eventWith } from './eventInputs.js';
import { flagField, idField, textField } from './inputs.js';
import { MAX_LEGS_PER_CARPOOL, MAX_SCHEDULE_EVENTS } from './limits.js';
import { LEGS_PER_EVENT, TOO_MANY_EVENTS } from './schedules.js';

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

const YEAR_MESSAGE = 'Use a year from 2000 to 2099.';

/** The answers to what a file leaves open. */
export const previewOptionsInput = eventLengthInput
  .extend({
    dayOrder: z.enum(['monthFirst', 'dayFirst'], 'Choose month first or day first.'),
    year: z.coerce
      .number(YEAR_MESSAGE)
      .int(YEAR_MESSAGE)
      .min(2000, YEAR_MESSAGE)
      .max(2099, YEAR_MESSAGE),
  })
  .partial();

const AS_GIVEN = 'Send this as the preview gave it.';
const digestField = textField(1, 64, AS_GIVEN).optional();

export const followLinkInput = previewOptionsInput.extend({
  ...scheduleUrlInput.shape,
  version: digestField,
});

const rowInput = eventWith({
  key: digestField,
  madeUpTitle: flagField.optional(),
  // The organizer says that this row is not the stored event that the preview matched it to.
  isAnother: flagField.optional(),
});

const changeInput = z
  .object(
    {
      eventId: idField,
      kind: z.enum(['missing', 'cancelled', 'moved', 'edited'], AS_GIVEN),
      before: rowInput.optional(),
      after: rowInput.optional(),
      inFile: rowInput.optional(),
      restores: flagField.optional(),
    },
    AS_GIVEN,
  )
  .refine(({ kind, after }) => after || kind === 'missing' || kind === 'cancelled', {
    error: AS_GIVEN,
    path: ['after'],
  });

// The length is checked first, so that a list that is too long is refused without being read.
const listOf = (item, max) =>
  z
    .array(z.unknown(), AS_GIVEN)
    .max(max, TOO_MANY_EVENTS)
    .pipe(z.array(item))
    .describe(`up to ${max} from a preview`);

export const importInput = z.object({
  source: z.enum(['ics', 'csv'], AS_GIVEN),
  events: listOf(rowInput, MAX_SCHEDULE_EVENTS),
  changes: listOf(changeInput, MAX_LEGS_PER_CARPOOL / LEGS_PER_EVENT).default([]),
  rowsFailed: z.int(AS_GIVEN).min(0, AS_GIVEN).max(MAX_SCHEDULE_EVENTS, AS_GIVEN).default(0),
});

export const importOptionsInput = z.object({ legs: z.stringbool('Use true or false.').optional() });
