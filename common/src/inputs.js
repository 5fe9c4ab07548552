import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits.js';

// Each input's rules, declared once for the app's forms and the server.

// PostgreSQL cannot store a NUL, and half a surrogate pair is not text.
const NOT_ONE_LINE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;
// These would also reverse the rest of any sentence that the text is put into.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/gu;
// Spaces, lone accents, fillers, and the few symbols that are drawn as a blank.
const ALL_INVISIBLE = /^[\p{Z}\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]+$/u;

export const isInvisible = (text) => ALL_INVISIBLE.test(text);

/** One line of text, trimmed, counted in characters and not in UTF-16 units. */
export function textField(min, max, message = `Use ${min} to ${max} characters.`) {
  return oneLine(z.string(message), min, max, message);
}

function oneLine(string, min, max, message) {
  return string
    .overwrite((text) => text.replace(DIRECTION_CONTROLS, ''))
    .trim()
    .refine((text) => text.length <= max * 2 && within([...text].length, min, max), message)
    .refine((text) => !NOT_ONE_LINE.test(text), 'Use one line of ordinary text.')
    .refine((text) => !isInvisible(text), 'Use characters that can be seen.')
    .meta({ minLength: min, maxLength: max });
}

function within(value, min, max) {
  return value >= min && value <= max;
}

export function numberField(min, max, message) {
  return z.number(message).min(min, message).max(max, message);
}

const NAME_MESSAGE = `Use 1 to ${MAX_NAME_LENGTH} characters.`;
const undirectedName = z
  .string(NAME_MESSAGE)
  .refine(
    (name) => name.search(DIRECTION_CONTROLS) === -1,
    'This name has a hidden character that reverses text. Type it again.',
  );
export const nameField = oneLine(undirectedName, 1, MAX_NAME_LENGTH, NAME_MESSAGE);

export const idField = z.guid('Use an id in UUID form.').toLowerCase();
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
