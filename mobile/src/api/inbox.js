import { api } from './client';

const PAGE_SIZE = 50;

/** A page of `alerts`, newest first, and `next`, which is the `before` of the page after it. */
export function fetchInboxPage(before) {
  return api.get('/alerts', { params: { limit: PAGE_SIZE, before } });
}
