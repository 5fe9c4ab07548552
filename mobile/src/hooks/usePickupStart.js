import { useState } from 'react';
import { startPickup } from '../api/pickups';
import { useAction } from './useAction';

/** `begin(rider)` starts a pickup, first asking for a place, through `sheet`, if it needs one. */
export function usePickupStart(onStarted) {
  const [unseenRider, setUnseenRider] = useState(null);
  const { run, busy } = useAction(async (rider, place) => {
    setUnseenRider(null);
    await startPickup(rider.id, place?.id);
    await onStarted();
  });
  return {
    busy,
    begin: (rider) => (rider.location ? run(rider) : setUnseenRider(rider)),
    sheet: {
      rider: unseenRider,
      onChoose: (place) => run(unseenRider, place),
      onDismiss: () => setUnseenRider(null),
    },
  };
}
