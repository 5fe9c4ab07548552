import { isOver } from '@family/common/legs';

// The visibility rule's part for stops and marks. `legViewers` in visibility.js decides who sees
// the driver, and with that who gets an ETA.

/** A leg's stops go only to its driver, from the claim until the leg ends or is released. */
export function maySeeStops(viewer, leg, now) {
  return leg.driverMemberId === viewer.memberId && !isOver(leg, now);
}

/** A mark says where a rider is, so it goes only to them, their guardians and their driver. */
export function maySeeMark(viewer, leg, rider) {
  return (
    viewer.memberId === leg.driverMemberId ||
    viewer.memberId === rider.id ||
    (viewer.role === 'guardian' && viewer.familyId === rider.familyId)
  );
}
