import { fetchCarpool } from '../api/carpools';
import { useResource } from './useResource';

/** `{ carpool, legs }`, kept current. With no id, as for a new carpool, the data is `{}`. */
export function useCarpool(carpoolId) {
  return useResource(() => (carpoolId ? fetchCarpool(carpoolId) : {}), {
    key: carpoolId,
    events: ['carpool:changed'],
  });
}
