import { z } from 'zod';
import { idField, latField, lngField, textField, timeField } from './inputs.js';
import {
  isFairTimeToArrive,
  isPlausibleTime,
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from './schedules.js';

export const MAX_REASON_LENGTH = 200;

export const scheduleTimeField = timeField.refine(isPlausibleTime, 'Use a year from 2000 to 2099.');
export const pointField = z.object({ lat: latField, lng: lngField }, 'Choose a point on the map.');
const locationField = textField(0, MAX_EVENT_LOCATION_LENGTH);
const reasonField = textField(0, MAX_REASON_LENGTH).nullish();

/** The rules of every event, whether it is typed or imported, with some more `fields`. */
export function eventWith(fields) {
  return z
    .object(
      {
        title: textField(1, MAX_EVENT_TITLE_LENGTH),
        location: locationField.default(''),
        start: scheduleTimeField,
        end: scheduleTimeField,
        arriveBy: scheduleTimeField.nullable().default(null),
        point: pointField.nullish(),
        ...fields,
      },
      'Give the event a title, a start and an end.',
    )
    .refine(({ start, end }) => end > start, {
      error: 'An event has to end after it starts.',
      path: ['end'],
    })
    .refine(isFairTimeToArrive, {
      error: 'The time to be there has to be in the 12 hours up to the start.',
      path: ['arriveBy'],
    });
}

const WEEKDAYS_MESSAGE = 'Choose the days of the week, from 1 for Monday to 7 for Sunday.';
const repeatField = z.object(
  {
    weekdays: z
      .array(z.literal([1, 2, 3, 4, 5, 6, 7], WEEKDAYS_MESSAGE), WEEKDAYS_MESSAGE)
      .min(1, WEEKDAYS_MESSAGE)
      .max(7, WEEKDAYS_MESSAGE),
    until: z.iso.date('Choose the last date.'),
  },
  'Choose the days of the week and the last date.',
);

export const eventInput = eventWith({ reason: reasonField });
export const newEventInput = eventWith({ id: idField, repeat: repeatField.nullish() });
export const reasonInput = z.object({ reason: reasonField });
export const locationAnswerInput = z.object({
  location: textField(1, MAX_EVENT_LOCATION_LENGTH),
  point: pointField,
  eventId: idField.optional(),
});
