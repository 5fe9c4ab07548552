import { SECOND } from '@family/common/time';
import { api } from './client';

// Long enough for a large file on a slow connection, or for a slow calendar site.
const timeout = 60 * SECOND;

export function preparePreview(carpoolId) {
  return api.post(`/carpools/${carpoolId}/imports/prepare`, {});
}

/** `origin` is `{ bytes }`, `{ url }` or `{ followed }`. `answers` settle what the file leaves open. */
export function previewSchedule(carpoolId, { bytes, url, followed }, answers) {
  const source = followed ? 'schedule-link' : 'imports';
  return api.post(`/carpools/${carpoolId}/${source}/preview`, bytes ?? { url }, {
    headers: { 'Content-Type': bytes ? 'application/octet-stream' : 'application/json' },
    params: answers,
    timeout,
  });
}

export function importSchedule(carpoolId, ticked) {
  return api.post(`/carpools/${carpoolId}/imports`, ticked, { params: { legs: false }, timeout });
}

export function fetchLink(carpoolId) {
  return api.get(`/carpools/${carpoolId}/schedule-link`);
}

export function followLink(carpoolId, link) {
  return api.put(`/carpools/${carpoolId}/schedule-link`, link, { timeout });
}

export function dropLink(carpoolId) {
  return api.delete(`/carpools/${carpoolId}/schedule-link`);
}
