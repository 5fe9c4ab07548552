import { z } from 'zod';
import {
  birthYearField,
  codeField,
  flagField,
  idField,
  nameField,
  platformField,
  textField,
} from './inputs.js';

export const childProfileInput = z.object({ displayName: nameField, birthYear: birthYearField });

export const newChildInput = childProfileInput.extend({
  id: idField,
  hasTurned13: flagField.optional(),
});

export const deviceLinkInput = z.object({
  code: codeField,
  platform: platformField,
  requestId: textField(1, 200).optional(),
});

/** Whether what a guardian typed to confirm a deletion is the child's name. */
export function confirmsName(typed, displayName) {
  const fold = (name) => name.trim().normalize('NFC').toLowerCase().replaceAll('’', "'");
  return fold(typed) === fold(displayName);
}
