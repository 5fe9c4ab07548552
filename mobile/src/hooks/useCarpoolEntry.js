import { fetchCarpoolEntry } from '../api/events';
import { useResource } from './useResource';

/** `{ carpool, events, legs }` with at most one entry, kept current. A new carpool's data is `{}`. */
export function useCarpoolEntry(carpoolId, entryId) {
  return useResource(() => (carpoolId ? fetchCarpoolEntry(carpoolId, entryId) : {}), {
    key: `${carpoolId} ${entryId}`,
    events: ['carpool:changed'],
  });
}
