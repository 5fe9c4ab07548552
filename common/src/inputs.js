import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits.js';

// Each input's rules, declared once for the app's forms and the server.

// PostgreSQL cannot store a NUL, and half a surrogate pair is not text.
const UNSTORABLE = /[\p{Cc}\p{Cs}]/u;

/** One line of text, trimmed, counted in characters and not in UTF-16 units. */
export function textField(min, max, message = `Use ${min} to ${max} characters.`) {
  return z
    .string(message)
    .trim()
    .refine((text) => text.length <= max * 2 && within([...text].length, min, max), message)
    .refine((text) => !UNSTORABLE.test(text), 'Use one line of ordinary text.')
    .meta({ minLength: min, maxLength: max });
}

function within(value, min, max) {
  return value >= min && value <= max;
}

export function numberField(min, max, message) {
  return z.number(message).min(min, message).max(max, message);
}

export const idField = z.guid('Use an id in UUID form.').toLowerCase();
export const nameField = textField(1, MAX_NAME_LENGTH);
export const flagField = z.boolean('Use true or false.');
export const latField = numberField(-90, 90, 'Use a latitude from -90 to 90.');
export const lngField = numberField(-180, 180, 'Use a longitude from -180 to 180.');
export const codeField = textField(1, 200, 'Use the code from the link.');
export const platformField = z.enum(['ios', 'android', 'web', 'other']).catch('other');

/** ISO 8601 on the wire, milliseconds once parsed. */
export const timeField = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 time, such as 2027-03-01T15:00:00Z.' })
  .transform(Date.parse);

const YEAR_MESSAGE = 'Enter a four-digit year.';
export const birthYearField = numberField(1900, 9999, YEAR_MESSAGE).int(YEAR_MESSAGE);

const ZONE_MESSAGE = 'Use an IANA time zone, such as America/Chicago.';
export const timeZoneField = textField(1, 64, ZONE_MESSAGE).refine(isTimeZone, ZONE_MESSAGE);

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}
