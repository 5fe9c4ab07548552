import { fetchCarpool } from '../api/carpools';
import { useResource } from './useResource';

/** `{ carpool, legs }`, kept current. With no id, as for a new carpool, the data is `{}`. */
export function useCarpool(carpoolId, { withPast = false, savedCopy } = {}) {
  return useResource(() => (carpoolId ? fetchCarpool(carpoolId, { withPast }) : {}), {
    key: carpoolId,
    savedCopy,
    variant: withPast,
    events: ['carpool:changed'],
  });
}
