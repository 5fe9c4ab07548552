import { MINUTE } from '@family/common/time';
import { listStates, markHeardFrom } from '../../models/trackingStates.js';
import { announceStatuses } from './trackingModes.js';

/** Counts an answered heartbeat as contact with a sharing device, at most once a minute. */
export async function noteHeardFrom(ctx, deviceId) {
  const now = ctx.clock.now();
  const heard = await markHeardFrom(ctx.db, deviceId, { now, unlessAfter: now - MINUTE });
  if (heard) await announceStatuses(ctx, await listStates(ctx.db, [heard.memberId]));
}
