import { api } from './client';

/** Newest first. */
export async function fetchInbox() {
  return (await api.get('/alerts')).alerts;
}
