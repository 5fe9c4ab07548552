import { listUpdatesAmong, updatePickup } from '../../models/pickups.js';
import { tellMembers } from '../base/announcements.js';
import { afterCommit } from '../base/work.js';

const RECEIPT_COLUMNS = { 'pickup:10': 'received10', 'pickup:2': 'received2' };

/**
 * Tells a pickup's driver that the rider's phone has acknowledged an update. Where the rider shares
 * from a device, only that one counts, since a laptop at home tells the rider nothing.
 */
export function noteUpdatesReceived(ctx, { memberId, deviceId }, alertIds) {
  // A check-in holds its member's lock, which ending a pickup takes after the pickup's own.
  return afterCommit(ctx, async (ctx) => {
    for (const update of await listUpdatesAmong(ctx.db, memberId, alertIds)) {
      const column = RECEIPT_COLUMNS[JSON.parse(update.data).type];
      if (!column || (update.riderDeviceId ?? deviceId) !== deviceId) continue;
      await updatePickup(ctx.db, update.id, { [column]: 1 });
      await tellMembers(ctx, [update.driverMemberId], 'pickup:update', { id: update.id });
    }
  });
}
