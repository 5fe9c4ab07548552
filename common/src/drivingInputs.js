import { z } from 'zod';
import { idField, latField, lngField, textField, timeField } from './inputs.js';
import { MAX_CLAIMS_AT_ONCE } from './limits.js';

/** What the driver was shown, so that a queued claim never takes a leg that has changed. */
export const claimInput = z
  .object({
    windowStart: timeField,
    windowEnd: timeField,
    direction: z.enum(['to', 'from'], 'Choose to or from.'),
  })
  .partial();

const CLAIMS_MESSAGE = `Claim 1 to ${MAX_CLAIMS_AT_ONCE} rides at a time.`;
export const claimsInput = z.object({
  legs: z
    .array(claimInput.extend({ id: idField }), CLAIMS_MESSAGE)
    .min(1, CLAIMS_MESSAGE)
    .max(MAX_CLAIMS_AT_ONCE, CLAIMS_MESSAGE),
});

/** `at` is when the driver tapped, which is earlier than now for a tap made with no signal. */
export const doneInput = z.object({ at: timeField.optional() });

export const markInput = doneInput.extend({
  state: z.enum(
    ['waiting', 'aboard', 'dropped', 'absent'],
    'Choose waiting, aboard, dropped or absent.',
  ),
});

/** A phone number as a phone dials it. The "(0)" after a country code is only for local callers. */
export function dialableNumber(phone) {
  return (phone.includes('+') ? phone.replace('(0)', '') : phone).replace(/[^\d+]/g, '');
}

const PHONE_MESSAGE = 'Enter one phone number, such as 555-010-0123.';
// A number copied from Contacts comes with invisible direction marks and typographic dashes.
const isPhoneNumber = (text) =>
  /^[\d\s+()./\p{Pd}\p{Cf}]+$/u.test(text) && /^\+?\d{3,15}$/.test(dialableNumber(text));

const blankAsNull = (field) => field.nullish().transform((text) => text || null);

export const stopInput = z.object({
  label: textField(1, 120),
  lat: latField,
  lng: lngField,
  note: blankAsNull(textField(0, 200, 'Use at most 200 characters.')),
  phone: blankAsNull(
    textField(0, 40, PHONE_MESSAGE).refine((text) => !text || isPhoneNumber(text), PHONE_MESSAGE),
  ),
});
