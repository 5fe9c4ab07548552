import { api } from './client';

const GONE_CODES = ['NOT_FOUND', 'NO_FAMILY'];

/** What is already gone counts as deleted: a first reply was lost, or someone else was quicker. */
export async function deleteIfThere(url, data) {
  try {
    await api.delete(url, { data });
  } catch (error) {
    if (!GONE_CODES.includes(error.code)) throw error;
  }
}
