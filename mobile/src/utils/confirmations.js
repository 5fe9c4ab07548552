import { z } from 'zod';
import { t } from '../i18n';

// Statements that a form insists on, and that the server has no way to check.
export const teenOrOlderField = z.literal(true, t('age.confirmTeenOrOlder'));
export const adultField = z.literal(true, t('age.confirmAdult'));
