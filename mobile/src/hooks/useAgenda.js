import { fetchAgenda, SAVED_AGENDA } from '../api/driving';
import { logFailure } from '../api/logFailure';
import { listPendingRequests } from '../api/queue';
import { forgetEndedDrives, saveNextDrives, withTaps } from '../api/rides';
import { useSession } from '../context/SessionContext';
import { legAt } from '../utils/rideWords';
import { useClaims } from './useClaims';
import { useNow } from './useNow';
import { useResource } from './useResource';

/**
 * The family's drives and rides of the week, as a resource with `legs` as they stand at `now`. It
 * also saves the member's next drives.
 */
export function useAgenda() {
  const { member } = useSession();
  const now = useNow();
  const pending = useClaims(listPendingRequests);

  async function load() {
    await forgetEndedDrives();
    const agenda = await fetchAgenda();
    saveNextDrives(agenda, member.id).catch(logFailure('save the next drives'));
    return agenda;
  }

  const resource = useResource(load, { events: ['carpool:changed'], savedCopy: SAVED_AGENDA });
  const legs = (resource.data?.legs ?? [])
    .filter((leg) => Date.parse(leg.windowEnd) > now)
    .map((leg) => legAt(withTaps(leg, pending), now));
  return { ...resource, legs, now };
}
