import { fetchAgenda, SAVED_AGENDA } from '../api/driving';
import { logFailure } from '../api/logFailure';
import { listPendingRequests } from '../api/queue';
import { forgetEndedDrives, isDriving, renewSavedDrives, withTaps } from '../api/rides';
import { useSession } from '../context/SessionContext';
import { legAt } from '../utils/rideWords';
import { useClaims } from './useClaims';
import { useNow } from './useNow';
import { useResource } from './useResource';

const DRIVES_SAVED_AHEAD = 3;

/**
 * The family's drives and rides of the week, as a resource with `legs` as they stand at `now`. It
 * also saves the member's next drives, since their screen may first be opened with no signal.
 */
export function useAgenda() {
  const { member } = useSession();
  const now = useNow();
  const pending = useClaims(listPendingRequests);

  async function load() {
    await forgetEndedDrives();
    const agenda = await fetchAgenda();
    const drives = agenda.legs.filter((leg) => isDriving(leg, member.id));
    renewSavedDrives(drives.slice(0, DRIVES_SAVED_AHEAD)).catch(logFailure('save the next drives'));
    return agenda;
  }

  const resource = useResource(load, { events: ['carpool:changed'], savedCopy: SAVED_AGENDA });
  const legs = (resource.data?.legs ?? [])
    .filter((leg) => Date.parse(leg.windowEnd) > now)
    .map((leg) => legAt(withTaps(leg, pending), now));
  return { ...resource, legs, now };
}
