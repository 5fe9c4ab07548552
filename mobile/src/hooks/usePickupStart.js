import { useRef, useState } from 'react';
import { startPickup } from '../api/pickups';
import { newId } from '../utils/newId';
import { useAction } from './useAction';
import { useSocketEvent } from './useSocketEvent';

/** `begin(rider)` starts a pickup, first asking for a place, through `sheet`, if it needs one. */
export function usePickupStart(onStarted) {
  const [unseenRider, setUnseenRider] = useState(null);
  // A start keeps its id until the app learns that it worked, so trying again makes no second one.
  const unconfirmed = useRef(null);
  useSocketEvent('pickup:update', ({ id }) => {
    if (id === unconfirmed.current?.id) unconfirmed.current = null;
  });

  const { run, busy } = useAction(async (rider, place) => {
    setUnseenRider(null);
    if (unconfirmed.current?.riderMemberId !== rider.id)
      unconfirmed.current = { id: newId(), riderMemberId: rider.id };
    await startPickup({ ...unconfirmed.current, placeId: place?.id });
    unconfirmed.current = null;
    await onStarted();
  });
  return {
    busy,
    begin: (rider) => (rider.location ? run(rider) : setUnseenRider(rider)),
    sheet: {
      riderName: unseenRider?.displayName,
      onChoose: (place) => run(unseenRider, place),
      onDismiss: () => setUnseenRider(null),
    },
  };
}
