import { followLeg } from '../driving/legProgress.js';
import { followPickup } from '../pickups/pickupProgress.js';
import { reasonsByMember } from './trackingModes.js';
import { locationView } from '../base/views.js';
import { devicesThatSeePins } from '../visibility/visibility.js';

/** Sends the newest positions in these tracking states to everyone who may see them now. */
export async function deliverPositions(ctx, statesByMember) {
  if (statesByMember.size === 0) return;
  for (const { memberId, deviceIds } of await devicesThatSeePins(ctx, [...statesByMember.keys()])) {
    ctx.sockets.toScreens(deviceIds, 'location:update', {
      memberId,
      ...locationView(statesByMember.get(memberId)),
    });
  }
}

/** Brings a member's pickups and legs up to date. They may wait for routing, so nobody waits here. */
export function followJourneys(ctx, reasons, now) {
  for (const { kind, id, from } of reasons) {
    if (kind === 'watch' || from > now) continue;
    if (kind === 'leg') ctx.background.run('Following a leg', () => followLeg(ctx, id));
    else ctx.background.run('Following a pickup', () => followPickup(ctx, id));
  }
}

/** A pause or a changed grant takes effect on pickups and legs without waiting for a point. */
export async function followSharingChange(ctx, memberId) {
  const now = ctx.clock.now();
  followJourneys(ctx, (await reasonsByMember(ctx, [memberId], now)).get(memberId) ?? [], now);
}
