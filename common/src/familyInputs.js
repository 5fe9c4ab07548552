import { z } from 'zod';
import { birthYearField, codeField, flagField, nameField } from './inputs.js';

export const familyInput = z.object({ name: nameField });

export const inviteInput = z.discriminatedUnion(
  'role',
  [
    z.object({ role: z.literal('guardian') }),
    z.object({
      role: z.literal('teen'),
      birthYear: birthYearField,
      hasTurned13: flagField.optional(),
    }),
  ],
  'Choose guardian or teen.',
);

export const codeInput = z.object({ code: codeField });
