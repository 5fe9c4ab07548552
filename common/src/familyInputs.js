import { z } from 'zod';
import { birthYearField, codeField, flagField, idField, nameField } from './inputs.js';

export const familyInput = z.object({ id: idField.optional(), name: nameField });

export const inviteInput = z.discriminatedUnion(
  'role',
  [
    z.object({ id: idField.optional(), role: z.literal('guardian') }),
    z.object({
      id: idField.optional(),
      role: z.literal('teen'),
      birthYear: birthYearField,
      hasTurned13: flagField.optional(),
    }),
  ],
  'Choose guardian or teen.',
);

export const codeInput = z.object({ code: codeField });
