import { PICKUP_LIFETIME_MS } from '@family/common/limits';
import { ENDED_PICKUP_SHOWN_MS } from '@family/common/pickups';
import { dismissPickup, listPickups } from '../api/pickups';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { useResource } from './useResource';

/** The pickups that are worth showing, active ones first, and `dismiss(id)` for an ended one. */
export function usePickups() {
  const resource = useResource(listPickups, { events: ['pickup:update', 'family:changed'] });
  const now = useNow();
  const dismiss = useAction(async (id) => {
    await dismissPickup(id);
    resource.setData((pickups) =>
      pickups.map((pickup) => (pickup.id === id ? { ...pickup, isDismissed: true } : pickup)),
    );
  });
  const data = resource.data?.filter((pickup, _, all) => isShown(pickup, all, now)) ?? null;
  return { ...resource, data, dismiss: dismiss.run };
}

// This phone's clock takes a pickup away, so that it also goes while nothing is being loaded.
function isShown(pickup, all, now) {
  const { driverMemberId, riderMemberId, startedAt, endedAt, isDismissed } = pickup;
  const newestOfPair = all.find(
    (other) => other.driverMemberId === driverMemberId && other.riderMemberId === riderMemberId,
  );
  const shownUntil = endedAt
    ? Date.parse(endedAt) + ENDED_PICKUP_SHOWN_MS
    : Date.parse(startedAt) + PICKUP_LIFETIME_MS;
  return pickup === newestOfPair && !isDismissed && now + pickup.clockLagMs < shownUntil;
}
