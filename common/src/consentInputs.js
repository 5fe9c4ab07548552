import { z } from 'zod';
import { idField } from './inputs.js';

/** Stored with each consent. Raise it whenever the notice or the privacy policy changes meaning. */
export const NOTICE_VERSION = 2;

export const consentInput = z.object({
  childMemberId: idField,
  noticeAccepted: z.literal(true, 'Read the notice and agree to it first.'),
});
