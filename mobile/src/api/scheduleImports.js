import { SECOND } from '@family/common/time';
import { api } from './client';

// Long enough for a large file on a slow connection, or for a slow calendar site.
const timeout = 60 * SECOND;

export function preparePreview(carpoolId) {
  return api.post(`/carpools/${carpoolId}/imports/prepare`, {});
}

/** `origin` is `{ bytes }` or `{ url }`. `answers` may hold `lengthMin` and `dayOrder`. */
export function previewSchedule(carpoolId, { bytes, url }, answers) {
  return api.post(`/carpools/${carpoolId}/imports/preview`, bytes ?? { url }, {
    headers: { 'Content-Type': bytes ? 'application/octet-stream' : 'application/json' },
    params: answers,
    timeout,
  });
}

export function importSchedule(carpoolId, { source, events, rowsFailed }) {
  return api.post(`/carpools/${carpoolId}/imports`, { source, events, rowsFailed }, { timeout });
}
