import { createQueues } from '../../queues.js';
import { followLeg } from '../driving/legProgress.js';
import { followPickup } from '../pickups/pickupProgress.js';
import { reasonsByMember } from './trackingModes.js';
import { locationView } from '../base/views.js';
import { letCheckInsThrough } from '../base/work.js';
import { devicesThatSeePins } from '../visibility/visibility.js';

// One driver can claim thousands of legs for the same hour. All but the first few take turns.
const JOURNEYS_AT_ONCE = 5;
const inTurn = createQueues();
const waitingIds = new Set();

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
  const journeys = reasons.filter(({ kind, from }) => kind !== 'watch' && from <= now);
  for (const [index, journey] of journeys.entries()) {
    if (index < JOURNEYS_AT_ONCE) follow(ctx, journey);
    else followInTurn(ctx, journey);
  }
}

function follow(ctx, { kind, id }) {
  if (kind === 'leg') return ctx.background.run('Following a leg', () => followLeg(ctx, id));
  return ctx.background.run('Following a pickup', () => followPickup(ctx, id));
}

// A journey reads the newest fix when its turn comes, so it never needs to wait twice.
function followInTurn(ctx, journey) {
  if (waitingIds.has(journey.id)) return;
  waitingIds.add(journey.id);
  const turn = inTurn(journey.memberId, async () => {
    await letCheckInsThrough();
    waitingIds.delete(journey.id);
    await follow(ctx, journey);
  });
  ctx.background.run('Waiting to follow a journey', () => turn);
}

/** A pause or a changed grant takes effect on pickups and legs without waiting for a point. */
export async function followSharingChange(ctx, memberId) {
  const now = ctx.clock.now();
  followJourneys(ctx, (await reasonsByMember(ctx, [memberId], now)).get(memberId) ?? [], now);
}
