import { PRESENCE_LEASE_MS } from '@family/common/limits';
import { deleteExpiredLeases, deleteLeases, saveLeases } from '../../models/presence.js';
import { identify } from '../base/callers.js';
import { announceModes } from './trackingModes.js';
import { whatViewerSees } from '../visibility/visibility.js';
import { transact } from '../base/work.js';

/** Takes or renews this socket's lease on a member, and says whether the viewer was given one. */
export function startWatching(ctx, { socketId, deviceId }, subjectMemberId) {
  return transact(ctx, async (ctx) => {
    const { memberId } = await identify(ctx, deviceId);
    if (!memberId || memberId === subjectMemberId) return false;
    if (!(await whatViewerSees(ctx, memberId))(subjectMemberId).live) return false;
    const expiresAt = ctx.clock.now() + PRESENCE_LEASE_MS;
    await saveLeases(ctx.db, [{ subjectMemberId, socketId, viewerMemberId: memberId, expiresAt }]);
    await announceModes(ctx, [subjectMemberId]);
    return true;
  });
}

/** Ends the leases that `match`: a socket's on one `subjectMemberId`, or all of that socket's. */
export async function stopWatching(ctx, match) {
  await announceModes(ctx, await deleteLeases(ctx.db, match));
}

export function endExpiredLeases(ctx) {
  return deleteExpiredLeases(ctx.db, ctx.clock.now());
}
