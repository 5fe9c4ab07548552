import { api } from './client';

/** Newest first. */
export async function fetchInbox(limit) {
  return (await api.get('/alerts', { params: { limit } })).alerts;
}
