import { SECOND } from '@family/common/time';
import { useEffect } from 'react';
import { logFailure } from '../api/logFailure';
import { fetchRide, forgetEndedDrives, savedDrive, withTaps } from '../api/rides';
import { useSession } from '../context/SessionContext';
import { legAt } from '../utils/rideWords';
import { useNow } from './useNow';
import { useResource } from './useResource';
import { useSocketEvent } from './useSocketEvent';

/** One ride, kept current. `showTap(tap)` shows a driver's tap at once, with or without signal. */
export function useRide(legId) {
  const { member } = useSession();
  // This phone's clock ends a leg too, so the pin and the stops go on time even offline.
  const now = useNow(SECOND);
  const resource = useResource(() => fetchRide(legId, member.id), {
    key: legId,
    events: ['carpool:changed'],
    savedCopy: savedDrive(legId),
  });
  const changeLeg = (change) => resource.setData((ride) => ({ ...ride, leg: change(ride.leg) }));
  const leg = resource.data && legAt(resource.data.leg, now);
  const isDone = leg?.state === 'done';

  useSocketEvent('leg:live', ({ legId: movedId, driverLocation }) => {
    if (leg && movedId === legId && !resource.data.plan)
      changeLeg((last) => ({ ...last, driverLocation }));
  });

  useEffect(() => {
    if (isDone) forgetEndedDrives().catch(logFailure('forget an ended drive'));
  }, [isDone]);

  return {
    resource,
    now,
    leg,
    plan: isDone ? null : resource.data?.plan,
    showTap: (tap) => changeLeg((last) => withTaps(last, [tap])),
  };
}
